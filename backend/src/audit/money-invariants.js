import { FEE_PERCENT } from '@storage/rules';

const moved = (kind, total) => `(
  SELECT ${total} FROM "Transfer" t JOIN "TransferResult" r USING (id)
  WHERE t."bookingId" = p."bookingId" AND t."paymentId" = p.id AND t.kind = '${kind}' AND r.succeeded)`;
const movedAmount = (kind) => moved(kind, 'coalesce(sum(t.amount), 0)');

export const UNANSWERED = `"Transfer" t WHERE NOT EXISTS (SELECT FROM "TransferResult" WHERE id = t.id)`;
const PAYMENTS = `SELECT p.id FROM "Payment" p JOIN "Booking" b ON b.id = p."bookingId"`;

const AREA_WHEN_MONTH_BEGAN = `coalesce(
  (SELECT "areaM2" FROM "BookingTerms" WHERE "bookingId" = b.id
     AND ("effectiveAt" AT TIME ZONE b."timeZone")::date < p."periodStart" ORDER BY version DESC LIMIT 1),
  (SELECT "areaM2" FROM "BookingTerms" WHERE "bookingId" = b.id ORDER BY version LIMIT 1))`;

export const MONEY_INVARIANTS = {
  "A payment is for its booking's price, at the area agreed when its month began": `
    ${PAYMENTS} WHERE p.amount <> round(${AREA_WHEN_MONTH_BEGAN}::numeric * b."pricePerM2Month")
      OR p.fee <> round(p.amount * ${FEE_PERCENT} / 100.0) OR p.currency <> b.currency`,

  'A running or ended booking has paid its first month': `
    SELECT id FROM "Booking" b WHERE state IN ('accepted', 'active', 'ending', 'ended')
      AND NOT EXISTS (SELECT FROM "Payment" WHERE "bookingId" = b.id AND period = 0 AND status = 'paid')`,

  'A period is charged once if it is paid or refunded, and otherwise never': `
    ${PAYMENTS} WHERE ${movedAmount('charge')} <> CASE WHEN p.status IN ('paid', 'refunded') THEN p.amount ELSE 0 END`,

  'A payment is pending exactly while a charge of it awaits its answer': `
    ${PAYMENTS} WHERE (p.status = 'pending') <> EXISTS (
      SELECT FROM ${UNANSWERED} AND t."bookingId" = b.id AND t."paymentId" = p.id AND t.kind = 'charge')`,

  'A refund is whole, single, and only for a cancelled booking': `
    ${PAYMENTS} WHERE ${movedAmount('refund')} <> CASE WHEN p.status = 'refunded' THEN p.amount ELSE 0 END
      OR (p.status = 'refunded' AND b.state <> 'cancelled')`,

  'A payout is the payment less the fee, once, and only after check-in': `
    ${PAYMENTS} WHERE ${movedAmount('payout')} NOT IN
      (0, CASE WHEN p.status = 'paid' AND b."checkInAt" IS NOT NULL THEN p.amount - p.fee ELSE 0 END)`,

  'Money that is owed or unanswered has a next look scheduled': `
    ${PAYMENTS} WHERE b."dueAt" IS NULL AND (
      p.status = 'pending' OR (p.period > 0 AND p."retryAt" IS NOT NULL) OR
      (p.status = 'paid' AND b.state <> 'accepted' AND ${moved('payout', 'count(*)')} = 0))`,

  'Unpaid rent has a try to come, until it is flagged or written off or its tenant is gone': `
    ${PAYMENTS} JOIN "User" tenant ON tenant.id = b."tenantId"
    WHERE p.period > 0 AND p.status = 'failed' AND p."retryAt" IS NULL
      AND p.failures < 2 AND p."writtenOffAt" IS NULL AND tenant.status <> 'deleted'`,

  'Written-off rent is on the timeline, and has had no order since': `
    SELECT id FROM (
      SELECT "bookingId" AS id, sum(amount) AS amount, bool_or(EXISTS (
        SELECT FROM "Transfer" t WHERE t."bookingId" = p."bookingId" AND t."paymentId" = p.id
          AND t."createdAt" > p."writtenOffAt")) AS tried
      FROM "Payment" p WHERE "writtenOffAt" IS NOT NULL GROUP BY 1) rent
    FULL JOIN (
      SELECT "bookingId" AS id, sum((detail ->> 'amount')::bigint) AS amount
      FROM "BookingEvent" WHERE type = 'written_off' GROUP BY 1) shown USING (id)
    WHERE tried OR rent.amount IS DISTINCT FROM shown.amount`,

  'A name and email are kept only of a deleted user who has a sum open': `
    SELECT id FROM "KeptContact" k JOIN "User" ON id = k."userId"
    WHERE status <> 'deleted' OR NOT EXISTS (SELECT FROM "OpenSum" s WHERE s."userId" = k."userId")`,
};

export const UNANSWERED_TRANSFERS = `SELECT count(*) FROM ${UNANSWERED}`;
