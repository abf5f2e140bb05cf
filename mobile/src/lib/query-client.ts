import { topics, type Topic } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';
import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { afterPaint } from './after-paint';

const SYNC_REFRESH_INTERVAL = 400;

// By default an answer reaches its screen on a timer, which often costs a frame.
notifyManager.setScheduler(queueMicrotask);

/** Queries read the local database: they never wait for a network, and go stale only when the till says so. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
});

let leaving: Promise<unknown> | null = null;

/** For a save that ends by leaving its screen, which is then not read and drawn again on its way out. */
export function saveAndLeave(work: () => Promise<void>): Promise<void> {
  const done = Promise.resolve()
    .then(work)
    .finally(() => (leaving = null));
  leaving = done.catch(() => {}).then(() => new Promise<void>(afterPaint));
  return done;
}

/** Refreshes the queries that a change touches: at once after a local change, and in batches during a sync. */
export function refreshQueriesWith(till: Till): () => void {
  let batch: ReturnType<typeof setTimeout> | undefined;
  const stale = new Set<Topic>();

  async function refresh() {
    if (leaving) await leaving;
    clearTimeout(batch);
    batch = undefined;
    const changed = [...stale];
    stale.clear();
    const predicate = ({ meta }: Query) =>
      ((meta?.reads as Topic[] | undefined) ?? topics()).some((topic) => changed.includes(topic));
    // A first read that is still under way would be kept as fresh, though it may predate the change.
    await queryClient.cancelQueries({ fetchStatus: 'fetching', type: 'active', predicate });
    await queryClient.invalidateQueries({ predicate });
  }
  const unsubscribe = till.subscribe(({ source, changed }) => {
    for (const topic of changed) stale.add(topic);
    if (source === 'local') void refresh();
    else batch ??= setTimeout(refresh, SYNC_REFRESH_INTERVAL);
  });
  return () => {
    unsubscribe();
    clearTimeout(batch);
    queryClient.clear();
  };
}
