import { byId } from '@point-sale/core/collections';
import { tabletsAnswer } from '@point-sale/core/sync/api';
import { postWithPassword } from '../access/accounts';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { serverOf } from '../sync/client';

export type Tablet = Awaited<ReturnType<typeof listTablets>>[number];

/** The business's signed-in tablets, as the server knows them. This needs a connection. */
export async function listTablets(operator: Operator) {
  const { till } = operator;
  const staff = byId((await requirePermission(operator, 'manageBusiness')).users);
  const { tablets } = await serverOf(till)({ url: '/tablets' }, tabletsAnswer);
  return tablets.map((tablet) => ({
    ...tablet,
    accountName: staff.get(tablet.accountId)?.displayName ?? null,
    isThisOne: tablet.id === till.session.tabletId,
  }));
}
listTablets.reads = topics('changes');

/** `password` is that of the account that this tablet is signed in with. */
export async function signOutTablet(operator: Operator, tabletId: string, password: string): Promise<void> {
  await requirePermission(operator, 'manageBusiness');
  const request = { tabletId, password };
  await postWithPassword(operator.till, '/tablets/sign-out', request);
}
