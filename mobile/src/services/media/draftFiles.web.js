import { createBlobStore } from './blobStore';

const drafts = createBlobStore('attachments');

export const pickedFileSize = ({ file }) => file.size;

export const keepDraftFile = async (uri, fileName) =>
  drafts.write(fileName, await (await fetch(uri)).blob());

export const draftFileUri = drafts.uriOf;

export const draftFileBytes = async (fileName) =>
  new Uint8Array(await (await drafts.read(fileName)).arrayBuffer());

export async function draftFilePart({ fileName, name = fileName, mimeType }) {
  const blob = await drafts.read(fileName);
  return blob && new File([blob], name, { type: mimeType });
}

export const deleteDraftFile = drafts.remove;
export const deleteAllDraftFiles = drafts.removeAll;
