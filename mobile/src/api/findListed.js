import { queryClient } from './queryClient';

/** `{ item, savedAt }` from the newest paged list under `queryKey` that holds such an item. */
export const findListed = (queryKey, isWanted) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .map(({ state }) => ({
      item: state.data?.pages?.flatMap((page) => page.items).find(isWanted),
      savedAt: state.dataUpdatedAt,
    }))
    .filter(({ item }) => item)
    .sort((a, b) => b.savedAt - a.savedAt)[0];

/** Query options that start from a list's copy, so that a detail opens at once, and offline too. */
export const startFromList = (queryKey, isWanted) => ({
  initialData: () => findListed(queryKey, isWanted)?.item,
  initialDataUpdatedAt: () => findListed(queryKey, isWanted)?.savedAt,
});
