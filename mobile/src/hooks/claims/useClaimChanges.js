import { useMutation } from '@tanstack/react-query';
import { fetchClaim, postEvidence, postWithdrawal } from '../../api/claims';
import { ensureAllUploaded } from '../../services/media';
import { evidenceDrafts } from '../../services/drafts/claimDrafts';
import { showClaim } from './claimCache';

/** Takes an evidence draft. The server ignores a repeat, so a lost reply is safe to retry. */
export function useAddEvidence(claimId) {
  return useMutation({
    mutationFn: async ({ note, photos }) =>
      postEvidence(claimId, { note, photoUrls: await ensureAllUploaded(photos) }),
    onSuccess: async (claim) => {
      await showClaim(claim);
      evidenceDrafts.discard(claimId);
    },
  });
}

/** After a lost reply, or the refusal of a repeat, the claim itself tells what happened. */
async function confirmWithdrawal(claimId, error) {
  const claim = await fetchClaim(claimId).catch(() => undefined);
  if (claim?.withdrawnAt) return claim;
  throw error;
}

export function useWithdrawClaim(claimId) {
  return useMutation({
    mutationFn: () => postWithdrawal(claimId).catch((error) => confirmWithdrawal(claimId, error)),
    onSuccess: showClaim,
  });
}
