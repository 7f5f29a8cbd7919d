-- The database counts a booking's claims itself, so nothing can write one beyond a limit.
CREATE FUNCTION reserved_by(status text, amount bigint) RETURNS bigint LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN status IN ('open', 'reviewing') THEN amount ELSE 0 END
$$;

CREATE FUNCTION count_claim() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Locks the booking, whose booking_claims_within_limit then guards the latest limit.
  UPDATE "Booking" SET
    "claimsReserved" = "claimsReserved" + reserved_by(NEW.status, NEW.amount) - reserved_by(OLD.status, OLD.amount),
    "claimsApproved" = "claimsApproved" + coalesce(NEW."approvedAmount", 0) - coalesce(OLD."approvedAmount", 0)
  WHERE id = NEW."bookingId";

  IF EXISTS (
    SELECT FROM "EarlierLimit" l WHERE l."bookingId" = NEW."bookingId" AND l."limit" < (
      SELECT sum(reserved_by(c.status, c.amount) + coalesce(c."approvedAmount", 0))
      FROM "Claim" c WHERE c."bookingId" = l."bookingId" AND c."incidentDate" <= l."lastDay")
  ) THEN
    RAISE check_violation USING CONSTRAINT = 'claims_within_earlier_limits',
      MESSAGE = 'The claims are above a limit that applied to them';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_claim AFTER INSERT OR UPDATE OF status, "approvedAmount" ON "Claim"
  FOR EACH ROW EXECUTE FUNCTION count_claim();
