import isEqual from 'fast-deep-equal';
import { networkError } from '../../api/ApiError';
import { probeMedia, uploadMedia } from '../../api/media';
import { isOnline } from '../../device/connectivity';
import {
  findAttachment,
  updateAttachment,
  useAttachments,
  useUploadProgress,
} from '../../stores/attachments';
import { draftFilePart } from './draftFiles';
import { ensurePrepared, fileGone, UNUSABLE } from './preparation';

const running = new Map();
// Two at a time leaves connections free for the rest of the app.
const lanes = [Promise.resolve(), Promise.resolve()];
const waitingSends = new Set();

/** A media reference is either an uploaded file's URL or an attachment's id. */
export const isUploadedUrl = (reference) => reference.startsWith('/media/');

const setProgress = (id, progress) => useUploadProgress.setState({ [id]: progress });

async function upload(id, controller) {
  try {
    const attachment = findAttachment(id);
    const filePart = attachment && (await draftFilePart(attachment));
    if (!filePart) throw fileGone();
    const onProgress = (progress) => running.has(id) && setProgress(id, progress);
    const url = await uploadMedia(filePart, { controller, onProgress });
    updateAttachment(id, { url });
    return url;
  } catch (error) {
    updateAttachment(id, { error: { message: error.message, isTemporary: error.isTemporary } });
    throw error;
  } finally {
    running.delete(id);
    setProgress(id, undefined);
  }
}

function uploadInTurn(id) {
  if (!running.has(id)) {
    if (!isOnline()) throw networkError();
    updateAttachment(id, { url: undefined, error: undefined });
    setProgress(id, 0);
    const controller = new AbortController();
    const result = lanes.shift().then(() => upload(id, controller));
    lanes.push(result.catch(() => {}));
    running.set(id, { result, controller });
  }
  return running.get(id).result;
}

/** The server removes a file that no record has come to hold, and a draft can outlast that. */
async function isStillOnServer(url) {
  try {
    await probeMedia(url);
    return true;
  } catch (error) {
    if (error.status === 404) return false;
    throw error;
  }
}

/** Resolves to the file's URL, once it is prepared and on the server. Rejects with an ApiError. */
export async function ensureUploaded(reference) {
  if (isUploadedUrl(reference)) return reference;
  const { url } = await ensurePrepared(reference);
  return url && (await isStillOnServer(url)) ? url : uploadInTurn(reference);
}

async function uploadAllOf(send) {
  const { references } = send;
  const hasChanged = () => send.references !== references;
  const urls = await Promise.all(references.map(ensureUploaded)).catch((error) => {
    if (!hasChanged() || error.code === UNUSABLE) throw error;
  });
  return hasChanged() ? uploadAllOf(send) : urls;
}

/** The URLs of a field's files, with those that the user adds or removes during the wait. */
export function ensureAllUploaded(references) {
  const send = { references };
  waitingSends.add(send);
  return uploadAllOf(send).finally(() => waitingSends.delete(send));
}

export function redirectWaitingSends(before, after) {
  for (const send of waitingSends) if (isEqual(send.references, before)) send.references = after;
}

/** For callers that don't wait: a failure is recorded on the attachment and shown there. */
export function startUpload(id, pickedUri) {
  ensurePrepared(id, pickedUri)
    .then(() => ensureUploaded(id))
    .catch(() => {});
}

export const cancelUpload = (id) => running.get(id)?.controller.abort();
export const cancelAllUploads = () => [...running.keys()].forEach(cancelUpload);

export function resumeUploads() {
  Object.values(useAttachments.getState().byId)
    .filter(({ url, error }) => !url && (!error || error.isTemporary))
    .forEach(({ id }) => startUpload(id));
}
