import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { runCommand } from '@point-sale/server/operating/commands';
import { setOwnPin } from '@point-sale/till/access/pins';
import { openShop, syncAll } from '../tools/harness/shop';
import { sellAtCheckout } from './support/selling';
import { salesOnServer, test } from './support/shop-network';
import { button, field, OWNER_PIN, signIn, text, unlock, visit } from './support/steps';
import { addTea } from './support/stocked-shop';

test("a new computer takes the lost server's name, by the command that a tablet shows", async ({
  computer,
  chromiumTablet,
  scratch,
}) => {
  const { url, tillUrl } = await computer.start();
  const shop = await openShop(url);
  await setOwnPin(shop.owner, OWNER_PIN);
  await addTea(shop);
  await syncAll(shop.owner);
  chromiumTablet.trust(await computer.saveAuthority());
  const page = await chromiumTablet.open();
  await page.goto(tillUrl);
  await signIn(page, shop.account);
  await unlock(page);
  await page.evaluate(() => navigator.serviceWorker.ready);

  const DATA_DIR = join(scratch, 'data');
  await computer.stop();
  rmSync(DATA_DIR, { recursive: true });
  await visit(page, `${tillUrl}/checkout`);
  await sellAtCheckout(page, ['TEA']);
  await button(page, 'Sync details').click();
  const [, command] = /“point-sale (refill \S+)”/.exec(await text(page, /point-sale refill/).innerText());
  const [, code] = /code: (\S+)/.exec(await runCommand(command.split(' '), { DATA_DIR }));

  expect((await computer.start()).tillUrl).toBe(tillUrl);
  chromiumTablet.trust(await computer.saveAuthority());
  await button(page, 'Sync now').click();
  await button(page, 'Refill the server').click();
  await field(page, 'Refill code').fill(code);
  await field(page, 'Password').fill('a new password');
  await button(page, 'Refill').click();
  await unlock(page);
  await expect(text(page, 'Synced')).toBeVisible();
  expect(await salesOnServer(url, { ...shop.account, password: 'a new password' })).toHaveLength(1);
});
