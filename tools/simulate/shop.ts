import { doneAnswer, type LoginRequest } from '@point-sale/core/access/api';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { registerBusiness } from '@point-sale/till/access/session';
import { listStaff } from '@point-sale/till/access/users';
import { listStores, saveStore } from '@point-sale/till/business/stores';
import { serverOf } from '@point-sale/till/sync/client';
import { createRate } from '@point-sale/till/tax/rates';
import { addCategory, addExpense, addProduct, addUser, addVendor } from './creating';
import type { OpenForm } from './editing';
import { Journal } from './journal';
import type { Random } from './random';
import type { Scene } from './scene';
import type { Tablet } from './tablet';

export interface Shop {
  ownerAccount: LoginRequest;
  storeIds: string[];
  tablets: Tablet[];
  /** Whether the owner moves managers between stores in this run. */
  movesManagers: boolean;
  journal: Journal;
  /** On any tablet. */
  lastOpened: OpenForm | null;
}

const password = 'simulated password';

async function stockStore(scene: Scene) {
  for (const role of ['manager', 'manager', 'cashier', 'cashier'] as const) await addUser(scene, role);
  for (const product of ['Tea', 'Rice', 'Soap']) await addProduct(scene, product, 20 * ONE_UNIT);
  for (const add of [addCategory, addCategory, addExpense]) await add(scene);
}

export async function giveAccount({ till }: Tablet, userId: string | undefined): Promise<LoginRequest> {
  const email = `${userId}@example.com`;
  const data = { userId, email, newPassword: password, password };
  await serverOf(till)({ method: 'POST', url: '/auth/account', data }, doneAnswer);
  return { email, password };
}

const giveManagerAccount = async (tablet: Tablet, storeId: string) =>
  giveAccount(tablet, (await listStaff(tablet.till, storeId)).find(({ role }) => role === 'manager')?.id);

/** Two stores. The owner has a tablet in each, and the managers' accounts have the other three. */
export async function openSimulatedShop(tablets: Tablet[], random: Random): Promise<Shop> {
  const [first, ...others] = tablets;
  if (!first) throw new Error('A shop needs a tablet.');
  const ownerAccount = { email: 'owner@example.com', password };
  const details = { businessName: 'Corner Shop', storeName: 'North', currency: 'USD' };
  await first.adopt(ownerAccount, await registerBusiness(first.link.url, { ...details, ...ownerAccount }));
  await first.syncCalmly();

  const north = (first.storeId = (await listStores(first.till))[0]?.id ?? '');
  const owner = first.accountHolder;
  const store = { name: 'South', code: 'SOUTH', timeZone: 'Asia/Jakarta', defaultRateId: null, active: true };
  const south = await saveStore(owner, store);
  const parts = [{ name: 'VAT', pct: 110_000 }];
  await createRate(owner, { name: 'VAT', kind: 'standard', inclusive: true, parts, isDefault: true });

  const [storeIds, movesManagers] = [[north, south], random.chance(0.4)];
  const shop = { ownerAccount, storeIds, tablets, movesManagers, journal: new Journal(), lastOpened: null };
  const stocked = await shop.journal.perform(first, async (intend) => {
    const scene = { operator: owner, random, shop, intend };
    await addVendor(scene);
    for (const storeId of storeIds) await stockStore({ ...scene, operator: { ...owner, storeId } });
  });
  if (!stocked) throw new Error('The till refused part of the set-up.');
  await first.syncCalmly();

  const northManager = await giveManagerAccount(first, north);
  const accounts = [northManager, northManager, await giveManagerAccount(first, south), ownerAccount];
  for (const [index, tablet] of others.entries()) {
    tablet.storeId = index < 2 ? north : south;
    await tablet.signIn(accounts[index]);
    await tablet.syncCalmly();
  }
  return shop;
}
