import { findSimilarClaim } from '@storage/rules';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchClaim, fetchClaimFacts, postClaim } from '../../api/claims';
import { showToast } from '../../device/toast';
import { claimDrafts } from '../../services/drafts/claimDrafts';
import { useCommand } from '../useCommand';
import { isFormOpen, retireDraft, sendDraft, useOnFiled } from './arrivals';
import { readDraft } from './draftClaim';
import { uploadFilesOf } from './useClaimChanges';
import { refreshCoverage } from './useClaims';

/** With no draft left, the claim has turned up meanwhile. */
function reportUnfiled(draft, { message }) {
  if (draft?.isUnanswered) {
    const promise = "We'll tell you if it has arrived.";
    showToast('No answer to your claim yet', { message: promise, tone: 'warning' });
  } else if (draft) {
    showToast('Your claim is still a draft', { message, tone: 'danger' });
  }
}

/**
 * Sends the draft of `useClaimDraft`, and calls `onFiled(claim)` once, whether the claim came as
 * the answer or turned up later.
 */
export function useClaimFiling({ booking, draft, items, claim, problems }, onFiled) {
  const { id: bookingId, currency } = booking;
  useOnFiled(bookingId, onFiled);

  const command = useCommand({
    send: ({ body }, key) => postClaim(bookingId, body, key),
    keyOf: ({ key }) => key,
    onEarlier: fetchClaim,
    onSuccess: (filed, { key }) => retireDraft(filed, key),
    onError: () => refreshCoverage(bookingId),
  });

  /** Resolves to an earlier claim if the tenant must first say that this is another one. */
  async function file({ allowSimilar }) {
    const { key } = draft;
    // A repeat would find its own first try.
    const isRepeat = draft.isUnanswered && claim.amount === draft.sentAmount;
    if (!allowSimilar && !isRepeat) {
      const similar = findSimilarClaim(claim, (await fetchClaimFacts(bookingId)).claims);
      if (similar) return fetchClaim(similar.id);
    }

    const { claim: body } = readDraft(draft, { items, currency, ...(await uploadFilesOf(draft)) });
    if (claimDrafts.find(bookingId)?.key !== key) return undefined;
    claimDrafts.edit(bookingId, { sentAmount: body.amount });
    return sendDraft(claimDrafts, bookingId, () => command.mutateAsync({ body, key }));
  }

  // Named, so that a form which is closed and opened again still knows that it is sending.
  const mutationKey = ['fileClaim', bookingId];
  const isSending = useIsMutating({ mutationKey }) > 0;
  const filing = useMutation({
    mutationKey,
    mutationFn: file,
    onError: (error) => isFormOpen(bookingId) || reportUnfiled(claimDrafts.find(bookingId), error),
  });

  // The form's own figure follows the coverage from here, and the server's would go stale.
  const { reset } = filing;
  const isRefusalKnown = Boolean(filing.error?.fields?.amount && problems.amount);
  useEffect(() => {
    if (isRefusalKnown) reset();
  }, [isRefusalKnown, reset]);

  return {
    send: ({ allowSimilar = false } = {}) => filing.mutate({ allowSimilar }),
    dismiss: reset,
    isSending,
    isUnanswered: draft.isUnanswered && !isSending,
    similar: filing.data,
    failure: filing.error,
  };
}
