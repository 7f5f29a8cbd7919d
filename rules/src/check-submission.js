import {
  findProblems,
  idCheck,
  listCheck,
  objectCheck,
  optional,
  problem,
  textCheck,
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

/** The stored items that have no photo nor, at check-out, a note that they are missing. */
export function itemsLackingEvidence(kind, inventory, { items, note }) {
  const hasText = (text) => kind === 'out' && typeof text === 'string' && text.trim() !== '';
  const evidenced = new Set(
    items.filter((entry) => entry.photoUrls?.length || hasText(entry.note)).map(({ id }) => id),
  );
  return hasText(note) ? [] : itemsInStorage(inventory).filter(({ id }) => !evidenced.has(id));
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
