import { readProduct } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { readWorkplace } from '@point-sale/till/operations/operator';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { readTaxReport } from '@point-sale/till/reports/tax-report';
import { syncOnce } from '@point-sale/till/sync/engine';
import { createRate } from '@point-sale/till/tax/rates';
import { addDays } from '@point-sale/core/time/days';
import { expect, test } from './support/fixtures';
import { button, choose, field, group, openTill, sheet, text } from './support/steps';

const VENDOR = 'Harbour Wholesale';
const tick = (scope, name) => scope.getByRole('checkbox', { name });

async function openFromMenu(page, label) {
  const menu = page.getByRole('tab', { name: 'Menu' });
  while (!(await menu.isVisible())) {
    const left = page.url();
    await button(page, 'Back').click();
    await expect(page).not.toHaveURL(left);
  }
  await menu.click();
  await button(page, label).click();
}

async function countIn(page, orderNumber, units) {
  await openFromMenu(page, 'Purchase orders');
  await button(page, new RegExp(`PO-.*${orderNumber}`)).click();
  await button(page, 'Receive').click();
  await field(page, 'Units').fill(units);
  await button(page, 'Review').click();
}

async function confirmDelivery(page) {
  await button(page, 'Confirm delivery').click();
  await expect(text(page, 'Delivery received.')).toBeVisible();
}

async function stockShop({ owner }) {
  const { day } = await readWorkplace(owner);
  const parts = [
    { name: 'GST', pct: 50_000 },
    { name: 'QST', pct: 99_750 },
  ];
  const taxRateId = await createRate(owner, { name: 'GST + QST', kind: 'standard', inclusive: false, parts });
  const opening = { amount: 13_500, day: addDays(day, -45) };
  const vendorId = await saveVendor(owner, { name: VENDOR, termsDays: 30, opening });
  await saveVendor(owner, { name: 'Dairy', opening: { amount: 1600 } });
  const order = (productId, packs, packCost) =>
    saveOrder(owner, { vendorId, lines: [{ productId, packs, packSize: 1000, packCost }], send: true });
  const syrup = await saveProduct(owner, { name: 'Maple syrup', sku: 'SYRUP', salePrice: 900 });
  const soap = await saveProduct(owner, { name: 'Soap', sku: 'SOAP', salePrice: 900, taxRateId });
  await order(syrup, 100_000, 35_000);
  await order(soap, 20_000, 50_000);
  return { day, syrup, soap };
}

test('a wholesaler’s month on two tablets ends on the vendor’s own balance', async ({
  page: office,
  otherPage: door,
  shop,
}) => {
  test.slow();
  const { day, syrup, soap } = await stockShop(shop);
  for (const page of [office, door]) await openTill(page, shop);

  await test.step('tax that was forgotten is added in Review, in one tap', async () => {
    await countIn(door, 'A0001', '100');
    await field(door, 'Invoice number').fill('HA-1');
    await field(door, 'Invoice total').fill('402.41');
    await door.setViewportSize({ width: 360, height: 640 });
    await expect(text(door, /\$52\.41 is left to explain/)).toBeInViewport();
    await door.setViewportSize({ width: 1280, height: 800 });
    await button(door, 'Add GST + QST').click();
    await expect(text(door, '$34.91')).toBeVisible();
    await confirmDelivery(door);
  });

  await test.step('a delivery that both tablets received and paid is found and undone', async () => {
    for (const page of [office, door]) await page.context().setOffline(true);
    for (const page of [office, door]) {
      await countIn(page, 'A0002', '5');
      await field(page, 'Invoice number').fill('HA-2');
      await sheet(page).getByRole('radio', { name: 'Cash' }).click();
      await confirmDelivery(page);
    }
    for (const page of [office, door]) await page.context().setOffline(false);
    await office.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(button(office, 'Bills overdue · $135.00')).toBeVisible();
    await button(office, 'To check · 1').click();
    await button(office, 'Reverse the second').click();
    await button(office, 'Reverse').click();
    await expect(text(office, 'Nothing to check')).toBeVisible();
    await expect(text(door, 'Reversed: Entered twice').first()).toBeVisible();
  });

  await test.step('two more deliveries, with a return, get one invoice later', async () => {
    for (const units of ['10', '5']) {
      await countIn(door, 'A0002', units);
      await confirmDelivery(door);
    }
    await expect(button(door, 'Return goods')).toHaveCount(3);
    await button(door, 'Return goods').first().click();
    await field(door, 'Units').fill('2');
    await button(door, 'Return to vendor').click();
    await expect(text(door, 'Return recorded.')).toBeVisible();

    await openFromMenu(office, 'Vendor invoices');
    await expect(tick(office, VENDOR)).toHaveCount(2);
    for (const delivery of await tick(office, VENDOR).all()) await delivery.click();
    await button(office, 'Enter invoice').click();
    await field(office, 'Invoice number').fill('HA-3');
    await field(office, 'Invoice total').fill('94.28');
    await field(office, 'Billed cost').first().fill('5.50');
    await field(office, 'Freight').fill('10');
    await choose(office, 'Freight’s tax', 'GST + QST added');
    await button(office, 'Take 10% off').click();
    await expect(field(office, 'Discount')).toHaveValue('10');
    await button(office, 'Save invoice').dblclick();
    await expect(office.getByRole('heading', { name: 'Invoice HA-3' })).toBeVisible();
  });

  await test.step('it is corrected to the vendor’s QST, and their credit note names the return', async () => {
    await button(office, 'Correct').click();
    await field(office, 'QST as printed').fill('8.19');
    await button(office, 'Save invoice').click();
    await expect(text(office, /The total is \$0\.01 below the lines/)).toBeVisible();
    await button(office, 'Go back').click();
    await field(office, 'Invoice total').fill('94.29');
    await button(office, 'Save invoice').click();
    await expect(button(office, 'Correct')).toBeVisible();

    await button(office, 'Credit note').click();
    await tick(sheet(office), /^RT-/).click();
    await expect(field(office, 'Amount')).toHaveValue('10.35');
    await button(office, 'Save').click();
    await expect(text(office, 'Credit note of $10.35 recorded.')).toBeVisible();
    await expect(text(office, '$83.94')).toBeVisible();
  });

  await test.step('a slip is questioned, and the bills that are ticked are paid', async () => {
    await openFromMenu(door, 'Vendors');
    await button(door, 'Record payment').click();
    await field(door, 'Amount').fill('160');
    await button(door, 'Save').click();
    await expect(text(door, /You owe \$16\.00/)).toBeVisible();

    await openFromMenu(office, 'Bills to pay');
    for (const name of [/^Overdue, \$135\.00/, /^This week, \$16\.00/, /HA-3/])
      await tick(office, name).click();
    await button(office, 'Pay 3 bills · $234.94').click();
    await field(group(office, VENDOR), 'Reference').fill('CHQ-7');
    await button(office, 'Record 2 payments').dblclick();
    await expect(button(sheet(office), 'PDF')).toHaveCount(2);
    await button(office, 'Close').click();
    await expect(tick(office, /^Later, \$402\.41/)).toBeVisible();
    await expect(tick(office, VENDOR)).toHaveCount(1);
  });

  await test.step('the other tablet’s statement, costs and tax agree with the vendor’s papers', async () => {
    for (const label of ['Go back', 'Close', 'Discard', /^Harbour Wholesale, .*\$402\.41/])
      await button(door, label).click();
    await button(door, /^Payment, .*CHQ-7/).click();
    await expect(button(door, /^Invoice HA-3, .*\$83\.94/)).toBeVisible();

    await syncOnce(shop.owner.till);
    expect(await readProduct(shop.owner, syrup)).toMatchObject({ stockQty: 100_000, unitCost: 35_000 });
    expect(await readProduct(shop.owner, soap)).toMatchObject({ stockQty: 18_000, unitCost: 53_500 });
    const report = await readTaxReport(shop.owner, {
      storeId: null,
      range: { from: day, to: day },
      by: 'month',
    });
    expect(report.paid).toBe(5241 + 374 + 1229 - 135);
  });
});
