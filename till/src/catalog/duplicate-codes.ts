import type { Product } from '@point-sale/core/catalog/schemas';
import { groupBy } from '@point-sale/core/collections';
import { sql } from 'kysely';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';

export interface DuplicateCode {
  field: 'sku' | 'barcode';
  code: string;
  products: Product[];
}

async function sharing({ till, storeId }: Operator, field: DuplicateCode['field']): Promise<DuplicateCode[]> {
  const column = `${field}Key` as const;
  const inStore = till.db.selectFrom('products').where('storeId', '=', storeId);
  const repeated = inStore
    .select(column)
    .groupBy(column)
    .having(({ fn }) => fn.count(column), '>', 1);
  const rows = await inStore
    .select([`${column} as key`, 'data'])
    .where(column, 'in', repeated)
    // The unary plus keeps SQLite on the code's index.
    .where(sql`+archived`, '=', 0)
    .execute();
  return [...groupBy(rows, ({ key }) => key).values()]
    .map((group) => group.map(({ data }) => JSON.parse(data) as Product))
    .filter((products) => products.length > 1)
    .map((products) => ({ field, code: products[0]?.[field] ?? '', products }));
}

/** Codes that two tablets each gave to a product while apart. Editing or archiving either one resolves it. */
export async function listDuplicateCodes(operator: Operator): Promise<DuplicateCode[]> {
  await requirePermission(operator, 'manageCatalog');
  return [...(await sharing(operator, 'sku')), ...(await sharing(operator, 'barcode'))];
}
listDuplicateCodes.reads = topics('catalog');
