import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../src/money/arithmetic';
import { averageCost, movingAverageCost, type CostEvent } from '../src/stock/moving-average';

const instant = fc.nat(5);
const documentId = fc.constantFrom('first', 'second', 'third');
const value = fc.nat(100_000);
const costEvent: fc.Arbitrary<CostEvent> = fc.oneof(
  fc.record({ kind: fc.constant('typed'), value }),
  fc.record({
    kind: fc.constant('returned'),
    documentId,
    happenedAt: instant,
    units: fc.integer({ min: -5000, max: -1 }),
  }),
  fc.record({
    kind: fc.constant('delivered'),
    documentId,
    happenedAt: instant,
    units: fc.integer({ min: 1, max: 20_000 }),
    value,
    base: fc.integer({ min: -5000, max: 20_000 }),
    since: fc.option(instant, { freq: 3 }),
  }),
);

test('a delivered line joins its base, what was bought after its count, and its own delivery’s earlier lines', () => {
  fc.assert(
    fc.property(fc.array(costEvent), costEvent, (earlier, line) => {
      fc.pre(line.kind === 'delivered');
      const bought = sumBy(earlier, (event) =>
        event.kind !== 'typed' &&
        (event.happenedAt > (line.since ?? -1) || event.documentId === line.documentId)
          ? event.units
          : 0,
      );
      const hasHadCost = earlier.some(
        (event) => event.kind === 'delivered' || (event.kind === 'typed' && event.value > 0),
      );
      const held = hasHadCost ? Math.max(line.base + bought, 0) : 0;
      expect(movingAverageCost([...earlier, line], 2)).toBe(
        averageCost(held, movingAverageCost(earlier, 2), line, 2),
      );
    }),
    { numRuns: 500 },
  );
});
