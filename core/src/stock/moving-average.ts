import { COST_DIGITS, divideHalfAwayFromZero, ONE_UNIT, sumBy } from '../money/arithmetic';

interface Goods {
  documentId: string;
  happenedAt: number;
  /** Negative for a return. */
  units: number;
}

/** A typed `value` is a unit cost. A delivered one is the line without tax plus its freight, in minor units. */
export type CostEvent =
  | { kind: 'typed'; value: number }
  | ({ kind: 'delivered'; value: number; base: number; since: number | null } & Goods)
  | ({ kind: 'returned' } & Goods);

/** The unit cost once a delivered line joins the `held` units. */
export function averageCost(
  held: number,
  cost: number,
  line: { units: number; value: number },
  currencyDigits: number,
) {
  const toCostScale = BigInt(ONE_UNIT * 10 ** (COST_DIGITS - currencyDigits));
  const worth = BigInt(held) * BigInt(cost) + BigInt(line.value) * toCostScale;
  return divideHalfAwayFromZero(worth, BigInt(held + line.units));
}

const isAfter = ({ happenedAt }: Goods, count: number | null) => happenedAt > (count ?? -1);

/** Units delivered less units returned, after a count. What happened before it is in the figure counted. */
export const boughtSince = (events: readonly CostEvent[], since: number | null) =>
  sumBy(events, (event) => (event.kind !== 'typed' && isAfter(event, since) ? event.units : 0));

/** Folds one product's unreversed events, in the order they were made, into its unit cost. */
export function movingAverageCost(events: readonly CostEvent[], currencyDigits: number): number {
  let cost = 0;
  // Stock that never had a cost takes its first delivery's, and does not drag the average towards zero.
  let hasHadCost = false;
  // Carried from one delivery to the next, and added up afresh only for one that follows another count.
  let bought: { since: number | null; units: number } = { since: null, units: 0 };
  const linesOf = new Map<string, Goods[]>();
  for (const [index, event] of events.entries()) {
    if (event.kind === 'typed') {
      cost = event.value;
      hasHadCost ||= cost > 0;
      continue;
    }
    const earlierLines = linesOf.get(event.documentId) ?? [];
    if (event.kind === 'delivered') {
      const { base, since } = event;
      if (since !== bought.since) bought = { since, units: boughtSince(events.slice(0, index), since) };
      // A delivery's earlier lines are held, also when they came before the count.
      const ownCounted = sumBy(earlierLines, (line) => (isAfter(line, since) ? 0 : line.units));
      const held = base + bought.units + ownCounted;
      cost = averageCost(hasHadCost ? Math.max(held, 0) : 0, cost, event, currencyDigits);
      hasHadCost = true;
    }
    if (isAfter(event, bought.since)) bought.units += event.units;
    linesOf.set(event.documentId, [...earlierLines, event]);
  }
  return cost;
}
