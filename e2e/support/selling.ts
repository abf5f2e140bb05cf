import { expect } from '@playwright/test';
import { button, field, text } from './steps';

// These steps are for a tablet's width, where the cart is beside the grid.

export const searchBox = (page) => field(page, 'Search or scan');
export const cartLine = (page, name) =>
  page.getByRole('list', { name: 'Cart' }).getByRole('listitem').filter({ hasText: name });
export const chargeButton = (page) => button(page, /^Charge /);
export const receipt = (page) => page.getByRole('region', { name: 'Receipt' });

/** Enters a barcode or SKU, as a keyboard-wedge scanner does. `3*SKU` adds three. */
export async function scan(page, code) {
  await searchBox(page).fill(code);
  await searchBox(page).press('Enter');
}

export async function discountLine(page, name, percent) {
  await button(page, `Edit ${name}`).click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Discount').fill(percent);
  await button(sheet, 'Apply').click();
}

/** From Checkout to the receipt. */
export async function pay(page, { method = 'Cash', tendered = '' } = {}) {
  await chargeButton(page).click();
  await page.getByRole('radio', { name: method, exact: true }).click();
  if (tendered) await field(page, 'Cash tendered').fill(tendered);
  await button(page, /^Confirm /).click();
  await expect(text(page, 'Sale complete')).toBeVisible();
}

/** On Payment, takes a part of what is due. */
export async function takeByCard(page, amount) {
  await page.getByRole('radio', { name: 'Card' }).click();
  await field(page, 'Amount').fill(amount);
  await button(page, /^Take /).click();
}

/** From Checkout, through a sale of these barcodes or SKUs, back to Checkout. */
export async function sellAtCheckout(page, codes, payment = {}) {
  for (const code of codes) await scan(page, code);
  await pay(page, payment);
  await button(page, 'New sale').click();
}

export const saleRows = (page) => button(page, /^\w+-\d{8}-[A-Z]+\d{4},/);

/** From Sales History, refunds `{ product name: quantity }` of the newest sale and stops at the refund's receipt. */
export async function refundNewestSale(page, quantities) {
  await saleRows(page).first().click();
  await button(page, 'Refund').click();
  for (const [name, qty] of Object.entries(quantities))
    await field(page, `Quantity of ${name}`).fill(String(qty));
  await button(page, /^Refund \D*\d[\d.,]*$/).click();
  await expect(text(page, 'Refund receipt')).toBeVisible();
}
