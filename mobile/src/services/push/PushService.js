import { Platform } from 'react-native';
import { fetchNotifications, registerDevice } from '../../api/notifications';
import { deviceToken, usePushState } from '../../stores/push';
import { isOnline } from '../../device/connectivity';
import { askToNotify } from './systemNotifications';

const POLL_MS = 4000;

/** Ids sort by time. What was there before this device's first look is not news. */
function takeUnseen(notifications) {
  const { newestId } = usePushState.getState();
  const latestId = notifications[0]?.id ?? '';
  if (latestId !== newestId) usePushState.setState({ newestId: latestId });
  if (newestId === null) return [];
  return notifications.filter(({ id, readAt }) => id > newestId && !readAt).reverse();
}

/**
 * The local version: it asks the server while the app runs, so nothing arrives once the app is
 * closed. A push vendor would go behind the same two functions.
 */
export const PushService = {
  async register() {
    await registerDevice({ token: deviceToken(), platform: Platform.OS });
    await askToNotify();
  },

  /** Calls `listener(notification)` for each new one, oldest first. Returns the way to stop. */
  onMessage(listener) {
    let timer;
    let isStopped = false;

    async function poll() {
      // A failed look is made up for by the next.
      const page = isOnline() && (await fetchNotifications().catch(() => null));
      if (isStopped) return;
      timer = setTimeout(poll, POLL_MS);
      if (page) takeUnseen(page.items).forEach((notification) => listener(notification));
    }

    poll();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  },
};
