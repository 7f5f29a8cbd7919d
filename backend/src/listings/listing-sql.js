import { RUNNING_STATES } from '@storage/rules';

/** What the presenters need of "Listing" `listing` and its "User" `host`. */
export const LISTING_COLUMNS = `
  listing.id, listing."hostId", listing.title, listing.description, listing.type, listing.address,
  listing.town, listing.lat, listing.lon, listing."publicLat", listing."publicLon",
  listing."timeZone", listing."totalAreaM2", listing."takenAreaM2", listing."pricePerM2Month",
  listing.currency, listing.state, listing."suspendedAt", listing."ratingSum",
  listing."ratingCount", listing."createdAt", listing."accessHours", listing.facilities,
  listing."mediaUrls", listing."isPinApproximate",
  json_build_object(
    'id', host.id, 'displayName', host."displayName", 'photoUrl', host."photoUrl",
    'idStatus', host."idStatus", 'payoutReady', host."payoutReady",
    'ratingSum', host."ratingSum", 'ratingCount', host."ratingCount"
  ) AS host`;

/** $1 is the listing and $2 the caller. */
export const LISTING_FOR_CALLER = `
  SELECT ${LISTING_COLUMNS},
    EXISTS (
      SELECT FROM "Booking" booking
      WHERE booking."listingId" = listing.id
        AND $2 IN (booking."tenantId", booking."hostId")
        AND booking.state IN (${RUNNING_STATES.map((state) => `'${state}'`).join(', ')})
    ) AS "hasRunningBooking"
  FROM "Listing" listing JOIN "User" host ON host.id = listing."hostId"
  WHERE listing.id = $1`;
