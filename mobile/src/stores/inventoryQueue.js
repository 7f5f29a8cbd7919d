import { showCount } from '../utils/format';
import { createUserStore } from './persistedStore';

/**
 * `edits`: whole items, oldest first, that the server hasn't seen. `deleted` marks a deletion,
 * and `changed` names the only fields to write.
 * `refused`: edits that it turned down, with their `problem`, or that are `lostTo` a later one.
 * `sentPhotos`: attachments of sent edits, which an open form may still be showing.
 */
export const useInventoryQueue = createUserStore(
  'inventoryQueue',
  () => ({ edits: [], refused: [], sentPhotos: [] }),
  {
    describeUnsent({ edits, refused }) {
      const count = edits.length + refused.length;
      return count > 0 && showCount(count, 'unsynced inventory change');
    },
  },
);
