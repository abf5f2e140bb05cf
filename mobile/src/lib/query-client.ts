import type { Till } from '@point-sale/till/till';
import { QueryClient } from '@tanstack/react-query';

const SYNC_REFRESH_INTERVAL = 400;

/** Queries read the local database: they never wait for a network, and go stale only when the till says so. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
});

/** Refreshes what is on screen at once after a local change, and in batches during a sync. */
export function refreshQueriesWith(till: Till): () => void {
  let batch: ReturnType<typeof setTimeout> | undefined;
  async function refresh() {
    clearTimeout(batch);
    batch = undefined;
    // A first read that is still under way would be kept as fresh, though it may predate the change.
    await queryClient.cancelQueries({ fetchStatus: 'fetching', type: 'active' });
    await queryClient.invalidateQueries();
  }
  const unsubscribe = till.subscribe((source) => {
    if (source === 'local') void refresh();
    else batch ??= setTimeout(refresh, SYNC_REFRESH_INTERVAL);
  });
  return () => {
    unsubscribe();
    clearTimeout(batch);
    queryClient.clear();
  };
}
