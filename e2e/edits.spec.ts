import { readProduct } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { saveOrder, sendOrder } from '@point-sale/till/purchasing/orders';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { syncOnce } from '@point-sale/till/sync/engine';
import { ringUp } from '../tools/harness/selling';
import { expect, test } from './support/fixtures';
import { button, field, openTill, text } from './support/steps';
import { addTea } from './support/stocked-shop';

test("an open form shows another tablet's edit and keeps it, and a count absorbs a late sale", async ({
  page,
  shop,
}) => {
  const { owner } = shop;
  const id = await addTea(shop, { salePrice: 944, openingStock: 10_000 });
  await openTill(page, shop, { path: `/products/${id}` });

  await field(page, 'Name').fill('Sencha');
  await saveProduct(owner, { id, salePrice: 1200, name: 'Matcha' });
  await syncOnce(owner.till);
  await expect(field(page, 'Price')).toHaveValue('12.00');
  await expect(field(page, 'Name')).toHaveValue('Sencha');
  await expect(field(page, 'Name')).toBeFocused();
  await button(page, 'Save').click();
  await expect(text(page, 'Sencha saved.')).toBeVisible();

  await ringUp(owner, [{ productId: id, qty: 3000 }]);
  await button(page, /^Sencha/).click();
  await button(page, 'Adjust stock').click();
  await field(page, 'Quantity').fill('7');
  await button(page, 'Save adjustment').click();
  await expect(text(page, '7 counted')).toBeVisible();
  await expect(text(page, 'Synced')).toBeVisible();
  await syncOnce(owner.till);
  await expect(text(page, '7 left')).toBeVisible();
  expect(await readProduct(owner, id)).toMatchObject({ name: 'Sencha', salePrice: 1200, stockQty: 7000 });
});

test('a draft that is edited offline after it was sent is flagged, with both prices', async ({
  page,
  context,
  shop,
}) => {
  const { owner } = shop;
  const line = { id: 'line', productId: await addTea(shop), packs: 5000, packSize: 1000, packCost: 10_000 };
  const id = await saveOrder(owner, {
    vendorId: await saveVendor(owner, { name: 'Wholesaler' }),
    lines: [line],
  });
  await openTill(page, shop, { path: `/orders/${id}/edit` });

  await context.setOffline(true);
  await sendOrder(owner, id);
  await syncOnce(owner.till);
  await page.getByLabel(/^Cost/).fill('9');
  await button(page, 'Save draft').click();
  await context.setOffline(false);

  await expect(text(page, 'Sent: 5 × $1.00 each')).toBeVisible();
  await expect(text(page, 'Edited: 5 × $9.00 each')).toBeVisible();
  await button(page, 'Use the edit').click();
  await expect(button(page, 'Keep as sent')).toBeHidden();
  await expect
    .poll(() => syncOnce(owner.till).then(() => viewPurchase(owner, id)))
    .toMatchObject({ total: 4500, flaggedEdits: [] });
});
