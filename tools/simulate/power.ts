import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

interface Cut {
  statementsLeft: number;
  /** Whether the last statement still runs, so that a commit can land without its caller learning of it. */
  afterIt: boolean;
  happened: boolean;
}

const cuts = new Map<string, Cut>();
const fullDisks = new Set<string>();

type Runner = (this: Sqlite.Statement, ...parameters: unknown[]) => unknown;
const probe = new Sqlite(':memory:');
const statement = Object.getPrototypeOf(probe.prepare('select 1')) as Record<'run' | 'all', Runner>;
probe.close();

/** As SQLite does, it gives up the whole transaction. */
function refuseIfFull({ database, readonly, source }: Sqlite.Statement) {
  if (readonly || source.startsWith('begin') || !fullDisks.has(dirname(database.name))) return;
  if (database.inTransaction) database.exec('rollback');
  throw new Sqlite.SqliteError('database or disk is full', 'SQLITE_FULL');
}

// Tablets and the server all reach SQLite through these two methods. Closing the connection under
// them loses whatever was not committed, and nothing that they do afterwards can touch the file.
for (const method of ['run', 'all'] as const) {
  const execute = statement[method];
  statement[method] = function (...parameters) {
    if (fullDisks.size > 0) refuseIfFull(this);
    const cut = cuts.size > 0 ? cuts.get(dirname(this.database.name)) : undefined;
    if (!cut || cut.statementsLeft-- > 0) return execute.apply(this, parameters);
    if (cut.afterIt && !cut.happened) execute.apply(this, parameters);
    cut.happened = true;
    this.database.close();
    throw new Error('The power went.');
  };
}

/** The power and the disk of the machine whose databases are in `dir`. */
export const powerSupply = (dir: string) => ({
  cutAfter: (statementsLeft: number, afterIt: boolean) =>
    void (cuts.has(dir) || cuts.set(dir, { statementsLeft, afterIt, happened: false })),
  isOut: () => cuts.get(dir)?.happened ?? false,
  /** Holds a coming cut back during `work`. */
  async spare(work: () => Promise<void>) {
    const cut = cuts.get(dir);
    cuts.delete(dir);
    await work();
    if (cut) cuts.set(dir, cut);
  },
  fillDisk: () => void fullDisks.add(dir),
  freeDisk: () => void fullDisks.delete(dir),
  restore: () => [cuts, fullDisks].forEach((faults) => faults.delete(dir)),
});
