import type { TaxBalance, TaxStatement } from '@point-sale/core/reports/tax-summary';
import { balanceName } from '@point-sale/till/reports/wording';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { FigureTable, type FigureRow } from './FigureTable';
import { allPurchases, allSales, sidesOfTax, type OpenedFigures } from './opened-figures';

interface TaxBalancesProps {
  report: TaxStatement;
  onOpen: (opened: OpenedFigures) => void;
  /** Otherwise only several taxes have one. */
  alwaysTotal?: boolean;
}

/** What was collected, paid and is payable of each tax. */
export function TaxBalances({ report, onOpen, alwaysTotal }: TaxBalancesProps) {
  const { t } = useTranslation();
  const { amount } = useShop().formats;
  const shown = <Item,>(items: Item[]) => (report.showsPurchases ? items : items.slice(0, 1));
  const row = (
    title: string,
    { collected, paid, payable }: Pick<TaxBalance, 'collected' | 'paid' | 'payable'>,
    sides: OpenedFigures['choices'],
  ) => ({
    title,
    figures: shown([collected, paid, payable]).map(amount),
    onPress: () => onOpen({ title, choices: shown(sides) }),
  });

  const rows: FigureRow[] = report.balances.map((one) => ({
    key: `tax:${one.taxId}`,
    ...row(balanceName(one.name, t), one, sidesOfTax(one)),
  }));
  if (alwaysTotal || rows.length > 1)
    rows.push({
      key: 'total',
      look: 'total',
      ...row(t('Total'), report, [allSales(report), allPurchases(report)]),
    });
  return <FigureTable columns={shown([t('Collected'), t('Paid'), t('Net payable')])} rows={rows} />;
}
