import { readCursor } from '@point-sale/server/sync/cursor';
import { saveProduct } from '@point-sale/till/catalog/products';
import { listSales } from '@point-sale/till/sales/history';
import { syncOnce } from '@point-sale/till/sync/engine';
import { ringUp } from '../tools/harness/selling';
import { expect, test } from './support/fixtures';
import { sellAtCheckout } from './support/selling';
import { button, openTill, text, visit } from './support/steps';
import { addTea } from './support/stocked-shop';

test('a new tablet sells before its past sales arrive, and says what is incomplete until they have', async ({
  page,
  context,
  shop,
}) => {
  const { owner } = shop;
  const productId = await addTea(shop, { openingStock: 6000, reorderLevel: 10_000 });
  for (let sale = 0; sale < 4; sale++) await ringUp(owner, [{ productId }]);

  // Each call for history brings one sale, and after two the link carries all but history.
  const places = new Set();
  await context.route('**/sync/pull?*history=now*', async (route) => {
    const url = route.request().url();
    const place = readCursor(new URL(url).searchParams.get('since')).putOff.historySeq;
    if (places.size < 2) places.add(place);
    if (places.has(place)) return route.continue({ url: url.replace(/limit=\d+/, 'limit=1') });
    await new Promise((resume) => setTimeout(resume, 300));
    return route.continue({ url: url.replace('history=now', 'history=later') });
  });
  const strip = page.getByRole('status').first();
  const notice = text(page, /^Stock, sales and reports are incomplete/);
  await openTill(page, shop);
  await expect(strip).toContainText('Past sales 50%');
  await expect(notice).toBeVisible();

  await page.getByRole('tab', { name: 'Checkout' }).click();
  await expect(button(page, /^Green tea/)).toBeVisible();
  await expect(notice).toBeHidden();
  await expect(text(page, /^Low: /)).toBeHidden();
  await sellAtCheckout(page, ['TEA']);
  await saveProduct(owner, { id: productId, name: 'Jasmine tea' });
  await expect.poll(() => syncOnce(owner.till).then(() => listSales(owner, {}))).toHaveLength(5);
  await expect(button(page, /^Jasmine tea/)).toBeVisible();

  await visit(page, '/reports/stock');
  await expect(strip).toContainText('Past sales 50%');
  await button(page, /Excel/).click();
  await expect(text(page, /^This needs past sales/)).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').first().click();

  await context.unrouteAll({ behavior: 'wait' });
  await expect(strip).toContainText('Synced');
  await expect(notice).toBeHidden();
  await visit(page, '/checkout');
  await expect(text(page, 'Low: 1')).toBeVisible();
});
