import { saveProduct } from '@point-sale/till/catalog/products';
import { syncOnce } from '@point-sale/till/sync/engine';
import { createRate } from '@point-sale/till/tax/rates';
import { DAY_LENGTH, utcDay } from '@point-sale/core/time/days';
import { ringUp } from '../tools/harness/selling';
import { backdate } from '../tools/harness/shop';
import { expect, test } from './support/fixtures';
import { exportWorkbook } from './support/exports';
import { button, choose, field, openTill, text } from './support/steps';
import { vat } from './support/stocked-shop';

const tea = { name: 'Green tea', sku: 'TEA', salePrice: 1250, unitCost: 50000 };

async function daysAgo({ owner }, days, work) {
  backdate(owner, () => Date.now() - days * DAY_LENGTH);
  await work();
  backdate(owner, Date.now);
}

test('acceptance 9: the sales log of the last 7 days is an .xlsx with one row per sale line', async ({
  page,
  shop,
}) => {
  const { owner } = shop;
  const productId = await saveProduct(owner, tea);
  const formula = await saveProduct(owner, { name: '=1+1', sku: '007', salePrice: 199 });
  await daysAgo(shop, 7, () => ringUp(owner, [{ productId }]));
  await daysAgo(shop, 6, () => ringUp(owner, [{ productId, qty: 2000 }, { productId: formula }]));
  await ringUp(owner, [{ productId }], { method: 'card' });
  await openTill(page, shop);
  await page.getByLabel('Menu', { exact: true }).click();
  await button(page, 'Reports').click();
  await expect(button(page, 'Last 7 days')).toBeVisible();

  const { name, sheets } = await exportWorkbook(page);
  expect(name).toBe(`sales-log_main_${utcDay(Date.now() - 6 * DAY_LENGTH)}_${utcDay(Date.now())}.xlsx`);
  expect(sheets['Sale lines']).toMatchObject([
    { Product: 'Green tea', Quantity: 2, Total: 25, Status: 'Completed', Date: expect.any(Number) },
    { Product: '=1+1', SKU: '007', Total: 1.99 },
    { Product: 'Green tea', Total: 12.5, 'Paid by': 'Card' },
  ]);

  await button(page, 'PDF').click();
  await expect(page.frameLocator('iframe').locator('td', { hasText: '=1+1' })).toHaveCount(1);
});

test('acceptance 12: the payment methods add up to revenue, as sales arrive and offline', async ({
  page,
  shop,
  context,
}) => {
  const { owner } = shop;
  const productId = await saveProduct(owner, tea);
  await openTill(page, shop);
  await expect(text(page, 'No sales in this range')).toBeVisible();
  await expect(text(page, 'Margin').locator('..')).toContainText('—');

  await ringUp(owner, [{ productId }], { method: 'cash' });
  await ringUp(owner, [{ productId, qty: 3000 }], { method: 'card' });
  await syncOnce(owner.till);
  const methods = page.getByRole('list', { name: 'Payment methods' }).getByRole('listitem');
  await expect(methods).toHaveText(['Cash25%$12.50', 'Card75%$37.50', 'Total$50.00']);
  await expect(page.getByRole('group', { name: /^Revenue: \$50\.00/ })).toBeVisible();
  await expect(text(page, 'Margin').locator('..')).toContainText('60%');
  await expect(page.getByRole('list', { name: 'Top 10 products' })).toContainText('Green tea');

  await context.setOffline(true);
  await button(page, 'Today').click();
  await page.getByRole('radio', { name: 'This year' }).click();
  await expect(
    page.getByRole('group', { name: 'Owner, Sales 2, Revenue $50.00, Average ticket $25.00, Voids 0' }),
  ).toBeVisible();
});

test('an expense’s tax reaches the tax report, and leaves with it', async ({ page, shop }) => {
  const { owner } = shop;
  await createRate(owner, { ...vat, isDefault: true });
  await ringUp(owner, [{ productId: await saveProduct(owner, { ...tea, salePrice: 12000 }) }]);
  await openTill(page, shop, { path: '/reports' });
  await button(page, 'Expenses').click();
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('30');
  await page.getByRole('radio', { name: 'Utilities' }).click();
  await choose(page, 'Tax rate', 'VAT');
  await field(page, 'VAT 20%').fill('31');
  await button(page, 'Save').click();
  await expect(text(page, 'The tax cannot be more than the amount.')).toBeVisible();
  await field(page, 'VAT 20%').fill('3.50');
  await field(page, 'Amount').fill('60.12');
  await expect(text(page, 'Stays as typed. Clear it to use $10.02.')).toBeVisible();
  await expect(field(page, 'VAT 20%')).toHaveValue('3.50');
  await field(page, 'Amount').fill('30');
  await field(page, 'VAT 20%').clear();
  await button(page, 'Save').click();
  await expect(button(page, /^Utilities, .*\$30\.00, Tax \$5\.00/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Tax report').click();
  await expect(button(page, 'VAT, Collected 20.00, Paid 5.00, Net payable 15.00')).toBeVisible();
  await button(page, /^VAT, 20%/).click();
  await expect(button(page, /^MAIN-.*\$100\.00, Tax \$20\.00/)).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await button(page, 'Expenses').click();
  await button(page, /^Utilities/).click();
  await field(page, 'Note').fill('Not saved');
  await button(page, 'Delete expense').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No expenses in this range')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Tax report').click();
  await expect(page.getByRole('group', { name: /^Net tax payable: \$20\.00/ })).toBeVisible();
});

test('a long export is refused as a PDF, and can be cancelled as a workbook', async ({ page, shop }) => {
  const { owner } = shop;
  const productId = await saveProduct(owner, tea);
  for (let sale = 0; sale < 40; sale++) await ringUp(owner, Array(250).fill({ productId }));
  await openTill(page, shop, { path: '/reports' });
  await button(page, 'PDF').click();
  await expect(text(page, /10000 rows.*shorter range, or Excel/)).toBeVisible();
  await button(page, 'OK').click();

  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  // Each slice of the export waits for a timer, so holding the clock holds the export.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
  await button(page, 'Excel').click();
  await expect(async () => {
    await page.clock.fastForward(400);
    await expect(page.getByRole('progressbar', { name: 'Exporting' })).toBeVisible({ timeout: 500 });
  }).toPass();
  await button(page, 'Cancel').click();
  await page.clock.resume();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('radio', { name: 'Expenses' }).click();
  const { name } = await exportWorkbook(page);
  expect(downloads.map((download) => download.suggestedFilename())).toEqual([name]);
  expect(name).toMatch(/^expenses_/);
});
