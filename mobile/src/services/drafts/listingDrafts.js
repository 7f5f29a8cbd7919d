import { currencyCheck } from '@storage/rules';
import { getLocales } from 'expo-localization';
import { discardAttachments } from '../media';
import { createDrafts } from './createDrafts';

export const NEW_LISTING = 'new';

const { currencyCode } = getLocales()[0];
export const DEFAULT_CURRENCY = currencyCheck(currencyCode) ? 'EUR' : currencyCode;

function fromFirstRelease({ match, unanswered, ...draft }, key) {
  const { pin, priceText, step } = draft;
  const isPinFromLookup = Boolean(match) && pin?.lat === match.lat && pin?.lon === match.lon;
  return {
    ...(key === NEW_LISTING && priceText && { currency: DEFAULT_CURRENCY }),
    ...draft,
    ...(pin && {
      isPinFromLookup,
      isPinApproximate: isPinFromLookup && match.precision === 'town',
    }),
    ...(unanswered && { commandKey: unanswered.key }),
    // A refused video left the draft at step -1. The video is on the last step.
    step: step < 0 ? 4 : step,
  };
}

/** What a host has changed in the wizard and not yet saved, by listing id or under NEW_LISTING. */
const drafts = createDrafts('listingDrafts', 'unsaved listing', { migrations: [fromFirstRelease] });

export const useListingDrafts = drafts.useStore;

export const findListingDraft = (key) => useListingDrafts.getState().byKey[key];

export const changeListingDraft = drafts.change;

export const replaceListingDraft = (key, draft) =>
  useListingDrafts.setState(({ byKey }) => ({ byKey: { ...byKey, [key]: draft } }));

/** For a new listing that turns out to have arrived: what was entered becomes its unsaved edits. */
export const attachNewDraftTo = (listingId) =>
  useListingDrafts.setState(({ byKey: { [NEW_LISTING]: draft, ...others } }) => ({
    byKey: { ...others, [listingId]: { ...draft, ...others[listingId] } },
  }));

export const dropListingDraft = (key) => discardAttachments(drafts.drop(key).media ?? []);
