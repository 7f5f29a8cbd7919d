import { geocodeChecks } from '@storage/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { geocode, locateByNetwork } from '../../api/places';
import { devicePosition } from '../../services/location';
import { changeSearch, useExploreSearch } from '../../stores/exploreSearch';

// To about 100 m: enough for a search, and a drifting fix doesn't start a new one.
const blur = (degrees) => Math.round(degrees * 1000) / 1000;

const currentPlace = () => useExploreSearch.getState().search.place;
const isChosen = () => ['typed', 'map'].includes(currentPlace()?.source);

async function devicePlace() {
  const { lat, lon } = await devicePosition();
  return { lat: blur(lat), lon: blur(lon), address: null, source: 'device' };
}

async function fallbackPlace({ isDenied }) {
  try {
    return { ...(await locateByNetwork()), source: 'network' };
  } catch (error) {
    return isDenied && !error.isTemporary ? null : currentPlace();
  }
}

/** A typed address wins, also one typed while the permission prompt was open. */
async function locateAtStart() {
  const place = isChosen() ? null : await devicePlace().catch(fallbackPlace);
  if (!isChosen()) changeSearch({ place });
  return true;
}

async function findPlace(address) {
  if (address === null) return devicePlace();
  const problem = geocodeChecks.q(address);
  if (problem) throw new Error(problem.message);
  return { ...(await geocode(address, currentPlace())), source: 'typed' };
}

/** Sets where Explore looks: the device, else a typed address, else the network's town. */
export function useSearchPlace() {
  const start = useQuery({
    queryKey: ['startingPlace'],
    queryFn: locateAtStart,
    networkMode: 'always',
    refetchOnReconnect: true,
    // Android's permission prompt takes the focus, so asking again on focus would never end.
    refetchOnWindowFocus: false,
    meta: { persist: false },
  });
  // Null once a place is chosen, so that its name replaces what was typed.
  const [typed, setTyped] = useState(null);

  function choose(place) {
    setTyped(null);
    changeSearch({ place });
  }
  const lookup = useMutation({ mutationFn: findPlace });
  // Unlike the mutation's own callback, this one is dropped by a reset or a newer look-up.
  const find = (address) => lookup.mutate(address, { onSuccess: choose });

  function goTo(place) {
    lookup.reset();
    choose({ source: 'typed', ...place });
  }

  return {
    typed,
    isLocating: start.isPending,
    isBusy: lookup.isPending,
    error: lookup.error,
    type(text) {
      lookup.reset();
      setTyped(text);
    },
    goToTyped: () => find(typed),
    goToDevice: () => find(null),
    goToCity: ({ name, lat, lon }) => goTo({ lat, lon, address: name }),
    goToPoint: (point) => goTo({ ...point, address: 'Point on the map', source: 'map' }),
    goTo,
  };
}
