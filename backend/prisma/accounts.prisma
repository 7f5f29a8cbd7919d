model User {
  id                   String   @id @default(uuid(7)) @db.Uuid
  authId               String   @unique
  email                String?  @unique
  passwordHash         String?
  displayName          String   @default("")
  photoUrl             String?
  roles                String[] @default([])
  idStatus             String   @default("none")
  paymentCustomerId    String?
  payoutAccountId      String?
  payoutReady          Boolean  @default(false)
  ratingSum            Int      @default(0)
  ratingCount          Int      @default(0)
  status               String   @default("active")
  notificationSettings Json     @default("{}")
  isDemo               Boolean  @default(false)
  createdAt            DateTime @db.Timestamptz(3)

  refreshTokens   RefreshToken[]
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

  @@index([userId])
}

/// An ID check under way. The row, and the document with it, goes when the check is decided.
model IdCheck {
  userId        String   @id @db.Uuid
  linkHash      String   @unique
  linkExpiresAt DateTime @db.Timestamptz(3)
  document      Bytes?

  user User @relation(fields: [userId], references: [id])
}

model Device {
  token    String @id
  userId   String @db.Uuid
  platform String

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
