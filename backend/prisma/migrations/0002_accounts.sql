ALTER TABLE "User"
  ADD CONSTRAINT user_status_known CHECK (status IN ('active', 'suspended', 'deleted')),
  ADD CONSTRAINT user_id_status_known CHECK ("idStatus" IN ('none', 'pending', 'verified', 'failed')),
  ADD CONSTRAINT user_roles_known CHECK (roles <@ ARRAY['tenant', 'host']),
  ADD CONSTRAINT deleted_user_is_anonymous CHECK (
    status <> 'deleted' OR (email IS NULL AND "passwordHash" IS NULL AND "photoUrl" IS NULL)
  );

CREATE INDEX user_pending_id_check ON "User" (id) WHERE "idStatus" = 'pending';
CREATE INDEX user_demo ON "User" (id) WHERE "isDemo";
