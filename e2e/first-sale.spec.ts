import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { sellAtCheckout } from './support/selling';
import { salesOnServer, test } from './support/shop-network';
import { button, createBusiness, pickFile, text, unlock } from './support/steps';

/** Made up, in the layout of Loyverse's item export. */
const LOYVERSE_EXPORT = [
  '\uFEFFHandle,SKU,Name,Category,Description,Sold by weight,Option 1 name,Option 1 value,Option 2 name,Option 2 value,Option 3 name,Option 3 value,Cost,Barcode,SKU of included item,Quantity of included item,Track stock,Available for sale [Corner Shop],Price [Corner Shop],In stock [Corner Shop],Low stock [Corner Shop]',
  'ginger-beer,10000,Ginger beer,Drinks,,N,Size,330 ml,,,,,0.70,2000000000015,,,Y,Y,1.80,24.000,6.000',
  'ginger-beer,10001,,,,,,750 ml,,,,,1.40,2000000000022,,,,Y,3.45,12.000,',
  'rye-loaf,10002,Rye loaf,Bakery,"<p>Dark, sliced</p>",N,,,,,,,1.10,,,,N,Y,2.90,,',
].join('\r\n');

const link = (page, name) => page.getByRole('link', { name });
const openTab = (page, name) => page.getByLabel(name, { exact: true }).click();

test("from a new server to a first sale on the shop's own tablet, of its own catalog", async ({
  computer,
  chromiumTablet,
}) => {
  const { url, tillUrl, terminal } = await computer.start();
  const page = await chromiumTablet.open();

  await page.goto(url.replace('127.0.0.1', new URL(tillUrl).hostname));
  await expect(page).toHaveURL(/^http:.*\/setup$/);
  await expect(page.getByRole('status')).toContainText('Waiting for this device to trust the server');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    link(page, 'Download the certificate').click(),
  ]);
  expect(terminal).toContain(new X509Certificate(readFileSync(await download.path())).fingerprint256);
  await expect(link(page, 'Open the till')).toBeHidden();
  chromiumTablet.trust(await download.path());
  await link(page, 'Open the till').click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  expect(new URL(page.url()).origin).toBe(tillUrl);

  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const account = await createBusiness(page, { at: tillUrl });
  await openTab(page, 'Products');
  await button(page, /^Import/)
    .first()
    .click();
  await pickFile(page, 'Choose file', {
    name: 'export_items.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(LOYVERSE_EXPORT),
  });
  await button(page, 'Import 3 products').click();
  await expect(text(page, /^3 products imported/).first()).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Checkout');
  await expect(text(page, 'Synced')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await computer.stop();
  await page.reload();
  await unlock(page);
  await sellAtCheckout(page, ['2000000000022']);
  await expect(text(page, 'Offline · 1 pending')).toBeVisible();

  await computer.start();
  await expect(text(page, 'Synced')).toBeVisible({ timeout: 90_000 });
  expect(await salesOnServer(url, account)).toMatchObject([{ total: 345 }]);
});

test('a tablet that cannot find .local names is led to the address, and told to reserve it', async ({
  computer,
  chromiumTablet,
}) => {
  const { url, tillUrl } = await computer.start();
  chromiumTablet.trust(await computer.saveAuthority());
  const page = await chromiumTablet.open({ findsNames: false });
  await page.goto(`${url}/setup`);
  await expect(link(page, 'Open the till')).toHaveAttribute(
    'href',
    `https://127.0.0.1:${new URL(tillUrl).port}`,
  );
  await expect(text(page, /Reserve that address/)).toBeVisible();
});

test('the setup page gives the steps for the device in hand', async ({ computer, page }) => {
  const { url } = await computer.start();
  // What Safari on an iPad says of itself.
  await page.addInitScript(() =>
    Object.defineProperties(navigator, {
      userAgent: { value: 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Version/18.0 Safari/605.1.15' },
      maxTouchPoints: { value: 5 },
    }),
  );
  await page.goto(`${url}/setup`);
  await expect(text(page, /Certificate Trust Settings/)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.getByLabel('This device').selectOption('Android');
  await expect(text(page, 'CA certificate')).toBeVisible();
  await expect(text(page, /Certificate Trust Settings/)).toBeHidden();
});
