import type { Subjects } from '@point-sale/core/log/by-subject';
import { subjectOf } from '@point-sale/core/log/kinds';
import { dequal } from 'dequal';
import { deleteRows, insertRows, type Row } from '../database/bulk';
import type { Database } from '../database/tables';
import type { Log } from './log';
import type { TableShape } from './projection';

type RowsByTable = Record<string, Row[]>;

export const derivedTablesOf = ({ projections }: Pick<Log, 'projections'>) =>
  projections.flatMap(({ tables }) => Object.entries(tables) as [string, TableShape<Row>][]);

function project(log: Log, subjects: Subjects, subject: string): RowsByTable {
  const rows: RowsByTable = {};
  const changes = subjects.get(subject) ?? [];
  if (!changes.some((change) => subjectOf(change) === subject)) return rows;
  for (const part of log.projections.flatMap(
    ({ rowsOf }) => rowsOf(changes, log, subject) as RowsByTable[],
  )) {
    for (const table in part) (rows[table] ??= []).push(...(part[table] ?? []));
  }
  return rows;
}

/** For each table that the subjects have rows in, those rows before and after, where they differ. */
function compareSubjects(log: Log, { before, after }: { before: Subjects; after: Subjects }) {
  const tables = new Map<string, { was: Row[]; is: Row[] }>();
  for (const subject of new Set([...before.keys(), ...after.keys()])) {
    const [earlier, later] = [project(log, before, subject), project(log, after, subject)];
    for (const table of new Set([...Object.keys(earlier), ...Object.keys(later)])) {
      const [was, is] = [earlier[table] ?? [], later[table] ?? []];
      if (was.length + is.length === 0) continue;
      const rows = tables.get(table) ?? { was: [], is: [] };
      tables.set(table, rows);
      if (dequal(was, is)) continue;
      rows.was.push(...was);
      rows.is.push(...is);
    }
  }
  return tables;
}

function without(rows: Row[], others: Row[]): Row[] {
  if (rows.length === 0 || others.length === 0) return rows;
  const unchanged = new Set(others.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !unchanged.has(JSON.stringify(row)));
}

async function replaceRows(
  db: Database,
  table: string,
  { key }: TableShape<Row>,
  before: Row[],
  after: Row[],
) {
  const [removed, added] = [without(before, after), without(after, before)];
  await deleteRows(db, table, key, removed);
  await insertRows(db, table, added, 'do nothing', key);
  return { removed, added };
}

async function moveTotals(
  db: Database,
  table: string,
  { key, sums = [] }: TableShape<Row>,
  before: Row[],
  after: Row[],
) {
  const totals = new Map<string, Row>();
  const columns = [...sums, 'sources'];
  const zeros = Object.fromEntries(columns.map((column) => [column, 0]));

  function add(row: Row, sign: 1 | -1) {
    const id = key.map((column) => row[column]).join('\n');
    const total = (totals.get(id) ?? { ...row, ...zeros }) as Record<string, number>;
    for (const column of columns)
      (total[column] as number) += column === 'sources' ? sign : sign * Number(row[column]);
    totals.set(id, total);
  }
  for (const row of before) add(row, -1);
  for (const row of after) add(row, 1);

  const moved = [...totals.values()].filter((total) => columns.some((column) => total[column] !== 0));
  const additions = columns.map((column) => `"${column}" = "${column}" + excluded."${column}"`);
  await insertRows(db, table, moved, `do update set ${additions.join()}`, key);
  const shrunk = moved.filter(({ sources }) => Number(sources) < 0);
  await deleteRows(db, table, key, shrunk, 'sources = 0');
  return { removed: [], added: moved };
}

/** Moves the derived tables from what some subjects came to `before`, to what they come to `after`. */
export async function rederive(
  db: Database,
  subjects: { before: Subjects; after: Subjects },
  log: Log,
): Promise<void> {
  const compared = compareSubjects(log, subjects);
  const [removed, added]: [RowsByTable, RowsByTable] = [{}, {}];

  for (const [table, shape] of derivedTablesOf(log)) {
    const rows = compared.get(table);
    if (!rows) continue;
    const changed = await (shape.sums ? moveTotals : replaceRows)(db, table, shape, rows.was, rows.is);
    [removed[table], added[table]] = [changed.removed, changed.added];
    // Also when its rows are the same, since a document's screen shows more than they hold.
    log.noteChanged(shape.topic);
  }
  for (const { afterWrite } of log.projections) await afterWrite?.(db, { removed, added }, log);
}
