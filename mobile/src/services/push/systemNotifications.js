import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'updates';

// While the app is open it shows its own toast, so the system only lists the notification.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function askToNotify() {
  // Android asks for permission only once a channel exists. iOS ignores channels.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

export async function showSystemNotification(notification) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title: notification.title, body: notification.subject, data: notification },
    trigger: { channelId: CHANNEL_ID },
  });
}

export function onSystemNotificationOpened(listener) {
  function open(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  // The tap that started the app came before anyone was listening.
  const firstResponse = Notifications.getLastNotificationResponse();
  if (firstResponse) open(firstResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

export const clearSystemNotifications = () => Notifications.dismissAllNotificationsAsync();
