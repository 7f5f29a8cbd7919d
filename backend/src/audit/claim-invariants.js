import { coverageCap, CURRENCIES } from '@storage/rules';

const CAPS = CURRENCIES.map(({ code }) => `('${code}', ${coverageCap(code)})`).join();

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
};
