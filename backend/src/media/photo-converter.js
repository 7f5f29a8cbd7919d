import { execFile } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { MEDIA_LIMITS, findPhotoProblem } from '@storage/rules';
import { assertWithinLimits, unusableFile } from './file-upload';
import { MediaFolder } from './media-folder';
import { DAMAGED, openPhoto, shrinkPhoto } from './shrink-photo';
import { createTurns } from './turns';

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const THUMBNAIL_LONG_EDGE = 640;
// More than any photo that the app sends.
const LARGE_PIXELS = 5_000_000;

// A small young heap is swept often, which frees the buffers that have streamed through.
const SHRINKER = ['--max-semi-space-size=1', require.resolve('./shrink-photo')];
const SHRINKER_OPTIONS = {
  encoding: 'buffer',
  maxBuffer: MEDIA_LIMITS.photoBytes,
  // Other heavy photos wait meanwhile. The heaviest real ones take a few seconds.
  timeout: 45_000,
  // Makes glibc give back the rewriting's buffers before sharp starts.
  env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '32768' },
};

const streamOf = (source) => (Buffer.isBuffer(source) ? [source] : createReadStream(source));

const isLossless = async (webp) =>
  (Buffer.isBuffer(webp) ? webp : await readFile(webp)).includes('VP8L');

function refuseDamaged() {
  throw unusableFile('unreadable', "This photo is damaged and can't be read. Try another one");
}

function targetOf({ autoOrient: { width, height } }, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height), quality: MEDIA_LIMITS.photoQuality * 100 };
}

/** One heavy photo and one light one at a time, since each needs tens of megabytes. */
@Injectable()
@Dependencies(MediaFolder)
export class PhotoConverter {
  inTurn = createTurns();
  inHeavyTurn = createTurns();

  constructor(folder) {
    this.folder = folder;
  }

  /** `source` is a path or a buffer. Gives an upright JPEG and its thumbnail, without metadata. */
  async convert(userId, source, bytes) {
    assertWithinLimits(findPhotoProblem({ bytes }));
    const { header, isApart, ...job } = await this.inTurn(userId, () => this.plan(source));
    const photo = isApart
      ? await this.inHeavyTurn(userId, () => this.shrinkApart(source, job))
      : await this.inTurn(userId, () => shrinkPhoto(source, job.target).catch(refuseDamaged));
    const small = targetOf(header, THUMBNAIL_LONG_EDGE);
    return { photo, thumbnail: await this.inTurn(userId, () => shrinkPhoto(photo, small)) };
  }

  async plan(source) {
    const header = await openPhoto(source).metadata().catch(refuseDamaged);
    const { format, width, height } = header;
    const pixels = width * height;
    const isHeavyWebp = format === 'webp' && (header.hasAlpha || (await isLossless(source)));
    assertWithinLimits(
      findPhotoProblem({ pixels, isHeavyWebp, pngWidth: format === 'png' && width }),
    );

    // sharp holds an interlaced photo whole, which is 288 MB or more at 48 megapixels, and needs
    // 100 MB for the rows of a 16-bit one. So a large one of either kind is first rewritten.
    const isHeavy = header.isProgressive || header.depth === 'ushort';
    const target = targetOf(header, MEDIA_LIMITS.photoLongEdge);
    const isLarge = pixels > LARGE_PIXELS;
    // So is a small JPEG: libjpeg would go through any number of scans, and the rewriting won't.
    const rewrite = isHeavy && (isLarge || format === 'jpeg') && format;
    return { header, isApart: isLarge || isHeavy, target, rewrite };
  }

  /** glibc keeps what each of sharp's threads once needed. Only a process that ends gives it back. */
  shrinkApart(source, job) {
    return this.folder.withScratchFile(async (scratchFile) => {
      const command = [...SHRINKER, JSON.stringify({ ...job, scratchFile })];
      const running = promisify(execFile)(process.execPath, command, SHRINKER_OPTIONS);
      // If it stops reading, its exit code says why.
      pipeline(streamOf(source), running.child.stdin, () => {});
      const { stdout } = await running.catch((error) => {
        if (error.code === DAMAGED) refuseDamaged();
        if (error.killed) {
          throw unusableFile('unreadable', 'This photo takes too long to read. Try a smaller one');
        }
        throw new Error(`Can't convert a photo: ${error.signal ?? error.stderr}`);
      });
      return stdout;
    });
  }
}
