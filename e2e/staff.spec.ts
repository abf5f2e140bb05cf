import { saveProduct } from '@point-sale/till/catalog/products';
import { ringUp } from '../tools/harness/selling';
import { expect, test } from './support/fixtures';
import { button, choose, field, openTill, signIn, text, unlock } from './support/steps';

const openMenu = async (page, name) => {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, name).click();
};

test('the owner opens a second store and hires its manager, who signs in another tablet', async ({
  page,
  otherPage,
  shop,
}) => {
  await ringUp(shop.owner, [
    { productId: await saveProduct(shop.owner, { name: 'Green tea', sku: 'T', salePrice: 250 }) },
  ]);
  await openTill(page, shop);
  await openMenu(page, 'Stores');
  await button(page, 'Add store').click();
  await field(page, 'Name').fill('Harbour');
  await field(page, 'Code').fill('main');
  await choose(page, 'Time zone', 'Asia/Jakarta');
  await button(page, 'Save').click();
  await expect(text(page, 'Another store already has that code.')).toBeVisible();
  await field(page, 'Code').fill('hbr');
  await button(page, 'Save').click();
  await expect(button(page, 'Harbour, Asia/Jakarta, HBR')).toBeVisible();

  await button(page, 'Switch store: Main').click();
  await button(page.getByRole('dialog'), 'Harbour, HBR').click();
  await expect(button(page, 'Switch store: Harbour')).toBeVisible();
  await page.getByRole('tab', { name: 'Products' }).click();
  await expect(button(page, 'Add first product')).toBeVisible();
  await page.getByRole('tab', { name: 'Sales' }).click();
  await expect(text(page, /No sales/i)).toBeVisible();

  await openMenu(page, 'Users & roles');
  await button(page, 'Add user').click();
  await field(page, 'Name').fill('Harbour manager');
  await page.getByRole('radio', { name: 'Manager' }).click();
  await field(page, 'PIN').fill('9753');
  await button(page, 'Save').click();
  await button(page, /^Harbour manager/).click();
  await button(page, 'Give a sign-in').click();
  const account = { email: `m.${shop.account.email}`, password: 'their password' };
  await field(page, 'E-mail').fill(account.email);
  await field(page, 'New password').fill(account.password);
  await field(page, 'Password').fill(shop.account.password);
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(text(page, account.email)).toBeVisible();

  await otherPage.goto('/');
  await signIn(otherPage, account);
  await unlock(otherPage, { name: 'Harbour manager', pin: '9753' });
  await expect(text(otherPage, 'Harbour').first()).toBeVisible();
  await expect(button(otherPage, /^Switch store/)).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await expect(text(otherPage, /This tablet was signed out/)).toBeVisible();
});

test('settings refuse bad values, ask before being dropped, and survive a sign-out while unsynced', async ({
  page,
  context,
  shop,
}) => {
  await openTill(page, shop, { path: '/settings' });
  await context.setOffline(true);
  await button(page, 'Till & receipts').click();
  await field(page, 'Receipt footer').fill('Come again');
  await field(page, 'Idle lock').fill('61');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter 1 to 60 minutes.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Idle lock').fill('15');
  await button(page, 'Save').click();

  await button(page, 'Sign out').click();
  await expect(text(page, /^1 change has not reached the server/)).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(text(page, 'Welcome')).toBeVisible();
  await context.setOffline(false);
  await signIn(page, shop.account);
  await unlock(page);
  await expect(text(page, 'Synced')).toBeVisible();
  await openMenu(page, 'Settings');
  await button(page, 'Till & receipts').click();
  await expect(field(page, 'Receipt footer')).toHaveValue('Come again');
});

test('the owner changes the password', async ({ page, otherPage, shop }) => {
  await openTill(page, shop, { path: '/settings' });
  await button(page, 'Change password').click();
  await field(page, 'Password').fill(shop.account.password);
  await field(page, 'New password').fill('a newer password');
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed.')).toBeVisible();
  await otherPage.goto('/');
  await signIn(otherPage, { ...shop.account, password: 'a newer password' });
  await unlock(otherPage);
});

test('the theme follows the device until one is chosen', async ({ page, shop }) => {
  const [onLight, onDark] = ['rgb(9, 9, 11)', 'rgb(250, 250, 250)'];
  // One is coloured by a class and the other by a prop.
  async function expectInk(color) {
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', color);
    await expect(text(page, 'Change password')).toHaveCSS('color', color);
  }
  await openTill(page, shop, { path: '/settings' });
  await expectInk(onLight);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectInk(onDark);
  await page.getByRole('radio', { name: 'Light' }).click();
  await expectInk(onLight);
  await page.getByRole('radio', { name: 'Follow the device' }).click();
  await expectInk(onDark);
});
