ALTER TABLE "Listing" ADD COLUMN "isPinApproximate" BOOLEAN DEFAULT false;

-- A town's centre has five decimals at most. The server holds these against its towns at start.
UPDATE "Listing" SET "isPinApproximate" = NULL
WHERE lat::numeric = round(lat::numeric, 5) AND lon::numeric = round(lon::numeric, 5);

CREATE INDEX listing_pin_is_unjudged ON "Listing" (id) WHERE "isPinApproximate" IS NULL;

-- Losing a verified ID hides a host's spaces from search, as suspension does.
CREATE OR REPLACE FUNCTION copy_suspension_to_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Listing" SET "hostSuspended" = (NEW.status <> 'active' OR NEW."idStatus" <> 'verified')
  WHERE "hostId" = NEW.id;
  RETURN NULL;
END $$;

DROP TRIGGER copy_suspension_to_listings ON "User";
CREATE TRIGGER copy_suspension_to_listings AFTER UPDATE OF status, "idStatus" ON "User"
  FOR EACH ROW WHEN (OLD.status <> NEW.status OR OLD."idStatus" <> NEW."idStatus")
  EXECUTE FUNCTION copy_suspension_to_listings();

UPDATE "Listing" SET "hostSuspended" = true
WHERE "hostId" IN (SELECT id FROM "User" WHERE "idStatus" <> 'verified');
