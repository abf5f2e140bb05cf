import { Refusal } from '@point-sale/core/refusal';
import { anyOf } from '../database/bulk';
import type { Writer } from '../log/write';

/** Stock and cost are kept by product alone, so a change made in this store must not name another's. */
export async function requireOwnProducts({ db, store }: Writer, productIds: readonly string[]) {
  const foreign = await db
    .selectFrom('products')
    .select('id')
    .where('id', 'in', anyOf(productIds))
    .where('storeId', '!=', store.id)
    .executeTakeFirst();
  if (foreign) throw new Refusal('forbidden', 'That product belongs to another store.');
}
