// The picker's files sit in the cache, which the system may empty at any time.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'attachments');
// Only the name is stored, because iOS moves the app's folder on each update.
const draftFile = (fileName) => new File(folder(), fileName);

export const pickedFileSize = ({ uri }) => new File(uri).size;

export async function keepDraftFile(uri, fileName) {
  folder().create({ idempotent: true });
  await new File(uri).copy(draftFile(fileName));
}

export const draftFileUri = async (fileName) => draftFile(fileName).uri;

export const draftFileBytes = (fileName) => draftFile(fileName).bytes();

/** What FormData takes as a file, or nothing when the file is gone. */
export async function draftFilePart({ fileName, name = fileName, mimeType }) {
  const file = draftFile(fileName);
  return file.exists ? { uri: file.uri, name, type: mimeType } : undefined;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const deleteDraftFile = async (fileName) => deleteIfPresent(draftFile(fileName));
export const deleteAllDraftFiles = async () => deleteIfPresent(folder());
