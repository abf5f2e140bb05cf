import { byId, inBatches, mapValues } from '@point-sale/core/collections';
import { groupBySubject, groupUnder, type Subjects } from '@point-sale/core/log/by-subject';
import type { LoggedChange } from '@point-sale/core/log/changes';
import { subjectOf, subjectsJoinedBy, targetOf } from '@point-sale/core/log/kinds';
import { mergeEdits, supersededIn } from '@point-sale/core/log/merge';
import { fromStoredRow, toStoredText } from '@point-sale/core/log/stored';
import { CompiledQuery } from 'kysely';
import { anyOf, insertRows } from '../database/bulk';
import type { Database, SyncState } from '../database/tables';
import { rederive } from './derive';
import type { Log } from './log';

const CHANGES_PER_INSERT = 100;

type Logged = ReadonlyMap<string, LoggedChange[]>;
export type TextOf = (change: LoggedChange) => string;

/** What the caller has at hand, which would otherwise be made again. */
interface AtHand {
  /** What `readLogged` gives for the changes. */
  held?: Logged;
  textOf?: TextOf;
}

/** The changes that count, by subject, without the edits that later ones have replaced. */
export async function readLogged(
  db: Database,
  subjects: Iterable<string>,
): Promise<Map<string, LoggedChange[]>> {
  const wanted = new Set(subjects);
  const named = anyOf(wanted);
  const counting = db.selectFrom('changes').select('body').where('counts', '=', 1);
  const joining = db.selectFrom('changeLinks').select('changeId').where('subject', 'in', named);
  const rows = await counting
    .where('subject', 'in', named)
    .where('superseded', '=', 0)
    .unionAll(counting.where('id', 'in', joining).where('subject', 'not in', named))
    .execute();
  return groupUnder(wanted, rows.map(fromStoredRow));
}

export const mergeEach = (subjects: Logged): Subjects => mapValues(subjects, mergeEdits);

/** Each subject's facts and whole records, in the order they were made. */
export const readSubjects = async (db: Database, subjects: Iterable<string>) =>
  mergeEach(await readLogged(db, subjects));

export const readSubject = async (db: Database, subject: string) =>
  (await readSubjects(db, [subject])).get(subject) ?? [];

export const hasChange = async (db: Database, id: string) =>
  (await db.selectFrom('changes').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;

export const linkChanges = (trx: Database, changes: readonly LoggedChange[]) =>
  insertRows(
    trx,
    'changeLinks',
    changes.flatMap((change) =>
      subjectsJoinedBy(change).map((subject) => ({ subject, changeId: change.id })),
    ),
  );

// A ledger digest has the id of the change that it stands for.
const insertChanges = (
  count: number,
) => `insert into changes (id, subject, kind, storeId, targetId, state, body)
  values ${Array(count).fill('(?, ?, ?, ?, ?, ?, ?)').join()}
  on conflict (id) do update set kind = excluded.kind, storeId = excluded.storeId, targetId = excluded.targetId,
    state = excluded.state, body = excluded.body, counts = 1, failure = null`;

/** A body is bound as a parameter: inside one JSON parameter, SQLite would parse and print it twice over. */
async function storeChanges(
  trx: Database,
  changes: readonly LoggedChange[],
  state: SyncState,
  textOf: TextOf,
) {
  for (const batch of inBatches(changes, CHANGES_PER_INSERT)) {
    const values: unknown[] = [];
    for (const change of batch) {
      const { id, kind, storeId } = change;
      values.push(id, subjectOf(change), kind, storeId, targetOf(change), state, textOf(change));
    }
    await trx.executeQuery(CompiledQuery.raw(insertChanges(batch.length), values));
  }
  await linkChanges(trx, changes);
}

/** Updates all that is derived from some subjects, given their changes before and after. */
export async function updateSubjects(trx: Database, before: Logged, after: Logged, log: Log): Promise<void> {
  const merged = mergeEach(after);
  await rederive(trx, { before: mergeEach(before), after: merged }, log);

  const superseded = supersededIn([...after.values()].flat(), [...merged.values()].flat()).map(
    ({ id }) => id,
  );
  if (superseded.length > 0)
    await trx.updateTable('changes').set({ superseded: 1 }).where('id', 'in', anyOf(superseded)).execute();
  log.noteChanged('changes');
}

/** The one way in, for changes made here and changes pulled, in any order and any number of times. */
export async function applyChanges(
  trx: Database,
  changes: readonly LoggedChange[],
  state: Exclude<SyncState, 'failed'>,
  log: Log,
  { held, textOf = toStoredText }: AtHand = {},
): Promise<void> {
  if (changes.length === 0) return;
  const arriving = groupBySubject(changes);
  const before = held ?? (await readLogged(trx, arriving.keys()));
  await storeChanges(trx, changes, state, textOf);

  const after = mapValues(arriving, (group, subject) => {
    const all = before.get(subject)?.concat(group) ?? group;
    return all.length > 1 ? [...byId(all).values()] : all;
  });
  await updateSubjects(trx, before, after, log);
}

/** Undoes the effects of changes, which stay in the log. */
export async function backOutChanges(trx: Database, ids: readonly string[], log: Log): Promise<void> {
  if (ids.length === 0) return;
  const rows = await trx
    .selectFrom('changes')
    .select('subject')
    .where('id', 'in', anyOf(ids))
    .union(trx.selectFrom('changeLinks').select('subject').where('changeId', 'in', anyOf(ids)))
    .execute();
  const subjects = rows.map(({ subject }) => subject);
  const before = await readLogged(trx, subjects);

  await trx.updateTable('changes').set({ counts: 0 }).where('id', 'in', anyOf(ids)).execute();
  // What these changes had replaced is in effect again.
  await trx
    .updateTable('changes')
    .set({ superseded: 0 })
    .where('subject', 'in', anyOf(subjects))
    .where('superseded', '=', 1)
    .execute();
  await updateSubjects(trx, before, await readLogged(trx, subjects), log);
}

/** Backs changes out and forgets them. */
export async function dropChanges(trx: Database, ids: readonly string[], log: Log): Promise<void> {
  if (ids.length === 0) return;
  await backOutChanges(trx, ids, log);
  await markRestored(trx, ids);
  await trx.deleteFrom('changeLinks').where('changeId', 'in', anyOf(ids)).execute();
  await trx.deleteFrom('changes').where('id', 'in', anyOf(ids)).execute();
}

/** Takes changes off the list of those to offer to a restored server. */
export async function markRestored(trx: Database, ids: readonly string[]): Promise<void> {
  await trx
    .deleteFrom('unrestored')
    .where('position', 'in', trx.selectFrom('changes').select('position').where('id', 'in', anyOf(ids)))
    .execute();
}
