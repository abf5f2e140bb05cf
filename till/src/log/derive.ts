import { compareChanges, type Change } from '@point-sale/core/sync/changes';
import { deleteRows, insertRows, type Row } from '../database/bulk';
import type { Database } from '../database/tables';
import type { ProjectionContext, TableShape } from './projection';
import { projections } from './projections';
import { createTotals } from './totals';

type RowsByTable = Record<string, Row[]>;

export const derivedTables = Object.assign({}, ...projections.map(({ tables }) => tables)) as Record<
  string,
  TableShape<Row>
>;

/** Collects the rows that leave (-1) and join (1) one table. `write` stores the difference, and returns its rows. */
interface Difference {
  add: (row: Row, sign: 1 | -1) => void;
  write: (db: Database) => Promise<Row[]>;
}

function without(rows: Row[], others: Row[]): Row[] {
  if (rows.length === 0 || others.length === 0) return rows;
  const unchanged = new Set(others.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !unchanged.has(JSON.stringify(row)));
}

function differenceOfRows(table: string, key: string[]): Difference {
  const [before, after]: [Row[], Row[]] = [[], []];
  return {
    add: (row, sign) => void (sign > 0 ? after : before).push(row),
    async write(db) {
      const [removed, added] = [without(before, after), without(after, before)];
      await deleteRows(db, table, key, removed);
      await insertRows(db, table, added, 'do nothing', key);
      return [...removed, ...added];
    },
  };
}

function differenceOfTotals(table: string, key: string[], sums: string[]): Difference {
  const totals = createTotals(key, sums);
  return {
    add: totals.add,
    async write(db) {
      const changed = totals.rows();
      const additions = [...sums, 'sources'].map(
        (column) => `"${column}" = "${column}" + excluded."${column}"`,
      );
      await insertRows(db, table, changed, `do update set ${additions.join()}`, key);
      const shrunk = changed.filter(({ sources }) => Number(sources) < 0);
      await deleteRows(db, table, key, shrunk, 'sources = 0');
      return changed;
    },
  };
}

/** Moves the derived tables from what the `before` groups come to, to what the `after` groups do. */
export async function rederive(
  db: Database,
  { before, after }: { before: Change[][]; after: Change[][] },
  context: ProjectionContext,
): Promise<void> {
  const differences = new Map(
    Object.entries(derivedTables).map(([table, { key, sums }]) => [
      table,
      sums ? differenceOfTotals(table, key, sums) : differenceOfRows(table, key),
    ]),
  );
  function project(group: Change[], sign: 1 | -1) {
    if (group.length === 0) return;
    const changes = [...group].sort(compareChanges);
    for (const { rowsOf } of projections) {
      for (const part of rowsOf(changes, context) as RowsByTable[]) {
        for (const table in part) {
          const { add } = differences.get(table) as Difference;
          for (const row of part[table] ?? []) add(row, sign);
        }
      }
    }
  }
  for (const group of before) project(group, -1);
  for (const group of after) project(group, 1);

  const touched: RowsByTable = {};
  for (const [table, { write }] of differences) touched[table] = await write(db);
  for (const { afterWrite } of projections) await afterWrite?.(db, touched, context);
}
