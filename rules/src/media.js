import { listCheck, problem, required } from './checks.js';

const MB = 1024 * 1024;

export const MEDIA_LIMITS = {
  photoBytes: 10 * MB,
  photoLongEdge: 2048,
  photoQuality: 0.8,
  photoPixels: 50_000_000,
  // These two bound the server's memory. See backend/src/media/photo-converter.js.
  heavyWebpPixels: 13_000_000,
  pngWidth: 10_000,
  videoBytes: 100 * MB,
  videoSeconds: 60,
  documentBytes: 10 * MB,
  // For the files that no record holds.
  unheldBytes: 500 * MB,
  unheldDays: 7,
};

// Rounded up, so that a file just over the limit never reads as the limit itself.
const megabytes = (bytes) => Math.ceil((bytes / MB) * 10) / 10;

/** For an upload that is cut off before its kind and size are known. */
export const FILE_TOO_LARGE = problem(
  'file_too_large',
  `A photo can be up to ${megabytes(MEDIA_LIMITS.photoBytes)} MB, a PDF up to ${megabytes(MEDIA_LIMITS.documentBytes)} MB, and a video up to ${megabytes(MEDIA_LIMITS.videoBytes)} MB`,
);

/** For a photo that is cut off before its size is known. */
export const PHOTO_TOO_LARGE = problem(
  'photo_too_large',
  `A photo can be up to ${megabytes(MEDIA_LIMITS.photoBytes)} MB`,
);

function findSizeProblem(kind, bytes, limit) {
  if (bytes > limit) {
    return problem(
      `${kind}_too_large`,
      `A ${kind} can be up to ${megabytes(limit)} MB. This one is ${megabytes(bytes)} MB`,
    );
  }
}

/** Each measure is optional: pass those that are known. */
export function findPhotoProblem({ bytes, pixels, pngWidth, isHeavyWebp }) {
  const { photoPixels, heavyWebpPixels } = MEDIA_LIMITS;
  const tooManyPixels = (message) => problem('photo_too_many_pixels', message);
  if (pixels > photoPixels) {
    return tooManyPixels(`A photo can have up to ${photoPixels / 1e6} megapixels`);
  }
  if (isHeavyWebp && pixels > heavyWebpPixels) {
    return tooManyPixels(
      `A lossless or transparent WebP can have up to ${heavyWebpPixels / 1e6} megapixels. Save it as a JPEG or PNG`,
    );
  }
  if (pngWidth > MEDIA_LIMITS.pngWidth) {
    return tooManyPixels(
      `A PNG can be up to ${MEDIA_LIMITS.pngWidth.toLocaleString('en')} pixels wide. Save it as a JPEG`,
    );
  }
  return findSizeProblem('photo', bytes, MEDIA_LIMITS.photoBytes);
}

/** Length counts in whole seconds, as a gallery shows it: a one-minute clip often runs 60.02 s. */
export function findVideoProblem({ bytes, seconds }) {
  const length = Math.round(seconds);
  if (length > MEDIA_LIMITS.videoSeconds) {
    return problem(
      'video_too_long',
      `A video can be up to ${MEDIA_LIMITS.videoSeconds} seconds long. This one is ${length} seconds`,
    );
  }
  return findSizeProblem('video', bytes, MEDIA_LIMITS.videoBytes);
}

export const findDocumentProblem = ({ bytes }) =>
  findSizeProblem('document', bytes, MEDIA_LIMITS.documentBytes);

/** `bytes` is the size of a user's files that no record holds, a new one included. */
export function findQuotaProblem(bytes) {
  const { unheldBytes, unheldDays } = MEDIA_LIMITS;
  if (bytes > unheldBytes) {
    return problem(
      'too_many_unused_files',
      `You can have ${megabytes(unheldBytes)} MB of uploads that you haven't sent. Send your drafts, or wait: unused uploads are removed after ${unheldDays} days`,
    );
  }
}

// Some shops' receipts have a byte order mark or a blank line before the header.
const PDF_START = /^(\xef\xbb\xbf)?[ \t\r\n]*%PDF-/;
export const PDF_START_BYTES = 1024;

/** `bytes` is a file's content, or its first PDF_START_BYTES. */
export const isPdf = (bytes) =>
  PDF_START.test(String.fromCharCode(...bytes.subarray(0, PDF_START_BYTES)));

const NAME_CHARACTERS = 120;
// Control characters, halves of surrogate pairs, and the marks that reverse a name's letters.
// eslint-disable-next-line no-control-regex
const UNFIT_FOR_NAME = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

// React Native percent-encodes a file's name, and browsers don't.
function decoded(name) {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** The name that a PDF is listed and saved under, whatever the uploader's device called it. */
export function documentName(uploadedName = '') {
  const stem = decoded(uploadedName)
    .replace(UNFIT_FOR_NAME, '')
    .replace(/[/\\]/g, '-')
    .replace(/\.pdf$/i, '');
  return `${[...stem].slice(0, NAME_CHARACTERS).join('').trim() || 'Document'}.pdf`;
}

const MEDIA_URL = /^\/media\/[\w-]{16,64}\.(jpg|mp4|mov|webm|pdf)$/;

export const isPhotoUrl = (url) => url.endsWith('.jpg');
export const isDocumentUrl = (url) => url.endsWith('.pdf');

export function kindOfUrl(url) {
  if (isPhotoUrl(url)) return 'photo';
  return isDocumentUrl(url) ? 'document' : 'video';
}

export const thumbnailUrl = (photoUrl) => photoUrl.replace(/\.jpg$/, '.thumb.jpg');

const uploadCheck = (label, accepts, extension = 'jpg') =>
  required(
    label,
    { type: 'string', example: `/media/4f9c1b7e2a6d8035c1e97b42.${extension}` },
    (url) =>
      typeof url === 'string' && MEDIA_URL.test(url) && accepts(url)
        ? undefined
        : problem('not_uploaded', `${label} must be one that you uploaded`),
  );

export const mediaUrlCheck = uploadCheck('A photo or video', (url) => !isDocumentUrl(url));
export const photoUrlCheck = uploadCheck('A photo', isPhotoUrl);

export const documentsCheck = ({ max }) =>
  listCheck('Documents', uploadCheck('A PDF', isDocumentUrl, 'pdf'), { max });

export function photosCheck({ min = 0, max }) {
  const list = listCheck('Photos', photoUrlCheck, { min, max });
  const check = (urls) =>
    min > 0 && (urls ?? []).length === 0
      ? problem('required', 'Add at least one photo')
      : list(urls);
  return Object.assign(check, { schema: list.schema });
}

// Taller than any phone's screen.
const LONG_PICTURE_RATIO = 3;

/**
 * A long screenshot, resized whole, is too narrow to read. Gives its pages as `{ top, height }`,
 * in shares of its height, and none for any other picture. Pages overlap, so no line is lost.
 */
export function pagesOfPicture({ width, height }) {
  const pageHeight = Math.max(MEDIA_LIMITS.photoLongEdge, width * 1.5);
  if (!(width > 0 && height > pageHeight && height > width * LONG_PICTURE_RATIO)) return [];
  const overlap = pageHeight / 32;
  const count = Math.ceil((height - overlap) / (pageHeight - overlap));
  const share = pageHeight / height;
  return Array.from({ length: count }, (_, index) => ({
    top: ((1 - share) * index) / (count - 1),
    height: share,
  }));
}
