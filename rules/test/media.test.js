import { MEDIA_LIMITS, findPhotoProblem, findVideoProblem } from '../src/media.js';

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
