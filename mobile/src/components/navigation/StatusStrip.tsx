import { router } from 'expo-router';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StoreSwitcher } from '@/components/stores/StoreSwitcher';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { lockByHand } from '@/stores/session';
import { SyncState } from './SyncState';

/** The strip along the top: the store, the state of sync, and who is at the till. */
export function StatusStrip() {
  const { t } = useTranslation();
  const { user, sync, can } = useShop();
  const stateId = useId();
  return (
    <View className="flex-row items-center gap-4 border-b border-rule pl-4 md:pl-6">
      <StoreSwitcher />
      {can('manageSettings') ? (
        <Touchable
          label={t('Sync details')}
          describedBy={stateId}
          onPress={() => router.navigate('/settings/sync')}
          className="min-h-12 shrink justify-center"
        >
          <SyncState id={stateId} sync={sync} />
        </Touchable>
      ) : (
        <SyncState sync={sync} />
      )}
      <Touchable
        label={t('Lock')}
        onPress={lockByHand}
        className="ml-auto h-12 min-w-12 flex-row items-center gap-2 px-4 md:px-6"
      >
        <View className="hidden max-w-[200px] md:flex">
          <Text variant="tag" tone="subtle" numberOfLines={1}>
            {user.displayName}
          </Text>
        </View>
        <Icon name="lock" size={16} />
      </Touchable>
    </View>
  );
}
