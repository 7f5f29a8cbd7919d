import {
  MEDIA_LIMITS,
  documentName,
  documentsCheck,
  findDocumentProblem,
  findPhotoProblem,
  findVideoProblem,
  isPdf,
  mediaUrlCheck,
  pagesOfPicture,
  photosCheck,
} from '../src/media.js';

const { photoBytes, photoPixels, videoBytes } = MEDIA_LIMITS;

test('a photo may be 10 MB and not a byte more', () => {
  expect(findPhotoProblem({ bytes: photoBytes })).toBeUndefined();
  expect(findPhotoProblem({ bytes: photoBytes + 1 })).toEqual({
    code: 'photo_too_large',
    message: 'A photo can be up to 10 MB. This one is 10.1 MB',
  });
});

test('a photo has a limit on pixels', () => {
  expect(findPhotoProblem({ pixels: photoPixels })).toBeUndefined();
  expect(findPhotoProblem({ pixels: photoPixels + 1 }).message).toMatch('50 megapixels');
});

test('a video may be 100 MB and not a byte more', () => {
  expect(findVideoProblem({ bytes: videoBytes, seconds: 5 })).toBeUndefined();
  expect(findVideoProblem({ bytes: videoBytes + 1, seconds: 5 }).code).toBe('video_too_large');
});

test('videos of 60 s and 61 s: accepted; refused with the limit', () => {
  expect(findVideoProblem({ bytes: 1, seconds: 60.02 })).toBeUndefined();
  expect(findVideoProblem({ bytes: 1, seconds: 61 })).toEqual({
    code: 'video_too_long',
    message: 'A video can be up to 60 seconds long. This one is 61 seconds',
  });
});

test('a measure that is unknown is left to the server', () => {
  expect(findVideoProblem({ seconds: 0 })).toBeUndefined();
  expect(findVideoProblem({ bytes: null, seconds: null })).toBeUndefined();
});

test('a PDF may be 10 MB, and counts only as a document', () => {
  expect(findDocumentProblem({ bytes: MEDIA_LIMITS.documentBytes })).toBeUndefined();
  expect(findDocumentProblem({ bytes: MEDIA_LIMITS.documentBytes + 1 }).message).toMatch('10 MB');

  const [pdf, photo] = ['pdf', 'jpg'].map((type) => `/media/0123456789abcdef.${type}`);
  expect(documentsCheck({ max: 1 })([pdf])).toBeUndefined();
  expect(documentsCheck({ max: 1 })([photo]).code).toBe('not_uploaded');
  expect(photosCheck({ max: 1 })([pdf]).code).toBe('not_uploaded');
  expect(mediaUrlCheck(pdf).code).toBe('not_uploaded');
});

test.each([
  ['%PDF-1.7', true],
  ['\ufeff\r\n%PDF-1.4', true],
  ['<html>%PDF-1.4', false],
  ['', false],
])('a file that starts with %j is a PDF: %s', (start, expected) => {
  expect(isPdf(Buffer.from(start))).toBe(expected);
});

test.each([
  [1080, 8000, 4],
  [1440, 20000, 10],
  [600, 2049, 2],
  [1080, 2520, 0],
  [300, 2048, 0],
  [8000, 1080, 0],
  [0, 0, 0],
])('a picture of %i × %i has %i pages, which leave nothing out', (width, height, count) => {
  const pages = pagesOfPicture({ width, height });
  expect(pages).toHaveLength(count);
  let covered = 0;
  for (const page of pages) {
    expect(page.top).toBeLessThanOrEqual(covered);
    covered = page.top + page.height;
  }
  expect(covered).toBeCloseTo(Math.sign(count));
});

test.each([
  ['Quittung 倉庫.PDF', 'Quittung 倉庫.pdf'],
  ['Shop%20%E2%82%B9.pdf', 'Shop ₹.pdf'],
  ['50% żółć.pdf', '50% żółć.pdf'],
  ['invoice.html', 'invoice.html.pdf'],
  ['../a\u0000\u202e\n\ud800.pdf', '..-a.pdf'],
  [`${'😀'.repeat(200)}.pdf`, `${'😀'.repeat(120)}.pdf`],
  [undefined, 'Document.pdf'],
])('a PDF uploaded as %j gets a name that is safe to store and to save', (name, expected) => {
  expect(documentName(name)).toBe(expected);
});
