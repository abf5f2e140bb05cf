import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { backUp } from '@point-sale/server/operating/backup';
import { prepareRefill } from '@point-sale/server/operating/refill';
import { setOwnPin } from '@point-sale/till/access/pins';
import { saveUser } from '@point-sale/till/access/users';
import { syncOnce } from '@point-sale/till/sync/engine';
import { ringUp } from '../tools/harness/selling';
import { openShop, signInTablet, syncAll } from '../tools/harness/shop';
import { powerSupply } from '../tools/simulate/power';
import { test as base, expect } from './support/fixtures';
import { meddleWithDatabase, startFragileServer } from './support/mishaps';
import { sellAtCheckout } from './support/selling';
import { button, field, openTill, OWNER_PIN, signIn, text, unlock, visit } from './support/steps';
import { addTea } from './support/stocked-shop';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  fragile: async ({}, use) => {
    const server = await startFragileServer();
    await use(server);
    await server.close();
  },
  baseURL: ({ fragile }, use) => use(fragile.url),
  shop: async ({ fragile }, use) => {
    const shop = await openShop(fragile.url);
    await setOwnPin(shop.owner, OWNER_PIN);
    await use({ ...shop, productId: await addTea(shop) });
  },
});

const sell = (page) => sellAtCheckout(page, ['TEA']);
const expectStrip = (page, words) => expect(button(page, 'Sync details')).toContainText(words);

async function expectOnServer({ url }, account, receipts) {
  const { till } = await signInTablet(url, account);
  const sales = await till.db.selectFrom('sales').select('number').distinct().execute();
  expect(sales).toHaveLength(receipts);
}

test('a server and then a tablet are put back from copies, and both are made whole', async ({
  page,
  shop,
  fragile,
}) => {
  const [data, copy] = [fragile.config.dataDir, join(fragile.dir, 'copy')];
  await openTill(page, shop);
  await meddleWithDatabase(page, 'copy');
  await fragile.whileStopped(() => cpSync(data, copy, { recursive: true }));
  await visit(page, '/checkout');
  await sell(page);
  await expectStrip(page, 'Synced');

  await fragile.whileStopped(async () => {
    cpSync(copy, data, { recursive: true });
    await sell(page);
    await expectStrip(page, 'Offline');
  });
  await expectStrip(page, 'Synced');
  await expectOnServer(fragile, shop.account, 2);

  await meddleWithDatabase(page, 'putBack');
  await visit(page, '/checkout');
  await sell(page);
  await expectStrip(page, 'Synced');
  await expectOnServer(fragile, shop.account, 3);
  await visit(page, '/sales');
  await expect(button(page, /^MAIN-\d{8}-B000[123],/)).toHaveCount(3);
});

test('a lost server is refilled from one tablet, and the other signs in again', async ({
  page,
  otherPage,
  shop,
  fragile,
}) => {
  for (const tablet of [page, otherPage]) await openTill(tablet, shop, { path: '/checkout' });
  await sell(page);
  await expectStrip(page, 'Synced');
  await fragile.whileStopped(() => rmSync(fragile.config.dataDir, { recursive: true }));
  for (const tablet of [page, otherPage]) {
    await sell(tablet);
    await expectStrip(tablet, 'Reconnect in Settings');
    await button(tablet, 'Sync details').click();
  }

  const account = { email: 'new@example.com', password: 'a new password' };
  await button(page, 'Refill the server').click();
  await field(page, 'Refill code').fill('1111 2222 3333');
  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Refill').click();
  await expect(text(page, /^That code is wrong/)).toBeVisible();
  await field(page, 'Refill code').fill(await prepareRefill(fragile.config));
  await button(page, 'Refill').click();
  await unlock(page);
  await expectStrip(page, 'Synced');

  await otherPage.setViewportSize({ width: 360, height: 740 });
  await button(otherPage, 'Sign in again').click();
  await signIn(otherPage, account);
  await unlock(otherPage);
  await expectStrip(otherPage, 'Synced');
  await expectOnServer(fragile, account, 3);
});

test('a corrupt database is repaired, and names the receipt that it could not save', async ({
  page,
  context,
  shop,
  fragile,
}) => {
  await openTill(page, shop, { path: '/checkout' });
  await sell(page);
  await expectStrip(page, 'Synced');
  await context.route('**/sync/push', (route) => route.abort());
  await sell(page);

  // A repair of a sound database loses nothing. It also leaves every page in the main file, to be spoiled.
  await button(page, 'Sync details').click();
  await button(page, 'Repair data').click();
  await button(page, 'Repair').click();
  await expect(text(page, /Unsent changes saved: 1\.\s+Nothing was lost/)).toBeVisible();

  await meddleWithDatabase(page, 'spoil', 'B0002');
  await context.unrouteAll();
  await page.goto('/');
  await expect(text(page, "This tablet's data is damaged")).toBeVisible();
  await button(page, 'Repair').click();
  await expect(text(page, /Receipts that are missing \(1\): MAIN-\d{8}-B0002/)).toBeVisible();
  await button(page, 'Continue').click();
  await unlock(page);
  await visit(page, '/checkout');
  await sell(page);
  await expectStrip(page, 'Synced');
  await expectOnServer(fragile, shop.account, 2);
  await button(page, 'Sync details').click();
  await button(page, 'Dismiss').click();
  await expect(text(page, /was repaired/)).toBeHidden();
});

test(
  'a full disk on either side is named, and every sale still arrives',
  { tag: '@whole-browser' },
  async ({ page, context, shop, fragile }) => {
    await openTill(page, shop, { path: '/checkout' });
    const machine = powerSupply(fragile.config.dataDir);
    machine.fillDisk();
    await sell(page);
    await expectStrip(page, "Server's disk is full");
    await button(page, 'Sync details').click();

    const devTools = await context.newCDPSession(page);
    async function syncWithQuota(quotaSize) {
      await devTools.send('Storage.overrideQuotaForOrigin', { origin: fragile.url, quotaSize });
      await button(page, 'Sync now').click();
    }
    // The app tries a large write now and then, which must not count as room that the till has.
    let usage;
    await expect(async () => {
      const estimate = await page.evaluate(() => navigator.storage.estimate());
      expect(estimate.usageDetails.fileSystem).toBeLessThan(5 * 2 ** 20);
      ({ usage } = estimate);
    }).toPass();
    await syncWithQuota(usage + 5 * 2 ** 20);
    await visit(page, '/settings/sync');
    await expectStrip(page, 'Storage almost full');

    await syncWithQuota(1);
    await visit(page, '/settings/sync');
    machine.freeDisk();
    await button(page, 'Sync now').click();
    await expectStrip(page, 'Storage is full');
    await expect(() => expectOnServer(fragile, shop.account, 1)).toPass({ timeout: 20_000 });
    await syncWithQuota(undefined);
    await expectStrip(page, 'Synced');
  },
);

test("an owner is warned of an old backup, and of another tablet's failed sales", async ({
  page,
  shop,
  fragile,
}) => {
  const { owner, productId } = shop;
  await backUp({ ...fragile.config, now: () => Date.now() - 5 * DAY_LENGTH }, join(fragile.dir, 'old.db'));
  const cashier = { displayName: 'Cashier', role: 'cashier', storeIds: [owner.storeId], active: true };
  const userId = await saveUser(owner, cashier);
  await openTill(page, shop, { path: '/dashboard' });
  await expectStrip(page, 'Synced');

  const other = await shop.addTablet();
  await ringUp({ ...other, userId }, [{ productId }]);
  await saveUser(owner, { ...cashier, id: userId, active: false });
  await syncOnce(owner.till);
  await syncAll(other);
  await expectStrip(page, '1 failed elsewhere');
  await expect(text(page, /^Other tablets hold failed changes \(1\)/)).toBeVisible();
  await expect(text(page, /last backup was 5 days ago/)).toBeVisible();
  await visit(page, '/settings');
  await text(page, '5 days ago').scrollIntoViewIfNeeded();
});
