import { businessDay, DAY_LENGTH } from '@point-sale/core/time/days';
import { giveSignIn } from '@point-sale/till/access/accounts';
import { saveUser } from '@point-sale/till/access/users';
import { saveStore } from '@point-sale/till/business/stores';
import { listSales } from '@point-sale/till/sales/history';
import { openShop, syncAll } from '../tools/harness/shop';
import { expect, startWebServer, test } from './support/fixtures';
import { pay, scan } from './support/selling';
import {
  button,
  enterPin,
  field,
  openTill,
  OWNER_PIN,
  radio,
  signIn,
  text,
  unlock,
  visit,
} from './support/steps';
import { addCashier, addStaff, addTea, cashier } from './support/stocked-shop';

const addWharf = ({ owner }) => saveStore(owner, { name: 'Wharf', code: 'WHF', timeZone: 'UTC' });

async function addManager({ owner, account }, storeId) {
  const userId = await addStaff({ owner }, 'manager', { name: 'Manager', pin: '9753' }, storeId);
  await syncAll(owner);
  const email = `m.${account.email}`;
  await giveSignIn(owner, { userId, email, newPassword: 'their password', password: account.password });
  return { email, password: 'their password' };
}

async function choosePinByPassword(page, password, pin) {
  await field(page, 'Password').fill(password);
  await button(page, 'Continue').click();
  await enterPin(page, pin, 'New PIN');
  await enterPin(page, pin, 'Repeat PIN');
  await expect(button(page, 'Lock')).toBeVisible();
}

test("Forgot PIN sets only the chosen user's, and a manager's tablet keeps its account", async ({
  page,
  shop,
}) => {
  await addCashier(shop);
  const account = await addManager(shop);
  await page.goto('/');
  await signIn(page, account);
  await radio(page, 'Cashier').click();
  await button(page, 'Forgot PIN').click();
  await expect(text(page, /^Ask a manager to set a new PIN for Cashier/)).toBeVisible();
  await button(page, 'Cancel').click();

  await radio(page, 'Owner').click();
  await button(page, 'Forgot PIN').click();
  await expect(text(page, 'New PIN for Owner')).toBeVisible();
  await field(page, 'Password').fill(account.password);
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text');
  await button(page, 'Continue').click();
  await expect(text(page, 'Wrong password.')).toBeVisible();
  await choosePinByPassword(page, shop.account.password, '112233');

  await visit(page, '/stores', { pin: '112233' });
  await expect(text(page, /^This tablet is signed in with Manager's account/)).toBeVisible();
});

test('a restart before the first PIN leads to setting one', async ({ page, server }) => {
  const { account } = await openShop(server.url);
  await page.goto('/');
  await signIn(page, account);
  await expect(text(page, 'Set your PIN')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Owner has no PIN yet.')).toBeVisible();
  await button(page, 'Set a PIN').click();
  await choosePinByPassword(page, account.password, OWNER_PIN);
});

test("a look at another store leaves this store's staff on the lock screen", async ({ page, shop }) => {
  await addCashier(shop);
  await addWharf(shop);
  await openTill(page, shop);
  async function switchToWharf() {
    await button(page, 'Switch store: Main').click();
    await button(page, 'Wharf, WHF').click();
    await expect(button(page, 'Switch store: Wharf')).toBeVisible();
  }
  await switchToWharf();
  await button(page, 'Lock').click();
  await expect(radio(page, cashier.name)).toBeVisible();

  await unlock(page);
  await switchToWharf();
  await button(page, 'Keep it here').click();
  await button(page, 'Lock').click();
  await expect(text(page, 'Wharf')).toBeVisible();
  await expect(radio(page, cashier.name)).toHaveCount(0);
});

test("a deactivated store's tablet says so, and opens again with the store", async ({ page, shop }) => {
  const id = await addWharf(shop);
  await openTill(page, { ...shop, account: await addManager(shop, id) });
  await saveStore(shop.owner, { id, active: false });
  await syncAll(shop.owner);
  await expect(text(page, 'This store was deactivated')).toBeVisible();
  await saveStore(shop.owner, { id, active: true });
  await syncAll(shop.owner);
  await unlock(page);
});

test('an owner names a tablet and marks it as lost, and it locks within seconds', async ({
  page,
  otherPage,
  shop,
}) => {
  await addTea(shop);
  await openTill(otherPage, shop);
  await openTill(page, shop, { path: '/settings/tablets' });
  await button(page, 'Name tablet B').click();
  await field(page, 'Name').fill('Front counter');
  await button(page, 'Save').click();
  await expect(text(page, 'Tablet B · Front counter')).toBeVisible();

  await button(page, 'Sign out tablet B').click();
  await page.getByRole('checkbox', { name: 'It is lost or stolen' }).click();
  await field(page, 'Password').fill(shop.account.password);
  await button(page, 'Sign out').click();
  await expect(text(otherPage, /This tablet was signed out/)).toBeVisible();

  await otherPage.route('**/sync/pull*', (route) => route.abort());
  await signIn(otherPage, shop.account);
  await expect(text(otherPage, 'Downloading your shop')).toBeVisible();
  await otherPage.unrouteAll();
  await visit(otherPage, '/products');
  await expect(text(otherPage, 'Green tea')).toBeVisible();
});

test('a tablet set to 2099 offline asks the time at unlock, and its sale is dated today', async ({
  page,
  context,
  shop,
}) => {
  await addTea(shop);
  await page.clock.install();
  await openTill(page, shop, { path: '/checkout' });
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.UTC(2099, 0));
  await enterPin(page, OWNER_PIN);
  await expect(text(page, /clock has jumped to Jan 1, 2099/)).toBeVisible();
  await button(page, 'Continue').click();
  await scan(page, 'TEA');
  await pay(page);

  await context.setOffline(false);
  await expect
    .poll(() => syncAll(shop.owner).then(() => listSales(shop.owner)))
    .toMatchObject([{ day: businessDay(Date.now(), 'UTC') }]);
});

test("the Dashboard tells an owner of the server's clock and of repeated lockouts", async ({ page }) => {
  let serverError = 0;
  const server = await startWebServer({ now: () => Date.now() + serverError });
  const shop = await openShop(server.url);
  await saveUser(shop.owner, { id: shop.owner.userId, pin: OWNER_PIN });
  await addCashier(shop);
  await syncAll(shop.owner);
  await page.clock.install();
  await page.goto(server.url);
  await signIn(page, shop.account);
  await radio(page, cashier.name).click();
  serverError = 30 * DAY_LENGTH;
  for (let lockout = 0; lockout < 2; lockout++) {
    for (const refusal of [/left: 4/, /left: 3/, /left: 2/, /left: 1/, /Too many wrong PINs/]) {
      await enterPin(page, '0000');
      await expect(text(page, refusal)).toBeVisible();
    }
    await page.clock.fastForward('05:01');
  }
  await unlock(page);
  await expect(text(page, /^Wrong PINs have locked Cashier out 2 times/)).toBeVisible();
  await expect(text(page, /^The server's clock has jumped/)).toBeVisible();
  await server.close();
});

test('an owner who demotes themselves is asked first, and the last with a sign-in is refused', async ({
  page,
  shop,
}) => {
  await saveUser(shop.owner, {
    displayName: 'Partner',
    role: 'owner',
    storeIds: [],
    active: true,
    pin: '8642',
  });
  await openTill(page, shop, { path: `/users/${shop.owner.userId}` });
  await page.getByRole('checkbox', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Give up your own rights?')).toBeVisible();
  await button(page, 'Deactivate').click();
  await expect(text(page, /needs an active owner who can sign in/)).toBeVisible();
});
