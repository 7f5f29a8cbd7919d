import { randomUUID } from 'expo-crypto';
import { queryClient } from '../../api/queryClient';
import { checkDrafts, photosOfCheck } from '../drafts/bookingDrafts';
import { useInventoryQueue } from '../../stores/inventoryQueue';
import { serverNow } from '../../stores/serverClock';
import { discardAttachments } from '../media';
import { inventoryKey, refusedAfter } from './applyEdits';
import { startInventorySync } from './sync';

/** Later than every version that this device has seen, even if its clock runs a little behind. */
function timeOfEdit({ id, bookingId }) {
  const cached = queryClient.getQueryData(inventoryKey(bookingId))?.items ?? [];
  const seen = [...cached, ...useInventoryQueue.getState().edits]
    .filter((item) => item.id === id)
    .map(({ updatedAt }) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(serverNow().getTime(), ...seen)).toISOString();
}

function enqueue({ problem, lostTo, ...item }) {
  const edit = { ...item, updatedAt: timeOfEdit(item) };
  useInventoryQueue.setState(({ edits, refused }) => ({
    edits: [...edits, edit],
    refused: refusedAfter(refused, edit),
  }));
  startInventorySync();
  return edit;
}

/**
 * Queues a whole item and returns it. `photoUrls` may hold attachment ids, which then belong to
 * the queue: it uploads and later discards them.
 */
export const saveItem = ({ id = randomUUID(), photoUrls = [], retrieved = false, ...fields }) =>
  enqueue({ ...fields, id, photoUrls, retrieved, deleted: false, changed: undefined });

/** Queues just these fields, so that another device's edits to the rest survive. */
export function changeItem(item, changes) {
  const changed = Object.keys(changes);
  if (changed.length > 0) enqueue({ ...item, ...changes, changed });
}

export const deleteItem = (item) =>
  enqueue({ ...item, photoUrls: [], deleted: true, changed: undefined });

/** Makes an edit that lost the latest one. */
export const applyAgain = enqueue;

export function copyItems(items, bookingId) {
  for (const item of items) saveItem({ ...item, id: undefined, bookingId, retrieved: false });
}

export function dismissRefusedEdit(itemId) {
  useInventoryQueue.setState(({ refused }) => ({
    refused: refused.filter(({ id }) => id !== itemId),
  }));
}

/** For the start of a session, when no form is open. */
export function discardSentPhotos() {
  const { edits, refused, sentPhotos } = useInventoryQueue.getState();
  const needed = new Set([
    ...[...edits, ...refused].flatMap((edit) => edit.photoUrls),
    // A check-in starts from the items' own photos.
    ...Object.values(checkDrafts.in.useStore.getState().byKey).flatMap(photosOfCheck),
  ]);
  discardAttachments(sentPhotos.filter((id) => !needed.has(id)));
  useInventoryQueue.setState({ sentPhotos: sentPhotos.filter((id) => needed.has(id)) });
}
