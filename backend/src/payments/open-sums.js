import { formatMoney } from '@storage/rules';
import { wakeBookings } from '../jobs/wake-bookings';

/** As in the view "OpenSum". The user owes `rent`, and is owed the others. */
export const OPEN_SUM_KINDS = ['rent', 'rent_share', 'payout', 'refund', 'claim'];

/** One for each booking and kind. */
export const openSumsOf = (tx, userId, kinds = OPEN_SUM_KINDS) => tx.$queryRaw`
  SELECT s.kind, s."bookingId", l.title AS "listingTitle", s.currency, sum(s.amount)::float8 AS amount
  FROM "OpenSum" s JOIN "Booking" b ON b.id = s."bookingId" JOIN "Listing" l ON l.id = b."listingId"
  WHERE s."userId" = ${userId}::uuid AND s.kind = ANY (${kinds}::text[])
  GROUP BY 1, 2, 3, 4 ORDER BY 2, 1`;

/** "€60.00 and ¥3,000" */
export function describeTotal(sums) {
  const totals = {};
  for (const { currency, amount } of sums) totals[currency] = (totals[currency] ?? 0) + amount;
  return Object.entries(totals)
    .map(([currency, amount]) => formatMoney(amount, currency))
    .join(' and ');
}

/** → the ids of the bookings on which the user has such a sum. */
export async function wakeBookingsWithOpen(tx, userId, kinds, now) {
  const ids = (await openSumsOf(tx, userId, kinds)).map(({ bookingId }) => bookingId);
  if (ids.length > 0) await wakeBookings(tx, { id: { in: ids } }, now);
  return ids;
}

/** Prisma's filter for the unpaid rent of these bookings. */
export const unpaidRentOf = (bookingIds) => ({
  bookingId: { in: bookingIds },
  period: { gt: 0 },
  status: { not: 'paid' },
  writtenOffAt: null,
});
