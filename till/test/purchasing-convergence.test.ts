import { sum, sumBy } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDerived } from '../../tools/harness/snapshot';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { randomPurchasingStep } from '../../tools/random-purchasing';
import { readProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { purchasingProjection } from '../src/purchasing/projection';
import { listOrders } from '../src/purchasing/order-queries';
import { readStatement } from '../src/purchasing/statement';
import { listVendors, saveVendor } from '../src/purchasing/vendors';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';

const { newShop } = realServer({ instant: true });

const step = fc.record({
  tablet: fc.nat(2),
  action: fc.constantFrom('buy', 'buy', 'buy', 'buy', 'sync', 'sync', 'sell'),
  wait: fc.constantFrom(0, 1000, 1000, 60_000, -60_000, 9 * DAY_LENGTH),
  rolls: fc.noShrink(fc.infiniteStream(fc.noBias(fc.nat(999_999)))),
});

async function stockShop(owner) {
  const parts = [
    { name: 'GST', pct: 50000 },
    { name: 'QST', pct: 99750 },
  ];
  const each = (values, make) => Promise.all(values.map(make));
  return {
    vendorIds: await each([0, 30], (termsDays) => saveVendor(owner, { name: `Net ${termsDays}`, termsDays })),
    rateIds: await each([true, false], (inclusive) =>
      createRate(owner, { name: `Tax ${inclusive}`, kind: 'standard', inclusive, parts }),
    ),
    productIds: await each(['Tea', 'Rice', 'Oil'], (name) =>
      saveProduct(owner, { name, sku: name, salePrice: 500, unitCost: 12345, openingStock: 2000 }),
    ),
  };
}

async function cachesOf({ till }) {
  const tables = [
    ...Object.keys(purchasingProjection.tables),
    'stock',
    'stockMovements',
    'costEvents',
    'productCosts',
  ];
  return Promise.all(tables.map((table) => readDerived(till, table)));
}

const screensOf = async (tablet, { productIds }) => ({
  products: await readProducts(tablet, productIds),
  orders: await listOrders(tablet, { limit: 1000 }),
  vendors: await listVendors(tablet),
});

test('three tablets that buy offline and sync in any order end with the same books', async () => {
  const seen = new Set();
  const story = fc.asyncProperty(fc.array(step, { minLength: 70, maxLength: 100 }), async (steps) => {
    const { owner, addTablet, clock } = await newShop();
    const shop = await stockShop(owner);
    await syncAll(owner);
    const tablets = [owner, await addTablet(), await addTablet()];

    for (const { tablet, action, wait, rolls } of steps) {
      clock.now += wait;
      const random = () => rolls.next().value / 1_000_000;
      if (action === 'sync') await syncAll(tablets[tablet]);
      else if (action === 'sell')
        await ringUp(tablets[tablet], [{ productId: shop.productIds[Math.floor(random() * 3)] }]);
      else
        await randomPurchasingStep(tablets[tablet], random, shop).catch((error) =>
          expect(error).toBeInstanceOf(Refusal),
        );
    }
    await syncAll(...tablets);

    // A new tablet builds its caches from the server's facts alone.
    const rebuilt = await addTablet();
    const screens = await screensOf(rebuilt, shop);
    for (const tablet of tablets) {
      expect(await screensOf(tablet, shop)).toEqual(screens);
      expect(await cachesOf(tablet)).toEqual(await cachesOf(rebuilt));
    }
    for (const { id, balance, ageing } of screens.vendors.vendors) {
      const { opening, lines } = await readStatement(owner, id);
      expect([opening, lines.at(-1)?.balance ?? 0]).toEqual([0, balance]);
      expect(sumBy(lines, ({ state, amount }) => (state === 'standing' ? amount : 0))).toBe(balance);
      expect(sum(ageing)).toBe(Math.max(balance, 0));
      for (const { type, state } of lines) seen.add(`${state} ${type}`);
    }
    for (const { status, flagged } of screens.orders) seen.add(flagged ? 'flagged' : status);
  });
  await fc.assert(story, { seed: 20270301, numRuns: 12, endOnFailure: true });

  expect([...seen]).toEqual(
    expect.arrayContaining([
      'flagged',
      'received',
      'partially_received',
      'cancelled',
      'reversal delivery',
      'reversal vendorReturn',
      'reversal payment',
      'standing invoice',
    ]),
  );
});
