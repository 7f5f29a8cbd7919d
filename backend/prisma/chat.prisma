model Thread {
  id            String    @id @db.Uuid
  listingId     String    @db.Uuid
  tenantId      String    @db.Uuid
  hostId        String    @db.Uuid
  lastMessageAt DateTime? @db.Timestamptz(3)
  /// The id of the newest message, or the thread's own until there is one. Orders the chat list.
  latestId      String    @db.Uuid

  listing  Listing   @relation(fields: [listingId], references: [id])
  tenant   User      @relation("tenant", fields: [tenantId], references: [id])
  host     User      @relation("host", fields: [hostId], references: [id])
  messages Message[]

  @@unique([tenantId, listingId])
  @@index([tenantId, latestId])
  @@index([hostId, latestId])
}

model Message {
  id        String   @id @default(uuid(7)) @db.Uuid
  threadId  String   @db.Uuid
  senderId  String   @db.Uuid
  clientId  String
  text      String?
  mediaUrl  String?
  createdAt DateTime @db.Timestamptz(3)

  thread Thread @relation(fields: [threadId], references: [id])

  @@unique([threadId, senderId, clientId])
  @@index([threadId, id])
}
