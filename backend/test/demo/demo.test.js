import { readdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { BOOKING_STATES } from '@storage/rules';
import { brokenInvariants, serverNow } from '../support/bookings';
import { bodyOf, clientFor } from '../support/client';
import { startServer } from '../support/server';

const DEMO_ENTRY = 'dist/demo/main.js';
// The spaces' pictures and thumbnails come to 144 files, so by now the bookings are under way.
const FILES_MID_HISTORY = 164;

jest.setTimeout(240_000);

const listOf = async (client, route, query) =>
  (await bodyOf(client.get(route).query({ limit: 100, ...query }))).items;

async function visit(server) {
  const { demo } = await bodyOf(clientFor(server).get('/config'));
  const visitor = { cities: demo.cities };
  for (const { role, email, password } of demo.accounts) {
    const session = await bodyOf(clientFor(server).post('/auth/login', { email, password }));
    visitor[role] = { ...clientFor(server, session.accessToken), user: session.user };
  }
  return visitor;
}

async function expectWholeDemo(server) {
  const { tenant, host, cities } = await visit(server);
  const bookings = await listOf(tenant, '/bookings');
  expect(bookings.map(({ state }) => state).sort()).toEqual([...BOOKING_STATES].sort());
  expect(bookings.every(({ hostId }) => hostId === host.user.id)).toBe(true);
  expect(Object.fromEntries(bookings.map((booking) => [booking.state, booking]))).toMatchObject({
    accepted: { proposal: { proposedBy: 'host', visitAt: expect.any(String) } },
    active: {
      terms: [{ areaM2: 5 }, { areaM2: 6 }],
      payments: [{ amount: 6000 }, { amount: 7200 }],
    },
    ending: { proposal: { proposedBy: 'tenant', preview: { after: { state: 'active' } } } },
  });
  expect(await listOf(tenant, '/claims')).toMatchObject([
    { status: 'open', amount: 38_000, nextStep: { actor: 'tenant' } },
    { status: 'approved', amount: 90_000, approvedAmount: 62_000, paidAmount: 62_000 },
  ]);
  expect(await listOf(tenant, '/items')).toHaveLength(8);
  const [thread] = await listOf(tenant, '/threads');
  expect(await listOf(tenant, `/threads/${thread.id}/messages`)).toHaveLength(4);
  expect(host.user).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  for (const { lat, lon } of cities) {
    expect(await listOf(tenant, '/listings', { lat, lon })).toHaveLength(12);
  }
  expect(await brokenInvariants(server)).toEqual([]);
}

describe('the demo', () => {
  let server;
  beforeAll(async () => {
    server = await startServer({ entry: DEMO_ENTRY, env: { SANDBOX: '' } });
  });
  afterAll(() => server?.stop());

  test('has a booking in each state, claims, ratings, a chat and spaces in each city', () =>
    expectWholeDemo(server));

  test('prints the address and the sign-ins, and ends its history at the real time', async () => {
    expect(Math.abs((await serverNow(server)) - Date.now())).toBeLessThan(5000);
    expect(server.logs()).toContain(server.url);
    expect(server.logs()).toMatch(/tenant@demo\.example +demo-password/);
  });

  test('marks every space and host as demo, and serves their pictures', async () => {
    const { tenant, cities } = await visit(server);
    const currencies = [];
    for (const { lat, lon } of cities) {
      const spaces = await listOf(tenant, '/listings', { lat, lon });
      currencies.push(spaces[0].currency);
      for (const { id } of spaces) {
        const space = await bodyOf(tenant.get(`/listings/${id}`));
        expect(space.description).toContain('demo listing');
        expect(space.host.displayName).toContain('(demo)');
        expect((await tenant.get(space.mediaUrls[0])).type).toBe('image/jpeg');
      }
    }
    expect(currencies).toEqual(['EUR', 'GBP', 'JPY']);
  });

  test("is added once, and keeps a visitor's changes over a restart", async () => {
    const { tenant } = await visit(server);
    await bodyOf(tenant.patch('/me', { displayName: 'Visitor' }));
    await server.restart({ signal: 'SIGINT' });
    expect((await visit(server)).tenant.user.displayName).toBe('Visitor');
    await expectWholeDemo(server);
  });
});

test('the plain server has no demo, and a seed that was killed is completed', async () => {
  // Not the shared server, which this would use up.
  const server = await startServer({ entry: 'dist/main.js' });
  const storedFiles = () =>
    readdirSync(path.join(server.dataDir, 'media'), { recursive: true }).filter((name) =>
      name.endsWith('.jpg'),
    );
  try {
    expect((await bodyOf(clientFor(server).get('/config'))).demo).toBeNull();
    await server.kill('SIGTERM');

    server.entry = DEMO_ENTRY;
    const outcome = server.start().then(
      () => 'finished',
      () => 'killed',
    );
    while (server.child.exitCode === null && storedFiles().length < FILES_MID_HISTORY) {
      await sleep(10);
    }
    await server.kill('SIGKILL');
    expect(await outcome).toBe('killed');

    await server.start();
    await expectWholeDemo(server);
  } finally {
    await server.stop();
  }
});
