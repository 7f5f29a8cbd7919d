ALTER TABLE "Booking"
  ADD COLUMN contents TEXT,
  ADD COLUMN "visitAt" TIMESTAMPTZ(3),
  ADD COLUMN "visitNote" TEXT,
  ADD COLUMN "visitReminderAt" TIMESTAMPTZ(3),
  ADD COLUMN "sendBacks" INTEGER NOT NULL DEFAULT 0,
  ADD COLUMN "disputedAt" TIMESTAMPTZ(3),
  ADD COLUMN "proposalsMade" INTEGER NOT NULL DEFAULT 0,
  ADD COLUMN "requestNumber" INTEGER;

UPDATE "Booking" b SET "sendBacks" = cardinality(sent.times), "disputedAt" = sent.times[2]
FROM (
  SELECT e."bookingId", array_agg(e.at ORDER BY e.version) AS times FROM "BookingEvent" e
  WHERE e.type = 'sent_back' AND NOT EXISTS (
    SELECT FROM "BookingEvent" later
    WHERE later."bookingId" = e."bookingId" AND later.type = 'checked_in' AND later.version > e.version)
  GROUP BY 1
) sent
WHERE b.id = sent."bookingId" AND b."sentBackAt" IS NOT NULL;

-- Two requests that counted the same open ones take the same number, so one has to count again.
CREATE UNIQUE INDEX booking_request_number ON "Booking" ("tenantId", "requestNumber")
  WHERE "requestNumber" IS NOT NULL;

CREATE INDEX booking_reference ON "Booking" (right(id::text, 8));

-- No new booking repeats a reference. Ids that already end alike stay, so the index leaves out
-- all but the first of them.
DO $$ BEGIN EXECUTE format(
  'CREATE UNIQUE INDEX booking_reference_once ON "Booking" (right(id::text, 8)) WHERE id <> ALL (%L)',
  ARRAY(SELECT b.id FROM "Booking" b JOIN "Booking" older
        ON right(older.id::text, 8) = right(b.id::text, 8) AND older.id < b.id));
END $$;

CREATE TABLE "BookingTerms" (
  id UUID PRIMARY KEY,
  "bookingId" UUID NOT NULL REFERENCES "Booking" ON DELETE RESTRICT ON UPDATE CASCADE,
  version INTEGER NOT NULL,
  "startDate" DATE NOT NULL,
  "endDate" DATE,
  "areaM2" DOUBLE PRECISION NOT NULL,
  "proposedBy" TEXT NOT NULL,
  "acceptedBy" TEXT,
  "effectiveAt" TIMESTAMPTZ(3) NOT NULL,
  CONSTRAINT terms_have_two_sides CHECK ("proposedBy" <> "acceptedBy")
);
CREATE INDEX "BookingTerms_bookingId_idx" ON "BookingTerms" ("bookingId");

-- An end date that notice replaced was not kept, so the first terms of such a booking have none.
INSERT INTO "BookingTerms"
SELECT b.id, b.id, 0, "startDate",
  CASE WHEN NOT EXISTS (SELECT FROM "BookingEvent" WHERE "bookingId" = b.id AND type = 'notice_given') THEN "endDate" END,
  "areaM2", 'tenant', 'host', "hostAcceptedAt"
FROM "Booking" b WHERE "hostAcceptedAt" IS NOT NULL
UNION ALL
SELECT e.id, b.id, e.version, "startDate", (e.detail ->> 'endDate')::date, "areaM2", e.actor, NULL, e.at
FROM "BookingEvent" e JOIN "Booking" b ON b.id = e."bookingId" WHERE e.type = 'notice_given';

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON "BookingTerms" EXECUTE FUNCTION refuse_rewrite();

CREATE TABLE "Proposal" (
  id UUID PRIMARY KEY,
  "bookingId" UUID NOT NULL REFERENCES "Booking" ON DELETE RESTRICT ON UPDATE CASCADE,
  "proposedBy" TEXT NOT NULL,
  changes JSONB NOT NULL,
  note TEXT,
  status TEXT NOT NULL,
  "createdAt" TIMESTAMPTZ(3) NOT NULL,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL,
  "closedAt" TIMESTAMPTZ(3),
  CONSTRAINT proposal_status CHECK
    (status IN ('open', 'accepted', 'declined', 'withdrawn', 'replaced', 'lapsed')
     AND (status = 'open') = ("closedAt" IS NULL)),
  -- Checked when the statement ends, since one statement closes a proposal and opens the next.
  CONSTRAINT one_open_proposal EXCLUDE ("bookingId" WITH =) WHERE (status = 'open') DEFERRABLE
);

CREATE TRIGGER proposal_is_fixed BEFORE UPDATE ON "Proposal" FOR EACH ROW
  WHEN (OLD.status <> 'open' OR OLD.changes <> NEW.changes) EXECUTE FUNCTION refuse_rewrite();
