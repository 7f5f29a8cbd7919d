import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { moveClock, PASSWORD, signUp } from '../support/actors';
import { startServer } from '../support/server';

const BUNDLE = `/_expo/static/js/web/index-${'0a'.repeat(16)}.js`;
const FRIEND = 'https://app.example.com';

let server, client, webDir;

beforeAll(async () => {
  webDir = await mkdtemp(path.join(tmpdir(), '.storage-web-'));
  await mkdir(path.join(webDir, path.dirname(BUNDLE)), { recursive: true });
  await writeFile(path.join(webDir, 'index.html'), '<h1>The app</h1>');
  await writeFile(path.join(webDir, BUNDLE), 'start();'.repeat(1000));
  const env = { WEB_DIR: webDir, CORS_ORIGINS: `${FRIEND}/` };
  server = await startServer({ env, ownProcess: true });
  client = await signUp(server);
});
afterAll(() => Promise.all([server.stop(), rm(webDir, { recursive: true })]));

const patchRaw = (text) => client.patch('/me').type('json').send(text);
const nested = (depth) => `${'['.repeat(depth)}${']'.repeat(depth)}`;

describe('every refusal has one shape', () => {
  test.each([
    ['broken JSON', 400, () => patchRaw('{"displayName":')],
    ['a list for a body', 400, () => patchRaw('[]')],
    ['null for a body', 400, () => patchRaw('null')],
    ['deep nesting', 400, () => patchRaw(`{"roles":${nested(50_000)}}`)],
    ['a __proto__ key', 400, () => patchRaw('{"__proto__":{"displayName":"Eve"}}')],
    ['a NUL byte', 400, () => client.patch('/me', { displayName: 'a\0b' })],
    ['a body that is not JSON', 400, () => client.patch('/me').type('form').send('displayName=A')],
    ['broken compression', 400, () => patchRaw('{}').set('Content-Encoding', 'gzip')],
    ['another character set', 415, () => patchRaw('{}').type('application/json; charset=latin1')],
    ['a body over 1 MB', 413, () => client.patch('/me', { displayName: 'a'.repeat(2 ** 20) })],
    ['an unknown route', 404, () => client.get('/no/such/route')],
    ['an unknown file', 404, () => client.get('/assets/none.png')],
    ['a bad URL escape', 400, () => client.get('/users/%E0%A4%A/ratings')],
    ['an id that is no UUID', 404, () => client.get('/users/1/ratings')],
    ['a limit over 100', 400, () => client.get('/notifications?limit=101')],
    ['a repeated parameter', 400, () => client.get('/notifications?limit=1&limit=2')],
    ['an unknown parameter', 400, () => client.get('/notifications?constructor=1')],
  ])('%s gets %i', async (_name, status, call) => {
    const { body } = await call().expect(status);
    const { fields, ...rest } = body;
    expect(rest).toEqual({ code: expect.any(String), message: expect.any(String) });
  });
});

test('replies carry security headers and business time', async () => {
  await moveClock(server, '2040-01-31T09:00:00Z');
  const { headers } = await client.get('/health').expect(200);
  expect(headers['x-server-time']).toMatch(/^2040-01-31T09:0/);
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

test('only the listed origins may call from a browser', async () => {
  const allowedFor = async (origin) => {
    const preflight = supertest(server.url).options('/me').set('Origin', origin);
    return (await preflight).headers['access-control-allow-origin'];
  };
  expect(await allowedFor(FRIEND)).toBe(FRIEND);
  expect(await allowedFor('https://other.example.com')).toBeUndefined();
});

test('the web app is served, with its bundle compressed and cached for good', async () => {
  await client
    .get('/?token=abc')
    .expect(200, '<h1>The app</h1>')
    .expect('Cache-Control', 'no-cache');
  await client
    .get(BUNDLE)
    .expect('Content-Encoding', 'gzip')
    .expect('Cache-Control', /immutable/);
});

test('the API is described at /docs', () => client.get('/docs').expect(200, /swagger-ui/));

test('the log is JSON lines, without secrets or what users sent', async () => {
  await client.post('/auth/login', { email: client.user.email, password: PASSWORD }).expect(200);
  expect(await server.kill('SIGTERM')).toBe(0);

  const lines = server.logs().trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/auth/login', status: 200 }),
  );
  const { token, refreshToken, user } = client;
  for (const secret of [PASSWORD, token, refreshToken, user.email, server.supportToken]) {
    expect(server.logs()).not.toContain(secret);
  }
});
