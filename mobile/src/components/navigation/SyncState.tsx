import type { SyncStatus } from '@point-sale/till/syncing/status';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { OpenTill } from '@/stores/session';

/** Translation keys. */
const troubles: Partial<Record<SyncStatus['connection'], string>> = {
  offline: 'Offline',
  error: 'Sync problem',
  appOutdated: 'Update the app to sync',
  serverOutdated: 'Update the server to sync',
  serverFull: "Server's disk is full",
  tabletFull: 'Storage is full',
  unknownTablet: 'Reconnect in Settings',
};

export function SyncState({ sync, id }: Pick<OpenTill, 'sync'> & { id?: string }) {
  const { t } = useTranslation();
  const status = useStore(sync.status);
  const { connection, pending, failed, failedElsewhere, remaining, unrestored, unsentPhotos, clockWarning } =
    status;
  const trouble = troubles[connection];
  const warnings = [
    failedElsewhere > 0 && t('{{failedElsewhere}} failed elsewhere', { failedElsewhere }),
    unrestored > 0 && t('{{unrestored}} not on the server', { unrestored }),
    !trouble && status.photoError !== null && t('Photo problem'),
    status.lowOnSpace && connection !== 'tabletFull' && t('Storage almost full'),
    clockWarning && t('Check the date and time'),
  ].filter(Boolean);
  const parts = [
    trouble && t(trouble),
    !trouble && status.recovering && t('Checking records'),
    pending > 0 && t('{{pending}} pending', { pending }),
    failed > 0 && t('{{failed}} failed', { failed }),
    remaining > 0 && t('{{remaining}} to download', { remaining }),
    status.history !== null &&
      remaining === 0 &&
      t('Past sales {{percent}}%', { percent: Math.floor(100 * status.history) }),
    unsentPhotos > 0 &&
      t('{{count}} photos to send', { count: unsentPhotos, defaultValue_one: '1 photo to send' }),
    ...warnings,
  ].filter(Boolean);
  const tone = failed > 0 ? 'danger' : trouble || warnings.length > 0 ? 'warning' : 'subtle';
  return (
    <View id={id} role="status" className="shrink flex-row items-center gap-2">
      <Icon name={trouble ? 'cloud-off' : parts.length > 0 ? 'refresh-cw' : 'cloud'} size={16} tone={tone} />
      <Text variant="tag" tone={tone} numberOfLines={2} className="shrink">
        {parts.join(' · ') || (connection === 'online' ? t('Synced') : t('Connecting'))}
      </Text>
    </View>
  );
}
