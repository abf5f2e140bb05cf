import { setOwnPin } from '@point-sale/till/access/pins';
import { readProduct } from '@point-sale/till/catalog/product-queries';
import { syncOnce } from '@point-sale/till/sync/engine';
import { ringUp } from '../tools/harness/selling';
import { openShop } from '../tools/harness/shop';
import { expect, startWebServer, test } from './support/fixtures';
import { receipt, refundNewestSale, saleRows, sellAtCheckout } from './support/selling';
import { button, field, openTill, OWNER_PIN, signIn, text, unlock, visit } from './support/steps';
import { addCashier, addOats, addTea, cashier } from './support/stocked-shop';

const stockOf = ({ owner }, productId) =>
  expect.poll(async () => {
    await syncOnce(owner.till);
    return (await readProduct(owner, productId)).stockQty;
  });

test('acceptance 6', async ({ page, context, otherPage, shop }) => {
  await addTea(shop);
  await openTill(page, shop, { path: '/checkout' });
  await openTill(otherPage, shop, { path: '/sales' });

  await context.setOffline(true);
  await sellAtCheckout(page, ['TEA']);
  await button(page, 'Sales').click();
  await expect(saleRows(page)).toHaveAccessibleDescription(/^Pending$/i);
  await expect(text(page, 'Offline · 1 pending')).toBeVisible();
  await expect(text(otherPage, 'No sales')).toBeVisible();

  await context.setOffline(false);
  await expect(saleRows(page)).toContainText('Synced');
  await expect(saleRows(otherPage)).toContainText('$100.00');
});

test('acceptance 8', async ({ page, shop }) => {
  const productId = await addTea(shop);
  await ringUp(shop.owner, [{ productId, qty: 2000 }]);
  await openTill(page, shop, { path: '/sales' });
  await saleRows(page).click();
  await button(page, 'Refund').click();
  await field(page, 'Quantity of Green tea').fill('3');
  await button(page, /^Refund \$/).click();
  await expect(text(page, 'Only 2 can be refunded.')).toBeVisible();
  await stockOf(shop, productId).toBe(3000);

  await field(page, 'Quantity of Green tea').fill('2');
  await button(page, 'Refund $200.00').click();
  await expect(receipt(page)).toContainText('Total USD200.00');
  await stockOf(shop, productId).toBe(5000);
  await button(page, 'Back').click();
  await expect(saleRows(page)).toContainText('Refunded');
  await expect(button(page, 'Refund')).toHaveCount(0);
});

test('with the server stopped, a reload still opens, unlocks and sells', async ({ page }) => {
  const server = await startWebServer();
  const shop = await openShop(server.url);
  await setOwnPin(shop.owner, OWNER_PIN);
  await addCashier(shop);
  await addTea(shop);
  await syncOnce(shop.owner.till);
  await page.goto(server.url);
  await signIn(page, shop.account);
  await unlock(page, cashier);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.close();

  await page.reload();
  await unlock(page, cashier);
  await sellAtCheckout(page, ['TEA']);
  await visit(page, `${server.url}/sales`, cashier);
  await expect(saleRows(page)).toContainText('Pending');
});

test('the history filters, totals the drawer, voids, and shows a cashier only their own', async ({
  page,
  shop,
}) => {
  const userId = await addCashier(shop);
  const [tea, oats] = [await addTea(shop), await addOats(shop)];
  await ringUp({ ...shop.owner, userId }, [{ productId: oats }], { method: 'card' });
  await ringUp(shop.owner, [{ productId: tea, qty: 2000 }]);
  await openTill(page, shop, { path: '/sales' });
  const totals = page.getByRole('region', { name: 'Totals' });
  await expect(totals).toContainText('2 sales$202.49Cash$200.00Card$2.49');
  await refundNewestSale(page, { 'Green tea': 1 });
  await button(page, 'Back').click();
  await expect(totals).toContainText('Cash$100.00');
  await expect(button(page, 'Void')).toHaveCount(0);

  await button(page, 'All methods').click();
  await button(page, 'Card').click();
  await expect(saleRows(page)).toHaveCount(1);
  await saleRows(page).click();
  await button(page, 'Void').click();
  await button(page, 'Void sale').click();
  await expect(saleRows(page)).toContainText('Voided');
  await expect(totals).toContainText('Card$0.00');

  await visit(page, '/sales', cashier);
  await expect(saleRows(page)).toHaveCount(1);
  await saleRows(page).click();
  await button(page, 'Receipt').click();
  await expect(receipt(page)).toContainText('Voided');
});
