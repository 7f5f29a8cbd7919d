import { fetchMediaBlob } from '../../api/media';
import { createBlobStore } from './blobStore';

// A browser that runs out of room drops all of a site's data, drafts included.
const MAX_BYTES = 300 * 1024 * 1024;

const cache = createBlobStore('seen');

export const cachedFileUri = cache.uriOf;

async function makeRoomFor(bytes) {
  const newestFirst = (await cache.readAll()).sort((a, b) => b.lastModified - a.lastModified);
  let total = bytes;
  for (const { name, size } of newestFirst) {
    total += size;
    if (total > MAX_BYTES) await cache.remove(name);
  }
}

export async function downloadToCache(url, name, signal) {
  const blob = await fetchMediaBlob(url, signal);
  // Thumbnails come by the hundred, and weigh too little to count the cache for each.
  if (!name.includes('.thumb.')) await makeRoomFor(blob.size);
  signal.throwIfAborted();
  await cache.write(name, new File([blob], name, { type: blob.type }));
}

export const emptyFileCache = cache.removeAll;

export async function shareFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
