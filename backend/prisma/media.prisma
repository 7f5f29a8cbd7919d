model Media {
  url       String   @id
  ownerId   String   @db.Uuid
  kind      String
  /// A document's name on the uploader's device.
  fileName  String?
  createdAt DateTime @db.Timestamptz(3)

  owner User @relation(fields: [ownerId], references: [id])

  @@index([ownerId])
}
