model User {
  id                   String   @id @default(uuid(7)) @db.Uuid
  authId               String   @unique
  email                String?  @unique
  emailConfirmed       Boolean  @default(false)
  passwordHash         String?
  /// Access tokens from before they named their session count until one of the user's is ended.
  hasEndedSession      Boolean  @default(false)
  displayName          String   @default("")
  photoUrl             String?
  roles                String[] @default([])
  idStatus             String   @default("none")
  paymentCustomerId    String?
  payoutAccountId      String?
  payoutAccountSavedAt DateTime? @db.Timestamptz(3)
  payoutReady          Boolean  @default(false)
  ratingSum            Int      @default(0)
  ratingCount          Int      @default(0)
  status               String   @default("active")
  notificationSettings Json     @default("{}")
  isDemo               Boolean  @default(false)
  createdAt            DateTime @db.Timestamptz(3)

  refreshTokens   RefreshToken[]
  mailedLinks     MailedLink[]
  idCheck         IdCheck?
  devices         Device[]
  notifications   Notification[]
  media           Media[]
  listings        Listing[]
  cards           Card[]
  tenantBookings  Booking[]      @relation("tenant")
  hostBookings    Booking[]      @relation("host")
  ratingsGiven    Rating[]       @relation("author")
  ratingsReceived Rating[]       @relation("subject")
  tenantThreads   Thread[]       @relation("tenant")
  hostThreads     Thread[]       @relation("host")
}

model RefreshToken {
  tokenHash  String   @id
  userId     String   @db.Uuid
  /// Shared by all the tokens that descend from one sign-in.
  sessionId  String   @db.Uuid
  generation Int
  /// Set by its first use: the hash of the only Idempotency-Key that may use it again.
  usedWith   String?
  expiresAt  DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId, sessionId])
}

/// A link that resets a password or confirms an address.
model MailedLink {
  tokenHash String   @id
  userId    String   @db.Uuid
  purpose   String
  createdAt DateTime @db.Timestamptz(3)
  expiresAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
}

/// A wrong password, or a network that the owner has signed in from. Both names are keyed hashes.
model PasswordTry {
  id        String   @id @default(uuid(7)) @db.Uuid
  account   String
  network   String
  wasRight  Boolean
  expiresAt DateTime @db.Timestamptz(3)

  @@index([account])
  @@index([expiresAt])
}

/// A sign-in under way at a provider.
model SocialSignIn {
  /// Of the `state` until the provider has answered, then of the code that the app is given.
  tokenHash    String   @id
  provider     String
  redirectUri  String
  returnUrl    String
  /// From the app, which alone knows what it is the hash of.
  challenge    String
  nonce        String
  codeVerifier String
  authId       String?
  expiresAt    DateTime @db.Timestamptz(3)
}

/// The outbox. A row goes once the mail server has taken it.
model Mail {
  id       String   @id @default(uuid(7)) @db.Uuid
  userId   String?  @db.Uuid
  to       String
  subject  String
  text     String
  failures Int      @default(0)
  dueAt    DateTime @db.Timestamptz(3)

  @@index([dueAt])
}

/// A day whose summary for support has been made.
model SupportSummary {
  day DateTime @id @db.Date
}

/// An ID check under way. The row, and the document with it, goes when the check is decided.
model IdCheck {
  userId        String   @id @db.Uuid
  linkHash      String   @unique
  linkExpiresAt DateTime @db.Timestamptz(3)
  document      Bytes?
  sentAt        DateTime? @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])
}

model Device {
  token    String @id
  userId   String @db.Uuid
  platform String
  seenAt   DateTime @default(now()) @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId])
}

model Notification {
  id        String    @id @default(uuid(7)) @db.Uuid
  userId    String    @db.Uuid
  type      String
  /// What it is about, in words: the listing's title.
  subject   String?
  bookingId String?   @db.Uuid
  claimId   String?   @db.Uuid
  threadId  String?   @db.Uuid
  /// In the booking's currency.
  amount    BigInt?
  /// Set until it has been considered for mail.
  mailDueAt DateTime? @db.Timestamptz(3)
  readAt    DateTime? @db.Timestamptz(3)
  createdAt DateTime  @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId, id])
}

model SupportAction {
  id        String   @id @default(uuid(7)) @db.Uuid
  agent     String
  action    String
  subjectId String   @db.Uuid
  detail    Json
  at        DateTime @db.Timestamptz(3)
}
