// What keeps one upload from costing the others. None of it needs the whole server.
import { once } from 'node:events';
import { Agent, createServer, get, request as startRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { ConnectionDrain, DRAIN_MS } from '../../src/http/connection-drain';
import { bearWithSlowClients, STALL_MS } from '../../src/http/slow-clients';
import { baselineJpeg } from '../../src/media/row-by-row/baseline-jpeg';
import { plainPng } from '../../src/media/row-by-row/plain-png';
import { createTurns } from '../../src/media/turns';

// A size that fills neither JPEG's blocks nor PNG's passes.
const [WIDTH, HEIGHT] = [203, 117];

/** Detail above and a flat area below, which are coded in different ways. */
function picture(channels = 3) {
  const length = WIDTH * HEIGHT * channels;
  const levels = Array.from({ length }, (_, at) => (at < length * 0.6 ? (at * at) % 251 : 200));
  return sharp(Buffer.from(levels), { raw: { width: WIDTH, height: HEIGHT, channels } });
}

const pixelsOf = (file) => sharp(file, { autoOrient: true }).raw().toBuffer();

describe('rewriting a photo row by row', () => {
  const progressive = (image, options) => image.jpeg({ progressive: true, ...options }).toBuffer();

  test.each([
    ['4:4:4', () => progressive(picture(), { chromaSubsampling: '4:4:4', quality: 100 })],
    ['4:2:0', () => progressive(picture(), { quality: 30 })],
    ['with optimised scans', () => progressive(picture(), { mozjpeg: true })],
    ['in grey', () => progressive(picture().toColourspace('b-w'))],
    ['in CMYK', () => progressive(picture().toColourspace('cmyk'))],
    ['stored sideways', () => progressive(picture().withMetadata({ orientation: 6 }))],
  ])('a progressive JPEG, %s, keeps every pixel', async (_name, make) => {
    const original = await make();
    const rewritten = Buffer.concat([...baselineJpeg(original)]);
    expect((await sharp(rewritten).metadata()).isProgressive).toBe(false);
    expect((await pixelsOf(rewritten)).equals(await pixelsOf(original))).toBe(true);
  });

  test.each([
    ['interlaced, 16 bits', () => picture(4).toColourspace('rgb16'), { progressive: true }],
    ['interlaced, grey', () => picture().toColourspace('b-w'), { progressive: true }],
    ['interlaced, 4 colours', picture, { progressive: true, colours: 4 }],
    ['16 bits', () => picture().blur(1).toColourspace('rgb16'), {}],
  ])('a PNG, %s, keeps every pixel of its last pass', async (_name, make, options) => {
    const original = await make()
      .png({ adaptiveFiltering: true, ...options })
      .toBuffer();
    const rewritten = await buffer(plainPng(original));
    expect(await sharp(rewritten).metadata()).toMatchObject({
      isProgressive: false,
      depth: 'uchar',
    });

    const pixels = await pixelsOf(original);
    const isKept = (_, at) => !options.progressive || Math.floor(at / (pixels.length / HEIGHT)) % 2;
    expect((await pixelsOf(rewritten)).equals(pixels.filter(isKept))).toBe(true);
  });

  test('a file that is cut short fails, wherever the cut is', async () => {
    const jpeg = await progressive(picture());
    const png = await picture().png({ progressive: true }).toBuffer();
    for (const share of [0.001, 0.01, 0.3, 0.7, 0.99]) {
      const cut = (file) => file.subarray(0, file.length * share);
      expect(() => [...baselineJpeg(cut(jpeg))]).toThrow();
      await expect(buffer(plainPng(cut(png)))).rejects.toMatchObject({
        message: expect.any(String),
      });
    }
  });
});

test("a user waits for one of another's six photos, also if that one fails", async () => {
  const inTurn = createTurns();
  const order = [];
  const convert = (user) =>
    inTurn(user, async () => {
      if (order.push(user) === 1) throw new Error('Damaged');
    });
  await Promise.allSettled([...'aaaaaabbc'].map(convert));
  expect(order.join('')).toBe('abcabaaaa');
});

test.each([
  ['a connection whose reply ends meanwhile', (response) => response.end()],
  ['a download that never ends', () => jest.advanceTimersByTime(DRAIN_MS)],
])(
  'a shutdown is not held up by %s',
  async (_name, goOn) => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    const server = createServer();
    bearWithSlowClients(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const agent = new Agent({ keepAlive: true });
    const url = `http://127.0.0.1:${server.address().port}`;
    get(url, { agent }).on('error', () => {});
    const [, response] = await once(server, 'request');
    response.write('The start');

    new ConnectionDrain({
      httpAdapter: { getHttpServer: () => server },
    }).beforeApplicationShutdown();
    const closed = once(server.close(), 'close');
    goOn(response);
    await expect(closed.finally(jest.useRealTimers)).resolves.toEqual([]);
  },
  30_000,
);

describe('a slow request', () => {
  let server;

  beforeAll(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    server = createServer((request, response) => request.resume().on('end', () => response.end()));
    bearWithSlowClients(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });
  afterAll(() => {
    jest.useRealTimers();
    server.close().closeAllConnections();
  });

  /** Sends a byte after each pause. Resolves to the status, or to why there is none. */
  async function trickle(type, pausesMs) {
    const headers = { 'Content-Type': type, 'Content-Length': pausesMs.length + 1 };
    const sending = startRequest(`http://127.0.0.1:${server.address().port}`, {
      method: 'POST',
      headers,
    });
    const outcome = once(sending, 'response').then(
      ([reply]) => reply.statusCode,
      ({ code }) => code,
    );
    sending.flushHeaders();
    const [received] = await once(server, 'request');
    for (const pauseMs of [0, ...pausesMs]) {
      jest.advanceTimersByTime(pauseMs);
      if (received.socket.destroyed) break;
      sending.write('x');
      await once(received, 'data');
    }
    return outcome;
  }

  const HALF_AN_HOUR = Array(40).fill(45_000);

  test.each([
    ['goes on while a file keeps coming', 'multipart/form-data', HALF_AN_HOUR, 200],
    ['ends when a file stalls', 'multipart/form-data', [2 * STALL_MS], 'ECONNRESET'],
    ['ends when any other body drags on', 'application/json', HALF_AN_HOUR, 'ECONNRESET'],
  ])('%s', async (_name, type, pausesMs, expected) => {
    expect(server.requestTimeout).toBe(0);
    expect(await trickle(type, pausesMs)).toBe(expected);
  });
});
