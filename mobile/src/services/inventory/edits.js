import { randomUUID } from 'expo-crypto';
import { queryClient } from '../../api/queryClient';
import { checkDrafts, photosOfCheck } from '../drafts/bookingDrafts';
import { useInventoryQueue } from '../../stores/inventoryQueue';
import { serverNow } from '../../stores/serverClock';
import { discardAttachments } from '../media';
import { inventoryKey } from './applyEdits';
import { startInventorySync } from './sync';

/** Later than every version that this device has seen, even if its clock runs a little behind. */
function timeOfEdit({ id, bookingId }) {
  const cached = queryClient.getQueryData(inventoryKey(bookingId))?.items ?? [];
  const seen = [...cached, ...useInventoryQueue.getState().edits]
    .filter((item) => item.id === id)
    .map(({ updatedAt }) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(serverNow().getTime(), ...seen)).toISOString();
}

function enqueue(item) {
  const edit = { ...item, updatedAt: timeOfEdit(item) };
  useInventoryQueue.setState(({ edits }) => ({ edits: [...edits, edit] }));
  dismissRefusedEdit(edit.id);
  startInventorySync();
  return edit;
}

/**
 * Queues a new or changed item and returns it. `photoUrls` may hold attachment ids, which then
 * belong to the queue: it uploads and later discards them.
 */
export const saveItem = ({ id = randomUUID(), photoUrls = [], retrieved = false, ...fields }) =>
  enqueue({ ...fields, id, photoUrls, retrieved, deleted: false });

export const deleteItem = (item) => enqueue({ ...item, photoUrls: [], deleted: true });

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
