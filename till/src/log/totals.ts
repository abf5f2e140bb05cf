import type { Row } from '../database/bulk';

interface Total {
  /** The first row with this key. */
  row: Row;
  amounts: number[];
  sources: number;
}
/** One level for each column of the key: joining the columns into one text would cost more than the sums. */
type Branch = Map<unknown, Branch | Total>;

/** Adds rows up by `key`. `sources` counts the rows that each total stands for. */
export function createTotals(key: readonly string[], sums: readonly string[]) {
  const root: Branch = new Map();
  const totals: Total[] = [];

  function totalFor(row: Row): Total {
    let node: Branch | Total = root;
    for (let level = 0; level < key.length; level++) {
      const branch = node as Branch;
      const value = row[key[level] as string];
      let child: Branch | Total | undefined = branch.get(value);
      if (!child) {
        if (level < key.length - 1) child = new Map();
        else totals.push((child = { row, amounts: sums.map(() => 0), sources: 0 }));
        branch.set(value, child);
      }
      node = child;
    }
    return node as Total;
  }

  return {
    add(row: Row, sign: 1 | -1) {
      const total = totalFor(row);
      for (let index = 0; index < sums.length; index++)
        (total.amounts[index] as number) += sign * (row[sums[index] as string] as number);
      total.sources += sign;
    },
    /** Those that do not come to nothing. */
    rows: (): Row[] =>
      totals
        .filter(({ amounts, sources }) => sources !== 0 || amounts.some((amount) => amount !== 0))
        .map(({ row, amounts, sources }) => {
          const total: Row = Object.assign({ sources }, row);
          sums.forEach((column, index) => (total[column] = amounts[index]));
          return total;
        }),
  };
}
