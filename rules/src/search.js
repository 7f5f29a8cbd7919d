import { MAX_AREA_M2 } from './area.js';
import { choiceCheck, numberCheck, optional, textCheck } from './checks.js';
import { LISTING_SORTS } from './enums.js';
import { pointChecks } from './geo.js';
import { listingChecks } from './listings.js';
import { amountCheck } from './money.js';

export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const DEFAULT_SORT = 'closest';

/** At this distance a space counts as twice its price. */
export const BEST_VALUE_DOUBLING_KM = 20;

/** Lower is better. */
export const bestValueScore = (price, distanceKm) =>
  price * (1 + distanceKm / BEST_VALUE_DOUBLING_KM);

export const searchChecks = {
  ...pointChecks,
  radiusKm: optional(numberCheck('Radius', { min: 0.1, max: MAX_RADIUS_KM })),
  maxPrice: optional(amountCheck('Max price', { allowZero: true })),
  minArea: optional(numberCheck('Min free area', { min: 0, max: MAX_AREA_M2 })),
  type: optional(listingChecks.type),
  facilities: listingChecks.facilities,
  sort: optional(choiceCheck('Sort', LISTING_SORTS)),
};

/** A search's currency is the commonest among this many of the nearest spaces. */
export const CURRENCY_SAMPLE = 15;

/** `spaces` are nearest first, and so a tie goes to the nearer. Null if there are none. */
export function commonestCurrency(spaces) {
  const sample = spaces.slice(0, CURRENCY_SAMPLE).map(({ currency }) => currency);
  const countOf = (currency) => sample.filter((each) => each === currency).length;
  return sample.reduce((best, each) => (countOf(each) > countOf(best) ? each : best), null);
}

/** How much of a typed address was found, from the most to the least. */
export const PRECISIONS = ['address', 'street', 'postcode', 'district', 'town'];

/** `lat` and `lon` say where the user is. */
export const geocodeChecks = {
  q: textCheck('Address', { max: 200 }),
  lat: optional(pointChecks.lat),
  lon: optional(pointChecks.lon),
};
