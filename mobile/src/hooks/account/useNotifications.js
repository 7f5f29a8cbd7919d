import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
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

/** On leaving, so that what is new stays marked while the user reads. */
export function useMarkReadOnLeave() {
  useEffect(
    () => () => {
      if (useSession.getState().isSignedIn) markRead();
    },
    [],
  );
}
