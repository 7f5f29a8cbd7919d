ALTER TABLE "Media"
  DROP CONSTRAINT media_kind_is_known,
  ADD CONSTRAINT media_kind_is_known CHECK (kind IN ('photo', 'video', 'document'));
