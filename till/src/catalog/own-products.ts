import { foreignProduct } from '@point-sale/core/log/check-kit';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import type { Writer } from '../operations/write';

/** Stock and cost are kept by product alone, so a change made in this store must not name another's. */
export async function requireOwnProducts({ db, store }: Writer, productIds: readonly string[]) {
  const foreign = await db
    .selectFrom('products')
    .select('id')
    .where('id', 'in', anyOf(productIds))
    .where('storeId', '!=', store.id)
    .executeTakeFirst();
  if (foreign) throw foreignProduct();
}

export async function isInStore(db: Database, storeId: string, productId: string): Promise<boolean> {
  const product = await db
    .selectFrom('products')
    .select('storeId')
    .where('id', '=', productId)
    .executeTakeFirst();
  return product?.storeId === storeId;
}
