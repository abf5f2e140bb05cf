import { MINUTE } from '@point-sale/core/time/days';
import { expect, onTestFinished, test } from 'vitest';
import { addRoute, forward } from '../../tools/harness/network';
import { ringUp } from '../../tools/harness/selling';
import { openShop, signInTablet, startScratchServer, syncAll } from '../../tools/harness/shop';
import { readCaches } from '../../tools/harness/snapshot';
import { saveUser } from '../src/access/users';
import { saveProduct } from '../src/catalog/products';
import { listSales } from '../src/sales/history';
import { syncOnce } from '../src/sync/engine';
import { withdrawFailed } from '../src/syncing/failed';

test.each(['before', 'after'])(
  'a sale whose timed-out push is accepted %s its withdrawal comes back to its tablet',
  async (when) => {
    let now = Date.now();
    const server = await startScratchServer({ now: () => now });
    onTestFinished(server.close);
    const { owner, account } = await openShop(server.url);
    const cashier = { displayName: 'Cashier', role: 'cashier', storeIds: [owner.storeId], active: true };
    const id = await saveUser(owner, cashier);
    const productId = await saveProduct(owner, { name: 'Tea', sku: 'TEA', salePrice: 250 });
    await syncAll(owner);

    let timedOut;
    const route = addRoute(async (call) => {
      if (call.url !== '/sync/push' || timedOut) return forward(call, server.url);
      timedOut = call;
      return null;
    });
    const tablet = await signInTablet(route.url, account);
    const saleId = await ringUp({ ...tablet, userId: id }, [{ productId }]);
    await expect(syncOnce(tablet.till)).rejects.toMatchObject({ code: 'outage' });
    await saveUser(owner, { ...cashier, id, active: false });
    await syncAll(owner, tablet);
    await saveUser(owner, { ...cashier, id });
    await syncAll(owner);

    if (when === 'before') await forward(timedOut, server.url);
    await withdrawFailed(tablet, saleId, 'Refused');
    await syncAll(tablet);
    if (when === 'after') await forward(timedOut, server.url);
    await syncAll(tablet, owner);
    expect(await listSales(tablet)).toMatchObject([{ id: saleId, syncState: 'synced' }]);
    expect(await readCaches(tablet.till)).toEqual(await readCaches(owner.till));

    // Once no copy can be on its way, the tablet is again spared its own changes.
    now += 61 * MINUTE;
    await syncAll(tablet);
    await ringUp(tablet, [{ productId }]);
    const pulled = [];
    await syncOnce(tablet.till, ({ changes }) => pulled.push(...changes));
    expect(pulled).toEqual([]);
  },
);
