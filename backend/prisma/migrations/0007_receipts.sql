CREATE TABLE "Receipt" (
  "senderId" TEXT NOT NULL,
  kind TEXT NOT NULL,
  key TEXT NOT NULL,
  "requestHash" TEXT NOT NULL,
  "subjectId" UUID NOT NULL,
  PRIMARY KEY ("senderId", kind, key)
);

INSERT INTO "Receipt" ("senderId", kind, key, "requestHash", "subjectId")
SELECT * FROM (
  SELECT "hostId"::text, 'listing', "idempotencyKey", "requestHash", id FROM "Listing"
  UNION ALL SELECT "tenantId"::text, 'booking', "idempotencyKey", "requestHash", id FROM "Booking"
  UNION ALL SELECT "tenantId"::text, 'claim', "idempotencyKey", "requestHash", id FROM "Claim"
) keyed WHERE "idempotencyKey" IS NOT NULL;

ALTER TABLE "Listing" DROP COLUMN "idempotencyKey", DROP COLUMN "requestHash";
ALTER TABLE "Booking" DROP COLUMN "idempotencyKey", DROP COLUMN "requestHash";
ALTER TABLE "Claim" DROP COLUMN "idempotencyKey", DROP COLUMN "requestHash";
