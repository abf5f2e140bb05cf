import { ONE_UNIT } from '../money/arithmetic';
import { wholePacksFor } from './packs';
import type { Vendor } from './schemas';

/** Sales are averaged over this many days, today included. */
export const SALES_DAYS = 28;

export interface Demand {
  reorderLevel: number;
  stockQty: number;
  /** Units still to come on sent orders. */
  onOrder: number;
  /** In the last `SALES_DAYS`, less refunds. */
  sold: number;
}

export type ReorderReason = 'sales' | 'level' | 'out';

/** An order has to last until the one after it arrives. */
export const daysToCover = (vendor: Pick<Vendor, 'leadDays' | 'daysBetweenOrders'> | null) =>
  vendor ? vendor.leadDays + vendor.daysBetweenOrders : 0;

/** Whole packs, to reach twice the reorder level or the sales of `days`, whichever is more. */
export function suggestPacks(
  { reorderLevel, stockQty, onOrder, sold }: Demand,
  days: number,
  packSize = ONE_UNIT,
): { packs: number; reason: ReorderReason | null } {
  const [forLevel, forSales] = [2 * reorderLevel, Math.ceil((sold * days) / SALES_DAYS)];
  const short = Math.max(forLevel, forSales) - stockQty - onOrder;
  if (short > 0) {
    const reason = forSales > forLevel ? 'sales' : forLevel > 0 ? 'level' : 'out';
    return { packs: wholePacksFor(short, packSize), reason };
  }
  return stockQty <= 0 && onOrder === 0 ? { packs: ONE_UNIT, reason: 'out' } : { packs: 0, reason: null };
}
