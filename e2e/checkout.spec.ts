import { addDays, businessDay, DAY_LENGTH } from '@point-sale/core/time/days';
import { saveStoreSettings } from '@point-sale/till/business/stores';
import { saveCategory } from '@point-sale/till/catalog/categories';
import { saveProduct } from '@point-sale/till/catalog/products';
import { listSales, readSale } from '@point-sale/till/sales/history';
import { syncOnce } from '@point-sale/till/sync/engine';
import { changePercent } from '@point-sale/till/tax/rates';
import { expect, test } from './support/fixtures';
import {
  cartLine,
  chargeButton,
  discountLine,
  pay,
  receipt,
  scan,
  searchBox,
  sellAtCheckout,
} from './support/selling';
import { button, enterPin, field, openTill, OWNER_PIN, syncFrom, text, unlock, visit } from './support/steps';
import { addCashier, addOats, addSalesTax, addTea, cashier } from './support/stocked-shop';

const path = '/checkout';
/** Longer than the gap within which a second Enter or tap counts as an echo of the first. */
const humanPause = (page) => page.waitForTimeout(450);

async function syncedSales(page, { owner }) {
  await syncFrom(page, owner);
  return listSales(owner);
}

test('acceptance 3', async ({ page, shop }) => {
  await addSalesTax(shop);
  await addTea(shop);
  await openTill(page, shop, { path });
  await button(page, 'Green tea, $100.00').click();
  await discountLine(page, 'Green tea', '5');
  await expect(chargeButton(page)).toHaveText('Charge $104.50');
  await pay(page);
  await expect(receipt(page)).toContainText('Total USD104.50');
});

test('acceptance 5', async ({ page, shop }) => {
  await saveStoreSettings(shop.owner, { maxCashierDiscountPct: 100000 });
  await addCashier(shop);
  await addTea(shop);
  await openTill(page, shop, cashier);
  await scan(page, 'TEA');
  await discountLine(page, 'Green tea', '10');
  await expect(chargeButton(page)).toHaveText('Charge $90.00');

  await discountLine(page, 'Green tea', '20');
  await expect(text(page, 'A discount of 20% is over the cashier’s limit of 10%.')).toBeVisible();
  await expect(text(page, '$20.00 off 1 × Green tea.')).toBeVisible();
  await enterPin(page, cashier.pin, 'Manager PIN');
  await expect(text(page, 'Wrong PIN. Tries left: 4.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(chargeButton(page)).toHaveText('Charge $90.00');

  await discountLine(page, 'Green tea', '20');
  await enterPin(page, OWNER_PIN, 'Manager PIN');
  await expect(chargeButton(page)).toHaveText('Charge $80.00');
  await pay(page);
  const [{ id }] = await syncedSales(page, shop);
  expect((await readSale(shop.owner, id)).sale.approverId).toBe(shop.owner.userId);
});

test('an exempt sale takes a reason and a manager’s PIN', async ({ page, shop }) => {
  await addSalesTax(shop);
  await addCashier(shop);
  await addTea(shop);
  await openTill(page, shop, cashier);
  await scan(page, 'TEA');
  await expect(text(page, 'Sales tax 10% added')).toBeVisible();
  await button(page, 'Tax exempt').click();
  await button(page, 'Apply').click();
  await expect(text(page, 'Enter a reason.')).toBeVisible();
  await field(page, 'Reason or certificate number').fill('Cert. 77');
  await button(page, 'Apply').click();
  await enterPin(page, OWNER_PIN, 'Manager PIN');
  await expect(chargeButton(page)).toHaveText('Charge $100.00');
  await pay(page);
  await expect(receipt(page)).toContainText('Tax exempt: Cert. 77');
});

test('a whole sale is rung up from the keyboard, and a scan starts the next', async ({ page, shop }) => {
  await addTea(shop);
  await addOats(shop);
  await openTill(page, shop, { path });
  await expect(searchBox(page)).toBeFocused();
  await page.keyboard.type('4006381333931\n\n2*rolled\n');
  await expect(chargeButton(page)).toHaveText('Charge $104.98');
  await humanPause(page);
  await page.keyboard.press('Enter');

  await expect(field(page, 'Cash tendered')).toBeFocused();
  await page.keyboard.type('96385074');
  await expect(text(page, 'That looks like a barcode, not an amount.')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('110\n');
  await expect(text(page, '$5.02')).toBeVisible();

  await expect(field(page, 'Scan to start the next sale')).toBeFocused();
  await page.keyboard.type('5000108030904\n');
  await expect(chargeButton(page)).toHaveText('Charge $2.49');
  await expect(searchBox(page)).toBeFocused();
});

test('quick scans all count, also after a tap, and only a manager may add what is missing', async ({
  page,
  shop,
}) => {
  await addCashier(shop);
  await addTea(shop);
  await addOats(shop);
  await openTill(page, shop, cashier);
  await button(page, 'Green tea, $100.00').click();
  await page.keyboard.type('5000108030904\n4006381333931\n'.repeat(10) + '96385074\n');
  await expect(chargeButton(page)).toHaveText('Charge $1,124.90');
  await expect(text(page, 'Not found: 96385074')).toBeVisible();
  await expect(button(page, 'Add product')).toHaveCount(0);

  await visit(page, path);
  await scan(page, '2*96385074');
  await expect(text(page, 'Not found — add product?')).toBeVisible();
  await button(page, 'Add product').click();
  await expect(field(page, 'Barcode')).toHaveValue('96385074');
  await field(page, 'Name').fill('Honey');
  await field(page, 'SKU').fill('HON');
  await field(page, 'Price').fill('5');
  await button(page, 'Save').click();
  await expect(chargeButton(page)).toHaveText('Charge $1,134.90');

  await scan(page, 'plum jam');
  await button(page, 'Add product').click();
  await expect(field(page, 'Barcode')).toHaveValue('');
});

test('a search gives way to the next scan once a tile is tapped, and to a category', async ({
  page,
  shop,
}) => {
  await addTea(shop, { openingStock: 0 });
  await addOats(shop, { categoryId: await saveCategory(shop.owner, { name: 'Pantry' }) });
  await openTill(page, shop, { path });
  const [tea, oats] = [button(page, 'Green tea, $100.00'), button(page, 'Rolled oats, $2.49')];
  await searchBox(page).fill('gre');
  await expect(oats).toBeHidden();
  await tea.click();
  await page.keyboard.type('5000108030904\n');
  await expect(chargeButton(page)).toHaveText('Charge $102.49');
  await expect(tea).toHaveAccessibleDescription(/^Out of stock 1 in the cart$/i);

  await searchBox(page).fill('gre');
  await page.getByRole('radio', { name: 'Pantry' }).click();
  await expect(searchBox(page)).toHaveValue('');
  await expect(oats).toBeVisible();
  await expect(tea).toBeHidden();
});

test('an amount in the hundreds of millions stays on one line of a phone', async ({ page, shop }) => {
  const price = '$124,990,000.00';
  const lineCounts = () =>
    text(page, price).evaluateAll((figures) =>
      figures.map((figure) => {
        const range = document.createRange();
        range.selectNodeContents(figure);
        return range.getClientRects().length;
      }),
    );
  await page.setViewportSize({ width: 360, height: 740 });
  await addTea(shop, { salePrice: 12_499_000_000 });
  await openTill(page, shop, { path });
  await expect.poll(lineCounts).toEqual([1]);
  await scan(page, 'TEA');
  await button(page, /^View cart/).click();
  await chargeButton(page).click();
  await expect.poll(lineCounts).toEqual([1, 1]);
  await button(page, /^Confirm /).click();
  await expect(text(page, 'Sale complete')).toBeVisible();
  await expect.poll(lineCounts).toEqual([1]);
});

test('the cart and a part payment survive a lock and a restart', async ({ page, shop }) => {
  await saveStoreSettings(shop.owner, { cashStep: 5 });
  await addOats(shop, { unit: 'kg', fractional: true });
  await openTill(page, shop, { path });
  await button(page, 'Rolled oats, $2.49').click();
  await field(page, 'Quantity').fill('1,25');
  await button(page, 'Add to cart').click();
  await button(page, 'Lock').click();
  await unlock(page);
  await visit(page, path);
  await expect(cartLine(page, 'Rolled oats')).toContainText('1.25');

  await chargeButton(page).click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await field(page, 'Amount').fill('2');
  await button(page, 'Take $2.00').click();
  await button(page, 'Lock').click();
  await unlock(page);
  await visit(page, '/checkout/payment');
  await button(page, 'Tendered $5.00').click();
  await button(page, 'Confirm $1.10').click();
  await expect(receipt(page)).toContainText('Cash rounding-0.01Total USD3.10Card2.00Cash5.00Change3.90');
  await button(page, 'New sale').click();
  await expect(text(page, 'Cart is empty')).toBeVisible();
});

test('a double tap charges once, makes one sale and leaves the receipt in view', async ({ page, shop }) => {
  await addTea(shop);
  await openTill(page, shop, { path });
  await scan(page, 'TEA');
  await chargeButton(page).dblclick();
  await button(page, 'Confirm $100.00').dblclick({ position: { x: 1000, y: 20 } });
  await expect(text(page, 'Sale complete')).toBeVisible();
  expect(await syncedSales(page, shop)).toHaveLength(1);
  await expect(receipt(page)).toBeVisible();
});

test('Back from a receipt leads to the next cart, and Forward or a reload shows the receipt again', async ({
  page,
  shop,
}) => {
  async function expectReceipt() {
    await expect(receipt(page)).toContainText('Total USD100.00Cash120.00Change20.00');
    await expect(page).toHaveURL(/\/checkout\/payment\?sold=/);
    await expect(button(page, /^Confirm /)).toHaveCount(0);
  }
  await addTea(shop);
  await addOats(shop);
  await openTill(page, shop, { path });
  await scan(page, 'TEA');
  await pay(page, { tendered: '120' });
  await expectReceipt();

  await page.goBack();
  await expect(text(page, 'Cart is empty')).toBeVisible();
  await scan(page, 'OAT');
  await expect(chargeButton(page)).toHaveText('Charge $2.49');
  await page.goForward();
  await expectReceipt();

  await page.reload();
  await unlock(page);
  await expectReceipt();
  await button(page, 'New sale').click();
  await chargeButton(page).click();
  await expect(button(page, 'Confirm $2.49')).toBeVisible();
  expect(await syncedSales(page, shop)).toMatchObject([{ total: 10000 }]);
});

test('a new price reprices the cart in view, but not the Payment screen', async ({ page, shop }) => {
  const id = await addTea(shop);
  const setPrice = (salePrice) =>
    saveProduct(shop.owner, { id, salePrice }).then(() => syncOnce(shop.owner.till));
  await openTill(page, shop, { path });
  await scan(page, 'TEA');
  await expect(chargeButton(page)).toHaveText('Charge $100.00');
  await setPrice(12000);
  await expect(cartLine(page, 'Green tea')).toContainText('Was $100.00');
  await expect(text(page, 'The price or tax of 1 item changed.')).toBeVisible();

  await chargeButton(page).click();
  await expect(button(page, 'Confirm $120.00')).toBeVisible();
  const pulled = page.waitForResponse(/sync\/pull/);
  await setPrice(15000);
  await pulled;
  await page.waitForTimeout(1000);
  await button(page, 'Confirm $120.00').click();
  await expect(receipt(page)).toContainText('Total USD120.00');
});

test('a scheduled rate reprices the cart at midnight, offline', async ({ page, context, shop }) => {
  const tomorrow = addDays(businessDay(Date.now(), 'UTC'), 1);
  const rateId = await addSalesTax(shop);
  await changePercent(shop.owner, { rateId, from: tomorrow, parts: [{ name: 'Sales tax', pct: 120000 }] });
  await addTea(shop);
  await page.clock.install();
  await openTill(page, shop, { path });
  await scan(page, 'TEA');
  await expect(chargeButton(page)).toHaveText('Charge $110.00');
  await context.setOffline(true);
  await page.clock.fastForward(DAY_LENGTH);
  await unlock(page);
  await expect(chargeButton(page)).toHaveText('Charge $112.00');
  await expect(cartLine(page, 'Green tea')).toContainText('New tax rate');
});

test('on a phone the cart opens from a floating bar', async ({ page, shop }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await addTea(shop);
  await openTill(page, shop, { path });
  await button(page, 'Green tea, $100.00').click();
  await scan(page, 'plum jam');
  await expect(text(page, /^Not found/)).toBeVisible();
  await button(page, 'View cart, 1 item, $100.00').click();
  await expect(text(page, /^Not found/)).toBeHidden({ timeout: 2000 });
  await page.keyboard.press('Enter');
  await expect(text(page, 'Clear the cart?')).toBeHidden();
  await button(page, 'One more Green tea').click();
  await button(page, 'Discount').click();
  await expect(page.getByRole('textbox', { name: 'Discount' })).toBeFocused();
  await page.getByRole('radio', { name: 'Amount' }).click();
  await page.getByRole('textbox', { name: 'Discount' }).fill('15');
  await button(page, 'Apply').click();
  await pay(page, { method: 'Card' });
  await expect(receipt(page)).toContainText('Total USD185.00');
});

test('on a phone a notice stays clear of the change', async ({ page, shop }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await addTea(shop);
  await openTill(page, shop, { path });
  await scan(page, 'TEA');
  await scan(page, 'plum jam');
  const notice = text(page, /^Not found/);
  await expect(notice).toBeVisible();
  await searchBox(page).clear();
  await humanPause(page);
  await searchBox(page).press('Enter');
  const change = await text(page, 'Change').boundingBox();
  await expect
    .poll(() => notice.boundingBox().then(({ y, height }) => y + height))
    .toBeLessThan(change.y - 24);
});

test('the grid does not grow from sale to sale', async ({ page, shop }) => {
  for (let n = 0; n < 100; n += 1)
    await saveProduct(shop.owner, { name: `Item ${n}`, sku: `I${n}`, salePrice: 100 });
  await openTill(page, shop, { path });
  for (let sales = 0; sales < 3; sales += 1) await sellAtCheckout(page, ['I1']);
  await expect(button(page, 'Item 1, $1.00')).toBeVisible();
  expect(await button(page, /^Item \d+, /).count()).toBeLessThanOrEqual(40);
});
