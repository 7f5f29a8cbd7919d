import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_LIMITS, thumbnailUrl, toIso } from '@storage/rules';
import { makePhoto, publishListing, signUp, supportClient, uploadPhoto } from '../support/actors';
import { dealIn, decideClaim, serverNow, skipDays, skipHours } from '../support/bookings';
import { joinThread } from '../support/chat';
import { uploadReceipt } from '../support/claims';
import { runSupport } from '../support/cli';
import { bodyOf, clientFor } from '../support/client';
import { runSql } from '../support/database';
import { refusalToStart, startServer } from '../support/server';

let server;

beforeAll(async () => {
  server = await startServer({});
});
afterAll(() => server.stop());

const statusOf = async (client, url) => (await client.get(url)).status;
const storedFile = (url) => path.join(server.dataDir, url);
const uploadPhotos = (client, count) =>
  Promise.all(Array.from({ length: count }, () => uploadPhoto(client)));

/** The names of the files that are still served to support, and still on disk. */
async function survivorsOf(files) {
  const names = [];
  for (const [name, url] of Object.entries(files)) {
    const isServed = (await statusOf(supportClient(server), url)) === 200;
    for (const file of [url, thumbnailUrl(url)]) {
      expect([name, existsSync(storedFile(file))]).toEqual([name, isServed]);
    }
    if (isServed) names.push(name);
  }
  return names;
}

/** A finished booking, with a file in every kind of record. */
async function dealWithFiles() {
  const deal = await dealIn(server, 'ended');
  const { tenant, listing } = deal;
  const [unused, portrait, item, chat, evidence] = await uploadPhotos(tenant, 5);
  const receipt = await uploadReceipt(tenant);

  await bodyOf(tenant.patch('/me', { photoUrl: portrait }));
  await deal.addItem({ photoUrls: [item] });
  const filed = await deal.claim({ amount: 100, documentUrls: [receipt] });
  await bodyOf(tenant.post(`/claims/${filed.id}/evidence`, { photoUrls: [evidence] }));
  const thread = await bodyOf(tenant.post('/threads', { listingId: listing.id }));
  const conversation = await joinThread(tenant, thread.id);
  await conversation.say({ mediaUrl: chat });
  await conversation.say({ text: filed.photoUrls[0] });
  await conversation.say({
    text: JSON.stringify({ photoUrls: filed.photoUrls }).replace(':', ': '),
  });
  conversation.socket.close();
  const [submitted, confirmed] = (await deal.get()).checkEvents;

  const files = {
    ...{ listing: listing.mediaUrls[0], portrait },
    ...{ chat, tenantsCheck: submitted.items[0].photoUrls[0], hostsCheck: confirmed.photoUrls[0] },
    ...{ unused, item, claim: filed.photoUrls[0], receipt, evidence },
  };
  return { deal, files, filed };
}

test('a file is served to its uploader, support, and those who may read a record with it', async () => {
  const { deal, files } = await dealWithFiles();
  const stale = clientFor(server, 'expired');
  const callers = [deal.tenant, deal.host, await signUp(server), clientFor(server), stale];
  const everyone = [200, 200, 200, 200, 200];
  const bothSides = [200, 200, 404, 401, 401];
  const tenantAlone = [200, 404, 404, 401, 401];
  const expected = {
    ...{ listing: everyone, portrait: everyone },
    ...{ chat: bothSides, tenantsCheck: bothSides, hostsCheck: bothSides },
  };

  for (const [name, url] of Object.entries(files)) {
    for (const file of [url, thumbnailUrl(url)]) {
      const statuses = await Promise.all(callers.map((caller) => statusOf(caller, file)));
      expect([name, statuses]).toEqual([name, expected[name] ?? tenantAlone]);
    }
    const { headers } = await supportClient(server).get(url).expect(200);
    expect(headers['cache-control']).toMatch(
      expected[name] === everyone ? 'immutable' : 'no-store',
    );
  }

  await bodyOf(deal.tenant.patch('/me', { photoUrl: null }));
  expect(await statusOf(deal.host, files.portrait)).toBe(404);
});

test('a file goes 7 days after its upload, or after the last record let go of it', async () => {
  const deal = await dealIn(server, 'active');
  const { tenant, host } = deal;
  const [unused, keptItem, deletedItem, claimedItem] = await uploadPhotos(tenant, 4);
  await deal.addItem({ photoUrls: [keptItem] });
  const items = [];
  for (const url of [deletedItem, claimedItem])
    items.push(await deal.addItem({ photoUrls: [url] }));
  await deal.claim({ photoUrls: [claimedItem] });
  const unbooked = await publishListing(host);
  const files = {
    ...{ keptItem, claimedItem, bookedListing: deal.listing.mediaUrls[0] },
    ...{ deletedItem, unbookedListing: unbooked.mediaUrls[0], unused },
  };
  const names = Object.keys(files);

  await skipDays(server, 3);
  const updatedAt = toIso(await serverNow(server));
  for (const { id } of items) await bodyOf(tenant.delete(`/items/${id}`).query({ updatedAt }));
  for (const { id } of [deal.listing, unbooked]) await bodyOf(host.delete(`/listings/${id}`));

  await skipHours(server, 4 * 24 - 1);
  expect(await survivorsOf(files)).toEqual(names);
  await skipDays(server, 3);
  expect(await survivorsOf(files)).toEqual(names.slice(0, 5));
  await skipHours(server, 2);
  expect(await survivorsOf(files)).toEqual(names.slice(0, 3));

  const { body } = await tenant.patch('/me', { photoUrl: unused }).expect(400);
  expect(body.fields.photoUrl.code).toBe('not_uploaded');
});

test("deleting an account removes its files and keeps the other side's evidence", async () => {
  const { deal, files, filed } = await dealWithFiles();
  await decideClaim(server, filed.id, { status: 'approved' });
  const [undecidedClaim] = (await deal.claim({ amount: 200 })).photoUrls;

  await bodyOf(deal.tenant.delete('/me'));
  await bodyOf(deal.host.delete('/me'));

  expect(await survivorsOf({ ...files, undecidedClaim })).toEqual([
    ...['chat', 'tenantsCheck', 'hostsCheck'],
    ...['claim', 'receipt', 'evidence'],
  ]);
});

test("support's command line saves a private file, for the agent's eyes only", async () => {
  const user = await signUp(server);
  const url = await uploadPhoto(user);
  const file = path.join(server.dataDir, 'saved.jpg');
  const link = `https://storage.example${url}`;

  expect(await runSupport(server, 'files', 'save', link, file)).toMatchObject({ code: 0 });
  expect(await readFile(file)).toEqual(await bodyOf(user.get(url)));
  expect((await stat(file)).mode & 0o777).toBe(0o600);
});

test('a URL in a text attaches nothing, however it is dressed up', async () => {
  const user = await signUp(server);
  const url = await uploadPhoto(user);
  for (const description of [url, `"photoUrl": "${url}"`, `\\", "mediaUrls": ["${url}"]`]) {
    await bodyOf(user.post('/listings', { title: 'photoUrl', description }));
  }
  expect(await statusOf(clientFor(server), url)).toBe(401);
});

async function stopAndRunSql(input) {
  await server.kill('SIGTERM');
  const program = [require.resolve('../support/embedded-sql'), storedFile('database')];
  if (server.env.DATABASE_URL) await runSql(server.env.DATABASE_URL, input);
  else execFileSync(process.execPath, ['--liftoff-only', ...program], { input });
}

test("a user has 500 MB of unused files, the first release's included", async () => {
  const user = await signUp(server);
  const large = await uploadPhoto(user);
  const sizeOf = async (url) => (await stat(storedFile(url))).size;
  const [photoBytes, thumbnailBytes] = [await sizeOf(large), await sizeOf(thumbnailUrl(large))];
  await truncate(storedFile(large), MEDIA_LIMITS.unheldBytes - photoBytes - 2 * thumbnailBytes);
  await stopAndRunSql('UPDATE "Media" SET bytes = NULL');
  await server.start();

  const before = await readdir(storedFile('media'));
  const photo = await makePhoto();
  const upload = () => user.post('/media').attach('file', photo, 'photo.jpg');
  const replies = await Promise.all([upload(), upload(), upload()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 413, 413]);
  expect(replies.find(({ ok }) => !ok).body.message).toMatch('500 MB');
  expect(await readdir(storedFile('media'))).toHaveLength(before.length + 2);

  await uploadPhoto(await signUp(server));
  await bodyOf(user.patch('/me', { photoUrl: large }));
  await upload().expect(201);
});

test('the server will not start with a typed address that would pass for a file', async () => {
  await stopAndRunSql('ALTER TABLE "User" ADD COLUMN "websiteUrl" TEXT');
  expect(await refusalToStart(server.env)).toContain('Rename websiteUrl');
});

test('the server will not start with files in a table that does not hold them', async () => {
  await stopAndRunSql('ALTER TABLE "Rating" ADD COLUMN "photoUrls" TEXT[]');
  expect(await refusalToStart(server.env)).toContain('Rating has files that nothing holds');
});
