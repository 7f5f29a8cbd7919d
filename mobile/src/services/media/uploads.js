import { ApiError, networkError } from '../../api/ApiError';
import { uploadMedia } from '../../api/media';
import {
  findAttachment,
  updateAttachment,
  useAttachments,
  useUploadProgress,
} from '../../stores/attachments';
import { isOnline } from '../../device/connectivity';
import { draftFilePart } from './draftFiles';

const running = new Map();
// Two at a time leaves connections free for the rest of the app.
const lanes = [Promise.resolve(), Promise.resolve()];

/** A media reference is either an uploaded file's URL or an attachment's id. */
export const isUploadedUrl = (reference) => reference.startsWith('/media/');

const fileGone = () =>
  new ApiError({
    status: 410,
    code: 'file_gone',
    message: 'This file is no longer on the device. Remove it and add it again.',
  });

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

/** Resolves to the file's URL, uploading it first if needed. Rejects with an ApiError. */
export async function ensureUploaded(reference) {
  if (isUploadedUrl(reference)) return reference;
  const attachment = findAttachment(reference);
  if (!attachment) throw fileGone();
  if (attachment.url) return attachment.url;

  if (!running.has(reference)) {
    if (!isOnline()) throw networkError();
    updateAttachment(reference, { error: undefined });
    setProgress(reference, 0);
    const controller = new AbortController();
    const result = lanes.shift().then(() => upload(reference, controller));
    lanes.push(result.catch(() => {}));
    running.set(reference, { result, controller });
  }
  return running.get(reference).result;
}

export const ensureAllUploaded = (references) => Promise.all(references.map(ensureUploaded));

/** For callers that don't wait: a failure is recorded on the attachment and shown there. */
export function startUpload(id) {
  ensureUploaded(id).catch(() => {});
}

export const cancelUpload = (id) => running.get(id)?.controller.abort();

export function resumeUploads() {
  Object.values(useAttachments.getState().byId)
    .filter(({ url, error }) => !url && (!error || error.isTemporary))
    .forEach(({ id }) => startUpload(id));
}
