import { CLOSED_STATES, MAX_PAGE_SIZE } from '@storage/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { fetchBooking, fetchBookings, requestBooking } from '../../api/bookings';
import { requestDrafts } from '../../services/drafts/bookingDrafts';
import { useNow } from '../useNow';
import { readRequestDraft } from './readRequestDraft';
import { showBooking } from './bookingCache';

const rateOf = ({ pricePerM2Month, currency }) => ({ pricePerM2Month, currency });

const isSameRate = (a, b) => a.pricePerM2Month === b.pricePerM2Month && a.currency === b.currency;

async function sendOrFindEarlier(request, key) {
  try {
    return { booking: await requestBooking(request, key), wasSentBefore: false };
  } catch (error) {
    if (error.code !== 'idempotency_key_reused') throw error;
    // An earlier try got through unanswered, and the draft was edited since.
    const { items } = await fetchBookings({ role: 'tenant', limit: MAX_PAGE_SIZE });
    const listed = items.find(({ listingId }) => listingId === request.listingId);
    if (!listed) throw error;
    return { booking: await fetchBooking(listed.id), wasSentBefore: true };
  }
}

/** Resolves to `{ booking, wasSentBefore }`. */
async function requestOnce({ request, key }) {
  let sent = await sendOrFindEarlier(request, key);
  // That earlier try has since been cancelled or has lapsed, so this is a new request.
  if (CLOSED_STATES.includes(sent.booking.state)) {
    const draft = requestDrafts.change(request.listingId, { key: randomUUID() });
    sent = await sendOrFindEarlier(request, draft.key);
  }
  await showBooking(sent.booking);
  return sent;
}

/** The booking form's state. Its draft holds the idempotency key. */
export function useBookingRequest(listing) {
  const now = useNow();
  const queryClient = useQueryClient();
  const draft = requestDrafts.useDraft(listing.id);
  const changeDraft = (changes) => requestDrafts.change(listing.id, changes);
  const { values, request, problems, price } = readRequestDraft(draft, listing, now);

  const sending = useMutation({
    mutationFn: requestOnce,
    onSuccess: () => requestDrafts.drop(listing.id),
    // A refusal means that the listing or the account is no longer as shown.
    onError: (error) =>
      error.isTemporary ||
      Promise.all([
        queryClient.invalidateQueries({ queryKey: ['listing', listing.id] }),
        queryClient.invalidateQueries({ queryKey: ['me'] }),
      ]),
  });

  function change(changes) {
    if (sending.isError) sending.reset();
    changeDraft((current) => ({
      key: randomUUID(),
      rate: rateOf(listing),
      ...current,
      ...changes,
    }));
  }

  function submit(onSent) {
    // Fixed now, so that a retry after midnight is still the same request.
    const { key } = changeDraft({ startDate: request.startDate, rate: rateOf(listing) });
    const expected = {
      expectedMonthlyPrice: price.monthlyPrice,
      expectedCurrency: listing.currency,
    };
    return sending
      .mutateAsync({ request: { ...request, ...expected }, key })
      .then(onSent, () => {});
  }

  return {
    values,
    request,
    price,
    problems,
    earlierRate: draft.rate && !isSameRate(draft.rate, listing) ? draft.rate : undefined,
    failure: sending.error,
    change,
    submit,
  };
}
