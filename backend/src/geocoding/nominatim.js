import { distanceKm, findProblems, hasProblems, pointChecks } from '@storage/rules';
import { unavailable } from '../http/refusals';
import { logger } from '../logging/logger';
import { currencyOf } from '../places/currencies';

// The app gives up after 15 s, so it still gets our own answer.
const TIMEOUT_MS = 8000;
const MOST_MATCHES = 5;
// From which of Nominatim's place ranks each precision starts.
const FIRST_RANKS = { address: 28, street: 26, district: 20, town: 0 };
const DISTRICT_TYPES = ['borough', 'city_district', 'suburb', 'quarter'];

function precisionOf({ place_rank: rank, addresstype: type }) {
  if (type === 'postcode') return 'postcode';
  if (DISTRICT_TYPES.includes(type)) return 'district';
  return Object.keys(FIRST_RANKS).find((precision) => rank >= FIRST_RANKS[precision]) ?? 'town';
}

function readMatch(match) {
  const point = { lat: parseFloat(match.lat), lon: parseFloat(match.lon) };
  if (hasProblems(findProblems(pointChecks, point))) throw new Error('Nominatim sent no point');
  const [south, north, west, east] = match.boundingbox?.map(Number) ?? [0, 0, 0, 0];
  return {
    ...point,
    address: match.display_name,
    name: match.name || match.display_name,
    precision: precisionOf(match),
    radiusKm: Math.ceil(distanceKm({ lat: south, lon: west }, { lat: north, lon: east }) / 2),
    currency: currencyOf(match.address?.country_code?.toUpperCase()),
  };
}

/** Finds addresses on the operator's Nominatim server. */
export class Nominatim {
  constructor(baseUrl) {
    this.searchUrl = `${baseUrl.replace(/\/+$/, '')}/search`;
  }

  /** The best match, and the others of its precision. */
  async find(text) {
    const query = { q: text, format: 'jsonv2', addressdetails: 1, limit: MOST_MATCHES };
    try {
      const response = await fetch(`${this.searchUrl}?${new URLSearchParams(query)}`, {
        headers: { 'User-Agent': 'storage-marketplace' },
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`Nominatim answered ${response.status}`);
      const matches = (await response.json()).map(readMatch);
      return matches.filter(({ precision }) => precision === matches[0].precision);
    } catch (error) {
      logger.error({ err: error }, 'Nominatim gave no usable answer');
      throw unavailable('geocoder_unavailable', "Address search isn't working. Try again shortly");
    }
  }

  present(matches) {
    return matches;
  }
}
