import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { openShop, startScratchServer } from '../../tools/harness/shop';
import { saveProduct } from '../src/catalog/products';
import { adjustStock } from '../src/stock/adjust';
import { listMovements } from '../src/stock/movements';

test('a product’s history reaches back past days on which only others moved', async ({ onTestFinished }) => {
  const server = await startScratchServer();
  onTestFinished(server.close);
  let now = Date.now();
  const { owner } = await openShop(server.url, {}, nodeDevice({ now: () => now }));
  const tea = await saveProduct(owner, { name: 'Tea', sku: 'T', salePrice: 100 });
  const jam = await saveProduct(owner, { name: 'Jam', sku: 'J', salePrice: 100 });
  const moves = [
    [tea, 1],
    [jam, 1],
    [tea, 400],
    [tea, 0],
    [jam, 2],
    [tea, 1],
    [jam, 30],
  ];
  for (const [index, [productId, daysLater]] of moves.entries()) {
    now += daysLater * DAY_LENGTH + 1;
    await adjustStock(owner, { productId, delta: index + 1, reason: 'count', note: '' });
  }

  const history = async (limit) =>
    (await listMovements(owner, { productId: tea, limit })).map(({ delta, stockAfter }) => [
      delta,
      stockAfter,
    ]);
  const all = [
    [6, 14],
    [4, 8],
    [3, 4],
    [1, 1],
  ];
  for (const limit of [1, 2, 3, 4, 20]) expect(await history(limit)).toEqual(all.slice(0, limit));
});
