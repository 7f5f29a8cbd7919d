import { randomUUID } from 'expo-crypto';
import {
  findAttachment,
  forgetAttachment,
  saveAttachment,
  useOpenPicker,
} from '../../stores/attachments';
import { useInventoryQueue } from '../../stores/inventoryQueue';
import { deleteDraftFile, keepDraftFile } from './draftFiles';
import { interruptedPick, pickMedia } from './pickMedia';
import { prepareMedia } from './prepareMedia';
import { cancelUpload, startUpload } from './uploads';

async function attach(asset, allowVideo) {
  const { uri, kind, mimeType, extension } = await prepareMedia(asset, { allowVideo });
  const id = randomUUID();
  const fileName = `${id}.${extension}`;
  await keepDraftFile(uri, fileName).catch((cause) => {
    throw new Error("That file couldn't be saved. Free some space and try again.", { cause });
  });
  saveAttachment({ id, kind, mimeType, fileName });
  startUpload(id);
  return id;
}

async function attachAll(picking, { allowVideo, limit, onPicked }) {
  const ids = [];
  const problems = new Set();
  const report = (error) => void problems.add(error.message);

  const assets = (await picking.catch(report)) ?? [];
  useOpenPicker.setState({ fieldKey: null });
  if (assets.length > 0) onPicked?.();
  if (assets.length > limit) problems.add(`There was room for only ${limit} more.`);
  // One at a time, because a decoded photo takes tens of megabytes.
  for (const asset of assets.slice(0, limit)) {
    await attach(asset, allowVideo).then((id) => ids.push(id), report);
  }
  return { ids, problem: [...problems].join(' ') || undefined };
}

/**
 * Opens the camera or the library, keeps what was picked on the device and starts uploading it.
 * One bad file doesn't stop the others: `problem` says what was left out, and why.
 */
export function pickAttachments({ source, allowVideo = false, limit = 1, fieldKey, onPicked }) {
  useOpenPicker.setState({ fieldKey });
  return attachAll(pickMedia({ source, allowVideo, limit }), { allowVideo, limit, onPicked });
}

export const wasPickInterrupted = (fieldKey) => useOpenPicker.getState().fieldKey === fieldKey;

/** Finishes a `pickAttachments` that the app didn't live to see the end of. */
export const recoverAttachments = (options) => attachAll(interruptedPick(), options);

/** Frees the device's copies once a draft is sent or dropped. URLs among them are ignored. */
export function discardAttachments(references) {
  // A check-in borrows the photos of items that still wait to be sent.
  const queued = useInventoryQueue.getState().edits.flatMap((edit) => edit.photoUrls);
  for (const { id, fileName } of references.map(findAttachment).filter(Boolean)) {
    if (queued.includes(id)) continue;
    forgetAttachment(id);
    cancelUpload(id);
    deleteDraftFile(fileName);
  }
}
