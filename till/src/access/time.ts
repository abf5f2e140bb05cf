import * as field from '@point-sale/core/fields';
import { asciiNumerals } from '@point-sale/core/money/numerals';
import { Refusal } from '@point-sale/core/refusal';
import { isPlausible } from '@point-sale/core/time/clocks';
import { DAY_LENGTH, startOfDay, wallClock } from '@point-sale/core/time/days';
import { z } from 'zod';
import { ignoreFullStorage } from '../database/faults';
import { requirePermission, type Operator } from '../operations/operator';
import { CLOCK_TOLERANCE } from '../sync/clock';
import type { Till } from '../till';

/** A tablet that reads this much later than expected was probably just switched off. */
const LONG_HOLIDAY = 45 * DAY_LENGTH;

/** What a clock on the store's wall shows. */
export const timeAnswer = z.object({
  day: field.day,
  time: z
    .string()
    .overwrite((typed) =>
      asciiNumerals(typed)
        .trim()
        .replace(/[:.,h ]?(\d\d)$/, ':$1')
        .replace(/^\d:/, '0$&'),
    )
    .pipe(z.iso.time({ precision: -1, error: 'Enter a 24-hour time, such as 14:30.' })),
});
export type TimeAnswer = z.infer<typeof timeAnswer>;

/** The likeliest time, for a till that doubts its clock. */
export function suggestTime({ clock, device }: Till, timeZone: string): TimeAnswer {
  const [onDevice, own, { from }] = [device.now(), clock.now(), clock.possibleTimes()];
  const isLikely = onDevice >= from && onDevice <= own + LONG_HOLIDAY;
  const likeliest = isLikely || !isPlausible(own) ? onDevice : own;
  const [day = '', time = ''] = wallClock(isPlausible(likeliest) ? likeliest : from, timeZone).split(' ');
  return { day, time };
}

function instantOf({ day, time }: TimeAnswer, timeZone: string): number {
  const asIfUtc = (shown: string) => Date.parse(`${shown.replace(' ', 'T')}Z`);
  const closer = (guess: number) => guess + asIfUtc(`${day} ${time}`) - asIfUtc(wallClock(guess, timeZone));
  // Twice, since summer time may start or end between midnight and then.
  return closer(closer(startOfDay(day, timeZone)));
}

async function keepTime(till: Till) {
  await till.clock.save(till.db).catch(ignoreFullStorage);
  till.announce('local', 'setUp');
}

/** Tells a till that doubts its clock what the time is. The server's word replaces this one. */
export async function answerTime(operator: Operator, answer: TimeAnswer): Promise<void> {
  const { till } = operator;
  const { timeZone } = (await requirePermission(operator, 'sell')).store;
  if (till.clock.status().clockWarning !== 'doubted') return;

  const time = instantOf(field.parseOrRefuse(timeAnswer, answer), timeZone);
  const { from, to } = till.clock.possibleTimes();
  if (time < from - CLOCK_TOLERANCE) {
    const earliest = wallClock(from, timeZone);
    throw new Refusal('tooEarly', 'It cannot be earlier than {{earliest}}.', { earliest }).at('day');
  }
  if (time > to) throw new Refusal('tooLate', 'That is over a year after this till was last used.').at('day');
  till.clock.answer(Math.max(time, from));
  await keepTime(till);
}

/** For when the server's clock is right after all, although it jumped. */
export async function takeServerTime(operator: Operator): Promise<void> {
  await requirePermission(operator, 'manageSettings');
  operator.till.clock.believeServer();
  await keepTime(operator.till);
}
