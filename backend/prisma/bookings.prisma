model Booking {
  id              String    @id @db.Uuid
  listingId       String    @db.Uuid
  tenantId        String    @db.Uuid
  hostId          String    @db.Uuid
  state           String
  areaM2          Float
  contents        String?
  holdsArea       Boolean
  startDate       DateTime  @db.Date
  endDate         DateTime? @db.Date
  timeZone        String
  currency        String
  pricePerM2Month Int
  monthlyPrice    BigInt
  feeAmount       BigInt
  declaredValue   BigInt
  /// The latest limit. After a raise, `earlierLimits` has the others.
  coverageLimit   BigInt
  /// A trigger on Claim keeps both totals.
  claimsReserved  BigInt
  claimsApproved  BigInt

  hostRemindedAt   DateTime? @db.Timestamptz(3)
  hostAcceptedAt   DateTime? @db.Timestamptz(3)
  acceptedAt       DateTime? @db.Timestamptz(3)
  /// Set while the tenant's check-in or check-out waits for the host.
  submittedAt      DateTime? @db.Timestamptz(3)
  /// The latest send-back of the check that is under way.
  sentBackAt       DateTime? @db.Timestamptz(3)
  /// How often that check was sent back, and since when it has therefore been support's to settle.
  sendBacks        Int       @default(0)
  disputedAt       DateTime? @db.Timestamptz(3)
  checkInAt        DateTime? @db.Timestamptz(3)
  checkOutAt       DateTime? @db.Timestamptz(3)
  claimsRemindedAt DateTime? @db.Timestamptz(3)
  createdAt        DateTime  @db.Timestamptz(3)

  visitAt         DateTime? @db.Timestamptz(3)
  visitNote       String?
  /// Set until both sides have been reminded.
  visitReminderAt DateTime? @db.Timestamptz(3)
  proposalsMade   Int       @default(0)
  /// Counts the tenant's requests that were made under the limit on open ones.
  requestNumber   Int?

  /// When the sweep must next look at this booking.
  dueAt          DateTime? @db.Timestamptz(3)
  /// Every change to the booking, its payments or its claims raises this by one.
  version        Int
  /// Visits of the sweep that have failed in a row.
  failedVisits   Int       @default(0)

  listing     Listing        @relation(fields: [listingId], references: [id])
  tenant      User           @relation("tenant", fields: [tenantId], references: [id])
  host        User           @relation("host", fields: [hostId], references: [id])
  terms       BookingTerms[]
  proposals   Proposal[]
  timeline    BookingEvent[]
  checkEvents CheckEvent[]
  payments    Payment[]
  transfers   Transfer[]
  ratings     Rating[]
  items       Item[]
  claims      Claim[]

  earlierLimits EarlierLimit[]

  @@index([tenantId, id])
  @@index([hostId, id])
  @@index([listingId])
  @@index([dueAt])
}

/// One version of a booking's dates and area. The first is added when the host accepts.
model BookingTerms {
  id          String    @id @db.Uuid
  bookingId   String    @db.Uuid
  version     Int
  startDate   DateTime  @db.Date
  endDate     DateTime? @db.Date
  areaM2      Float
  proposedBy  String
  /// Null for notice, which one side gives alone.
  acceptedBy  String?
  effectiveAt DateTime  @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@index([bookingId])
}

model Proposal {
  id         String    @id @db.Uuid
  bookingId  String    @db.Uuid
  proposedBy String
  /// Those of startDate, endDate, areaM2 and visitAt that it changes.
  changes    Json
  note       String?
  status     String
  createdAt  DateTime  @db.Timestamptz(3)
  expiresAt  DateTime  @db.Timestamptz(3)
  closedAt   DateTime? @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])
}

model BookingEvent {
  id        String   @id @db.Uuid
  bookingId String   @db.Uuid
  version   Int
  type      String
  actor     String
  detail    Json
  at        DateTime @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@index([bookingId])
}

model CheckEvent {
  id        String   @id @db.Uuid
  bookingId String   @db.Uuid
  kind      String
  actor     String
  byUserId  String?  @db.Uuid
  photoUrls String[]
  note      String?
  /// The frozen copy of the inventory, on the tenant's submissions.
  items     Json
  at        DateTime @db.Timestamptz(3)

  booking Booking @relation(fields: [bookingId], references: [id])

  @@index([bookingId])
}

model Rating {
  id         String   @id @db.Uuid
  bookingId  String   @db.Uuid
  fromUserId String   @db.Uuid
  toUserId   String   @db.Uuid
  stars      Int
  comment    String
  createdAt  DateTime @db.Timestamptz(3)

  booking  Booking @relation(fields: [bookingId], references: [id])
  fromUser User    @relation("author", fields: [fromUserId], references: [id])
  toUser   User    @relation("subject", fields: [toUserId], references: [id])

  @@unique([bookingId, fromUserId])
  @@index([toUserId, id])
}
