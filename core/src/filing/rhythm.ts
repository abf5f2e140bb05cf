import { z } from 'zod';
import { addDays, type Day, type DayRange } from '../time/days';

/** Periods of so many months, one of which starts in `firstMonth` (1 is January). */
export const filingRhythm = z.object({
  months: z.literal([1, 3, 12]),
  firstMonth: z.int().min(1).max(12),
});
export type FilingRhythm = z.infer<typeof filingRhythm>;

export const CALENDAR_QUARTERS: FilingRhythm = { months: 3, firstMonth: 1 };

const firstDayOf = (monthCount: number): Day =>
  `${String(Math.floor(monthCount / 12)).padStart(4, '0')}-${String((monthCount % 12) + 1).padStart(2, '0')}-01`;

/** The period that a day falls in. */
export function filingPeriod({ months, firstMonth }: FilingRhythm, day: Day): DayRange {
  const monthCount = Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
  const start = monthCount - ((monthCount - (firstMonth - 1)) % months);
  return { from: firstDayOf(start), to: addDays(firstDayOf(start + months), -1) };
}
