// A private file needs the bearer token, so it is fetched once and shown from the device.
// A browser's <video> can send no token, and on iOS expo-video would cache a 401 as video data.
import { networkError } from '../../api/ApiError';
import { isOnline } from '../../device/connectivity';
import { findAttachment } from '../../stores/attachments';
import { draftFileUri } from './draftFiles';
import { cachedFileUri, downloadToCache, emptyFileCache, shareFile } from './fileCache';
import { ensurePrepared } from './preparation';

const running = new Map();

async function findOrDownload(url, signal) {
  const name = url.split('/').pop();
  const cached = await cachedFileUri(name);
  if (cached) return cached;
  if (!isOnline()) throw networkError();
  await downloadToCache(url, name, signal).catch((cause) => {
    throw cause.status === 404 ? new Error('This file is no longer available.', { cause }) : cause;
  });
  return cachedFileUri(name);
}

/** Resolves to an address on the device. Rejects with a message fit to show. */
export function ensureDownloaded(url) {
  if (!running.has(url)) {
    const controller = new AbortController();
    const result = findOrDownload(url, controller.signal).finally(() => running.delete(url));
    running.set(url, { result, controller });
  }
  return running.get(url).result;
}

export function forgetDownloads() {
  running.forEach(({ controller }) => controller.abort());
  return emptyFileCache();
}

/** `reference` is an uploaded PDF's URL, or the id of one in a draft. */
export async function openDocument(reference, name) {
  const uri = findAttachment(reference)
    ? await draftFileUri((await ensurePrepared(reference)).fileName)
    : await ensureDownloaded(reference);
  const fileName = /\.pdf$/i.test(name) ? name : `${name}.pdf`;
  await shareFile({ uri, name: fileName, mimeType: 'application/pdf' });
}
