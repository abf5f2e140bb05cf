import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/hooks/useShop';

function Notice() {
  const { t } = useTranslation();
  const done = useSyncStatus(({ history }) => history ?? 1);
  // Checkout shows no figure that needs past sales, and its buttons must not move under a finger.
  if (usePathname().startsWith('/checkout')) return null;
  return (
    <View className="bg-muted">
      <View className="flex-row items-center gap-3 px-4 py-2 md:px-6">
        <Icon name="alert-triangle" size={16} tone="warning" />
        <Text variant="small" className="flex-1">
          {t('Stock, sales and reports are incomplete until past sales have downloaded.')}
        </Text>
      </View>
      <Progress label={t('Downloading past sales')} value={done} />
    </View>
  );
}

/** Stands above every screen while the tablet lacks past sales, so that no screen has to say so itself. */
export const HistoryNotice = () => useSyncStatus(({ history }) => history !== null) && <Notice />;
