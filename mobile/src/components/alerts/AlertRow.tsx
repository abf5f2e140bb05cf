import type { Alert } from '@point-sale/till/alerts/alerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/photos/Photo';
import { StockBadge } from '@/components/stock/StockBadge';
import { useStockText } from '@/components/stock/useStockText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';

export function AlertRow({ alert, onReorder }: { alert: Alert; onReorder: () => void }) {
  const { t } = useTranslation();
  const { formats, store } = useShop();
  const { withUnit } = useStockText();
  const { isTablet } = useLayout();
  const { units, onOrder, vendorName, draftIds } = alert.suggestion;
  const details = [
    units > 0
      ? t('Suggested: {{quantity}}', { quantity: withUnit(units, alert.unit) })
      : t('Enough is on order'),
    vendorName,
    alert.crossedAt && t('since {{time}}', { time: formatDateTime(alert.crossedAt, store.timeZone) }),
  ];
  return (
    <Row
      leading={isTablet && <Photo hash={alert.photo} className="h-14 w-14" />}
      title={alert.name}
      subtitle={details.filter(Boolean).join(' · ')}
      badges={
        <>
          <StockBadge product={alert} />
          {onOrder > 0 && (
            <Badge label={t('{{quantity}} on order', { quantity: formats.quantity(onOrder) })} />
          )}
          {draftIds.length > 0 && <Badge label={t('On a draft')} />}
        </>
      }
      trailing={<Button variant="outline" label={t('Reorder')} onPress={onReorder} />}
      onPress={() => router.push(`/products/${alert.id}`)}
    />
  );
}
