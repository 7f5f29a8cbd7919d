import { isUndecided } from '@storage/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchClaim, fetchClaims } from '../../api/claims';
import { evidenceDrafts } from '../../services/drafts/claimDrafts';
import { usePagedQuery } from '../usePagedQuery';

export function useClaim(id) {
  const query = useQuery({
    queryKey: ['claim', id],
    queryFn: () => fetchClaim(id),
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
  });
}
