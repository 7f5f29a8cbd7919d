// The system empties this cache when it needs the room.
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { networkError } from '../../api/ApiError';
import { probeMedia } from '../../api/media';
import { SERVER_URL } from '../../device/serverUrl';
import { currentTokens } from '../../device/tokens';

// Ours, and those where libraries leave copies of what the user picked or printed.
const FOLDERS = ['seen', 'shared', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

function fileIn(folderName, name) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export async function cachedFileUri(name) {
  const file = fileIn('seen', name);
  return file.exists ? file.uri : undefined;
}

export async function downloadToCache(url, name, signal) {
  // Android leaves half a file behind when a download breaks off.
  const unfinished = fileIn('seen', `${name}.part`);
  const download = () =>
    File.downloadFileAsync(SERVER_URL + url, unfinished, {
      headers: { Authorization: `Bearer ${currentTokens()?.accessToken}` },
      idempotent: true,
      signal,
    });

  await download().catch(async () => {
    // The error has no status. Asking gives the real cause, or renews the token if that was it.
    await probeMedia(url);
    await download().catch(() => Promise.reject(networkError()));
  });
  unfinished.rename(name);
}

export async function emptyFileCache() {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Opens the share sheet for a file, given by its `uri` on the device or as `base64`. */
export async function shareFile({ uri, base64, name, mimeType }) {
  const copy = fileIn('shared', name.replace(/[\\/:*?"<>|%#^[\]]/g, '-'));
  if (copy.exists) copy.delete();
  if (uri) await new File(uri).copy(copy);
  else copy.write(base64, { encoding: 'base64' });
  await shareAsync(copy.uri, { mimeType });
}
