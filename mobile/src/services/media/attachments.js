import { randomUUID } from 'expo-crypto';
import {
  findAttachment,
  forgetAttachment,
  saveAttachment,
  useOpenPicker,
} from '../../stores/attachments';
import { useInventoryQueue } from '../../stores/inventoryQueue';
import { forgetDownloads } from './downloads';
import { deleteAllDraftFiles } from './draftFiles';
import { describeAsset, interruptedPick, pickMedia } from './pickMedia';
import { deleteFilesOf } from './preparation';
import { cancelAllUploads, cancelUpload, redirectWaitingSends, startUpload } from './uploads';

function attach({ pickedUri, extension, ...file }) {
  const id = randomUUID();
  saveAttachment({ ...file, id, fileName: `${id}.${extension}`, stage: 'copying' });
  startUpload(id, pickedUri);
  return id;
}

async function attachAll(pick, { fieldKey, limit = 1, ...options }) {
  const problems = new Set();
  useOpenPicker.setState({ fieldKey, isAwaited: true });
  const assets = await pick({ limit, ...options }).catch(({ message }) => {
    problems.add(message);
    return [];
  });
  useOpenPicker.setState({ fieldKey: null, isAwaited: false });

  const accepted = assets.flatMap((asset) => {
    const { files, problem } = describeAsset(asset, options);
    if (problem) problems.add(problem);
    return problem ? [] : files.map((file) => ({ ...file, pickedUri: asset.uri }));
  });
  if (accepted.length > limit) problems.add(`There was room for only ${limit} more.`);
  const ids = accepted.slice(0, limit).map(attach);
  return { ids, problem: [...problems].join(' ') || undefined };
}

/**
 * Opens the `source`: camera, library or documents. Resolves to `{ ids, problem }` as soon as the
 * user has picked, while the files are still being prepared and uploaded. One bad file doesn't
 * stop the others: `problem` says what was left out, and why.
 */
export const pickAttachments = (options) => attachAll(pickMedia, options);

export function wasPickInterrupted(fieldKey) {
  const picker = useOpenPicker.getState();
  return picker.fieldKey === fieldKey && !picker.isAwaited;
}

/** Finishes a `pickAttachments` that the app didn't live to see the end of. */
export const recoverAttachments = (options) => attachAll(interruptedPick, options);

// A check-in borrows the photos of items that still wait to be sent.
const isQueued = (reference) =>
  useInventoryQueue.getState().edits.some((edit) => edit.photoUrls?.includes(reference));

/** Frees the device's copies once a draft is sent or dropped. URLs among them are ignored. */
export function discardAttachments(references) {
  for (const attachment of references.map(findAttachment).filter(Boolean)) {
    if (isQueued(attachment.id)) continue;
    forgetAttachment(attachment.id);
    cancelUpload(attachment.id);
    deleteFilesOf(attachment);
  }
}

/** For a field whose list the user has changed, maybe while a send waits for it. */
export function noteFieldChange(before, after) {
  if (!before.some(isQueued)) redirectWaitingSends(before, after);
  discardAttachments(before.filter((reference) => !after.includes(reference)));
}

/** Leaves no file of the user's on the device. */
export function forgetAllMedia() {
  cancelAllUploads();
  return Promise.all([deleteAllDraftFiles(), forgetDownloads()]);
}
