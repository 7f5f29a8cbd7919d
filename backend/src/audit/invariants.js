// Each query finds the ids that break one invariant. They restate the rules in SQL on purpose:
// an audit that shared the product's arithmetic could not catch it going wrong.
import { coverageCap, CURRENCIES, FEE_PERCENT } from '@storage/rules';

const CAPS = CURRENCIES.map(({ code }) => `('${code}', ${coverageCap(code)})`).join();

const moved = (kind, total) => `(
  SELECT ${total} FROM "Transfer" t JOIN "TransferResult" r USING (id)
  WHERE t."bookingId" = p."bookingId" AND t."paymentId" = p.id AND t.kind = '${kind}' AND r.succeeded)`;
const movedAmount = (kind) => moved(kind, 'coalesce(sum(t.amount), 0)');

const UNANSWERED = `"Transfer" t WHERE NOT EXISTS (SELECT FROM "TransferResult" WHERE id = t.id)`;
const PAYMENTS = `SELECT p.id FROM "Payment" p JOIN "Booking" b ON b.id = p."bookingId"`;

export const INVARIANTS = {
  "A listing's taken area is that of the bookings that hold some, and fits its total": `
    SELECT id FROM "Listing" l
    LEFT JOIN (SELECT "listingId" AS id, sum("areaM2") AS held FROM "Booking" WHERE "holdsArea" GROUP BY 1) h
      USING (id)
    WHERE "takenAreaM2" <> coalesce(held, 0) OR "takenAreaM2" > "totalAreaM2"`,

  'A request holds area only while its first charge is under way': `
    SELECT id FROM "Booking" b WHERE state = 'requested'
      AND "holdsArea" <> EXISTS (SELECT FROM ${UNANSWERED} AND t."bookingId" = b.id)`,

  "A booking's price and fee follow from its area and rate": `
    SELECT id FROM "Booking"
    WHERE "monthlyPrice" <> round("areaM2"::numeric * "pricePerM2Month")
       OR "feeAmount" <> round("monthlyPrice" * ${FEE_PERCENT} / 100.0)`,

  "A payment is for its booking's price": `
    ${PAYMENTS} WHERE (p.amount, p.fee, p.currency) <> (b."monthlyPrice", b."feeAmount", b.currency)`,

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
      p.status = 'pending' OR
      (p.status = 'paid' AND b.state <> 'accepted' AND ${moved('payout', 'count(*)')} = 0))`,

  'The coverage limit is the declared value or the cap, whichever is less': `
    SELECT id FROM "Booking" LEFT JOIN (VALUES ${CAPS}) caps (currency, cap) USING (currency)
    WHERE "coverageLimit" <> least("declaredValue", cap)`,

  "A booking's claim totals are those of its claims, and within its limit": `
    SELECT id FROM "Booking" b
    LEFT JOIN (
      SELECT "bookingId" AS id, sum(amount) FILTER (WHERE status IN ('open', 'reviewing')) AS reserved,
             sum("approvedAmount") AS approved
      FROM "Claim" GROUP BY 1) c USING (id)
    WHERE ("claimsReserved", "claimsApproved") <> (coalesce(reserved, 0), coalesce(approved, 0))
       OR "claimsReserved" + "claimsApproved" > "coverageLimit"`,

  'A claim is for a day on which its booking was covered': `
    SELECT c.id FROM "Claim" c JOIN "Booking" b ON b.id = c."bookingId"
    WHERE b."checkInAt" IS NULL OR c."incidentDate" NOT BETWEEN
      (b."checkInAt" AT TIME ZONE b."timeZone")::date AND
      (coalesce(b."checkOutAt", c."createdAt") AT TIME ZONE b."timeZone")::date`,
};

export const UNANSWERED_TRANSFERS = `SELECT count(*) FROM ${UNANSWERED}`;
