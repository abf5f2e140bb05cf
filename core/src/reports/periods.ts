import { addDays, daysBetween, type Day, type DayRange } from '../time/days';

export type PeriodUnit = 'day' | 'month';
/** A day as `2027-03-01`, or a month as `2027-03`. */
export type Period = string;

export const periodLength: Record<PeriodUnit, number> = { day: 10, month: 7 };
export const monthOf = (day: Day): Period => day.slice(0, periodLength.month);

function daysOf(period: Period): DayRange {
  if (period.length === periodLength.day) return { from: period, to: period };
  const from = `${period}-01`;
  return { from, to: addDays(`${monthOf(addDays(from, 31))}-01`, -1) };
}

/** The days of a period that lie inside a range. */
export function periodWithin(period: Period, range: DayRange): DayRange {
  const { from, to } = daysOf(period);
  return { from: from > range.from ? from : range.from, to: to < range.to ? to : range.to };
}

export const dayCount = ({ from, to }: DayRange) => daysBetween(from, to) + 1;

/** Every day or month that a range touches, in order. */
export function periodsOf(range: DayRange, unit: PeriodUnit): Period[] {
  const periods: Period[] = [];
  for (let day = range.from; daysBetween(day, range.to) >= 0;) {
    const period = day.slice(0, periodLength[unit]);
    periods.push(period);
    day = addDays(daysOf(period).to, 1);
  }
  return periods;
}

/** The fewest periods that make up exactly a range: its whole months, and the days left at each end. */
export const fewestPeriods = (range: DayRange): Period[] =>
  periodsOf(range, 'month').flatMap((month) => {
    const inside = periodWithin(month, range);
    return dayCount(inside) === dayCount(daysOf(month)) ? month : periodsOf(inside, 'day');
  });

const MOST_DAYS_SHOWN = 62;

/** What a range is best broken down by. */
export const unitFor = (range: DayRange): PeriodUnit => (dayCount(range) > MOST_DAYS_SHOWN ? 'month' : 'day');
