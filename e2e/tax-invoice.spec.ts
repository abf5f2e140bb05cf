import { saveProduct } from '@point-sale/till/catalog/products';
import { createRate } from '@point-sale/till/tax/rates';
import { expect, test } from './support/fixtures';
import { pay, receipt, saleRows, scan } from './support/selling';
import { button, field, openTill, text, visit } from './support/steps';
import { vat } from './support/stocked-shop';

test('a buyer gets a tax invoice at the sale, is remembered for a later one, and gets a credit note', async ({
  page,
  shop,
}) => {
  await createRate(shop.owner, { ...vat, isDefault: true });
  await saveProduct(shop.owner, { name: 'Mug', sku: 'MUG', salePrice: 1299 });
  await openTill(page, shop, { path: '/checkout' });
  await scan(page, 'MUG');
  await button(page, 'Tax exempt').click();
  await field(page, 'Reason or certificate number').fill('EX-7');
  await field(page, "Buyer's name").fill('Quayside Café');
  await button(page, 'Apply').click();
  await pay(page);
  await button(page, 'Tax invoice').click();
  await expect(field(page, "Buyer's name")).toHaveValue('Quayside Café');
  await expect(text(page, /^The shop's tax number is missing/)).toBeVisible();
  await field(page, 'Address').fill('4 The Quay');
  await field(page, "Buyer's tax number").pressSequentially('GB 123');
  await button(page, 'Issue tax invoice').click();
  await expect(receipt(page)).toContainText(/Tax invoice.*Quayside Café.*Tax number GB 123/);
  await button(page, 'New sale').click();

  await scan(page, '2*MUG');
  await button(page, 'Tax exempt').click();
  await button(page, 'Quayside Café, EX-7').click();
  await expect(field(page, 'Reason or certificate number')).toHaveValue('EX-7');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await pay(page);

  await visit(page, '/sales');
  await saleRows(page).first().click();
  await button(page, 'Tax invoice').click();
  await button(page, 'Quayside Café, GB 123').click();
  await button(page, 'Issue tax invoice').click();
  await expect(receipt(page)).toContainText(/4 The Quay.*Mug21\.65.*2 x 10\.825.*VAT 20%4\.33/);

  await button(page, 'Back').click();
  await button(page, 'Refund').click();
  await field(page, 'Quantity of Mug').fill('1');
  await button(page, /^Refund \D*\d[\d.,]*$/).click();
  await expect(receipt(page)).toContainText(/Credit noteFor tax invoice\S+B0002.*Quayside Café/);
});
