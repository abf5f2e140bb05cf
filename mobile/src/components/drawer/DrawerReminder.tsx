import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { formatDay } from '@/lib/dates';
import { OpenDrawerSheet } from './OpenDrawerSheet';

/** At Checkout, when today's drawer has not been opened. It never holds up a sale. */
export const DrawerReminder = memo(function DrawerReminder() {
  const { t } = useTranslation();
  const { settings, drawer, day } = useShop();
  const [opening, setOpening] = useState(false);
  const isDue = settings.usesDrawer && (!drawer || drawer.day < day);
  return (
    <>
      {isDue && (
        <View className="flex-row items-center gap-2 border-b border-rule bg-muted pl-4 pr-2 md:pl-6">
          <Text variant="small" className="flex-1">
            {drawer
              ? t('The drawer has been open since {{day}}.', { day: formatDay(drawer.day) })
              : t('The drawer is closed.')}
          </Text>
          <Button
            variant="ghost"
            label={drawer ? t('Count it') : t('Open drawer')}
            onPress={() => (drawer ? router.push('/drawer') : setOpening(true))}
          />
        </View>
      )}
      {opening && <OpenDrawerSheet onClose={() => setOpening(false)} />}
    </>
  );
});
