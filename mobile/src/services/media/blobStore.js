// A blob: address dies with the page, so the web build keeps its files in IndexedDB.
import { clear, createStore, del, get, set, values } from 'idb-keyval';

export function createBlobStore(name) {
  const files = createStore(`storage.${name}`, 'files');
  const objectUrls = new Map();

  function release(fileName) {
    URL.revokeObjectURL(objectUrls.get(fileName));
    objectUrls.delete(fileName);
  }

  return {
    read: (fileName) => get(fileName, files),
    readAll: () => values(files),
    write: (fileName, blob) => set(fileName, blob, files),

    async uriOf(fileName) {
      const blob = !objectUrls.has(fileName) && (await get(fileName, files));
      if (blob && !objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(blob));
      return objectUrls.get(fileName);
    },

    remove(fileName) {
      release(fileName);
      return del(fileName, files);
    },

    removeAll() {
      [...objectUrls.keys()].forEach(release);
      return clear(files);
    },
  };
}
