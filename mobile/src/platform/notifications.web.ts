import type * as native from './notifications';

const accessOf = (permission: NotificationPermission) => (permission === 'default' ? 'unasked' : permission);
const isSupported = 'Notification' in window;

export const readNotificationAccess: typeof native.readNotificationAccess = async () =>
  isSupported ? accessOf(Notification.permission) : 'denied';

export const askForNotifications: typeof native.askForNotifications = async () =>
  accessOf(await Notification.requestPermission());

/** A browser asks only after a tap, and its notifications are easily missed, so the app shows them too. */
export const showNotification: typeof native.showNotification = async ({ id, title, body }) => {
  if ((await readNotificationAccess()) === 'granted') {
    // Chrome on Android allows only a service worker's notifications.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, { body, tag: id });
  }
  return false;
};
