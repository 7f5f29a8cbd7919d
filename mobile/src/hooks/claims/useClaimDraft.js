import { coverageOf, totalValue, validateClaim } from '@storage/rules';
import { BLANK_CLAIM_DRAFT, claimDrafts, useClaimDrafts } from '../../services/drafts/claimDrafts';
import { amountAsText, deviceLocale, readAmount } from '../../utils/format';
import { useUploadedUrls } from '../useMedia';
import { useNow } from '../useNow';
import { useClaimableItems } from './useClaimableItems';

/** A booking's saved draft, the claim that it makes, and that claim's problems by field. */
export function useClaimDraft(booking) {
  const now = useNow();
  const draft = useClaimDrafts(({ claims }) => claims[booking.id]) ?? BLANK_CLAIM_DRAFT;
  const items = useClaimableItems(booking);
  const uploads = useUploadedUrls(draft.photos);

  const pickedIds = new Set(draft.itemIds);
  const pickedItems = items.filter(({ id }) => pickedIds.has(id));
  const itemsValue = totalValue(pickedItems);
  const suggestion = itemsValue > 0 ? amountAsText(itemsValue, booking.currency) : '';
  const amountText = draft.amountText ?? suggestion;
  const reading = readAmount(amountText, booking.currency);

  const claim = {
    amount: reading.value,
    description: draft.description.trim(),
    photoUrls: uploads.urls,
    incidentDate: draft.incidentDate,
    cause: draft.cause,
    itemIds: pickedItems.map(({ id }) => id),
    policeReference: (draft.cause === 'theft' && draft.policeReference.trim()) || null,
  };

  const knownItemIds = items.map(({ id }) => id);
  const problems = validateClaim(claim, { booking, now, knownItemIds, locale: deviceLocale });
  if (reading.problem) problems.amount = reading.problem;
  // A photo that is still on its way counts: sending waits for it.
  if (!uploads.isComplete) delete problems.photoUrls;
  // An unanswered claim may itself be what has lowered the remaining coverage.
  if (draft.isUnanswered && claim.amount === draft.sentAmount) delete problems.amount;

  return {
    booking,
    now,
    coverage: coverageOf(booking, now),
    draft,
    edit: (changes) => claimDrafts.edit(booking.id, changes),
    setAmount: (amount) =>
      claimDrafts.edit(booking.id, { amountText: amountAsText(amount, booking.currency) }),
    items,
    pickedItems,
    itemsValue,
    amountText,
    failedPhotos: uploads.failedCount,
    claim,
    problems,
  };
}
