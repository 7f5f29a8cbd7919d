import { markNotificationsRead } from '../../api/notifications';
import { queryClient } from '../../api/queryClient';

/** Marks one notification, or with no `id` the list. */
export const markRead = (id) =>
  markNotificationsRead(id).then(
    () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
    // Offline they simply stay unread.
    () => {},
  );
