import { byId, groupBy, inBatches } from '@point-sale/core/collections';
import { compareChanges, type Change } from '@point-sale/core/sync/changes';
import { subjectOf, targetOf } from '@point-sale/core/sync/subjects';
import { anyOf } from '../database/bulk';
import type { Database, SyncState } from '../database/tables';
import { rederive } from './derive';
import type { ProjectionContext } from './projection';

const CHANGES_PER_INSERT = 100;

export const parseBody = ({ body }: { body: string }) => JSON.parse(body) as Change;

/** The changes that count, by subject, each group in the order its changes were made. */
export async function readSubjects(db: Database, subjects: Iterable<string>): Promise<Map<string, Change[]>> {
  const rows = await db
    .selectFrom('changes')
    .select('body')
    .where('subject', 'in', anyOf(subjects))
    .where('counts', '=', 1)
    .execute();
  return groupBy(rows.map(parseBody).sort(compareChanges), subjectOf);
}

export const readSubject = async (db: Database, subject: string) =>
  (await readSubjects(db, [subject])).get(subject) ?? [];

export const hasChange = async (db: Database, id: string) =>
  (await db.selectFrom('changes').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;

/** A body is bound as a parameter: inside one JSON parameter, SQLite would parse and print it twice over. */
async function storeChanges(trx: Database, changes: readonly Change[], state: SyncState) {
  for (const batch of inBatches(changes, CHANGES_PER_INSERT)) {
    const rows = batch.map((change) => ({
      id: change.id,
      subject: subjectOf(change),
      kind: change.kind,
      storeId: change.storeId,
      targetId: targetOf(change),
      state,
      body: JSON.stringify(change),
    }));
    await trx
      .insertInto('changes')
      .values(rows)
      .onConflict((conflict) =>
        // A ledger digest has the id of the change that it stands for.
        conflict.column('id').doUpdateSet(({ ref }) => ({
          kind: ref('excluded.kind'),
          storeId: ref('excluded.storeId'),
          targetId: ref('excluded.targetId'),
          state: ref('excluded.state'),
          body: ref('excluded.body'),
          counts: 1,
          failure: null,
        })),
      )
      .execute();
  }
}

/** The one way in, for changes made here and changes pulled, in any order and any number of times. */
export async function applyChanges(
  trx: Database,
  changes: readonly Change[],
  state: Exclude<SyncState, 'failed'>,
  context: ProjectionContext,
  /** What `readSubjects` gives for these changes, if the caller has just read it. */
  alreadyRead?: ReadonlyMap<string, Change[]>,
): Promise<void> {
  if (changes.length === 0) return;
  const arriving = groupBy(changes, subjectOf);
  const held = alreadyRead ?? (await readSubjects(trx, arriving.keys()));
  await storeChanges(trx, changes, state);
  const after = [...arriving].map(([subject, group]) => [
    ...byId([...(held.get(subject) ?? []), ...group]).values(),
  ]);
  await rederive(trx, { before: [...held.values()], after }, context);
}

/** Undoes the effects of changes, which stay in the log. */
export async function backOutChanges(
  trx: Database,
  ids: readonly string[],
  context: ProjectionContext,
): Promise<void> {
  if (ids.length === 0) return;
  const rows = await trx.selectFrom('changes').select('subject').where('id', 'in', anyOf(ids)).execute();
  const before = [
    ...(
      await readSubjects(
        trx,
        rows.map(({ subject }) => subject),
      )
    ).values(),
  ];
  await trx.updateTable('changes').set({ counts: 0 }).where('id', 'in', anyOf(ids)).execute();
  const gone = new Set(ids);
  await rederive(
    trx,
    { before, after: before.map((group) => group.filter(({ id }) => !gone.has(id))) },
    context,
  );
}

/** Backs changes out and forgets them. */
export async function dropChanges(
  trx: Database,
  ids: readonly string[],
  context: ProjectionContext,
): Promise<void> {
  if (ids.length === 0) return;
  await backOutChanges(trx, ids, context);
  await markRestored(trx, ids);
  await trx.deleteFrom('changes').where('id', 'in', anyOf(ids)).execute();
}

/** Takes changes off the list of those to offer to a restored server. */
export async function markRestored(trx: Database, ids: readonly string[]): Promise<void> {
  await trx
    .deleteFrom('unrestored')
    .where('position', 'in', trx.selectFrom('changes').select('position').where('id', 'in', anyOf(ids)))
    .execute();
}
