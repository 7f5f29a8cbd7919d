import { DAY_MS } from '@storage/rules';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { cacheStorage } from '../device/cacheStorage';

const KEEP_MS = 21 * DAY_MS;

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
  }),
  maxAge: KEEP_MS,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // By default a query is dropped once a refresh fails, which is just when it is needed.
    shouldDehydrateQuery: ({ state, meta }) =>
      meta?.persist !== false && Date.now() - state.dataUpdatedAt < KEEP_MS,
  },
};
