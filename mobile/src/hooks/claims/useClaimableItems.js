import { useMemo } from 'react';
import { byName } from '../../utils/byName';
import { lastSubmission } from '../bookings';
import { useInventory } from '../inventory/useInventory';

/** What a claim can name: the items as they were at check-in, then those added since. */
export function useClaimableItems({ id, checkEvents }) {
  const { items: inventory } = useInventory(id);
  return useMemo(() => {
    if (!checkEvents) return inventory;
    const retrievedIds = new Set(inventory.filter((item) => item.retrieved).map((item) => item.id));
    const checkedIn = (lastSubmission({ checkEvents }, 'in')?.items ?? [])
      .map((item) => ({ ...item, retrieved: retrievedIds.has(item.id) }))
      .sort(byName);
    const checkedInIds = new Set(checkedIn.map((item) => item.id));
    const addedSince = inventory.filter((item) => !checkedInIds.has(item.id));
    return [...checkedIn, ...addedSince.map((item) => ({ ...item, addedAfterCheckIn: true }))];
  }, [checkEvents, inventory]);
}
