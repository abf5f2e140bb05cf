import { foldText } from '@point-sale/core/catalog/search';
import { byId, groupBy } from '@point-sale/core/collections';
import { costOfQuantity, sumBy, timesQuantity } from '@point-sale/core/money/arithmetic';
import { sql } from 'kysely';
import { readManyRows } from '../database/bulk';
import {
  requireRoom,
  tableOf,
  type ColumnOf,
  type ExportDocument,
  type ExportJob,
} from '../exports/document';
import { topics } from '../log/news';
import { readRecords } from '../log/records';
import { readWorkplace, type Operator } from '../operations/operator';
import { requireHistory } from '../sync/history';
import { headingOf } from './heading';
import { openScope } from './scope';

interface Stocked {
  categoryId: string | null;
  qty: number;
  unitCost: number;
  price: number;
  storeId?: string;
  name?: string;
  sku?: string;
  unit?: string;
}

const FIGURES = ['categoryId', 'qty', 'unitCost', 'price'] as const;
const NAMES = ['storeId', 'name', 'sku', 'unit'] as const;

/** The unary plus makes SQLite read the products as they are stored, and not in the order of an index. */
const selectStocked = (storeIds: string[], byName: boolean) => sql<Stocked>`
  select storeId, categoryId, qty, coalesce(unitCost, 0) as unitCost, data ->> 'salePrice' as price,
    data ->> 'name' as name, data ->> 'sku' as sku, data ->> 'unit' as unit
  from products cross join stock on stock.productId = id left join productCosts on productCosts.productId = id
  where +storeId in (${sql.join(storeIds)}) and qty != 0 ${sql.raw(byName ? 'order by sortName' : '')}`;

/** Names are read only for a file, since a screen shows just the categories. */
async function valueStock(operator: Operator, storeId: string | null, withNames: boolean) {
  const { db, currencyDigits } = operator.till;
  const { day } = await readWorkplace(operator);
  const covered = await openScope(operator, { storeId, range: { from: day, to: day } });
  const known = byId((await readRecords(db, ['category'])).category);
  const columns = withNames ? [...FIGURES, ...NAMES] : FIGURES;
  const rows = await readManyRows(db, selectStocked(covered.storeIds, withNames), columns);
  const products = rows
    .filter(({ qty }) => qty > 0)
    .map((row) =>
      Object.assign(row, {
        category: known.get(row.categoryId ?? '')?.name ?? null,
        atCost: costOfQuantity(row.unitCost, row.qty, currencyDigits),
        atPrice: timesQuantity(row.price, row.qty),
      }),
    );
  const totalOf = (group: typeof products) => ({
    count: group.length,
    atCost: sumBy(group, ({ atCost }) => atCost),
    atPrice: sumBy(group, ({ atPrice }) => atPrice),
  });
  const keyOf = new Map([...known.values()].map(({ name }) => [name, foldText(name)]));
  const categories = [...groupBy(products, ({ category }) => category && keyOf.get(category)).values()]
    .map((group) => ({ category: group[0]?.category ?? null, ...totalOf(group) }))
    .sort((a, b) => b.atCost - a.atCost);
  const summary = {
    ...totalOf(products),
    categories,
    withoutCost: products.filter(({ unitCost }) => unitCost === 0).length,
    negative: rows.length - products.length,
  };
  return { covered, products, summary };
}

export type StockValue = Awaited<ReturnType<typeof readStockValue>>;

/** What is in stock now, archived products too. Stock below zero counts as none. A null `storeId` is every store. */
export const readStockValue = async (operator: Operator, storeId: string | null) =>
  (await valueStock(operator, storeId, false)).summary;
readStockValue.reads = topics('stock', 'catalog');

export async function stockValueDocument(
  operator: Operator,
  storeId: string | null,
  { t, format }: ExportJob,
): Promise<ExportDocument> {
  await requireHistory(operator.till.db);
  const { covered, products, summary } = await valueStock(operator, storeId, true);
  requireRoom(products.length, format);
  const stores = byId(covered.stores);
  type Valued = Omit<StockValue['categories'][number], 'count'>;
  const category: ColumnOf<Valued> = {
    label: t('Category'),
    kind: 'text',
    cell: (row) => row.category ?? t('No category'),
  };
  const values: ColumnOf<Valued>[] = [
    { label: t('At cost'), kind: 'money', total: true, cell: ({ atCost }) => atCost },
    { label: t('At shelf prices'), kind: 'money', total: true, cell: ({ atPrice }) => atPrice },
  ];
  const list = tableOf<(typeof products)[number]>(
    t('By product'),
    [
      { label: t('Product'), kind: 'text', cell: ({ name = '' }) => name },
      { label: t('SKU'), kind: 'text', cell: ({ sku = '' }) => sku },
      {
        label: t('Store'),
        kind: 'text',
        sheetOnly: stores.size === 1,
        cell: (row) => stores.get(row.storeId ?? '')?.name ?? '',
      },
      { ...category, sheetOnly: true },
      { label: t('Stock'), kind: 'quantity', cell: ({ qty }) => qty },
      { label: t('Unit'), kind: 'text', sheetOnly: true, cell: ({ unit = '' }) => unit },
      { label: t('Unit cost'), kind: 'cost', cell: ({ unitCost }) => unitCost },
      ...values,
    ],
    products,
    t('Total'),
  );
  return {
    ...headingOf(t('Stock value'), covered, t),
    tables: [tableOf(t('By category'), [category, ...values], summary.categories, t('Total')), list],
  };
}
