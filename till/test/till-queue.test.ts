import { numberFormats } from '@point-sale/core/money/formats';
import { missingApproval } from '@point-sale/core/sales/approval';
import { addToCart, repriceCart } from '@point-sale/core/sales/cart';
import { holdCart, recallCart } from '@point-sale/core/sales/holding';
import { priceCart } from '@point-sale/core/sales/pricing';
import { labelledPack } from '@point-sale/core/sales/scale-labels';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { fillCart } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveStoreSettings } from '../src/business/stores';
import { saveCategory } from '../src/catalog/categories';
import { saveProduct } from '../src/catalog/products';
import { listReceipts, readSaleDetail } from '../src/sales/history';
import { identify, readEntry } from '../src/sales/lookup';
import { cartItemOf, pickProduct, readOffers, unknownItem } from '../src/sales/offers';
import { loadCart, loadCarts, newCart, saveCarts, storedCart } from '../src/sales/open-cart';
import { sell } from '../src/sales/sell';
import { refundSale } from '../src/sales/undo';
import { listUnknownCodes } from '../src/sales/unknown-codes';
import { changePercent, createRate } from '../src/tax/rates';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const staffedShop = () => newShop().then(withStaff);
const tenPercent = { name: 'VAT', kind: 'standard', inclusive: false, parts: [{ name: 'VAT', pct: 100000 }] };

/** Pays by card, and returns the sale once the server has accepted it. */
async function soldAs(operator, cart) {
  await sell(operator, cart, [{ method: 'card', amount: priceCart(cart).total }]);
  await syncAll(operator);
  const { sale, syncState } = await readSaleDetail(operator, cart.id);
  expect(syncState).toBe('synced');
  return sale.data;
}

test('a scale’s label adds its weight, or is charged exactly its price', async () => {
  const { owner, cashier } = await staffedShop();
  const ham = { name: 'Ham', sku: 'HAM', barcode: '2100427000008', unit: 'kg', fractional: true };
  const id = await saveProduct(owner, { ...ham, salePrice: 1200 });
  async function lineFor(code) {
    const { products, label } = await identify(cashier, code);
    const cart = addToCart(newCart(cashier), ...labelledPack(cartItemOf(products[0]), label));
    return (await soldAs(cashier, cart)).lines[0];
  }
  expect((await identify(cashier, '2100427003757')).products).toEqual([]);
  await saveStoreSettings(owner, { scaleLabels: 'weight' });
  expect(await lineFor('2100427003757')).toMatchObject({ qty: 375, total: 450 });
  expect(await identify(cashier, ham.barcode)).toMatchObject({ products: [{ id }], label: null });

  // No weight comes to 3.75 at this price: 0.094 kg is 3.76.
  await saveProduct(owner, { id, salePrice: 4000 });
  await saveStoreSettings(owner, { scaleLabels: 'price' });
  expect(await lineFor('2100427003757')).toMatchObject({ qty: 94, total: 375 });
});

test('a label that holds no price leaves it to be asked, and no label takes a typed quantity', async () => {
  const { owner, cashier } = await staffedShop();
  const fish = { name: 'Fish', sku: 'FISH', barcode: '2100427000008', unit: 'kg', fractional: true };
  await saveProduct(owner, { ...fish, salePrice: 0, asksPrice: true });
  async function scan(entry) {
    const { products, qty, label } = await readEntry(cashier, entry, numberFormats('USD', 'en'));
    return pickProduct(products[0], qty, label);
  }
  await saveStoreSettings(owner, { scaleLabels: 'weight' });
  expect(await scan('2100427003757')).toMatchObject({ qty: 375, asksPrice: true });
  await expect(scan('3*2100427003757')).rejects.toMatchObject({ code: 'labelled' });
  await saveStoreSettings(owner, { scaleLabels: 'price' });
  expect(await scan('2100427003757')).toMatchObject({ item: { unitPrice: 375 }, asksPrice: false });
});

test('an unknown barcode sells at its category’s tax, and is listed for managers until it is a product', async () => {
  const { owner, manager, cashier } = await staffedShop();
  const categoryId = await saveCategory(owner, {
    name: 'Sweets',
    defaultRateId: await createRate(owner, tenPercent),
  });
  const goods = { code: '96385074', unitPrice: 200, categoryId, name: 'Item' };
  const cart = addToCart(newCart(cashier), await unknownItem(cashier, goods), 2000);
  expect(await soldAs(cashier, cart)).toMatchObject({
    total: 440,
    lines: [{ name: 'Sweets', productId: null }],
  });
  await refundSale(manager, { id: 'refund', saleId: cart.id, lines: [{ line: 0, qty: 1000 }], reason: '' });
  expect((await readSaleDetail(manager, cart.id)).refunds[0].data.total).toBe(220);

  expect(await listUnknownCodes(manager)).toMatchObject([
    { code: goods.code, unitPrice: 200, categoryId, qty: 2000 },
  ]);
  await saveProduct(manager, { name: 'Fudge', sku: 'F', barcode: goods.code, salePrice: 200 });
  expect(await listUnknownCodes(manager)).toEqual([]);
  const search = { text: `]E4${goods.code}`, amount: null };
  expect(await listReceipts(manager, { search })).toMatchObject([{ id: cart.id }]);
  expect(await listReceipts(manager, { search, cashierId: manager.userId })).toEqual([]);

  await saveStoreSettings(manager, { sellsUnknownCodes: false });
  await expect(unknownItem(cashier, goods)).rejects.toMatchObject({ code: 'forbidden' });
});

test('an archived product’s barcode names that product', async () => {
  const { owner, cashier, productId } = await staffedShop();
  await saveProduct(owner, { id: productId, archived: true });
  expect((await identify(cashier, '4006381333931')).products).toMatchObject([
    { id: productId, archived: true },
  ]);
});

test('held carts are stored with their payments, and recalling one holds the open cart', async () => {
  const { cashier, manager, productId } = await staffedShop();
  const hold = { heldBy: cashier.userId, heldAt: 1 };
  const tenders = [{ method: 'cash', amount: 500, takenBy: cashier.userId }];
  const first = await fillCart(cashier, [{ productId }], { tenders });
  const second = await fillCart(cashier, [{ productId, qty: 2000 }]);
  await saveCarts(cashier, holdCart({ cart: first, held: [] }, hold, second));

  const stored = await loadCarts(manager);
  expect(recallCart(stored, hold, stored.held[0].cart.id)).toMatchObject({
    cart: { tenders, lines: first.lines },
    held: [{ cart: { tenders: [], lines: second.lines } }],
  });
});

test('a cart of release 0.1.0 opens with its weight, discount and payment, and sells', async () => {
  const { owner, productId } = await staffedShop();
  const line = { productId, name: 'Tea', sku: 'T', unit: 'kg', unitPrice: 1000, rate: null, qty: 1500 };
  await storedCart(owner.storeId).write(owner.till.db, {
    id: 'old',
    lines: [{ ...line, discount: { percent: 200000 } }],
    discount: null,
    exemption: null,
    approval: { approverId: owner.userId, levels: { [productId]: 200000 }, exemption: null },
    tenders: [{ method: 'card', amount: 200 }],
  });
  const cart = await loadCart(owner);
  expect(cart.lines).toMatchObject([{ ...line, key: productId, fractional: true }]);
  expect(missingApproval(cart, 100000)).toBe('discount');
  await sell(owner, cart, [...cart.tenders, { method: 'cash', amount: 1000 }]);
  expect((await readSaleDetail(owner, cart.id)).sale.data.total).toBe(1200);
});

test('a cart that is confirmed after midnight bears the new day, and only at that day’s rates', async () => {
  const { owner, clock, productId } = await staffedShop();
  const rateId = await createRate(owner, tenPercent);
  await saveProduct(owner, { id: productId, taxRateId: rateId });
  await changePercent(owner, { rateId, from: '2027-03-03', parts: [{ name: 'VAT', pct: 200000 }] });
  const [first, second] = [await fillCart(owner, [{ productId }]), await fillCart(owner, [{ productId }])];
  const dayAndTotal = async (cart) => {
    await sell(owner, cart, [{ method: 'cash', amount: 2000 }]);
    return (await readSaleDetail(owner, cart.id)).sale.data;
  };
  clock.now += DAY_LENGTH;
  expect(await dayAndTotal(first)).toMatchObject({ day: '2027-03-02', total: 1100 });

  clock.now += DAY_LENGTH;
  await expect(dayAndTotal(second)).rejects.toMatchObject({ code: 'newRates' });
  const { cart } = repriceCart(second, await readOffers(owner, [productId], []));
  expect(await dayAndTotal(cart)).toMatchObject({ day: '2027-03-03', total: 1200 });
});
