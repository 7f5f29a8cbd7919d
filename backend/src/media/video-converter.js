import { HttpException } from '@nestjs/common';
import { findVideoProblem } from '@storage/rules';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { assertWithinLimits, unusableFile } from './file-upload';

const CHUNK_BYTES = 1024 * 1024;

// The index goes last: putting it first would hold the whole video in memory.
const OUTPUT_FORMATS = {
  mp4: () => new Mp4OutputFormat({ fastStart: false }),
  mov: () => new MovOutputFormat({ fastStart: false }),
  webm: () => new WebMOutputFormat(),
};

const unreadable = () =>
  unusableFile('unreadable', "This video is damaged or can't be played. Try another one");

async function copyTracks(input, output) {
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) throw unreadable();
  await conversion.execute();
}

/**
 * Copies picture and sound into a fresh container, without re-encoding. Tags and data tracks,
 * where cameras keep the location, stay behind.
 */
export async function convertVideo(path, bytes, extension, targetPath) {
  assertWithinLimits(findVideoProblem({ bytes }));
  const source = new FilePathSource(path, {
    maxCacheSize: 2 * CHUNK_BYTES,
    // A read-ahead that fails is read again when it is needed, and reported then.
    handleUnhandledError: () => {},
  });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  const output = new Output({
    format: OUTPUT_FORMATS[extension](),
    target: new FilePathTarget(targetPath, { chunkSize: CHUNK_BYTES }),
  });
  try {
    const seconds = (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp());
    assertWithinLimits(findVideoProblem({ seconds }));
    if (!(seconds > 0)) throw unreadable();
    await copyTracks(input, output);
  } catch (error) {
    await output.cancel();
    // A failed system call, such as a full disk, is our fault and not the file's.
    throw error instanceof HttpException || error.syscall ? error : unreadable();
  } finally {
    input.dispose();
  }
}
