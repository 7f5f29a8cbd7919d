import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { isAlreadyOnScreen, openNotification } from '../../services/push/openNotification';
import { followServerChanges } from '../../services/live';
import { PushService } from '../../services/push/PushService';
import {
  clearSystemNotifications,
  onSystemNotificationOpened,
  showSystemNotification,
} from '../../services/push/systemNotifications';
import { showToast } from '../../device/toast';
import { useOnline } from '../useOnline';

function receive(notification) {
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

  useEffect(followServerChanges, []);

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
