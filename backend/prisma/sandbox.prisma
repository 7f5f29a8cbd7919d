/// The test gateway's own books. The product never reads them.
model SandboxLedgerEntry {
  id        String  @id
  key       String  @unique
  bookingId String
  kind      String
  amount    BigInt
  currency  String
  succeeded Boolean
  ref       String

  @@index([bookingId])
}

/// One row: how far business time is ahead of real time.
model SandboxClock {
  id       Int    @id
  offsetMs BigInt
}
