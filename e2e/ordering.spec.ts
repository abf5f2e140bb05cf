import { listProducts, readProduct } from '@point-sale/till/catalog/product-queries';
import { blankProduct, saveProduct } from '@point-sale/till/catalog/products';
import { write } from '@point-sale/till/operations/write';
import { saveListing } from '@point-sale/till/purchasing/listings';
import { listOrders, viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { createRate } from '@point-sale/till/tax/rates';
import { expect, test } from './support/fixtures';
import { finder, scan } from './support/purchasing';
import { button, choose, field, group, openTill, pickFile, syncFrom, text, visit } from './support/steps';
import { vat } from './support/stocked-shop';

const VENDOR = 'Harbour Wholesale';

test('a price list makes a first order of 60 lines fill itself', async ({
  page,
  shop: { owner, ...shop },
}) => {
  const taxRateId = await createRate(owner, vat);
  const vendorId = await saveVendor(owner, { name: VENDOR, leadDays: 2 });
  const numbers = Array.from({ length: 60 }, (_, index) => 10 + index);
  await write(owner, ({ record, newId }) => {
    for (const number of numbers) {
      const names = { id: newId(), name: `Item ${number}`, sku: `I${number}` };
      record('product', { ...blankProduct, ...names, salePrice: 150, reorderLevel: 6000, taxRateId });
    }
  });
  await openTill(page, { owner, ...shop }, { path: `/vendors/${vendorId}` });
  await button(page, 'More').click();
  await button(page, /^Price list/).click();
  const rows = numbers.map((number) => `HW-${number},Item ${number},6 x 330ml,3.00`);
  const buffer = Buffer.from(
    ['Code,Description,Case size,Case price', ...rows, 'HW-1,Bleach,12,9'].join('\n'),
  );
  await pickFile(page, 'Import file', { name: 'prices.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('radio', { name: 'Not in your catalog 1' })).toBeVisible();
  await button(page, 'Import 60 products').click();
  await expect(button(page, 'Item 10, HW-10 · Pack of 6, $3.00, $0.50 each')).toBeVisible();

  await visit(page, '/orders/create');
  await choose(page, 'Vendor', VENDOR);
  await button(page, 'Fill order').dblclick();
  await expect(text(page, '$432.00')).toBeVisible();
  await expect(text(group(page, 'Item 10'), 'Reorder level 6 · Out of stock · HW-10')).toBeVisible();
  await expect(group(page, 'Item 19')).toBeInViewport({ ratio: 1 });

  await field(group(page, 'Item 10'), 'Pack of').fill('24');
  await expect(field(group(page, 'Item 10'), 'Cost per pack')).toHaveValue('12.00');
  await scan(page, 'hw69');
  await expect(text(page, 'Item 69: 3')).toBeVisible();
  await field(group(page, 'Item 10'), 'Quantity').press('Enter');
  for (const number of numbers.slice(1, 21)) {
    await expect(field(group(page, `Item ${number}`), 'Quantity')).toBeFocused();
    await page.keyboard.type('5\n');
  }
  await button(page, 'Send').click();
  await expect(text(page, 'Marked as ordered. Share it with the vendor.')).toBeVisible();

  await syncFrom(page, owner);
  const { lines, order } = await viewPurchase(owner, (await listOrders(owner, {}))[0].id);
  expect(lines.map(({ packs }) => packs / 1000)).toEqual([2, ...Array(20).fill(5), ...Array(38).fill(2), 3]);
  expect(lines[0]).toMatchObject({ packSize: 24_000, packCost: 120_000, rate: { inclusive: false } });
  expect(order.data.expectedOn).not.toBeNull();
});

test('lines follow a new vendor, a missing cost is questioned, and a cancelled order reopens', async ({
  page,
  shop,
}) => {
  const { owner } = shop;
  const taxRateId = await createRate(owner, vat);
  const productId = await saveProduct(owner, { name: 'Cola', sku: 'COLA', salePrice: 120, taxRateId });
  await saveProduct(owner, { name: 'Soap', sku: 'SOAP', salePrice: 200 });
  const usual = await saveVendor(owner, { name: VENDOR });
  const market = await saveVendor(owner, { name: 'Market', tax: 'included' });
  await saveListing(owner, { productId, vendorId: usual, packSize: 24_000, packCost: 120_000 });
  await openTill(page, shop, { path: `/products/${productId}` });
  await button(page, 'Add vendor').click();
  await choose(page, 'Vendor', 'Market');
  await field(page, 'Pack of').fill('6');
  await field(page, 'Cost per pack').fill('3.90');
  await expect(text(page, '$0.65 each')).toBeVisible();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(button(page, /^Market, Pack of 6/)).toBeVisible();

  await visit(page, '/orders/create');
  await scan(page, 'COLA');
  await expect(button(page, `Vendor: ${VENDOR}`)).toBeVisible();
  await choose(page, 'Vendor', 'Market');
  await expect(field(page, 'Quantity')).toHaveValue('4');
  await expect(button(page, 'Tax: VAT included')).toBeVisible();
  await button(page, 'Remove Cola').click();
  await button(page, 'Undo').click();
  await scan(page, 'SOAP');
  await expect(group(page, 'Soap')).toBeVisible();
  await button(page, 'Send').click();
  await expect(text(page, /Nothing will be owed for Soap/)).toBeVisible();
  for (const label of ['Send anyway', 'More', 'Cancel order', 'Cancel order'])
    await button(page, label).click();
  await button(page, 'Reopen').click();
  await expect(text(page, 'Reopened')).toBeVisible();
  await syncFrom(page, owner);
  expect(await listOrders(owner, {})).toMatchObject([{ vendorId: market, status: 'ordered', total: 1560 }]);
});

test('a count takes packs, free units and a new product, and offers the price that keeps a margin', async ({
  page,
  shop,
}) => {
  const { owner } = shop;
  const taxRateId = await createRate(owner, vat);
  const vendorId = await saveVendor(owner, { name: VENDOR });
  const productId = await saveProduct(owner, {
    name: 'Cola',
    sku: 'COLA',
    salePrice: 120,
    unitCost: 4000,
    taxRateId,
  });
  await saveProduct(owner, { name: 'Soap', sku: 'SOAP', salePrice: 200, unitCost: 10_000 });
  await saveListing(owner, { productId, vendorId, packSize: 24_000, packCost: 125_000 });
  await openTill(page, shop, { path: '/deliveries/create' });

  await scan(page, 'COLA');
  await field(page, 'Packs').fill('12');
  await expect(text(page, '288 counted · Not on an order · VAT added')).toBeVisible();
  await button(page, 'Free units and tax of Cola').click();
  await field(page, 'Free units').fill('12');
  await button(page, 'Done').click();

  await finder(page).fill('soa');
  await button(page, /^Soap, SOAP/).click();
  await expect(field(group(page, 'Soap'), 'Units')).toBeFocused();
  await page.keyboard.type('5');
  await button(page, 'Free units and tax of Soap').click();
  await choose(page, 'Tax', 'VAT added');
  await button(page, 'Done').click();

  await scan(page, '4006381333931');
  await button(page, 'Add product').click();
  for (const [label, value] of Object.entries({ Name: 'Sample', SKU: 'S1', Price: '1' }))
    await field(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(field(group(page, 'Sample'), 'Units')).toHaveValue('1');
  await expect(text(page, '$186.00')).toBeVisible();

  await button(page, 'Review').click();
  await expect(text(page, 'Cost $0.40 → $0.50 · Margin 60% → 50% at $1.20')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Sell at $1.50' }).click();
  await button(page, 'Confirm delivery').click();
  await button(page, 'Receive anyway').click();

  await button(page, 'Enter invoice').click();
  await field(page, 'Invoice number').fill('HA-1');
  await field(page, 'Billed cost').first().fill('15');
  await expect(text(page, 'Cost $0.50 → $0.60 · Margin 60% → 52% at $1.50')).toBeVisible();
  await button(page, 'Another price for Cola').click();
  await expect(field(page, 'Shelf price')).toHaveValue('1.80');
  await field(page, 'Shelf price').fill('1.79');
  await button(page, 'Use this price').click();
  await button(page, 'Save invoice').click();
  await expect(text(page, 'Invoice saved.')).toBeVisible();

  await syncFrom(page, owner);
  expect(await readProduct(owner, productId)).toMatchObject({ salePrice: 179, unitCost: 6000 });
  expect((await listProducts(owner)).map(({ stockQty }) => stockQty)).toEqual([300_000, 1000, 5000]);
  await visit(page, `/products/${productId}`);
  await expect(
    button(page, /^Harbour Wholesale, .*288 at \$15\.00 per 24 · 12 free, \$0\.60$/),
  ).toBeVisible();
});
