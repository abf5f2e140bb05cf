import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { ringUp } from '../../tools/harness/selling';
import { openShop, syncAll } from '../../tools/harness/shop';
import { readCaches } from '../../tools/harness/snapshot';
import { saveUser } from '../src/access/users';
import { readProduct } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { saveExpense } from '../src/expenses/expenses';
import { readLogged } from '../src/log/changes';
import { bringUpToDate } from '../src/log/rebuild';
import { inSlices, setAttention } from '../src/log/slices';
import { openTill } from '../src/open-till';
import { write } from '../src/operations/write';
import { previewDelivery, receiveDelivery } from '../src/purchasing/receiving';
import { countStock } from '../src/stock/adjust';
import { listMovements } from '../src/stock/movements';
import { approveFailed, withdrawFailed } from '../src/syncing/failed';
import { listUnsynced } from '../src/syncing/unsynced';
import { withVendor } from './support/buying';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop, url } = realServer();
const tea = { name: 'Tea', sku: 'TEA', salePrice: 250 };

describe('a refused change', () => {
  /** The manager's changes are refused, since another tablet has deactivated them. */
  async function withDismissedManager() {
    const shop = await withStaff(await newShop());
    await syncAll(shop.owner);
    const other = { ...(await shop.addTablet()), storeId: shop.owner.storeId };
    await saveUser(other, { id: shop.manager.userId, active: false });
    await syncAll(other);
    return { ...shop, other };
  }

  test('that created a record holds back its edits, until it is approved', async () => {
    const { owner, manager, other } = await withDismissedManager();
    const id = await saveProduct(manager, tea);
    await saveProduct(owner, { id, salePrice: 300 });
    await syncAll(owner);
    const [failed] = await listUnsynced(owner, 'failed');
    expect(await listUnsynced(owner, 'pending')).toMatchObject([{ title: 'Tea', waiting: true }]);

    await approveFailed(owner, [failed.id]);
    await syncAll(owner, other);
    expect(await readProduct(other, id)).toMatchObject({ name: 'Tea', salePrice: 300 });
  });

  test('that is withdrawn brings back the edit that it had replaced', async () => {
    const { owner, manager, productId: id } = await withDismissedManager();
    await saveProduct(owner, { id, salePrice: 1100 });
    await saveProduct(manager, { id, salePrice: 1 });
    await saveProduct(owner, { id, name: 'Sencha' });
    await syncAll(owner);
    await withdrawFailed(owner, (await listUnsynced(owner, 'failed'))[0].id, 'Not theirs to set');
    expect(await readProduct(owner, id)).toMatchObject({ name: 'Sencha', salePrice: 1100 });
  });
});

test('an edit reads no more after a hundred edits than after one', async () => {
  const { owner, addTablet } = await newShop();
  const id = await saveProduct(owner, tea);
  for (let salePrice = 1; salePrice <= 100; salePrice++) await saveProduct(owner, { id, salePrice });
  await syncAll(owner);

  for (const tablet of [owner, await addTablet()]) {
    expect([...(await readLogged(tablet.till.db, [`product:${id}`])).values()].flat()).toHaveLength(2);
    expect((await readProduct(tablet, id)).salePrice).toBe(100);
  }
});

test('each write announces what it changed, and no more', async () => {
  const { owner } = await newShop();
  const productId = await saveProduct(owner, tea);
  const heard = [];
  owner.till.subscribe(({ changed }) => heard.push(changed.toSorted().join()));

  await ringUp(owner, [{ productId }]);
  await saveExpense(owner, { id: 'rent', category: 'Rent', amount: 100 });
  await saveProduct(owner, { id: productId, salePrice: 250 });
  await syncAll(owner);
  expect(heard).toEqual(['changes,sales,stock', 'changes,expenses', 'changes']);
});

test('a long job takes small slices while someone is selling', async () => {
  const { till } = (await newShop()).owner;
  const sizes = [];
  await inSlices(till, Array(2025).fill(0), async (_, slice) => {
    sizes.push(slice.length);
    setAttention(till, 'selling');
  });
  expect(sizes).toEqual([2000, 10, 10, 5]);
});

test('derived tables rebuild themselves when their version moves, and carry on after a power cut', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const { owner } = await openShop(url(), {}, nodeDevice({ dir }));
  const { till } = owner;
  const productId = await saveProduct(owner, tea);
  await write(owner, ({ record }) => {
    for (let count = 0; count < 2100; count++)
      record('stockAdjustment', { productId, delta: 1000, reason: 'return', note: '' });
  });
  const caches = await readCaches(till);
  await bringUpToDate({ ...till, projections: till.projections.slice(0, 1) });
  await till.db.destroy();

  const shares = [];
  const cutOnce = (share) => {
    if (shares.push(share) === 5) throw new Error('Power cut');
  };
  await expect(openTill(till.device, till.session, cutOnce)).rejects.toThrow('Power cut');
  const reopened = await openTill(till.device, till.session, cutOnce);
  expect(shares.map((share) => share.toFixed(2))).toEqual(['0.00', '0.00', '0.48', '0.50', '0.98', '0.98']);
  expect(await readCaches(reopened)).toEqual(caches);
  await reopened.db.destroy();
});

test.each([
  [true, 20_000, 0],
  [false, 40_000, 20_000],
])(
  'goods that a count of their own day included (%s) leave stock at %i',
  async (includedInCount, stockQty, difference) => {
    const { owner, clock, productId, vendorId, line } = await withVendor(await newShop());
    const delivery = { id: 'delivery', vendorId, lines: [{ ...line, packs: 20_000 }], includedInCount };
    expect((await previewDelivery(owner, delivery)).products).toMatchObject([{ mayBeCounted: false }]);
    await countStock(owner, { productId, counted: 20_000 });
    clock.now += 1000;

    expect((await previewDelivery(owner, delivery)).products).toMatchObject([
      { mayBeCounted: true, stock: { after: stockQty } },
    ]);
    await receiveDelivery(owner, delivery);
    expect(await readProduct(owner, productId)).toMatchObject({ stockQty, unitCost: 25_000 });
    expect(await listMovements(owner, { productId })).toContainEqual(
      expect.objectContaining({ counted: 20_000, delta: difference }),
    );
  },
);
