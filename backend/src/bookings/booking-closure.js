import { problem } from '@storage/rules';
import { conflict } from '../http/refusals';
import { wakeBookings } from '../jobs/wake-bookings';
import { whereSide } from '../users/sides';

/**
 * Has the sweep decline the requests of a listing that this transaction deletes.
 * Call it before writing the listing: an accept locks the booking first, too.
 */
export const wakeOpenRequests = (tx, where, now) =>
  wakeBookings(tx, { ...where, state: 'requested' }, now);

export async function findDeletionBlocker(tx, userId) {
  if (await tx.booking.count({ where: { ...whereSide(userId), holdsArea: true } })) {
    return problem('bookings_running', 'End or cancel your running bookings first');
  }
}

/** Has the sweep close the requests of an account that this transaction deletes. */
export async function releaseBookingsOf(tx, userId, now) {
  await wakeOpenRequests(tx, whereSide(userId), now);
  const blocker = await findDeletionBlocker(tx, userId);
  if (blocker) throw conflict(blocker.code, blocker.message);
}
