import { splitExpenseTax } from '@point-sale/core/expenses/tax';
import { pushAnswer } from '@point-sale/core/sync/api';
import { describe, expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { saveUser } from '../src/access/users';
import { saveBusiness } from '../src/business/business';
import { listExpenseCategories } from '../src/expenses/categories';
import { deleteExpense, listExpenses, readExpense, saveExpense, sumExpenses } from '../src/expenses/expenses';
import { expensesDocument } from '../src/expenses/expenses-document';
import { readTaxReport } from '../src/reports/tax-report';
import { serverOf } from '../src/sync/client';
import { archiveRate, changePercent, createRate } from '../src/tax/rates';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const range = { from: '2027-02-01', to: '2027-03-01' };
const rent = { id: 'rent', day: '2027-02-28', category: 'Rent', amount: 120000 };

const partsOf = (percents) => Object.entries(percents).map(([name, pct]) => ({ name, pct }));
const addRate = (owner, name, percents) =>
  createRate(owner, { name, kind: 'standard', inclusive: false, parts: partsOf(percents) });
const taxesOf = async (owner, id) => splitExpenseTax(await readExpense(owner, id)).taxes;
const tablesOf = async (owner) =>
  (await expensesDocument(owner, { storeId: null, range }, { t: (text) => text, format: 'xlsx' })).tables;

async function montreal() {
  const shop = await newShop();
  return { ...shop, rateId: await addRate(shop.owner, 'GST + QST', { GST: 5_0000, QST: 9_9750 }) };
}

/** Saves an expense as the first release did: whole, and with one figure for all its tax. */
async function saveAsReleased(owner, fields) {
  const { till, userId, storeId } = owner;
  await syncAll(owner);
  const data = { ...rent, tax: 0, rate: null, note: '', photo: null, archived: false, ...fields };
  const envelope = { id: till.newId(), storeId, tabletId: 'old', actorId: userId, approverId: null, at: 1 };
  const changes = [{ ...envelope, kind: 'expense', data }];
  await serverOf(till)({ method: 'POST', url: '/sync/push', data: { changes } }, pushAnswer);
  await syncAll(owner);
}

test('an expense is edited and deleted on every tablet, and in the tax report', async () => {
  const { owner, addTablet, rateId } = await montreal();
  const other = await addTablet();
  const taxPaid = async () => (await readTaxReport(other, { storeId: null, range, by: 'day' })).paid;
  await Promise.all([saveExpense(owner, rent), saveExpense(owner, rent)]);
  await saveExpense(owner, { id: 'milk', day: '2027-03-01', category: 'Kitchen', amount: 150 });
  await saveExpense(owner, { ...rent, rateId, typedTaxes: [4000, 6000] });
  await syncAll(owner, other);
  expect(await listExpenses(other, { range, limit: 1 })).toMatchObject([{ id: 'milk' }]);
  expect(await sumExpenses(other, range)).toEqual({ amount: 120150, tax: 10000 });
  expect(await taxPaid()).toBe(10000);

  await deleteExpense(owner, 'rent');
  await syncAll(owner, other);
  expect(await listExpenses(other, { range, limit: 10 })).toMatchObject([{ id: 'milk' }]);
  expect(await taxPaid()).toBe(0);
});

describe('the tax on an expense', () => {
  test('is at the percentages of its own day, and follows it to another', async () => {
    const { owner, rateId, clock } = await montreal();
    clock.now += 86_400_000;
    await changePercent(owner, { rateId, parts: partsOf({ GST: 6_0000, QST: 10_5000 }) });
    await saveExpense(owner, { ...rent, day: '2027-03-01', amount: 114975, rateId });
    expect(await taxesOf(owner, 'rent')).toEqual([5000, 9975]);
    await saveExpense(owner, { id: 'rent', day: '2027-03-02' });
    expect(await taxesOf(owner, 'rent')).toEqual([5921, 10363]);
  });

  test('stays as typed while the amount, the day and the rate change, until it is cleared', async () => {
    const { owner, rateId } = await montreal();
    await saveExpense(owner, { ...rent, amount: 11498, rateId, typedTaxes: [350] });
    await saveExpense(owner, { id: 'rent', amount: 22995, day: '2027-02-27' });
    expect(await taxesOf(owner, 'rent')).toEqual([350, 1995]);
    await saveExpense(owner, { id: 'rent', rateId: await addRate(owner, 'Books', { GST: 5_0000 }) });
    expect(await taxesOf(owner, 'rent')).toEqual([350]);
    await saveExpense(owner, { id: 'rent', typedTaxes: [] });
    expect(await taxesOf(owner, 'rent')).toEqual([1095]);
    await saveExpense(owner, { id: 'rent', rateId: null });
    expect(await readExpense(owner, 'rent')).toMatchObject({ tax: 0, rate: null });
  });

  test('stays under its rate once that is replaced', async () => {
    const { owner, rateId } = await montreal();
    await saveExpense(owner, { ...rent, amount: 114975, rateId });
    await archiveRate(owner, rateId, await addRate(owner, 'HST', { HST: 13_0000 }));
    await saveExpense(owner, { id: 'rent', day: '2027-02-27' });
    expect(await taxesOf(owner, 'rent')).toEqual([5000, 9975]);
  });

  test('that was stored with no rate outlasts an edit, and is divided once it is given one', async () => {
    const { owner, rateId } = await montreal();
    await saveAsReleased(owner, { amount: 20000, tax: 1498 });
    await saveExpense(owner, { id: 'rent', amount: 21000 });
    expect(await readExpense(owner, 'rent')).toMatchObject({ amount: 21000, tax: 1498, rate: null });
    await saveExpense(owner, { id: 'rent', rateId });
    expect(await taxesOf(owner, 'rent')).toEqual([500, 998]);
  });

  test('is left out of the export of a business that does not reclaim it', async () => {
    const { owner } = await newShop();
    await saveBusiness(owner, { reclaimsTax: false });
    const [list] = await tablesOf(owner);
    expect(list.columns.map(({ label }) => label)).toEqual(['Date', 'Store', 'Category', 'Note', 'Amount']);
  });
});

test('categories ignore letter case', async () => {
  const { owner } = await newShop();
  await saveAsReleased(owner, { id: 'a', category: 'Électricité', amount: 100 });
  await saveExpense(owner, { ...rent, id: 'b', category: ' ÉLECTRICITÉ', amount: 20 });
  await saveAsReleased(owner, { id: 'c', category: 'électricité', amount: 3 });
  expect(await readExpense(owner, 'b')).toMatchObject({ category: 'Électricité' });
  expect(await listExpenseCategories(owner)).toEqual(['Électricité']);
  const [, byCategory] = await tablesOf(owner);
  expect(byCategory.rows).toEqual([['Électricité', 123, 0, 123]]);
});

test("an owner opens and corrects another store's expense, which stays in that store", async () => {
  const { owner, manager, branchId } = await newShop().then(withStaff);
  const inBranch = { ...owner, storeId: branchId };
  await saveExpense(inBranch, rent);
  await saveExpense(owner, { id: 'rent', amount: 5 });
  expect(await readExpense(owner, 'rent')).toMatchObject({ amount: 5 });
  expect(await sumExpenses(inBranch, range)).toMatchObject({ amount: 5 });
  expect(await readExpense(manager, 'rent')).toBeNull();
  await expect(deleteExpense(manager, 'rent')).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  ['amount', { amount: 0 }],
  ['typedTaxes.1', { typedTaxes: [null, 120000] }],
  ['rate', { rateId: null, typedTaxes: [100] }],
  ['category', { category: ' ' }],
  ['day', { day: '2027-03-02' }],
])('an expense is refused at its %s for %j', async (field, fault) => {
  const { owner, rateId } = await montreal();
  await expect(saveExpense(owner, { ...rent, rateId, ...fault })).rejects.toMatchObject({ field });
  expect(await listExpenses(owner, { range: { ...range, to: '2027-12-31' } })).toEqual([]);
});

test('a cashier can neither record nor read expenses', async () => {
  const { owner } = await newShop();
  const user = { displayName: 'Cashier', role: 'cashier', storeIds: [owner.storeId], active: true };
  const cashier = { ...owner, userId: await saveUser(owner, user) };
  await expect(saveExpense(cashier, rent)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(listExpenses(cashier, { range, limit: 1 })).rejects.toMatchObject({ code: 'forbidden' });
});
