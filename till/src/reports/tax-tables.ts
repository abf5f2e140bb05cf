import { sumBy } from '@point-sale/core/money/arithmetic';
import type {
  Flow,
  SalesTaxRow,
  TaxBalance,
  TaxStatement,
  TaxSummary,
} from '@point-sale/core/reports/tax-summary';
import { figuresTable, tableOf, type ColumnOf, type Table, type Translate } from '../exports/document';
import { balanceName, paidSourceName, taxClassName, treatmentName } from './wording';

/** A rate has a line for each of its parts, and each line repeats the rate's base. */
export const byPart = <Row extends { parts: unknown[] }>(rows: Row[]) =>
  rows.flatMap((row) =>
    (row.parts.length > 0 ? row.parts : [null]).map((part) => ({
      row,
      part: part as Row['parts'][number] | null,
    })),
  );
type SalesLine = ReturnType<typeof byPart<SalesTaxRow>>[number];

const flowColumns = <Item>(labels: Record<keyof Flow, string>, flowOf: (item: Item) => Flow) =>
  (['sales', 'refunds', 'net'] as const).map((name): ColumnOf<Item> => ({
    label: labels[name],
    kind: 'money',
    total: true,
    cell: (item) => flowOf(item)[name],
  }));

const partColumns = (t: Translate): ColumnOf<{ part: { name: string; pct: number } | null }>[] => [
  { label: t('Part'), kind: 'text', cell: ({ part }) => part?.name ?? null },
  { label: t('Percentage'), kind: 'percent', cell: ({ part }) => part?.pct ?? null },
];

export const salesColumns = (t: Translate): ColumnOf<SalesLine>[] => [
  { label: t('Rate'), kind: 'text', cell: ({ row }) => taxClassName(row, t) },
  ...partColumns(t),
  ...flowColumns<SalesLine>(
    { sales: t('Base sold'), refunds: t('Base refunded'), net: t('Net base') },
    ({ row }) => row.base,
  ),
  ...flowColumns<SalesLine>(
    { sales: t('Tax collected'), refunds: t('Tax refunded'), net: t('Net tax') },
    ({ row, part }) => (part ?? row).tax,
  ),
];

export const balanceColumns = (
  t: Translate,
): ColumnOf<Pick<TaxSummary, 'collected' | 'paid' | 'payable'>>[] => [
  { label: t('Collected'), kind: 'money', total: true, cell: ({ collected }) => collected },
  { label: t('Paid'), kind: 'money', total: true, cell: ({ paid }) => paid },
  { label: t('Net payable'), kind: 'money', total: true, cell: ({ payable }) => payable },
];

type Figure = [label: string, amount: number];

const summaryTable = (statement: TaxStatement, t: Translate, afterSales: Figure[]) =>
  figuresTable(t('Summary'), t, [
    [t('Taxed sales, without tax'), statement.taxableBase],
    [t('Sales with no tax'), statement.base.net - statement.taxableBase],
    [t('Total sales, without tax'), statement.base.net],
    [t('Tax collected, less refunds'), statement.collected],
    ...afterSales,
    ...(statement.showsPurchases
      ? ([
          [t('Purchases and expenses, without tax'), statement.purchasesBase],
          [t('Tax paid on purchases and expenses'), statement.paid],
        ] satisfies Figure[])
      : []),
    [t('Net tax payable'), statement.payable],
  ]);

export const balancesTable = (title: string, { balances }: TaxSummary, t: Translate) =>
  tableOf<TaxBalance>(
    title,
    [{ label: t('Tax'), kind: 'text', cell: ({ name }) => balanceName(name, t) }, ...balanceColumns(t)],
    balances,
    t('Total'),
  );

function taxedSalesTable({ sales }: TaxSummary, t: Translate): Table {
  const taxed = sales.filter(({ treatment }) => treatment === 'standard');
  const totals = (figure: 'base' | 'tax') =>
    (['sales', 'refunds', 'net'] as const).map((name) => sumBy(taxed, (row) => row[figure][name]));
  const table = tableOf(t('Taxed sales'), salesColumns(t), byPart(taxed));
  return taxed.length > 0
    ? { ...table, footer: [[t('Total'), null, null, ...totals('base'), ...totals('tax')]] }
    : table;
}

const untaxedSalesTable = ({ sales }: TaxSummary, t: Translate) =>
  tableOf<SalesTaxRow>(
    t('Sales with no tax'),
    [
      { label: t('Kind'), kind: 'text', cell: ({ treatment }) => treatmentName(treatment, t) },
      { label: t('Rate or reason'), kind: 'text', cell: (row) => taxClassName(row, t) },
      ...flowColumns<SalesTaxRow>(
        { sales: t('Sold'), refunds: t('Refunded'), net: t('Net') },
        ({ base }) => base,
      ),
    ],
    sales.filter(({ treatment }) => treatment !== 'standard'),
    t('Total'),
  );

function paidTable({ purchases, purchasesBase, paid }: TaxSummary, t: Translate): Table {
  const lines = byPart(purchases);
  const table = tableOf<(typeof lines)[number]>(
    t('Tax paid'),
    [
      { label: t('On'), kind: 'text', cell: ({ row }) => paidSourceName(row.source, t) },
      { label: t('Rate'), kind: 'text', cell: ({ row }) => taxClassName(row, t) },
      ...partColumns(t),
      { label: t('Base'), kind: 'money', cell: ({ row }) => row.base },
      { label: t('Tax'), kind: 'money', cell: ({ row, part }) => (part ?? row).tax },
    ],
    lines,
  );
  return lines.length > 0
    ? { ...table, footer: [[t('Total'), null, null, null, purchasesBase, paid]] }
    : table;
}

/** The figures of the tax report or of a return, in the order that a tax office asks for them. */
export const statementTables = (
  statement: TaxStatement,
  t: Translate,
  afterSales: Figure[] = [],
): Table[] => [
  summaryTable(statement, t, afterSales),
  balancesTable(t('Payable by tax'), statement, t),
  taxedSalesTable(statement, t),
  untaxedSalesTable(statement, t),
  ...(statement.showsPurchases ? [paidTable(statement, t)] : []),
];
