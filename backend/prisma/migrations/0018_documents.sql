ALTER TABLE "Media"
  ADD COLUMN "fileName" TEXT,
  DROP CONSTRAINT media_kind_is_known,
  ADD CONSTRAINT media_kind_is_known CHECK (kind IN ('photo', 'video', 'document'));
