import { listAwaitingInvoice } from '@point-sale/till/purchasing/awaiting';
import { enterInvoice } from '@point-sale/till/purchasing/invoices';
import { readStatement } from '@point-sale/till/purchasing/statement';
import { assignTax, readPurchaseRegister } from '@point-sale/till/purchasing/tax-paid';
import { listVendors } from '@point-sale/till/purchasing/vendors';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { listRates } from '@point-sale/till/tax/rates';
import { expect, test } from 'vitest';
import { syncAll } from '../harness/shop';
import { serveReleased, shop } from './support/released-shop';

const openUpgraded = async () => (await serveReleased('server')).addTablet();

test('tax that release 0.1.0 stated with no rate can be given one, and keeps its sum', async () => {
  const owner = await openUpgraded();
  const register = () => readPurchaseRegister(owner.till.db, [owner.storeId], shop.range);
  const isStated = ({ rates }) => rates.some(({ rate, taxes }) => !rate && taxes.length > 0);
  const taxIn = (documents) =>
    documents.flatMap(({ rates }) => rates.flatMap(({ taxes }) => taxes)).reduce((a, b) => a + b);
  const before = await register();
  const rate = (await listRates(owner)).find(({ parts }) => parts[0].pct > 0);
  expect(before.filter(isStated).map(({ type }) => type)).toEqual(
    expect.arrayContaining(['delivery', 'creditNote']),
  );

  for (const { id } of before.filter(isStated)) await assignTax(owner, { targetId: id, rateId: rate.id });
  await syncAll(owner);
  expect(await listUnsynced(owner, 'failed')).toEqual([]);
  expect((await register()).filter(isStated)).toEqual([]);
  expect(taxIn(await register())).toBe(taxIn(before));
});

test('a delivery that noted its invoice’s total awaits none, and a real one replaces it with its difference', async () => {
  const owner = await openUpgraded();
  const { vendors } = await listVendors(owner);
  const ledger = async () =>
    (await Promise.all(vendors.map(({ id }) => readStatement(owner, id)))).flatMap(({ lines }) => lines);
  const { id, storeId } = (await ledger()).find(
    ({ type, state }) => type === 'invoiceDifference' && state === 'standing',
  );
  expect(
    (await listAwaitingInvoice(owner, { storeIds: [storeId] })).map((delivery) => delivery.id),
  ).not.toContain(id);

  await enterInvoice(owner, { id: 'real', number: 'R-1', deliveryIds: [id], total: 9999 });
  await syncAll(owner);
  expect((await ledger()).filter((line) => [id, 'real'].includes(line.id))).toMatchObject([
    { type: 'invoice', amount: 9999 },
  ]);
});
