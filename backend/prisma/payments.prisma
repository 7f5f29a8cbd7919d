model Card {
  id          String   @id @default(uuid(7)) @db.Uuid
  userId      String   @db.Uuid
  providerRef String
  brand       String
  last4       String
  createdAt   DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id])

  @@index([userId, id])
}

model Payment {
  id          String    @id @db.Uuid
  bookingId   String    @db.Uuid
  /// Whole months since check-in: 0 is the first payment.
  period      Int
  periodStart DateTime? @db.Date
  amount      BigInt
  fee         BigInt
  currency    String
  status      String
  providerRef String?
  /// Failed scheduled tries. The tenant's own tries don't count.
  failures    Int
  retryAt     DateTime? @db.Timestamptz(3)
  writtenOffAt DateTime? @db.Timestamptz(3)

  booking   Booking    @relation(fields: [bookingId], references: [id])
  transfers Transfer[]

  @@unique([bookingId, period])
}

/// An order to the gateway, written before it is sent.
model Transfer {
  id        String   @id @db.Uuid
  /// The idempotency key.
  key       String   @unique @db.Uuid
  bookingId String   @db.Uuid
  paymentId String   @db.Uuid
  /// Who pays (charge, refund) or is paid (payout).
  userId    String   @db.Uuid
  kind      String
  amount    BigInt
  currency  String
  /// The gateway's reference for the card, the charge to refund, or the payout account.
  target    String?
  /// For a payout, the gateway's reference for the charge that it comes from.
  chargeRef String?
  /// False for a tenant's own try.
  scheduled Boolean
  createdAt DateTime @db.Timestamptz(3)

  booking Booking         @relation(fields: [bookingId], references: [id])
  payment Payment         @relation(fields: [paymentId], references: [id])
  result  TransferResult?

  @@index([bookingId])
  @@index([userId, kind, id])
}

/// The gateway's answer. A transfer without one is unknown, not failed.
model TransferResult {
  id          String   @id @db.Uuid
  succeeded   Boolean
  providerRef String?
  /// Why it failed, if the gateway said.
  reason      String?
  at          DateTime @db.Timestamptz(3)

  transfer Transfer @relation(fields: [id], references: [id])
}

/// A deleted user's name and email, for support alone. A trigger removes it once no sum is open.
model KeptContact {
  userId      String  @id @db.Uuid
  displayName String
  email       String?

  @@index([email])
}

/// One row: whether this database's money is real. The first server with a gateway decides.
model MoneyMode {
  id     Int     @id
  isLive Boolean
}
