import type { Database } from '../database/tables';
import { sleep } from '../sleep';
import type { Attention, Log } from './log';

/** There is one connection, so a scan waits for the slice under way. The pause lets all of a screen's queries through. */
const paces: Record<Attention, { size: number; pause: number }> = {
  selling: { size: 10, pause: 50 },
  betweenSales: { size: 100, pause: 50 },
  browsing: { size: 500, pause: 50 },
  nobody: { size: 2000, pause: 0 },
};

export const setAttention = (log: Log, attention: Attention) => void (log.attention = attention);

export const sliceSize = ({ attention }: Log) => paces[attention].size;

/** For between two steps of a long job. */
export async function giveWay({ attention }: Log): Promise<void> {
  const { pause } = paces[attention];
  if (pause > 0) await sleep(pause);
}

/** Runs a long job in slices, each a transaction of its own. `work` is called once even with no items. */
export async function inSlices<Item>(
  log: Log,
  items: readonly Item[],
  work: (trx: Database, slice: Item[], isLast: boolean) => Promise<unknown>,
): Promise<void> {
  let done = 0;
  do {
    if (done > 0) await giveWay(log);
    const slice = items.slice(done, done + sliceSize(log));
    done += slice.length;
    await log.db.transaction().execute((trx) => work(trx, slice, done === items.length));
  } while (done < items.length);
}
