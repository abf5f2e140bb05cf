import type { DayRange } from '@point-sale/core/time/days';
import type { TaxReport } from '@point-sale/till/reports/tax-report';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { formatRange } from '@/lib/dates';
import { HeroFigure } from './HeroFigure';
import { StatGrid } from './StatGrid';

export function TaxHeadline({ report, range }: { report: TaxReport; range: DayRange }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return (
    <>
      <HeroFigure
        label={report.payable < 0 ? t('Net tax to reclaim') : t('Net tax payable')}
        value={money(Math.abs(report.payable))}
        caption={formatRange(range)}
      />
      <StatGrid
        stats={[
          { label: t('Tax collected'), value: money(report.collected) },
          { label: t('Tax paid'), value: money(report.paid) },
          { label: t('Sold ex. tax'), value: money(report.base.net) },
          { label: t('Bought ex. tax'), value: money(report.purchasesBase) },
        ]}
      />
    </>
  );
}
