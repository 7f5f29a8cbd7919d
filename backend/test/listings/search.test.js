import { LISTING_SORTS, snapPoint } from '@storage/rules';
import { makeHost, publishListing, signUp, updateAsSupport } from '../support/actors';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

let server;
let host;
let tenant;

beforeAll(async () => {
  server = await startServer();
  [host, tenant] = await Promise.all([makeHost(server), signUp(server)]);
});
afterAll(() => server.stop());

const search = (query) => bodyOf(tenant.get('/listings').query(query));
const titles = async (query) => (await search(query)).items.map(({ title }) => title);
const north = ({ lat, lon }, km) => ({ lat: lat + km / 111.2, lon });

test.each(LISTING_SORTS)('%s: nothing nearby is an empty page', async (sort) => {
  const page = await search({ lat: 0, lon: 0, sort });
  expect(page).toEqual({ items: [], nextCursor: null, currency: null });
});

test('the three sorts, within 10 km unless the radius is widened', async () => {
  const here = { lat: 10, lon: 10 };
  for (const [title, km, pricePerM2Month] of [
    ['near', 1, 1500],
    ['fair', 3, 1000],
    ['cheap', 9, 900],
    ['far', 11, 100],
  ]) {
    await publishListing(host, { title, pricePerM2Month, ...north(here, km) });
  }
  expect(await titles({ ...here, sort: 'closest' })).toEqual(['near', 'fair', 'cheap']);
  expect(await titles({ ...here, sort: 'cheapest' })).toEqual(['cheap', 'fair', 'near']);
  expect(await titles({ ...here, sort: 'best_value' })).toEqual(['fair', 'cheap', 'near']);
  expect(await titles({ ...here, radiusKm: 50 })).toContain('far');
});

test('the commonest currency nearby comes first, and max price is in it', async () => {
  const here = { lat: 20, lon: 20 };
  for (const [title, km, pricePerM2Month, currency] of [
    ['francs', 1, 2000, 'CHF'],
    ['yen', 0, 80, 'JPY'],
    ['euros', 3, 500, 'EUR'],
    ['fewer francs', 4, 1500, 'CHF'],
  ]) {
    await publishListing(host, { title, pricePerM2Month, currency, ...north(here, km) });
  }
  const cheapest = { ...here, sort: 'cheapest' };
  expect((await search(cheapest)).currency).toBe('CHF');
  expect(await titles(cheapest)).toEqual(['fewer francs', 'francs', 'euros', 'yen']);
  expect(await titles({ ...cheapest, maxPrice: 1500 })).toEqual(['fewer francs']);
  expect(await search({ ...here, maxPrice: 1 })).toMatchObject({ items: [], currency: 'CHF' });
});

test.each(LISTING_SORTS)('%s reaches across the antimeridian', async (sort) => {
  const { id } = await publishListing(host, { lat: -16.8, lon: -179.99 });
  const { items } = await search({ lat: -16.8, lon: 179.99, sort });
  expect(Math.round(items.find((item) => item.id === id).distanceKm)).toBe(2);
});

test("tenants see that a pin is approximate, as a large town's centre always is", async () => {
  const { lat, lon } = await bodyOf(host.get('/geocode?q=Lisbon'));
  const centre = { lat, lon };
  const { id } = await publishListing(host, { ...centre, isPinApproximate: false });
  await publishListing(host, { ...north(centre, 1), isPinApproximate: true });
  await publishListing(host, north(centre, 2));
  const flags = async () => (await search(centre)).items.map((item) => item.isPinApproximate);
  expect(await flags()).toEqual([true, true, false]);
  await host.patch(`/listings/${id}`, north(centre, 0.3)).expect(200);
  expect(await flags()).toEqual([false, true, false]);
});

test('no search tells two points of one square apart', async () => {
  const middle = snapPoint({ lat: 30, lon: 30 });
  await publishListing(host, north(middle, 0.14));
  await publishListing(host, north(middle, -0.14));
  const { items } = await search({ ...north(middle, 1), radiusKm: 1.01 });
  expect(items).toMatchObject(Array(2).fill({ ...middle, distanceKm: 1, isExactLocation: false }));
  expect(JSON.stringify(items)).not.toContain('Torstraße');
  expect(await titles({ ...north(middle, 1), radiusKm: 0.99 })).toEqual([]);
});

test.each([
  ['suspended', 40, { status: 'suspended' }, { status: 'active' }],
  ['id_not_verified', 42, { idStatus: 'failed' }, { idStatus: 'verified' }],
])("%s hides a host's spaces at once, until they are reinstated", async (code, lat, loss, cure) => {
  const here = { lat, lon: 40 };
  const owner = await makeHost(server);
  const { id } = await publishListing(owner, here);
  await updateAsSupport(owner, loss);
  for (const sort of LISTING_SORTS) expect(await titles({ ...here, sort })).toEqual([]);
  expect((await owner.post(`/listings/${id}/publish`).expect(403)).body.code).toBe(code);
  await updateAsSupport(owner, cure);
  expect(await titles(here)).toHaveLength(1);
});

test('search follows edits, pauses and a deleted account', async () => {
  const [here, there] = [north({ lat: 45, lon: 45 }, 0), north({ lat: 45, lon: 45 }, 99)];
  const owner = await makeHost(server);
  const path = `/listings/${(await publishListing(owner, here)).id}`;
  await owner.patch(path, { ...there, type: 'office' }).expect(200);
  expect(await titles(here)).toEqual([]);
  expect(await titles({ ...there, type: 'office', facilities: 'lock,dry' })).toHaveLength(1);
  expect(await titles({ ...there, type: 'office', 'facilities[]': ['lock', 'dry'] })).toHaveLength(
    1,
  );
  await owner.post(`${path}/pause`).expect(200);
  expect(await titles(there)).toEqual([]);
  await owner.post(`${path}/publish`).expect(200);
  await bodyOf(owner.delete('/me'));
  expect(await titles(there)).toEqual([]);
});

test('a new neighbour in another currency does not disturb the later pages', async () => {
  const here = { lat: 50, lon: 50 };
  for (const price of [1, 2, 3]) {
    await publishListing(host, { title: `€${price}`, pricePerM2Month: price, ...north(here, 2) });
  }
  const query = { ...here, sort: 'cheapest', limit: 2 };
  const { nextCursor: cursor } = await search(query);
  await publishListing(host, { title: 'francs', currency: 'CHF', ...here });
  expect(await titles({ ...query, cursor })).toEqual(['€3', 'francs']);
  await tenant
    .get('/listings')
    .query({ ...query, cursor, sort: 'closest' })
    .expect(400);
});

test.each([
  { lat: 91, lon: 'east' },
  { lat: '', radiusKm: 50.1 },
  { maxPrice: 1.5, minArea: -1, type: 'cave', facilities: 'lock,pool', sort: 'best', limit: 101 },
  { cursor: 'nonsense' },
])('%j is refused by name', async (bad) => {
  const { body } = await tenant
    .get('/listings')
    .query({ lat: 0, lon: 0, ...bad })
    .expect(400);
  const named = Object.keys(body.fields).filter((path) => !path.includes('.'));
  expect(named.sort()).toEqual(Object.keys(bad).sort());
});
