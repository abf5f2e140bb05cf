import { addDays, businessDay, DAY_LENGTH } from '@point-sale/core/time/days';
import { saveStoreSettings } from '@point-sale/till/business/stores';
import { deleteCategory, saveCategory } from '@point-sale/till/catalog/categories';
import { saveProduct } from '@point-sale/till/catalog/products';
import { syncOnce } from '@point-sale/till/sync/engine';
import { changePercent } from '@point-sale/till/tax/rates';
import { expect, test } from './support/fixtures';
import {
  cartLine,
  chargeButton,
  pay,
  receipt,
  saleRows,
  scan,
  searchBox,
  takeByCard,
} from './support/selling';
import { button, field, openTill, text, unlock, visit } from './support/steps';
import { addCashier, addOats, addSalesTax, addTea, cashier } from './support/stocked-shop';

const path = '/checkout';
const [TEA, OATS] = ['4006381333931', '5000108030904'];
const addProduct = ({ owner }, name, fields) => saveProduct(owner, { name, sku: name, ...fields });
const expectCharge = (page, amount) => expect(chargeButton(page)).toHaveText(`Charge $${amount}`);

test('a scan is never an amount and never lost, and a double press takes or removes one thing', async ({
  page,
  shop,
}) => {
  await addTea(shop);
  await addOats(shop);
  await addProduct(shop, 'Lemon', { barcode: '4011', salePrice: 50 });
  await openTill(page, shop, { path });
  await expect(searchBox(page)).toBeFocused();
  for (const code of [TEA, OATS]) {
    await page.keyboard.type(code);
    await page.keyboard.press('Tab');
  }
  await expectCharge(page, '102.49');
  await button(page, 'Remove Green tea').dblclick();
  await expectCharge(page, '2.49');
  await button(page, 'Undo').click();

  await button(page, 'Discount').click();
  const discount = page.getByRole('textbox', { name: 'Discount' });
  await discount.pressSequentially(`${OATS}\n`);
  await expect(discount).toHaveValue('');
  await discount.fill('150');
  await button(page, 'Apply').click();
  await expect(text(page, 'Enter at most 100%.')).toBeVisible();
  await discount.fill('');
  await button(page, 'Apply').click();
  await expectCharge(page, '104.98');

  await chargeButton(page).click();
  await field(page, 'Cash tendered').pressSequentially('4011\n');
  await expectCharge(page, '105.48');

  await chargeButton(page).click();
  await takeByCard(page, '10');
  await field(page, 'Cash tendered').pressSequentially('5\n\n');
  await expect(text(page, '$15.00 paid')).toBeVisible();
  await button(page, 'Hand back Card payment').dblclick();
  await expect(text(page, '$5.00 paid')).toBeVisible();
  await button(page, 'Undo').click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button(page, 'Confirm $90.48').click();
  const [number] = /MAIN-\d{8}-[A-Z]+\d{4}/.exec(await receipt(page).textContent());

  await button(page, 'New sale').click();
  await button(page, 'Sales').click();
  await expect(field(page, 'Number, total or product')).toBeFocused();
  await page.keyboard.type(`${number}\n`);
  await button(page, 'Refund').click();
  await expect(text(page, 'Paid by Cash $5.00, Card $10.00, Cash $90.48.')).toBeVisible();
  await field(page, 'Quantity of Green tea').fill('1');
  await page.getByRole('checkbox', { name: 'Damaged: write off' }).click();
  await button(page, 'Refund $100.00').click();
  await expect(receipt(page)).toContainText('Paid back byCard, CashCard10.00Cash90.00');
  await button(page, 'Back').click();
  await field(page, 'Number, total or product').fill('green');
  await expect(saleRows(page)).toHaveCount(1);
  await expect(button(page, /^RF-MAIN/)).toContainText('-$100.00');
});

test('on a phone, money taken stays in view until it is handed back, and the open cart takes scans', async ({
  page,
  shop,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await addTea(shop);
  await addOats(shop);
  await openTill(page, shop, { path });
  await scan(page, TEA);
  await button(page, /^View cart/).click();
  await chargeButton(page).click();
  await takeByCard(page, '10');
  await button(page, 'Back').click();
  await button(page, 'Hold').click();
  await expect(text(page, '$10.00 has been paid on held carts.')).toBeVisible();

  await scan(page, OATS);
  await button(page, /^View cart/).click();
  await expect(field(page, 'Scan to add')).toBeFocused();
  await page.keyboard.type(`${OATS}\n`);
  await expectCharge(page, '4.98');
  await pay(page);

  await visit(page, path);
  await button(page, '1 held').click();
  await button(page.getByRole('dialog'), /^Green tea/).click();
  await button(page, 'View cart, 1 item, $100.00, $10.00 paid').click();
  await button(page, 'Remove Green tea').click();
  await expect(text(page, 'Hand back $10.00')).toBeVisible();
  await button(page, 'Keep the sale').click();
  await expectCharge(page, '90.00');
  await button(page, 'Remove Green tea').click();
  await button(page, 'Handed back').click();
  await scan(page, OATS);
  await expect(button(page, 'View cart, 1 item, $2.49')).toBeVisible();
});

test('a cashier sells by weight, by label, at an asked price and under an unknown barcode', async ({
  page,
  shop,
}) => {
  await page.addInitScript(() => {
    window.played = [];
    HTMLMediaElement.prototype.play = async function () {
      window.played.push(/hit|miss/.exec(this.src)[0]);
    };
  });
  await addCashier(shop);
  await saveStoreSettings(shop.owner, { scaleLabels: 'weight' });
  await saveCategory(shop.owner, { name: 'Sweets' });
  await addProduct(shop, 'Ham', { barcode: '2100427000008', salePrice: 1200, unit: 'kg', fractional: true });
  await addProduct(shop, 'Cake', { salePrice: 0, asksPrice: true });
  await openTill(page, shop, cashier);
  await scan(page, '2100427003757');
  await expect(cartLine(page, 'Ham')).toContainText(/0\.375kg.*\$4\.50/);
  await scan(page, 'ham');
  await field(page, 'Quantity').pressSequentially('0.5\n');
  await expectCharge(page, '10.50');
  await button(page, 'Cake, Ask price').click();
  await field(page, 'Price').pressSequentially('7\n');
  await expectCharge(page, '17.50');
  await scan(page, '96385074');
  await field(page, 'Price').pressSequentially('1.20\n');
  await expect(text(page, 'Choose a category.')).toBeVisible();
  await page.getByRole('dialog').getByRole('radio', { name: 'Sweets' }).click();
  await button(page, 'Add to cart').click();
  await expectCharge(page, '18.70');
  expect(await page.evaluate(() => window.played)).toEqual(['hit', 'hit', 'miss']);
  await pay(page);

  await visit(page, '/products');
  await button(page, 'See codes').click();
  await button(page, /^96385074/).click();
  await expect(field(page, 'Price')).toHaveValue('1.20');
  await expect(button(page, 'Category: Sweets')).toBeVisible();
});

test('the till follows an archived product, a deleted category and midnight', async ({
  page,
  context,
  shop,
}) => {
  const rateId = await addSalesTax(shop);
  const from = addDays(businessDay(Date.now(), 'UTC'), 1);
  await changePercent(shop.owner, { rateId, from, parts: [{ name: 'Sales tax', pct: 120000 }] });
  const id = await addTea(shop);
  const categoryId = await saveCategory(shop.owner, { name: 'Seasonal' });
  await addOats(shop);
  await page.clock.install();
  await openTill(page, shop, { path });
  await scan(page, TEA);
  await page.getByRole('radio', { name: 'Seasonal' }).click();
  await deleteCategory(shop.owner, categoryId);
  await saveProduct(shop.owner, { id, archived: true });
  await syncOnce(shop.owner.till);
  await expect(text(page, 'Green tea has been archived. Check that it may be sold.')).toBeVisible();
  await expect(button(page, /^Rolled oats/)).toBeVisible();

  await scan(page, TEA);
  await button(page, 'Restore').click();
  await expectCharge(page, '220.00');
  await expect(text(page, /has been archived/)).toBeHidden();

  await chargeButton(page).click();
  await context.setOffline(true);
  await page.clock.fastForward(DAY_LENGTH);
  await unlock(page);
  await expect(text(page, /^Tax changed at midnight/)).toBeVisible();
  await button(page, 'Confirm $224.00').click();
  await expect(receipt(page)).toContainText(`MAIN-${from.replaceAll('-', '')}-`);
});

test('a cash rounding step shows what it does, and a large one is asked about', async ({ page, shop }) => {
  await openTill(page, shop, { path: '/settings/till' });
  await field(page, 'Round cash to').fill('10');
  await expect(text(page, 'In cash, $14.50 is paid as $10.00, and $15.50 as $20.00.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Round cash to $10.00?')).toBeVisible();
});
