import { Dependencies, Injectable } from '@nestjs/common';
import { MAX as LAST_UUID } from 'uuid';
import { BookingReader } from '../bookings/engine/booking.reader';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { pageLimit, toPage } from '../http/paging';
import { presentTransfer } from '../payments/payment.presenter';

// A failed payout is ordered again, and only its latest try is listed.
const PAYOUTS = `
  SELECT t.id, t."bookingId", t."paymentId", l.title AS "listingTitle",
         u."displayName" AS "tenantName", t.amount, p.fee, t.currency, p."periodStart", t."createdAt",
         CASE r.succeeded WHEN true THEN 'paid' WHEN false THEN 'failed' ELSE 'pending' END AS status
  FROM "Transfer" t
  JOIN "Payment" p ON p.id = t."paymentId"
  JOIN "Booking" b ON b.id = t."bookingId"
  JOIN "Listing" l ON l.id = b."listingId"
  JOIN "User" u ON u.id = b."tenantId"
  LEFT JOIN "TransferResult" r ON r.id = t.id
  WHERE t."userId" = $1 AND t.kind = 'payout' AND t.id < $2
    AND NOT EXISTS (
      SELECT FROM "Transfer" later
      WHERE later."bookingId" = t."bookingId" AND later."paymentId" = t."paymentId"
        AND later.kind = 'payout' AND later.id > t.id)
  ORDER BY t.id DESC LIMIT $3`;

@Injectable()
@Dependencies(DatabaseService, BookingReader, ClockService)
export class PayoutsService {
  constructor(database, reader, clock) {
    this.database = database;
    this.reader = reader;
    this.clock = clock;
  }

  async list(user, query) {
    const values = [user.id, query.cursor ?? LAST_UUID, pageLimit(query) + 1];
    const rows = await this.database.query(PAYOUTS, values);
    const failed = rows.filter(({ status }) => status === 'failed');
    const bookings = await this.reader.findMany(failed.map(({ bookingId }) => bookingId));
    const now = this.clock.now();
    return toPage(rows, query, ({ paymentId, ...payout }) => {
      if (payout.status !== 'failed') return { ...payout, failureReason: null, nextTryAt: null };
      const booking = bookings.find(({ id }) => id === payout.bookingId);
      return { ...payout, ...presentTransfer(booking, 'payout', { id: paymentId }, now) };
    });
  }
}
