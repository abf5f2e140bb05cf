import { MINUTE } from '@point-sale/core/time/days';
import { saveStore } from '@point-sale/till/business/stores';
import { expect, test } from './support/fixtures';
import { button, enterPin, field, openTill, OWNER_PIN, text, unlock } from './support/steps';
import { addCashier, cashier } from './support/stocked-shop';

test('acceptance 10: after 5 wrong PINs the user is locked for 5 minutes', async ({ page, shop }) => {
  await page.clock.install();
  await openTill(page, shop);
  await button(page, 'Lock').click();
  for (const left of [4, 3, 2, 1]) {
    await enterPin(page, '0000');
    await expect(text(page, `Wrong PIN. Tries left: ${left}.`)).toBeVisible();
  }
  await enterPin(page, '0000');
  await expect(text(page, 'Too many wrong PINs. Try again in 5 min.')).toBeVisible();

  await page.clock.fastForward('04:05');
  await enterPin(page, OWNER_PIN);
  await expect(text(page, 'Too many wrong PINs. Try again in 1 min.')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 60 * MINUTE);
  await page.reload();
  await enterPin(page, OWNER_PIN);
  await expect(text(page, 'Too many wrong PINs. Try again in 1 min.')).toBeVisible();

  await page.clock.fastForward('00:56');
  await unlock(page);
});

test('each role lands on its own screen, whoever had the till before', async ({ page, shop }) => {
  await addCashier(shop);
  await openTill(page, shop, { path: '/vendors' });
  await button(page, 'Lock').click();
  await unlock(page, cashier);
  await expect(page).toHaveURL(/\/checkout$/);
  await button(page, 'Lock').click();
  await unlock(page);
  await expect(page).toHaveURL(/\/dashboard$/);
});

test('an idle till locks, keeps what was typed for the same user, and drops it for another', async ({
  page,
  shop,
}) => {
  await addCashier(shop);
  await page.clock.install();
  await openTill(page, shop, { path: '/products/create' });
  await field(page, 'Name').fill('Half typed');
  await page.clock.fastForward('05:01');
  await expect(text(page, 'The till is locked.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveCount(0);
  await unlock(page);
  await expect(field(page, 'Name')).toHaveValue('Half typed');

  await page.clock.fastForward('05:01');
  await unlock(page, cashier);
  await expect(page).toHaveURL(/\/checkout$/);
});

test('a half-typed form outlasts the lock button, and switching store asks first', async ({ page, shop }) => {
  const wharf = { name: 'Wharf', code: 'WHF', timeZone: 'UTC', defaultRateId: null, active: true };
  await saveStore(shop.owner, wharf);
  await openTill(page, shop, { path: '/users/create' });
  await field(page, 'Name').fill('Half typed');
  await button(page, 'Lock').click();
  await unlock(page);
  await button(page, 'Switch store: Main').click();
  await button(page, 'Wharf, WHF').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half typed');

  await button(page, 'Switch store: Main').click();
  await button(page, 'Wharf, WHF').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Switch store: Wharf')).toBeVisible();
});

test('a second tab says so, and opens once the first is closed', async ({ page, context, shop }) => {
  await openTill(page, shop);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, /open in another tab/)).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await unlock(second);
});
