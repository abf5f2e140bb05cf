import type { Product } from '@point-sale/core/catalog/schemas';
import { anyOf } from '../database/bulk';
import type { Operator } from '../operations/operator';
import { writeInSlices } from '../operations/write';

/** Gives products a rate of their own, or with null sends them back to their defaults. */
export const assignRate = (operator: Operator, taxRateId: string | null, productIds: readonly string[]) =>
  writeInSlices(operator, productIds, async ({ db, edit }, ids) => {
    const rows = await db.selectFrom('products').select('data').where('id', 'in', anyOf(ids)).execute();
    for (const { data } of rows) edit('product', JSON.parse(data) as Product, { taxRateId });
  });
