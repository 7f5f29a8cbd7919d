-- Splitting the text at each field named …Url or …Urls is several times as fast as a pattern.
-- Quotes within a text are escaped, so nothing that someone types can pass for such a field.
CREATE OR REPLACE FUNCTION files_in(record_type text, fields jsonb) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  written text;
BEGIN
  IF fields IS NULL OR fields @> '{"deleted": true}' THEN
    RETURN '{}';
  END IF;
  IF record_type = 'Listing' AND fields @> '{"state": "deleted"}' THEN
    IF NOT EXISTS (SELECT FROM "Booking" WHERE "listingId" = (fields ->> 'id')::uuid) THEN
      RETURN '{}';
    END IF;
  END IF;
  written := fields::text;
  IF strpos(written, '"/media/') = 0 THEN
    RETURN '{}';
  END IF;
  RETURN ARRAY(
    SELECT DISTINCT url FROM (
      SELECT unnest(string_to_array(split_part(unnest((string_to_array(written, 'Urls": ["'))[2:]), ']', 1), '"'))
      UNION ALL
      SELECT split_part(unnest((string_to_array(written, 'Url": "'))[2:]), '"', 1)
    ) found (url)
    WHERE url LIKE '/media/%'
    ORDER BY 1);
END $$;

-- Each new claim reads which items the earlier ones name. Here that needs no unpacking of them.
ALTER TABLE "Claim" SET (toast_tuple_target = 8160),
  ADD COLUMN "itemIds" JSONB GENERATED ALWAYS AS (jsonb_path_query_array(items, '$[*].id')) STORED;
