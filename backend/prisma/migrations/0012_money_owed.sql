ALTER TABLE "Payment"
  ADD COLUMN "writtenOffAt" TIMESTAMPTZ(3),
  ADD CONSTRAINT written_off_rent_is_never_tried CHECK
    ("writtenOffAt" IS NULL OR (status = 'failed' AND period > 0 AND "retryAt" IS NULL));

ALTER TABLE "Transfer" ADD COLUMN "chargeRef" TEXT;
ALTER TABLE "TransferResult" ADD COLUMN reason TEXT;
ALTER TABLE "User" ADD COLUMN "payoutAccountSavedAt" TIMESTAMPTZ(3);

-- What has gone wrong is a small part of these tables.
CREATE INDEX payment_unpaid_rent ON "Payment" ("bookingId")
  WHERE period > 0 AND status <> 'paid' AND "writtenOffAt" IS NULL;
CREATE INDEX transfer_result_failed ON "TransferResult" (id) WHERE NOT succeeded;
