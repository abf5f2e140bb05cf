import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { saveProduct } from '@point-sale/till/catalog/products';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { barcodeVideo } from './support/fake-camera';
import { expect, test as base } from './support/fixtures';
import { cartLine, chargeButton, searchBox } from './support/selling';
import { button, field, openTill, text } from './support/steps';

const BARCODE = '4006381333931';
const pen = { name: 'Highlighter', sku: 'PEN', barcode: BARCODE, salePrice: 250, openingStock: 10_000 };

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'point-sale-'));
      const video = join(folder, 'barcode.y4m');
      writeFileSync(video, barcodeVideo(BARCODE));
      const args = [
        ...launchOptions.args,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
        '--deny-permission-prompts',
      ];
      await use({ ...launchOptions, args });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('acceptance 2: scanning a barcode adds 1 unit to the cart', async ({ page, shop }) => {
    await saveProduct(shop.owner, pen);
    await openTill(page, shop, { path: '/checkout' });
    await button(page, 'Scan barcode').click();
    await expect(page.getByText(/Charge \$2\.50/)).toBeAttached();
    // A code that stays in view counts once, even if the tablet stalls.
    await page.evaluate(() => {
      for (const end = Date.now() + 2500; Date.now() < end;);
    });
    await page.waitForTimeout(2000);
    await page.keyboard.press('Escape');
    await expect(cartLine(page, 'Highlighter')).toHaveCount(1);
    await expect(chargeButton(page)).toHaveAccessibleName('Charge $2.50');
  });

  test('scanning counts a delivery up from zero', async ({ page, shop }) => {
    const line = {
      productId: await saveProduct(shop.owner, pen),
      packs: 10_000,
      packSize: 1000,
      packCost: 10_000,
    };
    const vendorId = await saveVendor(shop.owner, { name: 'Stationer' });
    const orderId = await saveOrder(shop.owner, { vendorId, lines: [line], send: true });
    await openTill(page, shop, { path: `/orders/${orderId}/receive` });
    await button(page, 'Scan barcode').click();
    await expect(page.getByLabel('Units', { exact: true })).toHaveValue('1');
  });

  test('an expense keeps the photo of its receipt', async ({ page, shop }) => {
    await openTill(page, shop, { path: '/expenses/create' });
    await field(page, 'Amount').fill('12');
    await field(page, 'Category').fill('Stamps');
    await button(page, 'Take photo').click();
    await button(page, 'Capture').click();
    await expect(button(page, 'View photo')).toBeVisible();
    await button(page, 'Save').click();
    await button(page, /^Stamps, /).click();
    await expect(button(page, 'View photo').locator('img')).toHaveJSProperty('naturalWidth', 640);
  });

  test('a barcode is scanned and a photo taken in the Product Editor', async ({ page, shop }) => {
    await openTill(page, shop, { path: '/products/create' });
    await button(page, 'Scan barcode').click();
    await expect(field(page, 'Barcode')).toHaveValue(BARCODE);
    await button(page, 'Take photo').click();
    await button(page, 'Capture').click();
    await expect(button(page, 'View photo').locator('img')).toHaveJSProperty('naturalWidth', 640);
  });
});

test('with the camera denied, the scan button says what to do and search still works', async ({
  page,
  shop,
}) => {
  await saveProduct(shop.owner, pen);
  await openTill(page, shop, { path: '/checkout' });
  await button(page, 'Scan barcode').click();
  await expect(text(page, /Allow it in the browser's settings/)).toBeVisible();
  await button(page, 'Close').click();
  await searchBox(page).fill('high');
  await button(page, /^Highlighter/).click();
  await expect(cartLine(page, 'Highlighter')).toBeVisible();
});
