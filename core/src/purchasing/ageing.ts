import { compareText } from '../collections';
import { sum } from '../money/arithmetic';
import { addDays, daysBetween, type Day } from '../time/days';

/** Not late, then 1–30, 31–60, 61–90 and over 90 days late. */
export type Ageing = [number, number, number, number, number];

const BUCKET_DAYS = 30;
const OLDEST = 4;

/** A debt from before this day is in the oldest bucket, so `ageBalance` need not be given it. */
export const ageingHorizon = (today: Day, termsDays: number) =>
  addDays(today, -(termsDays + 3 * BUCKET_DAYS));

/** Whatever lowers the balance settles the oldest debt first, so what is owed is the newest debts. */
export function ageBalance(
  balance: number,
  debts: readonly { day: Day; amount: number }[],
  termsDays: number,
  today: Day,
): Ageing {
  const buckets: Ageing = [0, 0, 0, 0, 0];
  let owed = Math.max(balance, 0);
  for (const { day, amount } of [...debts].sort((a, b) => compareText(b.day, a.day))) {
    const daysLate = Math.max(daysBetween(day, today) - termsDays, 0);
    const bucket = Math.min(Math.ceil(daysLate / BUCKET_DAYS), OLDEST) as 0 | 1 | 2 | 3 | 4;
    const unpaid = Math.min(amount, owed);
    buckets[bucket] += unpaid;
    owed -= unpaid;
  }
  buckets[OLDEST] += owed;
  return buckets;
}

export const overdueOf = ([, ...late]: Ageing) => sum(late);
