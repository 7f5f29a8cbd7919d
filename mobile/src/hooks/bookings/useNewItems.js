import { findProblems, itemChecks } from '@storage/rules';
import { checkDrafts } from '../../services/drafts/bookingDrafts';
import { saveItem } from '../../services/inventory';
import { discardAttachments } from '../../services/media';
import { readAmount } from '../../utils/format';
import { useFilePicker } from '../useFilePicker';

const BLANK = { photos: [], name: '', valueText: '' };

/** Lists things at the door: a photo, its name and value, and straight on to the next photo. */
export function useNewItems({ id: bookingId, currency }) {
  const { newItem } = checkDrafts.in.useDraft(bookingId);
  const update = (next) =>
    void checkDrafts.in.change(bookingId, (draft) => ({ newItem: next(draft.newItem) }));
  const change = (changes) => update((item) => ({ ...BLANK, ...item, ...changes }));

  const picker = useFilePicker({
    key: `new item ${bookingId}`,
    onAdd: (photos) =>
      update((item = BLANK) => {
        discardAttachments(item.photos);
        return { ...item, photos };
      }),
  });

  // Backing out of the camera ends the round.
  const takePhoto = () =>
    void picker
      .pick({ source: 'camera', limit: 1 })
      .then(() => update((item) => (item === BLANK ? undefined : item)));

  const { name, valueText, photos } = newItem ?? BLANK;
  const amount = readAmount(valueText, currency);
  const fields = { name: name.trim(), value: amount.value };

  function saveThen(next) {
    saveItem({ ...fields, bookingId, category: 'other', quantity: 1, photoUrls: photos });
    update(() => next);
  }

  return {
    item: newItem,
    problems: {
      ...findProblems({ name: itemChecks.name, value: itemChecks.value }, fields),
      ...(amount.problem && { value: amount.problem }),
    },
    cameraProblem: picker.problem,
    change,
    takePhoto,
    saveAndFinish: () => saveThen(undefined),
    saveAndGoOn() {
      saveThen(BLANK);
      takePhoto();
    },
    discard() {
      update(() => undefined);
      discardAttachments(photos);
    },
  };
}
