model Media {
  url       String   @id
  ownerId   String   @db.Uuid
  kind      String
  createdAt DateTime @db.Timestamptz(3)

  owner User @relation(fields: [ownerId], references: [id])

  @@index([ownerId])
}
