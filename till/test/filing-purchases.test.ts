import { expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { checkEveryCentTraced } from '../../tools/harness/tax-returns';
import { countDoubtfulPurchases } from '../src/filing/doubtful-purchases';
import { fileReturn } from '../src/filing/file';
import { enterInvoice } from '../src/purchasing/invoices';
import { receiveDelivery } from '../src/purchasing/receiving';
import { saveVendor } from '../src/purchasing/vendors';
import { inQuebec, sheetsOfReturn } from './support/filing';
import { realServer } from './support/server';

const { newShop } = realServer();
const through = '2027-03-31';

/** `receive` takes in mugs that cost 100.00 before tax. */
async function buyingMugs() {
  const shop = await inQuebec(await newShop({ currency: 'CAD' }));
  const vendorId = await saveVendor(shop.owner, { name: 'Pottery', taxNumber: 'RT 0001' });
  await syncAll(shop.owner, shop.other);
  const lines = [{ productId: shop.productId, packs: 2000, packSize: 1000, packCost: 50_0000 }];
  return { ...shop, receive: (tablet, id) => receiveDelivery(tablet, { id, vendorId, lines }) };
}

test('an invoice for a filed delivery is in the next register, which takes the delivery back', async () => {
  const { owner, receive, moveTo } = await buyingMugs();
  await receive(owner, 'delivery');
  moveTo('2027-04-02');
  await fileReturn(owner, { through });
  const discount = { percent: 10_0000 };
  await enterInvoice(owner, { id: 'invoice', number: 'P-77', deliveryIds: ['delivery'], discount });

  const sheets = await sheetsOfReturn(owner, {});
  expect(sheets['Purchase register']).toEqual([
    [
      '2027-03-01',
      'Delivery (adjustment)',
      expect.any(String),
      'Pottery',
      'RT 0001',
      null,
      -10000,
      -500,
      -998,
    ],
    ['2027-04-02', 'Invoice', null, 'Pottery', 'RT 0001', 'P-77', 9000, 450, 898],
    ['Total', null, null, null, null, null, -1000, -50, -100],
  ]);
  expect(sheets['Payable by tax'].map(([name, , paid]) => [name, paid])).toEqual([
    ['GST', -50],
    ['QST', -100],
    ['Total', -150],
  ]);
  await checkEveryCentTraced(owner);
});

test('the list before filing counts deliveries with no invoice, and likely duplicates, up to its last day', async () => {
  const { owner, other, receive } = await buyingMugs();
  await receive(owner, 'here');
  await receive(other, 'there');
  await syncAll(other, owner);
  expect(await countDoubtfulPurchases(owner, through)).toMatchObject({
    awaitingInvoice: [{ name: 'Main', count: 2 }],
    duplicates: 1,
  });
  expect(await countDoubtfulPurchases(owner, '2027-02-28')).toEqual({ awaitingInvoice: [], duplicates: 0 });
});
