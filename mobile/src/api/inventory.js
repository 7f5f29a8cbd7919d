import { ITEM_FIELDS, MAX_PAGE_SIZE } from '@storage/rules';
import { http } from './client';

async function fetchItems(bookingId, signal) {
  const items = [];
  let cursor;
  do {
    const query = { limit: MAX_PAGE_SIZE, cursor };
    const page = await http.get(`/bookings/${bookingId}/items`, query, { signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** `{ revision, items }`. While `known` is still current, this costs one small request. */
export async function fetchInventory(bookingId, known, signal) {
  const { revision } = await http.get(`/bookings/${bookingId}/items/revision`, {}, { signal });
  if (revision === known?.revision) return known;
  return { revision, items: await fetchItems(bookingId, signal) };
}

export const fetchItemCounts = async () => (await http.get('/items/counts')).counts;

/** The fields that an edit writes: those that it names as `changed`, or else all. */
export const fieldsOfEdit = (edit) =>
  Object.fromEntries((edit.changed ?? ITEM_FIELDS).map((field) => [field, edit[field]]));

/** Resolves to the item as it now stands, with any later edit from elsewhere. */
export function sendItemEdit(edit) {
  const { id, bookingId, updatedAt } = edit;
  if (edit.deleted) return http.delete(`/items/${id}`, { updatedAt });
  if (edit.changed) return http.patch(`/items/${id}`, { ...fieldsOfEdit(edit), updatedAt });
  return http.put(`/items/${id}`, { ...fieldsOfEdit(edit), bookingId, updatedAt });
}
