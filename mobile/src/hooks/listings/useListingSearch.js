import { AREA_STEP_M2 } from '@storage/rules';
import { hashKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { searchListings } from '../../api/listings';
import { queryClient } from '../../api/queryClient';
import { showToast } from '../../device/toast';
import { changeSearch, useExploreSearch } from '../../stores/exploreSearch';
import { useOnline } from '../useOnline';
import { usePagedQuery } from '../usePagedQuery';

const SEARCHES = ['listings', 'search'];

const paramsOf = ({ place, maxPrice, minArea, type, ...rest }) => ({
  ...rest,
  lat: place?.lat,
  lon: place?.lon,
  maxPrice: maxPrice?.amount,
  // Leaves out spaces that are fully booked.
  minArea: minArea || AREA_STEP_M2,
  type: type ?? undefined,
});

const keyOf = (search) => [...SEARCHES, paramsOf(search)];

const useResultsOf = (search, enabled) =>
  usePagedQuery({
    queryKey: keyOf(search),
    fetchPage: (cursor) => searchListings(paramsOf(search), cursor),
    enabled,
  });

/** Only one search stays saved, or the device's storage would fill up with them. */
function keepOnly(search) {
  useExploreSearch.setState({ lastAnswered: search });
  const kept = hashKey(keyOf(search));
  queryClient.removeQueries({
    queryKey: SEARCHES,
    predicate: ({ queryHash }) => queryHash !== kept,
  });
}

/**
 * Explore's results. While `search` can't be answered, the last results stand in,
 * and `shown` is the search that they belong to.
 */
export function useListingSearch() {
  const { search, lastAnswered } = useExploreSearch();
  const isOnline = useOnline();
  const current = useResultsOf(search, Boolean(search.place));
  const saved = useResultsOf(lastAnswered ?? search, false);
  const isAnswered = current.data !== undefined;
  const currency = current.data?.pages[0].currency;

  useEffect(() => {
    if (isAnswered) keepOnly(search);
  }, [isAnswered, search]);

  useEffect(() => {
    if (!currency || !search.maxPrice || search.maxPrice.currency === currency) return;
    changeSearch({ maxPrice: null });
    showToast('Max price removed', {
      message: `Spaces here are priced in ${currency}.`,
      tone: 'info',
    });
  }, [currency, search.maxPrice]);

  const usesSaved = !isAnswered && saved.data !== undefined && (!isOnline || current.isError);
  const query = usesSaved ? { ...current, data: saved.data, items: saved.items } : current;
  return {
    isSearchWaiting: usesSaved,
    shown: usesSaved ? lastAnswered : search,
    query,
    currency: query.data?.pages[0].currency,
  };
}
