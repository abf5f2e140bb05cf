import type { Tablet } from '@point-sale/till/syncing/tablets';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';

export function TabletRow({ tablet, onSignOut }: { tablet: Tablet; onSignOut: () => void }) {
  const { t } = useTranslation();
  const { store } = useShop();
  const { letters, accountName, lastSyncAt, failed, isThisOne } = tablet;
  const lastSync =
    lastSyncAt === null
      ? t('Never synced')
      : t('Last sync {{when}}', { when: formatDateTime(lastSyncAt, store.timeZone) });
  return (
    <Row
      title={t('Tablet {{letters}}', { letters })}
      subtitle={[accountName, lastSync].filter(Boolean).join(' · ')}
      badges={
        <>
          {isThisOne && <Badge label={t('This tablet')} />}
          {failed > 0 && <Badge tone="danger" label={t('{{failed}} failed', { failed })} />}
        </>
      }
      trailing={
        !isThisOne && (
          <IconButton
            icon="log-out"
            label={t('Sign out tablet {{letters}}', { letters })}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
