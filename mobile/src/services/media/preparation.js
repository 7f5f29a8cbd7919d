// A picked file is first copied as it is, so that it outlives the app. A photo is then converted.
import { isPdf, MEDIA_LIMITS } from '@storage/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ApiError } from '../../api/ApiError';
import { findAttachment, updateAttachment } from '../../stores/attachments';
import { deleteDraftFile, draftFileBytes, draftFileUri, keepDraftFile } from './draftFiles';

const { photoLongEdge, photoQuality } = MEDIA_LIMITS;

/** The code of a file that no retry can mend. */
export const UNUSABLE = 'unusable_file';
export const FILE_GONE = 'This file is no longer on the device. Remove it and add it again.';

const unusable = (message) => new ApiError({ status: 400, code: UNUSABLE, message });
export const fileGone = () => new ApiError({ status: 410, code: 'file_gone', message: FILE_GONE });

const running = new Map();
let lastConversion = Promise.resolve();

/** The photo as it was picked, location and all. It never leaves the device. */
export const originalNameOf = ({ id }) => `${id}.original`;

export const deleteFilesOf = (attachment) =>
  [attachment.fileName, originalNameOf(attachment)].forEach((name) => deleteDraftFile(name));

function areaOf(page, { width, height }) {
  const pageHeight = Math.round(page.height * height);
  const originY = Math.min(Math.round(page.top * height), height - pageHeight);
  return { originX: 0, originY, width, height: pageHeight };
}

async function renderJpeg(uri, page) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding: the picker's own size can be 0, or ignore the rotation.
  const original = await context.renderAsync();
  let image = original;
  try {
    const area = page ? areaOf(page, original) : original;
    const longEdge = area.width >= area.height ? 'width' : 'height';
    const isTooLarge = area[longEdge] > photoLongEdge;
    if (page) context.crop(area);
    if (isTooLarge) context.resize({ [longEdge]: photoLongEdge });
    if (page || isTooLarge) image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: photoQuality });
  } finally {
    // Left to the garbage collector, the decoded photos of one pick would pile up.
    new Set([context, original, image]).forEach((each) => each.release());
  }
}

const keep = (uri, fileName) =>
  keepDraftFile(uri, fileName).catch(() => {
    throw unusable("That file couldn't be saved. Free some space and add it again.");
  });

async function copyPicked(attachment, pickedUri) {
  const { id, kind, fileName, name } = attachment;
  if (!pickedUri) throw unusable('The app was closed before that file was saved. Add it again.');
  await keep(pickedUri, kind === 'photo' ? originalNameOf(attachment) : fileName);
  if (kind === 'document' && !isPdf(await draftFileBytes(fileName))) {
    throw unusable(`${name} is not a PDF. Add a picture of it as a photo.`);
  }
  updateAttachment(id, { stage: kind === 'photo' ? 'converting' : undefined });
}

async function convertPhoto(attachment) {
  if (!findAttachment(attachment.id)) return;
  const originalName = originalNameOf(attachment);
  const { uri } = await renderJpeg(await draftFileUri(originalName), attachment.page).catch(() => {
    throw unusable("That photo couldn't be read. Try another.");
  });
  await keep(uri, attachment.fileName);
  updateAttachment(attachment.id, { stage: undefined });
  deleteDraftFile(originalName);
}

/** One at a time, because a decoded photo takes tens of megabytes. */
function convertInTurn(attachment) {
  const conversion = lastConversion.then(() => convertPhoto(attachment));
  lastConversion = conversion.catch(() => {});
  return conversion;
}

async function runStages(attachment, pickedUri) {
  if (attachment.stage === 'copying') await copyPicked(attachment, pickedUri);
  if (attachment.kind === 'photo') await convertInTurn(attachment);
}

async function prepare(attachment, pickedUri) {
  const { id } = attachment;
  const failure = await runStages(attachment, pickedUri).catch((error) => error);
  running.delete(id);
  if (failure || !findAttachment(id)) deleteFilesOf(attachment);
  if (!findAttachment(id)) throw fileGone();
  if (!failure) return findAttachment(id);
  updateAttachment(id, { stage: undefined, error: { code: UNUSABLE, message: failure.message } });
  throw unusable(failure.message);
}

/** Resolves to the attachment once its file is ready. Only the first call has the `pickedUri`. */
export async function ensurePrepared(id, pickedUri) {
  const attachment = findAttachment(id);
  if (!attachment) throw fileGone();
  if (attachment.error?.code === UNUSABLE) throw unusable(attachment.error.message);
  if (!attachment.stage) return attachment;
  if (!running.has(id)) running.set(id, prepare(attachment, pickedUri));
  return running.get(id);
}
