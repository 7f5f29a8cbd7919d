// How a draft's pin and address are kept in step. `lookup` is { address, places, chosen }: what the
// geocoder made of that text. A look-up moves only a rough pin that an earlier one placed.
import { distanceKm, MAX_RADIUS_KM } from '@storage/rules';

const EXACT_FIX_METRES = 100;
// A place's size is a guess, so a pin may lie this far outside it without a question.
const SLACK_KM = 2;
const SAME_HOUSE_KM = 0.15;

export const isSameSpot = (a, b) => a?.lat === b?.lat && a?.lon === b?.lon;

const isInside = (pin, place) =>
  distanceKm(pin, place) <=
  (place.precision === 'address' ? SAME_HOUSE_KM : place.radiusKm + SLACK_KM);
// A farm can be a long way from the town in its address.
const isInReach = (pin, place) => distanceKm(pin, place) <= Math.max(place.radiusKm, MAX_RADIUS_KM);

export const isLookedUp = ({ lookup, address }) => lookup?.address === address;

export const placeOf = (draft) =>
  isLookedUp(draft) ? draft.lookup.places[draft.lookup.chosen] : undefined;

/** One of missing, unchecked, elsewhere, unconfirmed and set. */
export function pinStatus(draft, listing) {
  const place = placeOf(draft);
  if (!draft.pin) return 'missing';
  if (place && !isInReach(draft.pin, place)) return 'elsewhere';
  if (draft.address === listing?.address && isSameSpot(draft.pin, listing)) return 'set';
  if (!isLookedUp(draft)) return 'unchecked';
  return draft.isPinConfirmed ? 'set' : 'unconfirmed';
}

export function pinAtPlace({ lat, lon, precision }) {
  const isExact = precision === 'address';
  return {
    pin: { lat, lon },
    mapCentre: { lat, lon },
    isPinApproximate: !isExact,
    isPinFromLookup: true,
    isPinConfirmed: isExact,
  };
}

export const pinByHand = (pin, { isExact }) => ({
  pin,
  isPinApproximate: !isExact,
  isPinFromLookup: false,
  isPinConfirmed: true,
});

export const pinAtDevice = ({ lat, lon, accuracyMetres }) => ({
  ...pinByHand({ lat, lon }, { isExact: (accuracyMetres ?? Infinity) <= EXACT_FIX_METRES }),
  mapCentre: { lat, lon },
});

/** The changes to `draft` for taking its address to mean `places[chosen]`. */
export function choosePlace(draft, places, chosen) {
  const place = places[chosen];
  const lookup = { address: draft.address, places, chosen };
  if (!place) return { lookup };
  const isMovable = !draft.pin || (draft.isPinFromLookup && draft.isPinApproximate);
  if (!isMovable) return { lookup, isPinConfirmed: isInside(draft.pin, place) };
  return isSameSpot(draft.pin, place) ? { lookup } : { lookup, ...pinAtPlace(place) };
}

/** The changes to `draft` once `address` has been looked up. By then it may hold newer text. */
export function applyLookup(draft, address, places) {
  if (address !== draft.address) return {};
  const isAtOwnPin = (place) => draft.pin && !draft.isPinFromLookup && isInside(draft.pin, place);
  return choosePlace(draft, places, Math.max(0, places.findIndex(isAtOwnPin)));
}
