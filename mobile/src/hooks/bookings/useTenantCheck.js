import { itemsInStorage, itemsLackingEvidence, submissionChecks } from '@storage/rules';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { changeItem, flushInventory } from '../../services/inventory';
import { ensureAllUploaded } from '../../services/media';
import { checkDrafts } from '../../services/drafts/bookingDrafts';
import { useInventory } from '../inventory/useInventory';
import { discardDraft } from './arrivedDrafts';
import { submittedItemsById } from './checkDraft';
import { useBookingAction } from './useBookingAction';

/** After a send-back only the faulty photos need retaking. At check-in, inventory photos count. */
function startingEntry(item, kind, sent, shared) {
  const earlier = sent?.photoUrls ?? (kind === 'in' ? item.photoUrls : []);
  const photos = shared.length > 0 ? [] : earlier;
  return { photos, isMissing: Boolean(sent?.missing), note: sent?.note ?? '' };
}

function toSubmitted({ id, entry: { isMissing, note, photos } }, shared) {
  if (isMissing) return { id, photoUrls: [], note };
  return { id, photoUrls: photos.length > 0 ? photos : shared };
}

const withUploadedPhotos = async (item) => ({
  ...item,
  photoUrls: await ensureAllUploaded(item.photoUrls),
});

/** The tenant may go on while the photos go up, so this ends only once nothing has changed. */
async function uploadLatest(readLatest) {
  const { items } = readLatest();
  const uploaded = await Promise.all(items.map(withUploadedPhotos));
  const latest = readLatest();
  return isEqual(latest.items, items)
    ? { items: uploaded, note: latest.note }
    : uploadLatest(readLatest);
}

/**
 * The tenant's side of a check: a row for each stored item, kept as a draft until it is sent.
 * `shared` photos serve each item that has none of its own.
 */
export function useTenantCheck(booking, kind) {
  const drafts = checkDrafts[kind];
  const inventory = useInventory(booking.id);
  const action = useBookingAction(booking.id, `check-${kind}`);

  const sentBefore = submittedItemsById(booking, kind);
  function read({ entries = {}, note = '', photos: shared = [] } = {}) {
    const rows = itemsInStorage(inventory.items).map((item) => ({
      id: item.id,
      item,
      entry: entries[item.id] ?? startingEntry(item, kind, sentBefore.get(item.id), shared),
    }));
    return { rows, items: rows.map((row) => toSubmitted(row, shared)), note, shared };
  }
  const { rows, items, note, shared } = read(drafts.useDraft(booking.id));
  const lacking = itemsLackingEvidence(kind, inventory.items, { items });
  const noteProblem = submissionChecks.note(note);

  const sending = useMutation({
    async mutationFn() {
      await flushInventory();
      const body = await uploadLatest(() => read(drafts.find(booking.id)));
      await action.mutateAsync(body);
      rows.forEach(({ item }, index) => {
        const { photoUrls } = body.items[index];
        if (kind === 'in' && item.photoUrls.length === 0) changeItem(item, { photoUrls });
      });
      discardDraft(booking.id, `check-${kind}`);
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
    shared,
    setShared: (photos) => change({ photos }),
    setNote: (text) => change({ note: text }),
    changeEntry: ({ id, entry }, changes) =>
      change((draft) => ({
        entries: { ...draft.entries, [id]: { ...(draft.entries?.[id] ?? entry), ...changes } },
      })),
    submit: (onSent) => sending.mutateAsync().then(onSent, () => {}),
  };
}
