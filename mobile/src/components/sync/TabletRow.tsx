import type { Tablet } from '@point-sale/till/syncing/tablets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';

interface TabletRowProps {
  tablet: Tablet;
  onRename: () => void;
  onSignOut: () => void;
}

export function TabletRow({ tablet, onRename, onSignOut }: TabletRowProps) {
  const { t } = useTranslation();
  const { store } = useShop();
  const { letters, name, storeName, accountName, lastSyncAt, failed, isThisOne } = tablet;
  const lastSeen =
    lastSyncAt === null
      ? t('Never synced')
      : t('Last seen {{when}}', { when: formatDateTime(lastSyncAt, store.timeZone) });
  return (
    <Row
      title={[t('Tablet {{letters}}', { letters }), name].filter(Boolean).join(' · ')}
      subtitle={[storeName, accountName].filter(Boolean).join(' · ')}
      badges={
        <>
          <Text variant="small" tone="subtle" className="w-full">
            {lastSeen}
          </Text>
          {isThisOne && <Badge label={t('This tablet')} />}
          {failed > 0 && <Badge tone="danger" label={t('{{failed}} failed', { failed })} />}
        </>
      }
      trailing={
        <View className="flex-row gap-2">
          <IconButton icon="edit-2" label={t('Name tablet {{letters}}', { letters })} onPress={onRename} />
          {!isThisOne && (
            <IconButton
              icon="log-out"
              label={t('Sign out tablet {{letters}}', { letters })}
              onPress={onSignOut}
            />
          )}
        </View>
      }
    />
  );
}
