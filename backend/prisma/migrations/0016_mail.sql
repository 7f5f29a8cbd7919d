ALTER TABLE "Notification" ADD COLUMN amount BIGINT, ADD COLUMN "mailDueAt" TIMESTAMPTZ(3);
CREATE INDEX notification_to_mail ON "Notification" ("mailDueAt") WHERE "mailDueAt" IS NOT NULL;

UPDATE "Notification" n
SET amount = CASE WHEN n.type LIKE '%approved' THEN c."approvedAmount" ELSE c.amount END
FROM "Claim" c WHERE c.id = n."claimId";

CREATE TABLE "Mail" (
  id UUID PRIMARY KEY,
  "userId" UUID,
  "to" TEXT NOT NULL,
  subject TEXT NOT NULL,
  text TEXT NOT NULL,
  failures INTEGER NOT NULL DEFAULT 0,
  "dueAt" TIMESTAMPTZ(3) NOT NULL
);
CREATE INDEX "Mail_dueAt_idx" ON "Mail" ("dueAt");

CREATE TABLE "SupportSummary" (day DATE PRIMARY KEY);
