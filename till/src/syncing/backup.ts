import { fromStoredRow } from '@point-sale/core/log/stored';
import { ownSubject } from '@point-sale/core/log/subjects';
import { backupAnswer } from '@point-sale/core/sync/api';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { topics } from '../log/news';
import { readWorkplace, type Operator } from '../operations/operator';
import { serverOf } from '../sync/client';
import type { Till } from '../till';

/** A daily backup has been missed. */
const TOO_OLD = 2 * DAY_LENGTH;

async function foundedAt({ db, session }: Till) {
  const first = await db
    .selectFrom('changes')
    .select('body')
    .where('subject', '=', ownSubject('business', session.businessId))
    .orderBy('position')
    .executeTakeFirstOrThrow();
  return fromStoredRow(first).at;
}

/** How the server's backups stand, for an owner at any tablet. This needs a connection. */
export async function readLastBackup(operator: Operator) {
  const { now, user } = await readWorkplace(operator);
  if (user.role !== 'owner') return null;
  const { age, lacksRoom } = await serverOf(operator.till)({ url: '/sync/backup' }, backupAnswer);
  return { age, lacksRoom, isOverdue: (age ?? now - (await foundedAt(operator.till))) > TOO_OLD };
}
readLastBackup.reads = topics();
