import { coverageCap, CURRENCIES } from '@storage/rules';

const CAPS = CURRENCIES.map(({ code }) => `('${code}', ${coverageCap(code)})`).join();

const ofEvents = (selected, types) =>
  `SELECT ${selected} FROM "ClaimEvent" e WHERE "claimId" = c.id AND type = ANY('{${types}}')`;
const ofLastEvent = (...query) => `${ofEvents(...query)} ORDER BY version DESC LIMIT 1`;

export const CLAIM_INVARIANTS = {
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

  'Limits only rise, and the claims up to the last day of each stay within it': `
    SELECT DISTINCT b.id FROM "Booking" b JOIN (
      SELECT *, lead("limit") OVER (PARTITION BY "bookingId" ORDER BY "lastDay") AS next FROM "EarlierLimit"
    ) l ON l."bookingId" = b.id
    WHERE l."limit" >= coalesce(l.next, b."coverageLimit") OR l."limit" < (
      SELECT sum(coalesce("approvedAmount", amount)) FROM "Claim"
      WHERE "bookingId" = b.id AND "incidentDate" <= l."lastDay" AND status <> 'rejected')`,

  "A claim's lines add up to its amount": `
    SELECT id FROM "Claim"
    WHERE amount <> (SELECT sum((line ->> 'amount')::bigint) FROM jsonb_array_elements(lines) line)`,

  "A claim's approved and paid amounts are those on its timeline": `
    SELECT id FROM "Claim" c
    WHERE "approvedAmount" IS DISTINCT FROM (${ofLastEvent('e.amount', 'approved,rejected')})
       OR "paidAmount" <> (${ofEvents('coalesce(sum(e.amount), 0)', 'paid')})
       OR "paidAmount" > coalesce("approvedAmount", 0)`,

  'A claim is appealed once at most, and is under appeal until that is answered or withdrawn': `
    SELECT id FROM "Claim" c
    WHERE (${ofEvents('count(*)', 'appealed')}) <> ("appealedAt" IS NOT NULL)::int
       OR "underAppeal" <> (${ofLastEvent("type = 'appealed'", 'filed,approved,rejected,appealed,appeal_withdrawn')})`,
};
