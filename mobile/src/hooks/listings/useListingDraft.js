import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import {
  dropListingDraft,
  findListingDraft,
  NEW_LISTING,
  replaceListingDraft,
  useListingDrafts,
} from '../../services/drafts/listingDrafts';
import { draftOf, holdsEdits } from './listingDraft';

/** `listing`, or a new one, with the host's changes. The device keeps only what differs. */
export function useListingDraft(listing) {
  const key = listing?.id ?? NEW_LISTING;
  const changes = useListingDrafts(({ byKey }) => byKey[key]);
  const latest = () => draftOf(listing, findListingDraft(key));

  // A mere look-up leaves no draft behind.
  useEffect(() => () => holdsEdits(findListingDraft(key)) || dropListingDraft(key), [key]);

  /** `more` is some fields, or a function of the latest draft that gives them. */
  function change(more) {
    const untouched = draftOf(listing);
    const all = {
      ...findListingDraft(key),
      ...(typeof more === 'function' ? more(latest()) : more),
    };
    // A currency that was chosen must not follow the address, even if it is the default.
    const differs = ([field, value]) =>
      !isEqual(value, field === 'currency' ? listing?.currency : untouched[field]);
    const kept = Object.entries(all).filter(differs);
    if (kept.every(([field]) => field === 'step')) dropListingDraft(key);
    else replaceListingDraft(key, Object.fromEntries(kept));
  }

  return {
    draft: draftOf(listing, changes),
    hasChanges: holdsEdits(changes),
    latest,
    change,
    discard: () => dropListingDraft(key),
  };
}
