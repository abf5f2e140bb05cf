import { backgroundOf } from './connect';
import type { Database } from './tables';

/** How long one transaction may hold the database, in milliseconds. */
const TURN = { inUse: 12, idle: 250 };
const IN_USE_FOR = 3000;
/** A scan is several queries and a paint. This much silence means that it is over. */
const QUIET = 40;
const LONGEST_WAIT = 400;
const SLICE = { least: 8, first: 100 };

const sleep = (delay: number) => new Promise((resume) => setTimeout(resume, delay));

export type Pacer = ReturnType<typeof createPacer>;

/** Runs one long job in slices: large ones while the till is idle, and small ones between scans. */
export function createPacer(foreground: Database) {
  const background = backgroundOf(foreground);
  const startedAt = performance.now();
  let size = SLICE.first;
  let done = 0;

  const usedWithin = (span: number) => background.lastUsedAt > Math.max(startedAt, performance.now() - span);
  const tillInUse = () => usedWithin(IN_USE_FOR);

  /** A short job never waits, and a till that is never quiet only slows a long one. */
  async function giveWay() {
    if (done < SLICE.first) return;
    const deadline = performance.now() + LONGEST_WAIT;
    while (usedWithin(QUIET) && performance.now() < deadline) await sleep(QUIET / 2);
  }

  /** Calls `work` in one transaction for each slice, and once if there are no items. */
  async function inSlices<T>(
    items: readonly T[],
    work: (trx: Database, slice: T[], isLast: boolean) => Promise<void>,
  ): Promise<void> {
    let start = 0;
    do {
      await giveWay();
      const slice = items.slice(start, (start += size));
      const began = performance.now();
      await background.db.transaction().execute((trx) => work(trx, slice, start >= items.length));
      const fits = (slice.length * (tillInUse() ? TURN.inUse : TURN.idle)) / (performance.now() - began + 1);
      const leftover = slice.length < size && !tillInUse();
      if (!leftover) size = Math.max(SLICE.least, Math.min(Math.floor(fits), 4 * size));
      done += slice.length;
    } while (start < items.length);
  }

  return { db: background.db, inSlices, tillInUse };
}
