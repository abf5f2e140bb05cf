import { sleep } from '../sleep';
import { backgroundOf } from './connect';
import type { Database } from './tables';

/** How long one slice should take, in milliseconds. */
const SLICE_TIME = { inUse: 12, idle: 400 };
/** Until someone comes to the till, slices share a commit, since each would rewrite the same pages of indexes. */
const UNATTENDED_TURN = 10_000;
const IN_USE_FOR = 3000;
/** After an announcement the screens read again for this long, with nobody at them. */
const ECHO = 1000;
/** A scan is several queries and a paint. This much silence means that it is over. */
const QUIET = 40;
/** A till that is never quiet only slows a job down. */
const LONGEST_WAIT = 500;
/** On slow storage a commit alone outlasts a slice's time, and ever smaller slices would only add commits. */
const SMALLEST_SLICE = { inUse: 8, idle: 250 };

/** One slice's work, which may be rolled back and run again. It is called once even with no items. */
type SliceWork<T> = (trx: Database, slice: T[], isLast: boolean) => Promise<void>;

class Interrupted extends Error {}

/** Runs one long job in slices: large ones while the till is idle, and small ones between scans. */
export function createPacer(foreground: Database) {
  const background = backgroundOf(foreground);
  const startedAt = performance.now();
  let echoEndsAt = startedAt;
  let itemsPerMillisecond = 0.5;

  const usedWithin = (span: number) => background.lastUsedAt > Math.max(startedAt, performance.now() - span);
  const tillInUse = () => usedWithin(IN_USE_FOR) && background.lastUsedAt > echoEndsAt;
  /** Call it on announcing changes, so that the reads which follow do not pass for someone at the till. */
  function expectEcho() {
    if (!tillInUse()) echoEndsAt = performance.now() + ECHO;
  }

  /** Whether anything else has asked for the database since that moment. */
  const wantedSince = (moment: number) => background.lastUsedAt > moment;

  /** Once anything else asks for the database, the transaction's next statement rolls it back. */
  function interruptible(trx: Database, began: number): Database {
    return trx.withPlugin({
      transformQuery({ node }) {
        if (wantedSince(began)) throw new Interrupted();
        return node;
      },
      transformResult: async ({ result }) => result,
    });
  }

  /** Returns where the slice ended. */
  async function runSlice<T>(trx: Database, items: readonly T[], start: number, work: SliceWork<T>) {
    const mode = tillInUse() ? 'inUse' : 'idle';
    const size = Math.max(SMALLEST_SLICE[mode], itemsPerMillisecond * SLICE_TIME[mode]);
    const slice = items.slice(start, start + size);
    await work(trx, slice, start + slice.length === items.length);
    return start + slice.length;
  }

  /** One transaction, tried until it commits. Returns where it ended. */
  async function takeTurn<T>(items: readonly T[], start: number, work: SliceWork<T>) {
    const deadline = performance.now() + LONGEST_WAIT;
    const givesWay = () => items.length > SMALLEST_SLICE.inUse && performance.now() < deadline;
    for (;;) {
      while (givesWay() && usedWithin(QUIET)) await sleep(QUIET / 2);
      const began = performance.now();
      const goesOn = () => !wantedSince(startedAt) && performance.now() - began < UNATTENDED_TURN;
      try {
        const end = await background.db.transaction().execute(async (plain) => {
          const trx = givesWay() ? interruptible(plain, began) : plain;
          let next = start;
          do next = await runSlice(trx, items, next, work);
          while (next < items.length && goesOn());
          return next;
        });
        // A job's last few items say little about the pace.
        if (end < items.length || end - start > SMALLEST_SLICE.idle)
          itemsPerMillisecond = (end - start) / (performance.now() - began + 1);
        return end;
      } catch (error) {
        if (!(error instanceof Interrupted)) throw error;
      }
    }
  }

  async function inSlices<T>(items: readonly T[], work: SliceWork<T>): Promise<void> {
    let start = 0;
    do start = await takeTurn(items, start, work);
    while (start < items.length);
  }

  return { db: background.db, inSlices, tillInUse, wantedSince, expectEcho };
}
