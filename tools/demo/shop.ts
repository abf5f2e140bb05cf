import type { Role } from '@point-sale/core/access/schemas';
import { HUNDRED_PERCENT } from '@point-sale/core/money/arithmetic';
import type { RateKind } from '@point-sale/core/tax/schemas';
import { businessDay, DAY_LENGTH } from '@point-sale/core/time/days';
import { setOwnPin } from '@point-sale/till/access/pins';
import { saveUser } from '@point-sale/till/access/users';
import { saveBusiness } from '@point-sale/till/business/business';
import { saveStore, saveStoreSettings } from '@point-sale/till/business/stores';
import type { Operator } from '@point-sale/till/operations/operator';
import { syncOnce } from '@point-sale/till/sync/engine';
import { createRate } from '@point-sale/till/tax/rates';
import { backdate, openShop } from '../harness/shop';
import { seededRandom } from '../simulate/random';
import { seedBuyers } from './buyers';
import { seedCatalog } from './catalog';
import { seedExpenses } from './expenses';
import { seedFiling } from './filing';
import { tradeDay, type DemoStore } from './trading';

const DAYS = 90;
const TIME_ZONE = 'Europe/London';

export const demoPins = {
  Owner: '1111',
  Manager: '2222',
  'Morning cashier': '3333',
  'Evening cashier': '4444',
};

async function seedRates(owner: Operator) {
  const rate = (name: string, kind: RateKind, percent: number, isDefault = false) =>
    createRate(owner, {
      name,
      kind,
      inclusive: true,
      parts: [{ name: 'VAT', pct: (percent * HUNDRED_PERCENT) / 100 }],
      isDefault,
    });
  await rate('VAT', 'standard', 20, true);
  return { reduced: await rate('Reduced VAT', 'standard', 5), zero: await rate('Zero-rated', 'zero', 0) };
}

/** A grocer with two stores and three months of trade, all made through the till's own operations. */
export async function seedDemoShop(url: string) {
  const startedAt = Date.now();
  const firstMidnight = Date.parse(businessDay(startedAt, 'UTC')) - (DAYS - 1) * DAY_LENGTH;
  const clock = { now: firstMidnight };
  const details = {
    businessName: 'Harbour Grocers',
    storeName: 'High Street',
    currency: 'GBP',
    timeZone: TIME_ZONE,
    email: 'owner@example.com',
  };
  const { owner, account } = await openShop(url, details);
  backdate(owner, () => clock.now);

  await setOwnPin(owner, demoPins.Owner);
  await saveBusiness(owner, { taxNumber: 'GB 000 0000 00' });
  const rateIds = await seedRates(owner);
  const station = {
    name: 'Station Road',
    code: 'STN',
    timeZone: TIME_ZONE,
    defaultRateId: null,
    active: true,
  };
  const storeIds = [owner.storeId, await saveStore(owner, station)];
  const hire = (displayName: keyof typeof demoPins, role: Role) =>
    saveUser(owner, { displayName, role, storeIds, active: true, pin: demoPins[displayName] });
  const managerId = await hire('Manager', 'manager');
  const cashierIds = [await hire('Morning cashier', 'cashier'), await hire('Evening cashier', 'cashier')];

  const stores: DemoStore[] = [];
  for (const storeId of storeIds) {
    const as = (userId: string) => ({ ...owner, storeId, userId });
    const manager = as(managerId);
    await saveStoreSettings(manager, {
      receiptHeader: 'Open 8 to 7, every day',
      receiptFooter: 'Thank you. Keep this receipt for returns.',
    });
    stores.push({
      manager,
      cashiers: cashierIds.map(as),
      products: await seedCatalog(manager, rateIds),
      clock,
    });
  }

  const random = seededRandom('demo');
  for (let day = 0; day < DAYS; day++) {
    for (const store of stores) await tradeDay(store, firstMidnight + day * DAY_LENGTH, startedAt, random);
  }
  clock.now = startedAt;
  for (const { manager } of stores) await seedExpenses(manager, DAYS);
  await seedFiling(owner);
  await seedBuyers({ ...owner, userId: managerId });
  await syncOnce(owner.till);
  return { owner, account };
}
