// What edits do to a list of items, and what becomes of those that fail.
import isEqual from 'fast-deep-equal';
import { fieldsOfEdit } from '../../api/inventory';

export const inventoryKey = (bookingId) => ['items', bookingId];

/** The items as they will be once `edits` have been made, in order. */
export function applyEdits(items, edits) {
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const edit of edits) {
    const { id, isQueued } = edit;
    if (edit.deleted) byId.delete(id);
    else if (!edit.changed) byId.set(id, edit);
    else if (byId.has(id)) byId.set(id, { ...byId.get(id), ...fieldsOfEdit(edit), isQueued });
  }
  return [...byId.values()];
}

/** Two lists that both began as `before`, with what either side added and removed. */
export function mergePhotos({ before, mine, theirs }) {
  const isKept = (url) => !before.includes(url) || (mine.includes(url) && theirs.includes(url));
  return [...new Set([...theirs, ...mine])].filter(isKept);
}

/** `{ lostTo, changed }` for what the server's answer lacks of an edit, or nothing if it all won. */
export function findLoss(edit, standing) {
  if (edit.deleted) return standing.deleted ? undefined : { lostTo: 'edit' };
  // Only the whole item can undo a deletion.
  if (standing.deleted) return { lostTo: 'deletion', changed: undefined };
  const changed = Object.keys(fieldsOfEdit(edit)).filter(
    (field) => !isEqual(edit[field], standing[field]),
  );
  return changed.length > 0 ? { lostTo: 'edit', changed } : undefined;
}

function joinFailures(earlier, edit, failure) {
  const failed = failure && { ...edit, ...failure };
  if (!earlier || earlier.deleted || !edit.changed) return failed;
  const joined = { ...earlier, ...fieldsOfEdit(edit) };
  if (!earlier.changed) return joined;
  if (failed && !failed.changed) return { ...joined, ...failure };

  const changed = earlier.changed
    .filter((field) => !edit.changed.includes(field))
    .concat(failed?.changed ?? []);
  return changed.length > 0 ? { ...joined, ...failure, changed } : undefined;
}

/** One entry per item. A newer edit takes the place of only the fields that it writes itself. */
export function refusedAfter(refused, edit, failure) {
  const earlier = refused.find(({ id }) => id === edit.id);
  return refused
    .filter((each) => each !== earlier)
    .concat(joinFailures(earlier, edit, failure) ?? []);
}
