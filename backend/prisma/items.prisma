model Item {
  id        String   @id @db.Uuid
  /// Null only where the deletion arrived before the item did.
  bookingId String?  @db.Uuid
  ownerId   String   @db.Uuid
  name      String
  category  String
  quantity  Int
  value     BigInt
  photoUrls String[] @default([])
  retrieved Boolean  @default(false)
  /// The row stays, so that an older edit can't revive the item.
  deleted   Boolean  @default(false)
  updatedAt DateTime @db.Timestamptz(3)
  /// [field, time of its last edit] pairs. A field with none dates from `updatedAt`.
  /// Not an object, in which the key `photoUrls` would be taken to hold a file.
  editedAt  Json     @default("[]")

  /// What claim flags rest on, by the server's clock. The first release recorded no times.
  addedAt       DateTime? @db.Timestamptz(3)
  addedQuantity Int?
  addedValue    BigInt?
  retrievedAt   DateTime? @db.Timestamptz(3)
  deletedAt     DateTime? @db.Timestamptz(3)
  /// { leftAt, backAt } of each time that it was retrieved or deleted, and came back.
  absences      Json      @default("[]")

  booking Booking? @relation(fields: [bookingId], references: [id])

  @@index([bookingId, id])
  @@index([ownerId, id])
}
