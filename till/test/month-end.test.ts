import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveBusiness } from '../src/business/business';
import { saveStore } from '../src/business/stores';
import { saveCategory } from '../src/catalog/categories';
import { saveProduct } from '../src/catalog/products';
import { saveExpense } from '../src/expenses/expenses';
import { profitDocument, readProfit } from '../src/reports/profit';
import { readStockValue, stockValueDocument } from '../src/reports/stock-value';
import { readTopProducts } from '../src/reports/top-products';
import { refundSale } from '../src/sales/undo';
import { adjustStock, countStock } from '../src/stock/adjust';
import { createRate } from '../src/tax/rates';
import { exportJob } from './support/exports';
import { realServer } from './support/server';
import { branch } from './support/staffed-shop';

const { newShop } = realServer();
const scope = { storeId: null, range: { from: '2027-03-01', to: '2027-03-01' } };
const add = (who, name, fields = {}) => saveProduct(who, { name, sku: name, salePrice: 1000, ...fields });

test('profit is after expenses, and after losses at the cost of their time', async () => {
  const { owner, clock, addTablet } = await newShop();
  const parts = [{ name: 'VAT', pct: 100_000 }];
  const rateId = await createRate(owner, {
    name: 'VAT',
    kind: 'standard',
    inclusive: false,
    parts,
    isDefault: true,
  });
  const productId = await add(owner, 'Tea', { unitCost: 60_000, openingStock: 50_000 });
  await syncAll(owner);
  const other = await addTablet();
  const adjust = (reason, units) => adjustStock(owner, { productId, reason, delta: units * 1000, note: '' });

  const saleId = await ringUp(owner, [{ productId, qty: 20_000 }]);
  await refundSale(owner, { id: 'r', saleId, lines: [{ line: 0, qty: 1000 }], writtenOff: true, reason: '' });
  await adjust('damage', -2);
  await adjust('theft', -3);
  await adjust('theft', 2);
  await adjust('return', 1);
  await ringUp(other, [{ productId }]);
  clock.now += MINUTE;
  await countStock(owner, { productId, counted: 25_000 });
  await countStock(owner, {
    productId: await add(owner, 'Never counted', { unitCost: 10_000 }),
    counted: 9000,
  });
  await saveProduct(owner, { id: productId, unitCost: 99_000 });
  await saveExpense(owner, { id: 'e', category: 'Power', amount: 1100, rateId });
  await syncAll(other, owner);
  clock.now += DAY_LENGTH;
  await adjust('damage', -1);

  expect(await readProfit(owner, scope)).toMatchObject({
    ...{
      revenue: 22_000,
      tax: 2000,
      cost: 12_000,
      grossProfit: 8000,
      expenses: 1000,
      lost: 3600,
      profit: 3400,
    },
    losses: [
      { reason: 'damage', value: 1800, products: [{ name: 'Tea', qty: 3000 }] },
      { reason: 'theft', value: 600 },
      { reason: 'count', value: 1200, products: [{ name: 'Tea', qty: 2000 }] },
    ],
  });
  const { tables } = await profitDocument(owner, scope, exportJob());
  expect([tables[0].footer[0][1], tables[2].footer[0].at(-1)]).toEqual([3400, 3600]);
  await saveBusiness(owner, { reclaimsTax: false });
  expect((await readProfit(owner, scope)).expenses).toBe(1100);
});

test('stock is valued by category, at cost and at shelf prices', async () => {
  const { owner } = await newShop();
  const categoryId = await saveCategory(owner, { name: 'Deli' });
  await add(owner, 'Ham', { categoryId, unit: 'kg', unitCost: 73_333, openingStock: 2375 });
  await add(owner, 'Tea', { unitCost: 60_000, openingStock: 2000 });
  await add(owner, 'Gift', { openingStock: 1000 });
  await ringUp(owner, [{ productId: await add(owner, 'Oversold', { unitCost: 10_000 }) }]);
  expect(await readStockValue(owner, null)).toMatchObject({
    ...{ atCost: 2942, atPrice: 5375, withoutCost: 1, negative: 1 },
    categories: [
      { category: 'Deli', atCost: 1742 },
      { category: null, count: 2, atCost: 1200 },
    ],
  });
  const { tables } = await stockValueDocument(owner, null, exportJob());
  expect(tables[1].rows[1]).toEqual(['Ham', 'Ham', 'Main', 'Deli', 2375, 'kg', 73_333, 1742, 2375]);
});

test('the top ten of all stores lists a product once, even one that leads in neither', async () => {
  const { owner } = await newShop();
  const stores = [owner, { ...owner, storeId: await saveStore(owner, branch) }];
  for (const [index, who] of stores.entries()) {
    const ids = [
      await add(who, ['Cola', 'Cola can'][index], {
        barcode: ['04703817', '047100000387'][index],
        salePrice: 900,
      }),
      await add(who, 'Bananas', { sku: `B${index}`, barcode: index ? '4011' : null, salePrice: 800 }),
    ];
    for (let n = 0; n < 17; n++) ids.push(await add(who, `Local ${index} ${n}`, { sku: `L${n}` }));
    await ringUp(
      who,
      ids.map((productId) => ({ productId })),
    );
  }
  expect((await readTopProducts(owner, scope)).slice(0, 3)).toMatchObject([
    { name: expect.stringMatching(/^Cola/), revenue: 1800, qty: 2000 },
    { name: 'Bananas', revenue: 1600 },
    { revenue: 1000 },
  ]);
});
