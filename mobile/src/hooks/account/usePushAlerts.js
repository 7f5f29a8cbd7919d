import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { isAlreadyOnScreen, openNotification } from '../../services/push/openNotification';
import { PushService } from '../../services/push/PushService';
import {
  clearSystemNotifications,
  onSystemNotificationOpened,
  showSystemNotification,
} from '../../services/push/systemNotifications';
import { showToast } from '../../device/toast';
import { useOnline } from '../useOnline';

const STALE_BY_TOPIC = {
  bookings: ['booking', 'bookings', 'me', 'listing', 'listings'],
  payments: ['booking', 'bookings', 'payouts'],
  insurance: ['booking', 'bookings', 'claim', 'claims'],
  messages: ['threads'],
  account: ['me', 'listing', 'listings'],
};

function receive(notification) {
  const stale = ['notifications', ...(STALE_BY_TOPIC[notification.topic] ?? [])];
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => stale.includes(queryKey[0]) });

  const isWanted = queryClient.getQueryData(['me'])?.notificationSettings[notification.topic];
  if (!isWanted || isAlreadyOnScreen(notification)) return;
  showSystemNotification(notification);
  showToast(notification.title, {
    message: notification.subject,
    tone: 'info',
    onPress: () => openNotification(notification),
  });
}

export function usePushAlerts() {
  const isOnline = useOnline();

  useEffect(() => {
    // Alerts work unregistered too, and the next connection tries again.
    if (isOnline) PushService.register().catch(() => {});
  }, [isOnline]);

  useEffect(() => {
    const stopListening = PushService.onMessage(receive);
    const stopOpening = onSystemNotificationOpened(openNotification);
    return () => {
      stopListening();
      stopOpening();
      clearSystemNotifications();
    };
  }, []);
}
