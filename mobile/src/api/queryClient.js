import { DAY_MS } from '@storage/rules';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { cacheStorage } from '../device/cacheStorage';

const KEEP_MS = 21 * DAY_MS;

// Raise this when a screen starts to need a field that replies saved by the last release lack.
const CACHE_VERSION = '1';
// These outlive such a change, so that an app that is offline after an upgrade still opens.
// A screen that reads them must do without any field that was added since the first release.
const KEPT_ON_UPGRADE = ['me', 'config', 'listing', 'listings', 'threads', 'messages'];

function readSavedCache(text) {
  const saved = JSON.parse(text);
  if (saved.buster === CACHE_VERSION) return saved;
  const queries = saved.clientState.queries.filter(({ queryKey }) =>
    KEPT_ON_UPGRADE.includes(queryKey[0]),
  );
  return { ...saved, buster: CACHE_VERSION, clientState: { queries, mutations: [] } };
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEEP_MS,
      retry: (failures, error) => failures < 1 && Boolean(error.isTemporary),
    },
    // A booking or payment must fail now, rather than go out by itself hours later.
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: cacheStorage,
    key: 'storage.queries',
    throttleTime: 300,
    retry: removeOldestQuery,
    deserialize: readSavedCache,
  }),
  buster: CACHE_VERSION,
  maxAge: KEEP_MS,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // By default a query is dropped once a refresh fails, which is just when it is needed.
    shouldDehydrateQuery: ({ state, meta }) =>
      meta?.persist !== false && Date.now() - state.dataUpdatedAt < KEEP_MS,
  },
};
