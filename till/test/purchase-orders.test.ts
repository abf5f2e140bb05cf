import { describe, expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { saveUser } from '../src/access/users';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { reviewLateEdits } from '../src/purchasing/late-edits';
import { listOrders, viewPurchase } from '../src/purchasing/order-queries';
import {
  cancelOrder,
  discardDraft,
  duplicateOrder,
  keepFlaggedDeliveries,
  saveOrder,
  sendOrder,
} from '../src/purchasing/orders';
import { previewDelivery, receiveDelivery } from '../src/purchasing/receiving';
import { openDeliveryDraft, saveDeliveryDraft } from '../src/purchasing/delivery-draft';
import { returnToVendor, reverseDocument } from '../src/purchasing/undo';
import { listVendors } from '../src/purchasing/vendors';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();
const newBuyer = async () => withVendor(await newShop());

describe('an order', () => {
  test('is edited freely as a draft, and needs a vendor and a line to be sent', async () => {
    const { owner, vendorId, line, receive } = await newBuyer();
    const id = await saveOrder(owner, { lines: [{ ...line, id: 'first' }] });
    await expect(sendOrder(owner, id)).rejects.toThrow('Choose a vendor.');
    await expect(receive(id, 1000)).rejects.toThrow('still a draft');
    await saveOrder(owner, { id, vendorId, removedLineIds: ['first'] });
    await expect(sendOrder(owner, id)).rejects.toThrow('Add at least one line.');
    await saveOrder(owner, { id, lines: [{ ...line, packCost: 30000 }], send: true });
    expect(await listOrders(owner, {})).toMatchObject([
      { number: 'PO-MAIN-20270301-A0001', status: 'ordered', total: 3000 },
    ]);
  });

  test('once sent can be raised, or lowered to what has arrived', async () => {
    const { owner, line: single, order, receive } = await newBuyer();
    const line = { ...single, id: 'cases', packSize: 24000 };
    const id = await order({ lines: [line] });
    const amend = (edit) => saveOrder(owner, { id, lines: [{ ...line, ...edit }] });
    await receive(id, 22000);
    await expect(amend({ packs: 500 })).rejects.toThrow('22 of Green tea have already arrived.');
    await expect(saveOrder(owner, { id, removedLineIds: ['cases'] })).rejects.toThrow('already arrived');
    await expect(amend({ packCost: 1 })).rejects.toThrow('Only the quantity');
    await amend({ packs: 916 });
    expect(await viewPurchase(owner, id)).toMatchObject({ status: 'received', flaggedDeliveryIds: [] });
    await amend({ packs: 2000 });
    expect(await listOrders(owner, {})).toMatchObject([
      { status: 'partially_received', receivedUnits: 22000, orderedUnits: 48000 },
    ]);
  });

  test('keeps the lines that two tablets added, and survives being discarded while it was sent', async () => {
    const { owner, addTablet, line, order } = await newBuyer();
    const id = await order({ send: false });
    await syncAll(owner);
    const other = await addTablet();
    await saveOrder(owner, { id, lines: [line], send: true });
    await saveOrder(other, { id, lines: [line] });
    await discardDraft(other, id);
    expect(await listOrders(other, {})).toEqual([]);
    await syncAll(owner, other);
    expect(await listOrders(other, {})).toMatchObject([{ status: 'ordered', total: 5000, flagged: true }]);
    await reviewLateEdits(other, id, { apply: true });
    await syncAll(other, owner);
    expect(await listOrders(owner, {})).toMatchObject([{ status: 'ordered', total: 7500, flagged: false }]);
  });

  test('is found by status, lateness, vendor, product and invoice number', async () => {
    const { owner, order, receive } = await newBuyer();
    const late = await order({ expectedOn: '2027-02-28' });
    const copy = await duplicateOrder(owner, late);
    await receive(late, 1000, { invoice: { number: 'INV-77' } });
    const found = async (filter) => (await listOrders(owner, filter)).map(({ id }) => id).sort();
    expect(await found({ status: 'late' })).toEqual([late]);
    expect(await found({ status: 'draft' })).toEqual([copy]);
    expect(await found({ text: 'inv-77' })).toEqual([late]);
    expect(await found({ text: 'hill GREEN' })).toEqual([late, copy].sort());
    expect(await found({ text: 'coffee' })).toEqual([]);
  });

  test('is closed to a cashier', async () => {
    const { owner, line, order, receive, enter } = await newBuyer();
    const id = await order();
    const deliveryId = await receive(id, 1000);
    const userId = await saveUser(owner, {
      displayName: 'Cashier',
      role: 'cashier',
      storeIds: [owner.storeId],
      active: true,
    });
    const cashier = { ...owner, userId };
    for (const attempt of [
      () => saveOrder(cashier, { lines: [line] }),
      () => cancelOrder(cashier, id),
      () => receiveDelivery(cashier, { id: 'new', orderId: id, lines: [line] }),
      () => returnToVendor(cashier, { id: 'new', deliveryId, lines: [{ line: 0, packs: 1000 }] }),
      () => reverseDocument(cashier, { targetId: deliveryId, reason: 'No' }),
      () => enter('payment', 100, { method: 'cash' }, cashier),
      () => listVendors(cashier),
      () => listOrders(cashier, {}),
    ]) {
      await expect(attempt()).rejects.toThrow('Your role does not allow this');
    }
  });
});

describe('a delivery', () => {
  test('is made once by a double tap, and clears the count that made it', async () => {
    const { owner, order, receive, balance } = await newBuyer();
    const orderId = await order();
    const draft = { ...(await openDeliveryDraft(owner, orderId)).draft, invoiceNumber: 'half done' };
    await saveDeliveryDraft(owner, orderId, draft);
    expect((await openDeliveryDraft(owner, orderId)).draft).toEqual(draft);
    await Promise.all([1, 2].map(() => receive(orderId, 6000, { id: draft.id })));
    expect(await balance()).toBe(1500);
    expect((await openDeliveryDraft(owner, orderId)).draft).toMatchObject({ invoiceNumber: '' });
  });

  test('beyond what is outstanding needs a confirmation, and then raises no flag', async () => {
    const { owner, order, receive } = await newBuyer();
    const id = await order();
    await expect(receive(id, 11000)).rejects.toThrow('more of Green tea than is outstanding');
    await receive(id, 11000, { acceptExcess: true });
    expect(await listOrders(owner, {})).toMatchObject([{ status: 'received', flagged: false }]);
  });

  test('does what its preview showed, which warns of a repeated invoice', async () => {
    const { owner, vendorId, productId, line, order, receive, balance } = await newBuyer();
    await receive(await order(), 6000, { invoice: { number: 'inv-1' } });
    const lines = [{ ...line, packs: 4000, packCost: 30000 }];
    const input = { id: 'direct', vendorId, lines, freight: 100, invoice: { number: 'INV 1', total: 1320 } };
    expect(await previewDelivery(owner, input)).toMatchObject({
      products: [{ stock: { before: 6000, after: 10000 }, cost: { before: 25000, after: 28000 } }],
      balance: { before: 1500, after: 2820 },
      match: { repeated: { day: '2027-03-01' } },
    });
    await receiveDelivery(owner, input);
    expect(await readProduct(owner, productId)).toMatchObject({ stockQty: 10000, unitCost: 28000 });
    expect(await balance()).toBe(2820);
  });

  test('with no order can be paid in the same step', async () => {
    const { owner, vendorId, line, balance } = await newBuyer();
    await receiveDelivery(owner, {
      id: 'direct',
      vendorId,
      lines: [line],
      invoice: { number: '', total: 2600 },
      paidBy: 'cash',
    });
    expect(await balance()).toBe(0);
    expect(await viewPurchase(owner, 'direct')).toMatchObject({
      status: 'received',
      entries: [{ data: { amount: 2600 } }],
    });
  });

  test('is averaged after a typed cost, whatever the clock says', async () => {
    const { owner, clock, productId, order, receive } = await newBuyer();
    const id = await order();
    await receive(id, 5000);
    await saveProduct(owner, { id: productId, unitCost: 45000 });
    clock.now -= 3_600_000;
    await receive(id, 5000);
    expect(await readProduct(owner, productId)).toMatchObject({ unitCost: 35000 });
  });

  test('can be reversed once its return has been', async () => {
    const { owner, productId, order, receive, balance } = await newBuyer();
    const deliveryId = await receive(await order(), 6000);
    await returnToVendor(owner, { id: 'back', deliveryId, lines: [{ line: 0, looseUnits: 2000 }] });
    await expect(reverseDocument(owner, { targetId: deliveryId, reason: 'Typo' })).rejects.toThrow(
      'with a return',
    );
    await expect(reverseDocument(owner, { targetId: 'back', reason: ' ' })).rejects.toThrow(
      'Enter a reason.',
    );
    await reverseDocument(owner, { targetId: 'back', reason: 'Typo' });
    expect(await balance()).toBe(1500);
    await reverseDocument(owner, { targetId: deliveryId, reason: 'Typo' });
    expect(await readProduct(owner, productId)).toMatchObject({ stockQty: 0, unitCost: 0 });
  });
});

describe('two offline tablets', () => {
  async function twoTablets() {
    const shop = await newBuyer();
    const id = await shop.order();
    await syncAll(shop.owner);
    return { ...shop, id, other: await shop.addTablet() };
  }

  test('that both receive an order flag it until the duplicate is reversed', async () => {
    const { owner, other, id, receive } = await twoTablets();
    await receive(id, 10000);
    const duplicate = await receive(id, 10000, {}, other);
    await syncAll(owner, other);
    expect(await listOrders(owner, { status: 'flagged' })).toHaveLength(1);
    await reverseDocument(owner, { targetId: duplicate, reason: 'Counted twice' });
    expect(await listOrders(owner, {})).toMatchObject([{ status: 'received', flagged: false }]);
  });

  test('that receive and cancel flag the order until the delivery is kept', async () => {
    const { owner, other, clock, id, receive } = await twoTablets();
    const deliveryId = await receive(id, 4000, {}, other);
    clock.now += 1000;
    await cancelOrder(owner, id);
    await syncAll(owner, other);
    expect(await viewPurchase(owner, id)).toMatchObject({
      closedShort: true,
      flaggedDeliveryIds: [deliveryId],
    });
    await keepFlaggedDeliveries(owner, id);
    expect(await listOrders(owner, { status: 'flagged' })).toEqual([]);
  });

  test.each([
    ['a return', 'a return', 500],
    ['a return', 'a reversal', 500],
    ['a reversal', 'a return', 0],
  ])('that make %s and %s keep the one that syncs first', async (first, second, expected) => {
    const { owner, other, id, receive, balance } = await twoTablets();
    const deliveryId = await receive(id, 6000);
    await syncAll(owner, other);
    const undo = (tablet, what) =>
      what === 'a return'
        ? returnToVendor(tablet, {
            id: tablet.till.newId(),
            deliveryId,
            lines: [{ line: 0, looseUnits: 4000 }],
          })
        : reverseDocument(tablet, { targetId: deliveryId, reason: 'Typo' });
    await undo(other, second);
    await undo(owner, first);
    await syncAll(owner, other);
    expect([await balance(owner), await balance(other)]).toEqual([expected, expected]);
  });
});
