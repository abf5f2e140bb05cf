import { describe, expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { listUsers, saveUser } from '../src/access/users';
import { saveBusiness } from '../src/business/business';
import { chooseStore, listAllStores, saveStore, saveStoreSettings } from '../src/business/stores';
import { issueTaxInvoice } from '../src/buyers/tax-invoices';
import { saveCategory } from '../src/catalog/categories';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { moveCash } from '../src/drawer/move-cash';
import { closeDrawer, openDrawer } from '../src/drawer/open-and-close';
import { saveExpense } from '../src/expenses/expenses';
import { listVendors, saveVendor } from '../src/purchasing/vendors';
import { readDashboard } from '../src/reports/dashboard';
import { readProfit } from '../src/reports/profit';
import { readStockValue } from '../src/reports/stock-value';
import { sell } from '../src/sales/sell';
import { unknownItem } from '../src/sales/offers';
import { refundSale, voidSale } from '../src/sales/undo';
import { listUnknownCodes } from '../src/sales/unknown-codes';
import { adjustStock } from '../src/stock/adjust';
import { listUncounted, reviewCount } from '../src/stock/count-queries';
import { applyCount, startCount } from '../src/stock/count-sheet';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';
import { branch, withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const staffedShop = () => newShop().then(withStaff);
const day = '2027-03-01';
const buyer = { name: 'Café', address: '', taxNumber: '' };

const everyone = ['owner', 'manager', 'cashier'];
const managers = ['owner', 'manager'];
const owners = ['owner'];

describe.each([
  ['sell', everyone, (who, { productId }) => ringUp(who, [{ productId }])],
  [
    'issue a tax invoice',
    everyone,
    async (who, { productId }) => issueTaxInvoice(who, await ringUp(who, [{ productId }]), buyer),
  ],
  [
    "issue a tax invoice for another's sale",
    managers,
    (who, { saleId }) => issueTaxInvoice(who, saleId, buyer),
  ],
  ['sell exempt', managers, (who, { productId }) => ringUp(who, [{ productId }], { exemption: 'Charity' })],
  ['void', managers, (who, { saleId }) => voidSale(who, saleId)],
  [
    'refund',
    managers,
    (who, { saleId }) =>
      refundSale(who, { id: 'r', saleId, lines: [{ line: 0, qty: 1000 }], method: 'cash', reason: '' }),
  ],
  [
    'refund and write off',
    managers,
    (who, { saleId }) =>
      refundSale(who, { id: 'r', saleId, lines: [{ line: 0, qty: 1000 }], writtenOff: true, reason: '' }),
  ],
  [
    'price an unknown barcode',
    everyone,
    (who) => unknownItem(who, { code: '96385074', unitPrice: 1, categoryId: null, name: 'Item' }),
  ],
  ['read the unknown barcodes', managers, (who) => listUnknownCodes(who)],
  ['edit a product', managers, (who, { productId }) => saveProduct(who, { id: productId, salePrice: 1 })],
  ['add a category', managers, (who) => saveCategory(who, { name: 'Drinks' })],
  [
    'adjust stock',
    managers,
    (who, { productId }) => adjustStock(who, { productId, delta: 1, reason: 'count', note: '' }),
  ],
  [
    'open, fill and close the drawer',
    everyone,
    async (who, { owner }) => {
      await saveStoreSettings(owner, { usesDrawer: true });
      const drawerId = await openDrawer(who, 100);
      await moveCash(who, { id: 'm', amount: 50, reason: 'More change' });
      await closeDrawer(who, { drawerId, counted: 150 });
    },
  ],
  ['start a count', managers, (who) => startCount(who, null)],
  ['review a count', managers, (who) => reviewCount(who)],
  ['list what a count left out', managers, (who) => listUncounted(who)],
  ['apply a count', managers, (who) => applyCount(who)],
  ['read profit', managers, (who) => readProfit(who, { storeId: null, range: { from: day, to: day } })],
  ['read stock value', managers, (who) => readStockValue(who, null)],
  ['add a vendor', managers, (who) => saveVendor(who, { name: 'Wholesaler' })],
  ['read vendors', managers, (who) => listVendors(who)],
  [
    'add an expense',
    managers,
    (who) => saveExpense(who, { id: 'e', day, category: 'Rent', note: '', amount: 1 }),
  ],
  [
    'read the dashboard',
    managers,
    (who) => readDashboard(who, { storeId: who.storeId, range: { from: day, to: day } }),
  ],
  ['read users', managers, (who) => listUsers(who)],
  ['edit a cashier', managers, (who, { cashier }) => saveUser(who, { ...cashier.record, pin: '9999' })],
  ['change till settings', managers, (who) => saveStoreSettings(who, { idleLockMin: 9 })],
  [
    'make an owner',
    owners,
    (who, { cashier }) => saveUser(who, { ...cashier.record, role: 'owner', pin: '9999' }),
  ],
  ['switch to another store', owners, (who, { branchId }) => chooseStore(who, branchId)],
  [
    'add a rate',
    owners,
    (who) =>
      createRate(who, { name: 'VAT', kind: 'standard', inclusive: true, parts: [{ name: 'VAT', pct: 1 }] }),
  ],
  ['read stores', owners, (who) => listAllStores(who)],
  ['add a store', owners, (who) => saveStore(who, { ...branch, code: 'NEW' })],
  ['rename the business', owners, (who) => saveBusiness(who, { name: 'Other' })],
])('to %s', (_, allowed, act) => {
  test(`is for ${allowed.join(', ')} only`, async () => {
    const shop = await staffedShop();
    shop.saleId = await ringUp(shop.owner, [{ productId: shop.productId }]);
    for (const role of everyone.filter((role) => !allowed.includes(role))) {
      await expect(act(shop[role], shop)).rejects.toMatchObject({
        code: expect.stringMatching(/forbidden|needsApproval/),
      });
    }
    await act(shop[allowed.at(-1)], shop);
  });
});

test("no work in one store moves the stock or cost of another store's product", async () => {
  const { owner, outsider, branchId, productId } = await staffedShop();
  const inBranch = { ...outsider, storeId: branchId };
  const cart = await fillCart(owner, [{ productId }]);
  for (const act of [
    () => saveProduct(inBranch, { id: productId, unitCost: 1 }),
    () => adjustStock(inBranch, { productId, delta: 1, reason: 'count', note: '' }),
    () => sell(inBranch, cart, [{ method: 'card', amount: 1000 }]),
  ]) {
    await expect(act()).rejects.toMatchObject({ code: 'forbidden' });
  }
  expect(await readProduct(owner, productId)).toMatchObject({ stockQty: 5000, unitCost: 60_000 });
});
