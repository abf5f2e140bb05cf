import type { Product } from '@point-sale/core/catalog/schemas';
import { inBatches } from '@point-sale/core/collections';
import type { Operator } from '../access/operator';
import { anyOf } from '../database/bulk';
import { writeWithin, type Writer } from '../log/write';

const PRODUCTS_PER_WRITE = 200;

async function recordRateOn({ db, record }: Writer, productIds: readonly string[], taxRateId: string | null) {
  const rows = await db.selectFrom('products').select('data').where('id', 'in', anyOf(productIds)).execute();
  for (const { data } of rows) {
    const product = JSON.parse(data) as Product;
    if (product.taxRateId !== taxRateId) record('product', { ...product, taxRateId });
  }
}

/** Gives products a rate of their own, or with null sends them back to their defaults. Short writes keep the till selling. */
export async function assignRate(
  operator: Operator,
  taxRateId: string | null,
  productIds: readonly string[],
) {
  const { till } = operator;
  try {
    for (const ids of inBatches(productIds, PRODUCTS_PER_WRITE)) {
      await till.db
        .transaction()
        .execute((db) => writeWithin(db, operator, (writer) => recordRateOn(writer, ids, taxRateId)));
    }
  } finally {
    till.announce('local');
  }
}
