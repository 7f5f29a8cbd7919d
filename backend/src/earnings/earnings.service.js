import { Dependencies, Injectable } from '@nestjs/common';
import { nextPayout, soonestFailedPayout } from '@storage/rules';
import { BookingReader } from '../bookings/engine/booking.reader';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { presentTransfer } from '../payments/payment.presenter';

const NEXT_PAYOUTS_SHOWN = 5;
const MAX_BOOKINGS_READ = 100;

const TOTALS = `
  SELECT currency, sum(paid)::bigint AS paid, sum(waiting)::bigint AS waiting FROM (
    SELECT currency, amount AS paid, 0 AS waiting FROM "Transfer" JOIN "TransferResult" USING (id)
    WHERE "userId" = $1 AND kind = 'payout' AND succeeded
    UNION ALL
    SELECT currency, 0, amount FROM "OpenSum" WHERE "userId" = $1 AND kind = 'payout'
  ) sums GROUP BY 1 ORDER BY 1`;

// Only narrows down a large host's bookings. The rules say which of them pay, and when.
const RENEWING_SOONEST = `
  SELECT id FROM "Booking" b WHERE "hostId" = $1 AND state IN ('accepted', 'active', 'ending')
  ORDER BY coalesce(
    "checkInAt" + interval '1 month' * (SELECT count(*) FROM "Payment" WHERE "bookingId" = b.id),
    "startDate")
  LIMIT ${MAX_BOOKINGS_READ}`;

const AWAITING_PAYOUT = `
  SELECT DISTINCT "bookingId" AS id FROM "OpenSum" WHERE "userId" = $1 AND kind = 'payout'
  LIMIT ${MAX_BOOKINGS_READ}`;

function listNextPayouts(bookings, now) {
  const expectedOn = ({ booking, payout }) => payout.date ?? booking.startDate;
  return bookings
    .map((booking) => ({ booking, payout: nextPayout(booking, now) }))
    .filter(({ payout }) => payout)
    .sort((a, b) => expectedOn(a).localeCompare(expectedOn(b)))
    .slice(0, NEXT_PAYOUTS_SHOWN)
    .map(({ booking: { id, listing, tenant, currency }, payout }) => ({
      ...payout,
      currency,
      bookingId: id,
      listingTitle: listing.title,
      tenantName: tenant.displayName,
    }));
}

@Injectable()
@Dependencies(DatabaseService, BookingReader, ClockService)
export class EarningsService {
  constructor(database, reader, clock) {
    this.database = database;
    this.reader = reader;
    this.clock = clock;
  }

  async summaryFor({ id: hostId }) {
    const [totals, running, awaiting] = await Promise.all([
      this.database.query(TOTALS, [hostId]),
      this.findBookings(RENEWING_SOONEST, hostId),
      this.findBookings(AWAITING_PAYOUT, hostId),
    ]);
    const now = this.clock.now();
    const payouts = awaiting.flatMap((booking) =>
      booking.payments.map((payment) => presentTransfer(booking, 'payout', payment, now)),
    );
    const { failureReason, nextTryAt } = soonestFailedPayout(payouts, now) ?? {};
    return {
      totals,
      next: listNextPayouts(running, now),
      failure: nextTryAt ? { failureReason, nextTryAt } : null,
    };
  }

  async findBookings(query, hostId) {
    const rows = await this.database.query(query, [hostId]);
    return this.reader.findMany(rows.map(({ id }) => id));
  }
}
