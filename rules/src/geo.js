// A point is { lat, lon } in degrees, on a spherical Earth.
import { numberCheck } from './checks.js';

export const EARTH_RADIUS_KM = 6371.0088;

// About 300 m of latitude.
const PRIVACY_GRID_DEGREES = 0.0027;

export const pointChecks = {
  lat: numberCheck('Latitude', { min: -90, max: 90 }),
  lon: numberCheck('Longitude', { min: -180, max: 180 }),
};

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

export const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
export const haversineToKm = (share) =>
  2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));

export function distanceKm(from, to) {
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  return haversineToKm(haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon));
}

/** The middle of the slice that holds `degrees`, when −limit…limit is cut into equal slices. */
function middleOfSlice(degrees, limit, slices) {
  const width = (2 * limit) / slices;
  const slice = Math.min(slices - 1, Math.floor((degrees + limit) / width));
  return Math.round(((slice + 0.5) * width - limit) * 1e6) / 1e6;
}

/**
 * The point that strangers see: the middle of a square of about 300 m.
 * Rows nearer the poles have fewer squares, so that the squares keep their size.
 */
export function snapPoint(point) {
  const lat = middleOfSlice(point.lat, 90, Math.round(180 / PRIVACY_GRID_DEGREES));
  const squaresInRow = Math.round((360 * Math.cos(toRadians(lat))) / PRIVACY_GRID_DEGREES);
  return { lat, lon: middleOfSlice(point.lon, 180, squaresInRow) };
}
