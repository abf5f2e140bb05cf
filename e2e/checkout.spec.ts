import { expect, test } from './support/fixtures';
import {
  cartLine,
  chargeButton,
  discountLine,
  pay,
  receipt,
  refundNewestSale,
  saleRows,
  scan,
} from './support/selling';
import { button, openTill } from './support/steps';
import { addSalesTax, addTea } from './support/stocked-shop';

test('acceptance 3', async ({ page, shop }) => {
  await addSalesTax(shop);
  await addTea(shop);
  await openTill(page, shop, { path: '/checkout' });
  await scan(page, 'TEA');
  await expect(cartLine(page, 'Green tea')).toContainText('$100.00');
  await discountLine(page, 'Green tea', '5');
  await expect(chargeButton(page)).toHaveText('Charge $104.50');
  await pay(page);
  await expect(receipt(page)).toContainText('Total USD104.50');
  await button(page, 'New sale').click();
  await button(page, 'Sales').click();
  await expect(saleRows(page)).toHaveCount(1);
  await refundNewestSale(page, { 'Green tea': 1 });
});
