import { verifyPin } from '@point-sale/till/access/pins';
import { rebuildCaches } from '@point-sale/till/log/rebuild';
import { openTill } from '@point-sale/till/open-till';
import { transferPhotos } from '@point-sale/till/photos/transfer';
import { openDeliveryDraft } from '@point-sale/till/purchasing/delivery-draft';
import { loadCart } from '@point-sale/till/sales/open-cart';
import { syncOnce } from '@point-sale/till/sync/engine';
import { readPullProgress, writePullProgress } from '@point-sale/till/sync/pull-progress';
import { approveFailed, withdrawFailed } from '@point-sale/till/syncing/failed';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { expect, test } from 'vitest';
import { readFigures } from '../harness/figures';
import { nodeDevice } from '../harness/node-device';
import { memoryFiles } from '../harness/photo-files';
import { syncAll } from '../harness/shop';
import { readCaches } from '../harness/snapshot';
import { corrections } from './support/corrected-figures';
import { openReleasedTablet, releasedFigures, serveReleased, shop } from './support/released-shop';

const figuresOn = (tablet) => readFigures(tablet, shop.range);

async function expectFigures(tablet, moment) {
  const expected = structuredClone(releasedFigures[moment]);
  for (const correct of Object.values(corrections)) correct(expected, moment);
  expect(await figuresOn(tablet)).toEqual(expected);
}

async function upgradeAndSync(source) {
  const server = await serveReleased(source);
  const owner = await openReleasedTablet('owner', server.url);
  const manager = await openReleasedTablet('manager', server.url);
  await syncAll(owner, manager);
  return { ...server, owner, manager };
}

test.each(['owner', 'manager'])("the %s's tablet shows what release 0.1.0 showed, offline", async (name) => {
  const tablet = await openReleasedTablet(name);
  await verifyPin(tablet.till, tablet.userId, shop.tablets[name].pin);
  await expectFigures(tablet, name);
  await rebuildCaches(tablet.till);
  await expectFigures(tablet, name);
});

test('an open cart and a half-counted delivery are still there', async () => {
  const cart = await loadCart(await openReleasedTablet('owner'));
  expect(cart.lines).toMatchObject([{ name: 'Candle', qty: 2000, unitPrice: 944 }]);
  const { draft } = await openDeliveryDraft(await openReleasedTablet('manager'), shop.orderBeingReceived);
  expect(draft.invoiceNumber).toBe('H-1201');
  expect(Object.values(draft.lines)[0]).toMatchObject({ packs: '1', looseUnits: '4' });
});

test.each(['server', 'backup'])('a new tablet gets the same figures from the %s', async (source) => {
  const { addTablet } = await serveReleased(source);
  await expectFigures(await addTablet(), source);
});

// The backup is a month older than the tablets, so they must also give back what it lacks.
test.each(['server', 'backup'])('the tablets send their unsent work and photos to the %s', async (source) => {
  const { owner, manager, addTablet } = await upgradeAndSync(source);
  await expectFigures(owner, 'ownerSynced');
  await expectFigures(manager, 'managerSynced');

  const newTablet = { ...(await addTablet()), files: memoryFiles() };
  for (const { till, files } of [owner, manager, newTablet]) await transferPhotos(till, files);
  const photos = [...newTablet.files.held.values()].map((bytes) => Buffer.from(bytes).toString());
  expect(new Set(photos)).toEqual(new Set(Object.values(shop.tablets).flatMap((tablet) => tablet.photos)));
});

test("the tablets' cursors still hold, so neither starts over", async () => {
  const { url } = await serveReleased('server');
  const restarts = new Set();
  for (const name of ['owner', 'manager'])
    await syncOnce((await openReleasedTablet(name, url)).till, ({ restart }) => restarts.add(restart));
  expect([...restarts]).toEqual([null]);
});

test('a first sync that the release began carries on in order, and the tablet opens at its end', async () => {
  const { addTablet } = await serveReleased('server');
  const { till } = await addTablet();
  const [epoch, stores, end] = (await readPullProgress(till.db)).cursor.split('.');
  const resumed = await openTill(nodeDevice({ now: till.device.now }), till.session);
  const begun = { cursor: [epoch, stores, end, 0].join('.'), remaining: Number(end), total: Number(end) };
  await writePullProgress(resumed.db, { ...begun, storeIds: null, syncedAt: null, recovering: false });

  const pages = [];
  await syncOnce(resumed, ({ restart, history }) => pages.push({ restart, history }));
  expect(pages.length).toBeGreaterThan(1);
  expect(pages).toEqual(pages.map(() => ({ restart: null, history: 0 })));
  expect(await readPullProgress(resumed.db)).toMatchObject({
    lacksHistory: false,
    syncedAt: expect.any(Number),
  });
  expect(await readCaches(resumed)).toEqual(await readCaches(till));
});

test('changes that failed before the upgrade can be approved or withdrawn after it', async () => {
  const { owner, manager, addTablet } = await upgradeAndSync('server');
  for (const tablet of [owner, manager]) {
    for (const { id, counts } of await listUnsynced(tablet, 'failed')) {
      await (counts ? approveFailed(tablet, [id]) : withdrawFailed(tablet, id, 'Refunded twice'));
    }
  }
  await syncAll(owner, manager);

  const figures = await figuresOn(await addTablet());
  expect(await figuresOn(owner)).toEqual(figures);
  expect(await figuresOn(manager)).toMatchObject({ 'sync/pending': [], 'sync/failed': [] });
  expect(figures['WEST/sales/list']).toContain('WEST-20261215-A0001 | completed | 1260');
  expect(figures['WEST/sales/list']).toContain('WEST-20261215-B0001 | partially_refunded | 2993');
});
