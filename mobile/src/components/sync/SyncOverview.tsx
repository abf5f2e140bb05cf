import type { ClockWarning, SyncStatus } from '@point-sale/till/syncing/status';
import { countAwaitingRestore } from '@point-sale/till/syncing/unsynced';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureLine, Stat } from '@/components/ui/Figures';
import { useAction } from '@/hooks/useAction';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDateTime } from '@/lib/dates';
import { errorText } from '@/lib/errors';

// Both hold translation keys.
const troubles: Partial<Record<SyncStatus['connection'], string>> = {
  offline: 'The server cannot be reached. Keep selling: changes are saved here, and sent when it is back.',
  appOutdated:
    'This app is older than the server. Keep selling: your changes are still sent. Update the app to receive those of other tablets.',
  serverOutdated:
    'The server is older than this app. Keep selling: changes are saved here, and sent once the server is updated.',
};
const clockWarnings: Record<ClockWarning, string> = {
  ahead: "This tablet's clock is ahead of the server's. Correct it, or sales may get the wrong day.",
  behind: "This tablet's clock is behind the server's. Correct it, or sales may get the wrong day.",
  beforeLastSale: "This tablet's clock is earlier than its last sale. Check the date and time.",
};

export function SyncNowButton() {
  const { t } = useTranslation();
  const { run, busy } = useAction(useShop().sync.syncNow);
  return <Button icon="refresh-cw" label={t('Sync now')} busy={busy} onPress={run} />;
}

export function SyncOverview() {
  const { t } = useTranslation();
  const { store } = useShop();
  const { connection, error, pending, failed, lastSyncAt, clockWarning } = useSyncStatus((status) => status);
  const { data: unrestored = 0 } = useTillQuery(countAwaitingRestore);
  const trouble = troubles[connection];
  return (
    <View className="gap-3">
      {!!trouble && <Banner tone="warning" text={t(trouble)} />}
      {connection === 'error' && (
        <Banner
          tone="danger"
          text={t(
            'The last sync did not finish. Nothing is lost, and it will be tried again. Cause: {{cause}}',
            { cause: errorText(error) },
          )}
        />
      )}
      {clockWarning && <Banner tone="warning" text={t(clockWarnings[clockWarning])} />}
      {unrestored > 0 && (
        <Banner
          tone="warning"
          text={t(
            "The server was restored from a backup, and lacks records that this tablet's account may not send ({{unrestored}}). Sync an owner's tablet, or have an owner sign in here.",
            { unrestored },
          )}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Stat label={t('Pending')} value={String(pending)} />
        <Stat label={t('Failed')} value={String(failed)} tone={failed > 0 ? 'danger' : undefined} />
      </View>
      {lastSyncAt !== null && (
        <FigureLine label={t('Last sync')} value={formatDateTime(lastSyncAt, store.timeZone)} />
      )}
    </View>
  );
}
