// What an edit writes, given the row that stands. Nothing, if it loses or changes nothing.
import { HOUR_MS, ITEM_FIELDS, toIso } from '@storage/rules';

const SHORTEST_DAY_MS = 22 * HOUR_MS;

const timesOf = (fields, instant) =>
  Object.fromEntries(fields.map((field) => [field, toIso(instant)]));

export const columnsOfNewItem = ({ bookingId, fields, updatedAt }, now) => ({
  ...fields,
  bookingId,
  updatedAt,
  editedAt: [],
  deleted: false,
  deletedAt: null,
  addedAt: now,
  addedQuantity: fields.quantity,
  addedValue: fields.value,
  retrievedAt: fields.retrieved ? now : null,
});

export function columnsOfChange({ fields, updatedAt }, standing, now) {
  const editedAt = {
    ...timesOf(ITEM_FIELDS, standing.updatedAt),
    ...Object.fromEntries(standing.editedAt),
  };
  const winners = Object.keys(fields).filter((field) => updatedAt >= new Date(editedAt[field]));
  if (winners.length === 0) return undefined;

  const columns = Object.fromEntries(winners.map((field) => [field, fields[field]]));
  if (columns.retrieved === !standing.retrieved) {
    columns.retrievedAt = columns.retrieved ? now : null;
  }
  return {
    ...columns,
    editedAt: Object.entries({ ...editedAt, ...timesOf(winners, updatedAt) }),
    updatedAt: updatedAt > standing.updatedAt ? updatedAt : standing.updatedAt,
  };
}

export function columnsOfDeletion(updatedAt, standing, now) {
  if (standing && updatedAt < standing.updatedAt) return undefined;
  return { deleted: true, updatedAt, deletedAt: standing?.deleted ? standing.deletedAt : now };
}

/** An item that comes back was still not there on the whole days between. */
export function columnsOfReturn(columns, standing, now) {
  const leftAt = standing?.retrievedAt ?? standing?.deletedAt;
  if (!leftAt || columns.retrievedAt === undefined || now - leftAt < SHORTEST_DAY_MS) return {};
  return { absences: [...standing.absences, { leftAt: toIso(leftAt), backAt: toIso(now) }] };
}

/** Of a deleted item, only the fact and its time remain. */
export function presentItem(item) {
  const { id, bookingId, ownerId, deleted, updatedAt } = item;
  if (deleted) return { id, deleted, updatedAt };
  const fields = Object.fromEntries(ITEM_FIELDS.map((field) => [field, item[field]]));
  return { id, bookingId, ownerId, ...fields, value: Number(item.value), updatedAt };
}
