import type { Row } from '../database/bulk';
import type { TableShape } from './projection';

/** One level for each column of the key, which is quicker than joining the columns into one text. */
interface Branch {
  value: unknown;
  /** The one of `next` that was taken last. Rows in a run share most of their key. */
  last: Branch | null;
  next: Map<unknown, Branch> | null;
  sums: number[] | null;
}

const newBranch = (value: unknown): Branch => ({ value, last: null, next: null, sums: null });

function follow(branch: Branch, value: unknown): Branch {
  if (branch.last && branch.last.value === value) return branch.last;
  const next = (branch.next ??= new Map<unknown, Branch>());
  let found = next.get(value);
  if (!found) next.set(value, (found = newBranch(value)));
  return (branch.last = found);
}

/** By how much each total moves as rows are added and taken away. `sources` counts the rows. */
export function runningTotals({ key, sums: columns = [] }: TableShape<Row>) {
  const root = newBranch(null);
  const totals: { first: Row; sums: number[] }[] = [];

  return {
    add(row: Row, sign: 1 | -1) {
      let branch = root;
      for (let place = 0; place < key.length; place++) branch = follow(branch, row[key[place] as string]);
      if (!branch.sums) totals.push({ first: row, sums: (branch.sums = [0, ...columns.map(() => 0)]) });
      const { sums } = branch;
      (sums[0] as number) += sign;
      for (let place = 0; place < columns.length; place++)
        (sums[place + 1] as number) += sign * (row[columns[place] as string] as number);
    },
    moved: () =>
      totals
        .filter(({ sums }) => sums.some((sum) => sum !== 0))
        .map(({ first, sums }) => {
          const total: Row = Object.assign({ sources: sums[0] }, first);
          columns.forEach((column, place) => (total[column] = sums[place + 1]));
          return total;
        }),
  };
}
