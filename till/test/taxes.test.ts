import { marginOn } from '@point-sale/core/tax/breakdown';
import { pushAnswer } from '@point-sale/core/sync/api';
import { describe, expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { saveBusiness } from '../src/business/business';
import { deleteCategory, listCategories, moveCategory, saveCategory } from '../src/catalog/categories';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { readWorkplace } from '../src/operations/operator';
import { serverOf } from '../src/sync/client';
import { assignRate } from '../src/tax/assign';
import { isTaxQuestionOpen, skipTaxQuestion } from '../src/tax/question';
import { archiveRate, changePercent, createRate, editRate, withdrawPercent } from '../src/tax/rates';
import { explainRate, readRate, readTaxSetUp } from '../src/tax/set-up';
import { realServer } from './support/server';

const { newShop } = realServer();
const DAY = 86_400_000;
const parts = (...percents) => percents.map((pct, index) => ({ name: `Part ${index}`, pct: pct * 10_000 }));
const addRate = (owner, name, pct, more = {}) =>
  createRate(owner, { name, kind: 'standard', inclusive: false, parts: parts(pct), ...more });
const addProduct = (owner, sku, more = {}) =>
  saveProduct(owner, { name: sku, sku, salePrice: 1000, ...more });
const pctOf = async (tablet, productId) => (await readProduct(tablet, productId)).rate.parts[0].pct / 10_000;

/** Sends a change that the till itself would not make, and returns the server's reason for refusing it. */
async function serverRefuses({ till, userId }, kind, data) {
  const change = {
    id: till.newId(),
    kind,
    data,
    storeId: null,
    tabletId: 't',
    actorId: userId,
    approverId: null,
    at: Date.UTC(2028),
  };
  const answer = await serverOf(till)(
    { method: 'POST', url: '/sync/push', data: { changes: [change] } },
    pushAnswer,
  );
  return answer.rejected[0]?.reason;
}

describe('percentages', () => {
  test('a new one replaces that of its day, leaves later ones scheduled, and can be withdrawn until it starts', async () => {
    const { owner, clock } = await newShop();
    const rateId = await addRate(owner, 'VAT', 10, { isDefault: true });
    const productId = await addProduct(owner, 'A');
    for (const [from, pct] of [
      ['2027-03-05', 15],
      ['2027-03-03', 11],
      ['2027-03-03', 12],
    ]) {
      await changePercent(owner, { rateId, from, parts: parts(pct) });
    }
    const { scheduled } = await readRate(owner, rateId);
    expect(scheduled).toMatchObject([{ from: '2027-03-03', parts: parts(12) }, { from: '2027-03-05' }]);

    clock.now += 2 * DAY;
    await expect(withdrawPercent(owner, scheduled[0].id)).rejects.toThrow('has not started');
    await withdrawPercent(owner, scheduled[1].id);
    clock.now += 5 * DAY;
    expect(await pctOf(owner, productId)).toBe(12);
  });

  test("one tablet's rename does not undo another's new percentage", async () => {
    const { owner, addTablet } = await newShop();
    const rateId = await addRate(owner, 'VAT', 10);
    await syncAll(owner);
    const other = await addTablet();
    await changePercent(owner, { rateId, parts: parts(12) });
    await editRate(other, rateId, { name: 'PPN' });
    await syncAll(owner, other);
    for (const tablet of [owner, other])
      expect(await readRate(tablet, rateId)).toMatchObject({ name: 'PPN', parts: parts(12) });
  });

  test('a part stays with its tax when its rate is renamed', async () => {
    const { owner, clock } = await newShop();
    const named = (name) => ({ parts: [{ name, pct: 5_0000 }] });
    const rateIds = [
      await addRate(owner, 'VAT', 5, named('VAT')),
      await addRate(owner, 'Books', 5, named('GST')),
    ];
    await changePercent(owner, { rateId: rateIds[0], from: '2027-03-02', ...named('VAT') });
    await editRate(owner, rateIds[0], { name: 'PPN' });
    await editRate(owner, rateIds[1], { name: 'Printed books' });
    const partNames = async () => (await readTaxSetUp(owner)).rates.map((rate) => rate.parts[0].name);
    expect(await partNames()).toEqual(['VAT', 'GST']);
    clock.now += DAY;
    expect(await partNames()).toEqual(['VAT', 'GST']);
  });

  test.each([
    ['with an unnamed part among several', { parts: [{ name: '', pct: 1 }, ...parts(5)] }, 'Enter a name'],
    ['over 100', { parts: parts(101) }, 'at most 100%'],
    ['whose parts add up to over 100', { parts: parts(60, 41) }, 'more than 100%'],
    ['with too many decimals', { parts: [{ name: 'VAT', pct: 0.5 }] }, 'at most 4 decimals'],
    ['from a past day', { from: '2027-02-28' }, 'today or a later day'],
  ])('one %s is refused on the tablet and by the server', async (_, bad, reason) => {
    const { owner } = await newShop();
    const percent = { rateId: await addRate(owner, 'VAT', 10), from: '2027-03-01', parts: parts(5), ...bad };
    await expect(changePercent(owner, percent)).rejects.toThrow(reason);
    const data = { ...percent, id: `${percent.rateId}:${percent.from}`, day: '2027-03-01', withdrawn: false };
    expect(await serverRefuses(owner, 'taxPercent', data)).toMatch(reason);
  });
});

test("a rate added on a tablet that is behind leaves the business's default alone", async () => {
  const { owner, addTablet, clock } = await newShop();
  const other = await addTablet();
  await addRate(owner, 'VAT', 20, { isDefault: true });
  clock.now += 1000;
  await addRate(other, 'Reduced', 5);
  await syncAll(owner, other);
  expect(await pctOf(other, await addProduct(other, 'A'))).toBe(20);
});

test('the tax question is asked on the first tablet, and skipping it there undoes no edit', async () => {
  const { owner, addTablet, clock } = await newShop();
  const other = await addTablet();
  expect([await isTaxQuestionOpen(owner), await isTaxQuestionOpen(other)]).toEqual([true, false]);
  await saveBusiness(other, { taxNumber: 'GB 123' });
  clock.now += 1000;
  await skipTaxQuestion(owner);
  await syncAll(owner, other);
  expect(await isTaxQuestionOpen(owner)).toBe(false);
  expect((await readWorkplace(owner)).business.taxNumber).toBe('GB 123');
});

describe('archiving', () => {
  const archived = (id) => ({
    id,
    name: 'Old',
    kind: 'standard',
    inclusive: false,
    archived: true,
    replacedById: null,
  });

  test.each([
    ['a product', (owner, taxRateId) => addProduct(owner, 'A', { taxRateId })],
    ['an empty category', (owner, defaultRateId) => saveCategory(owner, { name: 'Food', defaultRateId })],
    [
      'a rate that it replaced',
      async (owner, id) => archiveRate(owner, await addRate(owner, 'Older', 1, { isDefault: true }), id),
    ],
  ])('a rate used by %s needs a replacement, on the tablet and at the server', async (_, use) => {
    const { owner } = await newShop();
    const rateId = await addRate(owner, 'Old', 10);
    await use(owner, rateId);
    await syncAll(owner);
    await expect(archiveRate(owner, rateId, null)).rejects.toMatchObject({ code: 'rateInUse' });
    expect(await serverRefuses(owner, 'taxRate', archived(rateId))).toMatch('in use');
  });

  test('a rate that is no longer used needs none', async () => {
    const { owner, addTablet } = await newShop();
    const rateId = await addRate(owner, 'Old', 10);
    const productId = await addProduct(owner, 'A', { taxRateId: rateId });
    await syncAll(owner);
    await assignRate(owner, null, [productId]);
    await archiveRate(owner, rateId, null);
    await syncAll(owner);
    expect(await readTaxSetUp(await addTablet())).toMatchObject({
      rates: [],
      archived: [{ name: 'Old' }],
      untaxedCount: 1,
    });
  });

  test('a rate chosen while another tablet archived it is charged and flagged until it is replaced', async () => {
    const { owner, addTablet } = await newShop();
    const [old, standard] = [await addRate(owner, 'Old', 10), await addRate(owner, 'Standard', 20)];
    await syncAll(owner);
    const other = await addTablet();
    await archiveRate(owner, old, null);
    const productId = await addProduct(other, 'A', { taxRateId: old });
    await syncAll(owner, other);
    expect(await pctOf(owner, productId)).toBe(10);
    expect((await readTaxSetUp(owner)).archived).toMatchObject([{ inUse: true, productCount: 1 }]);
    expect(await explainRate(owner, { taxRateId: old, categoryId: null })).toMatchObject({
      isArchived: true,
    });

    await archiveRate(owner, old, standard);
    await syncAll(owner, other);
    expect(await pctOf(other, productId)).toBe(20);
    expect((await readTaxSetUp(other)).archived).toMatchObject([{ inUse: false, replacedBy: 'Standard' }]);
  });

  test('look-up follows replacements, and stops before a cycle made on two tablets', async () => {
    const { owner, addTablet } = await newShop();
    const [first, second] = [await addRate(owner, 'First', 1), await addRate(owner, 'Second', 2)];
    const productId = await addProduct(owner, 'A', { taxRateId: first });
    await syncAll(owner);
    const other = await addTablet();
    await archiveRate(owner, first, second);
    expect(await pctOf(owner, productId)).toBe(2);
    await archiveRate(other, second, first);
    await syncAll(owner, other);
    expect([await pctOf(owner, productId), await pctOf(other, productId)]).toEqual([2, 2]);
  });
});

test('a rate counts the products that it reaches, by whatever default', async () => {
  const { owner } = await newShop();
  const [standard, low] = [
    await addRate(owner, 'Standard', 20, { isDefault: true }),
    await addRate(owner, 'Low', 5),
  ];
  const categoryId = await saveCategory(owner, { name: 'Food', defaultRateId: low });
  const ids = [
    await addProduct(owner, 'A'),
    await addProduct(owner, 'B', { categoryId }),
    await addProduct(owner, 'C', { categoryId, taxRateId: standard }),
  ];
  const counts = async () =>
    (await readTaxSetUp(owner)).rates.map(({ name, productCount }) => [name, productCount]);
  expect(await counts()).toEqual([
    ['Low', 1],
    ['Standard', 2],
  ]);
  await assignRate(owner, low, ids);
  expect(await counts()).toEqual([
    ['Low', 3],
    ['Standard', 0],
  ]);
  await expect(addRate(owner, ' low ', 7)).rejects.toMatchObject({ code: 'nameTaken' });
});

test('categories move, and are deleted only when empty', async () => {
  const { owner } = await newShop();
  const ids = [];
  for (const name of ['A', 'B', 'C']) ids.push(await saveCategory(owner, { name }));
  await addProduct(owner, 'Tea', { categoryId: ids[0] });
  await moveCategory(owner, ids[0], 9);
  await moveCategory(owner, ids[2], -9);
  await expect(deleteCategory(owner, ids[0])).rejects.toMatchObject({ code: 'categoryInUse' });
  await deleteCategory(owner, ids[1]);
  expect((await listCategories(owner)).map(({ name }) => name)).toEqual(['C', 'A']);
});

test('the margin is on the price without tax', () => {
  expect(marginOn(1000, 60_000, 2)).toBe(40_0000);
  expect(marginOn(0, 60_000, 2)).toBeNull();
});
