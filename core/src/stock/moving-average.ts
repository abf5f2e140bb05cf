import { COST_DIGITS, divideHalfAwayFromZero, ONE_UNIT } from '../money/arithmetic';

/** A typed `value` is a unit cost. A delivered one is the line without tax plus its freight, in minor units. */
export type CostEvent =
  | { kind: 'typed'; value: number }
  | { kind: 'delivered'; units: number; value: number; base: number }
  | { kind: 'returned'; units: number };

/** Folds one product's unreversed events, in the order they were made, into its unit cost. */
export function movingAverageCost(events: readonly CostEvent[], currencyDigits: number): number {
  const toCostScale = BigInt(ONE_UNIT * 10 ** (COST_DIGITS - currencyDigits));
  let cost = 0;
  let purchased = 0;
  for (const event of events) {
    if (event.kind === 'typed') cost = event.value;
    else if (event.kind === 'returned') purchased -= event.units;
    else {
      const held = Math.max(event.base + purchased, 0);
      const worth = BigInt(held) * BigInt(cost) + BigInt(event.value) * toCostScale;
      cost = divideHalfAwayFromZero(worth, BigInt(held + event.units));
      purchased += event.units;
    }
  }
  return cost;
}
