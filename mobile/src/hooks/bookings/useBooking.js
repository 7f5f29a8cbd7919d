import { RUNNING_STATES } from '@storage/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchBookings, fetchCheckEvent } from '../../api/bookings';
import { usePagedQuery } from '../usePagedQuery';
import { bookingQuery, findListedBooking, keepOnDevice } from './bookingCache';

export function useBooking(id) {
  return useQuery({
    ...bookingQuery(id),
    enabled: Boolean(id),
  });
}

/** `useBooking`, with a list's copy standing in until the booking itself is on the device. */
export function useListedBooking(id) {
  const query = useBooking(id);
  return query.data ? query : { ...query, data: findListedBooking(id) };
}

/** A submission that a later one has replaced, which the booking itself holds only in outline. */
export const useCheckEvent = (bookingId, eventId) =>
  useQuery({
    queryKey: ['checkEvent', eventId],
    queryFn: () => fetchCheckEvent(bookingId, eventId),
    staleTime: Infinity,
  });

/** Newest first, as `items`. */
export function useBookings({ role, states, limit = 50 }) {
  const query = usePagedQuery({
    queryKey: ['bookings', { role, states, limit }],
    fetchPage: (cursor) => fetchBookings({ role, states, limit, cursor }),
  });

  // A tenant needs the address, the check screens and the coverage where there is no signal.
  const { items } = query;
  useEffect(() => {
    if (role !== 'tenant') return;
    items.filter(({ state }) => RUNNING_STATES.includes(state)).forEach(keepOnDevice);
  }, [role, items]);
  return query;
}
