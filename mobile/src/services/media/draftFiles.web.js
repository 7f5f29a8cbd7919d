// A blob: address dies with the page, so drafts keep their files in IndexedDB.
import { clear, createStore, del, get, set } from 'idb-keyval';

const files = createStore('storage.attachments', 'files');
const objectUrls = new Map();

const readBlob = async (uri) => (await fetch(uri)).blob();

export const pickedFileSize = async (uri) => (await readBlob(uri)).size;

export const keepDraftFile = async (uri, fileName) => set(fileName, await readBlob(uri), files);

export async function draftFileUri(fileName) {
  const blob = await get(fileName, files);
  if (blob && !objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(blob));
  return objectUrls.get(fileName);
}

export async function draftFilePart({ fileName, mimeType }) {
  const blob = await get(fileName, files);
  return blob && new File([blob], fileName, { type: mimeType });
}

function releaseObjectUrl(fileName) {
  URL.revokeObjectURL(objectUrls.get(fileName));
  objectUrls.delete(fileName);
}

export function deleteDraftFile(fileName) {
  releaseObjectUrl(fileName);
  return del(fileName, files);
}

export function deleteAllDraftFiles() {
  [...objectUrls.keys()].forEach(releaseObjectUrl);
  return clear(files);
}
