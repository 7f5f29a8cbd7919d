// Every query takes a `search`: { origin, radiusKm, traits, minArea, maxPrice, currency, after,
// count }. Results are ordered by (rank, distance, id), and `after` is the last one already seen.
import { BEST_VALUE_DOUBLING_KM, EARTH_RADIUS_KM, toRadians } from '@storage/rules';
import { LISTING_COLUMNS } from '../listing-sql';
import { cellsAround, ringsAround } from './grid';

const DOUBLING_KM = { cheapest: Infinity, best_value: BEST_VALUE_DOUBLING_KM };
// For best value the cheapest spaces are only a guess at the best, so more than a page is read.
const BEST_VALUE_SAMPLE_PAGES = 2;
// Hides the binary noise of subtracting areas with two decimals.
const AREA_TOLERANCE = 1e-9;

const typed = (type) => (value) => ({ type: Array.isArray(value) ? `${type}[]` : type, value });
const [int, float, text, uuid] = ['int', 'float8', 'text', 'uuid'].map(typed);

/**
 * `select` finds each value as `given.name`. That hides them from the planner, which then keeps one
 * plan for all searches. Planning anew would take longer than the search itself.
 */
function statement(given, select) {
  const entries = Object.entries(given);
  const columns = entries.map(([name, { type }], index) => `$${index + 1}::${type} AS ${name}`);
  return {
    text: `SELECT result.* FROM (SELECT ${columns} OFFSET 0) given, LATERAL (${select}) result`,
    values: entries.map(([, { value }]) => value),
  };
}

const valuesOf = ({ origin, traits, minArea, maxPrice, currency, after, count }) => ({
  lat: float(origin.lat),
  lon: float(origin.lon),
  cosine: float(Math.cos(toRadians(origin.lat))),
  traits: int(traits),
  minArea: float(minArea - AREA_TOLERANCE),
  maxPrice: int(maxPrice),
  currency: text(currency),
  afterRank: float(after.rank),
  afterDistance: float(after.distance),
  afterId: uuid(after.id),
  count: int(count),
});

function cellsOf({ origin, radiusKm }) {
  const cells = cellsAround(origin, radiusKm);
  return {
    cells: int(cells.map(({ cell }) => cell)),
    leastKms: float(cells.map(({ leastKm }) => leastKm)),
  };
}

const CELLS = 'unnest(given.cells, given.leastKms) AS near (cell, leastKm)';

const SEARCHABLE = `state = 'active' AND NOT "hostSuspended"`;

const DISTANCE = `
  ${2 * EARTH_RADIUS_KM}::float8 * asin(sqrt(least(1,
    sin(radians("publicLat" - given.lat) / 2) ^ 2 +
    given.cosine * cos(radians("publicLat")) * sin(radians("publicLon" - given.lon) / 2) ^ 2
  )))`;

const PASSES_FILTERS = `
  ${SEARCHABLE} AND (~traits & given.traits) = 0 AND "totalAreaM2" - "takenAreaM2" >= given.minArea`;

const COMES_AFTER = '(rank, distance, id) > (given.afterRank, given.afterDistance, given.afterId)';

/** Reads ring after ring, and stops at the one that fills the page. */
export function closest(search) {
  const rings = ringsAround(search.origin, search.after.distance, search.radiusKm);
  const names = Object.keys(rings[0]);
  const columns = names.map((name) => [name, float(rings.map((ring) => ring[name]))]);
  const isAffordable = 'currency = given.currency AND "pricePerM2Month" <= given.maxPrice';
  return statement(
    { ...valuesOf(search), ...Object.fromEntries(columns) },
    `SELECT hit.* FROM unnest(${names.map((name) => `given.${name}`)}) AS ring (${names}), LATERAL (
      SELECT id, currency, rank, distance
      FROM (VALUES (0::float8), (360), (-360)) AS turn (shift), LATERAL (
        SELECT id, currency, 0::float8 AS rank, ${DISTANCE} AS distance
        FROM "Listing"
        WHERE ring.west + shift < 180 AND ring.east + shift > -180
          AND strip = ANY (ARRAY(SELECT generate_series(ring.firstStrip::int, ring.lastStrip::int)))
          AND "publicLon" BETWEEN ring.west + shift AND ring.east + shift
          AND "publicLat" BETWEEN ring.south AND ring.north
          AND ${PASSES_FILTERS} AND ${search.currency ? isAffordable : true}
        OFFSET 0
      ) space
      WHERE distance > ring.innerKm AND distance <= ring.outerKm AND ${COMES_AFTER}
      ORDER BY distance, id LIMIT given.count
    ) hit
    LIMIT given.count`,
  );
}

/** One cell's matches up to a price, cheapest first. */
const matchesInCell = (priceCeiling) => `
  SELECT id, rank, distance FROM (
    SELECT id, "pricePerM2Month" AS price, ${DISTANCE} AS distance
    FROM "Listing"
    WHERE cell = near.cell AND currency = given.currency
      AND "pricePerM2Month" BETWEEN given.minPrice AND ${priceCeiling} AND ${PASSES_FILTERS}
    ORDER BY "pricePerM2Month" OFFSET 0
  ) space, LATERAL (SELECT price * (1 + distance / given.doublingKm) AS rank) ranked
  WHERE distance <= given.radiusKm AND ${COMES_AFTER}`;

const SAMPLE = `
  SELECT rank FROM ${CELLS}, LATERAL (${matchesInCell('given.maxPrice')}) hit LIMIT given.sampleSize`;

const RANK_TO_BEAT = `
  SELECT coalesce(max(rank), 0) AS rank
  FROM (SELECT rank FROM (${SAMPLE}) sample ORDER BY rank LIMIT given.count) page`;

const PRICE_TO_BEAT =
  'least(given.maxPrice, ceil(toBeat.rank / (1 + near.leastKm / given.doublingKm)))::int';

// A sample from the nearest cells shows a rank that the page can reach. Every cell is then read only
// up to the price that could still beat it.
const LOWEST_RANKED = `
  SELECT page.* FROM (${RANK_TO_BEAT}) toBeat, LATERAL (
    SELECT hit.* FROM ${CELLS}, LATERAL (${matchesInCell(PRICE_TO_BEAT)}) hit
    ORDER BY rank, distance, id LIMIT given.count
  ) page`;

/** Ranks by price × (1 + distance ÷ `doublingKm`), which is the price itself at Infinity. */
function lowestRanked(search, doublingKm) {
  const { radiusKm, maxPrice, after, count } = search;
  const bounds = {
    radiusKm: float(radiusKm),
    doublingKm: float(doublingKm),
    minPrice: int(Math.min(maxPrice, Math.floor(after.rank / (1 + radiusKm / doublingKm)))),
    sampleSize: int(count * (doublingKm === Infinity ? 1 : BEST_VALUE_SAMPLE_PAGES)),
  };
  return statement({ ...valuesOf(search), ...cellsOf(search), ...bounds }, LOWEST_RANKED);
}

/** The first currency code after `previous`, other than `skipped`, in the cells of the search. */
export function nextCurrency(search, previous, skipped) {
  const firstInCell = (range) => `(
    SELECT currency FROM "Listing" WHERE cell = near.cell AND ${SEARCHABLE} AND ${range}
    ORDER BY currency LIMIT 1
  )`;
  const below = firstInCell('currency > given.previous AND currency < given.skipped');
  const above = firstInCell('currency > greatest(given.previous, given.skipped)');
  return statement(
    { ...cellsOf(search), previous: text(previous), skipped: text(skipped) },
    `SELECT min(least(${below}, ${above})) AS currency FROM ${CELLS}`,
  );
}

export const cellsWithSpaces = (cells) =>
  statement(
    { cells: int(cells) },
    `SELECT cell FROM unnest(given.cells) AS near (cell),
      LATERAL (SELECT FROM "Listing" WHERE cell = near.cell AND ${SEARCHABLE} LIMIT 1) space`,
  );

/** Adds what the presenter needs to the rows of `hits`. */
export const withListings = (hits) => `
  SELECT hit.rank, hit.distance, found.*
  FROM (SELECT * FROM (${hits}) hit ORDER BY rank, distance, id) hit, LATERAL (
    SELECT ${LISTING_COLUMNS}
    FROM "Listing" listing JOIN "User" host ON host.id = listing."hostId"
    WHERE listing.id = hit.id OFFSET 0
  ) found
  ORDER BY hit.rank, hit.distance, hit.id`;

export function pageStatement(sort, search) {
  const hits = sort === 'closest' ? closest(search) : lowestRanked(search, DOUBLING_KM[sort]);
  return { text: withListings(hits.text), values: hits.values };
}
