import { itemChecks, MAX_PAGE_SIZE } from '@storage/rules';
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

const writableFields = (item) =>
  Object.fromEntries(Object.keys(itemChecks).map((field) => [field, item[field]]));

/** Resolves to the item as it now stands, which is a later edit if there was one. */
export const sendItemEdit = (item) =>
  item.deleted
    ? http.delete(`/items/${item.id}`, { updatedAt: item.updatedAt })
    : http.put(`/items/${item.id}`, writableFields(item));
