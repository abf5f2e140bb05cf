import { treatments } from '@point-sale/core/reports/tax-class';
import type { TaxStatement } from '@point-sale/core/reports/tax-summary';
import type { DayRange } from '@point-sale/core/time/days';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { formatRange } from '@/lib/dates';
import { HeroFigure } from './HeroFigure';
import { allPurchases, allSales, type OpenedFigures } from './opened-figures';
import { StatGrid } from './StatGrid';

interface TaxHeadlineProps {
  report: TaxStatement;
  range: DayRange;
  onOpen: (opened: OpenedFigures) => void;
}

export function TaxHeadline({ report, range, onOpen }: TaxHeadlineProps) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const stat = (label: string, amount: number, choice: OpenedFigures['choices'][number]) => ({
    label,
    value: money(amount),
    onPress: () => onOpen({ title: label, choices: [choice] }),
  });
  const [sales, purchases] = [allSales(report), allPurchases(report)];
  const partOfSales = (label: string, isTaxed: boolean, base: number) => {
    const figure = {
      ...sales.figure,
      treatments: treatments.filter((one) => (one === 'standard') === isTaxed),
    };
    return stat(label, base, { label, figure, base, tax: isTaxed ? report.collected : 0 });
  };
  const collected = stat(t('Tax collected'), report.collected, sales);
  const sold = stat(t('Sold ex. tax'), report.base.net, sales);
  return (
    <>
      <HeroFigure
        label={report.payable < 0 ? t('Net tax to reclaim') : t('Net tax payable')}
        value={money(Math.abs(report.payable))}
        caption={formatRange(range)}
      />
      <StatGrid
        stats={
          report.showsPurchases
            ? [
                collected,
                stat(t('Tax paid'), report.paid, purchases),
                sold,
                stat(t('Bought ex. tax'), report.purchasesBase, purchases),
              ]
            : [
                sold,
                partOfSales(t('Not taxed'), false, report.base.net - report.taxableBase),
                partOfSales(t('Taxed'), true, report.taxableBase),
                collected,
              ]
        }
      />
    </>
  );
}
