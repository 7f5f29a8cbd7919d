import { once } from 'node:events';
import { readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { request as startRequest } from 'node:http';
import path from 'node:path';
import { MEDIA_LIMITS, thumbnailUrl } from '@storage/rules';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { makePhoto, signUp, uploadPhoto } from '../support/actors';
import { bodyOf, clientFor } from '../support/client';
import { startServer } from '../support/server';

let server;
let user;

beforeAll(async () => {
  server = await startServer({
    env: { NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./note-peak-memory'))}` },
  });
  user = await signUp(server);
});
afterAll(() => server.stop());

const fixture = (name) => readFile(path.join(__dirname, '../fixtures', name));
const upload = (bytes) => user.post('/media').attach('file', bytes, 'anything.jpg');
const download = (url) => user.get(url).responseType('blob');
const roundTrip = async (bytes) => bodyOf(download((await bodyOf(upload(bytes))).url));
const blank = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });
const paddedTo = (bytes, length) => Buffer.concat([bytes], length);
const filesIn = (folder) => readdir(path.join(server.dataDir, folder));

async function pixelAt(photo, left, top) {
  const area = { left, top, width: 1, height: 1 };
  return [...(await sharp(photo).extract(area).raw().toBuffer())].map((level) => level > 127);
}

describe('photos', () => {
  test('a photo with GPS data, stored sideways, is served without location and upright', async () => {
    const redLeftHalf = { input: await blank(40, 40, 'red').png().toBuffer(), left: 0, top: 0 };
    const sideways = await blank(80, 40, 'blue')
      .composite([redLeftHalf])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, width: 80 });

    const served = await roundTrip(sideways);
    const { width, height, exif, xmp, icc } = await sharp(served).metadata();
    expect({ width, height, exif, xmp, icc }).toEqual({ width: 40, height: 80 });
    expect(await pixelAt(served, 20, 10)).toEqual([true, false, false]);
    expect(await pixelAt(served, 20, 70)).toEqual([false, false, true]);
  });

  test('a large PNG becomes a 2048 px JPEG on white, with a thumbnail', async () => {
    const { url } = await bodyOf(upload(await blank(3000, 1500, '#0000').png().toBuffer()));
    const photo = await bodyOf(download(url));
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 2048 });
    expect(await pixelAt(photo, 5, 5)).toEqual([true, true, true]);
    const thumbnail = await bodyOf(download(thumbnailUrl(url)));
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 640, height: 320 });
  });

  test('10 MB is accepted and one byte more is not', async () => {
    const photo = await makePhoto();
    await upload(paddedTo(photo, MEDIA_LIMITS.photoBytes)).expect(201);
    const { body } = await upload(paddedTo(photo, MEDIA_LIMITS.photoBytes + 1)).expect(413);
    expect(body.message).toMatch('up to 10 MB');
  });

  test.each([
    ['50 megapixels', blank(8000, 6300).png()],
    ['10,000 pixels wide', blank(10_001, 10).png()],
    ['13 megapixels', blank(4400, 3000).webp({ lossless: true, effort: 0 })],
  ])('a small file of more than %s is refused', async (limit, image) => {
    const { body } = await upload(await image.toBuffer()).expect(400);
    expect(body.fields.file).toEqual({
      code: 'photo_too_many_pixels',
      message: expect.stringContaining(limit),
    });
  });

  test('a small JPEG that repeats a scan a thousand times is refused', async () => {
    const jpeg = await blank(64, 64).jpeg({ progressive: true }).toBuffer();
    const lastScan = jpeg.subarray(jpeg.lastIndexOf('ffda', 'hex'), -2);
    const parts = [jpeg.subarray(0, -2), ...Array(1000).fill(lastScan), jpeg.subarray(-2)];
    // As a first scan of all bits, which libjpeg repeats without a warning.
    lastScan[9] = 0;
    const { body } = await upload(Buffer.concat(parts)).expect(400);
    expect(body.fields.file.code).toBe('unreadable');
  });

  // Held whole, either would add over 140 MB to the 70 that the process starts with.
  test.each([
    ['progressive JPEG', (image) => image.jpeg({ progressive: true, chromaSubsampling: '4:4:4' })],
    [
      'interlaced 16-bit PNG',
      (image) => image.toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }),
    ],
  ])('a large %s is converted apart, and never held whole', async (_name, encode) => {
    const heavy = await encode(
      blank(6000, 4000, 'red').withMetadata({ orientation: 6 }),
    ).toBuffer();
    const peakFile = path.join(server.dataDir, 'peak-megabytes');
    await rm(peakFile, { force: true });

    const photo = await roundTrip(heavy);
    expect(Number(await readFile(peakFile))).toBeLessThan(160);
    expect(await sharp(photo).metadata()).toMatchObject({ width: 1365, height: 2048 });
    expect(await pixelAt(photo, 1360, 2040)).toEqual([true, false, false]);
  });
});

test("a shop's receipt as PDF is downloaded unchanged, under its name, up to 10 MB", async () => {
  const receipt = Buffer.from('\n%PDF-1.4\n%%EOF');
  const { url } = await bodyOf(user.post('/media').attach('file', receipt, 'Paragon żółć.pdf'));
  const { body, type, headers } = await download(url);
  expect([body, type]).toEqual([receipt, 'application/pdf']);
  expect(decodeURI(headers['content-disposition'])).toMatch(/^attachment;.*Paragon żółć\.pdf$/);

  await upload(paddedTo(receipt, MEDIA_LIMITS.documentBytes)).expect(201);
  await upload(paddedTo(receipt, MEDIA_LIMITS.documentBytes + 1)).expect(413);
});

describe('videos', () => {
  test.each(['mp4', 'mov', 'webm'])('%s loses its location and keeps its tracks', async (type) => {
    const original = await fixture(`with-location.${type}`);
    expect(original.includes('48.8584')).toBe(true);

    const { url } = await bodyOf(upload(original));
    expect(path.extname(url)).toBe(`.${type}`);
    const served = await bodyOf(download(url));
    expect(served.includes('48.8584')).toBe(false);
    const video = new Input({ source: new BufferSource(served), formats: ALL_FORMATS });
    expect((await video.getTracks()).map((track) => track.type)).toEqual(['video', 'audio']);
    expect(await video.computeDuration()).toBeCloseTo(2, 0);
  });

  test('videos of 60 s and 61 s: accepted; refused with the limit', async () => {
    await upload(await fixture('60-seconds.mp4')).expect(201);
    const { body } = await upload(await fixture('61-seconds.mp4')).expect(400);
    expect(body.fields.file.message).toMatch('up to 60 seconds');
  });

  test('more than 100 MB is refused with the limit', async () => {
    const video = paddedTo(await fixture('60-seconds.mp4'), MEDIA_LIMITS.videoBytes + 1);
    expect((await upload(video).expect(413)).body.message).toMatch('100 MB');
  });

  const OVERSIZE = MEDIA_LIMITS.videoBytes + 2 ** 20;

  test('a client that sends all of a far larger file still reads the refusal', async () => {
    expect((await upload(Buffer.alloc(OVERSIZE)).expect(413)).body.message).toMatch('100 MB');
  });

  test.each([
    ['a declared length', { 'Content-Length': OVERSIZE }, 10],
    ['an unknown length', {}, OVERSIZE],
  ])('too large a body of %s is refused before its end', async (_name, length, bytesSent) => {
    const request = startRequest(`${server.url}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=edge',
        ...length,
      },
    });
    request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    request.write(Buffer.alloc(bytesSent));
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });
});

describe('bad uploads', () => {
  const cut = async (bytes, length) => (await bytes).subarray(0, length);

  test.each([
    ['an empty file', () => Buffer.alloc(0), 'unsupported_type'],
    ['text', () => Buffer.from('hello'), 'unsupported_type'],
    ['an SVG', () => Buffer.from('<svg width="9" height="9"></svg>'), 'unsupported_type'],
    ['half a photo', () => cut(makePhoto(), 100), 'unreadable'],
    ['half a video', () => cut(fixture('with-location.mp4'), 3000), 'unreadable'],
    ['sound with no picture', () => fixture('sound-only.mp4'), 'unreadable'],
  ])('%s is refused and leaves nothing behind', async (_name, make, code) => {
    const before = await filesIn('media');
    expect((await upload(await make()).expect(400)).body.fields.file.code).toBe(code);
    expect(await filesIn('media')).toEqual(before);
    expect(await filesIn('incoming')).toEqual([]);
  });

  test('a request without the file is told where it goes', async () => {
    const photo = await makePhoto();
    const requests = [
      () => user.post('/media', { file: 'photo' }),
      () => user.post('/media').attach('picture', photo, 'a.jpg'),
      () => user.post('/media').attach('file', photo, 'a.jpg').attach('file', photo, 'b.jpg'),
      () => user.post('/media').type('multipart/form-data; boundary=x').send('--x\r\nbroken'),
    ];
    for (const request of requests) {
      expect((await request().expect(400)).body.fields.file.code).toBe('required');
    }
    expect(await filesIn('incoming')).toEqual([]);
  });

  test('uploading needs a sign-in', async () => {
    const photo = await makePhoto();
    await clientFor(server).post('/media').attach('file', photo, 'a.jpg').expect(401);
  });
});

describe('serving', () => {
  test('files are served in ranges, on connections that are kept for 65 s', async () => {
    const { url } = await bodyOf(upload(await fixture('with-location.mp4')));
    const whole = await download(url)
      .set('Connection', 'keep-alive')
      .expect('Keep-Alive', 'timeout=65');
    const part = await download(url).set('Range', 'bytes=10-19').expect(206);
    expect(part.type).toBe('video/mp4');
    expect(part.body).toEqual(whole.body.subarray(10, 20));
  });

  test('a range past the end is refused, and the refusal is not cached', async () => {
    const url = await uploadPhoto(user);
    const reply = await download(url).set('Range', 'bytes=9999999-').expect(416);
    expect(reply.headers['cache-control'] ?? '').not.toMatch('immutable');
  });

  test.each([`${'0'.repeat(32)}.jpg`, 'notes.txt'])('%s is not found', async (name) => {
    const { body } = await clientFor(server).get(`/media/${name}`).expect(404);
    expect(body.code).toBe('not_found');
  });
});

test('a start removes what a crash left, but not an upload under way', async () => {
  const [old, fresh] = ['old', 'fresh'].map((name) => path.join(server.dataDir, 'incoming', name));
  await Promise.all([writeFile(old, ''), writeFile(fresh, '')]);
  await utimes(old, 0, 0);
  await server.restart({ signal: 'SIGKILL' });
  expect(await filesIn('incoming')).toEqual(['fresh']);
});
