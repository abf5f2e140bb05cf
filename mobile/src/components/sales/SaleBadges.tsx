import type { SaleSummary } from '@point-sale/till/sales/history';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { saleStatusLabels } from '@/constants/payment-labels';

const syncBadges = {
  pending: { label: 'Pending', tone: 'warning' },
  synced: { label: 'Synced', tone: 'subtle' },
  failed: { label: 'Sync failed', tone: 'danger' },
} as const;

export function SyncBadge({ state }: { state: SaleSummary['syncState'] }) {
  const { t } = useTranslation();
  const { label, tone } = syncBadges[state];
  return <Badge label={t(label)} tone={tone} />;
}

export function SaleBadges({ status, syncState }: Pick<SaleSummary, 'status' | 'syncState'>) {
  const { t } = useTranslation();
  return (
    <>
      {status !== 'completed' && (
        <Badge label={t(saleStatusLabels[status])} tone={status === 'voided' ? 'danger' : 'warning'} />
      )}
      <SyncBadge state={syncState} />
    </>
  );
}
