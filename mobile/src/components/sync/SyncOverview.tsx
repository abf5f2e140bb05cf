import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockWarning } from '@/components/settings/ClockWarning';
import { Button } from '@/components/ui/Button';
import { FigureLine, Stat } from '@/components/ui/Figures';
import { useAction } from '@/hooks/useAction';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';
import { SyncWarnings } from './SyncWarnings';

export function SyncNowButton() {
  const { t } = useTranslation();
  const { run, busy } = useAction(useShop().sync.syncNow);
  return <Button icon="refresh-cw" label={t('Sync now')} busy={busy} onPress={run} />;
}

export function SyncOverview() {
  const { t } = useTranslation();
  const { store } = useShop();
  const { pending, failed, unsentPhotos, lastSyncAt } = useSyncStatus((status) => status);
  return (
    <View className="gap-3">
      <SyncWarnings />
      <ClockWarning />
      <View className="flex-row flex-wrap gap-3">
        <Stat label={t('Pending')} value={String(pending)} />
        <Stat label={t('Failed')} value={String(failed)} tone={failed > 0 ? 'danger' : undefined} />
        {unsentPhotos > 0 && <Stat label={t('Photos to send')} value={String(unsentPhotos)} />}
      </View>
      {lastSyncAt !== null && (
        <FigureLine label={t('Last sync')} value={formatDateTime(lastSyncAt, store.timeZone)} />
      )}
    </View>
  );
}
