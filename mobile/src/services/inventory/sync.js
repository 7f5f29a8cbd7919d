import { networkError } from '../../api/ApiError';
import { fetchInventory, fieldsOfEdit, sendItemEdit } from '../../api/inventory';
import { queryClient } from '../../api/queryClient';
import { findAttachment } from '../../stores/attachments';
import { useInventoryQueue } from '../../stores/inventoryQueue';
import { useSession } from '../../stores/session';
import { backoffMs } from '../../utils/backoff';
import { isOnline } from '../../device/connectivity';
import { showToast } from '../../device/toast';
import { ensureAllUploaded, isUploadedUrl } from '../media';
import { navigationRef } from '../navigationRef';
import { applyEdits, findLoss, inventoryKey, mergePhotos, refusedAfter } from './applyEdits';

let running = null;
let failures = 0;
let retryTimer;

const nextEdit = () => useInventoryQueue.getState().edits[0];

/** The list is one field, so what another device added to it or took from it must be carried over. */
async function withOthersPhotos({ id, bookingId, photosBefore }, mine) {
  const before = photosBefore?.map((each) =>
    isUploadedUrl(each) ? each : findAttachment(each)?.url,
  );
  if (!before?.every(Boolean)) return mine;
  const known = queryClient.getQueryData(inventoryKey(bookingId));
  const standing = (await fetchInventory(bookingId, known)).items.find((item) => item.id === id);
  return standing ? mergePhotos({ before, mine, theirs: standing.photoUrls }) : mine;
}

async function withUploadedPhotos(edit) {
  if (edit.deleted || !fieldsOfEdit(edit).photoUrls) return edit;
  // A photo that the user has removed since is left out.
  const photos = edit.photoUrls.filter((each) => isUploadedUrl(each) || findAttachment(each));
  return { ...edit, photoUrls: await withOthersPhotos(edit, await ensureAllUploaded(photos)) };
}

async function rememberStanding(bookingId, item) {
  const queryKey = inventoryKey(bookingId);
  // A read that began before the edit would put the old item back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    (known) => known && { items: applyEdits(known.items, [item]) },
  );
}

function settle(edit, failure) {
  // Signing out empties the queue, even while an edit is on its way.
  if (nextEdit() !== edit) return;
  useInventoryQueue.setState(({ edits, refused, sentPhotos }) => ({
    edits: edits.slice(1),
    refused: refusedAfter(refused, edit, failure),
    sentPhotos: [...sentPhotos, ...edit.photoUrls.filter((each) => !isUploadedUrl(each))],
  }));
  // On Inventory, the toast would cover the very notice that it points to.
  if (failure && navigationRef.current?.getCurrentRoute()?.name !== 'Inventory') {
    showToast('An inventory change needs you', { message: 'See Inventory.', tone: 'warning' });
  }
}

async function drain() {
  for (let edit = nextEdit(); edit; edit = nextEdit()) {
    if (!isOnline() || !useSession.getState().isSignedIn) throw networkError();
    try {
      const sent = await withUploadedPhotos(edit);
      const standing = await sendItemEdit(sent);
      await rememberStanding(edit.bookingId, standing);
      settle(edit, findLoss(sent, standing));
    } catch (error) {
      if (error.isTemporary) throw error;
      settle(edit, { problem: error.message, lostTo: undefined });
    }
    failures = 0;
    if (nextEdit()?.bookingId !== edit.bookingId) {
      queryClient.invalidateQueries({ queryKey: inventoryKey(edit.bookingId) });
    }
  }
}

function retryLater(error) {
  failures += 1;
  // Otherwise reconnecting or signing in starts the next try.
  if (isOnline() && useSession.getState().isSignedIn) {
    retryTimer = setTimeout(startInventorySync, backoffMs(failures));
  }
  throw error;
}

/** Resolves once the queue is empty. Rejects if the server can't be reached; the edits stay queued. */
export async function flushInventory() {
  while (nextEdit()) {
    clearTimeout(retryTimer);
    running ??= drain()
      .catch(retryLater)
      .finally(() => (running = null));
    await running;
  }
}

/** For callers that don't wait: the queue shows what is unsent. */
export function startInventorySync() {
  flushInventory().catch(() => {});
}
