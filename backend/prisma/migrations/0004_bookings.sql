-- The database's own guard on area, money and coverage, behind the checks in rules/.

ALTER TABLE "Listing"
  ADD CONSTRAINT listing_has_room CHECK ("takenAreaM2" BETWEEN 0 AND "totalAreaM2");

ALTER TABLE "Booking"
  ADD CONSTRAINT booking_state CHECK (state IN
    ('requested', 'accepted', 'active', 'ending', 'ended', 'declined', 'cancelled', 'expired')),
  ADD CONSTRAINT booking_has_two_sides CHECK ("tenantId" <> "hostId"),
  ADD CONSTRAINT booking_area_in_steps CHECK ("areaM2" > 0 AND "areaM2" * 2 = round("areaM2" * 2)),
  ADD CONSTRAINT booking_holds_area_while_running CHECK
    (state = 'requested' OR "holdsArea" = (state IN ('accepted', 'active', 'ending'))),
  ADD CONSTRAINT booking_check_times CHECK
    (("checkInAt" IS NOT NULL) = (state IN ('active', 'ending', 'ended'))
     AND ("checkOutAt" IS NOT NULL) = (state = 'ended')),
  ADD CONSTRAINT booking_fee_within_price CHECK ("feeAmount" BETWEEN 0 AND "monthlyPrice"),
  ADD CONSTRAINT booking_limit_within_value CHECK ("coverageLimit" BETWEEN 1 AND "declaredValue"),
  ADD CONSTRAINT booking_claims_within_limit CHECK
    ("claimsReserved" >= 0 AND "claimsApproved" >= 0
     AND "claimsReserved" + "claimsApproved" <= "coverageLimit");

ALTER TABLE "Payment"
  ADD CONSTRAINT payment_status CHECK (status IN ('pending', 'paid', 'failed', 'refunded')),
  ADD CONSTRAINT payment_amounts CHECK (amount > 0 AND fee BETWEEN 0 AND amount);

ALTER TABLE "Transfer"
  ADD CONSTRAINT transfer_kind CHECK (kind IN ('charge', 'refund', 'payout')),
  ADD CONSTRAINT transfer_amount CHECK (amount > 0);

ALTER TABLE "Rating" ADD CONSTRAINT rating_stars CHECK (stars BETWEEN 1 AND 5);

ALTER TABLE "Claim"
  ADD CONSTRAINT claim_status CHECK (status IN ('open', 'reviewing', 'approved', 'rejected')),
  ADD CONSTRAINT claim_amount CHECK (amount > 0),
  ADD CONSTRAINT claim_approval CHECK
    ((status = 'approved') = ("approvedAmount" IS NOT NULL)
     AND "approvedAmount" BETWEEN 1 AND amount);

CREATE FUNCTION count_taken_area() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Listing"
  SET "takenAreaM2" = "takenAreaM2" + CASE WHEN NEW."holdsArea" THEN 1 ELSE -1 END * NEW."areaM2"
  WHERE id = NEW."listingId";
  RETURN NULL;
END $$;

CREATE TRIGGER count_taken_area AFTER UPDATE ON "Booking"
  FOR EACH ROW WHEN (OLD."holdsArea" <> NEW."holdsArea") EXECUTE FUNCTION count_taken_area();

CREATE FUNCTION count_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "User" SET "ratingSum" = "ratingSum" + NEW.stars, "ratingCount" = "ratingCount" + 1
  WHERE id = NEW."toUserId";
  UPDATE "Listing" SET "ratingSum" = "ratingSum" + NEW.stars, "ratingCount" = "ratingCount" + 1
  WHERE id = (SELECT "listingId" FROM "Booking" WHERE id = NEW."bookingId")
    AND "hostId" = NEW."toUserId";
  RETURN NULL;
END $$;

CREATE TRIGGER count_rating AFTER INSERT ON "Rating" FOR EACH ROW EXECUTE FUNCTION count_rating();

CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'What % has recorded never changes', TG_TABLE_NAME;
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "BookingEvent" EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "CheckEvent" EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "Transfer" EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "TransferResult" EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "ClaimEvent" EXECUTE FUNCTION refuse_rewrite();

CREATE TRIGGER filed_claim_is_fixed BEFORE UPDATE ON "Claim" FOR EACH ROW
  WHEN ((OLD.amount, OLD.description, OLD."photoUrls", OLD."incidentDate", OLD.items) IS DISTINCT FROM
        (NEW.amount, NEW.description, NEW."photoUrls", NEW."incidentDate", NEW.items))
  EXECUTE FUNCTION refuse_rewrite();
