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

export async function askForNotifications(): Promise<NotificationAccess> {
  await openChannel();
  return accessOf(await Notifications.requestPermissionsAsync());
}

/** Asks the first time. Resolves to whether the user can be taken to have seen it. */
export async function showNotification({ id, title, body }: LocalNotification): Promise<boolean> {
  await openChannel();
  const known = await Notifications.getPermissionsAsync();
  const { granted } = known.status === 'undetermined' ? await Notifications.requestPermissionsAsync() : known;
  if (!granted) return false;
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
