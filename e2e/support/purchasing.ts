import { field } from './steps';

export const finder = (page) => field(page, 'Search or scan a product');

/** Enters a code in an order or a delivery, as a keyboard-wedge scanner does. */
export async function scan(page, code) {
  await finder(page).fill(code);
  await finder(page).press('Enter');
}
