import { compareText, groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';

// Each store has its own record of a product, and its own SKUs. Records are of one product if they share a
// barcode. One with no barcode goes by its name and unit.

export interface Ranked {
  productId: string;
  revenue: number;
  qty: number;
}

const selectStocked = (db: Database) =>
  db
    .selectFrom('products')
    .select([
      'id as productId',
      'storeId',
      'barcodeKey',
      'sortName',
      sql<string>`data ->> 'unit'`.as('unit'),
    ]);

export type Stocked = Awaited<ReturnType<typeof readStocked>>[number];

export const readStocked = (db: Database, ids: string[]) =>
  selectStocked(db).where('id', 'in', anyOf(ids)).execute();

/** These products, and every record in these stores that may be of the same ones. */
export async function withNamesakes(db: Database, storeIds: string[], ids: string[]): Promise<Stocked[]> {
  const found = new Map((await readStocked(db, ids)).map((product) => [product.productId, product]));
  for (const column of ['sortName', 'barcodeKey', 'sortName'] as const) {
    const alike = await selectStocked(db)
      .where('storeId', 'in', storeIds)
      // The index of names has this column before them.
      .$if(column === 'sortName', (query) => query.where('archived', 'in', [0, 1]))
      .where(column, 'in', anyOf([...found.values()].flatMap((product) => product[column] ?? [])))
      .execute();
    for (const product of alike) found.set(product.productId, product);
  }
  return [...found.values()];
}

/** One row for each product, under the record that sold most. */
export function joinAcrossStores(sums: Ranked[], products: Stocked[]): Ranked[] {
  const keys = new Map<string, string>();
  for (const [name, namesakes] of groupBy(products, ({ sortName, unit }) => `${sortName}\n${unit}`)) {
    const [known = name] = namesakes.flatMap(({ barcodeKey }) => barcodeKey ?? []).sort();
    for (const { productId, barcodeKey } of namesakes) keys.set(productId, barcodeKey ?? known);
  }
  const bestFirst = sums.sort((a, b) => b.revenue - a.revenue || compareText(a.productId, b.productId));
  return [...groupBy(bestFirst, ({ productId }) => keys.get(productId) ?? productId).values()].map(
    (group) => ({
      productId: group[0]?.productId ?? '',
      revenue: sumBy(group, ({ revenue }) => revenue),
      qty: sumBy(group, ({ qty }) => qty),
    }),
  );
}
