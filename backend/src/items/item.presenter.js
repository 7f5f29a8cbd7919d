/** Of a deleted item, only the fact and its time remain. */
export function presentItem({ deleted, ...item }) {
  if (deleted) return { id: item.id, deleted, updatedAt: item.updatedAt };
  return { ...item, value: Number(item.value) };
}
