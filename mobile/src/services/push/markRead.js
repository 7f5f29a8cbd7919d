import { MAX_MARKED_READ } from '@storage/rules';
import { markNotificationsRead } from '../../api/notifications';
import { queryClient } from '../../api/queryClient';

export const markRead = (ids) =>
  markNotificationsRead(ids.slice(0, MAX_MARKED_READ)).then(
    () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
    // Offline they simply stay unread.
    () => {},
  );
