import { compareChanges, type Change } from '@point-sale/core/sync/changes';
import { deleteRows, insertRows } from '../database/bulk';
import type { Database } from '../database/tables';
import type { ProjectionContext, TableShape } from './projection';
import { projections } from './projections';

type Row = Record<string, unknown>;
interface Totals {
  /** The first row with this key. */
  row: Row;
  amounts: number[];
  sources: number;
}
type RowsByTable = Record<string, Row[]>;

export const derivedTables = Object.assign({}, ...projections.map(({ tables }) => tables)) as Record<
  string,
  TableShape<Row>
>;

function project(groups: readonly (readonly Change[])[], context: ProjectionContext): RowsByTable {
  const tables: RowsByTable = {};
  for (const group of groups.filter(({ length }) => length > 0)) {
    const changes = [...group].sort(compareChanges);
    for (const part of projections.flatMap(({ rowsOf }) => rowsOf(changes, context))) {
      for (const [table, rows] of Object.entries(part as RowsByTable)) (tables[table] ??= []).push(...rows);
    }
  }
  return tables;
}

function without(rows: Row[], others: Row[]): Row[] {
  if (rows.length === 0 || others.length === 0) return rows;
  const unchanged = new Set(others.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !unchanged.has(JSON.stringify(row)));
}

/** Written in this order, each page of a table is visited once, however small the cache. */
const inKeyOrder = (rows: Row[], key: string[]) =>
  rows.sort((a, b) => {
    for (const column of key) {
      if (a[column] !== b[column]) return (a[column] as string) < (b[column] as string) ? -1 : 1;
    }
    return 0;
  });

async function replaceRows(db: Database, table: string, key: string[], before: Row[], after: Row[]) {
  const [removed, added] = [without(before, after), without(after, before)];
  await deleteRows(db, table, key, removed);
  await insertRows(db, table, inKeyOrder(added, key));
  return [...removed, ...added];
}

async function adjustTotals(
  db: Database,
  table: string,
  key: string[],
  sums: string[],
  before: Row[],
  after: Row[],
) {
  const totals = new Map<string, Totals>();
  function add(row: Row, sign: number) {
    let id = '';
    for (const column of key) id += `${String(row[column])}\0`;
    const total = totals.get(id) ?? { row, amounts: sums.map(() => 0), sources: 0 };
    if (total.row === row) totals.set(id, total);
    sums.forEach(
      (column, index) =>
        (total.amounts[index] = (total.amounts[index] ?? 0) + sign * (row[column] as number)),
    );
    total.sources += sign;
  }
  for (const row of before) add(row, -1);
  for (const row of after) add(row, 1);

  const changed: Row[] = [];
  for (const { row, amounts, sources } of totals.values()) {
    if (sources === 0 && amounts.every((amount) => amount === 0)) continue;
    const total: Row = Object.assign({ sources }, row);
    sums.forEach((column, index) => (total[column] = amounts[index]));
    changed.push(total);
  }
  const additions = [...sums, 'sources'].map((column) => `"${column}" = "${column}" + excluded."${column}"`);
  await insertRows(db, table, inKeyOrder(changed, key), `do update set ${additions.join()}`);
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
      ? await adjustTotals(db, table, key, sums, old, current)
      : await replaceRows(db, table, key, old, current);
  }
  for (const { afterWrite } of projections) await afterWrite?.(db, touched, context);
}
