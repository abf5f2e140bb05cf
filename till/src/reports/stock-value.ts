import { foldText } from '@point-sale/core/catalog/search';
import { byId, groupBy } from '@point-sale/core/collections';
import { costOfQuantity, sumBy, timesQuantity } from '@point-sale/core/money/arithmetic';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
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

const selectStocked = (db: Database, storeIds: string[]) =>
  db
    .selectFrom('stock')
    .innerJoin('products', 'products.id', 'stock.productId')
    .leftJoin('productCosts', 'productCosts.productId', 'products.id')
    .select(['storeId', 'categoryId', 'qty', sql<number>`coalesce(unitCost, 0)`.as('unitCost')])
    .select(sql<number>`data ->> 'salePrice'`.as('price'))
    .where('storeId', 'in', storeIds)
    .where('qty', '!=', 0);

/** Names are read only for a file, since a screen shows just the categories. */
async function valueStock(operator: Operator, storeId: string | null, withNames: boolean) {
  const { db, currencyDigits } = operator.till;
  const { day } = await readWorkplace(operator);
  const covered = await openScope(operator, { storeId, range: { from: day, to: day } });
  const known = byId((await readRecords(db, ['category'])).category);
  const rows = await selectStocked(db, covered.storeIds)
    .$if(withNames, (query) =>
      query
        .select((['name', 'sku', 'unit'] as const).map((key) => sql<string>`data ->> ${key}`.as(key)))
        .orderBy('sortName'),
    )
    .execute();
  const products = rows
    .filter(({ qty }) => qty > 0)
    .map((row) => ({
      ...row,
      category: known.get(row.categoryId ?? '')?.name ?? null,
      atCost: costOfQuantity(row.unitCost, row.qty, currencyDigits),
      atPrice: timesQuantity(row.price, row.qty),
    }));
  const totalOf = (group: typeof products) => ({
    count: group.length,
    atCost: sumBy(group, ({ atCost }) => atCost),
    atPrice: sumBy(group, ({ atPrice }) => atPrice),
  });
  const categories = [...groupBy(products, ({ category }) => category && foldText(category)).values()]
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
        cell: (row) => stores.get(row.storeId)?.name ?? '',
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
