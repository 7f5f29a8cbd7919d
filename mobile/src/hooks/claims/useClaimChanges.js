import { fetchClaim, postClaimAction } from '../../api/claims';
import { evidenceDrafts } from '../../services/drafts/claimDrafts';
import { ensureAllUploaded } from '../../services/media';
import { useCommand } from '../useCommand';
import { retireEvidence, sendDraft } from './arrivals';
import { cacheClaim } from './useClaims';

/** Waits for every picked file, also those that are still being prepared. */
export async function uploadFilesOf({ photos, documents }) {
  const uploads = [photos, documents].map(ensureAllUploaded);
  const [photoUrls, documentUrls] = await Promise.all(uploads).catch((cause) => {
    throw new Error(`A file didn't upload. ${cause.message}`, { cause });
  });
  return { photoUrls, documentUrls };
}

/** Gives the function that sends a claim's evidence draft. `action` is evidence or appeal. */
export function useSendEvidence(claimId, action) {
  const command = useCommand({
    send: ({ body }, key) => postClaimAction(claimId, action, body, key),
    keyOf: ({ key }) => key,
    onEarlier: fetchClaim,
    onSuccess: (claim, { key }) => retireEvidence(claim, key),
  });

  return async () => {
    const files = await uploadFilesOf(evidenceDrafts.find(claimId));
    // Read again, as it may have been added to or discarded during the wait.
    const draft = evidenceDrafts.find(claimId);
    if (!draft) return;
    const body = { note: draft.note, ...files };
    await sendDraft(evidenceDrafts, claimId, () => command.mutateAsync({ body, key: draft.key }));
  };
}

export const useWithdrawClaim = (claimId) =>
  useCommand({
    send: (_input, key) => postClaimAction(claimId, 'withdraw', {}, key),
    onSuccess: cacheClaim,
  });
