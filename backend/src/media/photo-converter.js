import { MEDIA_LIMITS, findPhotoProblem } from '@storage/rules';
import AsyncLock from 'async-lock';
import sharp from 'sharp';
import { assertWithinLimits, unusableFile } from './file-refusal';

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const THUMBNAIL_LONG_EDGE = 640;

// No file is read twice, so the cache would only hold memory and open files.
sharp.cache(false);

// Photos take turns: each needs tens of megabytes, which the allocator is slow to give back.
const turns = new AsyncLock({ maxPending: Infinity });

const fitted = (image, longEdge) =>
  image
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    // Optimised coding saves about 1%, and holds the whole image in memory to do it.
    .jpeg({ quality: MEDIA_LIMITS.photoQuality * 100, optimiseCoding: false })
    .toBuffer();

function refuseDamaged() {
  throw unusableFile('unreadable', "This photo is damaged and can't be read. Try another one");
}

/** Returns an upright JPEG and its thumbnail. sharp drops all metadata unless asked to keep it. */
export async function convertPhoto(path, bytes) {
  assertWithinLimits(findPhotoProblem({ bytes }));
  // Pixels are counted from the header, before decoding, so that the refusal can state the limit.
  const source = sharp(path, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await source.metadata().catch(refuseDamaged);
  assertWithinLimits(findPhotoProblem({ pixels: width * height }));

  const opaque = source.flatten({ background: 'white' });
  return turns.acquire('photos', async () => {
    const photo = await fitted(opaque, MEDIA_LIMITS.photoLongEdge).catch(refuseDamaged);
    return { photo, thumbnail: await fitted(sharp(photo), THUMBNAIL_LONG_EDGE) };
  });
}
