// Today's server on the first release's data. The tests share it, and the last one moves the clock.
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BOOKING_STATES, thumbnailUrl } from '@storage/rules';
import laterOrders from '../fixtures/first-release/later-orders.json';
import replies from '../fixtures/first-release/replies.json';
import story from '../fixtures/first-release/story.json';
import { moveClock, PASSWORD, supportClient } from '../support/actors';
import { brokenInvariants, ledgerOf, skipHours } from '../support/bookings';
import { bodyOf, clientFor } from '../support/client';
import { createDatabase, runSql, TEST_DATABASE_URL } from '../support/database';
import * as release from '../support/first-release';
import { startServer } from '../support/server';

const ORDERS_SINCE_UPGRADE = `
  SELECT e.key, e."bookingId", e.kind, e.amount::int, e.succeeded
  FROM "SandboxLedgerEntry" e LEFT JOIN "Transfer" t ON t.key::text = e.key
  WHERE t.id IS NULL OR t."createdAt" > '${story.now}'`;

const clients = {};
let dataDir, database, server;

function sql(input) {
  if (database) return runSql(database.url, input);
  const program = [require.resolve('../support/embedded-sql'), path.join(dataDir, 'database')];
  return JSON.parse(execFileSync(process.execPath, ['--liftoff-only', ...program], { input }));
}

beforeAll(async () => {
  dataDir = await mkdtemp(path.join(tmpdir(), 'storage-upgrade-'));
  database = TEST_DATABASE_URL ? await createDatabase() : undefined;
  release.copyStoredFiles(dataDir);
  await sql(release.releasedDatabase());
  server = await startServer({ env: { DATA_DIR: dataDir, DATABASE_URL: database?.url } });
  clients.support = supportClient(server);
  for (const [name, refreshToken] of Object.entries(story.refreshTokens)) {
    const { accessToken } = await bodyOf(clientFor(server).post('/auth/refresh', { refreshToken }));
    clients[name] = clientFor(server, accessToken);
  }
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
  await rm(dataDir, { recursive: true });
});

test('the released migrations are unchanged', () => {
  for (const [name, digest] of Object.entries(story.migrations)) {
    expect([name, hash('sha256', release.readMigration(name))]).toEqual([name, digest]);
  }
});

test('every reply still has its released fields and values, in every booking state', async () => {
  const losses = [];
  for (const { as, path: route, reply } of replies) {
    losses.push(...release.findLosses(reply, await bodyOf(clients[as].get(route)), route));
  }
  // While a booking is ending, a renewal now waits until its first day is over.
  expect(losses).toEqual(
    [story.bookings.ending, story.bookings.sentBack].map(
      (id) => `/bookings/${id}.nextCharge.date was "2090-03-20" and is "2090-03-21"`,
    ),
  );
  expect(replies.map(({ reply }) => reply.state)).toEqual(expect.arrayContaining(BOOKING_STATES));
  expect(await brokenInvariants(server)).toEqual([]);
});

test('a booking gains its terms and its count of send-backs', async () => {
  const read = (name) => bodyOf(clients.support.get(`/support/bookings/${story.bookings[name]}`));
  const { terms, sendBacks, areaM2, endDate, hostAcceptedAt } = await read('sentBack');
  expect(terms).toMatchObject([
    { areaM2, proposedBy: 'tenant', acceptedBy: 'host', effectiveAt: hostAcceptedAt },
    { areaM2, endDate, acceptedBy: null },
  ]);
  expect(sendBacks).toBe(1);
  expect(await read('requested')).toMatchObject({ terms: [], sendBacks: 0, proposal: null });
});

test('a released decision has its time and amount, which appeals and corrections need', async () => {
  const claim = await bodyOf(clients.support.get(`/support/claims/${story.claims.approved}`));
  const decision = { type: 'approved', at: claim.decidedAt, amount: claim.approvedAmount };
  expect(claim.timeline.at(-1)).toMatchObject(decision);
  expect(claim).toMatchObject({ paidAmount: 0, owedAmount: claim.approvedAmount, lines: [] });
  await clients.support.get(`/support/claims/${claim.id}/document`).expect(200);
});

test('the unapproved claim of an account that was deleted earlier is erased', async () => {
  const route = `/support/claims/${story.claims.ofDeletedTenant}`;
  const erased = { amount: 5000, description: '', photoUrls: [] };
  expect(await bodyOf(clients.support.get(route))).toMatchObject(erased);
  expect((await clients.support.get(`${route}/document`)).text).toContain('Erased with');
});

test('a password still signs in', async () => {
  const credentials = { email: 'tess@example.com', password: PASSWORD };
  const { user } = await bodyOf(clientFor(server).post('/auth/login', credentials));
  expect(user.displayName).toBe('Tess');
});

test.each(story.commands)('the key "$key" is still known', async ({ as, key, id, ...call }) => {
  const send = (body) => clients[as].post(call.path, body).set('Idempotency-Key', key);
  expect((await bodyOf(send(call.body))).id).toBe(id);

  const sum = ['pricePerM2Month', 'declaredValue', 'amount'].find((field) => field in call.body);
  expect(await send({ ...call.body, [sum]: 700 })).toMatchObject({ status: 409, body: { id } });
});

test('files are served to their owners at the same URLs', async () => {
  const dueForRemoval = ['deleted item', "deleted tenant's claim"];
  const kept = Object.entries(story.media).filter(([name]) => !dueForRemoval.includes(name));
  for (const [name, { url, owner }] of kept) {
    for (const file of [url, thumbnailUrl(url)]) {
      const { body } = await (clients[owner] ?? clients.support).get(file);
      expect([name, body]).toEqual([name, release.readStoredFile(file)]);
    }
  }
});

test('the order that had no answer is settled, and charged once', async () => {
  const id = story.bookings.unanswered;
  await skipHours(server, 1);
  expect(await bodyOf(clients.lou.get(`/bookings/${id}`))).toMatchObject({
    state: 'accepted',
    payments: [{ status: 'paid' }],
  });
  expect(await ledgerOf(server, id)).toEqual([{ kind: 'charge', amount: 3003, currency: 'JPY' }]);
});

test('billing goes on under the very keys that the release would have used', async () => {
  await moveClock(server, story.billedUntil);
  expect(await brokenInvariants(server)).toEqual([]);
  await clients.support.get(story.media["deleted tenant's claim"].url).expect(404);
  await server.kill('SIGTERM');

  const orders = await sql(ORDERS_SINCE_UPGRADE);
  expect(orders).toEqual(expect.arrayContaining(laterOrders.filter(({ succeeded }) => succeeded)));
  // The release repeated a failed payout more often.
  expect(laterOrders).toEqual(expect.arrayContaining(orders));
});
