-- Each sum that a user owes (rent) or is owed (all the others).
CREATE VIEW "OpenSum" AS
  SELECT b."tenantId" AS "userId", b.id AS "bookingId", 'rent' AS kind, p.amount, p.currency
  FROM "Booking" b JOIN "Payment" p ON p."bookingId" = b.id
  WHERE p.period > 0 AND p.status <> 'paid' AND p."writtenOffAt" IS NULL
UNION ALL
  SELECT b."hostId", b.id, 'rent_share', p.amount - p.fee, p.currency
  FROM "Booking" b JOIN "Payment" p ON p."bookingId" = b.id
  WHERE p.period > 0 AND p.status <> 'paid' AND p."writtenOffAt" IS NULL
UNION ALL
  SELECT b."hostId", b.id, 'payout', p.amount - p.fee, p.currency
  FROM "Booking" b JOIN "Payment" p ON p."bookingId" = b.id
  WHERE p.status = 'paid' AND b."checkInAt" IS NOT NULL AND NOT EXISTS (
    SELECT FROM "Transfer" t JOIN "TransferResult" r USING (id)
    WHERE t."bookingId" = b.id AND t."paymentId" = p.id AND t.kind = 'payout' AND r.succeeded)
UNION ALL
  SELECT b."tenantId", b.id, 'refund', p.amount, p.currency
  FROM "Booking" b JOIN "Payment" p ON p."bookingId" = b.id
  WHERE b.state = 'cancelled' AND p.status IN ('pending', 'paid')
UNION ALL
  SELECT "tenantId", "bookingId", 'claim', "approvedAmount" - "paidAmount", currency
  FROM "Claim" WHERE "approvedAmount" > "paidAmount";

CREATE TABLE "KeptContact" (
  "userId" UUID NOT NULL PRIMARY KEY,
  "displayName" TEXT NOT NULL,
  email TEXT
);
CREATE INDEX "KeptContact_email_idx" ON "KeptContact" (email);

-- How support reaches each user. No other role reads it.
CREATE VIEW "Contact" AS
  SELECT "userId" AS id, "displayName", email FROM "KeptContact"
UNION ALL
  SELECT id, "displayName", email FROM "User" u
  WHERE NOT EXISTS (SELECT FROM "KeptContact" WHERE "userId" = u.id);

CREATE FUNCTION forget_settled_contacts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  kept uuid;
BEGIN
  -- Without the lock, two sums settled at once would each see the other still open.
  FOR kept IN
    SELECT "userId" FROM "KeptContact" WHERE "userId" IN (NEW."tenantId", NEW."hostId")
    ORDER BY 1 FOR UPDATE
  LOOP
    DELETE FROM "KeptContact"
    WHERE "userId" = kept AND NOT EXISTS (SELECT FROM "OpenSum" WHERE "userId" = kept);
  END LOOP;
  RETURN NULL;
END $$;

-- A deleted user's money is all on closed bookings, and each change to it raises their version.
CREATE TRIGGER forget_settled_contacts AFTER UPDATE OF version ON "Booking" FOR EACH ROW
  WHEN (NEW.state IN ('ended', 'cancelled')) EXECUTE FUNCTION forget_settled_contacts();
CREATE TRIGGER forget_settled_contacts AFTER UPDATE OF "approvedAmount", "paidAmount" ON "Claim"
  FOR EACH ROW EXECUTE FUNCTION forget_settled_contacts();
