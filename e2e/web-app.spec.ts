import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { saveProduct } from '@point-sale/till/catalog/products';
import { test as base, expect, startWebServer } from './support/fixtures';
import { pay, scan } from './support/selling';
import { button, openTill, text, unlock } from './support/steps';

const test = base.extend({
  /** A server with a copy of the web build, which `publishVersion` turns into a newer one. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use, { project, workerIndex }) => {
      const webDir = join(project.outputDir, `web-${workerIndex}`);
      cpSync('mobile/dist', webDir, { recursive: true });
      const edit = (name, from, to) =>
        writeFileSync(join(webDir, name), readFileSync(join(webDir, name), 'utf8').replace(from, to));
      function publishVersion(version) {
        edit('index.html', /<body( data-version="\w+")?/, `<body data-version="${version}"`);
        edit('service-worker.js', /(?<="index.html",\s*"?revision"?:\s*")/, version);
      }
      const server = await startWebServer({ webDir });
      await use({ ...server, publishVersion });
      await server.close();
    },
    { scope: 'worker' },
  ],
});

const isWaiting = (page) => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting);

test('a new version waits for the end of a sale, and for the change to be given', async ({
  page,
  shop,
  server,
}) => {
  await saveProduct(shop.owner, { name: 'Green tea', sku: 'TEA', salePrice: 450 });
  await page.clock.install();
  await openTill(page, shop, { path: '/checkout' });
  expect(await isWaiting(page)).toBe(false);
  await scan(page, 'TEA');

  server.publishVersion('2');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => isWaiting(page)).toBe(true);
  await page.clock.runFor(20_000);
  await pay(page, { tendered: '10' });
  await page.clock.runFor(20_000);
  await expect(text(page, 'Change to give')).toBeVisible();
  expect(await isWaiting(page)).toBe(true);

  await button(page, 'New sale').click();
  // No timer may fire a sync at this moment: a call that meets the handover can make Chromium put it off.
  await expect(text(page, 'Synced')).toBeVisible();
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 12_000);
  await expect(page.locator('body')).toHaveAttribute('data-version', '2');
  await unlock(page);
  await page.getByLabel('Sales', { exact: true }).click();
  await expect(button(page, /B0001,.*\$4\.50/)).toBeVisible();
});

test('a first load that is left at Welcome takes a new version', async ({ page, server }) => {
  await page.clock.install();
  await page.goto('/');
  await expect(text(page, 'Welcome')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  server.publishVersion('3');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => isWaiting(page)).toBe(true);
  await page.clock.fastForward(20_000);
  await expect(page.locator('body')).toHaveAttribute('data-version', '3');
});

for (const [answer, warnings] of [
  [false, 1],
  [true, 0],
]) {
  test(`a browser that answers ${answer} when asked to keep the data gets ${warnings} warnings`, async ({
    page,
  }) => {
    await page.addInitScript((kept) => (navigator.storage.persist = async () => kept), answer);
    await page.goto('/');
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(text(page, /may delete the till's data/)).toHaveCount(warnings);
  });
}

test('a browser with no storage is told so before anyone signs in', async ({ page }) => {
  await page.addInitScript(() => delete StorageManager.prototype.getDirectory);
  await page.goto('/');
  await expect(text(page, /^This browser will not store a till/)).toBeVisible();
});

test('"Add a tablet" names --lan on loopback, and otherwise shows the setup code', async ({ page, shop }) => {
  await openTill(page, shop, { path: '/settings' });
  await button(page, 'Add a tablet').click();
  await expect(text(page, /Only this computer can reach the server.*--lan/)).toBeVisible();
  await button(page, 'Close').click();

  const https = {
    tillUrl: 'https://point-sale-3fa91c.local:8443',
    fingerprint: Array(32).fill('A7').join(':'),
  };
  const json = { networkUrl: 'http://192.168.1.20:8080', https, overOwnHttps: false };
  await page.route('**/setup/details', (route) => route.fulfill({ json }));
  await button(page, 'Add a tablet').click();
  await expect(text(page, 'http://192.168.1.20:8080/setup')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Setup code' })).toBeVisible();
  await expect(text(page, /^A7 A7/)).toBeVisible();
});
