import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { saveUser } from '../src/access/users';
import { saveStore } from '../src/business/stores';
import { viewPurchase } from '../src/purchasing/order-queries';
import { readStatement } from '../src/purchasing/statement';
import { readPurchaseTax } from '../src/purchasing/tax-paid';
import { reverseDocument } from '../src/purchasing/undo';
import { listVendors, readVendor, saveVendor } from '../src/purchasing/vendors';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();
const newBuyer = async () => withVendor(await newShop());

test('every kind of entry moves the running balance its own way', async () => {
  const { owner, clock, vendorId, enter } = await newBuyer();
  for (const [type, amount, details] of [
    ['opening', 1000, { day: '2026-12-01' }],
    ['charge', 300],
    ['creditNote', 100],
    ['payment', 1500, { method: 'card' }],
    ['vendorRefund', 50, { method: 'cash' }],
  ]) {
    clock.now += 1000;
    await enter(type, amount, details);
  }
  expect((await readStatement(owner, vendorId)).lines.map(({ balance }) => balance)).toEqual([
    1000, 1300, 1200, -300, -250,
  ]);
  expect(await readStatement(owner, vendorId, { latest: 1 })).toMatchObject({ opening: -300, closing: -250 });
  const january = { from: '2027-01-01', to: '2027-01-31' };
  expect(await readStatement(owner, vendorId, { range: january })).toMatchObject({
    opening: 1000,
    lines: [],
    closing: 1000,
  });
});

test('bad entries are refused with the reason, and a double tap pays once', async () => {
  const { enter, balance } = await newBuyer();
  await expect(enter('payment', 0, { method: 'cash' })).rejects.toThrow('Enter more than zero.');
  await expect(enter('payment', 5)).rejects.toThrow('Choose a method.');
  await expect(enter('charge', 5, { tax: 6 })).rejects.toThrow('Choose the rate');
  await expect(enter('charge', 5, { day: '2027-03-02' })).rejects.toThrow('today or an earlier day');
  await enter('opening', -5);
  await expect(enter('opening', 5)).rejects.toThrow('already has an opening balance');
  await Promise.all([1, 2].map(() => enter('payment', 100, { id: 'once', method: 'cash' })));
  expect(await balance()).toBe(-105);
});

test('one vendor’s credit does not hide what is owed to another', async () => {
  const { owner, enter } = await newBuyer();
  await enter('payment', 400, { method: 'cash' });
  await saveVendor(owner, { name: 'Dairy', opening: { amount: 900, day: '2027-01-15' } });
  await expect(saveVendor(owner, { name: 'DAIRY' })).rejects.toThrow('already a vendor');
  expect(await listVendors(owner)).toMatchObject({
    owed: 900,
    overdue: 900,
    vendors: [{ name: 'Dairy', ageing: [0, 0, 900, 0, 0] }, { balance: -400 }],
  });
});

test('a reversal stands on its own day in the statement, and takes its document out of the tax report', async () => {
  const { owner, clock, vendorId, order, receive, enter } = await newBuyer();
  const targetId = await receive(await order(), 6000, { freight: 120 });
  await enter('creditNote', 60);
  const [march, april] = [
    { from: '2027-03-01', to: '2027-03-31' },
    { from: '2027-04-01', to: '2027-04-30' },
  ];
  const taxIn = async (range) =>
    (await readPurchaseTax(owner.till.db, [owner.storeId], range)).map(({ base, taxes }) => [base, ...taxes]);
  clock.now += 40 * DAY_LENGTH;
  await reverseDocument(owner, { targetId, reason: 'Never came' });

  expect(await readStatement(owner, vendorId, { range: march })).toMatchObject({
    billed: 0,
    paid: 60,
    reversed: 1620,
    closing: 1560,
  });
  expect(await readStatement(owner, vendorId)).toMatchObject({ billed: 0, paid: 60, reversed: 0 });
  expect(await taxIn(march)).toEqual([[-60]]);
  expect(await taxIn(april)).toEqual([]);
  expect(await readVendor(owner, vendorId)).toMatchObject({ balance: -60, overdue: 0 });
});

test('a manager sees another store’s entries as days and amounts only', async () => {
  const { owner, vendorId, enter } = await newBuyer();
  const storeId = await saveStore(owner, {
    name: 'Quay',
    code: 'QUAY',
    timeZone: 'UTC',
    defaultRateId: null,
    active: true,
  });
  const userId = await saveUser(owner, {
    displayName: 'Manager',
    role: 'manager',
    storeIds: [storeId],
    active: true,
  });
  const manager = { ...owner, userId, storeId };
  const targetId = await enter('charge', 700, { reference: 'Private' });

  expect((await readStatement(manager, vendorId)).lines).toMatchObject([
    { type: 'otherStore', reference: '', purchaseId: null, amount: 700 },
  ]);
  await expect(viewPurchase(manager, targetId)).rejects.toThrow('does not allow');
  await expect(reverseDocument(manager, { targetId, reason: 'No' })).rejects.toThrow('does not allow');
  await reverseDocument({ ...owner, storeId }, { targetId, reason: 'The owner may' });
  expect(await readVendor(manager, vendorId)).toMatchObject({ balance: 0 });
});
