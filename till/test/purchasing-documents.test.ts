import { numberFormats } from '@point-sale/core/money/formats';
import { expect, test } from 'vitest';
import { orderDocument } from '../src/purchasing/order-document';
import { ageingDocument, statementDocument } from '../src/purchasing/vendor-documents';
import { saveVendor } from '../src/purchasing/vendors';
import { createRate } from '../src/tax/rates';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();
const job = { format: 'pdf', t: (template) => template, formats: numberFormats('USD', 'en-US') };

test('an order’s amounts are packs times cost, with the tax and total beneath them', async () => {
  const { owner, line, order } = await withVendor(await newShop());
  const rateId = await createRate(owner, {
    name: 'VAT',
    kind: 'standard',
    inclusive: false,
    parts: [{ name: 'VAT', pct: 200000 }],
  });
  const id = await order({ lines: [{ ...line, packSize: 6000, rateId }], note: 'Back door' });
  expect(await orderDocument(owner, id, job)).toMatchObject({
    title: 'Purchase order',
    notes: ['Back door'],
    tables: [
      {
        rows: [['Green tea', 'TEA', 10000, 6000, 25000, 'VAT', 2500]],
        footer: [
          [null, null, null, null, null, 'Without tax', 2500],
          [null, null, null, null, null, 'VAT', 500],
          [null, null, null, null, null, 'Total', 3000],
        ],
      },
    ],
  });
});

test('a statement brings forward what came before its range', async () => {
  const { owner, vendorId, enter } = await withVendor(await newShop());
  await enter('opening', 1000, { day: '2027-01-10' });
  await enter('payment', 400, { day: '2027-02-10', method: 'cash', reference: 'Slip 4' });
  await enter('charge', 50);
  const { tables } = await statementDocument(
    owner,
    { vendorId, range: { from: '2027-02-01', to: '2027-02-28' } },
    job,
  );
  expect([...tables[0].rows, ...tables[0].footer]).toEqual([
    ['2027-02-01', 'Brought forward', null, null, null, null, 1000],
    ['2027-02-10', 'Payment', 'Slip 4', '', null, 400, 600],
    ['2027-02-28', 'Owed', null, null, null, null, 600],
  ]);
});

test('the ageing of all vendors adds up across and down', async () => {
  const { owner, enter } = await withVendor(await newShop());
  await enter('opening', 1000, { day: '2027-01-10' });
  await saveVendor(owner, { name: 'Dairy', opening: { amount: -300 } });
  await saveVendor(owner, { name: 'Settled' });
  const [{ rows, footer }] = (await ageingDocument(owner, job)).tables;
  expect(rows).toHaveLength(2);
  expect(footer).toEqual([['Total', null, 0, 1000, 0, 0, 0, -300, 700]]);
});
