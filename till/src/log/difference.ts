import { groupBy } from '@point-sale/core/collections';
import { dequal } from 'dequal';
import type { Row } from '../database/bulk';
import type { TableShape } from './projection';
import { runningTotals } from './totals';

/** How a table's rows change. In a table of totals, `added` is by how much each moves. */
export interface Difference {
  removed: Row[];
  added: Row[];
  /** Those of both lists that share a key, and where they differ. Updating them leaves the other columns' indexes alone. */
  revised: { rows: Set<Row>; columns: Set<string> };
}

/** Takes the rows that leave a table, with a sign of -1, and those that join it. */
export interface Tally {
  add: (row: Row, sign: 1 | -1) => void;
  difference: () => Difference;
}

const nothingRevised = () => ({ rows: new Set<Row>(), columns: new Set<string>() });

function compareRows(shape: TableShape<Row>, was: Row[], is: Row[]): Difference {
  const revised = nothingRevised();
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

export function tallyFor(shape: TableShape<Row>): Tally {
  if (shape.sums) {
    const { add, moved } = runningTotals(shape);
    return { add, difference: () => ({ removed: [], added: moved(), revised: nothingRevised() }) };
  }
  const [was, is]: [Row[], Row[]] = [[], []];
  return {
    add: (row, sign) => void (sign < 0 ? was : is).push(row),
    difference: () => compareRows(shape, was, is),
  };
}
