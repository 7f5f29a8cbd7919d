import { MAX_SCHEDULED_FAILURES, SILENT_GATEWAY_HOURS } from '@storage/rules';

const UNPAID_RENT = `p.period > 0 AND p.status <> 'paid' AND p."writtenOffAt" IS NULL`;
const FLAGGED = `p.failures >= ${MAX_SCHEDULED_FAILURES}`;

/** SQL for whether any of a tenant's bookings is flagged. */
export const owesFlaggedRent = (tenantId) => `EXISTS (
  SELECT FROM "Booking" owing JOIN "Payment" p ON p."bookingId" = owing.id
  WHERE owing."tenantId" = ${tenantId} AND ${UNPAID_RENT} AND ${FLAGGED})`;

/** Orders that the gateway has left unanswered for too long. $1 is now. */
export const UNKNOWN_ORDERS = `
  SELECT id, key, "bookingId", kind, amount, currency, "createdAt" FROM "Transfer" t
  WHERE "createdAt" <= $1::timestamptz - interval '${SILENT_GATEWAY_HOURS} hours'
    AND NOT EXISTS (SELECT FROM "TransferResult" WHERE id = t.id)`;

/** kind → SQL for each booking's `id` and `since`, for support's queue. $1 is now. */
export const PAYMENT_QUEUE = {
  // Rent that a deleted tenant left has no try to come, and so is never flagged.
  arrears: `
    SELECT p."bookingId" AS id, min(r.at) AS since
    FROM "Payment" p
    JOIN "Transfer" t ON t."bookingId" = p."bookingId" AND t."paymentId" = p.id
    JOIN "TransferResult" r ON r.id = t.id
    WHERE ${UNPAID_RENT} AND (${FLAGGED} OR p."retryAt" IS NULL) GROUP BY 1`,

  order_unknown: `
    SELECT "bookingId" AS id, min("createdAt") AS since FROM (${UNKNOWN_ORDERS}) t GROUP BY 1`,

  transfer_failed: `
    SELECT t."bookingId" AS id, min(r.at) AS since
    FROM "TransferResult" r JOIN "Transfer" t ON t.id = r.id
    WHERE NOT r.succeeded AND t.kind <> 'charge' AND NOT EXISTS (
      SELECT FROM "Transfer" other JOIN "TransferResult" answer ON answer.id = other.id
      WHERE other."bookingId" = t."bookingId" AND other."paymentId" = t."paymentId"
        AND other.kind = t.kind AND answer.succeeded)
    GROUP BY 1`,
};
