import { DAY_MS, distanceKm } from '@storage/rules';
import { makeHost, makeTenant, publishListing } from '../support/actors';
import { dealIn, notificationTypes } from '../support/bookings';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

const EXACT = { address: 'Torstraße 1, Berlin', lat: 52.52, lon: 13.405, isExactLocation: true };

let server;
let host;
let tenant;
let listing;
let path;

beforeAll(async () => {
  server = await startServer();
  [host, tenant] = await Promise.all([makeHost(server), makeTenant(server)]);
});
beforeEach(async () => {
  listing = await publishListing(host);
  path = `/listings/${listing.id}`;
});
afterAll(() => server.stop());

async function request(areaM2) {
  const startDate = new Date(Date.now() + 2 * DAY_MS).toISOString().slice(0, 10);
  const fields = { listingId: listing.id, areaM2, startDate, declaredValue: 10_000 };
  return `/bookings/${(await bodyOf(tenant.post('/bookings', fields))).id}`;
}

async function expectOnlyTheTown(client) {
  const seen = await bodyOf(client.get(path));
  expect(seen).toMatchObject({ address: 'Berlin', isExactLocation: false });
  expect(JSON.stringify(seen)).not.toMatch(/Torstraße|payoutReady|missing/);
  expect(distanceKm(seen, EXACT)).toBeGreaterThan(0);
  expect(distanceKm(seen, EXACT)).toBeLessThan(0.22);
}

test('the exact address shows to a tenant only while the booking runs', async () => {
  const booking = await request(2);
  await expectOnlyTheTown(tenant);
  await host.post(`${booking}/accept`).expect(200);
  expect(await bodyOf(tenant.get(path))).toMatchObject({ ...EXACT, freeAreaM2: 8 });
  await expectOnlyTheTown(await makeTenant(server));
  await tenant.post(`${booking}/cancel`).expect(200);
  await expectOnlyTheTown(tenant);
});

test('deleting declines requests, and a running booking still sees the listing', async () => {
  const [running, waiting] = [await request(2), await request(3)];
  await host.post(`${running}/accept`).expect(200);
  await host.post(`${path}/pause`).expect(200);
  expect(await bodyOf(tenant.get(path))).toMatchObject({ ...EXACT, state: 'paused' });

  await host.delete(path).expect(200);
  expect((await tenant.get(waiting)).body.state).toBe('declined');
  expect((await tenant.get(running)).body.state).toBe('accepted');
  expect(await bodyOf(tenant.get(path))).toMatchObject({ ...EXACT, state: 'deleted' });
  await tenant.post(`${running}/cancel`).expect(200);
  await tenant.get(path).expect(404);
});

test("pausing a space doesn't let its host take away a tenant's access", async () => {
  const booking = await request(2);
  await host.post(`${path}/pause`).expect(200);
  await host.patch(path, { accessHours: [] }).expect(400);

  await host.post(`${booking}/accept`).expect(200);
  const { body } = await host.patch(path, { address: '', accessHours: [] }).expect(400);
  expect(Object.keys(body.fields)).toEqual(['address', 'accessHours']);
  expect(await bodyOf(tenant.get(path))).toMatchObject({
    ...EXACT,
    accessHours: listing.accessHours,
  });
});

describe("a host's edit", () => {
  const MONDAY = { weekday: 1, from: '07:00', to: '08:00' };
  const FRIDAY = { weekday: 5, from: '07:00', to: '08:00' };
  const changesToldIn = async (deal) =>
    (await notificationTypes(deal.tenant, deal.id)).filter((type) => type.endsWith('_changed'));

  test.each([
    [{ address: 'Torstraße 9, Berlin' }, 'address_changed', []],
    [{ lat: 52.53, lon: 13.405 }, 'address_changed', []],
    [{ accessHours: [MONDAY] }, 'access_hours_changed', ['access_hours_changed']],
  ])('of %j is told to each tenant who can see it', async (changes, type, toRequester) => {
    const deals = [];
    for (const state of ['requested', 'active', 'cancelled']) {
      deals.push(await dealIn(server, state, { host, listing }));
    }
    deals.push(await dealIn(server, 'accepted', { host }));
    await host.patch(path, changes).expect(200);
    expect(await Promise.all(deals.map(changesToldIn))).toEqual([toRequester, [type], [], []]);
  });

  test('tells nobody if it is refused, or leaves the address and hours as they were', async () => {
    await host.patch(path, { accessHours: [MONDAY, FRIDAY] }).expect(200);
    const deal = await dealIn(server, 'accepted', { host, listing });
    const { address, lat, lon } = EXACT;
    const same = { address: ` ${address} `, lat, lon, accessHours: [FRIDAY, MONDAY] };
    await host.patch(path, { ...same, title: 'Very dry garage' }).expect(200);
    await host.patch(path, { address: 'Torstraße 9, Berlin', totalAreaM2: 1 }).expect(400);
    expect(await changesToldIn(deal)).toEqual([]);
  });
});

test('the total can go down to what is taken, and search sees the free area', async () => {
  await host.post(`${await request(4)}/accept`).expect(200);
  const { body } = await host.patch(path, { totalAreaM2: 3.99 }).expect(400);
  expect(body.fields.totalAreaM2.code).toBe('below_taken');
  expect((await host.patch(path, { totalAreaM2: 4 })).body.freeAreaM2).toBe(0);

  await host.patch(path, { totalAreaM2: 4.6 }).expect(200);
  const isFound = async (minArea) => {
    const query = { lat: EXACT.lat, lon: EXACT.lon, minArea };
    const { items } = await bodyOf(tenant.get('/listings').query(query));
    return items.some(({ id }) => id === listing.id);
  };
  expect([await isFound(0.6), await isFound(0.61)]).toEqual([true, false]);
});

test.each([0, 2, 5, 10, 20])('of an accept and a shrink %d ms apart, one wins', async (delay) => {
  const booking = await request(6);
  const [accept, shrink] = await Promise.all([
    host.post(`${booking}/accept`),
    new Promise((resolve) => setTimeout(resolve, delay)).then(() =>
      host.patch(path, { totalAreaM2: 5 }),
    ),
  ]);
  const { freeAreaM2 } = await bodyOf(host.get(path));
  expect([
    [200, 400, 4],
    [409, 200, 5],
  ]).toContainEqual([accept.status, shrink.status, freeAreaM2]);
});
