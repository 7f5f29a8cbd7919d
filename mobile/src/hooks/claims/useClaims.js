import { useIsFocused } from '@react-navigation/native';
import { isUndecided } from '@storage/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchClaim, fetchClaims } from '../../api/claims';
import { evidenceDrafts } from '../../services/drafts/claimDrafts';
import { usePagedQuery } from '../usePagedQuery';

const POLL_MS = 5000;

export function useClaim(id) {
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['claim', id],
    queryFn: () => fetchClaim(id),
    refetchInterval: ({ state }) => isFocused && state.data && isUndecided(state.data) && POLL_MS,
  });

  // A decided claim takes no more evidence, so a draft of it could never be sent.
  const isDecided = query.data !== undefined && !isUndecided(query.data);
  useEffect(() => {
    if (isDecided) evidenceDrafts.discard(id);
  }, [id, isDecided]);
  return query;
}

/** Newest first, as `items`. */
export function useClaims({ bookingId, role }) {
  return usePagedQuery({
    queryKey: ['claims', { bookingId, role }],
    fetchPage: (cursor) => fetchClaims({ bookingId, role, cursor }),
    refetchInterval: useIsFocused() && POLL_MS,
  });
}
