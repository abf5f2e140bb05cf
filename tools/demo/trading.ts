import { HUNDRED_PERCENT, ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import type { Operator } from '@point-sale/till/operations/operator';
import { refundSale, voidSale } from '@point-sale/till/sales/undo';
import { ringUp, type WantedLine } from '../harness/selling';
import type { Random } from '../simulate/random';
import type { DemoProduct } from './catalog';
import { closeDay, openDay } from './closing';
import { buyStock } from './purchasing';

const OPENS = 8 * 60 * MINUTE;
const OPEN_FOR = 11 * 60 * MINUTE;
/** Sunday first. */
const SALES_BY_WEEKDAY = [13, 14, 15, 16, 18, 23, 28];

export interface DemoStore {
  manager: Operator;
  /** One for each shift. */
  cashiers: Operator[];
  products: DemoProduct[];
  /** The store's tablet keeps this time. */
  clock: { now: number };
}

function basket(products: DemoProduct[], random: Random): WantedLine[] {
  // Squaring the draw makes some products best sellers; the stride spreads them over the shelves.
  const draw = () => products[(Math.floor(random.next() ** 2 * products.length) * 7) % products.length] ?? [];
  const picked = new Set(Array.from({ length: 1 + random.below(4) }, draw).flat());
  return [...picked].map(({ id, weighed }) => ({
    productId: id,
    qty: weighed ? 300 + random.below(1200) : (random.chance(0.2) ? 2 : 1) * ONE_UNIT,
    discount: random.chance(0.04) ? { percent: HUNDRED_PERCENT / 10 } : null,
  }));
}

/** One day's trade from `midnight`, stopping at `until`. */
export async function tradeDay(
  store: DemoStore,
  midnight: number,
  until: number,
  random: Random,
): Promise<void> {
  const { manager, cashiers, products, clock } = store;
  const count = (SALES_BY_WEEKDAY[new Date(midnight).getUTCDay()] ?? 0) + random.below(6);
  // Whenever the demo starts, its last day has had its customers.
  const closes = Math.min(midnight + OPENS + OPEN_FOR, until);
  const opens = Math.max(closes - OPEN_FOR, midnight);

  clock.now = opens;
  const productIds = products.map(({ id }) => id);
  const daysAgo = Math.floor((until - midnight) / DAY_LENGTH);
  await buyStock(manager, productIds, daysAgo, random);
  const drawerId = await openDay(manager, daysAgo);

  for (let index = 0; index < count; index++) {
    clock.now = Math.floor(opens + ((index + random.next()) / count) * (closes - opens));
    const cashier = cashiers[Math.floor((index / count) * cashiers.length)] ?? manager;
    const lines = basket(products, random);
    const method = random.weighted([
      [6, 'card'],
      [3, 'cash'],
      [1, 'wallet'],
    ] as const);
    const saleId = await ringUp(cashier, lines, { method });

    if (random.chance(0.01)) await voidSale(manager, saleId, 'Rung up twice');
    else if (random.chance(0.015)) {
      const returned = lines.slice(0, 1).map(({ qty = ONE_UNIT }, line) => ({ line, qty }));
      await refundSale(manager, {
        id: manager.till.newId(),
        saleId,
        lines: returned,
        method,
        reason: 'Damaged',
      });
    }
  }
  clock.now = closes;
  if (drawerId) await closeDay(manager, drawerId, daysAgo);
}
