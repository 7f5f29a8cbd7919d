import isEqual from 'fast-deep-equal';
import { fetchBooking } from '../../api/bookings';
import { claimFactsQuery } from '../../api/claims';
import { findListed } from '../../api/findListed';
import { queryClient } from '../../api/queryClient';

export const bookingQuery = (id) => ({
  queryKey: ['booking', id],
  queryFn: () => fetchBooking(id),
});

/** The newest copy in any list. It lacks only the timeline and the check events. */
export const findListedBooking = (id) =>
  findListed(['bookings'], (booking) => booking.id === id)?.item;

/** Loads a listed booking in full, unless the device's copy already agrees with the list. */
export function keepOnDevice(listed) {
  const query = bookingQuery(listed.id);
  const saved = queryClient.getQueryData(query.queryKey);
  const isCurrent = isEqual({ ...saved, ...listed }, saved);
  if (!isCurrent) queryClient.prefetchQuery(query);
  // Only when they are missing, or a change has made them stale.
  if (listed.checkInAt)
    queryClient.prefetchQuery({ ...claimFactsQuery(listed.id), staleTime: Infinity });
}

const replaceIn = (list, booking) =>
  list && {
    ...list,
    pages: list.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === booking.id ? booking : item)),
    })),
  };

/** Shows a booking that the server has just returned on every screen that has it. */
export async function showBooking(booking) {
  const { queryKey } = bookingQuery(booking.id);
  // A read that left before the change would bring the old booking back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, booking);
  queryClient.setQueriesData({ queryKey: ['bookings'] }, (list) =>
    list?.pages ? replaceIn(list, booking) : undefined,
  );
  for (const staleKey of [['bookings'], ['listings'], ['listing', booking.listingId]]) {
    queryClient.invalidateQueries({ queryKey: staleKey });
  }
}
