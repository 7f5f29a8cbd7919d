import { describeNews, isNewsWanted } from '@storage/rules';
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
import { showMoney } from '../../utils/format';
import { useOnline } from '../useOnline';

const TOAST_TONES = { good: 'success', bad: 'warning', todo: 'info', neutral: 'info' };

function receive(notification) {
  const me = queryClient.getQueryData(['me']);
  const isWanted = me && isNewsWanted(notification, me.notificationSettings);
  if (!isWanted || isAlreadyOnScreen(notification)) return;
  const message = describeNews(notification, showMoney);
  showSystemNotification({ ...notification, subject: message });
  showToast(notification.title, {
    message,
    tone: TOAST_TONES[notification.tone],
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
