import { DAY_LENGTH, wallClock } from '@point-sale/core/time/days';
import { answerTime } from '@point-sale/till/access/time';
import { readWorkplace } from '@point-sale/till/operations/operator';
import type { SavedAct } from './model/acts';
import type { Tablet } from './tablet';
import type { World } from './world';

const [TO_1970, TO_2099] = [-57 * 365, 72 * 365];
const ERRORS_IN_DAYS = [0, 0, -3, -1, 1, 2, 9, TO_1970, TO_2099];
/** Offline, a till cannot tell a clock that creeps ahead from nights that pass, nor know how long it was off. */
const MOST_UNNOTICED = 8 * DAY_LENGTH;

export function setClock(tablet: Tablet, { random, note }: World): void {
  const days = random.pick(ERRORS_IN_DAYS) ?? 0;
  tablet.clockError = days * DAY_LENGTH;
  if (days === TO_1970 || days === TO_2099) note('wild clock');
}

/** Someone unlocks the till, and tells it the true time if it asks. */
export async function tellTheTime(tablet: Tablet, { clock, note }: World): Promise<void> {
  if (tablet.till.clock.status().clockWarning !== 'doubted') return;
  await tablet.attempt(async () => {
    const { store } = await readWorkplace(tablet.accountHolder);
    const [day = '', time = ''] = wallClock(clock.now, store.timeZone).split(' ');
    await answerTime(tablet.accountHolder, { day, time });
    note('time typed');
  });
}

/** The rest of the model takes its order from the log, so each time there must be near the true one. */
export function checkTimes(acts: readonly SavedAct[]): void {
  for (const { did, id, trueTime, loggedTimes } of acts) {
    const wild = loggedTimes.find((time) => Math.abs(time - trueTime) > MOST_UNNOTICED);
    if (wild !== undefined)
      throw new Error(
        `${did} ${id} of ${wallClock(trueTime, 'UTC')} is logged at ${wallClock(wild, 'UTC')}.`,
      );
  }
}
