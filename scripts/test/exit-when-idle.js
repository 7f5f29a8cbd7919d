// Jest gives a worker half a second to end, and Node takes longer to dismantle a large heap. This
// skips that work. It hides no leak, since the event comes only when nothing is left open.
process.once('beforeExit', () => process.exit());
