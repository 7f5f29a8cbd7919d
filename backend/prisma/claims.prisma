model Claim {
  id              String    @id @db.Uuid
  reference       String    @unique
  bookingId       String    @db.Uuid
  tenantId        String    @db.Uuid
  hostId          String    @db.Uuid
  status          String
  amount          BigInt
  currency        String
  description     String
  photoUrls       String[]
  documentUrls    String[]  @default([])
  incidentDate    DateTime  @db.Date
  cause           String?
  /// The named items, as they stood when the claim was filed.
  items           Json
  /// The database derives it from `items`.
  itemIds         Json?
  lines           Json      @default("[]")
  flags           String[]  @default([])
  policeReference String?
  approvedAmount  BigInt?
  paidAmount      BigInt    @default(0)
  reason          String?
  /// Set while a question of support's waits for its answer.
  askedAt         DateTime? @db.Timestamptz(3)
  /// The latest decision or correction.
  decidedAt       DateTime? @db.Timestamptz(3)
  appealedAt      DateTime? @db.Timestamptz(3)
  underAppeal     Boolean   @default(false)
  /// When the tenant's deletion took the text and files.
  erasedAt        DateTime? @db.Timestamptz(3)
  withdrawnAt     DateTime? @db.Timestamptz(3)
  createdAt       DateTime  @db.Timestamptz(3)

  booking  Booking      @relation(fields: [bookingId], references: [id])
  timeline ClaimEvent[]

  @@index([bookingId, id])
  @@index([tenantId, id])
  @@index([hostId, id])
  @@index([status, id])
}

model ClaimEvent {
  id           String   @id @db.Uuid
  claimId      String   @db.Uuid
  version      Int
  type         String
  actor        String
  note         String?
  photoUrls    String[]
  documentUrls String[] @default([])
  /// What was approved or paid.
  amount       BigInt?
  /// Of a payment.
  reference    String?
  at           DateTime @db.Timestamptz(3)

  claim Claim @relation(fields: [claimId], references: [id])

  @@index([claimId])
}

/// A coverage limit that a raise of the declared value replaced.
model EarlierLimit {
  id        String   @id @db.Uuid
  bookingId String   @db.Uuid
  lastDay   DateTime @db.Date
  limit     BigInt

  booking Booking @relation(fields: [bookingId], references: [id])

  @@unique([bookingId, lastDay])
}
