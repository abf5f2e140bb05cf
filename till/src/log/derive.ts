import { compareChanges, type Change } from '@point-sale/core/sync/changes';
import { deleteRows, insertRows } from '../database/bulk';
import type { Database } from '../database/tables';
import type { ProjectionContext, TableShape } from './projection';
import { projections } from './projections';

type Row = Record<string, unknown>;
type RowsByTable = Record<string, Row[]>;

export const derivedTables = Object.assign({}, ...projections.map(({ tables }) => tables)) as Record<
  string,
  TableShape<Row>
>;

function project(groups: readonly (readonly Change[])[], context: ProjectionContext): RowsByTable {
  const tables: RowsByTable = {};
  for (const group of groups.filter(({ length }) => length > 0)) {
    const changes = [...group].sort(compareChanges);
    for (const { rowsOf } of projections) {
      for (const part of rowsOf(changes, context) as RowsByTable[]) {
        for (const table in part) (tables[table] ??= []).push(...(part[table] ?? []));
      }
    }
  }
  return tables;
}

function without(rows: Row[], others: Row[]): Row[] {
  if (rows.length === 0 || others.length === 0) return rows;
  const unchanged = new Set(others.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !unchanged.has(JSON.stringify(row)));
}

async function replaceRows(db: Database, table: string, key: string[], before: Row[], after: Row[]) {
  const [removed, added] = [without(before, after), without(after, before)];
  await deleteRows(db, table, key, removed);
  await insertRows(db, table, added, 'do nothing', key);
  return [...removed, ...added];
}

/** The sum of `after` less the sum of `before`, for each key where that is not zero. */
function netTotals(key: string[], sums: string[], before: Row[], after: Row[]): Row[] {
  const totals = new Map<string, Record<string, number>>();
  function add(row: Row, sign: number) {
    let id = '';
    for (const column of key) id += `${row[column] as string}\0`;
    let total = totals.get(id);
    if (!total) {
      totals.set(id, (total = Object.assign({ sources: 0 }, row as object)));
      for (const column of sums) total[column] = 0;
    }
    for (const column of sums) (total[column] as number) += sign * (row[column] as number);
    (total.sources as number) += sign;
  }
  for (const row of before) add(row, -1);
  for (const row of after) add(row, 1);
  return [...totals.values()].filter(
    (total) => total.sources !== 0 || sums.some((column) => total[column] !== 0),
  );
}

async function adjustTotals(db: Database, table: string, key: string[], sums: string[], changed: Row[]) {
  const additions = [...sums, 'sources'].map((column) => `"${column}" = "${column}" + excluded."${column}"`);
  await insertRows(db, table, changed, `do update set ${additions.join()}`, key);
  await deleteRows(
    db,
    table,
    key,
    changed.filter(({ sources }) => Number(sources) < 0),
    'sources = 0',
  );
  return changed;
}

/** Moves the derived tables from what the `before` groups come to, to what the `after` groups do. */
export async function rederive(
  db: Database,
  groups: { before: Change[][]; after: Change[][] },
  context: ProjectionContext,
): Promise<void> {
  const [before, after] = [project(groups.before, context), project(groups.after, context)];
  const touched: RowsByTable = {};
  for (const [table, { key, sums }] of Object.entries(derivedTables)) {
    const [old, current] = [before[table] ?? [], after[table] ?? []];
    touched[table] = sums
      ? await adjustTotals(db, table, key, sums, netTotals(key, sums, old, current))
      : await replaceRows(db, table, key, old, current);
  }
  for (const { afterWrite } of projections) await afterWrite?.(db, touched, context);
}
