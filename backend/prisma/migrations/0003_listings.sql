ALTER TABLE "Listing"
  ADD CONSTRAINT listing_state_is_known CHECK (state IN ('draft', 'active', 'paused', 'deleted')),
  ADD CONSTRAINT listing_amounts_are_positive CHECK ("totalAreaM2" > 0 AND "pricePerM2Month" > 0),
  ADD CONSTRAINT suspended_listing_is_not_active CHECK (state <> 'active' OR "suspendedAt" IS NULL),
  ADD CONSTRAINT active_listing_is_complete CHECK (
    state <> 'active' OR num_nulls(
      title, type, address, lat, lon, "timeZone", "totalAreaM2", "pricePerM2Month", currency,
      "publicLat", "publicLon", cell, strip
    ) = 0
  );

-- Both indexes hold all that a search filters by, so only the page's own rows are read.
CREATE INDEX listing_search_by_price ON "Listing" (cell, currency, "pricePerM2Month")
  INCLUDE (traits, "totalAreaM2", "takenAreaM2", "publicLat", "publicLon", id)
  WHERE state = 'active' AND NOT "hostSuspended";

CREATE INDEX listing_search_by_place ON "Listing" (strip, "publicLon")
  INCLUDE (traits, "pricePerM2Month", "totalAreaM2", "takenAreaM2", "publicLat", id, currency)
  WHERE state = 'active' AND NOT "hostSuspended";

CREATE FUNCTION copy_suspension_to_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Listing" SET "hostSuspended" = (NEW.status <> 'active') WHERE "hostId" = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_suspension_to_listings AFTER UPDATE OF status ON "User"
  FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION copy_suspension_to_listings();
