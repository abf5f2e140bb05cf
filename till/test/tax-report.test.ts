import { DAY_LENGTH } from '@point-sale/core/time/days';
import { describe, expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveProduct } from '../src/catalog/products';
import { saveExpense } from '../src/expenses/expenses';
import { toXlsx } from '../src/exports/xlsx';
import { receiveDelivery } from '../src/purchasing/receiving';
import { saveVendor } from '../src/purchasing/vendors';
import { readGaps, refreshTablets } from '../src/reports/late-tablets';
import { listTaxDocuments } from '../src/reports/tax-documents';
import { readTaxReport } from '../src/reports/tax-report';
import { taxReportDocument } from '../src/reports/tax-report-document';
import { refundSale, voidSale } from '../src/sales/undo';
import { changePercent, createRate } from '../src/tax/rates';
import { exportJob, sheetsOf } from './support/exports';
import { realServer } from './support/server';

const { newShop } = realServer();
const march = { storeId: null, range: { from: '2027-03-01', to: '2027-03-31' }, by: 'month' };
const parts = (qst) => [
  { name: 'GST', pct: 50000 },
  { name: 'QST', pct: qst },
];

/** A month in Montréal: every kind of sale, a refund, a void, a delivery with freight, and two expenses. */
async function montreal() {
  const shop = await newShop({ currency: 'CAD', timeZone: 'America/Toronto' });
  const { owner } = shop;
  const rate = (name, kind, rateParts = [{ name, pct: 0 }]) =>
    createRate(owner, { name, kind, inclusive: false, parts: rateParts });
  const product = (name, salePrice, taxRateId) =>
    saveProduct(owner, { name, sku: name, salePrice, taxRateId });
  const rateId = await rate('GST + QST', 'standard', parts(99750));
  const mug = await product('Mug', 10000, rateId);
  const others = [
    await product('Bread', 400, await rate('Groceries', 'zero')),
    await product('Lesson', 3000, await rate('Teaching', 'exempt')),
    await product('Bag', 10, null),
  ];
  const saleId = await ringUp(owner, [
    { productId: mug, qty: 3000 },
    ...others.map((productId) => ({ productId })),
  ]);
  await refundSale(owner, {
    id: 'refund',
    saleId,
    lines: [{ line: 0, qty: 1000 }],
    method: 'cash',
    reason: '',
  });
  await ringUp(owner, [{ productId: mug }], { exemption: '=Certificate 7' });
  await voidSale(owner, await ringUp(owner, [{ productId: mug }]));

  await receiveDelivery(owner, {
    id: 'delivery',
    vendorId: await saveVendor(owner, { name: 'Pottery' }),
    lines: [{ productId: mug, packs: 2000, packSize: 1000, packCost: 200000, rateId }],
    freight: 1000,
  });
  const day = '2027-03-01';
  await saveExpense(owner, { id: 'ink', day, category: 'Office', amount: 2300, rateId });
  await saveExpense(owner, { id: 'wages', day, category: 'Wages', amount: 50000 });
  return { ...shop, rateId, mug, saleId };
}

describe('the tax report', () => {
  test('gives each line of a GST and QST return, in its workbook', async () => {
    const { owner } = await montreal();
    const job = exportJob('xlsx', 'CAD');
    const document = await taxReportDocument(owner, march, job);
    const sheets = sheetsOf(await toXlsx(document, job));
    const rows = (name) => sheets[name].map(Object.values);

    expect(document.fileName).toBe('tax-report_main_2027-03-01_2027-03-31');
    expect(rows('Taxed sales')).toEqual([
      ['GST + QST', 'GST', 0.05, 300, 100, 200, 15, 5, 10],
      ['GST + QST', 'QST', 0.09975, 300, 100, 200, 29.93, 9.98, 19.95],
      ['Total', 300, 100, 200, 44.93, 14.98, 29.95],
    ]);
    expect(rows('Sales with no tax')).toEqual([
      ['Zero-rated', 'Groceries', 4, 0, 4],
      ['Exempt goods', 'Teaching', 30, 0, 30],
      ['Untaxed', 'No rate', 0.1, 0, 0.1],
      ['Exempt sale', '=Certificate 7', 100, 0, 100],
      ['Total', 134.1, 0, 134.1],
    ]);
    expect(rows('Payable by tax')).toEqual([
      ['GST', 10, 3, 7],
      ['QST', 19.95, 5.99, 13.96],
      ['Total', 29.95, 8.99, 20.96],
    ]);
    expect(sheets.Summary.map(({ Amount }) => Amount)).toEqual([
      200, 134.1, 334.1, 29.95, 0, 364.05, 570, 8.99, 20.96,
    ]);
  });

  test('keeps a past month as it was after a new percentage and a refund', async () => {
    const { owner, clock, rateId, mug, saleId } = await montreal();
    const filed = await readTaxReport(owner, march);
    clock.now += 31 * DAY_LENGTH;
    await changePercent(owner, { rateId, parts: parts(100000) });
    await ringUp(owner, [{ productId: mug }]);
    await refundSale(owner, {
      id: 'late',
      saleId,
      lines: [{ line: 0, qty: 2000 }],
      method: 'card',
      reason: '',
    });

    expect(await readTaxReport(owner, march)).toEqual(filed);
    const { periods } = await readTaxReport(owner, {
      ...march,
      range: { from: '2027-03-01', to: '2027-04-15' },
    });
    expect(periods[1]).toMatchObject({
      range: { from: '2027-04-01', to: '2027-04-15' },
      sales: [{ tax: { net: 1500 } }, { tax: { sales: 0, net: -2995 } }],
      paid: 0,
    });
  });

  test('opens the sales and refunds behind a row, without the voided or the exempt', async () => {
    const { owner, saleId } = await montreal();
    const [{ classKey }] = (await readTaxReport(owner, march)).sales;
    const figure = { sources: ['sale', 'refund'], classKey };
    expect(await listTaxDocuments(owner, march, { figure, limit: 10 })).toMatchObject([
      { shownIn: saleId, kind: 'sale', base: 30000, tax: 4493 },
      { shownIn: saleId, kind: 'refund', base: -10000, tax: -1498 },
    ]);
    expect(await listTaxDocuments(owner, march, { figure, limit: 1 })).toHaveLength(1);
  });
});

test('a tablet is late until it has synced after the range, and that is remembered offline', async () => {
  const { owner, addTablet, clock } = await newShop();
  clock.now = Date.now();
  await syncAll(await addTablet(), owner);
  const today = new Date().toISOString().slice(0, 10);
  const gapsUntil = (to) => readGaps(owner, { storeId: null, range: { from: '2020-01-01', to } });
  expect(await gapsUntil(today)).toMatchObject({ unknown: true, open: true });

  await refreshTablets(owner.till);
  expect(await gapsUntil(today)).toEqual({ unknown: false, open: true, late: [], refused: [] });

  clock.now += 2 * DAY_LENGTH;
  owner.till.session = { ...owner.till.session, accessToken: 'expired', refreshToken: 'unknown' };
  await refreshTablets(owner.till);
  expect((await gapsUntil('2020-01-31')).late).toEqual([]);
  const { open, late } = await gapsUntil(today);
  expect(open).toBe(false);
  expect(late).toHaveLength(2);
  expect(late).toContainEqual({ letters: 'B', isThisOne: false, lastSyncDay: today });
});
