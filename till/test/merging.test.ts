import { describe, expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { verifyPin } from '../src/access/pins';
import { readUserToEdit, saveUser } from '../src/access/users';
import { saveStoreSettings } from '../src/business/stores';
import { listCategories, moveCategory, saveCategory } from '../src/catalog/categories';
import { findByCode, readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { readExpense, saveExpense } from '../src/expenses/expenses';
import { readWorkplace } from '../src/operations/operator';
import { listOrders, viewPurchase } from '../src/purchasing/order-queries';
import { saveOrder, sendOrder } from '../src/purchasing/orders';
import { readSale } from '../src/sales/history';
import { countUnsynced } from '../src/sync/outbox';
import { assignRate } from '../src/tax/assign';
import { createRate, listRates } from '../src/tax/rates';
import { withVendor } from './support/buying';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const tea = { name: 'Tea', sku: 'TEA', salePrice: 944 };
const vat = { name: 'VAT', kind: 'standard', inclusive: false, parts: [{ name: 'VAT', pct: 200_000 }] };
const zeroRated = { name: 'Zero', kind: 'zero', inclusive: false, parts: [{ name: 'VAT', pct: 0 }] };

describe.each([
  ['is offline, and syncs last', { heard: false, syncsFirst: false }],
  ['is offline, and syncs first', { heard: false, syncsFirst: true }],
  ['already had its form open', { heard: true, syncsFirst: false }],
])('when the second tablet to edit %s', (_, { heard, syncsFirst }) => {
  /** Makes one edit on each of two tablets, and checks both of them and a new one. */
  async function editOnTwoTablets({ owner, addTablet, clock }, { first, second, check }) {
    await syncAll(owner);
    const other = await addTablet();
    clock.now += 60_000;
    await first(owner);
    if (heard) await syncAll(owner, other);
    clock.now += 60_000;
    await second(other);
    await (syncsFirst ? syncAll(other, owner) : syncAll(owner, other));
    for (const tablet of [owner, other, await addTablet()]) {
      expect(await countUnsynced(tablet.till.db)).toMatchObject({ pending: 0, failed: 0 });
      await check(tablet);
    }
  }

  test('a raised price outlasts a new photo and an assigned rate', async () => {
    const shop = await newShop();
    const [id, taxRateId, photo] = [
      await saveProduct(shop.owner, tea),
      await createRate(shop.owner, vat),
      'a'.repeat(64),
    ];
    await editOnTwoTablets(shop, {
      first: (tablet) => saveProduct(tablet, { id, salePrice: 1200 }),
      async second(tablet) {
        await saveProduct(tablet, { id, photo });
        await assignRate(tablet, taxRateId, [id]);
      },
      check: async (tablet) =>
        expect(await readProduct(tablet, id)).toMatchObject({ salePrice: 1200, photo, taxRateId }),
    });
  });

  test('an archived product stays off sale when its reorder level changes', async () => {
    const shop = await newShop();
    const id = await saveProduct(shop.owner, tea);
    await editOnTwoTablets(shop, {
      first: (tablet) => saveProduct(tablet, { id, archived: true }),
      second: (tablet) => saveProduct(tablet, { id, reorderLevel: 5000 }),
      async check(tablet) {
        expect(await readProduct(tablet, id)).toMatchObject({ archived: true, reorderLevel: 5000 });
        expect(await findByCode(tablet, 'TEA')).toBeNull();
      },
    });
  });

  test("a category's 0% default outlasts a drag and a rename", async () => {
    const shop = await newShop();
    const { owner } = shop;
    await createRate(owner, { ...vat, isDefault: true });
    const defaultRateId = await createRate(owner, zeroRated);
    const [id, otherId] = [
      await saveCategory(owner, { name: 'Food' }),
      await saveCategory(owner, { name: 'Toys' }),
    ];
    const productId = await saveProduct(owner, { ...tea, categoryId: id });
    await editOnTwoTablets(shop, {
      first: (tablet) => saveCategory(tablet, { id, defaultRateId }),
      async second(tablet) {
        await moveCategory(tablet, otherId, -1);
        await saveCategory(tablet, { id, name: 'Groceries' });
      },
      async check(tablet) {
        expect(await listCategories(tablet)).toMatchObject([
          { name: 'Toys' },
          { name: 'Groceries', defaultRateId },
        ]);
        const { sale } = await readSale(tablet, await ringUp(tablet, [{ productId }]));
        expect(sale.data).toMatchObject({ taxTotal: 0, total: 944 });
      },
    });
  });

  test('a deactivated cashier stays locked out when her name is corrected', async () => {
    const shop = await withStaff(await newShop());
    const id = shop.cashier.userId;
    await editOnTwoTablets(shop, {
      first: (tablet) => saveUser(tablet, { id, active: false }),
      second: (tablet) => saveUser(tablet, { id, displayName: 'Evening cashier' }),
      async check(tablet) {
        expect(await readUserToEdit(tablet, id)).toMatchObject({
          active: false,
          displayName: 'Evening cashier',
        });
        await expect(verifyPin(tablet.till, id, '2222')).rejects.toThrow(/PIN/);
      },
    });
  });

  test('a role and its stores travel together', async () => {
    const shop = await withStaff(await newShop());
    const id = shop.cashier.userId;
    const storeIds = [shop.branchId];
    await editOnTwoTablets(shop, {
      first: (tablet) => saveUser(tablet, { id, role: 'manager' }),
      second: (tablet) => saveUser(tablet, { id, storeIds, pin: '7777' }),
      // Nobody made her a manager of the branch, unless the second tablet showed her as a manager.
      check: async (tablet) =>
        expect(await readUserToEdit(tablet, id)).toMatchObject({
          role: heard ? 'manager' : 'cashier',
          storeIds,
        }),
    });
  });

  test('a discount limit outlasts a new receipt footer', async () => {
    await editOnTwoTablets(await newShop(), {
      first: (tablet) => saveStoreSettings(tablet, { maxCashierDiscountPct: 20_000 }),
      second: (tablet) => saveStoreSettings(tablet, { receiptFooter: 'Thank you' }),
      async check(tablet) {
        const { settings } = await readWorkplace(tablet);
        expect(settings).toMatchObject({ maxCashierDiscountPct: 20_000, receiptFooter: 'Thank you' });
      },
    });
  });

  test("an expense's corrected amount, and its rate, outlast a note", async () => {
    const shop = await newShop();
    await createRate(shop.owner, vat);
    const [[rate], id] = [await listRates(shop.owner), shop.owner.till.newId()];
    await saveExpense(shop.owner, {
      id,
      day: '2027-03-01',
      category: 'Repairs',
      amount: 1200,
      rateId: rate.id,
    });
    await editOnTwoTablets(shop, {
      first: (tablet) => saveExpense(tablet, { id, amount: 12_000 }),
      second: (tablet) => saveExpense(tablet, { id, note: 'Door' }),
      check: async (tablet) =>
        expect(await readExpense(tablet, id)).toMatchObject({
          amount: 12_000,
          tax: 2000,
          rate,
          note: 'Door',
        }),
    });
  });

  test('an order sent at 1.00 stays so, and an edit of its draft to 9.00 is refused or flagged', async () => {
    const shop = await withVendor(await newShop());
    const line = { ...shop.line, id: shop.owner.till.newId(), packCost: 10_000 };
    const id = await shop.order({ lines: [line], send: false });
    const raiseCost = (tablet) => saveOrder(tablet, { id, lines: [{ id: line.id, packCost: 90_000 }] });
    await editOnTwoTablets(shop, {
      first: (tablet) => sendOrder(tablet, id),
      second: (tablet) =>
        heard ? expect(raiseCost(tablet)).rejects.toThrow(/order is sent/) : raiseCost(tablet),
      async check(tablet) {
        expect(await listOrders(tablet, {})).toMatchObject([
          { status: 'ordered', total: 1000, flagged: !heard },
        ]);
        expect(await viewPurchase(tablet, id)).toMatchObject({
          lines: [{ packCost: 10_000 }],
          lateEdits: heard ? [] : [{ sent: { packCost: 10_000 }, edited: { packCost: 90_000 } }],
        });
      },
    });
  });
});
