// expo-notifications has no web half. In a browser, the app's own toast is the only alert.
export const askToNotify = async () => {};
export const showSystemNotification = async () => {};
export const onSystemNotificationOpened = () => () => {};
export const clearSystemNotifications = async () => {};
