import { describe, expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { listSales, readSale } from '../src/sales/history';
import { loadCart, saveCart } from '../src/sales/open-cart';
import { sell } from '../src/sales/sell';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';

const { newShop } = realServer();
const tea = { name: 'Green tea', sku: 'TEA-1', salePrice: 10000, openingStock: 5000, unitCost: 600000 };

describe('a sale', () => {
  test('is priced, saved as pending, and reaches a second tablet', async () => {
    const { owner, addTablet } = await newShop();
    const other = await addTablet();
    await createRate(owner, {
      name: 'Tax',
      kind: 'standard',
      inclusive: false,
      parts: [{ name: 'Tax', pct: 100000 }],
      isDefault: true,
    });
    const productId = await saveProduct(owner, tea);
    await ringUp(owner, [{ productId, discount: { percent: 50000 } }]);
    expect(await listSales(owner)).toMatchObject([
      { number: 'MAIN-20270301-A0001', total: 10450, syncState: 'pending' },
    ]);

    await syncAll(owner, other);
    for (const tablet of [owner, other]) {
      expect(await listSales(tablet)).toMatchObject([{ total: 10450, syncState: 'synced' }]);
      expect(await readProduct(tablet, productId)).toMatchObject({ stockQty: 4000, unitCost: 600000 });
    }
  });

  test.each([
    ['line', { percent: 1500000 }, null],
    ['cart', null, { percent: 1000001 }],
  ])('stops at zero when more than the whole is taken off the %s', async (_, onLine, onCart) => {
    const { owner } = await newShop();
    const productId = await saveProduct(owner, tea);
    await ringUp(owner, [{ productId, discount: onLine }], { discount: onCart });
    await syncAll(owner);
    expect(await listSales(owner)).toMatchObject([{ total: 0, syncState: 'synced' }]);
  });

  test('is made once when its cart is charged twice', async () => {
    const { owner } = await newShop();
    const cart = await fillCart(owner, [{ productId: await saveProduct(owner, tea) }]);
    const answers = await Promise.all(
      [1, 2].map(() => sell(owner, cart, [{ method: 'card', amount: 10000 }])),
    );
    const saved = await readSale(owner, cart.id);
    expect(answers).toEqual([saved, saved]);
    expect(await listSales(owner)).toHaveLength(1);
  });

  test('that cannot be saved for a full disk leaves the cart and uses no number', async () => {
    const { owner } = await newShop();
    const productId = await saveProduct(owner, tea);
    const cart = await fillCart(owner, Array(1000).fill({ productId }));
    // A sale is smaller than its cart, and would fit in the pages that a whole stored cart leaves.
    const stored = { ...cart, lines: cart.lines.slice(0, 1) };
    await saveCart(owner, stored);
    const pragma = (sql) => owner.till.db.executeQuery({ sql, parameters: [], query: { kind: 'RawNode' } });
    await pragma('vacuum');
    await pragma('pragma max_page_count = 1');
    const tenders = [{ method: 'cash', amount: 10_000_000 }];
    await expect(sell(owner, cart, tenders)).rejects.toThrow(/out of storage/);
    expect(await loadCart(owner)).toEqual({ ...stored, id: expect.any(String) });

    await pragma('pragma max_page_count = 100000');
    await sell(owner, cart, tenders);
    expect(await listSales(owner)).toMatchObject([{ number: 'MAIN-20270301-A0001' }]);
    expect((await loadCart(owner)).lines).toEqual([]);
  });
});
