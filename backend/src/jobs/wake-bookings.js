/**
 * Has the sweep look at bookings whose circumstances this transaction changes. Raising the version
 * makes a change that is under way start again. Call it first: the engine locks a booking first too.
 */
export const wakeBookings = (tx, where, now) =>
  tx.booking.updateMany({ where, data: { dueAt: now, version: { increment: 1 } } });
