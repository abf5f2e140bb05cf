import { Refusal } from '@point-sale/core/refusal';
import type { StockAdjustment, StockCount } from '@point-sale/core/stock/schemas';
import { isInStore } from '../catalog/own-products';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { readUnitCosts } from './costs';
import { afterCounts, afterMovements } from './ordering';

export type CountInput = Pick<StockCount, 'productId' | 'counted'> & Partial<StockCount>;

async function requireProduct({ db, store }: Writer, productId: string) {
  if (!(await isInStore(db, store.id, productId)))
    throw new Refusal('forbidden', 'This store has no such product.');
}

export const adjustStock = (operator: Operator, adjustment: StockAdjustment) =>
  write(operator, async (writer) => {
    const { productId } = adjustment;
    await requireProduct(writer, productId);
    const unitCost = (await readUnitCosts(writer.db, [productId])).get(productId) ?? 0;
    const after = await afterCounts(writer.db, [productId]);
    return writer.record('stockAdjustment', { ...adjustment, unitCost }, { after });
  });

/** Returns the counts' ids. */
export async function recordCounts(
  { db, now, record }: Writer,
  counts: readonly CountInput[],
): Promise<string[]> {
  const productIds = counts.map(({ productId }) => productId);
  const latest = await afterMovements(db, productIds, now);
  const costs = await readUnitCosts(db, productIds);
  return counts.map((count) => {
    const after = new Map([[count.productId, latest.get(count.productId) ?? 0]]);
    const unitCost = costs.get(count.productId) ?? 0;
    return record('stockCount', { reason: 'count', note: '', unitCost, ...count }, { after });
  });
}

/** Also when it agrees with stock: it still absorbs an earlier sale that has yet to sync. */
export const countStock = (operator: Operator, count: CountInput) =>
  write(operator, async (writer) => {
    await requireProduct(writer, count.productId);
    return (await recordCounts(writer, [count]))[0];
  });
