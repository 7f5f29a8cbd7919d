import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import * as api from '../../api/listings';
import { queryClient } from '../../api/queryClient';
import { showToast } from '../../device/toast';
import {
  attachNewDraftTo,
  changeListingDraft,
  dropListingDraft,
  NEW_LISTING,
  useListingDrafts,
} from '../../services/drafts/listingDrafts';
import { useCommand, useReceipt } from '../useCommand';
import { usePagedQuery } from '../usePagedQuery';

const OWN_LISTINGS = ['listings', 'mine'];

export const useOwnListings = () =>
  usePagedQuery({ queryKey: OWN_LISTINGS, fetchPage: api.fetchOwnListings });

const refreshList = () => queryClient.invalidateQueries({ queryKey: OWN_LISTINGS });

async function remember(listing) {
  queryClient.setQueryData(['listing', listing.id], listing);
  await refreshList();
  return listing;
}

function explainIfGone(cause) {
  if (cause.status !== 404) throw cause;
  refreshList();
  throw new Error('This listing has been deleted.', { cause });
}

export const editListing = (id, changes) =>
  api.editListing(id, changes).then(remember, explainIfGone);

export const pauseListing = (id) => api.pauseListing(id).then(remember, explainIfGone);

/** Resolves to the listing. If its `missing` isn't empty, it was not published. */
export async function publishIfReady(id) {
  const listing = await api.fetchListing(id).catch(explainIfGone);
  return remember(listing.missing.length > 0 ? listing : await api.publishListing(id));
}

/** The draft keeps one key, so it makes one listing, and later changes follow as an edit. */
export const useCreateListing = () =>
  useCommand({
    send: (fields, key) => api.createListing(fields, key).then(remember),
    keyOf: () =>
      changeListingDraft(NEW_LISTING, ({ commandKey = randomUUID() }) => ({ commandKey }))
        .commandKey,
    onEarlier: editListing,
  });

/** The draft of a new listing, until it is known to have arrived. */
export function useUnfinishedListing() {
  const draft = useListingDrafts(({ byKey }) => byKey[NEW_LISTING]);
  // An open wizard goes on with its draft.
  const arrivedAs = useReceipt({
    kind: 'listing',
    key: draft?.commandKey,
    enabled: useIsFocused(),
  });
  useEffect(() => {
    if (arrivedAs) attachNewDraftTo(arrivedAs);
  }, [arrivedAs]);
  return draft;
}

export const useDeleteListing = () =>
  useCommand({
    send: api.deleteListing,
    onSuccess(_listing, id) {
      dropListingDraft(id);
      showToast('Listing deleted');
      queryClient.invalidateQueries({ queryKey: ['listing', id] });
      return refreshList();
    },
  });
