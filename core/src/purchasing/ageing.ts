import { sum } from '../money/arithmetic';
import { daysBetween, type Day } from '../time/days';

/** Not late, then 1–30, 31–60, 61–90 and over 90 days late. */
export type Ageing = [number, number, number, number, number];

const BUCKET_DAYS = 30;
const OLDEST = 4;
const DAYS_IN_A_WEEK = 7;

/** A debt is late from the day after its due day. */
export function ageBills(bills: readonly { dueDay: Day; open: number }[], today: Day): Ageing {
  const buckets: Ageing = [0, 0, 0, 0, 0];
  for (const { dueDay, open } of bills) {
    const daysLate = Math.max(daysBetween(dueDay, today), 0);
    buckets[Math.min(Math.ceil(daysLate / BUCKET_DAYS), OLDEST) as 0 | 1 | 2 | 3 | 4] += open;
  }
  return buckets;
}

export const overdueOf = ([, ...late]: Ageing) => sum(late);

export const urgencies = ['overdue', 'thisWeek', 'later'] as const;
export type Urgency = (typeof urgencies)[number];

/** This week is today and the six days after it. */
export function urgencyOf(dueDay: Day, today: Day): Urgency {
  if (dueDay < today) return 'overdue';
  return daysBetween(today, dueDay) < DAYS_IN_A_WEEK ? 'thisWeek' : 'later';
}
