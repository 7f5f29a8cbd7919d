export const COUNT_OWNED = `
  SELECT count(*) AS owned FROM "Media" WHERE url = ANY($2) AND "ownerId" = $1`;

const ITEM_PHOTOS = `jsonb_path_query(items, '$[*].photoUrls[*]') #>> '{}'`;

// Only its uploader can attach a file, so only the user's own records can refer to one.
export const DELETE_UNREFERENCED = `
  WITH checks AS (
    SELECT c."photoUrls", c.items FROM "CheckEvent" c JOIN "Booking" b ON b.id = c."bookingId"
    WHERE b."tenantId" = $1 OR b."hostId" = $1
  ), referenced (url) AS (
    SELECT unnest("photoUrls") FROM checks
    UNION SELECT ${ITEM_PHOTOS} FROM checks
    UNION SELECT unnest("photoUrls") FROM "Claim" WHERE "tenantId" = $1
    UNION SELECT ${ITEM_PHOTOS} FROM "Claim" WHERE "tenantId" = $1
    UNION SELECT unnest(e."photoUrls") FROM "ClaimEvent" e JOIN "Claim" c ON c.id = e."claimId"
      WHERE c."tenantId" = $1
    UNION SELECT m."mediaUrl" FROM "Message" m JOIN "Thread" t ON t.id = m."threadId"
      WHERE t."tenantId" = $1 OR t."hostId" = $1
    UNION SELECT unnest("photoUrls") FROM "Item" WHERE "ownerId" = $1 AND NOT deleted
    UNION SELECT unnest("mediaUrls") FROM "Listing" WHERE "hostId" = $1
    UNION SELECT "photoUrl" FROM "User" WHERE id = $1
  )
  DELETE FROM "Media" m
  WHERE m."ownerId" = $1 AND NOT EXISTS (SELECT FROM referenced r WHERE r.url = m.url)
  RETURNING url`;
