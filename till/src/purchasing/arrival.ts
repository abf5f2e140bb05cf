import { boughtSince } from '@point-sale/core/stock/moving-average';
import { endOfDay, startOfDay, type Day } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import { readCostEvents } from '../stock/costs';
import { stockBefore } from '../stock/levels';
import { requireHistory } from '../sync/history';
import type { QueryContext } from './purchases';

interface Arrival {
  day: Day;
  /** The receiver said that the count of that day included these goods. */
  includedInCount: boolean;
}

/** For each product that has one, the stamp of the day's last count that raised its stock. */
async function countsThatRaised({ db, store }: QueryContext, productIds: string[], day: Day) {
  const counts = await db
    .selectFrom('stockCounts')
    .selectAll()
    .where('productId', 'in', anyOf(productIds))
    .where((row) => row.between('stamp', startOfDay(day, store.timeZone), endOfDay(day, store.timeZone)))
    .orderBy('stamp')
    .execute();
  const found = await stockBefore(db, counts);
  const raising = counts.filter(({ counted }, index) => counted > (found[index]?.qty ?? 0));
  return new Map(raising.map(({ productId, stamp }) => [productId, stamp]));
}

/** Places each product's goods among its counts: when they came, the stock that they leave, and what cost needs to know. */
export async function placeGoods(
  context: QueryContext,
  goods: { productId: string; units: number; stockQty: number; countedAt: number | null }[],
  { day, includedInCount }: Arrival,
) {
  await requireHistory(context.db);
  const productIds = goods.map(({ productId }) => productId);
  const raised = await countsThatRaised(context, productIds, day);
  const costEvents = await readCostEvents(context.db, productIds);
  const lateInItsDay = day < context.day ? endOfDay(day, context.store.timeZone) : null;

  return goods.map(({ productId, units, stockQty, countedAt: since }) => {
    const countStamp = raised.get(productId);
    const happenedAt = includedInCount && countStamp !== undefined ? countStamp - 1 : lateInItsDay;
    const isCountedAlready = happenedAt !== null && since !== null && happenedAt <= since;
    const stockAfter = stockQty + (isCountedAlready ? 0 : units);
    const earlier = costEvents.get(productId) ?? [];
    return {
      productId,
      stock: { before: stockQty, after: stockAfter },
      mayBeCounted: countStamp !== undefined,
      earlier,
      placement: { happenedAt, since, base: stockAfter - units - boughtSince(earlier, since) },
    };
  });
}
