import { subjectOf, targetOf } from '@point-sale/core/log/kinds';
import { fromStoredRow, toStoredText } from '@point-sale/core/log/stored';
import { CHANGE_FORMAT } from '@point-sale/core/log/upgrade';
import { sql } from 'kysely';
import { tableOf } from '../database/bulk';
import { localValue } from '../database/local-values';
import { noteSpareSpace } from '../database/spare-space';
import type { Database } from '../database/tables';
import { linkChanges, readLogged, updateSubjects } from './changes';
import { derivedTablesOf } from './derive';
import { forgetKept } from './kept';
import type { Log } from './log';
import { createShortIds } from './short-ids';

const CHANGES_PER_STEP = 2000;

/** Saved with each step, so that a rebuild carries on after a power cut. */
interface Rebuild {
  version: string;
  tables: string[];
  /** First each change is filed again in today's format; then the derived tables are filled. */
  stage: 'refiling' | 'deriving' | 'done';
  /** The last position in the log that this stage has dealt with. */
  position: number;
}

const stored = localValue<Rebuild>('derivedTables');

/** It moves with the format of changes, a projection's version, or a table's definition. */
const versionOf = (log: Log) =>
  JSON.stringify([
    CHANGE_FORMAT,
    log.projections.map(({ version }) => version),
    derivedTablesOf(log).map(([, { create }]) => create),
  ]);

async function emptyTables(trx: Database, log: Log): Promise<Rebuild> {
  forgetKept(log.db);
  for (const table of (await stored.read(trx))?.tables ?? [])
    await sql`drop table ${sql.id(table)}`.execute(trx);
  const tables = derivedTablesOf(log);
  for (const statement of [createShortIds, ...tables.flatMap(([, { create }]) => create)])
    await sql.raw(statement).execute(trx);
  const names = ['shortIds', ...tables.map(([table]) => table)];
  return { version: versionOf(log), tables: names, stage: 'refiling', position: 0 };
}

const changesAfter = (trx: Database, position: number) =>
  trx
    .selectFrom('changes')
    .where('position', '>', position)
    .where('position', '<=', position + CHANGES_PER_STEP);

async function refile(trx: Database, position: number): Promise<void> {
  const rows = await changesAfter(trx, position).select(['position', 'body']).execute();
  const changes = rows.map(fromStoredRow);
  const bodies = changes.map(toStoredText);
  const filed = changes.map((change, index) => {
    return [rows[index]?.position, change.kind, subjectOf(change), targetOf(change), bodies[index]];
  });
  if (rows.some(({ body }, index) => body.length > (bodies[index]?.length ?? 0))) await noteSpareSpace(trx);
  await linkChanges(trx, changes);
  await sql`update changes
    set kind = filed.kind, subject = filed.subject, targetId = filed.targetId, body = filed.body, superseded = 0
    from ${tableOf(['position', 'kind', 'subject', 'targetId', 'body'], filed)} as filed
    where changes.position = filed.position`.execute(trx);
}

/** Each subject is derived whole, at the step that holds its first change. */
async function derive(trx: Database, position: number, log: Log): Promise<void> {
  const rows = await changesAfter(trx, position)
    .select('subject')
    .groupBy('subject')
    .having(
      sql<boolean>`not exists (
      select 1 from changes earlier indexed by changesBySubject
      where earlier.subject = changes.subject and earlier.position <= ${position})`,
    )
    .execute();
  const subjects = await readLogged(
    trx,
    rows.map(({ subject }) => subject),
  );
  await updateSubjects(trx, new Map(), subjects, log);
}

const lastPosition = async (db: Database) =>
  (
    await db
      .selectFrom('changes')
      .select(({ fn }) => fn.max('position').as('last'))
      .executeTakeFirst()
  )?.last ?? 0;

async function nextState(trx: Database, log: Log, rebuild: Rebuild | null): Promise<Rebuild> {
  if (!rebuild) return emptyTables(trx, log);
  const refiling = rebuild.stage === 'refiling';
  await (refiling ? refile(trx, rebuild.position) : derive(trx, rebuild.position, log));

  const position = rebuild.position + CHANGES_PER_STEP;
  if (position < (await lastPosition(trx))) return { ...rebuild, position };
  return { ...rebuild, stage: refiling ? 'deriving' : 'done', position: 0 };
}

async function takeStep(trx: Database, log: Log, rebuild: Rebuild | null): Promise<Rebuild> {
  const next = await nextState(trx, log, rebuild);
  await stored.write(trx, next);
  return next;
}

/** Rebuilds the derived tables if their version has moved. Nothing else may use the log meanwhile. */
export async function bringUpToDate(log: Log, onProgress?: (share: number) => void): Promise<void> {
  const found = await stored.read(log.db);
  let rebuild = found?.version === versionOf(log) ? found : null;
  while (rebuild?.stage !== 'done') {
    const last = await lastPosition(log.db);
    if (last > 0) onProgress?.(((rebuild?.position ?? 0) / last + Number(rebuild?.stage === 'deriving')) / 2);
    rebuild = await log.db.transaction().execute((trx) => takeStep(trx, log, rebuild));
  }
}

export async function rebuildWithin(trx: Database, log: Log): Promise<void> {
  let rebuild: Rebuild | null = null;
  while (rebuild?.stage !== 'done') rebuild = await takeStep(trx, log, rebuild);
}

/** Rebuilds the derived tables of a till that is in use, and so in one transaction. */
export async function rebuildCaches(log: Log): Promise<void> {
  await log.db.transaction().execute((trx) => rebuildWithin(trx, log));
  log.announce('sync');
}
