import { findVideoProblem, MEDIA_LIMITS } from '@storage/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { pickedFileSize } from './draftFiles';

const { photoLongEdge, photoQuality } = MEDIA_LIMITS;
const VIDEO_EXTENSIONS = { 'video/quicktime': 'mov', 'video/webm': 'webm' };

async function convertPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding: the picker's own size can be 0, or ignore the rotation.
  const original = await context.renderAsync();
  let image = original;
  try {
    if (Math.max(image.width, image.height) > photoLongEdge) {
      const longEdge = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longEdge]: photoLongEdge }).renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: photoQuality });
  } finally {
    // Left to the garbage collector, the decoded photos of one pick would pile up.
    new Set([context, original, image]).forEach((each) => each.release());
  }
}

async function preparePhoto(asset) {
  const { uri } = await convertPhoto(asset.uri).catch((cause) => {
    throw new Error("That photo couldn't be read, so it wasn't added. Try another.", { cause });
  });
  return { uri, kind: 'photo', mimeType: 'image/jpeg', extension: 'jpg' };
}

async function prepareVideo({ uri, duration, ...asset }) {
  // Android may report no type, and then refuses to upload a file without one.
  const mimeType = asset.mimeType ?? 'video/mp4';
  // Phones report milliseconds and browsers seconds. An unreadable length is left to the server.
  const seconds = Platform.OS === 'web' ? duration : duration / 1000;
  const problem = findVideoProblem({
    bytes: await pickedFileSize(uri),
    seconds: Number.isFinite(seconds) ? seconds : undefined,
  });
  if (problem) throw new Error(problem.message);
  return { uri, kind: 'video', mimeType, extension: VIDEO_EXTENSIONS[mimeType] ?? 'mp4' };
}

/** Makes a picked file ready to upload, or rejects with a message fit to show. */
export async function prepareMedia(asset, { allowVideo }) {
  if (asset.type !== 'video') return preparePhoto(asset);
  if (!allowVideo) throw new Error('Only photos can be added here.');
  return prepareVideo(asset);
}
