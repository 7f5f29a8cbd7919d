import { queryClient } from '../../api/queryClient';

/** A claim moves its booking's coverage figures, wherever they show. */
export function refreshCoverage(bookingId) {
  for (const queryKey of [['claims'], ['booking', bookingId], ['bookings']]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

export async function showClaim(claim) {
  const queryKey = ['claim', claim.id];
  // A read that left before the change would bring the old claim back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, claim);
  refreshCoverage(claim.bookingId);
}
