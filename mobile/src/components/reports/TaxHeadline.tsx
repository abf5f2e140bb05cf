import type { DayRange } from '@point-sale/core/time/days';
import type { TaxReport } from '@point-sale/till/reports/tax-report';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stat } from '@/components/ui/Figures';
import { useShop } from '@/hooks/useShop';
import { formatRange } from '@/lib/dates';
import { HeroFigure } from './HeroFigure';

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
      <View className="flex-row flex-wrap gap-3">
        <Stat label={t('Tax collected')} value={money(report.collected)} />
        <Stat label={t('Tax paid')} value={money(report.paid)} />
        <Stat label={t('Sales ex. tax')} value={money(report.base.net)} />
        <Stat label={t('Purchases ex. tax')} value={money(report.purchasesBase)} />
      </View>
    </>
  );
}
