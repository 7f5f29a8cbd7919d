import { listingChecks } from '@storage/rules';
import { useMutation } from '@tanstack/react-query';
import { geocode } from '../../api/places';
import { devicePosition } from '../../services/location';
import { applyLookup, pinAtDevice } from './draftPin';

/** Two ways to place a draft's pin. Each hands its changes to `change`. */
export function usePinFinder(change) {
  async function lookUp({ address, pin }) {
    const problem = listingChecks.address(address);
    if (problem) throw new Error(problem.message);
    try {
      const { alternatives, districts: _districts, ...place } = await geocode(address, pin);
      change((draft) => applyLookup(draft, address, [place, ...alternatives]));
    } catch (error) {
      // A hamlet that the place data lacks can still have a pin.
      if (error.status === 404) change((draft) => applyLookup(draft, address, []));
      throw error;
    }
  }

  const locate = async () => change(pinAtDevice(await devicePosition({ precise: true })));

  return {
    byAddress: useMutation({ mutationFn: lookUp }),
    byDevice: useMutation({ mutationFn: locate }),
  };
}
