import { randomUUID } from 'expo-crypto';
import * as api from '../../api/listings';
import { queryClient } from '../../api/queryClient';
import { ensureAllUploaded } from '../../services/media';
import {
  changeListingDraft,
  dropListingDraft,
  NEW_LISTING,
  useListingDrafts,
} from '../../services/drafts/listingDrafts';
import { usePagedQuery } from '../usePagedQuery';
import { editedFields } from './listingDraft';

const OWN_LISTINGS = ['listings', 'mine'];

export const useOwnListings = () =>
  usePagedQuery({ queryKey: OWN_LISTINGS, fetchPage: api.fetchOwnListings });

async function remember(listing) {
  queryClient.setQueryData(['listing', listing.id], listing);
  await queryClient.invalidateQueries({ queryKey: OWN_LISTINGS });
  return listing;
}

/** A request that got no answer is repeated as it was, and later changes follow as an edit. */
async function createOnce(fields) {
  const { unanswered } = useListingDrafts.getState().byKey[NEW_LISTING];
  const request = unanswered ?? { fields, key: randomUUID() };
  changeListingDraft(NEW_LISTING, { unanswered: request });
  const listing = await api.createListing(request.fields, request.key).catch((error) => {
    if (!error.isTemporary) changeListingDraft(NEW_LISTING, { unanswered: undefined });
    throw error;
  });
  return unanswered ? api.editListing(listing.id, fields) : listing;
}

/** Edits `listing`, or creates one when there is none yet. */
export async function saveListing(listing, fields, media) {
  const complete = { ...fields, mediaUrls: await ensureAllUploaded(media) };
  if (!listing) return remember(await createOnce(complete));
  return remember(await api.editListing(listing.id, editedFields(complete, listing)));
}

/** Resolves to the listing. If its `missing` isn't empty, it was not published. */
export async function publishIfReady(id) {
  const listing = await api.fetchListing(id);
  return remember(listing.missing.length > 0 ? listing : await api.publishListing(id));
}

export const pauseListing = async (id) => remember(await api.pauseListing(id));

export async function deleteListing(id) {
  await remember(await api.deleteListing(id));
  dropListingDraft(id);
}
