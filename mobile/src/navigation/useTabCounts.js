import { useActiveRole } from '../hooks/account/useMe';
import { useUnread } from '../hooks/account/useNotifications';
import { needsMe, useBookingGroups } from '../hooks/bookings';

/** How much waits for the user, by tab. This also puts the bookings on the device at start. */
export function useTabCounts() {
  const { bookings } = useBookingGroups(useActiveRole());
  const tasks = bookings.filter(needsMe).length;
  const { count, threadIds } = useUnread();
  return { Bookings: tasks, Requests: tasks, Chat: threadIds.length, Profile: count };
}
