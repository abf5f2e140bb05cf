import { describe, expect, test } from 'vitest';
import { saveBusiness } from '../src/business/business';
import { saveStore } from '../src/business/stores';
import { deleteCategory, saveCategory } from '../src/catalog/categories';
import { listProductIds, listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { assignRate } from '../src/tax/assign';
import { previewPrices } from '../src/tax/price-preview';
import { archiveRate, changePercent, createRate, editRate } from '../src/tax/rates';
import { readRate, readTaxSetUp } from '../src/tax/set-up';
import { realServer } from './support/server';
import { branch } from './support/staffed-shop';

const { newShop } = realServer();
const partsOf = (percent) => [{ name: 'Tax', pct: percent * 10_000 }];
const rateOf = (name, percent, inclusive) => ({ name, kind: 'standard', inclusive, parts: partsOf(percent) });

/** Lamp, Rug and the branch's Vase are at the default, Book at its category's rate, and Wine at its own. */
async function furnishedShop() {
  const { owner } = await newShop();
  const standard = await createRate(owner, { ...rateOf('Standard', 20, true), isDefault: true });
  const added = await createRate(owner, rateOf('Added', 8, false));
  const low = await createRate(owner, rateOf('Low', 5, false));
  const books = await saveCategory(owner, { name: 'Books', defaultRateId: low });
  const inBranch = { ...owner, storeId: await saveStore(owner, branch) };
  const add = (name, more = {}, who = owner) =>
    saveProduct(who, { name, sku: name, salePrice: 4999, ...more });
  const [lamp, wine] = [await add('Lamp'), await add('Wine', { taxRateId: added })];
  await add('Rug');
  await add('Book', { categoryId: books });
  await add('Vase', {}, inBranch);
  return { owner, inBranch, add, standard, added, low, books, lamp, wine };
}

describe('the preview names exactly the products that are then taxed differently', () => {
  test.each([
    [
      'an included rate is replaced by an added one',
      { Lamp: 5399, Rug: 5399, Vase: 5399 },
      ({ standard, added }) => ({ taxRate: { id: standard, archived: true, replacedById: added } }),
      ({ owner, standard, added }) => archiveRate(owner, standard, added),
    ],
    [
      'a rate is switched to added',
      { Lamp: 5999, Rug: 5999, Vase: 5999 },
      ({ standard }) => ({ taxRate: { id: standard, inclusive: false } }),
      ({ owner, standard }) => editRate(owner, standard, { inclusive: false }),
    ],
    [
      'a rate is renamed',
      {},
      ({ standard }) => ({ taxRate: { id: standard, name: 'Full' } }),
      ({ owner, standard }) => editRate(owner, standard, { name: 'Full' }),
    ],
    [
      'a percentage starts today',
      { Book: 5299 },
      ({ low }) => ({ taxPercent: { rateId: low, from: '2027-03-01', parts: partsOf(6) } }),
      ({ owner, low }) => changePercent(owner, { rateId: low, parts: partsOf(6) }),
    ],
    [
      'a new rate becomes the default',
      { Lamp: 5499, Rug: 5499, Vase: 5499 },
      ({ owner }) => ({
        business: { id: owner.till.session.businessId, defaultRateId: 'new' },
        taxRate: { id: 'new', ...rateOf('New', 10, false) },
        taxPercent: { rateId: 'new', from: '2027-03-01', parts: partsOf(10) },
      }),
      ({ owner }) => createRate(owner, { ...rateOf('New', 10, false), isDefault: true }),
    ],
    [
      "the business's default is removed",
      { Lamp: 4999, Rug: 4999, Vase: 4999 },
      ({ owner }) => ({ business: { id: owner.till.session.businessId, defaultRateId: null } }),
      ({ owner }) => saveBusiness(owner, { defaultRateId: null }),
    ],
    [
      'another store gets a default',
      { Vase: 5399 },
      ({ inBranch, added }) => ({ store: { id: inBranch.storeId, defaultRateId: added } }),
      ({ owner, inBranch, added }) => saveStore(owner, { id: inBranch.storeId, defaultRateId: added }),
    ],
    [
      "a category's default changes",
      { Book: 5399 },
      ({ books, added }) => ({ category: { id: books, defaultRateId: added } }),
      ({ owner, books, added }) => saveCategory(owner, { id: books, defaultRateId: added }),
    ],
    [
      'a product moves to a category, at a new price',
      { Lamp: 1050 },
      ({ lamp, books }) => ({ products: [{ id: lamp, categoryId: books, salePrice: 1000 }] }),
      ({ owner, lamp, books }) => saveProduct(owner, { id: lamp, categoryId: books, salePrice: 1000 }),
    ],
    [
      'products are sent back to their default',
      { Wine: 4999 },
      ({ lamp, wine }) => ({ products: [lamp, wine].map((id) => ({ id, taxRateId: null })) }),
      ({ owner, lamp, wine }) => assignRate(owner, null, [lamp, wine]),
    ],
  ])('when %s', async (_, prices, proposalOf, save) => {
    const shop = await furnishedShop();
    const readCharges = async () =>
      [...(await listProducts(shop.owner)), ...(await listProducts(shop.inBranch))].map(({ name, rate }) => ({
        name,
        charge: `${rate?.inclusive} ${rate?.parts[0].pct}`,
      }));
    const before = await readCharges();
    const { count, examples } = await previewPrices(shop.owner, proposalOf(shop));
    expect(Object.fromEntries(examples.map(({ name, after }) => [name, after]))).toEqual(prices);
    expect(await readCharges()).toEqual(before);

    await save(shop);
    const changed = (await readCharges()).filter(({ charge }, index) => charge !== before[index].charge);
    expect(changed.map(({ name }) => name)).toEqual(Object.keys(prices));
    expect(count).toBe(changed.length);
  });
});

test('each move from one rate to another is counted and has an example, as are the rates that are lost', async () => {
  const { owner, add, low } = await furnishedShop();
  for (const name of ['A', 'B', 'C', 'D']) await add(name);
  const products = (await listProductIds(owner, {})).map((id) => ({ id, taxRateId: low }));
  const preview = await previewPrices(owner, { products });
  expect(preview).toMatchObject({
    count: 7,
    ownRatesLost: 1,
    moves: [
      { before: { name: 'Standard' }, after: { name: 'Low' }, count: 6 },
      { before: { name: 'Added' }, after: { name: 'Low' }, count: 1 },
    ],
  });
  expect(preview.examples).toContainEqual(expect.objectContaining({ name: 'Wine', now: 5399, after: 5249 }));
});

test('withdrawing a scheduled percentage is shown as of its day', async () => {
  const { owner, low } = await furnishedShop();
  await changePercent(owner, { rateId: low, from: '2027-04-01', parts: partsOf(6) });
  const [scheduled] = (await readRate(owner, low)).scheduled;
  expect(await previewPrices(owner, { taxPercent: { ...scheduled, withdrawn: true } })).toMatchObject({
    day: '2027-04-01',
    examples: [{ name: 'Book', now: 5299, after: 5249 }],
  });
});

test('archived products count when their category is deleted, and keep their rate in use', async () => {
  const { owner, add } = await furnishedShop();
  const rateId = await createRate(owner, rateOf('Seasonal', 10, false));
  const id = await saveCategory(owner, { name: 'Winter', defaultRateId: rateId });
  await add('Sledge', { categoryId: id, archived: true });
  expect(await previewPrices(owner, { category: { id, archived: true } })).toMatchObject({
    count: 0,
    archivedCount: 1,
    examples: [{ name: 'Sledge', archived: true, now: 5499, after: 4999 }],
  });

  await deleteCategory(owner, id);
  await add('Skates', { taxRateId: rateId, archived: true });
  expect(await readRate(owner, rateId)).toMatchObject({ inUse: true, productCount: 0, archivedCount: 1 });
  await expect(archiveRate(owner, rateId, null)).rejects.toMatchObject({ code: 'rateInUse' });
});

test('a replaced rate names the one that applies now', async () => {
  const { owner, standard, added, low } = await furnishedShop();
  await archiveRate(owner, added, low);
  await archiveRate(owner, low, standard);
  expect((await readTaxSetUp(owner)).archived).toMatchObject([
    { name: 'Added', replacedBy: 'Standard' },
    { name: 'Low', replacedBy: 'Standard' },
  ]);
});
