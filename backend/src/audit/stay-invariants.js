import { FEE_PERCENT } from '@storage/rules';
import { UNANSWERED } from './money-invariants';

export const STAY_INVARIANTS = {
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

  'Once the host has accepted, the dates and area are those of the latest terms': `
    SELECT b.id FROM "Booking" b LEFT JOIN LATERAL (
      SELECT * FROM "BookingTerms" WHERE "bookingId" = b.id ORDER BY version DESC LIMIT 1) t ON true
    WHERE b."hostAcceptedAt" IS NOT NULL
      AND (b."startDate", b."endDate", b."areaM2") IS DISTINCT FROM (t."startDate", t."endDate", t."areaM2")`,

  'Terms change only as an accepted proposal says, or by notice for an end no later': `
    SELECT t."bookingId" AS id FROM (
      SELECT *, lag(agreed) OVER (PARTITION BY "bookingId" ORDER BY version) AS earlier
      FROM "BookingTerms", jsonb_build_object('startDate', "startDate", 'endDate', "endDate", 'areaM2', "areaM2") agreed) t
    LEFT JOIN "Proposal" p ON p."bookingId" = t."bookingId" AND p.status = 'accepted'
      AND p."closedAt" = t."effectiveAt" AND earlier || p.changes = agreed
    WHERE earlier IS NOT NULL AND CASE WHEN "acceptedBy" IS NOT NULL THEN p.id IS NULL
      ELSE agreed - 'endDate' <> earlier - 'endDate' OR "endDate" IS NULL OR "endDate" > (earlier ->> 'endDate')::date END`,

  'An open proposal is on a running booking that is due to be looked at': `
    SELECT b.id FROM "Proposal" p JOIN "Booking" b ON b.id = p."bookingId"
    WHERE p.status = 'open' AND (b.state NOT IN ('accepted', 'active', 'ending') OR b."dueAt" IS NULL)`,
};
