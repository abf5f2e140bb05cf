import { setOwnPin } from '@point-sale/till/access/pins';
import { readProduct } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { listOrders } from '@point-sale/till/purchasing/order-queries';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { readVendor, saveVendor } from '@point-sale/till/purchasing/vendors';
import { openShop } from '../tools/harness/shop';
import { exportWorkbook } from './support/exports';
import { expect, test } from './support/fixtures';
import { finder, scan } from './support/purchasing';
import {
  button,
  choose,
  field,
  group,
  openTill,
  OWNER_PIN,
  sheet,
  syncFrom,
  text,
  unlock,
  visit,
} from './support/steps';

const BARCODE = '4006381333931';
const tea = { name: 'Green tea', sku: 'TEA', barcode: BARCODE, salePrice: 900, reorderLevel: 6000 };

async function confirmDelivery(page, fields = {}, label = 'Confirm delivery') {
  await button(page, 'Review').click();
  for (const [name, value] of Object.entries(fields)) await field(sheet(page), name).fill(value);
  await button(page, label).click();
  await expect(text(page, 'Delivery received.')).toBeVisible();
}

test('acceptance 7: receiving 6 of 10 raises stock and the vendor balance by 6', async ({ page, shop }) => {
  const productId = await saveProduct(shop.owner, { ...tea, openingStock: 1000 });
  await openTill(page, shop, { path: '/orders' });
  await button(page, 'Create first order').click();
  await choose(page, 'Vendor', 'New vendor…');
  await field(page, 'Name').fill('Hill Tea Company');
  await button(page, 'Save').click();
  await finder(page).fill('green');
  await button(page, /^Green tea, TEA/).click();
  await field(page, 'Quantity').fill('10');
  await field(page, 'Cost').fill('2,50');
  await button(page, 'Send').click();
  await expect(text(page, 'Marked as ordered. Share it with the vendor.')).toBeVisible();

  await button(page, 'Receive').click();
  await field(page, 'Units').fill('6');
  await button(page, 'Review').click();
  await expect(text(page, /Stock 1 → 7/)).toBeVisible();
  await expect(text(page, '$0.00 → $15.00')).toBeVisible();
  await button(page, 'Confirm delivery').dblclick();
  await expect(text(page, 'Partially received')).toBeVisible();
  await expect(text(page, '6 of 10')).toBeVisible();

  await syncFrom(page, shop.owner);
  const [order] = await listOrders(shop.owner, {});
  expect(order.status).toBe('partially_received');
  expect(await readProduct(shop.owner, productId)).toMatchObject({ stockQty: 7000 });
  expect(await readVendor(shop.owner, order.vendorId)).toMatchObject({ balance: 1500 });
});

test('from an alert to an order, two deliveries, a return, a payment and a statement, offline', async ({
  page,
  context,
  shop,
}) => {
  await saveVendor(shop.owner, { name: 'Hill Tea Company', termsDays: 30 });
  await saveProduct(shop.owner, { ...tea, openingStock: 2000, unitCost: 25000 });
  await openTill(page, shop, { path: '/alerts' });
  await context.setOffline(true);
  await button(page, /^Reorder(?! all)/).click();
  await expect(field(page, 'Quantity')).toHaveValue('10');
  await choose(page, 'Vendor', 'Hill Tea Company');
  await button(page, 'Send').click();

  await button(page, 'Receive').click();
  await field(page, 'Units').fill('6');
  await confirmDelivery(page, { 'Invoice number': 'INV-1' });
  await button(page, 'Receive').click();
  await button(page, 'Receive all').click();
  await field(page, 'Cost').fill('3');
  await expect(text(page, '$0.50 dearer than ordered')).toBeVisible();
  await confirmDelivery(page, { 'Invoice number': 'INV-2', Freight: '1' });
  await expect(text(page, '10 of 10')).toBeVisible();

  await button(page, 'Return goods').first().click();
  await button(page, 'Return to vendor').click();
  await expect(text(page, 'Enter how many units go back.')).toBeVisible();
  await field(page, 'Units').fill('5');
  await button(page, 'Return to vendor').click();
  await expect(text(page, 'Only 4 of Green tea can be returned.')).toBeVisible();
  await field(page, 'Units').fill('1');
  await button(page, 'Return to vendor').click();

  await button(page, 'More').click();
  await button(page, 'Open vendor').click();
  await button(page, 'Record payment').click();
  await button(page, 'Pay in full').click();
  await expect(field(page, 'Amount')).toHaveValue('25.00');
  await field(page, 'Amount').fill('20');
  await button(page, 'Save').dblclick();
  await expect(button(page, /^Payment, .*-\$20\.00, Balance \$5\.00$/)).toBeVisible();

  await button(page, 'Share statement').click();
  const { sheets } = await exportWorkbook(page);
  expect(sheets.Statement.map((row) => [row.Entry, row.Balance])).toEqual([
    ['Brought forward', 0],
    ['Invoice', 15],
    ['Invoice', 28],
    ['Return', 25],
    ['Payment', 5],
    ['Owed', 5],
  ]);
  await button(page, 'Close').click();

  await button(page, /^Payment, /).click();
  await button(page, 'Reverse entry').click();
  await field(page, 'Reason').fill('Wrong vendor');
  await button(page, 'Reverse').click();
  await expect(text(page, 'Reversed: Wrong vendor')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Reversal: Payment, .*Balance \$25\.00$/)).toBeVisible();
});

test('a 200-line count draws only the lines in view, and survives a restart', async ({ page, shop }) => {
  const vendorId = await saveVendor(shop.owner, { name: 'Wholesaler' });
  const lines = [];
  for (let index = 1; index <= 200; index++) {
    const productId = await saveProduct(shop.owner, {
      name: `Item ${index}`,
      sku: `I-${index}`,
      salePrice: 100,
    });
    lines.push({ productId, packs: 2000, packSize: 6000, packCost: 30000 });
  }
  await saveProduct(shop.owner, { ...tea, unitCost: 20000 });
  const orderId = await saveOrder(shop.owner, { vendorId, lines, send: true });
  // The first sync brings 400 changes.
  page.setDefaultTimeout(90_000);
  await openTill(page, shop, { path: `/orders/${orderId}/receive` });

  await field(group(page, 'Item 1'), 'Packs').fill('2');
  await field(group(page, 'Item 1'), 'Loose').fill('1');
  expect(await page.getByRole('group').count()).toBeLessThan(50);
  for (const code of ['I-200', 'I-200', BARCODE]) await scan(page, code);
  await expect(text(page, '3 of 201 lines')).toBeVisible();
  await scan(page, '5000000000001');
  await expect(text(page, 'Not found — add product?')).toBeVisible();

  await page.reload();
  await unlock(page);
  await expect(text(page, '$9.50')).toBeVisible();
  await finder(page).fill('Item 200');
  await expect(field(group(page, 'Item 200'), 'Loose')).toHaveValue('2');
  await confirmDelivery(page, {}, 'Accept the extra');
  await expect(text(page, '13 of 12')).toBeVisible();
});

test('goods that came with no order are received and paid in one step', async ({ page, shop }) => {
  await saveVendor(shop.owner, { name: 'Van seller' });
  await saveProduct(shop.owner, { ...tea, unitCost: 20000 });
  await openTill(page, shop, { path: '/deliveries/create' });
  await scan(page, BARCODE);
  await field(page, 'Units').fill('x');
  await button(page, 'Review').click();
  await expect(text(page, 'Enter a number, such as 12.5.')).toBeVisible();
  await field(page, 'Units').fill('3');
  await choose(page, 'Vendor', 'Van seller');
  await button(page, 'Review').click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button(page, 'Confirm delivery').click();
  await expect(text(page, 'Delivered with no order')).toBeVisible();
  await expect(text(page, '-$6.00')).toBeVisible();
});

test('filtering the orders shows the first that matches', async ({ page, shop }) => {
  const lines = [{ productId: await saveProduct(shop.owner, tea), packs: 1000, packSize: 1000, packCost: 0 }];
  await saveOrder(shop.owner, {
    vendorId: await saveVendor(shop.owner, { name: 'Dairy' }),
    lines,
    send: true,
  });
  await saveOrder(shop.owner, { lines });
  await openTill(page, shop, { path: '/orders' });
  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(button(page, 'Choose a vendor')).toBeVisible();
  await page.getByRole('radio', { name: 'Ordered' }).click();
  await expect(page.getByRole('heading', { name: 'Dairy' })).toBeVisible();

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await field(page, 'Search orders').fill('nothing');
  await expect(text(page, 'No orders match')).toBeVisible();
  await field(page, 'Search orders').fill('');
  await expect(button(page, /PO-/)).toHaveCount(2);
  await expect(field(page, 'Search orders')).toBeFocused();
});

test('the vendor on show stays on show when it is renamed', async ({ page, shop }) => {
  for (const name of ['Bakery', 'Dairy']) await saveVendor(shop.owner, { name });
  await openTill(page, shop, { path: '/vendors' });
  await button(page, 'Edit vendor').click();
  await field(page, 'Name').fill('Village Bakery');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Village Bakery' })).toBeVisible();
});

test('rupiah amounts stay whole in a vendor’s ageing and in a cost field', async ({ page, server }) => {
  const shop = await openShop(server.url, { currency: 'IDR' });
  await setOwnPin(shop.owner, OWNER_PIN);
  const vendorId = await saveVendor(shop.owner, { name: 'Grosir', opening: { amount: 245_750_000_00 } });
  const productId = await saveProduct(shop.owner, tea);
  const lines = [{ productId, packs: 1000, packSize: 1000, packCost: 12_375_000_0000 }];
  const orderId = await saveOrder(shop.owner, { vendorId, lines });

  await openTill(page, shop, { path: `/orders/${orderId}/edit` });
  await expect(field(page, 'Cost')).toHaveValue('12375000.00');
  expect(await field(page, 'Cost').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);

  await page.setViewportSize({ width: 390, height: 844 });
  await visit(page, `/vendors/${vendorId}`);
  const [owed, nothing] = [text(page, '245,750,000.00'), text(page, '0.00').first()];
  expect((await owed.boundingBox()).height).toBe((await nothing.boundingBox()).height);
  await shop.owner.till.db.destroy();
});
