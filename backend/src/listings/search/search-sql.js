// Every query takes a `search`: { origin, radiusKm, traits, minArea, maxPrice, currency, after,
// count }. Results are ordered by (rank, distance, id), and `after` is the last one already seen.
import { Prisma } from '../../../generated/prisma';
import { BEST_VALUE_DOUBLING_KM, EARTH_RADIUS_KM, toRadians } from '@storage/rules';
import { LISTING_COLUMNS } from '../listing-sql';
import { cellsAround, ringsAround } from './grid';

const { raw, sql } = Prisma;

const DOUBLING_KM = { cheapest: Infinity, best_value: BEST_VALUE_DOUBLING_KM };
// For best value the cheapest spaces are only a guess at the best, so a few pages of them are read.
const BEST_VALUE_SAMPLE_PAGES = 4;
// Hides the binary noise of subtracting areas with two decimals.
const AREA_TOLERANCE = 1e-9;

// The subquery hides the value from the planner, which then keeps one plan for all searches.
// Planning anew would take longer than the search itself.
const given = (type) => (value) => sql`(SELECT ${value}::${raw(type)})`;
const [int, float, text, uuid] = ['int', 'float8', 'text', 'uuid'].map(given);
const column = (rows, name, type) => given(`${type}[]`)(rows.map((row) => row[name]));

const SEARCHABLE = raw(`state = 'active' AND NOT "hostSuspended"`);

const distanceFrom = ({ lat, lon }) => sql`
  ${raw(`${2 * EARTH_RADIUS_KM}::float8`)} * asin(sqrt(least(1,
    sin(radians("publicLat" - ${float(lat)}) / 2) ^ 2 +
    ${float(Math.cos(toRadians(lat)))} * cos(radians("publicLat"))
      * sin(radians("publicLon" - ${float(lon)}) / 2) ^ 2
  )))`;

const passesFilters = ({ traits, minArea }) => sql`
  ${SEARCHABLE} AND (~traits & ${int(traits)}) = 0
  AND "totalAreaM2" - "takenAreaM2" >= ${float(minArea - AREA_TOLERANCE)}`;

const comesAfter = ({ rank, distance, id }) =>
  sql`(rank, distance, id) > (${float(rank)}, ${float(distance)}, ${uuid(id)})`;

const cellsOf = ({ origin, radiusKm }) => {
  const cells = cellsAround(origin, radiusKm);
  return sql`unnest(${column(cells, 'cell', 'int')}, ${column(cells, 'leastKm', 'float8')})
    AS near (cell, "leastKm")`;
};

/** Reads ring after ring, and stops at the one that fills the page. */
export function closest(search) {
  const { origin, radiusKm, currency, maxPrice, after, count } = search;
  const rings = ringsAround(origin, after.distance, radiusKm);
  const ring = (name, type = 'float8') => column(rings, name, type);
  const isAffordable = currency
    ? sql`AND currency = ${text(currency)} AND "pricePerM2Month" <= ${int(maxPrice)}`
    : Prisma.empty;
  return sql`
    SELECT hit.*
    FROM unnest(
      ${ring('innerKm')}, ${ring('outerKm')}, ${ring('south')}, ${ring('north')},
      ${ring('west')}, ${ring('east')}, ${ring('firstStrip', 'int')}, ${ring('lastStrip', 'int')}
    ) AS ring ("innerKm", "outerKm", south, north, west, east, "firstStrip", "lastStrip"),
    LATERAL (
      SELECT id, currency, rank, distance
      FROM (VALUES (0::float8), (360), (-360)) AS turn (shift), LATERAL (
        SELECT id, currency, 0::float8 AS rank, ${distanceFrom(origin)} AS distance
        FROM "Listing"
        WHERE west + shift < 180 AND east + shift > -180
          AND strip = ANY (ARRAY(SELECT generate_series("firstStrip", "lastStrip")))
          AND "publicLon" BETWEEN west + shift AND east + shift
          AND "publicLat" BETWEEN south AND north
          AND ${passesFilters(search)} ${isAffordable}
        OFFSET 0
      ) space
      WHERE distance > "innerKm" AND distance <= "outerKm" AND ${comesAfter(after)}
      ORDER BY distance, id LIMIT ${int(count)}
    ) hit
    LIMIT ${int(count)}`;
}

/** One cell's matches up to a price, cheapest first. */
function matchesInCell(search, doublingKm, priceCeiling) {
  const { origin, radiusKm, currency, after } = search;
  const priceFloor = Math.min(
    search.maxPrice,
    Math.floor(after.rank / (1 + radiusKm / doublingKm)),
  );
  return sql`
    SELECT id, rank, distance FROM (
      SELECT id, "pricePerM2Month" AS price, ${distanceFrom(origin)} AS distance
      FROM "Listing"
      WHERE cell = near.cell AND currency = ${text(currency)}
        AND "pricePerM2Month" BETWEEN ${int(priceFloor)} AND ${priceCeiling}
        AND ${passesFilters(search)}
      ORDER BY "pricePerM2Month" OFFSET 0
    ) space, LATERAL (SELECT price * (1 + distance / ${float(doublingKm)}) AS rank) ranked
    WHERE distance <= ${float(radiusKm)} AND ${comesAfter(after)}`;
}

/**
 * Ranks by price × (1 + distance ÷ `doublingKm`), which is the price itself at Infinity.
 * A sample from the nearest cells shows a rank that a full page can reach. Every cell is then read
 * only up to the price that could still beat it. A sample that runs short is already everything.
 */
function lowestRanked(search, doublingKm) {
  const { maxPrice, count } = search;
  const sampleSize = int(count * (doublingKm === Infinity ? 1 : BEST_VALUE_SAMPLE_PAGES));
  const priceToBeat = sql`least(${int(maxPrice)}, ceil(
    (SELECT rank FROM sample ORDER BY rank OFFSET ${int(count - 1)} LIMIT 1)
    / (1 + "leastKm" / ${float(doublingKm)})
  ))::int`;
  const cells = cellsOf(search);
  return sql`
    WITH sample AS MATERIALIZED (
      SELECT hit.* FROM ${cells}, LATERAL (${matchesInCell(search, doublingKm, int(maxPrice))}) hit
      LIMIT ${sampleSize}
    )
    SELECT * FROM sample WHERE (SELECT count(*) FROM sample) < ${sampleSize}
    UNION ALL
    SELECT hit.* FROM ${cells}, LATERAL (${matchesInCell(search, doublingKm, priceToBeat)}) hit
    WHERE (SELECT count(*) FROM sample) = ${sampleSize}
    ORDER BY rank, distance, id LIMIT ${int(count)}`;
}

/** The first currency code after `previous`, other than `except`, in the cells of the search. */
export function nextCurrency(search, previous, except) {
  const firstInCell = (range) => sql`(
    SELECT currency FROM "Listing" WHERE cell = near.cell AND ${SEARCHABLE} AND ${range}
    ORDER BY currency LIMIT 1
  )`;
  const below = sql`currency > ${text(previous)} AND currency < ${text(except)}`;
  const above = sql`currency > greatest(${text(previous)}, ${text(except)})`;
  return sql`
    SELECT min(least(${firstInCell(below)}, ${firstInCell(above)})) AS currency
    FROM ${cellsOf(search)}`;
}

export const cellsWithSpaces = (cells) => sql`
  SELECT cell FROM unnest(${given('int[]')(cells)}) AS near (cell),
    LATERAL (SELECT FROM "Listing" WHERE cell = near.cell AND ${SEARCHABLE} LIMIT 1) space`;

/** Adds what the presenter needs to the rows of `hits`. */
export const withListings = (hits) => sql`
  SELECT hit.rank, hit.distance, found.*
  FROM (${hits}) hit, LATERAL (
    SELECT ${raw(LISTING_COLUMNS)}
    FROM "Listing" listing JOIN "User" host ON host.id = listing."hostId"
    WHERE listing.id = hit.id OFFSET 0
  ) found
  ORDER BY hit.rank, hit.distance, hit.id`;

export const pageStatement = (sort, search) =>
  withListings(sort === 'closest' ? closest(search) : lowestRanked(search, DOUBLING_KM[sort]));
