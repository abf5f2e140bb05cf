import { listUsersWithPin } from '@point-sale/till/access/pins';
import { listStaff } from '@point-sale/till/access/users';
import { currentStore, listStores, readStoreSettings } from '@point-sale/till/business/stores';
import { hasFinishedFirstSync } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';

export type Gate = Exclude<Awaited<ReturnType<typeof readGate>>, string>;

/** What the lock screen needs, or why there cannot be one. */
export async function readGate(till: Till) {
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
