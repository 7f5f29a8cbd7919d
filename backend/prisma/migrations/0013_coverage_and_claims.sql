CREATE TABLE "EarlierLimit" (
  id UUID PRIMARY KEY,
  "bookingId" UUID NOT NULL REFERENCES "Booking" (id) ON DELETE RESTRICT ON UPDATE CASCADE,
  "lastDay" DATE NOT NULL,
  "limit" BIGINT NOT NULL CONSTRAINT earlier_limit_above_zero CHECK ("limit" > 0)
);

CREATE UNIQUE INDEX "EarlierLimit_bookingId_lastDay_key" ON "EarlierLimit" ("bookingId", "lastDay");
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "EarlierLimit" EXECUTE FUNCTION refuse_rewrite();

ALTER TABLE "Claim"
  ADD COLUMN "documentUrls" TEXT[] DEFAULT ARRAY[]::TEXT[],
  ADD COLUMN lines JSONB NOT NULL DEFAULT '[]',
  ADD COLUMN flags TEXT[] DEFAULT ARRAY[]::TEXT[],
  ADD COLUMN "paidAmount" BIGINT NOT NULL DEFAULT 0,
  ADD COLUMN "underAppeal" BOOLEAN NOT NULL DEFAULT false,
  ADD COLUMN "askedAt" TIMESTAMPTZ(3),
  ADD COLUMN "decidedAt" TIMESTAMPTZ(3),
  ADD COLUMN "appealedAt" TIMESTAMPTZ(3),
  ADD COLUMN "erasedAt" TIMESTAMPTZ(3),
  ADD CONSTRAINT claim_paid_within_approval CHECK ("paidAmount" BETWEEN 0 AND coalesce("approvedAmount", 0)),
  ADD CONSTRAINT claim_stays_withdrawn CHECK ("withdrawnAt" IS NULL OR (status = 'rejected' AND NOT "underAppeal"));

ALTER TABLE "ClaimEvent"
  ADD COLUMN "documentUrls" TEXT[] DEFAULT ARRAY[]::TEXT[],
  ADD COLUMN amount BIGINT,
  ADD COLUMN reference TEXT;

CREATE INDEX claim_under_appeal ON "Claim" (id) WHERE "underAppeal";
CREATE INDEX claim_to_pay ON "Claim" ("tenantId") WHERE "approvedAmount" > "paidAmount";

-- A decision can now be corrected, so each keeps its own amount on the timeline.
DROP TRIGGER append_only ON "ClaimEvent";

UPDATE "ClaimEvent" e SET amount = c."approvedAmount"
FROM "Claim" c WHERE c.id = e."claimId" AND e.type = 'approved';

UPDATE "Claim" c SET "decidedAt" = e.at
FROM "ClaimEvent" e WHERE c.id = e."claimId" AND e.type IN ('approved', 'rejected');

-- What was recorded never changes, except that deleting an account erases text and files.
CREATE TRIGGER append_only BEFORE DELETE ON "ClaimEvent" EXECUTE FUNCTION refuse_rewrite();

CREATE TRIGGER event_is_fixed BEFORE UPDATE ON "ClaimEvent" FOR EACH ROW
  WHEN (to_jsonb(NEW) <> to_jsonb(OLD) || '{"note": null, "photoUrls": [], "documentUrls": []}')
  EXECUTE FUNCTION refuse_rewrite();

DROP TRIGGER filed_claim_is_fixed ON "Claim";

CREATE TRIGGER filed_claim_is_fixed BEFORE UPDATE ON "Claim" FOR EACH ROW
  WHEN ((OLD."bookingId", OLD.amount, OLD."incidentDate", OLD.flags) IS DISTINCT FROM
        (NEW."bookingId", NEW.amount, NEW."incidentDate", NEW.flags)
    OR (NEW."erasedAt" IS NULL AND
        (OLD.description, OLD."photoUrls", OLD."documentUrls", OLD.items, OLD.lines) IS DISTINCT FROM
        (NEW.description, NEW."photoUrls", NEW."documentUrls", NEW.items, NEW.lines)))
  EXECUTE FUNCTION refuse_rewrite();

-- Deleting an account has always withdrawn its undecided claims, but did not erase them.
WITH erased AS (
  UPDATE "Claim" c SET description = '', "photoUrls" = '{}', "policeReference" = NULL, reason = NULL,
    items = '[]', "erasedAt" = now()
  FROM "User" u WHERE u.id = c."tenantId" AND u.status = 'deleted' AND c.status = 'rejected'
  RETURNING c.id)
UPDATE "ClaimEvent" SET note = NULL, "photoUrls" = '{}' WHERE "claimId" IN (SELECT id FROM erased);
