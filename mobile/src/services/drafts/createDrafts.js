import { showCount } from '../../utils/format';
import { createUserStore } from '../../stores/persistedStore';

const BLANK = {};

const forEachDraft =
  (migrate) =>
  ({ byKey }) => ({
    byKey: Object.fromEntries(
      Object.entries(byKey).map(([key, draft]) => [key, migrate(draft, key)]),
    ),
  });

/**
 * Drafts by key, kept on the device. `noun` names one in the warning before signing out.
 * `migrations` are those of a device store, except that each takes one draft and its key.
 */
export function createDrafts(name, noun, { migrations = [] } = {}) {
  const useStore = createUserStore(name, () => ({ byKey: {} }), {
    migrations: migrations.map(forEachDraft),
    describeUnsent({ byKey }) {
      const count = Object.keys(byKey).length;
      return count > 0 && showCount(count, noun);
    },
  });

  return {
    useStore,
    find: (key) => useStore.getState().byKey[key],
    useDraft: (key) => useStore(({ byKey }) => byKey[key] ?? BLANK),

    /** `changes` is some fields, or a function of the draft that gives them. Returns the draft. */
    change(key, changes) {
      const { byKey } = useStore.getState();
      const current = byKey[key] ?? BLANK;
      const next = { ...current, ...(typeof changes === 'function' ? changes(current) : changes) };
      useStore.setState({ byKey: { ...byKey, [key]: next } });
      return next;
    },

    /** Returns the draft that it dropped. */
    drop(key) {
      const { [key]: dropped, ...byKey } = useStore.getState().byKey;
      if (dropped) useStore.setState({ byKey });
      return dropped ?? BLANK;
    },
  };
}
