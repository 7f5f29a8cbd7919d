import { itemsInStorage, itemsLackingEvidence, submissionChecks } from '@storage/rules';
import { useMutation } from '@tanstack/react-query';
import { flushInventory } from '../../services/inventory';
import { ensureAllUploaded } from '../../services/media';
import { checkDrafts } from '../../services/drafts/bookingDrafts';
import { useInventory } from '../inventory/useInventory';
import { dropCheckDraft, submittedItemsById } from './checkDraft';
import { useBookingAction } from './useBookingAction';

/** After a send-back only the faulty photos need retaking. At check-in, inventory photos count. */
function startingEntry(item, kind, sent) {
  if (sent) return { photos: sent.photoUrls, isMissing: sent.missing, note: sent.note ?? '' };
  const photos = kind === 'in' ? (item.photoUrls ?? []) : [];
  return { photos, isMissing: false, note: '' };
}

const toSubmitted = ({ id, entry }) =>
  entry.isMissing ? { id, photoUrls: [], note: entry.note } : { id, photoUrls: entry.photos };

const withUploadedPhotos = async (item) => ({
  ...item,
  photoUrls: await ensureAllUploaded(item.photoUrls),
});

/** The tenant's side of a check: a row for each stored item, kept as a draft until it is sent. */
export function useTenantCheck(booking, kind) {
  const drafts = checkDrafts[kind];
  const { entries = {}, note = '' } = drafts.useDraft(booking.id);
  const inventory = useInventory(booking.id);
  const action = useBookingAction(booking.id, `check-${kind}`);

  const sentBefore = submittedItemsById(booking, kind);
  const rows = itemsInStorage(inventory.items).map((item) => ({
    id: item.id,
    item,
    entry: entries[item.id] ?? startingEntry(item, kind, sentBefore.get(item.id)),
  }));
  // The general note is left out here: it would count as reporting every item missing.
  const items = rows.map(toSubmitted);
  const lacking = itemsLackingEvidence(kind, inventory.items, { items });
  const noteProblem = submissionChecks.note(note);

  const sending = useMutation({
    async mutationFn() {
      await flushInventory();
      const uploaded = await Promise.all(items.map(withUploadedPhotos));
      await action.mutateAsync({ items: uploaded, note });
      dropCheckDraft(booking.id, kind);
    },
    // Another device may have added an item, which then needs its photo too.
    onError: () => void inventory.query.refetch(),
  });

  function change(changes) {
    if (sending.isError) sending.reset();
    drafts.change(booking.id, changes);
  }

  return {
    inventory,
    rows,
    lacking,
    note,
    noteProblem,
    failure: sending.error,
    setNote: (text) => change({ note: text }),
    changeEntry: ({ id, entry }, changes) =>
      change((draft) => ({
        entries: { ...draft.entries, [id]: { ...(draft.entries?.[id] ?? entry), ...changes } },
      })),
    submit: (onSent) => sending.mutateAsync().then(onSent, () => {}),
  };
}
