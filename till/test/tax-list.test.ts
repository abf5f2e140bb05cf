import { expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveBusiness } from '../src/business/business';
import { saveProduct } from '../src/catalog/products';
import { salesLogDocument } from '../src/reports/sales-log';
import { readTaxReport } from '../src/reports/tax-report';
import { editTax, mergeTaxes, viewTaxes } from '../src/tax/edit-taxes';
import { isReclaimQuestionOpen, readUsualRate } from '../src/tax/question';
import { changePercent, createRate, editRate } from '../src/tax/rates';
import { readRate } from '../src/tax/set-up';
import { listTaxes } from '../src/tax/taxes';
import { exportJob } from './support/exports';
import { realServer } from './support/server';

const { newShop } = realServer();
const march = { storeId: null, range: { from: '2027-03-01', to: '2027-03-31' }, by: 'month' };
const addRate = (owner, name, tax, more = {}) =>
  createRate(owner, {
    name,
    kind: 'standard',
    inclusive: true,
    parts: [{ name: tax, pct: 20_0000 }],
    ...more,
  });

test('two tablets that add VAT apart get one tax, which keeps its number', async () => {
  const { owner, addTablet, clock } = await newShop();
  const other = await addTablet();
  await addRate(owner, 'Standard', 'VAT');
  await editTax(owner, 'vat', { number: 'GB 123' });
  clock.now += 1000;
  await addRate(other, 'Fuel', 'V.A.T.');
  await syncAll(owner, other);
  expect(await viewTaxes(other)).toMatchObject([{ number: 'GB 123', rateNames: ['Standard', 'Fuel'] }]);
});

test('renaming a tax or a rate, and merging two taxes, splits no row', async () => {
  const { owner } = await newShop();
  const rateIds = [await addRate(owner, 'Standard', 'VAT'), await addRate(owner, 'Fuel', 'Value added')];
  const lines = [];
  for (const taxRateId of rateIds)
    lines.push({
      productId: await saveProduct(owner, { name: 'Any', sku: taxRateId, salePrice: 1200, taxRateId }),
    });
  await ringUp(owner, lines);

  await editRate(owner, rateIds[0], { name: 'Normal' });
  await editTax(owner, 'vat', { name: 'IVA' });
  await expect(editTax(owner, 'valueadded', { name: 'iva' })).rejects.toThrow('Merge them');
  await mergeTaxes(owner, 'valueadded', 'vat');
  // The form of a new percentage starts from the one in force.
  await changePercent(owner, {
    rateId: rateIds[0],
    parts: (await readRate(owner, rateIds[0])).history[0].parts,
  });
  await ringUp(owner, lines);

  expect(await listTaxes(owner)).toMatchObject([{ name: 'IVA' }]);
  expect(await readTaxReport(owner, march)).toMatchObject({
    balances: [{ name: 'IVA', collected: 800 }],
    sales: [
      { rate: { name: 'Fuel' }, tax: { net: 400 } },
      { rate: { name: 'Normal' }, tax: { net: 400 } },
    ],
  });
});

test('a second rate starts like the default, and set-up asks once whether tax is reclaimed', async () => {
  const { owner } = await newShop();
  expect(await isReclaimQuestionOpen(owner)).toBe(false);
  await addRate(owner, 'Levy', 'Levy', { inclusive: false });
  await addRate(owner, 'Standard', 'VAT', { isDefault: true });
  expect(await readUsualRate(owner)).toEqual({ inclusive: true, taxName: 'VAT' });
  expect(await isReclaimQuestionOpen(owner)).toBe(true);
  await saveBusiness(owner, { reclaimsTax: true });
  expect(await isReclaimQuestionOpen(owner)).toBe(false);
});

test('the sales log shows the tax that an exemption took off an included price', async () => {
  const { owner } = await newShop();
  await addRate(owner, 'VAT', 'VAT', { isDefault: true });
  const productId = await saveProduct(owner, { name: 'Mug', sku: 'MUG', salePrice: 1299 });
  await ringUp(owner, [{ productId, qty: 2000 }], { exemption: 'Embassy' });
  const [{ columns, rows }] = (await salesLogDocument(owner, march, exportJob())).tables;
  const cell = (label) => rows[0][columns.findIndex((column) => column.label === label)];
  expect(['Price', 'Tax exempted', 'Discount', 'Total'].map(cell)).toEqual([1299, 433, 0, 2165]);
});
