import type { PeriodUnit } from '@point-sale/core/reports/periods';
import type { TaxReport } from '@point-sale/till/reports/tax-report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';
import { formatDay, formatMonth } from '@/lib/dates';
import { FigureTable } from './FigureTable';

const PAGE = 31;

interface TaxPeriodsProps {
  report: TaxReport;
  onUnit: (by: PeriodUnit) => void;
  onOpen: (period: TaxReport['periods'][number]) => void;
}

export function TaxPeriods({ report: { by, periods, showsPurchases }, onUnit, onOpen }: TaxPeriodsProps) {
  const { t } = useTranslation();
  const { amount } = useShop().formats;
  const [shown, setShown] = useState(PAGE);
  const units = [
    { value: 'day', label: t('By day') },
    { value: 'month', label: t('By month') },
  ] as const;
  const columnCount = showsPurchases ? 5 : 3;
  const rows = periods.slice(0, shown).map((one) => ({
    key: one.period,
    title: (by === 'day' ? formatDay : formatMonth)(one.period),
    figures: [one.base.net, one.taxableBase, one.collected, one.paid, one.payable]
      .slice(0, columnCount)
      .map(amount),
    onPress: () => onOpen(one),
  }));
  return (
    <Section
      title={t('Over time')}
      action={<ChipGroup<PeriodUnit> label={t('Over time')} options={units} value={by} onChange={onUnit} />}
    >
      <FigureTable
        columns={[t('Total sales'), t('Taxed sales'), t('Collected'), t('Paid'), t('Net payable')].slice(
          0,
          columnCount,
        )}
        rows={rows}
      />
      {periods.length > shown && (
        <Button variant="ghost" label={t('Show more')} onPress={() => setShown(shown + 2 * PAGE)} />
      )}
    </Section>
  );
}
