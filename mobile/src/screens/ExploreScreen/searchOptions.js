import { DEFAULT_RADIUS_KM, LISTING_SORTS, MAX_RADIUS_KM } from '@storage/rules';

export const RADII_KM = [2, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM];

export const SORT_LABELS = { cheapest: 'Cheapest', closest: 'Closest', best_value: 'Best value' };

export const SORT_OPTIONS = LISTING_SORTS.map((value) => ({ value, label: SORT_LABELS[value] }));

export const RADIUS_OPTIONS = RADII_KM.map((km) => ({ value: km, label: `${km} km` }));

export const nameOfPlace = ({ address }) => address ?? 'your location';
