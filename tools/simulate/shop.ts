import { doneAnswer, type LoginRequest } from '@point-sale/core/access/api';
import type { Role } from '@point-sale/core/access/schemas';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { registerBusiness } from '@point-sale/till/access/session';
import { saveUser } from '@point-sale/till/access/users';
import { listStores, saveStore } from '@point-sale/till/business/stores';
import { saveProduct } from '@point-sale/till/catalog/products';
import type { Operator } from '@point-sale/till/operations/operator';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { serverOf } from '@point-sale/till/sync/client';
import { createRate } from '@point-sale/till/tax/rates';
import type { Tablet } from './tablet';

export interface Shop {
  ownerAccount: LoginRequest;
  storeIds: string[];
  tablets: Tablet[];
  /** Whether the owner moves managers between stores in this run. */
  movesManagers: boolean;
}

const password = 'simulated password';

async function stockStore(owner: Operator, name: string): Promise<LoginRequest> {
  const hire = (role: Role, title: string) =>
    saveUser(owner, { displayName: `${name} ${title}`, role, storeIds: [owner.storeId], active: true });
  const managerId = await hire('manager', 'manager');
  await hire('manager', 'deputy');
  await hire('cashier', 'morning cashier');
  await hire('cashier', 'evening cashier');
  for (const [index, product] of ['Tea', 'Rice', 'Soap'].entries()) {
    const figures = { salePrice: 199 + 333 * index, unitCost: 12_345, openingStock: 20 * ONE_UNIT };
    await saveProduct(owner, { name: product, sku: product, reorderLevel: 15 * ONE_UNIT, ...figures });
  }
  return { email: `${managerId}@example.com`, password };
}

/** Two stores. The owner has a tablet in each, and the managers' accounts have the other three. */
export async function openSimulatedShop(tablets: Tablet[], movesManagers: boolean): Promise<Shop> {
  const [first, ...others] = tablets;
  if (!first) throw new Error('A shop needs a tablet.');
  const ownerAccount = { email: 'owner@example.com', password };
  const details = { businessName: 'Corner Shop', storeName: 'North', currency: 'USD' };
  await first.adopt(ownerAccount, await registerBusiness(first.link.url, { ...details, ...ownerAccount }));
  await first.syncCalmly();

  const { till } = first;
  const north = (await listStores(till))[0]?.id ?? '';
  const owner = { till, userId: till.session.accountId, storeId: north };
  const store = { name: 'South', code: 'SOUTH', timeZone: 'Asia/Jakarta', defaultRateId: null, active: true };
  const south = await saveStore(owner, store);
  const parts = [{ name: 'VAT', pct: 110_000 }];
  await createRate(owner, { name: 'VAT', kind: 'standard', inclusive: true, parts, isDefault: true });
  await saveVendor(owner, { name: 'Wholesaler' });
  const northManager = await stockStore(owner, 'North');
  const southManager = await stockStore({ ...owner, storeId: south }, 'South');
  await first.syncCalmly();
  for (const { email } of [northManager, southManager]) {
    const data = { userId: email.split('@')[0], email, newPassword: password, password };
    await serverOf(till)({ method: 'POST', url: '/auth/account', data }, doneAnswer);
  }

  first.storeId = north;
  const accounts = [northManager, northManager, southManager, ownerAccount];
  for (const [index, tablet] of others.entries()) {
    tablet.storeId = index < 2 ? north : south;
    await tablet.signIn(accounts[index]);
    await tablet.syncCalmly();
  }
  return { ownerAccount, storeIds: [north, south], tablets, movesManagers };
}
