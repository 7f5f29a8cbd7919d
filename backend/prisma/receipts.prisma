/// Proof that a command was carried out, saved in the same transaction as its change.
model Receipt {
  /// A user's id, or "support".
  senderId    String
  kind        String
  key         String
  requestHash String
  /// The listing, booking or claim that the command made or changed.
  subjectId   String @db.Uuid

  @@id([senderId, kind, key])
}
