ALTER TABLE "User"
  ADD COLUMN "emailConfirmed" BOOLEAN NOT NULL DEFAULT false,
  ADD COLUMN "hasEndedSession" BOOLEAN NOT NULL DEFAULT false;

ALTER TABLE "IdCheck" ADD COLUMN "sentAt" TIMESTAMPTZ(3);
ALTER TABLE "Device" ADD COLUMN "seenAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP;

DROP INDEX "RefreshToken_userId_idx";
CREATE INDEX "RefreshToken_userId_sessionId_idx" ON "RefreshToken" ("userId", "sessionId");

CREATE TABLE "MailedLink" (
  "tokenHash" TEXT PRIMARY KEY,
  "userId" UUID NOT NULL REFERENCES "User" (id) ON DELETE RESTRICT ON UPDATE CASCADE,
  purpose TEXT NOT NULL,
  "createdAt" TIMESTAMPTZ(3) NOT NULL,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL
);
CREATE INDEX "MailedLink_userId_idx" ON "MailedLink" ("userId");

CREATE TABLE "PasswordTry" (
  id UUID PRIMARY KEY,
  account TEXT NOT NULL,
  network TEXT NOT NULL,
  "wasRight" BOOLEAN NOT NULL,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL
);
CREATE INDEX "PasswordTry_account_idx" ON "PasswordTry" (account);
CREATE INDEX "PasswordTry_expiresAt_idx" ON "PasswordTry" ("expiresAt");

CREATE TABLE "SocialSignIn" (
  "tokenHash" TEXT PRIMARY KEY,
  provider TEXT NOT NULL,
  "redirectUri" TEXT NOT NULL,
  "returnUrl" TEXT NOT NULL,
  challenge TEXT NOT NULL,
  nonce TEXT NOT NULL,
  "codeVerifier" TEXT NOT NULL,
  "authId" TEXT,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL
);
