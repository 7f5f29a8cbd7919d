// Cells are squares of about 11 km, for searching by price.
// Strips are bands of latitude about 1 km high, for searching by distance.
// Listings store both, so a change of size needs a migration.
import { EARTH_RADIUS_KM, haversine, haversineToKm, toRadians } from '@storage/rules';

const CELL_ROWS = 1800;
const CELLS_AT_EQUATOR = 2 * CELL_ROWS;
const CELL_DEGREES = 180 / CELL_ROWS;
const STRIPS_PER_DEGREE = 100;
const FIRST_RING_KM = 0.4;

const toDegrees = (radians) => (radians * 180) / Math.PI;
const cosine = (degrees) => Math.cos(toRadians(degrees));

const rowOf = (lat) => Math.min(CELL_ROWS - 1, Math.floor((lat + 90) / CELL_DEGREES));
const middleOfRow = (row) => (row + 0.5) * CELL_DEGREES - 90;
const cellsInRow = (row) => Math.round(CELLS_AT_EQUATOR * cosine(middleOfRow(row)));
const columnOf = (lon, columns) => Math.floor(((lon + 180) / 360) * columns);
const cellAt = (row, column, columns) => row * CELLS_AT_EQUATOR + ((column + columns) % columns);

export const stripOf = (lat) => Math.floor((lat + 90) * STRIPS_PER_DEGREE);

export function cellOf({ lat, lon }) {
  const row = rowOf(lat);
  const columns = cellsInRow(row);
  return cellAt(row, columnOf(lon, columns), columns);
}

/** The box around a circle. West and east pass ±180 where it crosses the antimeridian. */
function boxAround({ lat, lon }, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = Math.max(-90, lat - toDegrees(angle));
  const north = Math.min(90, lat + toDegrees(angle));
  if (south === -90 || north === 90) return { south, north, west: -180, east: 180 };
  const reach = toDegrees(Math.asin(Math.min(1, Math.sin(angle) / cosine(lat))));
  return { south, north, west: lon - reach, east: lon + reach };
}

/** No point of the cell is nearer than this. */
function leastKmToCell(origin, row, column, columns) {
  const lat = middleOfRow(row);
  const width = 360 / columns;
  const turn = Math.abs((column + 0.5) * width - 180 - origin.lon) % 360;
  const latGap = Math.max(0, Math.abs(lat - origin.lat) - CELL_DEGREES / 2);
  const lonGap = Math.max(0, Math.min(turn, 360 - turn) - width / 2);
  const narrowing = cosine(origin.lat) * Math.max(0, cosine(Math.abs(lat) + CELL_DEGREES / 2));
  return haversineToKm(haversine(latGap) + narrowing * haversine(lonGap));
}

/** The cells that a circle touches, nearest first, as [{ cell, leastKm }]. */
export function cellsAround(origin, radiusKm) {
  const { south, north, west, east } = boxAround(origin, radiusKm);
  const cells = [];
  for (let row = rowOf(south); row <= rowOf(north); row += 1) {
    const columns = cellsInRow(row);
    const first = columnOf(west, columns);
    const last = Math.min(columnOf(east, columns), first + columns - 1);
    for (let column = first; column <= last; column += 1) {
      const leastKm = leastKmToCell(origin, row, column, columns);
      if (leastKm <= radiusKm) cells.push({ cell: cellAt(row, column, columns), leastKm });
    }
  }
  return cells.sort((a, b) => a.leastKm - b.leastKm);
}

/** Ever wider rings that cover the distances from `fromKm` to the radius, each with its box. */
export function ringsAround(origin, fromKm, radiusKm) {
  const rings = [];
  for (let width = FIRST_RING_KM; rings.at(-1)?.outerKm !== radiusKm; width *= 2) {
    const innerKm = rings.at(-1)?.outerKm ?? -1;
    // A ring's box holds all the earlier ones, so a thin last ring would read everything twice.
    const outerKm = fromKm + 1.5 * width < radiusKm ? fromKm + width : radiusKm;
    const { south, north, west, east } = boxAround(origin, outerKm);
    const strips = { firstStrip: stripOf(south), lastStrip: stripOf(north) };
    rings.push({ innerKm, outerKm, south, north, west, east, ...strips });
  }
  return rings;
}
