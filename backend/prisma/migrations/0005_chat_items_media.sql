ALTER TABLE "Media" ADD CONSTRAINT media_kind_is_known CHECK (kind IN ('photo', 'video'));

ALTER TABLE "Item"
  ADD CONSTRAINT item_amounts_are_valid CHECK (quantity >= 1 AND value >= 0),
  ADD CONSTRAINT item_has_booking CHECK (deleted OR "bookingId" IS NOT NULL);

ALTER TABLE "Thread" ADD CONSTRAINT thread_has_two_sides CHECK ("tenantId" <> "hostId");

ALTER TABLE "Message"
  ADD CONSTRAINT message_has_content CHECK (text IS NOT NULL OR "mediaUrl" IS NOT NULL);

-- However many messages arrive, a thread has one unread notification per person.
CREATE UNIQUE INDEX notification_once_per_thread ON "Notification" ("userId", "threadId")
  WHERE "readAt" IS NULL AND "threadId" IS NOT NULL;

-- Counting what is unread must not slow down as the read ones pile up.
CREATE INDEX notification_unread ON "Notification" ("userId") WHERE "readAt" IS NULL;
