import {
  findProblems,
  idCheck,
  listCheck,
  objectCheck,
  optional,
  problem,
  textCheck,
  trimmedOrNull,
} from './checks.js';
import { itemsInStorage, MAX_ITEMS_PER_BOOKING, MAX_PHOTOS_PER_ITEM } from './inventory.js';
import { photosCheck } from './media.js';

export const MAX_HOST_CHECK_PHOTOS = 10;

const NOTE_LENGTH = 1000;
const noteCheck = optional(textCheck('Note', { min: 0, max: NOTE_LENGTH }));

const entryCheck = objectCheck('An item', {
  id: idCheck('An item id'),
  photoUrls: optional(photosCheck({ max: MAX_PHOTOS_PER_ITEM })),
  note: noteCheck,
});

export const submissionChecks = {
  items: listCheck('Items', entryCheck, { max: MAX_ITEMS_PER_BOOKING }),
  note: noteCheck,
};

export const confirmationChecks = {
  photoUrls: photosCheck({ min: 1, max: MAX_HOST_CHECK_PHOTOS }),
  note: noteCheck,
};

export const sendBackChecks = { note: textCheck('Note', { max: NOTE_LENGTH }) };

/** From the second send-back on, a check is support's to settle. */
export const isDisputed = ({ sendBacks }) => sendBacks >= 2;

/** The stored items that have no photo nor, at check-out, a note of their own that they are missing. */
export function itemsLackingEvidence(kind, inventory, { items }) {
  const hasEvidence = ({ photoUrls, note }) =>
    photoUrls?.length || (kind === 'out' && note?.trim());
  const evidenced = new Set(items.filter(hasEvidence).map(({ id }) => id));
  return itemsInStorage(inventory).filter(({ id }) => !evidenced.has(id));
}

function findEntriesProblem(kind, inventory, submission) {
  const ids = submission.items.map(({ id }) => id);
  const known = new Set(inventory.map(({ id }) => id));
  if (ids.some((id) => !known.has(id))) {
    return problem('unknown_item', "Send only items from this booking's inventory");
  }
  if (new Set(ids).size < ids.length) return problem('repeated_item', 'Send each item once');
  if (kind === 'in' && itemsInStorage(inventory).length === 0) {
    return problem('required', 'Add at least one item');
  }
  const [first, ...others] = itemsLackingEvidence(kind, inventory, submission);
  if (first) {
    const which = others.length ? `${first.name} and ${others.length} more` : first.name;
    const alternative = kind === 'out' ? ', or a note that it is missing' : '';
    return problem('photo_required', `Add a photo of ${which}${alternative}`);
  }
}

/** The tenant's check-in (`kind` 'in') or check-out ('out'), against the booking's inventory. */
export const validateSubmission = (submission, { kind, inventory }) =>
  findProblems(submissionChecks, submission, {
    items: () => findEntriesProblem(kind, inventory, submission),
  });

/**
 * The copy of the inventory that a submission keeps as evidence. An item of `checkedIn` that has
 * left the inventory is in it as deleted, so that nobody takes it for collected.
 */
export function freezeInventory(inventory, entries, checkedIn) {
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const listed = new Set(inventory.map(({ id }) => id));
  const shown = inventory
    .filter(({ id, retrieved }) => !retrieved || entryById.get(id)?.photoUrls?.length)
    .map(({ id, name, category, quantity, value }) => {
      const photoUrls = entryById.get(id).photoUrls ?? [];
      const note = trimmedOrNull(entryById.get(id).note);
      return { id, name, category, quantity, value, photoUrls, note, missing: !photoUrls.length };
    });
  const deleted = checkedIn
    .filter(({ id }) => !listed.has(id))
    .map((item) => ({ ...item, photoUrls: [], note: null, missing: false, deleted: true }));
  return [...shown, ...deleted];
}
