import { describe, expect, test } from 'vitest';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveUser } from '../src/access/users';
import { findByCode, listProducts, readProduct } from '../src/catalog/product-queries';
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
    await Promise.all([1, 2].map(() => sell(owner, cart, [{ method: 'card', amount: 10000 }])));
    expect(await listSales(owner)).toHaveLength(1);
  });

  test('that cannot be saved for a full disk leaves the cart and uses no number', async () => {
    const { owner } = await newShop();
    const productId = await saveProduct(owner, tea);
    const cart = await fillCart(owner, Array(200).fill({ productId }));
    await saveCart(owner, cart);
    const pragma = (sql) => owner.till.db.executeQuery({ sql, parameters: [], query: { kind: 'RawNode' } });
    await pragma('pragma max_page_count = 1');
    const tenders = [{ method: 'cash', amount: 2000000 }];
    await expect(sell(owner, cart, tenders)).rejects.toThrow(/full/);
    expect(await loadCart(owner)).toEqual(cart);

    await pragma('pragma max_page_count = 100000');
    await sell(owner, cart, tenders);
    expect(await listSales(owner)).toMatchObject([{ number: 'MAIN-20270301-A0001' }]);
    expect((await loadCart(owner)).lines).toEqual([]);
  });

  test('is hidden from other cashiers, who also see no costs', async () => {
    const { owner } = await newShop();
    const productId = await saveProduct(owner, tea);
    const userId = await saveUser(owner, {
      displayName: 'Cashier',
      role: 'cashier',
      storeIds: [owner.storeId],
      active: true,
    });
    const cashier = { ...owner, userId };
    const saleId = await ringUp(owner, [{ productId }]);
    expect(await listSales(cashier)).toEqual([]);
    await expect(readSale(cashier, saleId)).rejects.toMatchObject({ code: 'forbidden' });
    expect((await readProduct(cashier, productId)).unitCost).toBeNull();
    await expect(saveProduct(cashier, { id: productId, salePrice: 1 })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('product lookup', () => {
  test.each([
    ['creme', ['Crème fraîche']],
    ['BREAD', ['Bread roll', 'Shortbread']],
    ['roll bre', ['Bread roll']],
    ['dai-7', ['Crème fraîche']],
    ['03600', ['Shortbread']],
    ['茶', ['绿茶饮料']],
    ['100%', []],
  ])('"%s" finds %j', async (text, names) => {
    const { owner } = await newShop();
    await saveProduct(owner, { name: 'Crème fraîche', sku: 'DAI-7', salePrice: 1 });
    await saveProduct(owner, { name: 'Shortbread', sku: 'B1', barcode: '036000291452', salePrice: 1 });
    await saveProduct(owner, { name: 'Bread roll', sku: 'B2', salePrice: 1 });
    await saveProduct(owner, { name: '绿茶饮料', sku: 'T1', salePrice: 1 });
    expect((await listProducts(owner, { text })).map(({ name }) => name)).toEqual(names);
  });

  test('takes UPC-A and EAN-13 as one barcode, and SKUs in any case as one SKU', async () => {
    const { owner } = await newShop();
    const id = await saveProduct(owner, { ...tea, barcode: '036000291452' });
    expect((await findByCode(owner, '0036000291452')).id).toBe(id);
    await expect(saveProduct(owner, { ...tea, sku: 'tea-1' })).rejects.toMatchObject({ field: 'sku' });
    await expect(saveProduct(owner, { ...tea, sku: 'X', barcode: '0036000291452' })).rejects.toMatchObject({
      field: 'barcode',
    });
  });
});
