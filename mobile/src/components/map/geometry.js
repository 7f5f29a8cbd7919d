// Map libraries take positions as [lon, lat].
import { KM_PER_DEGREE, toRadians } from '@storage/rules';

// The map's projection ends here.
const MAX_LATITUDE = 85;
const RING_POINTS = 96;

export function offsetPoint({ lat, lon }, northKm, eastKm) {
  const clamp = (degrees) => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, degrees));
  return {
    lat: clamp(lat + northKm / KM_PER_DEGREE),
    lon: lon + eastKm / KM_PER_DEGREE / Math.cos(toRadians(clamp(lat))),
  };
}

export const toPosition = ({ lat, lon }) => [lon, lat];

/** A map that is dragged past the date line counts on beyond 180°. */
export const fromPosition = ([lon, lat]) => ({ lat, lon: lon - 360 * Math.round(lon / 360) });

/** The south-west and north-east corners of a square around `centre`. */
export const cornersAround = (centre, km) =>
  [-km, km].map((offset) => toPosition(offsetPoint(centre, offset, offset)));

function ringAround(centre, km) {
  return Array.from({ length: RING_POINTS + 1 }, (_, index) => {
    const angle = toRadians((360 * index) / RING_POINTS);
    return toPosition(offsetPoint(centre, km * Math.cos(angle), km * Math.sin(angle)));
  });
}

export const ringsShape = (centre, ringsKm) => ({
  type: 'FeatureCollection',
  features: ringsKm.map((km) => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [ringAround(centre, km)] },
  })),
});
