import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { fetchNotifications, fetchUnread } from '../../api/notifications';
import { markRead } from '../../services/push/markRead';
import { useSession } from '../../stores/session';
import { usePagedQuery } from '../usePagedQuery';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

const NOTHING_UNREAD = { count: 0, threadIds: [] };

export const useNotifications = () =>
  usePagedQuery({ queryKey: ['notifications'], fetchPage: fetchNotifications });

export function useUnread() {
  const query = useQuery({
    queryKey: ['notifications', 'unread'],
    queryFn: fetchUnread,
  });
  useRefetchOnFocus(query);
  return query.data ?? NOTHING_UNREAD;
}

/** On leaving, so that what is new stays marked while the user reads. A message is read in its chat. */
export function useMarkReadOnLeave(notifications) {
  const unreadIds = useRef([]);
  useEffect(() => {
    unreadIds.current = notifications
      .filter(({ readAt, threadId }) => !readAt && !threadId)
      .map(({ id }) => id);
  }, [notifications]);

  useEffect(
    () => () => {
      if (unreadIds.current.length > 0 && useSession.getState().isSignedIn)
        markRead(unreadIds.current);
    },
    [],
  );
}
