// What becomes of a draft once the server is known to have it, by its reply or by its receipt.
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchClaim } from '../../api/claims';
import { queryClient } from '../../api/queryClient';
import { fetchReceipt } from '../../api/receipts';
import { showToast } from '../../device/toast';
import {
  claimDrafts,
  claimOmissions,
  evidenceDrafts,
  isEvidenceStarted,
  useClaimDrafts,
} from '../../services/drafts/claimDrafts';
import { discardAttachments } from '../../services/media';
import { showMoney } from '../../utils/format';
import { listOmissions, splitFiles } from './omissions';
import { cacheClaim } from './useClaims';

const openForms = new Map();

export const isFormOpen = (bookingId) => openForms.has(bookingId);

/** An open form hears of its claim in place of a toast, since it goes on to show it. */
export function useOnFiled(bookingId, onFiled) {
  useEffect(() => {
    openForms.set(bookingId, onFiled);
    return () => openForms.delete(bookingId);
  }, [bookingId, onFiled]);
}

function announce({ id, amount, currency }) {
  const warning = { tone: 'warning', message: 'Your later changes are not in it.' };
  const title = `Your claim for ${showMoney(amount, currency)} has arrived`;
  showToast(title, claimOmissions.find(id) && warning);
}

/** Drops the draft that made this claim. Words and files that came too late wait as evidence. */
export async function retireDraft(claim, key) {
  await cacheClaim(claim);
  const draft = claimDrafts.find(claim.bookingId);
  if (draft?.key !== key) return;

  const { held, late } = splitFiles(draft, [claim]);
  const changes = listOmissions(draft, claim, late);
  const note = draft.description.trim() === claim.description ? '' : draft.description;
  if (changes.length > 0) claimOmissions.edit(claim.id, { changes });
  if (isEvidenceStarted({ note, ...late })) evidenceDrafts.edit(claim.id, { note, ...late });

  (openForms.get(claim.bookingId) ?? announce)(claim);
  claimDrafts.edit(claim.bookingId, held);
  claimDrafts.discard(claim.bookingId);
}

/** Takes out of an evidence draft what the claim now holds. The rest is a new command. */
export async function retireEvidence(claim, key) {
  await cacheClaim(claim);
  const draft = evidenceDrafts.find(claim.id);
  if (draft?.key !== key) return;

  const { held, late } = splitFiles(draft, claim.timeline);
  const isNoteHeld = claim.timeline.some(({ note }) => note === draft.note.trim());
  const rest = { note: isNoteHeld ? '' : draft.note, ...late };
  if (!isEvidenceStarted(rest)) return evidenceDrafts.discard(claim.id);
  evidenceDrafts.edit(claim.id, { ...rest, isUnanswered: false, key: randomUUID() });
  discardAttachments([...held.photos, ...held.documents]);
}

/** Marks a draft as unanswered while `send` runs, since the app may be closed before any reply. */
export async function sendDraft(drafts, id, send) {
  const { key, isUnanswered: wasUnanswered } = drafts.find(id);
  drafts.edit(id, { isUnanswered: true });
  try {
    await send();
  } catch (error) {
    // Its receipt has come meanwhile.
    if (drafts.find(id)?.key !== key) return;
    // "Too fast" answers this request, and says nothing of an earlier one.
    const isUnanswered = Boolean(error.mayHaveArrived || (error.isTemporary && wasUnanswered));
    drafts.edit(id, { isUnanswered });
    queryClient.invalidateQueries({ queryKey: ['receipt'] });
    throw error;
  }
}

async function retireIfArrived(key, retire) {
  const claimId = await fetchReceipt('claim', key);
  if (claimId) await retire(await fetchClaim(claimId), key);
}

function useReceiptsOf(shelf, retire) {
  const keys = useClaimDrafts(
    useShallow((shelves) =>
      Object.values(shelves[shelf]).flatMap(({ key, isUnanswered }) => (isUnanswered ? key : [])),
    ),
  );
  useQuery({
    queryKey: ['receipt', shelf, keys],
    queryFn: () => Promise.all(keys.map((key) => retireIfArrived(key, retire))),
    enabled: keys.length > 0,
    // Only a query that has data is restarted when it goes stale in mid-flight.
    initialData: [],
    retry: (_failures, error) => Boolean(error.isTemporary),
    meta: { persist: false },
  });
}

/** Asks after each unanswered draft at the start, and whenever the server reports a change. */
export function useUnansweredClaims() {
  useReceiptsOf('claims', retireDraft);
  useReceiptsOf('evidence', retireEvidence);
}
