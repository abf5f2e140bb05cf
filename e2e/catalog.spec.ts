import { readFile } from 'node:fs/promises';
import { findByCode } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { adjustStock } from '@point-sale/till/stock/adjust';
import { syncOnce } from '@point-sale/till/sync/engine';
import { createRate } from '@point-sale/till/tax/rates';
import { workbook } from '../till/test/support/catalog-files';
import { expect, test } from './support/fixtures';
import { sellAtCheckout } from './support/selling';
import { button, choose, createBusiness, field, openTill, pickFile, text, visit } from './support/steps';
import { addCashier, cashier } from './support/stocked-shop';

const milk = {
  name: 'Milk',
  sku: 'MILK',
  salePrice: 129,
  unitCost: 8500,
  openingStock: 3000,
  reorderLevel: 2000,
};
const LOW_MILK = 'Low stock: Milk has 2 left.';

const notifications = (page) =>
  page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(
      ({ title, body }) => `${title}: ${body}`,
    ),
  );

test('acceptance 1: a new business has an empty Products screen with "Add first product"', async ({
  page,
}) => {
  await createBusiness(page);
  await page.getByLabel('Products', { exact: true }).click();
  await expect(text(page, 'No products yet')).toBeVisible();
  await button(page, 'Add first product').click();

  await field(page, 'Name').fill('Milk');
  await field(page, 'Price').fill('1.299');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a SKU.')).toBeVisible();
  await expect(text(page, 'Use at most 2 decimals.')).toBeVisible();
  await field(page, 'SKU').fill('MILK');
  await field(page, 'Price').fill('1,29');
  await field(page, 'Opening stock').fill('12');
  await button(page, 'Save').click();
  await expect(button(page, 'Milk, MILK, $1.29, 12 in stock')).toBeVisible();
});

test(
  'acceptance 4: selling 1 of 3 leaves 2, marks the product low and shows a notification',
  { tag: '@whole-browser' },
  async ({ page, context, shop }) => {
    await context.grantPermissions(['notifications']);
    await saveProduct(shop.owner, milk);
    await openTill(page, shop, { path: '/checkout' });
    expect(await notifications(page)).toEqual([]);
    await sellAtCheckout(page, ['MILK']);
    await expect.poll(() => notifications(page)).toEqual([LOW_MILK]);

    await visit(page, '/products');
    await page.getByRole('checkbox', { name: 'Low stock' }).click();
    await expect(button(page, 'Milk, MILK, $1.29, 2 in stock')).toContainText('Low: 2');
    await visit(page, '/alerts');
    await expect(text(page, '1 running low.')).toBeVisible();
  },
);

test("without the notification permission, another tablet's crossing shows in the app", async ({
  page,
  shop,
}) => {
  const productId = await saveProduct(shop.owner, milk);
  await openTill(page, shop, { path: '/alerts' });
  await expect(text(page, /Notifications are off/)).toBeVisible();
  await adjustStock(shop.owner, { productId, delta: -1000, reason: 'damage', note: '' });
  await syncOnce(shop.owner.till);
  await expect(text(page, LOW_MILK)).toBeVisible();
  await expect(button(page, 'Reorder')).toBeVisible();
});

test('stock is adjusted, and a product is archived and restored', async ({ page, shop }) => {
  await saveProduct(shop.owner, milk);
  await openTill(page, shop, { path: '/products' });
  await button(page, /^Milk/).click();
  await button(page, 'Adjust stock').click();
  await page.getByRole('radio', { name: 'Damage' }).click();
  await field(page, 'Quantity').fill('4');
  const note = 'Dropped while the crate was being moved to the cold room. '.repeat(8).trim();
  await field(page, 'Note').fill(note);
  await button(page, 'Save adjustment').click();
  await expect(text(page, 'Negative: -1')).toBeVisible();
  await expect(text(page, '-1 left')).toBeVisible();
  expect(await text(page, note).evaluate((shown) => shown.scrollHeight - shown.clientHeight)).toBe(0);

  await button(page, 'Archive').click();
  await button(page.getByRole('dialog'), 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await button(page, /^Milk/).click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Archive')).toBeVisible();
});

test('an edit keeps a cost and a name that changed elsewhere while the editor was open', async ({
  page,
  shop,
}) => {
  const id = await saveProduct(shop.owner, milk);
  await openTill(page, shop, { path: `/products/${id}` });
  await field(page, 'Price').fill('1.49');
  await saveProduct(shop.owner, { id, name: 'Whole milk', unitCost: 9000 });
  await adjustStock(shop.owner, { productId: id, delta: 1000, reason: 'return', note: 'Unopened' });
  await syncOnce(shop.owner.till);
  await expect(text(page, 'Unopened')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => syncOnce(shop.owner.till).then(() => findByCode(shop.owner, 'MILK')))
    .toMatchObject({ name: 'Whole milk', salePrice: 149, unitCost: 9000 });
});

test('a cashier looks a product up, with no cost and nothing to edit', async ({ page, shop }) => {
  await saveProduct(shop.owner, milk);
  await addCashier(shop);
  await openTill(page, shop, { path: '/products', ...cashier });
  await expect(button(page, /^Milk/)).toBeVisible();
  await expect(button(page, 'New product')).toHaveCount(0);
  await button(page, /^Milk/).click();
  await expect(page.getByRole('dialog')).toContainText('$1.29');
  await expect(page.getByRole('dialog')).not.toContainText('0.85');
});

test('a photo chosen offline is shrunk, reaches a second tablet, and stays there offline', async ({
  page,
  otherPage,
  context,
  shop,
}) => {
  await saveProduct(shop.owner, milk);
  await openTill(otherPage, shop, { path: '/products' });
  await openTill(page, shop, { path: '/products' });
  const picture = { name: 'milk.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await context.setOffline(true);
  await button(page, /^Milk/).click();
  await pickFile(page, 'Choose photo', { ...picture, buffer: Buffer.from('not a picture') });
  await expect(text(page, /That picture could not be read/)).toBeVisible();
  // Save is tapped while the photo is still being shrunk.
  await page.evaluate(() => {
    const decode = createImageBitmap;
    window.createImageBitmap = (blob) => new Promise((done) => setTimeout(() => done(decode(blob)), 1500));
  });
  await pickFile(page, 'Choose photo', picture);
  await button(page, 'Save').click();
  await context.setOffline(false);

  const photo = button(otherPage, /^Milk/).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
  await otherPage.evaluate(() => navigator.serviceWorker.ready);
  await otherPage.context().setOffline(true);
  await visit(otherPage, '/products');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
});

test('a file is previewed and imported, gives one alert, and its export changes nothing', async ({
  page,
  shop,
}) => {
  const lines = [
    'Price list',
    '',
    'sku;NAME;Price;Barcode;Stock',
    'A;Apples;2,50 €;036000291452;0',
    'B;Bread;1,20 €;;0',
    'C;Cheese;4,00 €;4.00638E+12;1',
  ];
  const csv = (buffer) => ({ name: 'products.csv', mimeType: 'text/csv', buffer });
  await openTill(page, shop, { path: '/products/import' });
  await pickFile(page, 'Choose file', csv(Buffer.from(lines.join('\r\n'))));
  await expect(text(page, 'Row 6 · Cheese')).toBeVisible();
  await expect(text(page, 'Barcode: 4.00638E+12')).toBeVisible();
  await expect(text(page, '$2.50')).toBeVisible();
  await button(page, 'Import 2 products').click();
  await expect(text(page, 'Stock alerts: 2 out of stock.')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  await pickFile(page, 'Choose file', csv(await readFile(await download.path())));
  await expect(text(page, 'A · 036000291452')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test("another till's workbook is imported with the user's choice of sheet, store, column and tax", async ({
  page,
  shop,
}) => {
  await saveProduct(shop.owner, { ...milk, sku: '00188' });
  await createRate(shop.owner, {
    name: 'Food',
    kind: 'standard',
    inclusive: true,
    parts: [{ name: 'Food', pct: 50_000 }],
  });
  const buffer = workbook({
    Notes: [['Ring the dairy'], ['Order bags']],
    Items: [
      'Handle,SKU,Name,Aisle,Option 1 value,Price [Pier],In stock [Pier],Price [Mall],In stock [Mall],Tax - VAT (7%)'.split(
        ',',
      ),
      ['milk', 188, 'Milk', null, null, 1.4, 1, 1.5, 9, 'N'],
      ['soup', 2, 'Soup', 'Hot', 'Cup', 3, 1, 3.25, -4, 'Y'],
      ['soup', 3, null, null, 'Bowl', 4, 1, 4.5, 6],
    ],
  });
  await openTill(page, shop, { path: '/products/import' });
  await pickFile(page, 'Choose file', { name: 'items.xlsx', mimeType: 'application/zip', buffer });
  await choose(page, 'Sheet', 'Notes');
  await expect(text(page, /No column was found for Name, Price/)).toBeVisible();
  await choose(page, 'Sheet', 'Items');
  await choose(page, 'Store in the file', 'Mall');
  await choose(page, 'Column for Category', 'Aisle');
  await expect(text(page, /2 products would not get the tax/)).toBeVisible();
  await choose(page, 'In the file: VAT .7%.', 'Food');
  await page.getByRole('radio', { name: 'Changed 1' }).click();
  await expect(text(page, 'Price: $1.29 → $1.50')).toBeVisible();
  await expect(text(page, 'Stock: 3 → 9 (not applied)')).toBeVisible();
  await page.getByRole('checkbox', { name: "Use the file's stock" }).click();
  await button(page, 'Import 3 products').click();

  const synced = (code) => syncOnce(shop.owner.till).then(() => findByCode(shop.owner, code));
  await expect
    .poll(() => synced('3'))
    .toMatchObject({ name: 'Soup - Bowl', categoryName: 'Hot', salePrice: 450, rate: { name: 'Food' } });
  expect(await synced('00188')).toMatchObject({ salePrice: 150, stockQty: 9000 });
});
