import { listUsersWithPin } from '@point-sale/till/access/pins';
import { listStaff } from '@point-sale/till/access/users';
import { currentStore, listStores, readStoreSettings } from '@point-sale/till/business/stores';
import { hasFinishedFirstSync } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';
import { queryClient } from '@/lib/query-client';

export type Gate = Exclude<Awaited<ReturnType<typeof readGate>>, string>;

/** What the lock screen needs, or why there cannot be one. */
async function readGate(till: Till) {
  if (!(await hasFinishedFirstSync(till))) return 'downloading';
  const store = await currentStore(till);
  if (!store) return 'closed';
  return {
    store,
    openStoreIds: (await listStores(till)).filter(({ active }) => active).map(({ id }) => id),
    idleLockMin: (await readStoreSettings(till, store.id)).idleLockMin,
    staff: await listStaff(till, store.id),
    withPin: await listUsersWithPin(till),
  };
}

export const gateQuery = (till: Till, synced: boolean) => ({
  queryKey: ['gate', synced],
  queryFn: () => readGate(till),
});

const KEPT_FOR_FIRST_SCREEN = 5000;

/** So that a till which has just opened draws its lock at once. */
export const readGateAhead = (till: Till) =>
  queryClient.prefetchQuery({ ...gateQuery(till, false), gcTime: KEPT_FOR_FIRST_SCREEN });
