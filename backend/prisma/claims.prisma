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
  incidentDate    DateTime  @db.Date
  cause           String?
  /// The named items, as they stood when the claim was filed.
  items           Json
  policeReference String?
  approvedAmount  BigInt?
  reason          String?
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
  id        String   @id @db.Uuid
  claimId   String   @db.Uuid
  version   Int
  type      String
  actor     String
  note      String?
  photoUrls String[]
  at        DateTime @db.Timestamptz(3)

  claim Claim @relation(fields: [claimId], references: [id])

  @@index([claimId])
}
