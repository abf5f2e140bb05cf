import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { onReturnToApp, openAppSettings } from '@/platform/host';
import {
  askForNotifications,
  readNotificationAccess,
  type NotificationAccess as Access,
} from '@/platform/notifications';

/** Says so while notifications are off, and offers the way to turn them on. */
export function NotificationAccess() {
  const { t } = useTranslation();
  const [access, setAccess] = useState<Access>('granted');
  useEffect(() => {
    const read = () => void readNotificationAccess().then(setAccess);
    read();
    return onReturnToApp(read);
  }, []);

  if (access === 'granted') return null;
  return (
    <View className="p-4 md:px-6">
      <Banner text={t('Notifications are off, so alerts show only in the app.')}>
        {access === 'unasked' && (
          <Button
            variant="outline"
            label={t('Turn on')}
            onPress={() => askForNotifications().then(setAccess)}
          />
        )}
        {access === 'denied' && openAppSettings && (
          <Button variant="outline" label={t('Open settings')} onPress={openAppSettings} />
        )}
      </Banner>
    </View>
  );
}
