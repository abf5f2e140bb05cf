import { LIMITS } from '@point-sale/core/limits';
import type { PushAnswer } from '@point-sale/core/sync/api';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { backOutChanges } from '../log/changes';
import type { Till } from '../till';

const BATCH_SIZE = 500;
/** A character is at most three bytes of UTF-8. */
const BATCH_CHARACTERS = LIMITS.bodyBytes / 4;

// SQLite uses the partial index only for a query that repeats its condition.
const unsynced = (db: Database) => db.selectFrom('changes').where(sql<boolean>`state != 'synced'`);

export async function countUnsynced(db: Database): Promise<{ pending: number; failed: number }> {
  const rows = await unsynced(db)
    .select(({ fn }) => ['state', fn.countAll<number>().as('count')])
    .groupBy('state')
    .execute();
  const count = (state: string) => rows.find((row) => row.state === state)?.count ?? 0;
  return { pending: count('pending'), failed: count('failed') };
}

/** The oldest pending changes after `position`. One that undoes a failed change waits behind it. */
export async function nextBatch(db: Database, position: number) {
  const rows = await unsynced(db)
    .select(['position', 'id', 'body'])
    .where('state', '=', 'pending')
    .where('position', '>', position)
    .where(
      sql<boolean>`not exists (select 1 from changes target where target.id = changes.targetId and target.state = 'failed')`,
    )
    .orderBy('position')
    .limit(BATCH_SIZE)
    .execute();
  let characters = 0;
  return rows.filter((row, index) => (characters += row.body.length) <= BATCH_CHARACTERS || index === 0);
}

export async function recordVerdicts(till: Till, { accepted, rejected }: Omit<PushAnswer, 'cursor'>) {
  await till.db.transaction().execute(async (trx) => {
    await trx.updateTable('changes').set({ state: 'synced' }).where('id', 'in', anyOf(accepted)).execute();
    for (const { id, reason } of rejected.filter(({ code }) => code !== 'targetMissing')) {
      await trx
        .updateTable('changes')
        .set({ state: 'failed', failure: reason })
        .where('id', '=', id)
        .execute();
    }
    await backOutChanges(
      trx,
      rejected.filter(({ code }) => code === 'conflict').map(({ id }) => id),
      till,
    );
  });
  till.announce('sync');
}
