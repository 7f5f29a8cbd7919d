import { DEFAULT_RADIUS_KM, DEFAULT_SORT } from '@storage/rules';
import { createUserStore } from './persistedStore';

/** `maxPrice` is `{ amount, currency }`, since the amount means nothing in another currency. */
export const NO_FILTERS = { maxPrice: null, minArea: null, type: null, facilities: [] };

/**
 * `search.place` is `{ lat, lon, address, source: 'device' | 'network' | 'typed' | 'map' }`.
 * A typed one may also have what else the geocoder said of it.
 * `lastAnswered` is the search whose results are saved on the device.
 */
export const useExploreSearch = createUserStore('exploreSearch', () => ({
  search: { place: null, radiusKm: DEFAULT_RADIUS_KM, sort: DEFAULT_SORT, ...NO_FILTERS },
  lastAnswered: null,
}));

export function changeSearch(changes) {
  useExploreSearch.setState(({ search }) => ({ search: { ...search, ...changes } }));
}

export const countFilters = ({ maxPrice, minArea, type, facilities }) =>
  [maxPrice, minArea, type, ...facilities].filter(Boolean).length;
