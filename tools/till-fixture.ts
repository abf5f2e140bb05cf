/** Writes a small tablet database in today's format to till/test/fixtures, for later versions to open. */
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { setOwnPin } from '@point-sale/till/access/pins';
import { saveUser } from '@point-sale/till/access/users';
import { saveCategory } from '@point-sale/till/catalog/categories';
import { saveProduct } from '@point-sale/till/catalog/products';
import { FORMAT_VERSION } from '@point-sale/till/database/migrate';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import type { Operator } from '@point-sale/till/operations/operator';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { saveCart } from '@point-sale/till/sales/open-cart';
import { refundSale } from '@point-sale/till/sales/undo';
import { createRate } from '@point-sale/till/tax/rates';
import { sql } from 'kysely';
import { nodeDevice } from './harness/node-device';
import { fillCart, ringUp } from './harness/selling';
import { openShop, startScratchServer, syncAll } from './harness/shop';

const day = '2027-03-01';

async function trade(owner: Operator, elsewhere: Operator) {
  const { newId } = owner.till;
  await setOwnPin(owner, '2468');
  const parts = [{ name: 'VAT', pct: 100_000 }];
  await createRate(owner, { name: 'VAT', kind: 'standard', inclusive: false, parts, isDefault: true });
  const categoryId = await saveCategory(owner, { name: 'Drinks' });
  const productId = await saveProduct(owner, { name: 'Green tea', sku: 'TEA', salePrice: 500, categoryId });

  const vendorId = await saveVendor(owner, { name: 'Wholesaler' });
  const line = {
    id: newId(),
    productId,
    packs: 10 * ONE_UNIT,
    packSize: ONE_UNIT,
    packCost: 20_000,
    rateId: null,
  };
  const orderId = await saveOrder(owner, { vendorId, lines: [line], send: true });
  await receiveDelivery(owner, {
    id: newId(),
    orderId,
    lines: [{ orderLineId: line.id, packs: 6 * ONE_UNIT }],
  });
  await saveExpense(owner, { id: newId(), day, category: 'Rent', amount: 40_000 });
  const saleId = await ringUp(owner, [{ productId, qty: 2 * ONE_UNIT }]);
  await refundSale(owner, {
    id: newId(),
    saleId,
    lines: [{ line: 0, qty: ONE_UNIT }],
    method: 'cash',
    reason: '',
  });

  const cashier = {
    displayName: 'Cashier',
    role: 'cashier' as const,
    storeIds: [owner.storeId],
    active: true,
  };
  const userId = await saveUser(owner, cashier);
  await syncAll(owner, elsewhere);
  await saveUser(elsewhere, { ...cashier, id: userId, active: false });
  // This sale fails, the next stays pending, and a third is still in the cart.
  await ringUp({ ...owner, userId }, [{ productId }]);
  await syncAll(elsewhere, owner);
  await ringUp(owner, [{ productId }]);
  await saveCart(owner, await fillCart(owner, [{ productId }]));
}

const dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
const now = () => Date.parse(`${day}T10:00Z`);
const server = await startScratchServer({ now });
const { owner, addTablet } = await openShop(server.url, {}, nodeDevice({ now }));
await trade(owner, await addTablet());
await sql`vacuum into ${join(dir, 'till.db')}`.execute(owner.till.db);
await server.close();

const fixtures = new URL('../till/test/fixtures/', import.meta.url);
const session = { ...owner.till.session, serverUrl: '', email: '', accessToken: '', refreshToken: '' };
mkdirSync(fixtures, { recursive: true });
writeFileSync(
  new URL(`format-${FORMAT_VERSION}.db.gz`, fixtures),
  gzipSync(readFileSync(join(dir, 'till.db'))),
);
writeFileSync(new URL(`format-${FORMAT_VERSION}.json`, fixtures), `${JSON.stringify(session, null, 2)}\n`);
rmSync(dir, { recursive: true });
