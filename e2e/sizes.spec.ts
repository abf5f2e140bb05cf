import { expect, test } from './support/fixtures';
import { furnish, routesIn } from './support/routes';
import {
  cartLine,
  chargeButton,
  discountLine,
  saleRows,
  scan,
  searchBox,
  takeByCard,
} from './support/selling';
import {
  button,
  enterPin,
  expectLoaded,
  field,
  goTo,
  openTill,
  OWNER_PIN,
  radio,
  text,
  unlock,
} from './support/steps';
import { addStaff, cashier } from './support/stocked-shop';

const sizes = [
  [844, 390],
  [960, 600],
  [360, 640],
  [768, 1024],
].map(([width, height]) => ({ width, height }));

/** Whole, with no scrolling, and so not cut off by a footer either. */
async function expectInView(...controls) {
  for (const control of controls) await expect.soft(control).toBeInViewport({ ratio: 0.98, timeout: 3000 });
}

for (const size of sizes) {
  test(`at ${size.width}×${size.height} a cashier unlocks and sells without scrolling`, async ({
    page,
    shop,
  }) => {
    await furnish(shop);
    for (const name of ['Ana', 'Ben', 'Dev', 'Eli', 'Fay', 'Gus'])
      await addStaff(shop, 'cashier', { name, pin: String(7000 + name.charCodeAt(0)) });
    await page.setViewportSize(size);
    await openTill(page, shop, cashier);
    await button(page, 'Lock').click();
    await radio(page, cashier.name).click();
    await expectInView(radio(page, cashier.name), button(page, '1'), button(page, 'Unlock'));
    await unlock(page, cashier);
    await button(page, 'Open drawer').click();
    await field(page, 'Opening float').fill('80');
    await button(page.getByRole('dialog'), 'Open').click();
    await expect(button(page, 'Open drawer')).toHaveCount(0);

    await scan(page, 'TEA');
    await scan(page, 'rolled');
    await expectInView(searchBox(page), button(page, 'Scan barcode'), button(page, /^Green tea, /));
    if (size.width < 768) await button(page, /^View cart, 2 items/).click();
    await expectInView(cartLine(page, 'Green tea'), cartLine(page, 'Rolled oats'), chargeButton(page));
    await discountLine(page, 'Green tea', '20');
    await expectInView(text(page, /^\$20\.00 off/), button(page, '1'), button(page, 'Approve'));
    await enterPin(page, OWNER_PIN, 'Manager PIN');

    await chargeButton(page).click();
    const toPay = [
      radio(page, 'Cash'),
      radio(page, 'Card'),
      field(page, 'Cash tendered'),
      button(page, /^Confirm /),
    ];
    await expectInView(...toPay);
    await takeByCard(page, '10');
    await expectInView(...toPay, text(page, '$10.00 paid'));
    await button(page, /^Confirm /).click();
    await expectInView(text(page, 'Sale complete'), button(page, 'Print'), button(page, 'New sale'));
    await button(page, 'New sale').click();
    await button(page, 'Sales').click();
    await expectInView(field(page, 'Number, total or product'), saleRows(page).first());
  });
}

/** In the page: controls that are cut off with no way to scroll to them, and scrolling areas too low to use. */
function findCramped() {
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const scrollerOf = (element, axis) =>
    element &&
    element !== document.body &&
    (scrolls(element, axis) ? element : scrollerOf(element.parentElement, axis));
  const controls = document.querySelectorAll('button, input, [role=button], [role=radio], [role=checkbox]');
  return [...controls]
    .filter((control) => {
      const { top, bottom, right, height } = control.getBoundingClientRect();
      if (height === 0) return false;
      const area = scrollerOf(control.parentElement, 'Y');
      const isTooWide = right > innerWidth + 1 && !scrollerOf(control.parentElement, 'X');
      return (
        isTooWide ||
        (area ? area.clientHeight < Math.min(64, area.scrollHeight) : top < -1 || bottom > innerHeight + 1)
      );
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

test('at each of those sizes, every screen keeps its fixed controls in view and room to scroll the rest', async ({
  page,
  shop,
}) => {
  test.setTimeout(600_000);
  const addressOf = await furnish(shop);
  await openTill(page, shop);
  for (const route of routesIn('mobile/app')) {
    await goTo(page, addressOf(route));
    await expectLoaded(page, route);
    for (const size of sizes) {
      await page.setViewportSize(size);
      const message = `${route} at ${size.width}×${size.height}`;
      await page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
      expect.soft(await page.evaluate(findCramped), message).toEqual([]);
    }
  }
});
