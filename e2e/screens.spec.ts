import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { furnish, routesIn } from './support/routes';
import { button, expectLoaded, goTo, openTill, text, visit } from './support/steps';
import { addStaff, cashier } from './support/stocked-shop';

const routes = routesIn('mobile/app');
const manager = { name: 'Manager', pin: '8642' };
const forCashiers = [
  '/checkout',
  '/checkout/payment',
  '/checkout/payment?sold=[id]',
  '/drawer',
  '/drawer/[id]',
  '/menu',
  '/products',
  '/sales',
  '/sales/[id]',
  '/sales/[id]/receipt',
];
const forOwnersOnly = /^\/(stores|tax-returns|settings\/(business|tablets|taxes))/;

test.describe.configure({ timeout: 1_200_000 });

/** Dark differs from light only in its colours. */
async function seriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const isDark = colorScheme === 'dark';
  await expect(page.locator('html.dark')).toHaveCount(isDark ? 1 : 0);
  // Colours that are still fading would be measured half way.
  await page.waitForFunction(() => document.getAnimations().every((one) => !(one instanceof CSSTransition)));
  // The app has no frames, which are all that axe would open a second page for.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (isDark ? axe.withRules('color-contrast') : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const [user, may] of [
  [cashier, (route) => forCashiers.includes(route)],
  [manager, (route) => !forOwnersOnly.test(route)],
]) {
  test(`a ${user.name} who opens an address gets only the screens of their role`, async ({ page, shop }) => {
    const addressOf = await furnish(shop);
    await addStaff(shop, 'manager', manager);
    await openTill(page, shop, user);
    for (const route of routes) {
      await goTo(page, addressOf(route));
      await expectLoaded(page, route);
      await expect(text(page, 'Not allowed'), route).toHaveCount(may(route) ? 0 : 1);
      await expect(text(page, 'Could not open this'), route).toHaveCount(0);
    }
    await visit(page, '/stores', user);
    await expect(text(page, 'Not allowed')).toBeVisible();
  });
}

for (const viewport of [
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
]) {
  test(`axe finds nothing serious on any screen, light or dark, at ${viewport.width}`, async ({
    page,
    shop,
  }) => {
    const addressOf = await furnish(shop);
    await page.setViewportSize(viewport);
    const scan = async (route) => {
      await expectLoaded(page, route);
      for (const scheme of ['light', 'dark']) {
        // A stock alert may come at any moment, and has too little contrast while it fades in.
        let violations = await seriousViolations(page, scheme);
        if (violations.length > 0)
          violations = await page.waitForTimeout(300).then(() => seriousViolations(page, scheme));
        expect.soft(violations, `${route}, ${scheme}`).toEqual([]);
      }
    };
    for (const route of ['/welcome', '/create-business']) {
      await page.goto(route);
      await scan(route);
    }
    await openTill(page, shop);
    for (const route of routes) {
      await goTo(page, addressOf(route));
      await scan(route);
      await expect(text(page, /^(Could not open this|Not found|Not allowed)$/), route).toHaveCount(0);
    }
    await button(page, 'Lock').click();
    await page.getByRole('radio', { name: 'Owner' }).click();
    await scan('PIN Lock');
  });
}
