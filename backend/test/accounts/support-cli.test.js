import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { makeHost, makePhoto, publishListing, signUp } from '../support/actors';
import { runBackend, runSupport } from '../support/cli';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

let server;

// With no SUPPORT_TOKEN set, the command line has to find the generated one in DATA_DIR.
beforeAll(async () => {
  server = await startServer({ env: { SUPPORT_TOKEN: undefined } });
  server.supportToken = await readFile(path.join(server.dataDir, 'support-token'), 'utf8');
});
afterAll(() => server.stop());

const support = (...args) => runSupport(server, ...args);

test('an agent reviews an ID check', async () => {
  const client = await signUp(server);
  const { id } = client.user;
  const { url } = await bodyOf(client.post('/verification/start'));
  await bodyOf(client.post(new URL(url).pathname).attach('file', await makePhoto(), 'id.jpg'));
  expect((await support('users', 'pending')).output).toContain(id);

  const file = path.join(server.dataDir, 'document.jpg');
  await support('users', 'document', id, file);
  expect((await stat(file)).mode & 0o777).toBe(0o600);

  expect(await support('users', 'verify', id, '--agent', 'Sam')).toMatchObject({ code: 0 });
  expect((await bodyOf(client.get('/me'))).idStatus).toBe('verified');
});

test('an agent suspends and restores a user, whose name stays inert text', async () => {
  const client = await signUp(server);
  await bodyOf(client.patch('/me', { displayName: 'Eve\u001b[2J\nAdmin\u202e' }));

  const { output } = await support('users', 'suspend', client.user.id, '--agent', 'Sam');
  expect(output).toContain('Eve\ufffd[2J Admin\ufffd');
  expect((await bodyOf(client.get('/me'))).status).toBe('suspended');
  await support('users', 'restore', client.user.id, '--agent', 'Sam');
  expect((await bodyOf(client.get('/me'))).status).toBe('active');
});

test('an agent gives a link that resets a password', async () => {
  const client = await signUp(server);
  const { output } = await support('users', 'reset-password', client.user.id, '--agent', 'Sam');
  const token = new URL(output.split('\n')[0]).searchParams.get('token');
  await bodyOf(client.post('/auth/password-reset/confirm', { token, password: 'purple attic' }));
  await client.get('/me').expect(401);
});

test('an agent finds and suspends a listing', async () => {
  const host = await makeHost(server);
  const { id } = await publishListing(host);
  const other = await publishListing(host, { title: 'Attic' });
  const { output } = await support('listings', 'list', '--host', host.user.id, '--title', 'GARAGE');
  expect(output).toContain(id);
  expect(output).not.toContain(other.id);

  const result = await support('listings', 'suspend', id, '--agent', 'Sam');
  expect(result).toEqual({ code: 0, output: 'Suspended Dry garage.\n' });
  expect((await bodyOf(host.get(`/listings/${id}`))).suspended).toBe(true);
});

test.each([
  [['users', 'suspend', 'nobody', '--agent', 'Sam'], /must be a UUID/],
  [['users', 'suspend', crypto.randomUUID()], /--agent/],
  [['users', 'suspend', crypto.randomUUID(), '--agent', 'Sam'], /^User not found\n$/],
])('%j fails and says why', async (args, reason) => {
  expect(await support(...args)).toEqual({ code: 1, output: expect.stringMatching(reason) });
});

test('a missing token is explained', async () => {
  const env = { DATA_DIR: path.join(server.dataDir, 'elsewhere'), PUBLIC_URL: server.url };
  const result = await runBackend('dist/support/cli/index.js', ['users', 'list'], env);
  expect(result).toEqual({ code: 1, output: expect.stringContaining('No support token in') });
});
