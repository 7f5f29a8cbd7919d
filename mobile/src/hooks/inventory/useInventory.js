import { MAX_PAGE_SIZE, NEVER_STORED_STATES, OPEN_STATES } from '@storage/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchInventory, fetchItemCounts } from '../../api/inventory';
import { discardSentPhotos, startInventorySync } from '../../services/inventory';
import { applyEdits, inventoryKey } from '../../services/inventory/applyEdits';
import { useInventoryQueue } from '../../stores/inventoryQueue';
import { byName } from '../../utils/byName';
import { useBookings } from '../bookings/useBooking';
import { useOnline } from '../useOnline';

const STORING_STATES = [...OPEN_STATES, 'ended'];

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

/** The tenant's bookings, newest first. One that came to nothing is kept while it lists items. */
export function useInventoryBookings() {
  const query = useBookings({ role: 'tenant', states: STORING_STATES, limit: MAX_PAGE_SIZE });
  const fallen = useBookings({ role: 'tenant', states: NEVER_STORED_STATES, limit: MAX_PAGE_SIZE });
  const { data: counts } = useQuery({ queryKey: ['items', 'counts'], queryFn: fetchItemCounts });
  const edits = useInventoryQueue((queue) => queue.edits);
  const withLeftovers = fallen.items.filter(
    ({ id }) => counts?.[id] || edits.some(({ bookingId }) => bookingId === id),
  );
  // One list may know of a cancellation a moment before the other.
  const storing = query.items.filter(({ id }) => !withLeftovers.some((each) => each.id === id));
  return { query, bookings: [...storing, ...withLeftovers], withLeftovers };
}

export function useInventorySync() {
  const isOnline = useOnline();
  useEffect(discardSentPhotos, []);
  useEffect(() => {
    if (isOnline) startInventorySync();
  }, [isOnline]);
}
