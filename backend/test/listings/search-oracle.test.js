import {
  bestValueScore,
  commonestCurrency,
  distanceKm,
  FACILITIES,
  LISTING_SORTS,
  snapPoint,
  SPACE_TYPES,
  toRadians,
} from '@storage/rules';
import fc from 'fast-check';
import { makeHost, publishListing, signUp, uploadPhoto } from '../support/actors';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

const SEED = Number(process.env.SEED ?? 1);
const SPACES_PER_PLACE = 120;
const SEARCHES_PER_PLACE = 45;
const PLACES = {
  'in a city': { lat: 47.56, lon: 7.59 },
  'on the antimeridian': { lat: -16.8, lon: 180 },
  'near the North Pole': { lat: 89.9, lon: 20 },
  'on the South Pole': { lat: -90, lon: 0 },
};

let server;
let host;
let tenant;
let mediaUrls;

beforeAll(async () => {
  server = await startServer();
  [host, tenant] = await Promise.all([makeHost(server), signUp(server)]);
  mediaUrls = [await uploadPhoto(host)];
});
afterAll(() => server.stop());

const sample = (arbitrary, numRuns) =>
  fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });
const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });

/** Most points are close to the centre, so that some share a square and tie on distance. */
function pointsAround(centre) {
  const share = fc.integer({ min: -1e6, max: 1e6 }).map((value) => value / 1e6);
  return fc.tuple(share, share, fc.constantFrom(0.003, 0.05, 0.1, 0.5)).map(([up, right, span]) => {
    const lat = 90 - Math.abs(90 - Math.abs(centre.lat + up * span));
    const lonSpan = Math.min(180, span / Math.cos(toRadians(lat)));
    const lon = ((centre.lon + right * lonSpan + 540) % 360) - 180;
    return { lat: lat * Math.sign(centre.lat), lon };
  });
}

const spacesAround = (centre) =>
  fc.record({
    point: pointsAround(centre),
    type: fc.constantFrom(...SPACE_TYPES.slice(-3)),
    facilities: fc.subarray(FACILITIES),
    totalAreaM2: fc.integer({ min: 1, max: 20 }),
    pricePerM2Month: fc.integer({ min: 5, max: 25 }).map((whole) => whole * 100),
    currency: fc.constantFrom('EUR', 'EUR', 'EUR', 'EUR', 'CHF', 'USD'),
  });

const searchesAround = (centre) =>
  fc.record({
    point: pointsAround(centre),
    sort: fc.constantFrom(...LISTING_SORTS),
    radiusKm: fc.constantFrom(0.5, 4, 10, 25, 50, 50),
    limit: fc.constantFrom(3, 7, 20, 100),
    maxPrice: sometimes(fc.integer({ min: 400, max: 2600 })),
    minArea: sometimes(fc.integer({ min: 1, max: 20 })),
    type: sometimes(fc.constantFrom(...SPACE_TYPES.slice(-3))),
    facilities: sometimes(fc.subarray(FACILITIES, { minLength: 1, maxLength: 2 })),
  });

const orderedBy = (spaces, keysOf) =>
  [...spaces].sort((a, b) => {
    const [left, right] = [a, b].map((space) => [...keysOf(space), space.km, space.id]);
    const differing = left.findIndex((key, index) => key !== right[index]);
    return left[differing] < right[differing] ? -1 : 1;
  });

/** The rules of search, applied to every space in turn. */
function bruteForce(spaces, { point, radiusKm, sort, maxPrice, minArea, type, facilities }) {
  const measured = spaces.map((space) => ({ ...space, km: distanceKm(point, snapPoint(space)) }));
  const nearby = orderedBy(measured, () => []).filter(({ km }) => km <= radiusKm);
  const currency = commonestCurrency(nearby);
  const matches = nearby.filter(
    (space) =>
      (!maxPrice || (space.currency === currency && space.pricePerM2Month <= maxPrice)) &&
      (!minArea || space.freeAreaM2 >= minArea) &&
      (!type || space.type === type) &&
      (facilities ?? []).every((facility) => space.facilities.includes(facility)),
  );
  const byCurrency = (space) => (space.currency === currency ? '' : space.currency);
  const keysOf = {
    closest: () => [],
    cheapest: (space) => [byCurrency(space), space.pricePerM2Month],
    best_value: (space) => [byCurrency(space), bestValueScore(space.pricePerM2Month, space.km)],
  };
  return { currency, ids: orderedBy(matches, keysOf[sort]).map(({ id }) => id) };
}

async function readAllPages({ point, ...query }) {
  const ids = [];
  let page = {};
  do {
    const cursor = page.nextCursor;
    page = await bodyOf(tenant.get('/listings').query({ ...point, ...query, cursor }));
    if (page.nextCursor) expect(page.items).toHaveLength(query.limit);
    ids.push(...page.items.map(({ id }) => id));
  } while (page.nextCursor && ids.length <= SPACES_PER_PLACE);
  return { currency: page.currency, ids };
}

test.each(Object.entries(PLACES))('search agrees with brute force %s', async (_, centre) => {
  const spaces = [];
  for (const { point, ...fields } of sample(spacesAround(centre), SPACES_PER_PLACE)) {
    spaces.push(await publishListing(host, { ...point, ...fields, mediaUrls }));
  }
  let pagedSearches = 0;
  for (const search of sample(searchesAround(centre), SEARCHES_PER_PLACE)) {
    const expected = bruteForce(spaces, search);
    expect({ search, ...(await readAllPages(search)) }).toEqual({ search, ...expected });
    if (expected.ids.length > search.limit) pagedSearches += 1;
  }
  expect(pagedSearches).toBeGreaterThan(5);
});
