import type { Subjects } from '@point-sale/core/log/by-subject';
import { subjectOf } from '@point-sale/core/log/kinds';
import { dequal } from 'dequal';
import { deleteRows, insertRows, type Row, type StoredAs } from '../database/bulk';
import type { Database } from '../database/tables';
import { tallyFor, type Difference, type Tally } from './difference';
import type { Log } from './log';
import type { TableShape } from './projection';
import { shortenIds } from './short-ids';

type RowsByTable = Record<string, Row[]>;

export const derivedTablesOf = ({ projections }: Pick<Log, 'projections'>) =>
  projections.flatMap(({ tables }) => Object.entries(tables) as [string, TableShape<Row>][]);

/** Hands each list of rows that a subject comes to, to `take`. */
function project(log: Log, subjects: Subjects, subject: string, take: (table: string, rows: Row[]) => void) {
  const changes = subjects.get(subject);
  if (!changes?.some((change) => subjectOf(change) === subject)) return;
  for (const { rowsOf } of log.projections)
    for (const part of rowsOf(changes, log, subject) as RowsByTable[])
      for (const table in part) take(table, part[table] ?? []);
}

function rowsOfSubject(log: Log, subjects: Subjects, subject: string): RowsByTable {
  const byTable: RowsByTable = {};
  project(log, subjects, subject, (table, rows) => (byTable[table] = (byTable[table] ?? []).concat(rows)));
  return byTable;
}

/** How each table that the subjects have rows in changes, if at all. */
function compareSubjects(log: Log, { before, after }: { before: Subjects; after: Subjects }) {
  const shapes = new Map(derivedTablesOf(log));
  const tallies = new Map<string, Tally>();
  function add(table: string, rows: Row[] = [], sign: 1 | -1 = 1) {
    let tally = tallies.get(table);
    if (!tally) tallies.set(table, (tally = tallyFor(shapes.get(table) as TableShape<Row>)));
    for (const row of rows) tally.add(row, sign);
  }

  for (const subject of after.keys()) if (!before.has(subject)) project(log, after, subject, add);
  for (const subject of before.keys()) {
    const [was, is] = [rowsOfSubject(log, before, subject), rowsOfSubject(log, after, subject)];
    for (const table in { ...was, ...is }) {
      const differs = !dequal(was[table], is[table]);
      add(table, differs ? was[table] : [], -1);
      add(table, differs ? is[table] : []);
    }
  }
  return [...shapes].flatMap(([table, shape]) => {
    const difference = tallies.get(table)?.difference();
    return difference ? { table, shape, ...difference } : [];
  });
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
  const tables = compareSubjects(log, subjects);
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
