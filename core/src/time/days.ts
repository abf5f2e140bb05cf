/** A calendar day, as `2027-03-01`. */
export type Day = string;
/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE = 60_000;
export const DAY_LENGTH = 24 * 60 * MINUTE;

export const utcDay = (instant: number): Day => new Date(instant).toISOString().slice(0, 10);
export const addDays = (day: Day, count: number): Day => utcDay(Date.parse(day) + count * DAY_LENGTH);
export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_LENGTH;

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string) {
  const twoDigits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;
  // Zones ignore letter case, and a caller must not fill the cache with one zone's spellings.
  const key = timeZone.toLowerCase();
  const clock =
    clocks.get(key) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', ...twoDigits, hourCycle: 'h23' });
  clocks.set(key, clock);
  return clock;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(clockIn(timeZone));
  } catch {
    return false;
  }
}

/** What a clock on the store's wall shows, as `2027-03-01 17:05`. */
export function wallClock(instant: number, timeZone: string): string {
  // Hermes has no reliable formatToParts, and has thrown on valid zones; a sale must survive both.
  const parts = isTimeZone(timeZone) ? clockIn(timeZone).format(instant).match(/\d+/g) : null;
  if (parts?.length === 5) {
    const [month, day, year, hour, minute] = parts;
    return `${year}-${month}-${day} ${hour === '24' ? '00' : hour}:${minute}`;
  }
  const onThisDevice = new Date(instant - new Date(instant).getTimezoneOffset() * MINUTE);
  return onThisDevice.toISOString().slice(0, 16).replace('T', ' ');
}

export const businessDay = (instant: number, timeZone: string): Day =>
  wallClock(instant, timeZone).slice(0, 10);

/** The first instant of a day in a time zone. It is searched for, since summer time can skip midnight itself. */
export function startOfDay(day: Day, timeZone: string): number {
  let [before, start] = [(Date.parse(day) - DAY_LENGTH) / MINUTE, (Date.parse(day) + DAY_LENGTH) / MINUTE];
  while (start - before > 1) {
    const middle = Math.floor((before + start) / 2);
    if (businessDay(middle * MINUTE, timeZone) < day) before = middle;
    else start = middle;
  }
  return start * MINUTE;
}

export const endOfDay = (day: Day, timeZone: string) => startOfDay(addDays(day, 1), timeZone) - 1;
