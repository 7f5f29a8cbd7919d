const Sequencer = require('@jest/test-sequencer').default;

// On a first run Jest has no timings and goes by size, so these short files would finish last.
// The app's test also compiles what the other phone tests need.
const LONGEST = [
  /^ios .*phone.app\.test/,
  /bad-input/,
  /embedded-database|start-up/,
  /demo\.test/,
  /matrix\.test/,
  /histories/,
  /search-oracle/,
  /^backend .*(media|privacy|mail|upgrade)\.test/,
];

function rankOf({ path, context }) {
  const name = `${context.config.displayName.name} ${path}`;
  const rank = LONGEST.findIndex((pattern) => pattern.test(name));
  return rank < 0 ? LONGEST.length : rank;
}

module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => rankOf(a) - rankOf(b));
  }
};
