import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { showToast } from '../../device/toast';
import { claimDrafts, useClaimDrafts } from '../../services/drafts/claimDrafts';
import { showMoney } from '../../utils/format';
import { fetchRecentClaims, findClaimMadeBy, retireDraft } from './filing';

const LOOK_AGAIN_MS = 15_000;
const queryKey = ['unansweredClaims'];
const bookingsWithOpenForm = new Set();

const unansweredIn = ({ claims }) => Object.keys(claims).filter((id) => claims[id].isUnanswered);

async function retireIfArrived(bookingId) {
  const findClosedDraft = () => !bookingsWithOpenForm.has(bookingId) && claimDrafts.find(bookingId);
  if (!findClosedDraft()) return;
  const claims = await fetchRecentClaims(bookingId);
  const draft = findClosedDraft();
  const filed = draft && findClaimMadeBy(draft, claims);
  if (!filed) return;
  retireDraft(filed, { description: draft.description.trim() });
  showToast(`Your claim for ${showMoney(filed.amount, filed.currency)} has arrived`);
}

/** Keeps looking for claims whose answer was lost, once their form is closed. */
export function useUnansweredClaims() {
  useQuery({
    queryKey,
    queryFn: () => Promise.all(unansweredIn(useClaimDrafts.getState()).map(retireIfArrived)),
    enabled: useClaimDrafts((drafts) => unansweredIn(drafts).length > 0),
    refetchInterval: LOOK_AGAIN_MS,
    meta: { persist: false },
  });
}

/** An open form looks for its own claim, since it goes on to show it. */
export function useOpenClaimForm(bookingId) {
  useEffect(() => {
    bookingsWithOpenForm.add(bookingId);
    return () => {
      bookingsWithOpenForm.delete(bookingId);
      queryClient.invalidateQueries({ queryKey });
    };
  }, [bookingId]);
  return { isClosed: () => !bookingsWithOpenForm.has(bookingId) };
}
