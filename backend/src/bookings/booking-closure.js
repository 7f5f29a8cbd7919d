import { conflict } from '../http/refusals';
import { whereSide } from '../users/sides';

// Raising the version makes a change that is under way start again and see what was deleted.
const wake = (tx, where, now) =>
  tx.booking.updateMany({ where, data: { dueAt: now, version: { increment: 1 } } });

/**
 * Has the sweep decline the requests of a listing that this transaction deletes.
 * Call it before writing the listing: an accept locks the booking first, too.
 */
export const wakeOpenRequests = (tx, where, now) => wake(tx, { ...where, state: 'requested' }, now);

/** Has the sweep close the requests and claims of an account that this transaction deletes. */
export async function releaseBookingsOf(tx, userId, now) {
  const asEitherSide = whereSide(userId);
  await wakeOpenRequests(tx, asEitherSide, now);
  await wake(tx, { tenantId: userId, claimsReserved: { gt: 0 } }, now);
  if (await tx.booking.count({ where: { ...asEitherSide, holdsArea: true } })) {
    throw conflict('bookings_running', 'End or cancel your running bookings first');
  }
}
