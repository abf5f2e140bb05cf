import { saveCategory } from '@point-sale/till/catalog/categories';
import { saveProduct } from '@point-sale/till/catalog/products';
import { archiveRate, createRate } from '@point-sale/till/tax/rates';
import { expect, test } from './support/fixtures';
import { button, choose, createBusiness, field, openTill, sheet, text, visit } from './support/steps';
import { vat } from './support/stocked-shop';
import { addRate } from './support/taxes';

const defaultVat = { ...vat, isDefault: true };

async function drag(page, name, onto) {
  await field(page, `Drag ${name}`).hover();
  const to = await field(page, `Drag ${onto}`).boundingBox();
  await page.mouse.down();
  await page.mouse.move(to.x + to.width / 2, to.y + to.height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a new business is asked once how it charges tax', async ({ page }) => {
  await createBusiness(page, { currency: 'CAD' });
  await button(page, 'GST + QST').click();
  await expect(
    text(page, /100\.00 on the shelf → customer pays \D*114\.98, of which tax \D*14\.98/),
  ).toBeVisible();
  for (const [typed, error] of [
    ['101', 'Enter at most 100%.'],
    ['99', 'The parts add up to more than 100%.'],
    ['9.97501', 'Use at most 4 decimals.'],
  ]) {
    await field(page, 'Percent 2').fill(typed);
    await button(page, 'Save').click();
    await expect(text(page, error)).toBeVisible();
  }
  await field(page, 'Percent 2').fill('9,9750');
  await button(page, 'Save').click();
  await expect(text(page, 'GST + QST saved.')).toBeVisible();
  await expect(page).toHaveURL(/dashboard/);
  await expect(text(page, 'How do you charge tax?')).toHaveCount(0);
});

test('a rate is scheduled, switched to exclusive after a preview, and archived for a replacement', async ({
  page,
  shop,
}) => {
  await createRate(shop.owner, defaultVat);
  await saveProduct(shop.owner, { name: 'Green tea', sku: 'T', salePrice: 1200 });
  await openTill(page, shop, { path: '/settings/taxes' });
  await addRate(page, { name: 'Reduced', parts: { Reduced: '5' } });
  await button(page, /^VAT, .*1 product/).click();

  await button(page, 'New percentage').click();
  await button(page, /^From: /).click();
  await button(page, 'Next month').click();
  await button(sheet(page), /^\w+ 15, /).click();
  await field(page, 'Percentage').fill('21');
  await button(sheet(page), 'Save').click();
  await expect(text(page, /^The tax changes on 1 product, from /)).toBeVisible();
  await button(page, 'Change it').click();
  await expect(text(page, 'Scheduled')).toBeVisible();
  await button(page, /^Withdraw the change/).click();
  await button(page, 'Withdraw').click();
  await expect(text(page, 'Scheduled')).toHaveCount(0);

  await page.getByRole('radio', { name: 'Added at the till' }).click();
  await button(page, 'Save').click();
  await expect(
    page.getByRole('group', { name: 'Green tea, Now $12.00, After $14.40, Tax after $2.40' }),
  ).toBeVisible();
  await button(page, 'Change it').click();

  await button(page, /^VAT, Added at the till/).click();
  await field(page, 'Name').fill('Not saved');
  await button(page, 'Archive').click();
  await button(page, 'Discard').click();
  await button(sheet(page), 'Archive').click();
  await expect(text(page, 'This rate is in use. Choose the rate that replaces it.')).toBeVisible();
  await choose(page, 'Replaced by', 'Reduced');
  await button(sheet(page), 'Archive').click();
  await expect(text(page, 'VAT 20% added → Reduced 5% added')).toBeVisible();
  await button(page, 'Change it').click();
  await expect(button(page, /^Reduced, .*1 product/)).toBeVisible();
  await expect(button(page, 'Whole business: Reduced 5%')).toBeVisible();
});

test('the Product Editor says which rate applies and why, and a rate is assigned to many', async ({
  page,
  shop,
}) => {
  const defaultRateId = await createRate(shop.owner, vat);
  const categoryId = await saveCategory(shop.owner, { name: 'Drinks', defaultRateId });
  const id = await saveProduct(shop.owner, {
    name: 'Cola',
    sku: 'C',
    salePrice: 120,
    unitCost: 6000,
    categoryId,
  });
  for (const sku of ['Mop', 'Soap']) await saveProduct(shop.owner, { name: sku, sku, salePrice: 100 });
  await openTill(page, shop, { path: `/products/${id}` });
  for (const shown of ['VAT 20%, from category Drinks', '$1.00', '40%'])
    await expect(text(page, shown)).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, 'Taxes').click();
  await expect(text(page, 'No tax is charged on 2 products.')).toBeVisible();
  await button(page, 'Assign to products').click();
  await button(page, 'Select all').click();
  await expect(button(page, 'Tax rate: Choose…')).toBeVisible();
  await field(page, 'Search products').fill('mop');
  await expect(text(page, /^2 ticked products are hidden by the search/)).toBeVisible();
  await choose(page, 'Tax rate', 'VAT');
  await button(page, 'Apply to 1 product').click();
  await expect(text(page, /^1 product will get VAT 20%\. The tax changes on 1 product/)).toBeVisible();
  await button(page, 'Change it').click();
  await button(page, 'Back').click();
  await choose(page, 'Whole business', 'VAT');
  await expect(page.getByRole('group', { name: /^Soap, Now \$1\.00/ })).toBeVisible();
  await button(page, 'Go back').click();
  await expect(text(page, 'No tax is charged on 1 product.')).toBeVisible();
});

test("a product's new category, and deleting one that holds archived products, show the prices first", async ({
  page,
  shop,
}) => {
  await createRate(shop.owner, defaultVat);
  const defaultRateId = await createRate(shop.owner, {
    ...vat,
    name: 'Added',
    inclusive: false,
  });
  const categoryId = await saveCategory(shop.owner, { name: 'Winter', defaultRateId });
  await saveProduct(shop.owner, { name: 'Sledge', sku: 'S', salePrice: 5000, categoryId, archived: true });
  const id = await saveProduct(shop.owner, { name: 'Scarf', sku: 'C', salePrice: 1000 });
  await openTill(page, shop, { path: `/products/${id}` });
  await choose(page, 'Category', 'Winter');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Scarf, Now $10.00, After $12.00' })).toBeVisible();
  await button(page, 'Go back').click();

  await visit(page, '/categories');
  await button(page, /^Winter/).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('group', { name: 'Sledge, Archived, Now $60.00, After $50.00' })).toBeVisible();
  await expect(text(page, /^1 archived product would be restored at another tax/)).toBeVisible();
  await button(page, 'Delete it').click();
  await expect(button(page, /^Winter/)).toHaveCount(0);
});

test('a rate that is archived but still charged is flagged until it is replaced', async ({ page, shop }) => {
  await createRate(shop.owner, defaultVat);
  const taxRateId = await createRate(shop.owner, { ...vat, name: 'Old' });
  await archiveRate(shop.owner, taxRateId, null);
  const id = await saveProduct(shop.owner, { name: 'Cola', sku: 'C', salePrice: 120, taxRateId });
  await openTill(page, shop, { path: `/products/${id}` });
  await expect(button(page, 'Tax rate: Old 20% (archived)')).toBeVisible();

  await visit(page, '/settings/taxes');
  await expect(text(page, 'Old is archived, but is still charged on 1 product.')).toBeVisible();
  await button(page, 'Replace it').click();
  await choose(page, 'Replaced by', 'VAT');
  await button(sheet(page), 'Archive').click();
  await expect(button(page, /^VAT, .*1 product/)).toBeVisible();
  await expect(button(page, 'Replace it')).toHaveCount(0);
});

test('categories are added, dragged into order, and deleted only when empty', async ({ page, shop }) => {
  const categoryId = await saveCategory(shop.owner, { name: 'Bakery' });
  await saveProduct(shop.owner, { name: 'Roll', sku: 'R', salePrice: 50, categoryId });
  await saveCategory(shop.owner, { name: 'Dairy' });
  await openTill(page, shop, { path: '/categories' });
  await button(page, 'Add category').click();
  await field(page, 'Name').fill('Drinks');
  await button(page, 'Save').click();
  const rows = button(page, /, No tax, /);
  await expect(rows).toHaveText([/^Bakery/, /^Dairy/, /^Drinks/]);

  await drag(page, 'Drinks', 'Bakery');
  await expect(rows).toHaveText([/^Drinks/, /^Bakery/, /^Dairy/]);

  await button(page, /^Bakery/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'This category has products. Move them first.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, /^Dairy/).click();
  await button(page, 'Delete').click();
  await expect(rows).toHaveText([/^Drinks/, /^Bakery/]);
});
