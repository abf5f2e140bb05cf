import { expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { saveUser } from '../src/access/users';
import { deleteExpense, listExpenses, saveExpense, sumExpenses } from '../src/expenses/expenses';
import { readTaxReport } from '../src/reports/tax-report';
import { realServer } from './support/server';

const { newShop } = realServer();
const range = { from: '2027-02-01', to: '2027-03-01' };
const rent = { id: 'rent', day: '2027-02-28', category: 'Rent', amount: 120000, tax: 20000 };

test('an expense is edited and deleted on every tablet, and in the tax report', async () => {
  const { owner, addTablet } = await newShop();
  const other = await addTablet();
  const taxPaid = async () => (await readTaxReport(other, { storeId: null, range, by: 'day' })).paid;
  await Promise.all([saveExpense(owner, rent), saveExpense(owner, rent)]);
  await saveExpense(owner, { id: 'milk', day: '2027-03-01', category: 'Kitchen', amount: 150 });
  await saveExpense(owner, { ...rent, tax: 10000 });
  await syncAll(owner, other);
  expect(await listExpenses(other, { range, limit: 1 })).toMatchObject([{ id: 'milk' }]);
  expect(await sumExpenses(other, range)).toEqual({ amount: 120150, tax: 10000 });
  expect(await taxPaid()).toBe(10000);

  await deleteExpense(owner, 'rent');
  await syncAll(owner, other);
  expect(await listExpenses(other, { range, limit: 10 })).toMatchObject([{ id: 'milk' }]);
  expect(await taxPaid()).toBe(0);
});

test.each([
  ['amount', 0],
  ['tax', 120001],
  ['category', ' '],
  ['day', '2027-03-02'],
])('an expense whose %s is %j is refused at that field', async (field, value) => {
  const { owner } = await newShop();
  await expect(saveExpense(owner, { ...rent, [field]: value })).rejects.toMatchObject({ field });
  expect(await listExpenses(owner, { range: { ...range, to: '2027-12-31' } })).toEqual([]);
});

test('a cashier can neither record nor read expenses', async () => {
  const { owner } = await newShop();
  const user = { displayName: 'Cashier', role: 'cashier', storeIds: [owner.storeId], active: true };
  const cashier = { ...owner, userId: await saveUser(owner, user) };
  await expect(saveExpense(cashier, rent)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(listExpenses(cashier, { range, limit: 1 })).rejects.toMatchObject({ code: 'forbidden' });
});
