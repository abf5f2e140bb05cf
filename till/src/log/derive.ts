import type { Subjects } from '@point-sale/core/log/by-subject';
import { subjectOf } from '@point-sale/core/log/kinds';
import { dequal } from 'dequal';
import { deleteRows, insertRows, type Row, type StoredAs } from '../database/bulk';
import type { Database } from '../database/tables';
import { differenceIn, type Difference } from './difference';
import type { Log } from './log';
import type { TableShape } from './projection';
import { shortenIds } from './short-ids';

type RowsByTable = Record<string, Row[]>;

export const derivedTablesOf = ({ projections }: Pick<Log, 'projections'>) =>
  projections.flatMap(({ tables }) => Object.entries(tables) as [string, TableShape<Row>][]);

function addRows(rows: RowsByTable, more: RowsByTable): void {
  for (const table in more) for (const row of more[table] ?? []) (rows[table] ??= []).push(row);
}

function project(log: Log, subjects: Subjects, subject: string, rows: RowsByTable = {}): RowsByTable {
  const changes = subjects.get(subject);
  if (!changes?.some((change) => subjectOf(change) === subject)) return rows;
  for (const { rowsOf } of log.projections)
    for (const part of rowsOf(changes, log, subject)) addRows(rows, part as RowsByTable);
  return rows;
}

/** The subjects' rows before and after, where they differ. Each table that they have rows in is listed in `is`. */
function compareSubjects(log: Log, { before, after }: { before: Subjects; after: Subjects }) {
  const [was, is]: [RowsByTable, RowsByTable] = [{}, {}];
  for (const subject of after.keys()) if (!before.has(subject)) project(log, after, subject, is);
  for (const subject of before.keys()) {
    const [earlier, later] = [project(log, before, subject), project(log, after, subject)];
    for (const table in { ...earlier, ...later }) {
      is[table] ??= [];
      if (dequal(earlier[table], later[table])) earlier[table] = later[table] = [];
    }
    addRows(was, earlier);
    addRows(is, later);
  }
  return { was, is };
}

async function writeDifference(
  db: Database,
  table: string,
  { key, sums }: TableShape<Row>,
  { removed, added, revised }: Difference,
  storedAs: StoredAs,
) {
  const upsert = (rows: Row[], settings: string[]) =>
    insertRows(db, table, rows, settings.length > 0 ? `do update set ${settings.join()}` : 'do nothing', {
      order: key,
      storedAs,
    });
  const additions = (sums ? [...sums, 'sources'] : []).map(
    (column) => `"${column}" = "${column}" + excluded."${column}"`,
  );
  const revisions = [...revised.columns].map((column) => `"${column}" = excluded."${column}"`);
  await deleteRows(
    db,
    table,
    key,
    removed.filter((row) => !revised.rows.has(row)),
    { storedAs },
  );
  await upsert(
    added.filter((row) => revised.rows.has(row)),
    revisions,
  );
  await upsert(
    added.filter((row) => !revised.rows.has(row)),
    additions,
  );
  if (!sums) return;
  const shrunk = added.filter(({ sources }) => Number(sources) < 0);
  await deleteRows(db, table, key, shrunk, { only: 'sources = 0', storedAs });
}

/** Moves the derived tables from what some subjects came to `before`, to what they come to `after`. */
export async function rederive(
  db: Database,
  subjects: { before: Subjects; after: Subjects },
  log: Log,
): Promise<void> {
  const { was, is } = compareSubjects(log, subjects);
  const tables = derivedTablesOf(log)
    .filter(([table]) => table in is)
    .map(([table, shape]) => ({ table, shape, ...differenceIn(shape, was[table] ?? [], is[table] ?? []) }));
  const storedAs = await shortenIds(
    db,
    tables.map(({ shape, removed, added }) => ({ shape, rows: removed.concat(added) })),
  );

  for (const { table, shape, ...difference } of tables) {
    await writeDifference(db, table, shape, difference, storedAs(shape));
    // Also when its rows are the same, since a document's screen shows more than they hold.
    log.noteChanged(shape.topic);
  }
  const byTable = (which: 'removed' | 'added') =>
    Object.fromEntries(tables.map((each) => [each.table, each[which]]));
  const changed = { removed: byTable('removed'), added: byTable('added') };
  for (const { afterWrite } of log.projections) await afterWrite?.(db, changed, log);
}
