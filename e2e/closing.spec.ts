import { saveStoreSettings } from '@point-sale/till/business/stores';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { expect, test } from './support/fixtures';
import { pay, receipt, refundNewestSale, scan, searchBox } from './support/selling';
import { button, field, openTill, radio, text, unlock, visit } from './support/steps';
import { addCashier, addOats, addSalesTax, addTea, cashier } from './support/stocked-shop';

const sizes = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 800 } };
const [TEA, OATS] = ['4006381333931', '5000108030904'];
const figure = (page, name) => page.getByRole('group', { name });

for (const [device, size] of Object.entries(sizes)) {
  test(`a day on a ${device}, from opening the drawer to closing it`, async ({ page, shop }) => {
    const { owner } = shop;
    const sheet = page.getByRole('dialog');
    async function sell(entry, payment) {
      await expect(searchBox(page)).toBeFocused();
      await scan(page, entry);
      if (device === 'phone') await button(page, /^View cart/).click();
      await pay(page, payment);
      await button(page, 'New sale').click();
    }
    async function openFromMenu(screen) {
      await button(page, 'Menu')
        .or(page.getByRole('tab', { name: 'Menu' }))
        .click();
      await button(page, screen).click();
    }
    await addSalesTax(shop);
    await addTea(shop, { unitCost: 600_000 });
    await addOats(shop, { unitCost: 12_000 });
    await addOats(shop, { name: 'Sugar', sku: 'SUGAR', barcode: null });
    await addCashier(shop);
    const vendorId = await saveVendor(owner, { name: 'Mill' });
    await addVendorEntry(owner, { id: 'owed', vendorId, type: 'opening', amount: 1250 });
    await saveStoreSettings(owner, { usesDrawer: true });
    await page.setViewportSize(size);

    await test.step('a cashier opens the drawer and sells', async () => {
      await openTill(page, shop, cashier);
      await button(page, 'Open drawer').click();
      await field(page, 'Opening float').pressSequentially(`${OATS}\n`);
      await expect(field(page, 'Opening float')).toHaveValue('');
      await field(page, 'Opening float').fill('80');
      await button(sheet, 'Open').dblclick();
      await sell(TEA, { method: 'Card' });
      await sell(`3*${OATS}`, { tendered: '20' });
      await openFromMenu('Cash drawer');
      await button(page, 'Cash out').click();
      await field(sheet, 'Amount').fill('30');
      await radio(page, 'To the safe').click();
      await button(sheet, 'Save').click();
      await expect(text(page, 'Cash out: To the safe')).toBeVisible();
    });

    await test.step('the owner counts, refunds, and pays a vendor and an expense', async () => {
      await button(page, 'Lock').click();
      await unlock(page);
      await openFromMenu('Count stock');
      await button(page, 'Start count').click();
      await button(page, /^Green tea/).click();
      await field(page, 'Quantity counted').fill('4');
      await button(page, 'Save and next').click();
      await expect(sheet).toContainText('Rolled oats');
      await expect(field(page, 'Quantity counted')).toBeFocused();
      await button(sheet, 'Close').click();
      await expect(searchBox(page)).toBeFocused();
      for (const entry of [`44*${OATS}`, OATS]) await scan(page, entry);
      await expect(button(page, 'Rolled oats, OAT, 45, Last scanned')).toBeVisible();

      await visit(page, '/sales');
      await refundNewestSale(page, { 'Rolled oats': 1 });
      await visit(page, `/vendors/${vendorId}`);
      await button(page, 'Record payment').click();
      await button(page, 'Pay in full').click();
      await radio(page, 'Drawer cash').click();
      await button(sheet, 'Save').click();
      await expect(sheet).toBeHidden();
      await visit(page, '/expenses/create');
      await field(page, 'Amount').fill('3.49');
      await radio(page, 'Supplies').click();
      await page.getByRole('checkbox', { name: 'Paid with drawer cash' }).click();
      await button(page, 'Save').click();
    });

    await test.step('the count has outlived the restarts, and holds as of before the refund', async () => {
      await openFromMenu('Count stock');
      await button(page, 'Review').click();
      await expect(text(page, '45 counted, 47 expected')).toBeVisible();
      await radio(page, 'Not counted (1)').click();
      await expect(text(page, /^These keep their stock, worth \$0\.00/)).toBeVisible();
      await expect(text(page, 'Sugar')).toBeVisible();
      await button(page, 'Apply count').click();
      await expect(button(page, 'Start count')).toBeVisible();
      await button(page, 'Back').click();
    });

    await test.step('80.00 + 8.22 − 2.74 − 30.00 − 12.50 − 3.49 is in the drawer', async () => {
      await openFromMenu('Cash drawer');
      await button(page, 'Count and close').click();
      await expect(field(page, 'Cash counted')).toBeFocused();
      await expect(text(page, /39\.49/)).toHaveCount(0);
      await field(page, 'Cash counted').fill('39.49');
      await button(page, 'Close with $39.49').click();
      await expect(figure(page, 'Exact: $0.00, $39.49 counted, $39.49 expected')).toBeVisible();
      await expect(receipt(page)).toContainText('Revenue USD115.48Cash5.48Card110.00');
      await button(page, 'Share PDF').click();
      await expect(page.frameLocator('#print-frame').locator('body')).toContainText('Counted39.49');
    });

    await test.step('the reports show the loss and what is left', async () => {
      await button(page, 'Back').click();
      await openFromMenu('Reports');
      await button(page, 'Profit and losses').click();
      await expect(figure(page, 'Profit after expenses and losses: $36.69')).toBeVisible();
      await expect(button(page, 'Count differences, 1 product, $2.40')).toBeVisible();
      await button(page, 'Back').click();
      await button(page, 'Stock value').click();
      await expect(figure(page, 'In stock now, at cost: $295.20')).toBeVisible();
    });
  });
}
