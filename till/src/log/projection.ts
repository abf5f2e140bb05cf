import type { Change } from '@point-sale/core/sync/changes';
import type { Database, DerivedTables } from '../database/tables';

export type DerivedTable = keyof DerivedTables;
export type Rows = { [Table in DerivedTable]?: DerivedTables[Table][] };

export interface TableShape<Row> {
  key: (keyof Row & string)[];
  /**
   * Makes it a table of totals: rows with one key are added up in these columns. Such a table also
   * has a `sources` column, which counts them so that the total goes when its last source does.
   */
  sums?: (keyof Row & string)[];
}

export interface ProjectionContext {
  currencyDigits: number;
}

/**
 * Says what rows a subject's changes come to. Applying, reordering, backing out and rebuilding all
 * follow from comparing that before and after, so no feature has code to undo itself.
 */
export interface Projection {
  tables: { [Table in DerivedTable]?: TableShape<DerivedTables[Table]> };
  /** Pure. `changes` share a subject and are in the order they were made; any of them may be yet to arrive. */
  rowsOf: (changes: readonly Change[], context: ProjectionContext) => Rows[];
  /** Updates what spans subjects, given every row that was just added or removed. */
  afterWrite?: (db: Database, touched: Rows, context: ProjectionContext) => Promise<void>;
}
