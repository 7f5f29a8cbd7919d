// Also a program of its own, which reads a photo on standard input and prints the JPEG.
// It imports nothing of the server's, to stay small.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { baselineJpeg } from './row-by-row/baseline-jpeg';
import { plainPng } from './row-by-row/plain-png';

/** The exit code for a photo that can't be read. */
export const DAMAGED = 65;

const REWRITERS = { jpeg: baselineJpeg, png: plainPng };

// No file is read twice, so the cache would only hold memory and open files.
sharp.cache(false);

// Pixels are counted from the header instead, so that the refusal can state the limit.
export const openPhoto = (source) =>
  sharp(source, { autoOrient: true, limitInputPixels: false, failOn: 'error' });

/** sharp drops all metadata unless asked to keep it. */
export const shrinkPhoto = (source, { width, height, quality }) =>
  openPhoto(source)
    .flatten({ background: 'white' })
    .resize(width, height, { fit: 'fill' })
    // Optimised coding saves about 1%, and holds the whole image in memory to do it.
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer();

async function run({ target, rewrite, scratchFile }) {
  const content = rewrite
    ? REWRITERS[rewrite](Buffer.concat(await process.stdin.toArray()))
    : process.stdin;
  await writeFile(scratchFile, content);
  process.stdout.write(await shrinkPhoto(scratchFile, target));
}

if (require.main === module) {
  run(JSON.parse(process.argv[2])).catch((error) => {
    console.error(error.message);
    // A failed system call, such as a full disk, is our fault and not the file's.
    process.exit(error.syscall ? 1 : DAMAGED);
  });
}
