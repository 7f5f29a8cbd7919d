model Media {
  url         String    @id
  ownerId     String    @db.Uuid
  kind        String
  /// A document's name on the uploader's device.
  fileName    String?
  /// With the thumbnail. Null until the first start has measured the first release's files.
  bytes       Int?
  /// When the file goes, unless a record holds it then.
  removeAt    DateTime? @db.Timestamptz(3)
  /// A record has let go of it. The clean-up, which has the clock, then sets `removeAt` anew.
  wasReleased Boolean   @default(false)
  createdAt   DateTime  @db.Timestamptz(3)

  owner       User         @relation(fields: [ownerId], references: [id])
  attachments Attachment[]

  @@index([ownerId])
}

/// A record holds a file. Written by the trigger attach_files.
model Attachment {
  url        String
  recordType String
  recordId   String   @db.Uuid
  isPublic   Boolean
  /// Who is served the file, besides its uploader and support.
  readerIds  String[] @db.Uuid

  media Media @relation(fields: [url], references: [url])

  @@id([url, recordType, recordId])
}
