import sharp from 'sharp';
import { makePhoto, signUp, supportClient, updateAsSupport } from '../support/actors';
import { bodyOf, clientFor } from '../support/client';
import { startServer } from '../support/server';

let server;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

async function startCheck(client) {
  const { url } = await bodyOf(client.post('/verification/start'));
  expect(url.startsWith(`${client.server.url}/verification/`)).toBe(true);
  return new URL(url).pathname;
}

const open = (link) => clientFor(server).get(link).accept('html');
const send = (link, file) =>
  clientFor(server).post(link).accept('html').attach('file', file, 'id.jpg');
const idStatusOf = async (client) => (await bodyOf(client.get('/me'))).idStatus;
const documentRoute = ({ user }) => `/support/users/${user.id}/document`;

test.each(['verified', 'failed'])('support sees the document until it is %s', async (idStatus) => {
  const client = await signUp(server);
  const support = supportClient(server);
  const link = await startCheck(client);
  await open(link)
    .expect(200, /Send for review/)
    .expect('Cache-Control', 'no-store');
  expect(await idStatusOf(client)).toBe('none');

  const tagged = await sharp(await makePhoto())
    .withExif({ IFD0: { Artist: 'Ana' } })
    .toBuffer();
  await send(link, tagged).expect(200, /Your document was sent/);
  expect(await idStatusOf(client)).toBe('pending');
  const waiting = await bodyOf(support.get('/support/users?idStatus=pending'));
  expect(waiting.items).toMatchObject([{ id: client.user.id }]);

  await client.get(documentRoute(client)).expect(401);
  const stored = await sharp(await bodyOf(support.get(documentRoute(client)))).metadata();
  expect([stored.format, stored.exif]).toEqual(['jpeg', undefined]);

  await updateAsSupport(client, { idStatus });
  expect(await idStatusOf(client)).toBe(idStatus);
  await support.get(documentRoute(client)).expect(404);
});

test('a link works once, and only the newest does', async () => {
  const client = await signUp(server);
  const [replaced, link] = [await startCheck(client), await startCheck(client)];
  await open(replaced).expect(404, /no longer works/);
  await send(link, await makePhoto()).expect(200);
  await open(link).expect(404, /no longer works/);
  const { body } = await clientFor(server).post(`${link}/pass`).expect(404);
  expect(body.code).toBe('link_expired');
  expect(server.logs()).not.toContain(link);

  await client.delete('/me').expect(200);
  await supportClient(server).get(documentRoute(client)).expect(404);
});

test.each([
  [400, /JPEG, PNG or WebP/, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  [400, /damaged/, async () => (await makePhoto()).subarray(0, 100)],
  [413, /10 MB/, () => Buffer.alloc(11 * 2 ** 20)],
])('an unusable file gets %i and the form again, saying %s', async (status, reason, makeFile) => {
  const client = await signUp(server);
  const link = await startCheck(client);
  const { text } = await send(link, await makeFile()).expect(status);
  expect(text.match(/<p role="alert">(.*)<\/p>/)[1]).toMatch(reason);
  expect(await idStatusOf(client)).toBe('none');
  await open(link).expect(200);
});

test('the sandbox lets the user fail, try again and pass', async () => {
  const client = await signUp(server);
  await clientFor(server)
    .post(`${await startCheck(client)}/fail`)
    .expect(200);
  expect(await idStatusOf(client)).toBe('failed');
  await clientFor(server)
    .post(`${await startCheck(client)}/pass`)
    .expect(200);
  expect(await idStatusOf(client)).toBe('verified');
  await client.post('/verification/start').expect(409);
});

test('outside the sandbox only support decides', async () => {
  const real = await startServer({ env: { SANDBOX: '0' } });
  try {
    const client = await signUp(real);
    const link = await startCheck(client);
    expect((await clientFor(real).get(link).expect(200)).text).not.toContain('Test mode');
    await clientFor(real).post(`${link}/pass`).expect(404);
    expect(await idStatusOf(client)).toBe('none');
  } finally {
    await real.stop();
  }
});
