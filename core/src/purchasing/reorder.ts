import { ONE_UNIT } from '../money/arithmetic';
import { wholePacksFor } from './packs';

/** Enough to reach twice the reorder level: at least one unit, rounded up to packs. */
export function suggestedPacks(product: {
  reorderLevel: number;
  stockQty: number;
  onOrder: number;
  packSize: number;
}): number {
  const { reorderLevel, stockQty, onOrder, packSize } = product;
  return wholePacksFor(Math.max(2 * reorderLevel - stockQty - onOrder, ONE_UNIT), packSize);
}
