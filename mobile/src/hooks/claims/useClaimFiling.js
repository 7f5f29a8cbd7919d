import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showToast } from '../../device/toast';
import { claimDrafts } from '../../services/drafts/claimDrafts';
import { fetchRecentClaims, fileDraft, findClaimMadeBy, retireDraft } from './filing';
import { useOpenClaimForm } from './useUnansweredClaims';

const LOOK_AGAIN_MS = 2000;

/** With no draft left, the claim has turned up meanwhile. */
function reportUnfiled(draft, { message }) {
  if (draft?.isUnanswered) {
    showToast('No answer to your claim yet', { message: 'We keep checking.', tone: 'warning' });
  } else if (draft) {
    showToast('Your claim is still a draft', { message, tone: 'danger' });
  }
}

/**
 * Sends the draft of `useClaimDraft`, and calls `onFiled(claim, { wasEdited })` once, whether the
 * claim came as the answer or turned up later.
 */
export function useClaimFiling({ booking, draft, claim, problems }, onFiled) {
  const bookingId = booking.id;
  const isDone = useRef(false);
  const { isClosed } = useOpenClaimForm(bookingId);

  function finish(filed) {
    if (isDone.current) return;
    isDone.current = true;
    onFiled(filed, { wasEdited: retireDraft(filed, claim) });
  }

  const sending = useMutation({
    mutationFn: ({ allowSimilar }) => fileDraft({ bookingId, draft, claim, allowSimilar }),
    onSuccess: ({ filed }) => filed && finish(filed),
    onError: (error) => isClosed() && reportUnfiled(claimDrafts.find(bookingId), error),
  });

  // The form's own figure follows the coverage from here, and the server's would go stale.
  const { reset } = sending;
  const isRefusalKnown = Boolean(sending.error?.fields?.amount && problems.amount);
  useEffect(() => {
    if (isRefusalKnown) reset();
  }, [isRefusalKnown, reset]);

  const isUnanswered = draft.isUnanswered && !sending.isPending;
  const { data: recentClaims = [] } = useQuery({
    queryKey: ['claims', 'recent', bookingId],
    queryFn: () => fetchRecentClaims(bookingId),
    enabled: isUnanswered,
    refetchInterval: LOOK_AGAIN_MS,
    meta: { persist: false },
  });
  const found = findClaimMadeBy(draft, recentClaims);
  useEffect(() => {
    if (found) finish(found);
  });

  return {
    send: ({ allowSimilar = false } = {}) => sending.mutate({ allowSimilar }),
    dismiss: reset,
    isSending: sending.isPending,
    isUnanswered,
    similar: sending.data?.similar,
    failure: sending.error,
  };
}
