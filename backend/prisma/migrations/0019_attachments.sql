-- "Attachment" says which record holds which file. It decides who is served a file, when a file is
-- removed, and what counts towards a user's quota. Only the trigger below writes it.
ALTER TABLE "Media"
  ADD COLUMN bytes INTEGER,
  ADD COLUMN "removeAt" TIMESTAMPTZ(3),
  ADD COLUMN "wasReleased" BOOLEAN NOT NULL DEFAULT false;

CREATE INDEX media_to_remove ON "Media" ("removeAt") WHERE "removeAt" IS NOT NULL;
CREATE INDEX media_released ON "Media" (url) WHERE "wasReleased";
CREATE INDEX media_to_measure ON "Media" (url) WHERE bytes IS NULL;

CREATE TABLE "Attachment" (
  url TEXT NOT NULL REFERENCES "Media" (url) ON DELETE RESTRICT ON UPDATE CASCADE,
  "recordType" TEXT NOT NULL,
  "recordId" UUID NOT NULL,
  "isPublic" BOOLEAN NOT NULL,
  "readerIds" UUID[],
  PRIMARY KEY (url, "recordType", "recordId")
);

-- Files are known by their field's name, so a URL that someone types into a text attaches nothing.
CREATE FUNCTION file_field_pattern() RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT '(?:photo|video|media|document|file)Urls?'
$$;

-- The files in a row, at any depth. Bookings go on showing the photo of a deleted listing.
CREATE FUNCTION files_in(record_type text, fields jsonb) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF fields IS NULL OR fields @> '{"deleted": true}' THEN
    RETURN '{}';
  END IF;
  IF record_type = 'Listing' AND fields @> '{"state": "deleted"}' THEN
    IF NOT EXISTS (SELECT FROM "Booking" WHERE "listingId" = (fields ->> 'id')::uuid) THEN
      RETURN '{}';
    END IF;
  END IF;
  -- Three times as fast as walking the JSON. Quotes within a text are escaped, so none can match.
  RETURN ARRAY(
    SELECT DISTINCT url
    FROM regexp_matches(fields::text, file_field_pattern() || '": (?:\["[^]]*|"[^"]*)', 'gi') field,
      unnest(string_to_array(field[1], '"')) url
    WHERE url LIKE '/media/%'
    ORDER BY 1);
END $$;

-- Besides its uploader and support, a file is served to the record's audience:
-- 'everyone', 'booking' or 'thread' for both sides of one, or 'nobody'.
CREATE FUNCTION attach(urls text[], record_type text, fields jsonb, audience text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  readers uuid[] := '{}';
BEGIN
  IF audience = 'booking' THEN
    SELECT ARRAY["tenantId", "hostId"] INTO readers FROM "Booking" WHERE id = (fields ->> 'bookingId')::uuid;
  ELSIF audience = 'thread' THEN
    SELECT ARRAY["tenantId", "hostId"] INTO readers FROM "Thread" WHERE id = (fields ->> 'threadId')::uuid;
  END IF;
  INSERT INTO "Attachment" (url, "recordType", "recordId", "isPublic", "readerIds")
  SELECT unnest(urls), record_type, (fields ->> 'id')::uuid, audience = 'everyone', readers
  ON CONFLICT DO NOTHING;
END $$;

-- Takes the audience. The server won't start while a table with a file field lacks this trigger.
CREATE FUNCTION attach_files() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  fields jsonb := to_jsonb(NEW);
  held text[] := files_in(TG_TABLE_NAME, fields);
  held_before text[] := files_in(TG_TABLE_NAME, to_jsonb(OLD));
BEGIN
  IF NOT held_before <@ held THEN
    WITH released AS (
      DELETE FROM "Attachment"
      WHERE url = ANY(held_before) AND url <> ALL(held) AND "recordType" = TG_TABLE_NAME AND "recordId" = OLD.id
      RETURNING url)
    UPDATE "Media" SET "wasReleased" = true WHERE url IN (SELECT url FROM released);
  END IF;
  IF NOT held <@ held_before THEN
    PERFORM attach(held, TG_TABLE_NAME, fields, TG_ARGV[0]);
  END IF;
  RETURN NULL;
END $$;

-- Makes a table's rows hold their files, those that it already has included.
CREATE PROCEDURE hold_files_of(record_type text, audience text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER attach_files AFTER INSERT OR UPDATE OR DELETE ON %I
       FOR EACH ROW EXECUTE FUNCTION attach_files(%L)', record_type, audience);
  EXECUTE format(
    'SELECT attach(ARRAY(SELECT url FROM unnest(files_in($1, fields)) url JOIN "Media" USING (url)), $1, fields, $2)
     FROM %I record, to_jsonb(record) fields', record_type) USING record_type, audience;
END $$;

CALL hold_files_of('User', 'everyone');
CALL hold_files_of('Listing', 'everyone');
CALL hold_files_of('CheckEvent', 'booking');
CALL hold_files_of('Message', 'thread');
CALL hold_files_of('Item', 'nobody');
CALL hold_files_of('Claim', 'nobody');
CALL hold_files_of('ClaimEvent', 'nobody');

-- Every accepted booking updates its listing's area, which must not cost a look for files.
DROP TRIGGER attach_files ON "Listing";
CREATE TRIGGER attach_files AFTER INSERT OR UPDATE OF "mediaUrls", state OR DELETE ON "Listing"
  FOR EACH ROW EXECUTE FUNCTION attach_files('everyone');

-- A draft may still name an old upload, so the days are counted from now.
UPDATE "Media" m SET "wasReleased" = true
WHERE NOT EXISTS (SELECT FROM "Attachment" a WHERE a.url = m.url);
