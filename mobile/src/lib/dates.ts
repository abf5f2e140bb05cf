import { addDays, wallClock, type Day, type DayRange } from '@point-sale/core/time/days';
import { getCalendars } from 'expo-localization';
import { deviceLocale } from './i18n';

// Days and wall-clock times are formatted as UTC, which shows them exactly as they are.
const formatter = (options: Intl.DateTimeFormatOptions) => {
  const format = new Intl.DateTimeFormat(deviceLocale, { ...options, timeZone: 'UTC' });
  return (iso: string) => format.format(new Date(iso));
};

export const formatDay = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatShortDay = formatter({ day: 'numeric', month: 'short' });
/** Takes a day, or a month as `2027-03`. */
export const formatMonth = formatter({ month: 'short', year: 'numeric' });
export const formatMonthName = formatter({ month: 'long' });
export const formatWeekday = formatter({ weekday: 'short' });
/** 0 is Sunday. */
export const firstWeekday = (getCalendars()[0].firstWeekday ?? 2) - 1;
const formatClock = formatter({ hour: 'numeric', minute: '2-digit' });

export const formatTime = (instant: number, timeZone: string) =>
  formatClock(`${wallClock(instant, timeZone).replace(' ', 'T')}:00Z`);

export const formatDateTime = (instant: number, timeZone: string) =>
  `${formatDay(wallClock(instant, timeZone).slice(0, 10))}, ${formatTime(instant, timeZone)}`;

export const formatRange = ({ from, to }: DayRange) =>
  from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;

export const startOfMonth = (day: Day) => `${day.slice(0, 8)}01`;
const startOfYear = (day: Day) => `${day.slice(0, 5)}01-01`;
const startOfQuarter = (day: Day) =>
  `${day.slice(0, 5)}${String(Math.floor((Number(day.slice(5, 7)) - 1) / 3) * 3 + 1).padStart(2, '0')}-01`;

const soFar = (start: (day: Day) => Day) => (today: Day) => ({ from: start(today), to: today });
const previous = (start: (day: Day) => Day) => (today: Day) => soFar(start)(addDays(start(today), -1));

/** Each key is the preset's label. */
export const rangePresets = {
  Today: soFar((day) => day),
  Yesterday: previous((day) => day),
  'Last 7 days': soFar((day) => addDays(day, -6)),
  'Last 30 days': soFar((day) => addDays(day, -29)),
  'This month': soFar(startOfMonth),
  'Last month': previous(startOfMonth),
  'This quarter': soFar(startOfQuarter),
  'Last quarter': previous(startOfQuarter),
  'This year': soFar(startOfYear),
  'Last year': previous(startOfYear),
} satisfies Record<string, (today: Day) => DayRange>;
