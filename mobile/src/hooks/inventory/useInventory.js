import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchInventory } from '../../api/inventory';
import { applyEdits, inventoryKey } from '../../services/inventory/applyEdits';
import { useInventoryQueue } from '../../stores/inventoryQueue';
import { byName } from '../../utils/byName';

const useQueued = (list, bookingId) =>
  useInventoryQueue(useShallow((queue) => queue[list].filter((it) => it.bookingId === bookingId)));

/** A booking's items by name, with this device's queued edits (marked `isQueued`) on top. */
export function useInventory(bookingId) {
  const query = useQuery({
    queryKey: inventoryKey(bookingId),
    queryFn: ({ client, queryKey, signal }) =>
      fetchInventory(bookingId, client.getQueryData(queryKey), signal),
    enabled: Boolean(bookingId),
  });
  const edits = useQueued('edits', bookingId);
  const refused = useQueued('refused', bookingId);
  const saved = query.data?.items;

  const items = useMemo(() => {
    const queued = edits.map((edit) => ({ ...edit, isQueued: true }));
    return applyEdits(saved ?? [], queued).sort(byName);
  }, [saved, edits]);

  return { items, query, refused, isSynced: edits.length === 0 };
}
