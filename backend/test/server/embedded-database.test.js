import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signUp } from '../support/actors';
import { runBackend } from '../support/cli';
import { bodyOf } from '../support/client';
import { copyEmptyDatabase, refusalToStart, startServer } from '../support/server';

let parent, server, client;

beforeAll(async () => {
  parent = await mkdtemp(path.join(tmpdir(), 'storage-test-'));
  // Longer than a socket's path may be.
  const DATA_DIR = path.join(parent, 'a deep folder '.repeat(10), 'data');
  const env = { DATA_DIR, DATABASE_URL: undefined, SUPPORT_TOKEN: undefined };
  server = await startServer({ env, asShipped: true });
  client = await signUp(server);
});
afterAll(async () => {
  await server.stop();
  await rm(parent, { recursive: true });
});

test('its folder and the generated secrets are for their owner only', async () => {
  const modeOf = async (name) => (await stat(path.join(server.dataDir, name))).mode & 0o777;
  expect(await modeOf('database')).toBe(0o700);
  for (const name of ['jwt-secret', 'support-token']) {
    expect(await modeOf(name)).toBe(0o600);
    expect(await readFile(path.join(server.dataDir, name), 'utf8')).toMatch(/^\w{64}$/);
  }
});

test('each commit is synced to disk', async () => {
  const env = { DATA_DIR: path.join(parent, 'synced') };
  copyEmptyDatabase(env.DATA_DIR);
  const { output } = await runBackend('test/support/count-fsyncs.js', [], env);
  expect(Number(output)).toBeGreaterThanOrEqual(3);
});

test('a second server on the folder is refused, and the first carries on', async () => {
  expect(await refusalToStart(server.env)).toMatch(/Another server is already using .* DATA_DIR/);
  await client.get('/me').expect(200);
});

test('a server that is only paused keeps its folder', async () => {
  server.child.kill('SIGSTOP');
  const refusal = await refusalToStart(server.env).finally(() => server.child.kill('SIGCONT'));
  expect(refusal).toContain('Another server is already using');
  await client.patch('/me', { displayName: 'Awake' }).expect(200);
});

test('a port that is taken is explained', async () => {
  const { port } = new URL(server.url);
  expect(await refusalToStart({ PORT: port })).toContain(`Can't listen on 127.0.0.1:${port}`);
});

test('a client that keeps its connection busy does not hold up a shutdown', async () => {
  const askUntilRefused = async (url) => {
    for (let tries = 0; tries < 10_000; tries++) {
      const answer = await fetch(`${url}/health`).then(
        (reply) => reply.text(),
        () => null,
      );
      if (answer === null) return 'refused';
    }
  };
  const clients = Array.from({ length: 8 }, () => askUntilRefused(server.url));
  await client.get('/me').expect(200);
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(await Promise.all(clients)).toEqual(Array(8).fill('refused'));
  await server.start();
});

test.each(['SIGTERM', 'SIGKILL'])('data and sessions outlive a %s', async (signal) => {
  await bodyOf(client.patch('/me', { displayName: signal }));
  await server.restart({ signal });
  expect((await bodyOf(client.get('/me'))).displayName).toBe(signal);
});
