import { sum, sumBy } from '@point-sale/core/money/arithmetic';
import { priceCart } from '@point-sale/core/sales/pricing';
import { paymentMethods } from '@point-sale/core/sales/schemas';
import { cashStepFor, dueBy } from '@point-sale/core/sales/settlement';
import { summarizeTax } from '@point-sale/core/tax/summary';
import { MINUTE } from '@point-sale/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fillCart } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveStoreSettings } from '../src/business/stores';
import { saveProduct } from '../src/catalog/products';
import { toXlsx } from '../src/exports/xlsx';
import { readDashboard } from '../src/reports/dashboard';
import { salesLogDocument } from '../src/reports/sales-log';
import { listTaxDocuments } from '../src/reports/tax-documents';
import { readTaxReport } from '../src/reports/tax-report';
import { readTopProducts } from '../src/reports/top-products';
import { readSale } from '../src/sales/history';
import { sell } from '../src/sales/sell';
import { refundSale, voidSale } from '../src/sales/undo';
import { changePercent, createRate } from '../src/tax/rates';
import { exportJob, sheetsOf } from './support/exports';
import { realServer } from './support/server';

const { newShop } = realServer({ instant: true });

// New York's clocks go forward at 02:00 on 14 March 2027. Trade starts at 21:00 the evening before.
const START = Date.parse('2027-03-14T02:00:00Z');
const MIDNIGHTS = ['2027-03-14T05:00Z', '2027-03-15T04:00Z', '2027-03-16T04:00Z'].map(Date.parse);
const DAYS = ['2027-03-13', '2027-03-14', '2027-03-15', '2027-03-16'];
const dayAt = (instant) => DAYS[MIDNIGHTS.filter((midnight) => midnight <= instant).length];

const part = (name, pct) => ({ name, pct });
const RATES = [
  { name: 'GST + QST', kind: 'standard', inclusive: false, parts: [part('GST', 50000), part('QST', 99750)] },
  { name: 'VAT', kind: 'standard', inclusive: true, parts: [part('VAT', 200000)] },
  { name: 'Food', kind: 'zero', inclusive: true, parts: [part('Food', 0)] },
  { name: 'Stamps', kind: 'exempt', inclusive: false, parts: [part('Stamps', 0)] },
];

const discount = fc.option(
  fc.oneof(fc.record({ percent: fc.nat(500000) }), fc.record({ amount: fc.nat(300) })),
  { freq: 2 },
);
const method = fc.constantFrom(...paymentMethods);
const step = fc.record({
  wait: fc.integer({ min: 1, max: 90 }),
  tablet: fc.nat(1),
  lines: fc.uniqueArray(fc.record({ product: fc.nat(4), qty: fc.integer({ min: 1, max: 5000 }), discount }), {
    minLength: 1,
    selector: ({ product }) => product,
  }),
  discount,
  exemption: fc.constantFrom(null, null, null, null, 'Resale 12', 'Charity'),
  methods: fc.tuple(fc.constantFrom('card', 'wallet', 'other'), method),
  firstShare: fc.nat(99),
  then: fc.constantFrom('nothing', 'refund', 'refund', 'void'),
  earlier: fc.nat(),
  refundShare: fc.integer({ min: 1, max: 100 }),
});
const story = fc.record({
  cashStep: fc.constantFrom(0, 5, 100),
  prices: fc.array(fc.integer({ min: 1, max: 99999 }), { minLength: 5, maxLength: 5 }),
  steps: fc.array(step, { minLength: 36, maxLength: 44 }),
});

async function ringUpSplit(operator, products, cashStep, step) {
  const wanted = step.lines.map(({ product, ...line }) => ({ ...line, productId: products[product] }));
  const cart = await fillCart(operator, wanted, { discount: step.discount, exemption: step.exemption });
  const { total } = priceCart(cart);
  const first = Math.floor((total * step.firstShare) / 100);
  const tenders = [
    ...(first > 0 ? [{ method: step.methods[0], amount: first }] : []),
    ...(total > 0
      ? [
          {
            method: step.methods[1],
            amount: dueBy(step.methods[1], total - first, cashStepFor(total, cashStep)),
          },
        ]
      : []),
  ];
  return (await sell(operator, cart, tenders)).sale.id;
}

async function undoIfAllowed(operator, saleId, now, { then, refundShare, methods }) {
  const { sale, status, refundedQty } = await readSale(operator, saleId);
  if (then === 'void' && status === 'completed' && dayAt(sale.at) === dayAt(now))
    await voidSale(operator, saleId);
  if (then !== 'refund' || status === 'voided' || status === 'refunded') return;
  const lines = sale.data.lines
    .map(({ qty }, line) => ({ line, qty: Math.ceil(((qty - refundedQty[line]) * refundShare) / 100) }))
    .filter(({ qty }) => qty > 0);
  await refundSale(operator, { id: operator.till.newId(), saleId, lines, method: methods[1], reason: '' });
}

/** Two tablets trade offline, then sync. Returns every sale's history. */
async function trade(currency, { cashStep, prices, steps }) {
  const { owner, addTablet, clock } = await newShop({ currency, timeZone: 'America/New_York' });
  await saveStoreSettings(owner, { cashStep });
  const rateIds = [];
  for (const rate of RATES) rateIds.push(await createRate(owner, rate));
  await changePercent(owner, { rateId: rateIds[1], parts: [part('VAT', 175000)], from: DAYS[2] });
  const products = [];
  for (const [index, salePrice] of prices.entries()) {
    const product = { name: `Item ${index}`, sku: `S${index}`, salePrice, unitCost: 1234 * (index + 1) };
    products.push(await saveProduct(owner, { ...product, taxRateId: rateIds[index] ?? null }));
  }
  await syncAll(owner);
  const tablets = [owner, await addTablet()];
  const sold = [[], []];
  clock.now = START;
  for (const step of steps) {
    const [operator, own] = [tablets[step.tablet], sold[step.tablet]];
    clock.now += step.wait * MINUTE;
    own.push(await ringUpSplit(operator, products, cashStep, step));
    await undoIfAllowed(operator, own[step.earlier % own.length], clock.now, step);
  }
  await syncAll(...tablets);
  return { tablets, histories: await Promise.all(sold.flat().map((id) => readSale(owner, id))) };
}

/** What the stored receipts come to, each dated by the wall clock and not by its own stamp. */
function addUpReceipts(histories, { from, to }) {
  const inRange = ({ at }) => dayAt(at) >= from && dayAt(at) <= to;
  const receipts = histories
    .filter(({ voided }) => !voided)
    .flatMap(({ sale, refunds }) => [
      { ...sale, sign: 1 },
      ...refunds.map((refund) => ({ ...refund, sign: -1 })),
    ])
    .filter(inRange);
  const net = (valueOf) => sumBy(receipts, ({ sign, data }) => sign * valueOf(data));
  const paidBy = (data, method) =>
    sumBy(data.payments, (payment) => (payment.method === method ? payment.amount : 0));
  const printedParts = (data) => summarizeTax(data.lines).flatMap(({ parts }) => parts);
  return {
    revenue: net((data) => data.total + data.rounding),
    rounding: net((data) => data.rounding),
    tax: net((data) => data.taxTotal),
    cost: net((data) => sumBy(data.lines, ({ cost }) => cost)),
    byMethod: paymentMethods.map((method) => ({ method, amount: net((data) => paidBy(data, method)) })),
    taxNamed: (name) =>
      net((data) => sumBy(printedParts(data), (part) => (part.name === name ? part.tax : 0))),
    revenueOf: (id) => net((data) => sumBy(data.lines, (line) => (line.productId === id ? line.total : 0))),
    lineCount: sumBy(histories, ({ sale }) => (inRange(sale) ? sale.data.lines.length : 0)),
    voidCount: histories.filter(({ sale, voided }) => voided && inRange(sale)).length,
  };
}

async function expectAgreement(operator, currency, histories, range) {
  const scope = { storeId: null, range };
  const { taxNamed, revenueOf, ...receipts } = addUpReceipts(histories, range);

  const dashboard = await readDashboard(operator, scope);
  expect(dashboard).toMatchObject(receipts);
  expect(sumBy(dashboard.byMethod, ({ amount }) => amount)).toBe(receipts.revenue);
  expect(sumBy(dashboard.cashiers, ({ revenue }) => revenue)).toBe(receipts.revenue);
  expect(sumBy(dashboard.trend.points, (point) => (point.inRange ? point.revenue : 0))).toBe(
    receipts.revenue,
  );
  for (const { productId, revenue } of await readTopProducts(operator, scope))
    expect(revenue).toBe(revenueOf(productId));

  const report = await readTaxReport(operator, { ...scope, by: 'day' });
  expect(report).toMatchObject({ revenue: receipts.revenue, collected: receipts.tax });
  expect(sumBy(report.periods, ({ collected }) => collected)).toBe(receipts.tax);
  for (const { name, collected } of report.balances) expect(collected).toBe(taxNamed(name));
  for (const { classKey, base, tax } of report.sales) {
    const figure = { sources: ['sale', 'refund'], classKey };
    const behind = await listTaxDocuments(operator, scope, { figure, limit: 1000 });
    expect([sumBy(behind, (one) => one.base), sumBy(behind, (one) => one.tax)]).toEqual([base.net, tax.net]);
  }

  const job = exportJob('xlsx', currency);
  const sheets = sheetsOf(await toXlsx(await salesLogDocument(operator, scope, job), job));
  const minor = (cell = 0) => Math.round(cell * 10 ** job.formats.digits);
  const column = (label) =>
    sum([...sheets['Sale lines'], ...sheets['Refunds and rounding']].map((row) => minor(row[label])));
  expect(sheets['Sale lines']).toHaveLength(receipts.lineCount);
  expect(['Total', 'Tax', 'Cost'].map(column)).toEqual([receipts.revenue, receipts.tax, receipts.cost]);
  expect(column('Without tax')).toBe(report.base.net);
  expect(minor(sheets.Summary.at(-1).Amount)).toBe(dashboard.grossProfit);
}

test.each([
  ['JPY', 1],
  ['USD', 2],
  ['KWD', 3],
])('dashboard, sales log, tax report and receipts agree to the minor unit in %s', (currency, seed) =>
  fc.assert(
    fc.asyncProperty(story, async (steps) => {
      const { tablets, histories } = await trade(currency, steps);
      const ranges = [
        ...DAYS.slice(0, 3).map((day) => ({ from: day, to: day })),
        { from: '2027-01-01', to: '2027-12-31' },
      ];
      for (const tablet of tablets) {
        for (const range of ranges) await expectAgreement(tablet, currency, histories, range);
      }
    }),
    { seed, numRuns: 5, endOnFailure: true },
  ),
);
