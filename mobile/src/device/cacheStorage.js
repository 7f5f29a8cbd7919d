// Files, because on Android AsyncStorage can't read a value over 2 MB back, and its 6 MB in all
// are needed for drafts.
import { File, Paths } from 'expo-file-system';

const fileOf = (key) => new File(Paths.document, `${key}.json`);

export const cacheStorage = {
  getItem: async (key) => (fileOf(key).exists ? fileOf(key).text() : null),
  setItem: async (key, text) => fileOf(key).write(text),
  async removeItem(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },
};
