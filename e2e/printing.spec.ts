import { readPaper } from '../tools/harness/escpos';
import { expect, test } from './support/fixtures';
import { pay, scan } from './support/selling';
import { button, openTill, text, visit } from './support/steps';
import { addTea } from './support/stocked-shop';

/** Runs in the page: Web Bluetooth with one printer, which never answers while it is off. */
function installPrinter() {
  const printer = (window.printer = { on: true, bytes: [] });
  const characteristic = {
    uuid: '00002af1-0000-1000-8000-00805f9b34fb',
    service: { uuid: '000018f0-0000-1000-8000-00805f9b34fb' },
    properties: { write: true },
    writeValue: async (bytes) => printer.bytes.push(...bytes),
  };
  const gatt = {
    connect: () => new Promise((resolve) => printer.on && resolve(gatt)),
    disconnect() {},
    getPrimaryServices: async () => [{ getCharacteristics: async () => [characteristic] }],
  };
  const requestDevice = async () => ({ id: 'printer', name: 'Counter printer', gatt });
  Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice } });
}

const printed = (page) =>
  expect.poll(async () => readPaper(await page.evaluate(() => window.printer.bytes)).lines);

test('acceptance 11', async ({ page, shop }) => {
  await page.addInitScript(installPrinter);
  await addTea(shop);
  await openTill(page, shop, { path: '/settings/printer' });
  await button(page, 'Find printers').click();
  await button(page, /^Counter printer/).click();
  await page.getByRole('radio', { name: '80 mm' }).click();
  await expect(page.getByRole('radio', { name: '80 mm' })).toBeChecked();
  await button(page, 'Test print').click();
  await printed(page).toContain(`<${'='.repeat(46)}>`);

  await visit(page, '/checkout');
  await scan(page, 'TEA');
  await pay(page);
  await page.evaluate(() => (window.printer.on = false));
  await button(page, 'Print').click();
  await expect(text(page, 'Printer unavailable')).toBeVisible();
  await button(page, 'Share PDF').click();
  await expect(page.frameLocator('#print-frame').locator('.total')).toHaveText('Total USD100.00');

  await page.evaluate(() => (window.printer.on = true));
  await button(page, 'Print').click();
  await printed(page).toContainEqual(expect.stringMatching(/^Total USD +100\.00$/));
  await expect(text(page, 'Printer unavailable')).toHaveCount(0);
  await expect(text(page, 'Printed.')).toBeVisible();
});
