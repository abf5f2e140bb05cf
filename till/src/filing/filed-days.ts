import type { DayRange } from '@point-sale/core/time/days';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';

/** The filed returns that hold any of these days, oldest first. Every tablet knows this much of them. */
export async function listReturnsOver({ till }: Operator, range: DayRange) {
  const filed = await till.db
    .selectFrom('taxReturns')
    .select(['id', 'from', 'through as to'])
    .where('withdrawn', '=', 0)
    .orderBy('through')
    .execute();
  // The first return also holds every day before it.
  return filed.filter(({ from, to }, index) => range.from <= to && (index === 0 || from <= range.to));
}
listReturnsOver.reads = topics();
