import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

interface Cut {
  statementsLeft: number;
  /** Whether the last statement still runs, so that a commit can land without its caller learning of it. */
  afterIt: boolean;
  happened: boolean;
}

const cuts = new Map<string, Cut>();

type Runner = (this: Sqlite.Statement, ...parameters: unknown[]) => unknown;
const probe = new Sqlite(':memory:');
const statement = Object.getPrototypeOf(probe.prepare('select 1')) as Record<'run' | 'all', Runner>;
probe.close();

// Tablets and the server all reach SQLite through these two methods. Closing the connection under
// them loses whatever was not committed, and nothing that they do afterwards can touch the file.
for (const method of ['run', 'all'] as const) {
  const execute = statement[method];
  statement[method] = function (...parameters) {
    const cut = cuts.size > 0 ? cuts.get(dirname(this.database.name)) : undefined;
    if (!cut || cut.statementsLeft-- > 0) return execute.apply(this, parameters);
    if (cut.afterIt && !cut.happened) execute.apply(this, parameters);
    cut.happened = true;
    this.database.close();
    throw new Error('The power went.');
  };
}

/** The power of the machine whose databases are in `dir`. */
export const powerSupply = (dir: string) => ({
  cutAfter: (statementsLeft: number, afterIt: boolean) =>
    void (cuts.has(dir) || cuts.set(dir, { statementsLeft, afterIt, happened: false })),
  isOut: () => cuts.get(dir)?.happened ?? false,
  restore: () => void cuts.delete(dir),
});
