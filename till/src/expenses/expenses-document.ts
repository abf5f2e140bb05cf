import { reclaimsTax } from '@point-sale/core/business/schemas';
import { groupBy } from '@point-sale/core/collections';
import { categoryKey, type Expense } from '@point-sale/core/expenses/schemas';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { sql } from 'kysely';
import {
  requireRoom,
  tableOf,
  type ColumnOf,
  type ExportDocument,
  type ExportJob,
  type Translate,
} from '../exports/document';
import type { Operator } from '../operations/operator';
import { headingOf } from '../reports/heading';
import { openScope, within, type ReportScope } from '../reports/scope';
import { readExpenseCategories } from './categories';
import { parseExpense } from './expenses';

type AmountColumn = ColumnOf<Pick<Expense, 'amount' | 'tax'>>;

const rateColumn = (t: Translate): ColumnOf<Expense> => ({
  label: t('Tax rate'),
  kind: 'text',
  sheetOnly: true,
  cell: ({ rate }) => rate?.name ?? null,
});
const taxColumns = (t: Translate): AmountColumn[] => [
  { label: t('Without tax'), kind: 'money', total: true, cell: ({ amount, tax }) => amount - tax },
  { label: t('Tax'), kind: 'money', total: true, cell: ({ tax }) => tax },
];
const amountColumn = (t: Translate): AmountColumn => ({
  label: t('Amount'),
  kind: 'money',
  total: true,
  cell: ({ amount }) => amount,
});

function categoryTable(expenses: Expense[], amounts: AmountColumn[], t: Translate) {
  const categories = [...groupBy(expenses, ({ category }) => category)]
    .map(([category, group]) => ({
      category,
      amount: sumBy(group, ({ amount }) => amount),
      tax: sumBy(group, ({ tax }) => tax),
    }))
    .sort((a, b) => b.amount - a.amount);
  return tableOf<(typeof categories)[number]>(
    t('By category'),
    [{ label: t('Category'), kind: 'text', cell: ({ category }) => category }, ...amounts],
    categories,
    t('Total'),
  );
}

export async function expensesDocument(
  operator: Operator,
  scope: ReportScope,
  { t, format }: ExportJob,
): Promise<ExportDocument> {
  const covered = await openScope(operator, scope);
  const inScope = operator.till.db.selectFrom('expenses').where(within(covered));
  const { count } = await inScope.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  requireRoom(count, format);

  const storeNames = new Map(covered.stores.map(({ id, name }) => [id, name]));
  const rows = await inScope.select(['storeId', 'category', 'data']).orderBy('day').orderBy('id').execute();
  const categories = await readExpenseCategories(operator.till.db, covered.storeIds);
  const expenses = rows.map((row) => ({
    ...parseExpense(row),
    category: categories.get(categoryKey(row.category)) ?? row.category,
    store: storeNames.get(row.storeId) ?? '',
  }));
  const withTax = reclaimsTax(covered.workplace.business);
  const amounts = [...(withTax ? taxColumns(t) : []), amountColumn(t)];
  const list = tableOf<(typeof expenses)[number]>(
    t('Expenses'),
    [
      { label: t('Date'), kind: 'day', cell: ({ day }) => day },
      { label: t('Store'), kind: 'text', sheetOnly: storeNames.size === 1, cell: ({ store }) => store },
      { label: t('Category'), kind: 'text', cell: ({ category }) => category },
      { label: t('Note'), kind: 'text', cell: ({ note }) => note },
      ...(withTax ? [rateColumn(t)] : []),
      ...amounts,
    ],
    expenses,
    t('Total'),
  );
  return { ...headingOf(t('Expenses'), covered, t), tables: [list, categoryTable(expenses, amounts, t)] };
}
