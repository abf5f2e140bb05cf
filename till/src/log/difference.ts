import { groupBy } from '@point-sale/core/collections';
import { dequal } from 'dequal';
import type { Row } from '../database/bulk';
import type { TableShape } from './projection';
import { addUpTotals } from './totals';

/** How a table's rows change. In a table of totals, `added` is by how much each moves. */
export interface Difference {
  removed: Row[];
  added: Row[];
  /** Those of both lists that share a key, and where they differ. Updating them leaves the other columns' indexes alone. */
  revised: { rows: Set<Row>; columns: Set<string> };
}

export function differenceIn(shape: TableShape<Row>, was: Row[], is: Row[]): Difference {
  const revised = { rows: new Set<Row>(), columns: new Set<string>() };
  if (shape.sums) return { removed: [], added: addUpTotals(shape, was, is), revised };
  if (was.length === 0 || is.length === 0) return { removed: was, added: is, revised };

  const keyOf = (row: Row) => shape.key.map((column) => row[column]).join('\n');
  const later = groupBy(is, keyOf);
  const unchanged = new Set<Row>();
  for (const [key, olds] of groupBy(was, keyOf)) {
    const news = later.get(key) ?? [];
    for (const old of olds) for (const row of news) if (dequal(old, row)) unchanged.add(old).add(row);
    const successor = news.find((row) => !unchanged.has(row));
    for (const old of olds) {
      if (!successor || unchanged.has(old)) continue;
      revised.rows.add(old).add(successor);
      for (const column in successor) if (successor[column] !== old[column]) revised.columns.add(column);
    }
  }
  const hasChanged = (row: Row) => !unchanged.has(row);
  return { removed: was.filter(hasChanged), added: is.filter(hasChanged), revised };
}
