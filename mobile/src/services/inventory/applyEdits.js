export const inventoryKey = (bookingId) => ['items', bookingId];

/** The items as they will be once `edits` have been made, in order. */
export function applyEdits(items, edits) {
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const edit of edits) {
    if (edit.deleted) byId.delete(edit.id);
    else byId.set(edit.id, edit);
  }
  return [...byId.values()];
}
