import { mergeEdits } from '@point-sale/core/log/merge';
import { CHANGE_FORMAT } from '@point-sale/core/log/upgrade';
import { purchaseHistory } from '@point-sale/core/purchasing/history';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { beforeAll, expect, test } from 'vitest';
import { newBusiness } from './support/client';
import { newServer } from './support/storage';

let url;
beforeAll(async () => void ({ url } = await newServer()));

const codesOf = ({ rejected }) => rejected.map(({ code }) => code);
const speaking = (version) => ({ [PROTOCOL_HEADER]: String(version) });

/** A change with no `v`, as protocol 1 sent it. */
const pushOld = async (tablet, change) =>
  (await tablet.send('POST', '/sync/push', { changes: [change] }, speaking(1))).body;

const recordOf = async (tablet, { data: { id } }) =>
  mergeEdits((await tablet.pull()).changes).find(({ data }) => data.id === id).data;

test('an edit must follow its creation, carry what travels together, and leave a valid record', async () => {
  const { owner, make } = await newBusiness(url);
  const [expense, sale] = [make('expense'), make('sale')];
  expect(codesOf(await owner.push([make.edit(expense, { note: 'March' })]))).toEqual(['targetMissing']);

  await owner.save(expense, sale);
  const refused = [
    make.edit(expense, { amount: 5 }),
    make.edit(expense, { amount: 5, tax: 6, rate: null, typedTaxes: null }),
    make.edit(expense, { category: '' }),
    make.edit(sale, { total: 1 }),
  ];
  // Part of a sale cannot be packed, so these go spelled out.
  const changes = refused.map((change) => ({ v: CHANGE_FORMAT, ...change }));
  expect(codesOf((await owner.send('POST', '/sync/push', { changes })).body)).toEqual(
    Array(4).fill('invalid'),
  );

  await owner.save(make.edit(expense, { note: 'March' }));
  expect(await recordOf(owner, expense)).toEqual({ ...expense.data, note: 'March' });
});

test('a whole record from an older tablet is taken, unless it would undo an edit', async () => {
  const { owner, make } = await newBusiness(url);
  const product = make('product');
  await owner.save(product);
  expect(codesOf(await pushOld(owner, make('product', { ...product.data, name: 'Rye flour' })))).toEqual([]);

  await owner.save(make.edit(product, { salePrice: 1200 }));
  expect(codesOf(await pushOld(owner, make('product', { ...product.data, reorderLevel: 5000 })))).toEqual([
    'conflict',
  ]);
  expect(await recordOf(owner, product)).toMatchObject({
    name: 'Rye flour',
    salePrice: 1200,
    reorderLevel: 0,
  });
});

test('an edit that such a record has overtaken is refused, and not lost in silence', async () => {
  const { owner, make } = await newBusiness(url);
  const product = make('product');
  const offline = make.edit(product, { salePrice: 1200 });
  await owner.save(product);
  await pushOld(owner, make('product', { ...product.data, name: 'Rye flour' }));
  expect(codesOf(await owner.push([offline]))).toEqual(['conflict']);
});

test.each(['first', 'second'])(
  'two older tablets do not undo each other when the later record arrives %s',
  async (turn) => {
    const { owner, make } = await newBusiness(url);
    const product = make('product');
    await owner.save(product);
    const repriced = make('product', { ...product.data, salePrice: 1200 }, { tabletId: 'front' });
    const renamed = make('product', { ...product.data, name: 'Rye flour' }, { tabletId: 'back' });
    const [first, second] = turn === 'first' ? [renamed, repriced] : [repriced, renamed];
    expect(codesOf(await pushOld(owner, first))).toEqual([]);
    expect(codesOf(await pushOld(owner, second))).toEqual(['conflict']);
    expect(await recordOf(owner, product)).toMatchObject(first.data);
  },
);

test('an order that an older tablet sent reads as sent, and an edit that it never received is flagged', async () => {
  const { owner, make } = await newBusiness(url);
  const order = make('order');
  const line = make('orderLine', { packCost: 10_000 }, { target: order });
  const push = async (change) => expect(codesOf(await pushOld(owner, change))).toEqual([]);
  await push(order);
  await push(line);
  await owner.save(make.edit(line, { ...line.data, packCost: 90_000 }));
  await push(make('orderSent', {}, { target: order }));
  expect(purchaseHistory(mergeEdits((await owner.pull()).changes))).toMatchObject({
    lines: [{ packCost: 10_000 }],
    flaggedEdits: [{ edited: { packCost: 90_000 } }],
  });
});

test('an older tablet pushes but cannot pull, and a newer one does neither', async () => {
  const { owner, make } = await newBusiness(url);
  const sale = make('sale');
  expect((await pushOld(owner, sale)).accepted).toEqual([sale.id]);
  expect(await owner.send('GET', '/sync/pull', undefined, speaking(1))).toMatchObject({
    status: 426,
    body: { message: expect.stringContaining('Update the app') },
  });
  expect(
    await owner.send('POST', '/sync/push', { changes: [] }, speaking(PROTOCOL_VERSION + 1)),
  ).toMatchObject({
    status: 426,
    body: { message: expect.stringContaining('Update the server') },
  });
});
