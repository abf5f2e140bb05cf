import { saveProduct } from '@point-sale/till/catalog/products';
import { syncOnce } from '@point-sale/till/sync/engine';
import { createRate } from '@point-sale/till/tax/rates';
import { signInTablet } from '../tools/harness/shop';
import { exportWorkbook } from './support/exports';
import { expect, test } from './support/fixtures';
import { refundNewestSale, sellAtCheckout } from './support/selling';
import { button, createBusiness, text, visit } from './support/steps';
import { addRate } from './support/taxes';

test('a new business sets up GST and QST, sells, refunds and exports its return', async ({
  page,
  server,
}) => {
  const account = await createBusiness(page, { currency: 'CAD' });
  await visit(page, '/settings/taxes');
  await addRate(page, { name: 'GST + QST', parts: { GST: '5', QST: '9.975' } });

  const backOffice = await signInTablet(server.url, account);
  const taxRateId = await createRate(backOffice, {
    name: 'Groceries',
    kind: 'zero',
    inclusive: false,
    parts: [{ name: 'Groceries', pct: 0 }],
  });
  await saveProduct(backOffice, { name: 'Mug', sku: 'MUG', salePrice: 10000 });
  await saveProduct(backOffice, { name: 'Bread', sku: 'BREAD', salePrice: 400, taxRateId });
  await syncOnce(backOffice.till);
  await backOffice.till.db.destroy();

  await visit(page, '/checkout');
  await expect(text(page, 'Bread')).toBeVisible();
  await sellAtCheckout(page, ['3*MUG', 'BREAD']);
  await visit(page, '/sales');
  await refundNewestSale(page, { Mug: 1 });

  await visit(page, '/reports/tax');
  await expect(page.getByRole('group', { name: /^Net tax payable: CA\$29\.95/ })).toBeVisible();
  const { sheets } = await exportWorkbook(page);
  expect(sheets['Taxed sales'].map(Object.values)).toEqual([
    ['GST + QST', 'GST', 0.05, 300, 100, 200, 15, 5, 10],
    ['GST + QST', 'QST', 0.09975, 300, 100, 200, 29.93, 9.98, 19.95],
    ['Total', 300, 100, 200, 44.93, 14.98, 29.95],
  ]);
  expect(sheets['Sales with no tax'][0]).toMatchObject({ Kind: 'Zero-rated', Net: 4 });
  expect(sheets.Summary).toContainEqual({ Figure: 'Revenue', Amount: 233.95 });

  await button(page, /^QST 9\.975%/).click();
  await button(page, /^RF-.*-CA\$100\.00/).click();
  await expect(text(page, 'Partly refunded')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('CA$300.00');
});
