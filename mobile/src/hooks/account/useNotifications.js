import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchNotifications, markNotificationsRead } from '../../api/notifications';
import { useSession } from '../../stores/session';
import { usePagedQuery } from '../usePagedQuery';

export function useNotifications() {
  const query = usePagedQuery({ queryKey: ['notifications'], fetchPage: fetchNotifications });
  const unread = query.items.filter(({ readAt }) => !readAt);
  const unreadThreadIds = unread.map(({ threadId }) => threadId).filter(Boolean);
  return { ...query, unreadCount: unread.length, unreadThreadIds };
}

/** On leaving, so that what is new stays marked while the user reads. */
export function useMarkReadOnLeave() {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      if (!useSession.getState().isSignedIn) return;
      markNotificationsRead().then(
        () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
        // Offline they simply stay unread.
        () => {},
      );
    },
    [queryClient],
  );
}
