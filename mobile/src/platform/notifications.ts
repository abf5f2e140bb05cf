import * as Notifications from 'expo-notifications';
import { i18n } from '@/lib/i18n';

export type NotificationAccess = 'granted' | 'denied' | 'unasked';

export interface LocalNotification {
  /** A later one with the same id replaces it. */
  id: string;
  title: string;
  body: string;
}

const CHANNEL = 'stock';

/** Not by `status`, which on Android 13 and later is `denied` before anyone has been asked. */
const accessOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationAccess =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

/** Android offers the permission only to an app that has a channel. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('Stock alerts'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const readNotificationAccess = async () => accessOf(await Notifications.getPermissionsAsync());

/** Android would let the very next alert ask again. */
let askedSinceLaunch = false;

export async function askForNotifications(): Promise<NotificationAccess> {
  askedSinceLaunch = true;
  await openChannel();
  return accessOf(await Notifications.requestPermissionsAsync());
}

/** Asks the first time. Resolves to whether the user can be taken to have seen it. */
export async function showNotification({ id, title, body }: LocalNotification): Promise<boolean> {
  await openChannel();
  const known = await readNotificationAccess();
  const access = known === 'unasked' && !askedSinceLaunch ? await askForNotifications() : known;
  if (access !== 'granted') return false;
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: { channelId: CHANNEL },
  });
  return true;
}
