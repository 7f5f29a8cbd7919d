CREATE OR REPLACE FUNCTION count_taken_area() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Listing"
  SET "takenAreaM2" = "takenAreaM2" + NEW."holdsArea"::int * NEW."areaM2" - OLD."holdsArea"::int * OLD."areaM2"
  WHERE id = NEW."listingId";
  RETURN NULL;
END $$;

DROP TRIGGER count_taken_area ON "Booking";
CREATE TRIGGER count_taken_area AFTER UPDATE ON "Booking" FOR EACH ROW
  WHEN (OLD."holdsArea"::int * OLD."areaM2" <> NEW."holdsArea"::int * NEW."areaM2")
  EXECUTE FUNCTION count_taken_area();

ALTER TABLE "Booking" ADD COLUMN "failedVisits" INTEGER NOT NULL DEFAULT 0;
