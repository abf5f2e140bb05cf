import type { Change } from '@point-sale/core/log/changes';
import type { Database, DerivedTables } from '../database/tables';
import type { Topic } from './news';

export type DerivedTable = keyof DerivedTables;
export type Rows = { [Table in DerivedTable]?: DerivedTables[Table][] };

export interface TableShape<Row> {
  /** What is announced when its rows change. */
  topic: Topic;
  /** The statements that make it and its indexes. Changing one rebuilds the derived tables. */
  create: string[];
  key: (keyof Row & string)[];
  /**
   * Makes it a table of totals: rows with one key are added up in these columns. Such a table also
   * has a `sources` column, which counts them so that the total goes when its last source does.
   */
  sums?: (keyof Row & string)[];
  /** Columns that store a number in place of a record's id or a change's. Queries go through `short-ids.ts`. */
  shortIds?: { [Column in keyof Row]?: 'record' | 'change' };
}

/** The rows that left and joined each table. A table of totals lists, as added, by how much each moved. */
export interface ChangedRows {
  removed: Rows;
  added: Rows;
}

export const touched = <Table extends DerivedTable>({ removed, added }: ChangedRows, table: Table) =>
  [...(removed[table] ?? []), ...(added[table] ?? [])] as unknown as DerivedTables[Table][];

export interface ProjectionContext {
  currencyDigits: number;
}

/**
 * Says what rows a subject's changes come to. Applying, reordering, backing out and rebuilding all
 * follow from comparing that before and after, so no feature has code to undo itself.
 */
export interface Projection {
  /** Raise it when the same changes come to other rows. Each tablet then rebuilds its derived tables. */
  version: number;
  tables: { [Table in DerivedTable]?: TableShape<DerivedTables[Table]> };
  /**
   * Pure. `changes` are the subject's own and those that join it, merged and in the order they were made.
   * Any of them may be yet to arrive.
   */
  rowsOf: (changes: readonly Change[], context: ProjectionContext, subject: string) => Rows[];
  /** Updates what spans subjects, and what is kept in memory. */
  afterWrite?: (
    trx: Database,
    changed: ChangedRows,
    log: ProjectionContext & { db: Database },
  ) => Promise<void>;
  /** The server was restored from a backup, and may have lost what travels apart from the log. */
  afterRestore?: (db: Database) => Promise<void>;
}
