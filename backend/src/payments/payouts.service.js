import { Dependencies, Injectable } from '@nestjs/common';
import { MAX as LAST_UUID } from 'uuid';
import { DatabaseService } from '../database/database.service';
import { pageLimit, toPage } from '../http/paging';

// A failed payout is ordered again, and only its latest try is listed.
const PAYOUTS = `
  SELECT t.id, t."bookingId", l.title AS "listingTitle", t.amount, p.fee, t.currency,
         p."periodStart", t."createdAt",
         CASE r.succeeded WHEN true THEN 'paid' WHEN false THEN 'failed' ELSE 'pending' END AS status
  FROM "Transfer" t
  JOIN "Payment" p ON p.id = t."paymentId"
  JOIN "Booking" b ON b.id = t."bookingId"
  JOIN "Listing" l ON l.id = b."listingId"
  LEFT JOIN "TransferResult" r ON r.id = t.id
  WHERE t."userId" = $1 AND t.kind = 'payout' AND t.id < $2
    AND NOT EXISTS (
      SELECT FROM "Transfer" later
      WHERE later."bookingId" = t."bookingId" AND later."paymentId" = t."paymentId"
        AND later.kind = 'payout' AND later.id > t.id)
  ORDER BY t.id DESC LIMIT $3`;

@Injectable()
@Dependencies(DatabaseService)
export class PayoutsService {
  constructor(database) {
    this.database = database;
  }

  async list(user, query) {
    const values = [user.id, query.cursor ?? LAST_UUID, pageLimit(query) + 1];
    return toPage(await this.database.query(PAYOUTS, values), query);
  }
}
