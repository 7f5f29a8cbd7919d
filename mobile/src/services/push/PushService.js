import { Platform } from 'react-native';
import { fetchNotifications, registerDevice } from '../../api/notifications';
import { deviceToken, usePushState } from '../../stores/push';
import { onServerChange } from '../live';
import { askToNotify } from './systemNotifications';

/** Ids sort by time. What was there before this device's first look is not news. */
function takeUnseen(notifications) {
  const { newestId } = usePushState.getState();
  const latestId = notifications[0]?.id ?? '';
  if (newestId === null || latestId > newestId) usePushState.setState({ newestId: latestId });
  if (newestId === null) return [];
  return notifications.filter(({ id, readAt }) => id > newestId && !readAt).reverse();
}

/**
 * The local version: it hears from the server while the app runs, so nothing arrives once the app is
 * closed. A push vendor would go behind the same two functions.
 */
export const PushService = {
  async register() {
    await registerDevice({ token: deviceToken(), platform: Platform.OS });
    await askToNotify();
  },

  /** Calls `listener(notification)` for each new one, oldest first. Returns the way to stop. */
  onMessage(listener) {
    let isStopped = false;
    const stopListening = onServerChange(async (stale) => {
      // A failed look is made up for by the next.
      const page =
        stale.includes('notifications') && (await fetchNotifications().catch(() => null));
      if (page && !isStopped) takeUnseen(page.items).forEach((each) => listener(each));
    });
    return () => {
      isStopped = true;
      stopListening();
    };
  },
};
