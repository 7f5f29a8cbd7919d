import { hostSilentAt, overstayAt, toMs } from '@storage/rules';

/** kind → when a booking joins support's queue. The same times open support's moves. */
const WAITS_FROM = {
  host_silent: (booking) => booking.submittedAt && hostSilentAt(booking),
  check_disputed: ({ disputedAt }) => disputedAt && toMs(disputedAt),
  overstay: (booking) => booking.state === 'ending' && overstayAt(booking),
};

export const BOOKING_QUEUE_KINDS = Object.keys(WAITS_FROM);

const MAYBE_STUCK = `
  SELECT id, state, "submittedAt", "disputedAt", "endDate", "timeZone" FROM "Booking"
  WHERE state IN ('accepted', 'ending')
    AND ("submittedAt" IS NOT NULL OR "disputedAt" IS NOT NULL OR "endDate" < $1::timestamptz)`;

/** → [{ kind, id, since }]. */
export async function findStuckBookings(database, now) {
  const bookings = await database.query(MAYBE_STUCK, [now]);
  return Object.entries(WAITS_FROM)
    .flatMap(([kind, from]) => bookings.map((row) => ({ kind, id: row.id, since: from(row) })))
    .filter(({ since }) => since && since <= now);
}
