import { sql } from 'kysely';
import { currentStore } from '../business/stores';
import { subscribeInBackground } from '../log/background';
import { topics } from '../log/news';
import { readPullProgress } from '../sync/pull-progress';
import type { SyncEngine } from '../sync/engine';
import type { Till } from '../till';
import { meetNewProducts, takeCrossings, takeShortArrivals, type StockNews } from './news';

/** An import, here or on another tablet, is over when no product has been added for this long. */
const ARRIVALS_QUIET = 5000;

/** Reports the current store's crossings into low or out, each once, until stopped. */
export function watchStock(
  till: Till,
  { status }: Pick<SyncEngine, 'status'>,
  report: (news: StockNews) => void,
  quiet = ARRIVALS_QUIET,
): () => void {
  const { db } = till;
  let queue = Promise.resolve();
  let queued = false;
  let stopped = false;
  let waiting: ReturnType<typeof setTimeout> | undefined;
  /** The newest product when the wait for quiet began. */
  let newest: { row: unknown; since: number } | null = null;

  async function arrivalsHaveEnded(): Promise<boolean> {
    const { row } = await db
      .selectFrom('products')
      .select(({ fn }) => fn.max(sql`rowid`).as('row'))
      .executeTakeFirstOrThrow();
    if (!newest || newest.row !== row) newest = { row, since: performance.now() };
    const left = newest.since + quiet - performance.now();
    clearTimeout(waiting);
    if (left > 0 && !stopped) waiting = setTimeout(enqueue, left);
    return left <= 0;
  }

  async function look() {
    queued = false;
    const { syncedAt, remaining, lacksHistory } = await readPullProgress(db);
    if (syncedAt === null || lacksHistory) return;
    // In the middle of a pull, stock is out of date. A pull that was cut off must not silence this tablet's own sales.
    if (remaining > 0 && status.getState().connection === 'online') return;
    const store = await currentStore(till);
    if (!store) return;
    const tell = (news: StockNews | null) => news && report(news);

    tell(await takeCrossings(till, store.id));
    if (remaining > 0 || (await meetNewProducts(till, store.id)) === 0) return;
    if (await arrivalsHaveEnded()) tell(await takeShortArrivals(till, store.id));
  }

  function enqueue() {
    // What could not be read or marked stays untold, and the next change finds it.
    if (!queued) queue = queue.then(() => (stopped ? undefined : look())).catch(() => {});
    queued = true;
  }

  const subscriptions = [
    subscribeInBackground(
      till,
      ({ changed }) => changed.some((topic) => topics('catalog', 'stock').includes(topic)) && enqueue(),
    ),
    status.subscribe((now, before) => {
      if (now.connection !== before.connection || (now.lastSyncAt && !before.lastSyncAt)) enqueue();
    }),
  ];
  enqueue();
  return () => {
    stopped = true;
    clearTimeout(waiting);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
