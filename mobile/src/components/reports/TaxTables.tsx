import type { Flow, SalesTaxRow, TaxBalance } from '@point-sale/core/reports/tax-summary';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { TaxPart } from '@point-sale/core/tax/schemas';
import type { TaxReport } from '@point-sale/till/reports/tax-report';
import { balanceName, paidSourceName, taxClassName, treatmentName } from '@point-sale/till/reports/wording';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';
import { FigureTable, type FigureRow } from './FigureTable';

function TableSection({ title, columns, rows }: { title: string; columns: string[]; rows: FigureRow[] }) {
  return (
    rows.length > 0 && (
      <Section title={title}>
        <FigureTable {...{ columns, rows }} />
      </Section>
    )
  );
}

interface TaxTablesProps {
  report: TaxReport;
  onOpen: (row: SalesTaxRow) => void;
}

/** The figures of the whole range, in the order that a return asks for them. */
export function TaxTables({ report: { balances, sales, purchases, ...totals }, onOpen }: TaxTablesProps) {
  const { t } = useTranslation();
  const { amount, percent } = useShop().formats;
  const flow = ({ sales: sold, refunds, net }: Flow) => [sold, refunds, net].map(amount);
  const balance = ({ collected, paid, payable }: Omit<TaxBalance, 'name'>) =>
    [collected, paid, payable].map(amount);
  const partRows = <Part extends TaxPart>(
    key: string,
    parts: Part[],
    figuresOf: (part: Part) => FigureRow['figures'],
  ) =>
    (parts.length > 1 ? parts : []).map((part, index): FigureRow => ({
      key: `${key}:${index}`,
      look: 'part',
      title: `${part.name} ${percent(part.pct)}`,
      figures: figuresOf(part),
    }));

  const payable: FigureRow[] = balances.map((one) => ({
    key: `tax:${one.name}`,
    title: balanceName(one.name, t),
    figures: balance(one),
  }));
  if (payable.length > 1)
    payable.push({ key: 'total', look: 'total', title: t('Total'), figures: balance(totals) });

  const taxed = sales
    .filter(({ treatment }) => treatment === 'standard')
    .flatMap((row): FigureRow[] => {
      const { classKey: key, base, tax, parts } = row;
      const onPress = () => onOpen(row);
      return [
        {
          key,
          title: taxClassName(row, t),
          subtitle: percent(ratePct(row)),
          figures: [...flow(base), ...flow(tax)],
          onPress,
        },
        ...partRows(key, parts, (part) => [null, null, null, ...flow(part.tax)]).map((part) => ({
          ...part,
          onPress,
        })),
      ];
    });
  const untaxed = sales
    .filter(({ treatment }) => treatment !== 'standard')
    .map((row): FigureRow => {
      const [title, name] = [treatmentName(row.treatment, t), taxClassName(row, t)];
      return {
        key: row.classKey,
        title,
        subtitle: name === title ? undefined : name,
        figures: flow(row.base),
        onPress: () => onOpen(row),
      };
    });
  const paid = purchases.flatMap((row): FigureRow[] => {
    const key = `${row.source}:${row.classKey}`;
    const subtitle = [
      paidSourceName(row.source, t),
      ...(row.parts.length > 0 ? [percent(ratePct(row))] : []),
    ].join(' · ');
    return [
      { key, title: taxClassName(row, t), subtitle, figures: [amount(row.base), amount(row.tax)] },
      ...partRows(key, row.parts, (part) => [null, amount(part.tax)]),
    ];
  });

  return (
    <>
      <TableSection
        title={t('Payable by tax')}
        columns={[t('Collected'), t('Paid'), t('Net payable')]}
        rows={payable}
      />
      <TableSection
        title={t('Taxed sales')}
        columns={[
          t('Base sold'),
          t('Base refunded'),
          t('Net base'),
          t('Tax collected'),
          t('Tax refunded'),
          t('Net tax'),
        ]}
        rows={taxed}
      />
      <TableSection
        title={t('Sales with no tax')}
        columns={[t('Sold'), t('Refunded'), t('Net')]}
        rows={untaxed}
      />
      <TableSection title={t('Tax paid')} columns={[t('Base'), t('Tax')]} rows={paid} />
    </>
  );
}
