import { CLOSED_STATES } from '@storage/rules';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { fetchBooking, requestBooking } from '../../api/bookings';
import { showToast } from '../../device/toast';
import { requestDrafts } from '../../services/drafts/bookingDrafts';
import { useConfig } from '../account/useConfig';
import { useCommand, useReceipt } from '../useCommand';
import { useNow } from '../useNow';
import { showBooking } from './bookingCache';
import { keepLaterEdits, readRequestDraft, UNTRIED } from './requestDraft';

const rateOf = ({ pricePerM2Month, currency }) => ({ pricePerM2Month, currency });

const isSameRate = (a, b) => a.pricePerM2Month === b.pricePerM2Month && a.currency === b.currency;

/** Settles a draft whose request turns out to have arrived without an answer. */
export function useArrivedRequest(listingId, draft, enabled) {
  const isAsSent = draft.wasTried && !draft.isEditedAfterTry;
  const bookingId = useReceipt({ kind: 'booking', key: draft.key, enabled });
  useEffect(() => {
    if (!bookingId) return;
    if (isAsSent) requestDrafts.drop(listingId);
    else keepLaterEdits(listingId, bookingId);
    showToast('Your request got through');
  }, [listingId, bookingId, isAsSent]);
}

/** The booking form's state. Its draft holds the idempotency key. */
export function useBookingRequest(listing) {
  const now = useNow();
  const { paymentLimits } = useConfig();
  const queryClient = useQueryClient();
  const draft = requestDrafts.useDraft(listing.id);
  const changeDraft = (changes) => requestDrafts.change(listing.id, changes);
  const { values, request, problems, price } = readRequestDraft(draft, {
    listing,
    now,
    paymentLimits,
  });

  const sending = useCommand({
    keyOf: ({ key }) => key,
    send: async ({ body }, key) => ({ booking: await requestBooking(body, key) }),
    onEarlier: async (id) => ({ booking: await fetchBooking(id), isEarlierTry: true }),
    onSuccess: ({ booking }) => showBooking(booking),
    // A refusal means that the listing or the account is no longer as shown.
    async onError(error) {
      if (error.isTemporary) return;
      changeDraft(UNTRIED);
      const stale = [['listing', listing.id], ['me'], ['bookings']];
      await Promise.all(stale.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    },
  });

  function change(changes) {
    if (sending.isError) sending.reset();
    changeDraft((current) => ({
      key: randomUUID(),
      rate: rateOf(listing),
      ...current,
      ...changes,
      title: listing.title,
      isEditedAfterTry: current.wasTried,
    }));
  }

  async function send(key) {
    // Fixed now, so that a retry after midnight is still the same request.
    changeDraft({ key, startDate: request.startDate, rate: rateOf(listing), wasTried: true });
    const body = {
      ...request,
      expectedMonthlyPrice: price.monthlyPrice,
      expectedCurrency: listing.currency,
    };
    const sent = await sending.mutateAsync({ body, key });
    // An earlier try has since been cancelled or has lapsed, so this is a new request.
    if (CLOSED_STATES.includes(sent.booking.state) && key === draft.key) return send(randomUUID());
    if (sent.isEarlierTry) keepLaterEdits(listing.id, sent.booking.id);
    else requestDrafts.drop(listing.id);
    return sent;
  }

  return {
    values,
    request,
    price,
    problems,
    earlierRate: draft.rate && !isSameRate(draft.rate, listing) ? draft.rate : undefined,
    failure: sending.error,
    change,
    submit: (onSent) => send(draft.key).then(onSent, () => {}),
  };
}
