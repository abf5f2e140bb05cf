import { readTaxOwed } from '@point-sale/till/filing/returns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay, formatRange } from '@/lib/dates';

function OwedRow() {
  const { t } = useTranslation();
  const { business, formats } = useShop();
  const { data } = useTillQuery(readTaxOwed);
  if (!data || (!business.filingRhythm && data.payable === 0)) return null;
  const { next, since, payable } = data;
  const isDue = !!business.filingRhythm && since !== null;
  const status = isDue
    ? t('{{range}} has ended', { range: formatRange(next.range) })
    : t('Since {{day}}', { day: formatDay(next.range.from) });
  return (
    <Row
      title={payable < 0 ? t('Tax to reclaim so far') : t('Tax owed so far')}
      subtitle={business.filingRhythm ? status : t('Say what you have already filed')}
      badges={isDue && <Badge tone="warning" label={t('Not filed')} />}
      figure={formats.money(Math.abs(payable))}
      onPress={() => router.push('/tax-returns')}
    />
  );
}

/** For an owner's dashboard: the whole business's unfiled tax, whatever the dashboard covers. */
export const TaxOwed = () => useShop().can('manageTaxes') && <OwedRow />;
