model Listing {
  id               String    @id @default(uuid(7)) @db.Uuid
  hostId           String    @db.Uuid
  title            String?
  description      String    @default("")
  type             String?
  address          String?
  town             String?
  lat              Float?
  lon              Float?
  /// Null only between an upgrade's migration and the server's start.
  isPinApproximate Boolean?  @default(false)
  timeZone         String?
  totalAreaM2      Float?
  /// Kept by a trigger on Booking.holdsArea.
  takenAreaM2      Float     @default(0)
  pricePerM2Month  Int?
  currency         String?
  facilities       String[]  @default([])
  accessHours      Json      @default("[]")
  mediaUrls        String[]  @default([])
  state            String    @default("draft")
  suspendedAt      DateTime? @db.Timestamptz(3)
  ratingSum        Int       @default(0)
  ratingCount      Int       @default(0)
  createdAt        DateTime  @db.Timestamptz(3)

  /// The snapped point: all that strangers and the search ever see.
  publicLat     Float?
  publicLon     Float?
  /// Where the snapped point lies in the search's two grids.
  cell          Int?
  strip         Int?
  /// The type and the facilities as bits, so that an index can filter by them.
  traits        Int     @default(0)
  /// Suspended, deleted or without a verified ID. Kept by a trigger on User.
  hostSuspended Boolean @default(false)

  host     User      @relation(fields: [hostId], references: [id])
  bookings Booking[]
  threads  Thread[]

  @@index([hostId, id])
}
