import { LATEST_CLOCK } from '@point-sale/core/fields';
import { beforeAll, expect, test } from 'vitest';
import { saleLine, saleOf } from './support/changes';
import { newBusiness } from './support/client';
import { newServer } from './support/storage';

let url;
beforeAll(async () => void ({ url } = await newServer()));

const codesOf = ({ rejected }) => rejected.map(({ code }) => code);

test("a manager's change cannot move the stock or cost of another store's product", async () => {
  const { owner, make, here, there, addAccount } = await newBusiness(url);
  const manager = await addAccount('manager');
  const [near, far] = [here, there].map((storeId) => make('product', {}, { storeId }));
  const order = make('order');
  await owner.save(near, far, order);
  const naming = ({ data: { id: productId } }) => {
    const delivery = make('delivery');
    delivery.data.lines[0].productId = productId;
    return [
      make('stockAdjustment', { productId }),
      make('typedCost', { productId }),
      make('sale', saleOf([{ ...saleLine, productId }])),
      make('orderLine', { productId }, { target: order }),
      delivery,
    ];
  };
  expect(codesOf(await manager.push(naming(far)))).toEqual(Array(5).fill('forbidden'));
  await manager.save(...naming(near));
});

test('no stamp is so late that the owner cannot deactivate its maker', async () => {
  const { owner, make, addAccount } = await newBusiness(url);
  const manager = await addAccount('manager');
  expect(codesOf(await manager.push([make('user', manager.user, { at: LATEST_CLOCK + 1 })]))).toEqual([
    'invalid',
  ]);
  await manager.save(make('user', manager.user, { at: LATEST_CLOCK }));
  await owner.save(make('user', { ...manager.user, active: false }, { at: LATEST_CLOCK + 1 }));
  expect((await manager.send('GET', '/sync/pull')).status).toBe(401);
});

test('a refund is refused unless its payments come to its total', async () => {
  const { owner, make } = await newBusiness(url);
  const target = make('sale');
  await owner.save(target);
  const paying = (...payments) =>
    make('refund', { payments: payments.map(([method, amount]) => ({ method, amount })) }, { target });
  const wrong = [
    paying(['card', 550], ['cash', 1]),
    paying(['card', 549]),
    paying(['card', 275], ['card', 275]),
  ];
  expect(codesOf(await owner.push(wrong))).toEqual(['arithmetic', 'arithmetic', 'invalid']);
  await owner.save(paying(['card', 50], ['cash', 500]));
});
