ALTER TABLE "Item"
  ADD COLUMN "editedAt" JSONB NOT NULL DEFAULT '[]',
  ADD COLUMN "addedAt" TIMESTAMPTZ(3),
  ADD COLUMN "addedQuantity" INTEGER,
  ADD COLUMN "addedValue" BIGINT,
  ADD COLUMN "retrievedAt" TIMESTAMPTZ(3),
  ADD COLUMN "deletedAt" TIMESTAMPTZ(3),
  ADD COLUMN absences JSONB NOT NULL DEFAULT '[]';

-- The earliest figures on record, so that a later edit can't move what a claim is held against.
UPDATE "Item" SET "addedQuantity" = quantity, "addedValue" = value;
