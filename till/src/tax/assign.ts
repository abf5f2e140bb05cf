import type { Product } from '@point-sale/core/catalog/schemas';
import type { Operator } from '../access/operator';
import { anyOf } from '../database/bulk';
import { writeWithin } from '../log/write';

const PRODUCTS_PER_WRITE = 200;

/** Gives products a rate of their own, or with null sends them back to their defaults. Short writes keep the till selling. */
export async function assignRate(
  operator: Operator,
  taxRateId: string | null,
  productIds: readonly string[],
) {
  const { till } = operator;
  try {
    for (let start = 0; start < productIds.length; start += PRODUCTS_PER_WRITE) {
      const ids = anyOf(productIds.slice(start, start + PRODUCTS_PER_WRITE));
      await till.db.transaction().execute((db) =>
        writeWithin(db, operator, async ({ record }) => {
          for (const { data } of await db
            .selectFrom('products')
            .select('data')
            .where('id', 'in', ids)
            .execute()) {
            const product = JSON.parse(data) as Product;
            if (product.taxRateId !== taxRateId) record('product', { ...product, taxRateId });
          }
        }),
      );
    }
  } finally {
    till.announce('local');
  }
}
