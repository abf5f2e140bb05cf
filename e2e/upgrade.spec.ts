import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { installDatabase } from '../bench/browser/install-shop';
import { expect, test } from './support/fixtures';
import { cartLine, chargeButton } from './support/selling';
import { button, text, unlock } from './support/steps';

const released = (name) => readFileSync(`tools/test/fixtures/release-0.1.0/${name}`);

test('a till of release 0.1.0 brings itself up to date, and sells the cart that was open', async ({
  page,
  server,
}) => {
  const { database, secrets, pin } = JSON.parse(released('shop.json')).tablets.owner;
  writeFileSync(test.info().outputPath(database), gunzipSync(released('owner.db.gz')));
  await installDatabase(page, test.info().outputDir, {
    ...JSON.parse(secrets.session),
    serverUrl: server.url,
  });

  // So small a shop is done before a test could look.
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.showedProgress ||=
        document.querySelector('[role=progressbar][aria-label="Updating your shop"]') !== null;
    }).observe(document, { subtree: true, childList: true }),
  );
  await page.goto('/checkout');
  await unlock(page, { pin });
  expect(await page.evaluate(() => window.showedProgress)).toBe(true);

  await expect(cartLine(page, 'Candle')).toBeVisible();
  await chargeButton(page).click();
  await button(page, /^Confirm /).click();
  await expect(text(page, 'Sale complete')).toBeVisible();
});
