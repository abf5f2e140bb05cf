import { numberFormats } from '@point-sale/core/money/formats';
import { priceKeepingMargin } from '@point-sale/core/purchasing/margins';
import { suggestPacks } from '@point-sale/core/purchasing/reorder';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { listAlerts, reorderAlerts } from '../src/alerts/alerts';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { saveListing } from '../src/purchasing/listings';
import { orderDocument } from '../src/purchasing/order-document';
import { listOrders, viewPurchase } from '../src/purchasing/order-queries';
import { cancelOrder, reopenOrder } from '../src/purchasing/orders';
import { previewDelivery, receiveDelivery } from '../src/purchasing/receiving';
import { reorderAll, reorderProduct, suggestOrder, suggestWithoutVendor } from '../src/purchasing/reorder';
import { readPriceOffers } from '../src/purchasing/shelf-prices';
import { returnToVendor } from '../src/purchasing/undo';
import { saveVendor } from '../src/purchasing/vendors';
import { refundSale } from '../src/sales/undo';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();
const newBuyer = async () => withVendor(await newShop());

describe('a suggestion', () => {
  test.each([
    ['twice the level', { reorderLevel: 5000, stockQty: 1000, onOrder: 3000 }, 2000, 'level'],
    ['ten days of sales', { reorderLevel: 5000, stockQty: 7000, sold: 56_000 }, 4000, 'sales'],
    ['nothing once an order covers it', { reorderLevel: 5000, onOrder: 10_000 }, 0, null],
    ['one pack for a product that is out', {}, 1000, 'out'],
    ['nothing for one that is out and on order', { onOrder: 1000 }, 0, null],
  ])('is %s', (_, demand, packs, reason) => {
    const none = { reorderLevel: 0, stockQty: 0, onOrder: 0, sold: 0 };
    expect(suggestPacks({ ...none, ...demand }, 10, 4000)).toEqual({ packs, reason });
  });

  test('is the fewest packs that reach the target', () => {
    const units = fc.nat(200_000);
    const demands = fc.record({
      reorderLevel: units,
      stockQty: units.map((qty) => qty + 1),
      onOrder: units,
      sold: units,
    });
    const property = fc.property(
      demands,
      fc.nat(60),
      fc.integer({ min: 1, max: 48_000 }),
      (demand, days, packSize) => {
        const reaches = (packs) =>
          28 * (demand.stockQty + demand.onOrder + packs * packSize) >=
          Math.max(56 * demand.reorderLevel, demand.sold * days);
        const packs = suggestPacks(demand, days, packSize).packs / 1000;
        return reaches(packs) && (packs === 0 || !reaches(packs - 1));
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test('leaves Alerts once an order covers the need, though one more can be asked for', async () => {
    const { owner, productId, order } = await newBuyer();
    expect(await listAlerts(owner)).toMatchObject([{ suggestion: { units: 10_000 } }]);
    await order();
    expect(await listAlerts(owner)).toMatchObject([{ suggestion: { units: 0, onOrder: 10_000 } }]);
    expect(await reorderAlerts(owner)).toEqual([]);
    expect((await viewPurchase(owner, await reorderProduct(owner, productId))).lines).toMatchObject([
      { packs: 1000 },
    ]);
  });

  test('makes one draft per vendor, however often it is tapped', async () => {
    const { owner, vendorId, productId, line } = await newBuyer();
    const add = (name) => saveProduct(owner, { name, sku: name, salePrice: 100 });
    const [black, milk, unbought] = [await add('Black tea'), await add('Milk'), await add('Sugar')];
    const dairy = await saveVendor(owner, { name: 'Dairy' });
    await saveListing(owner, { vendorId, productId: black });
    await saveListing(owner, { vendorId: dairy, productId: milk });
    await receiveDelivery(owner, { id: 'a', vendorId, lines: [{ ...line, packs: 1000 }] });
    const [drafts] = await Promise.all(
      [1, 2].map(() => reorderAll(owner, [productId, black, milk, unbought])),
    );
    const listed = await listOrders(owner, { status: 'draft' });
    expect(listed.map(({ vendorName }) => vendorName).sort()).toEqual(['Dairy', 'Hill Tea Company', null]);
    expect(drafts).toContain(await reorderProduct(owner, milk));
  });
});

describe('Fill order', () => {
  test('covers the lead days and the days between orders, at the last 28 days’ sales less refunds', async () => {
    const { owner, clock, vendorId } = await newBuyer();
    const productId = await saveProduct(owner, {
      name: 'Cola',
      sku: 'C',
      salePrice: 100,
      openingStock: 190_000,
    });
    await saveListing(owner, { vendorId, productId, packSize: 6000, packCost: 30_000 });
    await saveVendor(owner, { id: vendorId, leadDays: 3, daysBetweenOrders: 7 });
    await ringUp(owner, [{ productId, qty: 100_000 }]);
    clock.now += DAY_LENGTH;
    const saleId = await ringUp(owner, [{ productId, qty: 90_000 }]);
    await refundSale(owner, { id: 'refund', saleId, lines: [{ line: 0, qty: 6000 }], reason: '' });
    clock.now += 27 * DAY_LENGTH;
    expect(await suggestOrder(owner, vendorId)).toMatchObject({
      lines: [{ productId, sold: 84_000, packs: 4000, packSize: 6000, packCost: 30_000, reason: 'sales' }],
      expectedOn: '2027-04-01',
    });
    await saveProduct(owner, { id: productId, archived: true });
    expect((await suggestOrder(owner, vendorId)).lines).toEqual([]);
  });

  test('sets apart what is bought elsewhere or is on another draft', async () => {
    const { owner, vendorId, productId, order } = await newBuyer();
    expect(await suggestOrder(owner, vendorId)).toMatchObject({ lines: [], knowsProducts: false });
    expect(await suggestWithoutVendor(owner, vendorId)).toMatchObject([{ productId, packs: 10_000 }]);
    const market = await saveVendor(owner, { name: 'Market' });
    await saveListing(owner, { vendorId, productId, preferred: true });
    await saveListing(owner, { vendorId: market, productId, packSize: 4000 });
    expect(await suggestWithoutVendor(owner, vendorId)).toEqual([]);
    expect(await suggestOrder(owner, market)).toMatchObject({ lines: [], others: [{ packs: 3000 }] });
    const draft = await order({ send: false });
    expect(await suggestOrder(owner, vendorId)).toMatchObject({ lines: [], others: [{ productId }] });
    expect(await suggestOrder(owner, vendorId, draft)).toMatchObject({ lines: [{ productId }], others: [] });
  });
});

describe('a margin', () => {
  test('is kept by a price that moves with the cost', () => {
    expect(priceKeepingMargin(1200, { before: 60_000, after: 66_000 })).toBe(1320);
    expect(priceKeepingMargin(1200, { before: 0, after: 66_000 })).toBe(1200);
  });

  test('is offered with a delivery or an invoice, which saves the prices accepted for its own products', async () => {
    const { owner, vendorId, productId, line, invoice } = await newBuyer();
    const other = await saveProduct(owner, { name: 'Cola', sku: 'C', salePrice: 100 });
    await saveProduct(owner, { id: productId, unitCost: 20_000 });
    const input = { id: 'a', vendorId, lines: [line] };
    expect(await readPriceOffers(owner, (await previewDelivery(owner, input)).products)).toMatchObject([
      { price: 900, offered: 1125 },
    ]);
    await receiveDelivery(owner, { ...input, prices: { [productId]: 1125, [other]: 5 } });
    expect(await readProduct(owner, productId)).toMatchObject({ salePrice: 1125, unitCost: 25_000 });
    expect(await readProduct(owner, other)).toMatchObject({ salePrice: 100 });
    await invoice(['a'], { prices: { [productId]: 1199 } });
    expect(await readProduct(owner, productId)).toMatchObject({ salePrice: 1199 });
  });
});

describe('an order that was closed short', () => {
  test('asks for nothing more on its PDF, and is reopened to receive a replacement', async () => {
    const { owner, vendorId, productId, order, receive } = await newBuyer();
    await saveListing(owner, { vendorId, productId, code: 'HT-1' });
    const id = await order();
    const deliveryId = await receive(id, 6000);
    await cancelOrder(owner, id);
    expect(
      await orderDocument(owner, id, { t: (text) => text, formats: numberFormats('USD', 'en') }),
    ).toMatchObject({
      title: 'Closed purchase order',
      notes: ['The rest of this order is cancelled. Please send nothing more.'],
      tables: [
        {
          rows: [['HT-1', 'Green tea', 'TEA', 6000, 4000, 1000, 25_000, '', 1500]],
          footer: [expect.arrayContaining(['Total', 1500])],
        },
      ],
    });

    await returnToVendor(owner, {
      id: 'back',
      deliveryId,
      lines: [{ line: 0, looseUnits: 2000 }],
      replace: true,
    });
    await expect(receive(id, 2000)).rejects.toThrow('still awaited');
    await Promise.all([reopenOrder(owner, id), reopenOrder(owner, id)]);
    await receive(id, 2000);
    expect(await viewPurchase(owner, id)).toMatchObject({
      status: 'partially_received',
      reopenings: [{}],
      flaggedDeliveryIds: [],
    });
    await cancelOrder(owner, id);
    expect(await listOrders(owner, {})).toMatchObject([{ closedShort: true, flagged: false }]);
  });

  test('stays cancelled if another tablet cancelled it too, unseen', async () => {
    const { owner, addTablet, order } = await newBuyer();
    const id = await order();
    await syncAll(owner);
    const other = await addTablet();
    for (const tablet of [owner, other]) await cancelOrder(tablet, id);
    await reopenOrder(owner, id);
    await syncAll(owner, other);
    expect(await listOrders(owner, {})).toMatchObject([{ status: 'cancelled' }]);
    await reopenOrder(owner, id);
    await syncAll(owner, other);
    expect(await listOrders(other, {})).toMatchObject([{ status: 'ordered' }]);
  });
});
