import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { backdate, syncAll } from '../../tools/harness/shop';
import { readProduct } from '../src/catalog/product-queries';
import { countStock } from '../src/stock/adjust';
import { listMovements } from '../src/stock/movements';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();

/** Two tablets that both show the stock, in whole units. Each act happens a minute after the last. */
async function shopWithStock(stock, { clockErrorOfB = 0 } = {}) {
  const shop = await withVendor(await newShop());
  const { owner: a, clock, productId } = shop;
  function count(tablet, units) {
    clock.now += MINUTE;
    return countStock(tablet, { productId, counted: units * 1000 });
  }
  function sell(tablet, units) {
    clock.now += MINUTE;
    return ringUp(tablet, [{ productId, qty: units * 1000 }]);
  }
  if (stock > 0) await count(a, stock);
  await syncAll(a);
  const b = await shop.addTablet();
  backdate(b, () => clock.now + clockErrorOfB);

  /** Each row of the history is its reason, the figure counted and the difference, oldest first. */
  async function expectAfterSync(units, history) {
    await syncAll(a, b);
    for (const tablet of [a, b]) {
      expect((await readProduct(tablet, productId)).stockQty).toBe(units * 1000);
      const movements = (await listMovements(tablet, { productId })).reverse();
      expect(
        movements.map(({ reason, counted, delta }) => [reason, counted && counted / 1000, delta / 1000]),
      ).toEqual(history);
    }
  }
  return { ...shop, a, b, count, sell, expectAfterSync };
}

test('a count absorbs an earlier sale that syncs later, and shows its difference as it now stands', async () => {
  const { a, b, count, sell, productId, expectAfterSync } = await shopWithStock(10);
  await sell(b, 3);
  await count(a, 7);
  expect((await listMovements(a, { productId }))[0]).toMatchObject({ counted: 7000, delta: -3000 });
  await expectAfterSync(7, [
    ['count', 10, 10],
    ['sale', null, -3],
    ['count', 7, 0],
  ]);
});

test('of the sales that arrive together, only those after the count lower the stock', async () => {
  const { a, b, count, sell, expectAfterSync } = await shopWithStock(10);
  await sell(b, 3);
  await count(a, 7);
  await sell(b, 2);
  await expectAfterSync(5, [
    ['count', 10, 10],
    ['sale', null, -3],
    ['count', 7, 0],
    ['sale', null, -2],
  ]);
});

test('two tablets that count one shelf take its loss off once', async () => {
  const { a, b, count, expectAfterSync } = await shopWithStock(10);
  await count(a, 7);
  await count(b, 7);
  await expectAfterSync(7, [
    ['count', 10, 10],
    ['count', 7, -3],
    ['count', 7, 0],
  ]);
});

test("goods that were counted are not added again by their delivery, entered under last week's day", async () => {
  const { a, clock, count, order, receive, line, expectAfterSync } = await shopWithStock(0);
  const orderId = await order({ lines: [{ ...line, packs: 20_000 }] });
  clock.now += 8 * DAY_LENGTH;
  await count(a, 20);
  await receive(orderId, 20_000, { day: '2027-03-02' });
  await expectAfterSync(20, [
    ['receive', null, 20],
    ['count', 20, 0],
  ]);
});

test('a count that agrees with stock is recorded, and still absorbs a late sale', async () => {
  const { a, b, count, sell, expectAfterSync } = await shopWithStock(10);
  await sell(b, 2);
  await count(a, 10);
  await expectAfterSync(10, [
    ['count', 10, 10],
    ['sale', null, -2],
    ['count', 10, 2],
  ]);
});

test.each([-3, 9])('counts and sales keep their order with a clock that is %i days out', async (days) => {
  const { a, b, count, sell, expectAfterSync } = await shopWithStock(10, {
    clockErrorOfB: days * DAY_LENGTH,
  });
  for (const [act, tablet, units] of [
    [sell, b, 1],
    [count, a, 8],
    [count, b, 7],
    [sell, a, 2],
  ]) {
    await act(tablet, units);
    await syncAll(a, b);
  }
  await expectAfterSync(5, [
    ['count', 10, 10],
    ['sale', null, -1],
    ['count', 8, -1],
    ['count', 7, -1],
    ['sale', null, -2],
  ]);
});
