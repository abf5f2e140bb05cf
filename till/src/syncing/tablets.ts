import { doneAnswer, type SignOutTabletRequest } from '@point-sale/core/access/api';
import { byId } from '@point-sale/core/collections';
import { tabletsAnswer } from '@point-sale/core/sync/api';
import { postWithPassword } from '../access/accounts';
import { currentStore, listStores } from '../business/stores';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { serverOf } from '../sync/client';
import type { SyncEngine } from '../sync/engine';
import type { Till } from '../till';

export type Tablet = Awaited<ReturnType<typeof listTablets>>[number];

/** The business's signed-in tablets, as the server knows them. This needs a connection. */
export async function listTablets(operator: Operator) {
  const { till } = operator;
  const staff = byId((await requirePermission(operator, 'manageBusiness')).users);
  const stores = byId(await listStores(till));
  const { tablets } = await serverOf(till)({ url: '/tablets' }, tabletsAnswer);
  return tablets.map((tablet) => ({
    ...tablet,
    accountName: staff.get(tablet.accountId)?.displayName ?? null,
    storeName: stores.get(tablet.storeId ?? '')?.name ?? null,
    isThisOne: tablet.id === till.session.tabletId,
  }));
}
listTablets.reads = topics('changes');

export async function renameTablet(operator: Operator, tabletId: string, name: string): Promise<void> {
  await requirePermission(operator, 'manageBusiness');
  await serverOf(operator.till)(
    { method: 'POST', url: '/tablets/name', data: { tabletId, name } },
    doneAnswer,
  );
}

/** The password is that of the account that this tablet is signed in with. */
export async function signOutTablet(operator: Operator, request: SignOutTabletRequest): Promise<void> {
  await requirePermission(operator, 'manageBusiness');
  await postWithPassword(operator.till, '/tablets/sign-out', request);
}

/** It outlives every sign-in, and only this device knows it. */
async function readDeviceId({ device: { secrets }, newId }: Till): Promise<string> {
  const known = await secrets.get('deviceId');
  const deviceId = known ?? newId();
  if (!known) await secrets.set('deviceId', deviceId);
  return deviceId;
}

/** Tells the server which device this is and where it works. That retires the device's earlier sign-ins. */
export async function describeTablet(till: Till, model: string): Promise<void> {
  const storeId = (await currentStore(till))?.id ?? null;
  const data = { deviceId: await readDeviceId(till), model, storeId };
  await serverOf(till)({ method: 'POST', url: '/tablets/describe', data }, doneAnswer);
}

/** Describes the tablet each time that it connects or changes store, until stopped. */
export function keepTabletDescribed(till: Till, { status }: SyncEngine, model: string): () => void {
  let described: string | null = null;
  async function describeIfNew() {
    const storeId = (await currentStore(till))?.id ?? '';
    if (storeId === described) return;
    described = storeId;
    await describeTablet(till, model);
  }
  return status.subscribe(({ connection, recovering, lastSyncAt }, before) => {
    if (connection !== 'online' || recovering) described = null;
    else if (lastSyncAt !== before.lastSyncAt || before.recovering)
      describeIfNew().catch(() => (described = null));
  });
}
