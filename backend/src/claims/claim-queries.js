import { UNDECIDED_CLAIM_STATUSES } from '@storage/rules';
import { jsonRows, withIsoInstants } from '../database/json-rows';

const SELECT_CLAIMS = `
  SELECT row_to_json(c) AS claim, l.title AS "listingTitle", b."timeZone",
         ${jsonRows('SELECT * FROM "ClaimEvent" WHERE "claimId" = c.id ORDER BY version, id')} AS timeline
  FROM "Claim" c JOIN "Booking" b ON b.id = c."bookingId" JOIN "Listing" l ON l.id = b."listingId"`;

async function selectClaims(database, condition, values) {
  const rows = await database.query(
    `${SELECT_CLAIMS} WHERE ${condition} ORDER BY c.id DESC`,
    values,
  );
  return rows.map(({ claim, timeline, ...ofBooking }) => ({
    ...withIsoInstants(claim),
    ...ofBooking,
    timeline: timeline.map(withIsoInstants),
  }));
}

export const findClaims = (database, ids) => selectClaims(database, 'c.id = ANY($1)', [ids]);

export const findClaim = async (database, id) => (await findClaims(database, [id]))[0];

export const findUndecidedClaims = (database, bookingId) =>
  selectClaims(database, 'c."bookingId" = $1 AND c.status = ANY($2)', [
    bookingId,
    UNDECIDED_CLAIM_STATUSES,
  ]);
