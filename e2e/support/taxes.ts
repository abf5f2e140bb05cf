import { expect } from '@playwright/test';
import { button, field, text } from './steps';

/** From Taxes, adds a rate such as `{ name: 'GST + QST', parts: { GST: '5', QST: '9.975' } }` and returns there. */
export async function addRate(page, { name, parts, inclusive = false }) {
  const entries = Object.entries(parts);
  await button(page, 'Add rate').click();
  await field(page, 'Name').fill(name);
  await page.getByRole('radio', { name: inclusive ? 'Included in the price' : 'Added at the till' }).click();
  for (let more = 1; more < entries.length; more++) await button(page, 'Add a part').click();
  for (const [index, [partName, pct]] of entries.entries()) {
    if (entries.length > 1) await field(page, `Tax ${index + 1}`).fill(partName);
    await field(page, entries.length > 1 ? `Percent ${index + 1}` : 'Percentage').fill(pct);
  }
  await button(page, 'Save').click();
  await expect(text(page, `${name} saved.`)).toBeVisible();
}
