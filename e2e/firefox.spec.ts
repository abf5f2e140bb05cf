import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import puppeteer from 'puppeteer-core';
import { certificateStore, salesOnServer, test } from './support/shop-network';
import { OWNER_PIN } from './support/steps';

/** Playwright cannot drive Firefox as it is released. This one finds the server's name on loopback, and no other. */
const launchFirefox = (userDataDir, serverName) =>
  puppeteer.launch({
    browser: 'firefox',
    executablePath:
      process.env.FIREFOX_PATH ?? execSync('command -v firefox-esr || command -v firefox').toString().trim(),
    userDataDir,
    defaultViewport: { width: 1280, height: 800 },
    extraPrefsFirefox: {
      'network.dns.localDomains': serverName,
      'network.dns.disabled': true,
      'network.proxy.type': 0,
    },
  });

function stepsOn(page) {
  page.setDefaultTimeout(60_000);
  // Screens further back in the history stay in the page, hidden.
  const inFront = (selector) => page.locator(`${selector}:not([aria-hidden="true"] *)`);
  const type = (label, value) => inFront(`input[aria-label="${label}"]`).fill(value);
  return {
    type,
    enter: (label, value) => type(label, value).then(() => page.keyboard.press('Enter')),
    press: (label) => inFront(`[aria-label^="${label}"]:not([aria-disabled="true"])`).click(),
    see: (words) =>
      page.waitForFunction(
        (wanted) => document.body.innerText.toLowerCase().includes(wanted),
        {},
        words.toLowerCase(),
      ),
  };
}

test('a first sale in Firefox, while the server is off', async ({ computer, scratch }) => {
  const { url, tillUrl } = await computer.start();
  const profile = join(scratch, 'firefox');
  certificateStore(profile).trust(await computer.saveAuthority());
  const firefox = await launchFirefox(profile, new URL(tillUrl).hostname);
  const account = { email: 'owner@example.com', password: 'a long password' };
  const page = await firefox.newPage();
  try {
    const { type, enter, press, see } = stepsOn(page);
    await page.goto(`${url}/setup`);
    await see('This device is ready');
    await page.locator('a::-p-text(Open the till)').click();

    await press('Create business');
    expect(new URL(page.url()).origin).toBe(tillUrl);
    await type('Business name', 'Corner Shop');
    await type('First store', 'Main');
    await type('Your name', 'Owner');
    await press('Currency');
    await type('Search', 'USD');
    await press('USD');
    await type('E-mail', account.email);
    await enter('Password', account.password);
    await enter('New PIN', OWNER_PIN);
    await enter('Repeat PIN', OWNER_PIN);

    await press('Products');
    await press('Add first product');
    await type('Name', 'Milk');
    await type('SKU', 'MILK');
    await type('Price', '1.29');
    await press('Save');
    await press('Checkout');
    await see('Synced');

    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await computer.stop();
    await page.evaluate(() => void setTimeout(() => location.reload()));
    await enter('PIN', OWNER_PIN);
    await enter('Search or scan', 'MILK');
    await press('Charge $1.29');
    await press('Cash');
    // For a moment the button ignores taps, which could be the second of a double tap on Charge.
    await expect(async () => {
      await press('Confirm');
      await page.waitForSelector('::-p-text(Sale complete)', { timeout: 5000 });
    }).toPass();
    await see('Offline · 1 pending');

    await computer.start();
    await see('Synced');
  } catch (error) {
    await page.screenshot({ path: test.info().outputPath('failed.png') });
    throw error;
  } finally {
    await firefox.close();
  }
  expect(await salesOnServer(url, account)).toMatchObject([{ total: 129 }]);
});
