import type { PinAlarm } from '@point-sale/core/access/schemas';
import { groupBy } from '@point-sale/core/collections';
import { ofKind } from '@point-sale/core/log/changes';
import { fromStoredRow } from '@point-sale/core/log/stored';
import { Refusal } from '@point-sale/core/refusal';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { currentStore } from '../business/stores';
import { topics } from '../log/news';
import { readRecords } from '../log/records';
import { readWorkplace, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import type { Till } from '../till';

const LOCKOUTS_SHOWN_FOR = 7 * DAY_LENGTH;

/** In the name of the tablet's account, since nobody may be at the till. One that cannot be saved stops nothing. */
export async function raisePinAlarm(till: Till, alarm: Omit<PinAlarm, 'letters'>): Promise<void> {
  const { accountId, letters } = till.session;
  try {
    const operator = { till, userId: accountId, storeId: (await currentStore(till))?.id ?? '' };
    await write(operator, ({ record }) => record('pinAlarm', { ...alarm, letters }));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** For owners: each PIN that was locked out more than once this week, or that a colleague hit on. A new PIN clears it. */
export async function listPinsAtRisk(operator: Operator) {
  const { db } = operator.till;
  const { user: self, users, now } = await readWorkplace(operator);
  if (self.role !== 'owner') return [];

  const rows = await db
    .selectFrom('changes')
    .select('body')
    // Every subject that starts with "pinAlarm:", as a range of the index.
    .where((row) => row.between('subject', 'pinAlarm:', 'pinAlarm;'))
    .execute();
  const alarms = ofKind(rows.map(fromStoredRow), 'pinAlarm').sort((a, b) => b.at - a.at);
  const bySalt = groupBy(alarms, ({ data }) => data.salt);
  const nameOf = (userId?: string | null) => users.find(({ id }) => id === userId)?.displayName ?? null;

  return (await readRecords(db, ['userPin'])).userPin.flatMap(({ id, salt }) => {
    const own = bySalt.get(salt) ?? [];
    const lockouts = own.filter(({ at, data }) => !data.foundById && at > now - LOCKOUTS_SHOWN_FOR);
    const found = own.find(({ data }) => data.foundById);
    const latest = found ?? (lockouts.length > 1 ? lockouts[0] : undefined);
    const user = users.find((other) => other.id === id && other.active);
    if (!latest || !user) return [];
    const { at, data } = latest;
    return { user, lockouts: lockouts.length, foundBy: nameOf(data.foundById), at, letters: data.letters };
  });
}
listPinsAtRisk.reads = topics('changes');
