import { filingPeriod } from '@point-sale/core/filing/rhythm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { openShop, startScratchServer, syncAll } from '../../tools/harness/shop';
import { checkEveryCentFiledOnce, checkEveryCentTraced } from '../../tools/harness/tax-returns';
import { giveSignIn } from '../src/access/accounts';
import { saveUser } from '../src/access/users';
import { saveBusiness } from '../src/business/business';
import { deleteExpense, saveExpense } from '../src/expenses/expenses';
import { fileReturn, saveReference, startFiling, withdrawReturn } from '../src/filing/file';
import { listReturnsOver } from '../src/filing/filed-days';
import { listFiledReturns, readTaxOwed, readTaxReturn } from '../src/filing/returns';
import { listReturnDocuments } from '../src/filing/trail';
import { dropChanges } from '../src/log/changes';
import { voidSale } from '../src/sales/undo';
import { startSync, syncOnce } from '../src/sync/engine';
import { countUnsynced } from '../src/sync/outbox';
import { editTax, mergeTaxes, separateTax } from '../src/tax/edit-taxes';
import { editRate } from '../src/tax/rates';
import { inQuebec, sheetsOfReturn } from './support/filing';
import { realServer } from './support/server';

const { newShop } = realServer();
const [MARCH, JUNE] = [{ through: '2027-03-31' }, { through: '2027-06-30' }];
const everything = { sources: ['sale', 'refund', 'purchase', 'expense'] };

const quebec = async () => inQuebec(await newShop({ currency: 'CAD' }));

describe('a filed return', () => {
  test('keeps its figures and its files, and the next one takes what changed its days', async () => {
    const { owner, other, sell, spend, moveTo, rateId } = await quebec();
    const [, voidedLater] = [await sell(owner), await sell(owner, { exemption: 'Certificate 7' })];
    await spend(owner, 'ink');
    await syncAll(owner, other);
    const late = await sell(other);
    await voidSale(other, voidedLater);

    moveTo('2027-04-02');
    const id = await fileReturn(owner, { ...MARCH, reference: 'Q1-77' });
    const [shown, sheets] = [await readTaxReturn(owner, { id }), await sheetsOfReturn(owner, { id })];
    expect(shown).toMatchObject({ collected: 1498, paid: 300, filing: { reference: 'Q1-77' } });
    expect(sheets['Purchase register'].at(-1).slice(-3)).toEqual([2000, 100, 200]);
    expect(sheets['Exempt sales'][0]).toEqual([
      '2027-03-01',
      'Sale',
      'MAIN-20270301-A0002',
      'Certificate 7',
      10000,
    ]);

    await deleteExpense(owner, 'ink');
    await editRate(owner, rateId, { name: 'Standard' });
    await editTax(owner, 'qst', { name: 'TVQ' });
    await syncAll(other, owner);
    expect(await readTaxReturn(other, { id })).toEqual(shown);
    expect(await sheetsOfReturn(other, { id })).toEqual(sheets);

    expect((await readTaxReturn(other, {})).adjustments.balances).toMatchObject([
      { name: 'GST', collected: 500, paid: -100 },
      { name: 'TVQ', collected: 998, paid: -200 },
    ]);
    const figure = { ...everything, onlyAdjustments: true };
    expect(await listReturnDocuments(other, {}, { figure, limit: 9 })).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: 'ink', base: -2000, tax: -300 }),
        expect.objectContaining({ id: voidedLater, base: -10000, tax: 0 }),
        expect.objectContaining({ id: late, base: 10000, tax: 1498 }),
      ]),
    );

    moveTo('2027-07-02');
    const second = await fileReturn(other, JUNE);
    expect(await readTaxReturn(other, { id: second })).toMatchObject({ collected: 1498, paid: -300 });
    expect((await readTaxReturn(other, {})).adjustments).toBeNull();
    await checkEveryCentFiledOnce(other);
    await checkEveryCentTraced(other);
  });

  test('takes a reference later, and once withdrawn stays listed and counts as never filed', async () => {
    const { owner, sell, moveTo } = await quebec();
    await sell(owner);
    moveTo('2027-07-02');
    const [first, second] = [await fileReturn(owner, MARCH), await fileReturn(owner, JUNE)];
    await saveReference(owner, { returnId: first, reference: 'Q1-77' });
    const withdraw = (returnId, reason = 'By mistake') => withdrawReturn(owner, { returnId, reason });

    await expect(withdraw(first)).rejects.toThrow('Only the latest');
    await expect(withdraw(second, ' ')).rejects.toThrow('Enter a reason');
    for (const id of [second, first]) await withdraw(id);
    expect((await listFiledReturns(owner))[1]).toMatchObject({
      collected: 1498,
      filing: { reference: 'Q1-77', withdrawal: { reason: 'By mistake' } },
    });
    expect(await readTaxOwed(owner)).toMatchObject({ payable: 1498, next: { range: { to: MARCH.through } } });
  });

  test('keeps two taxes apart after they are merged, and one that filed them as one keeps them together', async () => {
    const { owner, sell, moveTo } = await quebec();
    await sell(owner);
    moveTo('2027-04-02');
    const id = await fileReturn(owner, MARCH);
    await mergeTaxes(owner, 'qst', 'gst');
    await sell(owner);
    expect((await readTaxReturn(owner, { id })).balances).toHaveLength(2);
    expect(await readTaxReturn(owner, {})).toMatchObject({
      balances: [{ collected: 1498 }],
      adjustments: null,
    });
    await checkEveryCentTraced(owner);

    await separateTax(owner, 'qst');
    expect((await readTaxReturn(owner, {})).balances).toMatchObject([{ name: 'GST' }, { name: 'QST' }]);
    await mergeTaxes(owner, 'qst', 'gst');
    moveTo('2027-07-02');
    await fileReturn(owner, JUNE);
    await expect(separateTax(owner, 'qst')).rejects.toThrow('cannot be separated');
  });

  test('still adds up when a sale that it held is withdrawn', async () => {
    const { owner, sell, moveTo } = await quebec();
    const saleId = await sell(owner);
    moveTo('2027-04-02');
    await fileReturn(owner, MARCH);
    await dropChanges(owner.till.db, [saleId], owner.till);
    expect(await listReturnDocuments(owner, {}, { figure: everything, limit: 9 })).toMatchObject([
      { kind: 'missing', tax: -1498 },
    ]);
  });

  test('leaves a tablet whose account is no longer an owner’s, all but its days', async () => {
    const shop = await newShop({ currency: 'CAD' });
    const { owner, sell, moveTo } = await inQuebec(shop);
    await sell(owner);
    moveTo('2027-04-02');
    await fileReturn(owner, MARCH);
    const partner = { displayName: 'Partner', role: 'owner', storeIds: [], active: true, pin: '739154' };
    const userId = await saveUser(owner, partner);
    await syncOnce(owner.till);
    const { password } = shop.account;
    await giveSignIn(owner, { userId, email: 'partner@example.com', newPassword: password, password });
    await saveUser(
      { ...owner, userId },
      { id: owner.userId, role: 'manager', storeIds: [owner.storeId], pin: '482617' },
    );
    await syncOnce(owner.till);

    expect(
      await owner.till.db.selectFrom('changes').select('id').where('kind', 'like', 'filed%').execute(),
    ).toEqual([]);
    expect(await listReturnsOver(owner, { from: '2027-03-31', to: '2027-04-09' })).toHaveLength(1);
    await expect(listFiledReturns(owner)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('filing', () => {
  test('declares nothing again that was filed before the first return', async () => {
    const { owner, sell, spend, moveTo } = await quebec();
    await sell(owner);
    moveTo('2027-05-10');
    await startFiling(owner, { months: 3, firstMonth: 2, filedThrough: '2027-04-30' });
    const range = { from: '2027-05-01', to: '2027-07-31' };
    expect(await readTaxOwed(owner)).toMatchObject({ payable: 0, next: { range }, since: null });
    await spend(owner, 'forgotten', '2026-12-01');
    expect((await readTaxOwed(owner)).next.adjustments.paid).toBe(300);
  });

  test('is refused if the sync changes what the owner was shown', async () => {
    const { owner, other, sell, moveTo } = await quebec();
    await sell(other);
    await syncOnce(other.till);
    moveTo('2027-04-02');
    const fileAsShown = async () => fileReturn(owner, { ...MARCH, shown: await readTaxReturn(owner, MARCH) });
    await expect(fileAsShown()).rejects.toThrow('Check its figures again');
    expect(await readTaxReturn(owner, { id: await fileAsShown() })).toMatchObject({ collected: 1498 });
  });

  test('on two tablets at once gives one return, and leaves nothing behind on the other', async () => {
    const { owner, other, sell, moveTo } = await quebec();
    await sell(owner);
    await syncAll(owner, other);
    moveTo('2027-04-02');
    const outcomes = await Promise.allSettled([owner, other].map((tablet) => fileReturn(tablet, MARCH)));
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await syncAll(owner, other);
    for (const tablet of [owner, other]) {
      expect(await listFiledReturns(tablet)).toHaveLength(1);
      expect(await countUnsynced(tablet.till.db)).toMatchObject({ pending: 0, failed: 0 });
    }
  });

  test('needs a connection', async () => {
    const server = await startScratchServer();
    const { owner } = await openShop(server.url, {}, nodeDevice());
    const engine = startSync(owner.till);
    onTestFinished(engine.stop);
    await fileReturn(owner, { through: '2020-03-31' }, engine);
    await server.close();
    await expect(fileReturn(owner, { through: '2020-06-30' }, engine)).rejects.toMatchObject({
      code: 'outage',
    });
    expect(await listFiledReturns(owner)).toHaveLength(1);
  });
});

test('the return of a business that reclaims no tax has no purchases', async () => {
  const { owner } = await quebec();
  await saveBusiness(owner, { reclaimsTax: false });
  await saveExpense(owner, { id: 'rent', category: 'Rent', amount: 90000 });
  expect(Object.keys(await sheetsOfReturn(owner, {}))).toEqual([
    'Summary',
    'Payable by tax',
    'Taxed sales',
    'Sales with no tax',
    'Exempt sales',
  ]);
});

test.each([
  [1, 1, '2028-02-10', '2028-02-01', '2028-02-29'],
  [3, 2, '2027-01-31', '2026-11-01', '2027-01-31'],
  [3, 12, '2027-03-01', '2027-03-01', '2027-05-31'],
  [12, 4, '2027-03-31', '2026-04-01', '2027-03-31'],
])('periods of %i months from month %i put %s in %s to %s', (months, firstMonth, day, from, to) => {
  expect(filingPeriod({ months, firstMonth }, day)).toEqual({ from, to });
});
