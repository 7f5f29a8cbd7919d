import { DEFAULT_RADIUS_KM, LISTING_SORTS, MAX_RADIUS_KM } from '@storage/rules';
import { showDistance } from '../../components/listings/labels';

export const RADII_KM = [2, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM];

export const SORT_LABELS = { cheapest: 'Cheapest', closest: 'Closest', best_value: 'Best value' };

export const SORT_OPTIONS = LISTING_SORTS.map((value) => ({ value, label: SORT_LABELS[value] }));

export const RADIUS_OPTIONS = RADII_KM.map((km) => ({ value: km, label: `${km} km` }));

const isArea = ({ precision }) => ['postcode', 'district', 'town'].includes(precision);

export function nameOfPlace(place) {
  if (place.source === 'map') return 'the point on the map';
  if (isArea(place)) return `the centre of ${place.name ?? place.address}`;
  return place.address ?? 'your location';
}

/** How far a result is from the search's place, in words that claim no more than is known. */
export function showHowFar({ distanceKm, isPinApproximate }, place) {
  const distance = `${showDistance(distanceKm)} ${isArea(place) ? 'from the centre' : 'away'}`;
  return isPinApproximate || place.source === 'network' ? `Roughly ${distance}` : distance;
}
