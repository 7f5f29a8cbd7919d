import { MAX_PAGE_SIZE, NEVER_STORED_STATES, OPEN_STATES } from '@storage/rules';
import { useCallback, useEffect } from 'react';
import { groupBookings } from './groupBookings';
import { useBookings } from './useBooking';

/**
 * One side's bookings as `groups`, with a `query` for PagedList. Open bookings are loaded in full,
 * and ended ones apart, so that one which needs the user doesn't hide behind newer dead requests.
 */
export function useBookingGroups(role) {
  const open = useBookings({ role, states: OPEN_STATES, limit: MAX_PAGE_SIZE });
  const ended = useBookings({ role, states: ['ended'] });
  const neverStored = useBookings({ role, states: NEVER_STORED_STATES, limit: 20 });
  const { refetch: refetchOpen, fetchNextPage: fetchMoreOpen } = open;
  const [refetchEnded, refetchNeverStored] = [ended.refetch, neverStored.refetch];

  const hasMoreOpen = open.hasNextPage && !open.isFetching && !open.isError;
  useEffect(() => {
    if (hasMoreOpen) fetchMoreOpen({ cancelRefetch: false });
  }, [hasMoreOpen, fetchMoreOpen]);

  const refetch = useCallback(
    (options) =>
      Promise.all([refetchOpen, refetchEnded, refetchNeverStored].map((each) => each(options))),
    [refetchOpen, refetchEnded, refetchNeverStored],
  );

  // A booking in two lists has just closed, and closed ones never reopen.
  const lists = [open, ended, neverStored];
  const byId = new Map(lists.flatMap(({ items }) => items).map((each) => [each.id, each]));
  const failed = lists.find(({ isError }) => isError);
  return {
    bookings: [...byId.values()],
    groups: groupBookings([...byId.values()]),
    query: {
      ...(ended.hasNextPage ? ended : neverStored),
      data: open.data && ended.data && neverStored.data,
      isError: Boolean(failed),
      error: failed?.error,
      refetch,
    },
  };
}
