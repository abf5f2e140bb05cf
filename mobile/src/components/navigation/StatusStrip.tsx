import type { SyncStatus } from '@point-sale/till/sync/engine';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { StoreSwitcher } from '@/components/stores/StoreSwitcher';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { lock, type OpenTill } from '@/stores/session';

/** Translation keys. */
const troubles: Partial<Record<SyncStatus['connection'], string>> = {
  offline: 'Offline',
  error: 'Sync problem',
  outdated: 'Update the app to sync',
};

export function SyncState({ sync }: Pick<OpenTill, 'sync'>) {
  const { t } = useTranslation();
  const { connection, pending, failed, remaining, clockWarning } = useStore(sync.status);
  const trouble = troubles[connection];
  const parts = [
    trouble && t(trouble),
    pending > 0 && t('{{pending}} pending', { pending }),
    failed > 0 && t('{{failed}} failed', { failed }),
    remaining > 0 && t('{{remaining}} to download', { remaining }),
    clockWarning && t('Check the date and time'),
  ].filter(Boolean);
  const tone = failed > 0 ? 'danger' : trouble || clockWarning ? 'warning' : 'subtle';
  return (
    <View role="status" className="shrink flex-row items-center gap-2">
      <Icon name={trouble ? 'cloud-off' : parts.length > 0 ? 'refresh-cw' : 'cloud'} size={16} tone={tone} />
      <Text variant="tag" tone={tone} numberOfLines={2} className="shrink">
        {parts.join(' · ') || (connection === 'online' ? t('Synced') : t('Connecting'))}
      </Text>
    </View>
  );
}

/** The strip along the top: the store, the state of sync, and who is at the till. */
export function StatusStrip() {
  const { t } = useTranslation();
  const { user, sync, can } = useShop();
  return (
    <View className="flex-row items-center gap-4 border-b border-rule pl-4 md:pl-6">
      <StoreSwitcher />
      {can('manageSettings') ? (
        <Touchable
          label={t('Sync details')}
          onPress={() => router.navigate('/settings/sync')}
          className="min-h-12 shrink justify-center"
        >
          <SyncState sync={sync} />
        </Touchable>
      ) : (
        <SyncState sync={sync} />
      )}
      <Touchable
        label={t('Lock')}
        onPress={lock}
        className="ml-auto h-12 min-w-12 flex-row items-center gap-2 px-4 md:px-6"
      >
        <Text variant="tag" tone="subtle" numberOfLines={1} className="hidden max-w-[240px] md:flex">
          {user.displayName}
        </Text>
        <Icon name="lock" size={16} />
      </Touchable>
    </View>
  );
}
