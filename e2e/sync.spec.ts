import { saveUser } from '@point-sale/till/access/users';
import { saveStore } from '@point-sale/till/business/stores';
import { readProduct } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { syncOnce } from '@point-sale/till/sync/engine';
import { listWithdrawals } from '@point-sale/till/syncing/failed';
import { syncAll } from '../tools/harness/shop';
import { expect, test } from './support/fixtures';
import { sellAtCheckout } from './support/selling';
import { button, field, openTill, text, visit } from './support/steps';

const tea = { name: 'Green tea', sku: 'TEA', salePrice: 450, openingStock: 10_000 };

test('a manager approves one refused sale and withdraws another', async ({ page, context, shop }) => {
  const { owner } = shop;
  const productId = await saveProduct(owner, tea);
  const cashier = { displayName: 'Cashier', role: 'cashier', storeIds: [owner.storeId], active: true };
  const id = await saveUser(owner, { ...cashier, pin: '1357' });
  await openTill(page, shop, { name: 'Cashier', pin: '1357' });

  await context.setOffline(true);
  await sellAtCheckout(page, ['TEA']);
  await sellAtCheckout(page, ['TEA', 'TEA']);
  await saveUser(owner, { ...cashier, id, active: false });
  await syncOnce(owner.till);
  await context.setOffline(false);
  await visit(page, '/settings/sync');
  await expect(text(page, 'The user who made this has been deactivated.')).toHaveCount(2);

  await button(page, /^Sale MAIN-\d{8}-B0001/).click();
  await button(page, 'Approve').click();
  await expect(text(page, '1 failed')).toBeVisible();

  await button(page, /^Sale MAIN-\d{8}-B0002/).click();
  await button(page, 'Withdraw').click();
  await field(page, 'Reason').fill('Rung up by mistake');
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(text(page, 'Withdrawn changes')).toBeVisible();
  await expect(text(page, 'Synced')).toBeVisible();

  await syncOnce(owner.till);
  expect((await readProduct(owner, productId)).stockQty).toBe(9000);
  expect(await listWithdrawals(owner)).toMatchObject([
    { reason: 'Rung up by mistake', summary: expect.stringContaining('9.00 USD') },
  ]);
});

test('a sync that is refused says why, until one succeeds', async ({ page, context, shop }) => {
  await openTill(page, shop, { path: '/settings/sync' });
  const json = { code: 'invalid', message: 'The cursor is not valid.' };
  await context.route('**/sync/pull*', (route) => route.fulfill({ status: 400, json }));
  await button(page, 'Sync now').click();
  const banner = text(page, /^The last sync did not finish/);
  await expect(banner).toContainText(`Cause: ${json.message}`);
  await context.unrouteAll();
  await button(page, 'Sync now').click();
  await expect(banner).toBeHidden();
});

test('duplicate codes are flagged, and each opens its product', async ({ page, shop }) => {
  const other = await shop.addTablet();
  const id = await saveProduct(shop.owner, tea);
  await saveProduct(other, { ...tea, name: 'Black tea', sku: 'tea' });
  await syncAll(shop.owner, other);
  await openTill(page, shop, { path: '/settings/sync' });

  await expect(text(page, '1 code belongs to more than one product.')).toBeVisible();
  await button(page, 'Review').click();
  await expect(button(page, 'Black tea, tea')).toBeVisible();
  await button(page, 'Green tea, TEA').click();
  await expect(page).toHaveURL(new RegExp(`/products/${id}`));
});

test('the owner signs a tablet out with the password', async ({ page, shop }) => {
  await openTill(page, shop, { path: '/settings/tablets' });
  await expect(text(page, 'This tablet')).toBeVisible();
  await button(page, 'Sign out tablet A').click();
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign out').click();
  await expect(text(page.getByRole('dialog'), /wrong password/i)).toBeVisible();

  await field(page, 'Password').fill(shop.account.password);
  await button(page, 'Sign out').click();
  await expect(text(page, 'Tablet A')).toBeHidden();
  await expect(syncOnce(shop.owner.till)).rejects.toMatchObject({ status: 401 });
});

test('a step through the history that remounts the app starts no second sync', async ({ page, shop }) => {
  await openTill(page, shop);
  await expect(page.getByRole('status').first()).toHaveText(/Synced/);
  // A browser allows six connections to a server, and each sync holds one open.
  for (const [path, title] of Array(4)
    .fill([
      ['/users', 'Users & Roles'],
      ['/stores', 'Stores'],
    ])
    .flat()) {
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }
  await saveStore(shop.owner, {
    name: 'Harbour',
    code: 'HAR',
    timeZone: 'UTC',
    defaultRateId: null,
    active: true,
  });
  await syncOnce(shop.owner.till);
  await expect(text(page, 'Harbour')).toBeVisible();
});
