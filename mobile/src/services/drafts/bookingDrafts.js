import { createDrafts } from './createDrafts';

/** By listing id. */
export const requestDrafts = createDrafts('requestDrafts', 'unsent storage request');

/** By booking id. */
export const ratingDrafts = createDrafts('ratingDrafts', 'unsent rating');

/** By booking id. Only the fields that were touched. */
export const changeDrafts = createDrafts('changeDrafts', 'unsent booking change');

/** By booking id, for each kind of check. */
export const checkDrafts = {
  in: createDrafts('checkInDrafts', 'unsent check-in'),
  out: createDrafts('checkOutDrafts', 'unsent check-out'),
};

export const photosOfCheck = ({ photos = [], entries = {}, newItem }) => [
  ...photos,
  ...(newItem?.photos ?? []),
  ...Object.values(entries).flatMap((entry) => entry.photos),
];
