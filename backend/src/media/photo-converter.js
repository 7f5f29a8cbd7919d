import { readFile, writeFile } from 'node:fs/promises';
import { Dependencies, HttpException, Injectable } from '@nestjs/common';
import { MEDIA_LIMITS, findPhotoProblem } from '@storage/rules';
import sharp from 'sharp';
import { assertWithinLimits, unusableFile } from './file-upload';
import { MediaFolder } from './media-folder';
import { baselineJpeg } from './row-by-row/baseline-jpeg';
import { plainPng } from './row-by-row/plain-png';
import { createTurns } from './turns';

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const THUMBNAIL_LONG_EDGE = 640;

// sharp holds an interlaced photo whole, which is 288 MB or more at 48 megapixels, and needs 100 MB
// for the rows of a 16-bit one. Above this size, both kinds are first rewritten row by row.
const REWRITE_ABOVE_PIXELS = 5_000_000;
const REWRITERS = { jpeg: baselineJpeg, png: plainPng };

// No file is read twice, so the cache would only hold memory and open files.
sharp.cache(false);

// Pixels are counted from the header instead, so that the refusal can state the limit.
const open = (source) =>
  sharp(source, { autoOrient: true, limitInputPixels: false, failOn: 'error' });

const contentOf = (source) => (Buffer.isBuffer(source) ? source : readFile(source));

const needsRewriting = ({ isProgressive, depth, width, height }) =>
  (isProgressive || depth === 'ushort') && width * height > REWRITE_ABOVE_PIXELS;

/** A WebP is held whole if it is lossless or has transparency, and no rewriting helps. */
const isHeavyWebp = async ({ format, hasAlpha }, source) =>
  format === 'webp' && (hasAlpha || (await contentOf(source)).includes('VP8L'));

function toJpeg(image, { width, height }, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return (
    image
      .flatten({ background: 'white' })
      .resize(scaled(width), scaled(height), { fit: 'fill' })
      // Optimised coding saves about 1%, and holds the whole image in memory to do it.
      .jpeg({ quality: MEDIA_LIMITS.photoQuality * 100, optimiseCoding: false })
      .toBuffer()
  );
}

function refuseDamaged(error) {
  // A failed system call, such as a full disk, is our fault and not the file's.
  if (error instanceof HttpException || error.syscall) throw error;
  throw unusableFile('unreadable', "This photo is damaged and can't be read. Try another one");
}

/** One photo at a time: each needs tens of megabytes, which the allocator is slow to give back. */
@Injectable()
@Dependencies(MediaFolder)
export class PhotoConverter {
  inTurn = createTurns();

  constructor(folder) {
    this.folder = folder;
  }

  /** `source` is a path or a buffer. Gives an upright JPEG and its thumbnail, without metadata. */
  convert(userId, source, bytes) {
    assertWithinLimits(findPhotoProblem({ bytes }));
    return this.inTurn(userId, async () => {
      const header = await open(source).metadata();
      const size = header.autoOrient;
      assertWithinLimits(
        findPhotoProblem({
          pixels: size.width * size.height,
          pngWidth: header.format === 'png' ? header.width : undefined,
          isHeavyWebp: await isHeavyWebp(header, source),
        }),
      );
      const shrink = (file) => toJpeg(open(file), size, MEDIA_LIMITS.photoLongEdge);
      const photo = await (needsRewriting(header)
        ? this.rewritten(source, header, shrink)
        : shrink(source));
      return { photo, thumbnail: await toJpeg(sharp(photo), size, THUMBNAIL_LONG_EDGE) };
    }).catch(refuseDamaged);
  }

  rewritten(source, { format }, use) {
    return this.folder.withScratchFile(async (file) => {
      await writeFile(file, REWRITERS[format](await contentOf(source)));
      return use(file);
    });
  }
}
