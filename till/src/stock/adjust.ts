import { Refusal } from '@point-sale/core/refusal';
import type { StockAdjustment } from '@point-sale/core/stock/schemas';
import type { Operator } from '../access/operator';
import { write } from '../log/write';

export const adjustStock = (operator: Operator, adjustment: StockAdjustment) =>
  write(operator, async ({ db, store, record }) => {
    const product = await db
      .selectFrom('products')
      .select('storeId')
      .where('id', '=', adjustment.productId)
      .executeTakeFirst();
    if (product?.storeId !== store.id) throw new Refusal('forbidden', 'This store has no such product.');
    return record('stockAdjustment', adjustment);
  });
