import { fromStored } from '@point-sale/core/log/stored';
import { numberFormats } from '@point-sale/core/money/formats';
import { ledgerEntries } from '@point-sale/core/purchasing/ledger';
import { describe, expect, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { signInTablet, syncAll } from '../../tools/harness/shop';
import { giveSignIn } from '../src/access/accounts';
import { saveUser } from '../src/access/users';
import { saveStore } from '../src/business/stores';
import { rebuildCaches } from '../src/log/rebuild';
import { listAwaitingCredit, listAwaitingInvoice } from '../src/purchasing/awaiting';
import { listBills, payBills, paymentsFor, readSettlements } from '../src/purchasing/bills';
import { previewInvoice, viewInvoice } from '../src/purchasing/invoice-queries';
import { listOrders, viewPurchase } from '../src/purchasing/order-queries';
import { readChangesAround } from '../src/purchasing/purchases';
import { receiveDelivery } from '../src/purchasing/receiving';
import { remittanceDocument } from '../src/purchasing/remittance';
import { readStatement } from '../src/purchasing/statement';
import { findShortOfStock, returnToVendor, reverseDocument } from '../src/purchasing/undo';
import { readVendor, saveVendor } from '../src/purchasing/vendors';
import { readTaxReport } from '../src/reports/tax-report';
import { countStock } from '../src/stock/adjust';
import { listUnsynced } from '../src/syncing/unsynced';
import { createRate } from '../src/tax/rates';
import { withVendor } from './support/buying';
import { realServer } from './support/server';
import { branch } from './support/staffed-shop';

const { newShop, url } = realServer();
const year = { from: '2027-01-01', to: '2027-12-31' };

/** `deliver()` receives 10 at 2.50, plus 20% VAT, on an order of its own. */
async function newBuyer() {
  const shop = await withVendor(await newShop());
  const { owner, clock, line, order, receive } = shop;
  const rateId = await createRate(owner, {
    name: 'VAT',
    kind: 'standard',
    inclusive: false,
    parts: [{ name: 'VAT', pct: 200_000 }],
  });
  return {
    ...shop,
    rateId,
    async deliver(details = {}) {
      clock.now += 60_000;
      return receive(await order({ lines: [{ ...line, rateId }] }), 10_000, details);
    },
    sendBack: (deliveryId, looseUnits) =>
      returnToVendor(owner, { id: owner.till.newId(), deliveryId, lines: [{ line: 0, looseUnits }] }),
    taxPaid: async () => (await readTaxReport(owner, { storeId: null, range: year, by: 'month' })).paid,
  };
}

describe('an invoice', () => {
  test('that is paid now is paid today, less what was paid for its deliveries', async () => {
    const { owner, clock, vendorId, deliver, invoice, balance } = await newBuyer();
    await deliver();
    const deliveryIds = [await deliver({ paidBy: 'cash' }), await deliver()];
    clock.now = Date.parse('2027-03-20T10:00:00Z');
    await invoice(deliveryIds, { day: '2027-03-02', freight: 100, paidBy: 'card' });

    const { lines } = await readStatement(owner, vendorId);
    expect(lines.at(-1)).toMatchObject({ type: 'payment', day: '2027-03-20', amount: -3100 });
    await invoice([await deliver({ paidBy: 'cash' })], { number: 'HA-2', paidBy: 'cash' });
    expect(await balance()).toBe(3000);
  });

  test('previews the costs that it moves, and those of products that are to get a new price', async () => {
    const { owner, line, deliver, invoice } = await newBuyer();
    const { productId } = line;
    const deliveryId = await deliver();
    const costs = async (typed) =>
      (await previewInvoice(owner, { number: 'HA-1', deliveryIds: [deliveryId], ...typed })).products;
    const dearer = { lines: [{ deliveryId, line: 0, packCost: 30_000 }] };

    expect(await costs({})).toEqual([]);
    expect(await costs(dearer)).toMatchObject([{ productId, cost: { before: 25_000, after: 30_000 } }]);
    expect(await costs({ freight: 100 })).toMatchObject([{ cost: { before: 25_000, after: 26_000 } }]);
    expect(await costs({ prices: { [productId]: 500 } })).toMatchObject([{ cost: { after: 25_000 } }]);
    const replacesId = await invoice([deliveryId], dearer);
    expect(await costs({ replacesId })).toMatchObject([{ cost: { before: 30_000, after: 25_000 } }]);
  });

  test('that shares a delivery with another tablet’s is refused whole', async () => {
    const { owner, addTablet, deliver, invoice, balance } = await newBuyer();
    const [first, second] = [await deliver(), await deliver()];
    await syncAll(owner);
    const other = await addTablet();
    await invoice([first], { freight: 100 });
    await invoice([first, second], { number: 'HA-2', freight: 900 }, other);
    await syncAll(owner, other);

    expect(await listUnsynced(other, 'failed')).toMatchObject([{ title: 'HA-2', counts: false }]);
    for (const tablet of [owner, other]) {
      expect(await balance(tablet)).toBe(6100);
      expect(await listAwaitingInvoice(tablet)).toMatchObject([{ id: second }]);
    }
  });

  test('stands if its correction is refused, and blocks a reversal that comes second', async () => {
    const { owner, addTablet, deliver, invoice, balance } = await newBuyer();
    const [first, second, third] = [await deliver(), await deliver(), await deliver()];
    const replacesId = await invoice([first], { freight: 100 });
    await syncAll(owner);
    const other = await addTablet();
    await reverseDocument(owner, { targetId: second, reason: 'Never came' });
    await invoice([third], { number: 'HA-3' });
    await invoice([first, second], { replacesId }, other);
    await reverseDocument(other, { targetId: third, reason: 'Never came' });
    await syncAll(owner, other);

    expect(await listUnsynced(other, 'failed')).toMatchObject([{ kind: 'invoice' }, { kind: 'reversal' }]);
    expect([await balance(), await balance(other)]).toEqual([6100, 6100]);
  });

  test('is corrected from what was typed, and both stay in the timeline', async () => {
    const { owner, rateId, deliver, invoice, balance } = await newBuyer();
    const [first, second] = [await deliver(), await deliver()];
    const lines = [{ deliveryId: second, line: 0, packCost: 30_000 }];
    const replacesId = await invoice([first, second], { lines, freight: 500, freightRate: { id: rateId } });
    const { details } = await viewInvoice(owner, replacesId);
    const id = await invoice([second], { ...details, replacesId });

    await rebuildCaches(owner.till);
    expect(await balance()).toBe(3000 + 3600 + 600);
    expect(await listAwaitingInvoice(owner)).toMatchObject([{ id: first }]);
    expect((await viewPurchase(owner, second)).invoices).toMatchObject([
      { reversal: { id } },
      { reversal: null },
    ]);
    await expect(invoice([first], { replacesId })).rejects.toThrow('corrected or withdrawn');
  });

  test('gives a delivery with no order one total, in the list and the detail', async () => {
    const { owner, vendorId, line } = await newBuyer();
    await receiveDelivery(owner, {
      id: 'van',
      vendorId,
      lines: [line],
      invoice: { number: 'V-1', total: 2600 },
    });
    expect(await listOrders(owner, {})).toMatchObject([{ total: 2600 }]);
    expect((await viewPurchase(owner, 'van')).deliveries).toMatchObject([{ total: 2600 }]);
  });

  test.each([
    [false, 0, 4811, { cause: 'taxOnGoods' }],
    [false, 500, 5412, { cause: 'taxOnBoth' }],
    [true, 500, 5412, { cause: 'taxOnFreight' }],
    [false, 0, 4410, { cause: 'taxOnGoods', product: 'Green tea' }],
    [true, 0, 4811, { cause: 'roundedOnce' }],
    [true, 0, 4009, { cause: 'taxIncluded' }],
    [false, 0, 3909, { cause: 'percentOff', value: 25_000 }],
    [false, 0, 1009, { cause: 'amountOff', value: 3000 }],
    [true, 0, 4937, undefined],
  ])('with tax %s, freight %i and a total of %i is explained by %o', async (taxed, freight, total, cause) => {
    const { owner, vendorId, productId, rateId } = await newBuyer();
    const lines = [100_300, 100_300, 200_300].map((packCost) => ({
      productId,
      packs: 1000,
      packSize: 1000,
      packCost,
      rateId: taxed ? rateId : null,
    }));
    const typed = {
      number: 'HA-1',
      total,
      deliveryIds: [await receiveDelivery(owner, { id: 'van', vendorId, lines, freight })],
    };
    const { fixes } = await previewInvoice(owner, typed);

    expect(fixes[0]?.explanation).toEqual(cause && expect.objectContaining(cause));
    for (const { details } of fixes)
      expect((await previewInvoice(owner, { ...typed, ...details })).invoice.remainder).toBe(0);
  });
});

test('a return moves up when an earlier one is reversed, unless release 0.1.0 made it', async () => {
  const { owner, clock, line, order, receive, sendBack } = await newBuyer();
  const orderId = await order({ lines: [{ ...line, packSize: 3000, packCost: 10_000 }] });
  const deliveryId = await receive(orderId, 3000);
  const first = await sendBack(deliveryId, 1000);
  clock.now += 60_000;
  const second = await sendBack(deliveryId, 1000);
  await reverseDocument(owner, { targetId: first, reason: 'Kept after all' });

  const changes = await readChangesAround(owner.till.db, [deliveryId]);
  const released = changes.map((change) => (change.id === second ? fromStored({ ...change, v: 1 }) : change));
  const credited = (log) => ledgerEntries(log, orderId).find(({ id }) => id === second).amount;
  expect([credited(changes), credited(released)]).toEqual([-33, -34]);
});

describe('a credit note', () => {
  test('counts only by its difference from its returns, however they move later', async () => {
    const { owner, vendorId, rateId, deliver, sendBack, invoice, enter, balance, taxPaid } = await newBuyer();
    const deliveryId = await deliver();
    const returnId = await sendBack(deliveryId, 4000);
    expect(await listAwaitingCredit(owner)).toMatchObject([{ id: returnId, total: 1200 }]);
    await enter('creditNote', 1080, { returnIds: [returnId], rateId });
    expect([await balance(), await taxPaid(), await listAwaitingCredit(owner)]).toEqual([1920, 320, []]);
    await expect(enter('creditNote', 1080, { returnIds: [returnId] })).rejects.toThrow(
      'already has a credit note',
    );

    await invoice([deliveryId], { discount: { percent: 100_000 } });
    expect([await balance(), await taxPaid()]).toEqual([1620, 270]);
    expect(await readStatement(owner, vendorId)).toMatchObject({ billed: 2700, paid: 1080 });
    await reverseDocument(owner, { targetId: returnId, reason: 'Kept after all' });
    expect([await balance(), await taxPaid()]).toEqual([1620, 270]);
    expect((await listBills(owner)).bills).toMatchObject([{ invoiceNumber: 'HA-1', open: 1620 }]);
  });

  test('first clears its invoice’s remainder, once, with no tax', async () => {
    const { rateId, deliver, invoice, enter, balance, taxPaid } = await newBuyer();
    const billIds = [await invoice([await deliver()], { total: 3600 })];
    await enter('creditNote', 400, { billIds, rateId });
    expect([await balance(), await taxPaid()]).toEqual([3200, 500]);
    await enter('creditNote', 320, { billIds, rateId });
    expect([await balance(), await taxPaid()]).toEqual([2880, 480]);
  });
});

describe('bills to pay', () => {
  test('are totalled by due day, follow the terms, and leave an old one late after Paid now', async () => {
    const { owner, vendorId, deliver, invoice, enter } = await newBuyer();
    await enter('opening', 13_500, { day: '2027-01-15' });
    await deliver({ paidBy: 'cash' });
    await deliver();
    await invoice([await deliver()], { dueDay: '2027-03-07', freight: 1 });
    expect((await listBills(owner)).totals).toEqual({ overdue: 13_500, thisWeek: 3001, later: 3000 });
    await saveVendor(owner, { id: vendorId, termsDays: 45 });
    expect((await listBills(owner)).totals).toEqual({ overdue: 0, thisWeek: 16_501, later: 3000 });
  });

  test('are paid once for each vendor, with a remittance, and not from a stale list', async () => {
    const { owner, deliver, sendBack, invoice } = await newBuyer();
    await saveVendor(owner, { name: 'Dairy', opening: { amount: 1600 } });
    const [unpaid, deliveryId] = [await deliver(), await deliver()];
    const invoiceId = await invoice([deliveryId]);
    await sendBack(deliveryId, 1000);
    const ticked = (await listBills(owner)).bills.filter(({ id }) => id !== unpaid);
    const payments = paymentsFor(ticked, owner.till.newId);
    await Promise.all([1, 2].map(() => payBills(owner, { payments, method: 'other' })));

    expect((await listBills(owner)).bills).toMatchObject([{ id: unpaid, open: 3000 }]);
    await expect(
      payBills(owner, { payments: paymentsFor(ticked, owner.till.newId), method: 'other' }),
    ).rejects.toThrow('changed meanwhile');
    const { others } = await readSettlements(owner, invoiceId);
    expect(others.map(({ type, settled }) => `${type} ${settled}`).sort()).toEqual([
      'payment 2700',
      'vendorReturn 300',
    ]);
    const job = { format: 'pdf', t: (text) => text, formats: numberFormats('USD', 'en-US') };
    expect((await remittanceDocument(owner, payments[1].id, job)).tables[0].rows).toEqual([
      ['Invoice HA-1', '2027-03-01', '2027-03-31', 3000, 2700, 0],
    ]);
  });
});

test('another store’s manager gets the same balance and bills from digests, and nothing else', async () => {
  const { owner, account, clock, vendorId, deliver, sendBack, invoice, enter } = await newBuyer();
  const storeIds = [await saveStore(owner, branch)];
  const userId = await saveUser(owner, { displayName: 'Manager', role: 'manager', storeIds, active: true });
  await syncAll(owner);
  const signIn = { email: `${userId}@example.com`, password: 'a long password' };
  await giveSignIn(owner, {
    userId,
    email: signIn.email,
    newPassword: signIn.password,
    password: account.password,
  });
  const manager = await signInTablet(url(), signIn, nodeDevice({ now: () => clock.now }));
  async function accountOn(tablet) {
    const { balance, ageing } = await readVendor(tablet, vendorId);
    return [
      balance,
      ageing,
      (await listBills(tablet)).bills.map(({ id, dueDay, open }) => [id, dueDay, open]),
    ];
  }
  async function agreeAfter(step) {
    const made = await step;
    await syncAll(owner, manager);
    expect(await accountOn(manager)).toEqual(await accountOn(owner));
    return made;
  }

  await enter('opening', 500, { day: '2027-01-01' });
  const deliveryIds = [await deliver(), await deliver({ paidBy: 'cash' })];
  const returnIds = [await agreeAfter(sendBack(deliveryIds[0], 3000))];
  const paper = { number: 'SECRET', dueDay: '2027-03-02', discount: { percent: 100_000 } };
  const replacesId = await agreeAfter(invoice(deliveryIds, paper));
  await agreeAfter(sendBack(deliveryIds[1], 1000));
  await agreeAfter(enter('creditNote', 1000, { returnIds, reference: 'SECRET' }));
  const targetId = await agreeAfter(
    invoice([deliveryIds[0]], { ...paper, discount: { amount: 999 }, replacesId }),
  );
  await agreeAfter(reverseDocument(owner, { targetId, reason: 'SECRET' }));

  const held = await manager.till.db.selectFrom('changes').select('body').execute();
  expect(JSON.stringify(held)).not.toMatch(/SECRET|Green tea/);
});

test('a return of more than is in stock is noticed beforehand', async () => {
  const { owner, productId, deliver } = await newBuyer();
  const [delivery] = (await viewPurchase(owner, await deliver())).deliveries;
  await countStock(owner, { productId, counted: 2000 });
  const shortOf = (looseUnits) => findShortOfStock(owner, delivery, [{ line: 0, looseUnits }]);
  expect(await shortOf(2000)).toEqual([]);
  expect(await shortOf(10_000)).toEqual([{ name: 'Green tea', units: 10_000, stockQty: 2000 }]);
});
