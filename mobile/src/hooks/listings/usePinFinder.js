import { distanceKm, listingChecks } from '@storage/rules';
import { useMutation } from '@tanstack/react-query';
import { geocode } from '../../api/places';
import { devicePosition } from '../../services/location';

const SAME_TOWN_KM = 15;

async function pinFromAddress({ address, pin }) {
  const problem = listingChecks.address(address);
  if (problem) throw new Error(problem.message);
  const match = await geocode(address);
  const isTownOnly = match.precision !== 'address';
  // A pin that is in that town already is likely nearer the truth than the town's centre.
  const keepsPin = isTownOnly && pin && distanceKm(pin, match) < SAME_TOWN_KM;
  const point = keepsPin ? pin : { lat: match.lat, lon: match.lon };
  return { match, pin: point, mapCentre: point, isPinConfirmed: !isTownOnly };
}

async function pinFromDevice() {
  const pin = await devicePosition({ precise: true });
  return { pin, mapCentre: pin, isPinConfirmed: true };
}

/** Two ways to place a draft's pin. Each hands its changes to `change`. */
export function usePinFinder(change) {
  return {
    byAddress: useMutation({ mutationFn: pinFromAddress, onSuccess: (found) => change(found) }),
    byDevice: useMutation({ mutationFn: pinFromDevice, onSuccess: (found) => change(found) }),
  };
}
