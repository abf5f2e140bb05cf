import type { Database } from '../database/tables';
import { sleep } from '../sleep';
import type { Attention, Log } from './log';

/** There is one connection, so a scan waits for the slice under way. The pause lets all of a screen's queries through. */
const paces: Record<Attention, { size: number; pause: number }> = {
  selling: { size: 10, pause: 50 },
  browsing: { size: 500, pause: 50 },
  nobody: { size: 2000, pause: 0 },
};

export const setAttention = (log: Log, attention: Attention) => void (log.attention = attention);

export const sliceSize = ({ attention }: Log) => paces[attention].size;

/** Runs a long job in slices, each a transaction of its own. `work` is called once even with no items. */
export async function inSlices<Item>(
  log: Log,
  items: readonly Item[],
  work: (trx: Database, slice: Item[], isLast: boolean) => Promise<unknown>,
): Promise<void> {
  let done = 0;
  do {
    const { size, pause } = paces[log.attention];
    if (done > 0 && pause > 0) await sleep(pause);
    const slice = items.slice(done, done + size);
    done += slice.length;
    await log.db.transaction().execute((trx) => work(trx, slice, done === items.length));
  } while (done < items.length);
}
