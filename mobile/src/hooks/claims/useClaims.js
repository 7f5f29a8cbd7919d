import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { claimFactsQuery, fetchClaim, fetchClaims } from '../../api/claims';
import { queryClient } from '../../api/queryClient';
import { byName } from '../../utils/byName';
import { useInventory } from '../inventory/useInventory';
import { usePagedQuery } from '../usePagedQuery';

export const useClaim = (id) =>
  useQuery({ queryKey: ['claim', id], queryFn: () => fetchClaim(id) });

/** Newest first, as `items`. */
export function useClaims({ bookingId, role }) {
  return usePagedQuery({
    queryKey: ['claims', { bookingId, role }],
    fetchPage: (cursor) => fetchClaims({ bookingId, role, cursor }),
  });
}

/** What a claim can name, as the server recorded it, and the booking's earlier claims. */
export function useClaimFacts(bookingId) {
  const { data: facts } = useQuery(claimFactsQuery(bookingId));
  const { items: inventory } = useInventory(bookingId);

  return useMemo(() => {
    const { items: recorded = [], claims = [] } = facts ?? {};
    const recordedIds = new Set(recorded.map(({ id }) => id));
    // Added on this device, and maybe still on their way to the server.
    const newer = inventory
      .filter(({ id }) => !recordedIds.has(id))
      .map((item) => ({ ...item, addedAfterCheckIn: Boolean(facts) }));
    return { items: [...recorded, ...newer].sort(byName), claims, isLoaded: Boolean(facts) };
  }, [facts, inventory]);
}

/** A claim moves its booking's coverage figures, wherever they show. */
export function refreshCoverage(bookingId) {
  const staleKeys = [['claims'], ['claimFacts', bookingId], ['booking', bookingId], ['bookings']];
  for (const queryKey of staleKeys) queryClient.invalidateQueries({ queryKey });
}

export async function cacheClaim(claim) {
  const queryKey = ['claim', claim.id];
  // A read that left before the change would bring the old claim back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, claim);
  refreshCoverage(claim.bookingId);
}
