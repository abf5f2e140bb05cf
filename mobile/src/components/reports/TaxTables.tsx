import type { Flow, SalesTaxRow, TaxStatement } from '@point-sale/core/reports/tax-summary';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { TaxPart } from '@point-sale/core/tax/schemas';
import { paidSourceName, taxClassName, treatmentName } from '@point-sale/till/reports/wording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';
import { FigureTable, type FigureRow } from './FigureTable';
import { flowsOfRate, paidAtRate, type OpenedFigures } from './opened-figures';
import { TaxBalances } from './TaxBalances';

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
  report: TaxStatement;
  onOpen: (opened: OpenedFigures) => void;
  /** Shown after the first table. */
  children?: ReactNode;
}

/** The figures of the whole range, in the order that a return asks for them. */
export function TaxTables({ report, onOpen, children }: TaxTablesProps) {
  const { balances, sales, purchases, showsPurchases } = report;
  const { t } = useTranslation();
  const { amount, percent } = useShop().formats;
  const flow = ({ sales: sold, refunds, net }: Flow) => [sold, refunds, net].map(amount);
  const openedRate = (row: SalesTaxRow) => ({ title: taxClassName(row, t), choices: flowsOfRate(row) });
  const partRows = <Part extends TaxPart>(
    key: string,
    parts: Part[],
    describe: (part: Part) => Pick<FigureRow, 'figures'> & Pick<OpenedFigures, 'choices'>,
  ) =>
    (parts.length > 1 ? parts : []).map((part, index): FigureRow => {
      const title = `${part.name} ${percent(part.pct)}`;
      const { figures, choices } = describe(part);
      const ofPart = choices.map((choice) => ({ ...choice, figure: { ...choice.figure, part: index } }));
      return {
        key: `${key}:${index}`,
        look: 'part',
        title,
        figures,
        onPress: () => onOpen({ title, choices: ofPart }),
      };
    });

  const taxed = sales
    .filter(({ treatment }) => treatment === 'standard')
    .flatMap((row): FigureRow[] => {
      const { classKey: key, base, tax, parts } = row;
      return [
        {
          key,
          title: taxClassName(row, t),
          subtitle: percent(ratePct(row)),
          figures: [...flow(base), ...flow(tax)],
          onPress: () => onOpen(openedRate(row)),
        },
        ...partRows(key, parts, (part) => ({
          figures: [null, null, null, ...flow(part.tax)],
          choices: flowsOfRate({ ...row, tax: part.tax }),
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
        onPress: () => onOpen(openedRate(row)),
      };
    });
  const paid = (showsPurchases ? purchases : []).flatMap((row): FigureRow[] => {
    const key = `${row.source}:${row.classKey}`;
    const subtitle = [
      paidSourceName(row.source, t),
      ...(row.parts.length > 0 ? [percent(ratePct(row))] : []),
    ].join(' · ');
    const title = taxClassName(row, t);
    const onPress = () => onOpen({ title: `${title} · ${subtitle}`, choices: paidAtRate(row) });
    return [
      { key, title, subtitle, figures: [amount(row.base), amount(row.tax)], onPress },
      ...partRows(key, row.parts, ({ tax }) => ({
        figures: [null, amount(tax)],
        choices: paidAtRate({ ...row, tax }),
      })),
    ];
  });

  return (
    <>
      {balances.length > 0 && (
        <Section title={t('Payable by tax')}>
          <TaxBalances report={report} onOpen={onOpen} />
        </Section>
      )}
      {children}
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
