// A change reads its claims once, in the statement that reads their booking.
import { ANSWER_DAYS, claimableItems, NEARBY_CLAIM_DAYS } from '@storage/rules';
import { selectBookingWith } from '../bookings/engine/booking.reader';
import { jsonRow, jsonRows, withIsoInstants } from '../database/json-rows';

const WHOLE_CLAIMS = `
  SELECT c.*, l.title AS "listingTitle", own."timeZone",
    ${jsonRows('SELECT * FROM "ClaimEvent" WHERE "claimId" = c.id ORDER BY version, id')} AS timeline
  FROM "Claim" c JOIN "Booking" own ON own.id = c."bookingId" JOIN "Listing" l ON l.id = own."listingId"`;

const FOR_LIMITS = 'id, status, amount, "approvedAmount", "incidentDate"';
const FOR_FLAGS = `${FOR_LIMITS}, "underAppeal", "itemIds"`;
const FOR_PEOPLE = `${FOR_FLAGS}, reference, "withdrawnAt", "createdAt"`;

const claimsWith = (columns) =>
  `${jsonRows(`SELECT ${columns} FROM "Claim" WHERE "bookingId" = b.id ORDER BY id DESC`)} AS claims`;

const lastSubmission = (kind, columns) => `
  SELECT ${columns} FROM "CheckEvent" WHERE "bookingId" = b.id AND kind = '${kind}' AND actor = 'tenant'
  ORDER BY at DESC, id DESC LIMIT 1`;

const LAST_CHECK_OUT_STEP = `
  SELECT type FROM "BookingEvent" WHERE "bookingId" = b.id AND type IN ('check_out_submitted', 'sent_back')
  ORDER BY version DESC LIMIT 1`;

// A deleted item holds its photos no longer, so they may have been removed.
const KEPT_PHOTOS = `
  CASE WHEN deleted THEN ARRAY(SELECT url FROM "Media" WHERE url = ANY("photoUrls")) ELSE "photoUrls" END`;

const ITEMS = `
  coalesce((${lastSubmission('in', 'items')}), '[]') AS "checkInItems",
  CASE (${LAST_CHECK_OUT_STEP}) WHEN 'check_out_submitted'
    THEN ${jsonRow(lastSubmission('out', 'items, at'))} END AS "checkOut",
  ${jsonRows(`
    SELECT id, name, category, quantity, value, ${KEPT_PHOTOS} AS "photoUrls", retrieved, deleted, "updatedAt",
           "addedAt", "addedQuantity", "addedValue", "retrievedAt", "deletedAt", absences
    FROM "Item" WHERE "bookingId" = b.id ORDER BY name, id`)} AS inventory`;

const ONE_CLAIM = selectBookingWith(
  claimsWith(FOR_LIMITS),
  `${jsonRow(`${WHOLE_CLAIMS} WHERE c.id = (ids ->> 1)::uuid`)} AS claim`,
);
const BY_IDS = `SELECT row_to_json(r) AS claim FROM (${WHOLE_CLAIMS} WHERE c.id = ANY($1)) r ORDER BY id DESC`;

// Ways for the booking reader to bring claims along.
export const WITH_CLAIMS = { select: selectBookingWith(claimsWith(FOR_LIMITS)) };
export const WITH_CLAIMS_AND_ITEMS = { select: selectBookingWith(claimsWith(FOR_FLAGS), ITEMS) };
export const WITH_CLAIM_FACTS = { select: selectBookingWith(claimsWith(FOR_PEOPLE), ITEMS) };
export const withClaim = (id) => ({ select: ONE_CLAIM, otherId: id });

/** → { claims, items } of a booking that was read in one of those ways. */
export const claimFactsOf = (booking) => ({
  claims: booking.claims,
  items: booking.inventory ? claimableItems(booking) : [],
});

export function toClaim(row) {
  row.timeline.forEach(withIsoInstants);
  return withIsoInstants(row);
}

export const findClaims = async (database, ids) =>
  (await database.query(BY_IDS, [ids])).map(({ claim }) => toClaim(claim));

export async function findBookingIdOf(database, claimId) {
  const [row] = await database.query('SELECT "bookingId" FROM "Claim" WHERE id = $1', [claimId]);
  return row?.bookingId;
}

/** url → the name under which it was uploaded, for the documents of a claim and its timeline. */
export async function findDocumentNames(database, claim) {
  const urls = [claim, ...claim.timeline].flatMap(({ documentUrls }) => documentUrls);
  if (urls.length === 0) return {};
  const rows = await database.query(
    `SELECT url, coalesce("fileName", 'Document ' || place || '.pdf') AS name
     FROM unnest($1::text[]) WITH ORDINALITY given (url, place) LEFT JOIN "Media" USING (url)
     ORDER BY place`,
    [[...new Set(urls)]],
  );
  return Object.fromEntries(rows.map(({ url, name }) => [url, name]));
}

/** Other bookings' claims at the same space. */
export const findNearbyClaims = (database, { incidentDate }, booking) =>
  database.query(
    `SELECT c.id, c.reference, c.status, c.amount, c.currency, c."approvedAmount", c."withdrawnAt",
            c."incidentDate", c.cause
     FROM "Claim" c JOIN "Booking" b ON b.id = c."bookingId"
     WHERE b."listingId" = $1 AND b.id <> $2 AND abs(c."incidentDate" - $3::date) <= ${NEARBY_CLAIM_DAYS}
     ORDER BY c.id`,
    [booking.listingId, booking.id, incidentDate],
  );

/** The claims that wait for support, by kind, as SQL for (id, since). $1 is the time now. */
export const CLAIM_QUEUE = {
  claim_to_decide: `
    SELECT id, CASE WHEN "underAppeal" THEN "appealedAt" ELSE "createdAt" END AS since FROM "Claim"
    WHERE (status IN ('open', 'reviewing') OR "underAppeal")
      AND ("askedAt" IS NULL OR "askedAt" <= $1::timestamptz - interval '${ANSWER_DAYS} days')`,
  claim_to_pay: `SELECT id, "decidedAt" AS since FROM "Claim" WHERE "approvedAmount" > "paidAmount"`,
};
