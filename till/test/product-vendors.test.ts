import { expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import {
  findByVendorCode,
  listCostHistory,
  listVendorProducts,
  readProductPurchases,
} from '../src/purchasing/listing-queries';
import { saveListing } from '../src/purchasing/listings';
import { receiveDelivery } from '../src/purchasing/receiving';
import { suggestOrder } from '../src/purchasing/reorder';
import { readSupply } from '../src/purchasing/supply';
import { reverseDocument } from '../src/purchasing/undo';
import { mergeVendors, saveVendor } from '../src/purchasing/vendors';
import { createRate } from '../src/tax/rates';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();

async function newBuyer() {
  const buyer = await withVendor(await newShop());
  const { owner, clock, productId, vendorId, line } = buyer;
  return {
    ...buyer,
    market: await saveVendor(owner, { name: 'Market' }),
    vendors: async (tablet = owner) => (await readProductPurchases(tablet, productId)).vendors,
    list: (terms, tablet = owner) => saveListing(tablet, { productId, vendorId, ...terms }),
    deliver({ from = vendorId, ...terms }) {
      clock.now += 1000;
      return receiveDelivery(owner, {
        id: owner.till.newId(),
        vendorId: from,
        lines: [{ ...line, packs: 1000, ...terms }],
      });
    },
  };
}

test('the later of a delivery and a typed cost holds, and a reversal takes back what it taught', async () => {
  const { owner, vendors, list, deliver, invoice } = await newBuyer();
  const reverse = (targetId) => reverseDocument(owner, { targetId, reason: 'Mistake' });
  await reverse(await deliver({}));
  expect(await vendors()).toEqual([]);
  const deliveryId = await deliver({ packSize: 6000, packCost: 120_000 });
  await invoice([deliveryId], { lines: [{ deliveryId, line: 0, packCost: 126_000 }] });
  await deliver({ packCost: 0 });
  expect(await vendors()).toMatchObject([{ packSize: 6000, packCost: 126_000, preferred: true }]);

  await list({ code: 'HT-1', packSize: 12_000 });
  expect(await vendors()).toMatchObject([{ code: 'HT-1', packSize: 12_000, packCost: 252_000 }]);
  const dearer = await deliver({ packSize: 12_000, packCost: 300_000 });
  expect(await vendors()).toMatchObject([{ code: 'HT-1', packCost: 300_000 }]);
  await reverse(dearer);
  expect(await vendors()).toMatchObject([{ packCost: 252_000 }]);
});

test('the preferred vendor is the chosen one, or else the last to deliver, and never an archived or removed one', async () => {
  const { owner, vendorId, market, vendors, list, deliver } = await newBuyer();
  const preferred = async () => (await vendors()).filter((one) => one.preferred).map((one) => one.vendorId);
  await deliver({});
  await deliver({ from: market });
  expect(await preferred()).toEqual([market]);
  await list({ preferred: true });
  await deliver({ from: market });
  expect(await preferred()).toEqual([vendorId]);
  await list({ preferred: false });
  expect(await preferred()).toEqual([market]);
  await saveVendor(owner, { id: market, archived: true });
  expect(await preferred()).toEqual([vendorId]);
  await list({ removed: true });
  expect([await preferred(), await listVendorProducts(owner, { vendorId })]).toEqual([[], []]);
  await deliver({});
  expect(await preferred()).toEqual([vendorId]);
});

test('two tablets that list one product offline keep both edits, and one preferred vendor', async () => {
  const { owner, clock, addTablet, market, vendorId, vendors, list } = await newBuyer();
  await syncAll(owner);
  const other = await addTablet();
  await list({ code: 'HT-1', preferred: true });
  clock.now += 1000;
  await list({ packSize: 6000, packCost: 90_000 }, other);
  await list({ vendorId: market, preferred: true }, other);
  await syncAll(owner, other);
  for (const tablet of [owner, other]) {
    expect(await vendors(tablet)).toMatchObject([
      { vendorId: market, preferred: true },
      { vendorId, preferred: false, code: 'HT-1', packCost: 90_000 },
    ]);
  }
});

test('merged vendors share their products, codes and cost history', async () => {
  const { owner, vendorId, productId, market, vendors, list, deliver } = await newBuyer();
  await list({ vendorId: market, code: 'M-7' });
  await deliver({ from: market, packs: 3000, free: 1000, packCost: 40_000 });
  await mergeVendors(owner, { id: market, intoId: vendorId });
  expect(await vendors()).toMatchObject([{ vendorId, code: 'M-7', packCost: 40_000 }]);
  expect((await suggestOrder(owner, vendorId)).lines).toMatchObject([{ packs: 6000 }]);
  expect(await listCostHistory(owner, { productId, vendorId })).toMatchObject([
    { vendorName: 'Hill Tea Company', unitCost: 30_000 },
  ]);
  await list({ vendorId: market, code: 'HT-1' });
  expect(await vendors()).toMatchObject([{ vendorId, code: 'HT-1' }]);
  expect(await findByVendorCode(owner, 'M-7', vendorId)).toEqual([]);
});

test('search finds a vendor’s code, however it is punctuated', async () => {
  const { owner, vendorId, productId, market, list } = await newBuyer();
  await list({ code: 'HX-2104' });
  for (const text of ['HX-2104', 'hx 2104', 'hx21']) {
    expect(await listProducts(owner, { text, stock: 'out' })).toMatchObject([{ id: productId }]);
    expect(await listVendorProducts(owner, { vendorId, text })).toMatchObject([{ name: 'Green tea' }]);
  }
  expect(await listProducts(owner, { text: 'hx' })).toEqual([]);
  expect(await listVendorProducts(owner, { vendorId, text: 'green' })).toHaveLength(1);
  expect(await listVendorProducts(owner, { vendorId, text: 'black tea' })).toEqual([]);
  expect(await findByVendorCode(owner, 'hx2104', vendorId)).toMatchObject([{ id: productId }]);
  expect(await findByVendorCode(owner, 'hx2104', market)).toEqual([]);
});

test('a new line’s cost holds tax exactly when its starting rate does', async () => {
  const { owner, vendorId, productId, market, deliver } = await newBuyer();
  const parts = [{ name: 'VAT', pct: 200_000 }];
  const rateId = await createRate(owner, { name: 'VAT', kind: 'standard', inclusive: true, parts });
  await saveProduct(owner, { id: productId, taxRateId: rateId, unitCost: 50_000 });
  await saveVendor(owner, { id: market, tax: 'included' });
  const from = async (id) => (await readSupply(owner, [productId], id))[0];
  expect(await from(vendorId)).toMatchObject({ packCost: 50_000, rate: { inclusive: false } });
  expect(await from(market)).toMatchObject({ packCost: 60_000, rate: { inclusive: true } });
  await deliver({ packCost: 120_000, rateId, inclusive: true });
  expect(await from(vendorId)).toMatchObject({ packCost: 100_000, rate: { inclusive: false } });
  await saveVendor(owner, { id: vendorId, tax: 'none' });
  expect(await from(vendorId)).toMatchObject({ packCost: 120_000, rate: null });
});
