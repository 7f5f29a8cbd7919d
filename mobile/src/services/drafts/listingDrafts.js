import { discardAttachments } from '../media';
import { createDrafts } from './createDrafts';

export const NEW_LISTING = 'new';

/** What a host has changed in the wizard and not yet saved, by listing id or under NEW_LISTING. */
const drafts = createDrafts('listingDrafts', 'unsaved listing');

export const useListingDrafts = drafts.useStore;

export const changeListingDraft = drafts.change;

export const dropListingDraft = (key) => discardAttachments(drafts.drop(key).media ?? []);
