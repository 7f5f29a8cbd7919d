import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restorations = [];
const userStores = [];

/**
 * A zustand store that is kept on the device. `migrations[n]` turns the state that version n saved
 * into that of version n + 1, so a change of shape adds one at the end, and a released one never
 * changes. The other options are those of zustand's `persist`.
 */
export function createDeviceStore(name, initializer, { migrations = [], ...options } = {}) {
  const { promise, resolve } = deferred();
  restorations.push(promise);
  return create(
    persist(initializer, {
      name: `storage.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      version: migrations.length,
      migrate: (saved, version) =>
        migrations.slice(version).reduce((state, migrate) => migrate(state), saved),
      onRehydrateStorage: () => resolve,
      ...options,
    }),
  );
}

/**
 * A device store that signing out empties. `describeUnsent(state)` names what would be lost,
 * such as "2 unsent messages", or returns nothing.
 */
export function createUserStore(name, initializer, { describeUnsent, ...options } = {}) {
  const store = createDeviceStore(name, initializer, options);
  userStores.push({ store, describeUnsent });
  return store;
}

export const storesRestored = () => Promise.all(restorations);

export const listUnsentWork = () =>
  userStores.map(({ store, describeUnsent }) => describeUnsent?.(store.getState())).filter(Boolean);

export function emptyUserStores() {
  for (const { store } of userStores) store.setState(store.getInitialState(), true);
}

function deferred() {
  let resolve;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, resolve };
}
