import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchNotifications, fetchUnread, markNotificationsRead } from '../../api/notifications';
import { useSession } from '../../stores/session';
import { usePagedQuery } from '../usePagedQuery';

const NOTHING_UNREAD = { count: 0, threadIds: [] };

export const useNotifications = () =>
  usePagedQuery({ queryKey: ['notifications'], fetchPage: fetchNotifications });

export const useUnread = () =>
  useQuery({ queryKey: ['notifications', 'unread'], queryFn: fetchUnread }).data ?? NOTHING_UNREAD;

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
