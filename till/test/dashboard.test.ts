import { compareText, groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { addDays, DAY_LENGTH } from '@point-sale/core/time/days';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { saveUser } from '../src/access/users';
import { saveStore } from '../src/business/stores';
import { saveProduct } from '../src/catalog/products';
import { insertRows } from '../src/database/bulk';
import { shortenIds } from '../src/log/short-ids';
import { reportsTables } from '../src/reports/tables';
import { expensesDocument } from '../src/expenses/expenses-document';
import { toXlsx } from '../src/exports/xlsx';
import { readDashboard } from '../src/reports/dashboard';
import { salesLogDocument } from '../src/reports/sales-log';
import { readDrawerTotals } from '../src/reports/takings';
import { readTaxReport } from '../src/reports/tax-report';
import { readTopProducts } from '../src/reports/top-products';
import { refundSale, voidSale } from '../src/sales/undo';
import { exportJob, sheetsOf } from './support/exports';
import { realServer } from './support/server';

const { newShop } = realServer();
const range = { from: '2027-03-01', to: '2027-03-01' };
const everywhere = { storeId: null, range };
const tea = { name: 'Tea', sku: 'TEA', salePrice: 1000, unitCost: 60000 };

const hire = async (owner, role) => ({
  ...owner,
  userId: await saveUser(owner, { displayName: role, role, storeIds: [owner.storeId], active: true }),
});

describe('the dashboard', () => {
  test('counts a refund on its own day against the sale’s cashier, and leaves voids out', async () => {
    const { owner, clock } = await newShop();
    const cashier = await hire(owner, 'cashier');
    const productId = await saveProduct(owner, tea);
    const saleId = await ringUp(cashier, [{ productId, qty: 3000 }]);
    await ringUp(cashier, [{ productId }], { method: 'card' });
    await voidSale(owner, await ringUp(cashier, [{ productId }]));
    clock.now += DAY_LENGTH;
    await refundSale(owner, {
      id: 'refund',
      saleId,
      lines: [{ line: 0, qty: 1000 }],
      method: 'cash',
      reason: '',
    });

    expect(await readDashboard(owner, everywhere)).toMatchObject({
      revenue: 4000,
      grossProfit: 1600,
      margin: 400000,
    });
    const both = { storeId: null, range: { ...range, to: '2027-03-02' } };
    const { cashiers, trend } = await readDashboard(owner, both);
    expect(cashiers).toMatchObject([
      { name: 'cashier', saleCount: 2, revenue: 3000, averageTicket: 2000, voidCount: 1 },
    ]);
    expect(trend.points.map(({ revenue }) => revenue)).toEqual([0, 0, 0, 0, 0, 4000, -1000]);
    expect(await readTopProducts(owner, both)).toMatchObject([{ name: 'Tea', revenue: 3000, qty: 3000 }]);
  });

  test('shows each user only the stores and figures that are theirs', async () => {
    const { owner } = await newShop();
    const [manager, cashier] = [await hire(owner, 'manager'), await hire(owner, 'cashier')];
    const store = { name: 'North', code: 'N', timeZone: 'UTC', defaultRateId: null, active: true };
    const north = { ...owner, storeId: await saveStore(owner, store) };
    const productId = await saveProduct(owner, tea);
    await ringUp(owner, [{ productId }]);
    await ringUp(cashier, [{ productId, qty: 2000 }]);
    await ringUp(north, [{ productId: await saveProduct(north, tea), qty: 4000 }]);

    expect((await readDashboard(owner, everywhere)).revenue).toBe(7000);
    expect((await readTopProducts(owner, everywhere)).map(({ revenue }) => revenue)).toEqual([7000]);
    expect((await readDashboard(manager, everywhere)).revenue).toBe(3000);
    const forbidden = { code: 'forbidden' };
    await expect(readDashboard(manager, { range, storeId: north.storeId })).rejects.toMatchObject(forbidden);
    await expect(readTaxReport(cashier, { ...everywhere, by: 'day' })).rejects.toMatchObject(forbidden);
    const drawer = await readDrawerTotals(cashier, { range, cashierId: owner.userId });
    expect(drawer.revenue).toBe(2000);
    expect(drawer).not.toHaveProperty('cost');
  });

  test.each([
    ['2027-03-02', '2027-03-01'],
    ['2027-02-30', '2027-03-01'],
  ])('refuses the range %s to %s', async (from, to) => {
    const { owner } = await newShop();
    await expect(readDashboard(owner, { storeId: null, range: { from, to } })).rejects.toMatchObject({
      code: 'invalid',
    });
  });
});

test('an empty range has no margin, and its exports have only headers', async () => {
  const { owner } = await newShop();
  expect(await readDashboard(owner, everywhere)).toMatchObject({ revenue: 0, margin: null, cashiers: [] });
  const job = exportJob();
  for (const build of [salesLogDocument, expensesDocument]) {
    const document = await build(owner, everywhere, job);
    expect(sheetsOf(await toXlsx(document, job))[document.tables[0].title]).toEqual([]);
  }
});

test('a sales log too long for a PDF is refused before it is read, and fits a workbook', async () => {
  const { owner } = await newShop();
  const productId = await saveProduct(owner, tea);
  for (let sale = 0; sale < 101; sale++) await ringUp(owner, Array(50).fill({ productId }));
  const stages = [];
  const job = exportJob('pdf', 'USD', { onProgress: (stage) => stages.push(stage) });
  await expect(salesLogDocument(owner, everywhere, job)).rejects.toThrow(
    /5050 rows.*shorter range, or Excel/,
  );
  expect(stages).toEqual([]);
  expect((await salesLogDocument(owner, everywhere, exportJob())).tables[0].rows).toHaveLength(5050);
});

test.each([
  ['a few products sell most', 4],
  ['all sell alike', 1],
])('the top ten is exact for any range when %s', async (_, skew) => {
  const { owner } = await newShop();
  const { storeId, till } = owner;
  const PRODUCTS = 2500;
  const dayOf = (offset) => addDays('2027-01-20', offset);
  const lines = fc
    .sample(fc.noBias(fc.tuple(fc.nat(PRODUCTS - 1), fc.nat(79), fc.nat(9))), { seed: 6, numRuns: 40000 })
    .map(([pick, offset, luck]) => ({
      productId: `p${Math.floor(PRODUCTS * (pick / PRODUCTS) ** skew)}`,
      day: dayOf(offset),
      sold: luck === 0 ? 0 : 100 + luck,
      refunded: luck === 0 ? 100 : 0,
    }));
  const blank = {
    storeId,
    archived: 0,
    sortName: '',
    skuKey: '',
    searchText: '',
    reorderLevel: 0,
    data: '{}',
  };
  await insertRows(
    till.db,
    'products',
    Array.from({ length: PRODUCTS }, (_, index) => ({ ...blank, id: `p${index}` })),
  );
  const totals = lines.flatMap(({ day, ...line }) =>
    [day, day.slice(0, 7)].map((period) => ({ ...line, storeId, period, qty: 0, sources: 1 })),
  );
  const shape = reportsTables.productSales;
  const storedAs = await shortenIds(till.db, [{ shape, rows: totals }]);
  await insertRows(
    till.db,
    'productSales',
    totals,
    'do update set sold = sold + excluded.sold, refunded = refunded + excluded.refunded',
    { storedAs: storedAs(shape) },
  );

  for (const [first, last] of [
    [0, 79],
    [12, 39],
    [5, 50],
    [38, 44],
    [20, 20],
    [200, 210],
  ]) {
    const [from, to] = [dayOf(first), dayOf(last)];
    const inRange = lines.filter(({ day }) => day >= from && day <= to);
    const expected = [...groupBy(inRange, ({ productId }) => productId)]
      .map(([productId, group]) => ({
        productId,
        revenue: sumBy(group, ({ sold, refunded }) => sold - refunded),
      }))
      .sort((a, b) => b.revenue - a.revenue || compareText(a.productId, b.productId));
    expect(await readTopProducts(owner, { storeId, range: { from, to } })).toMatchObject(
      expected.slice(0, 10),
    );
  }
});
