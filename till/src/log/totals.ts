import type { Row } from '../database/bulk';
import type { TableShape } from './projection';

/** One level for each column of the key, which is quicker than joining the columns into one text. */
interface Branch {
  next?: Map<unknown, Branch>;
  sums?: number[];
}

function branchOf(root: Branch, key: readonly string[], row: Row): Branch {
  let branch = root;
  for (const column of key) {
    const next = (branch.next ??= new Map<unknown, Branch>());
    const value = row[column];
    branch = next.get(value) ?? { next: undefined, sums: undefined };
    if (!branch.next && !branch.sums) next.set(value, branch);
  }
  return branch;
}

/** By how much each total moves when some rows give way to others. `sources` counts the rows. */
export function addUpTotals({ key, sums: columns = [] }: TableShape<Row>, was: Row[], is: Row[]): Row[] {
  const root: Branch = { next: undefined, sums: undefined };
  const totals: { first: Row; sums: number[] }[] = [];

  function add(row: Row, sign: 1 | -1) {
    const branch = branchOf(root, key, row);
    if (!branch.sums)
      totals.push({ first: row, sums: (branch.sums = Array<number>(columns.length + 1).fill(0)) });
    const { sums } = branch;
    let place = 0;
    for (const column of columns) (sums[place++] as number) += sign * (row[column] as number);
    (sums[place] as number) += sign;
  }
  for (const row of was) add(row, -1);
  for (const row of is) add(row, 1);

  return totals
    .filter(({ sums }) => sums.some((sum) => sum !== 0))
    .map(({ first, sums }) => {
      const total: Row = Object.assign({}, first, { sources: sums[columns.length] });
      columns.forEach((column, place) => (total[column] = sums[place]));
      return total;
    });
}
