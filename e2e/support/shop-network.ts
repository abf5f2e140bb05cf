import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { listSales } from '@point-sale/till/sales/history';
import { packagedCommand } from '../../tools/harness/command';
import { signInTablet } from '../../tools/harness/shop';

const certutil = (store, ...words) => execFileSync('certutil', ['-d', `sql:${store}`, ...words]);

/** A browser's own, empty store of certificates. */
export function certificateStore(dir) {
  mkdirSync(dir, { recursive: true });
  certutil(dir, '-N', '--empty-password');
  let count = 0;
  return { trust: (file) => certutil(dir, '-A', '-n', `shop-${++count}`, '-t', 'C,,', '-i', file) };
}

export async function salesOnServer(url, account) {
  const elsewhere = await signInTablet(url, account);
  return listSales(elsewhere, {}).finally(() => elsewhere.till.db.destroy());
}

/** A shop on its first day: the real command with an empty data folder, and browsers with new profiles. All is on loopback. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  scratch: async ({}, use) => {
    const dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
    await use(dir);
    rmSync(dir, { recursive: true, maxRetries: 5 });
  },

  computer: async ({ scratch }, use) => {
    const settings = { DATA_DIR: join(scratch, 'data'), HOST: '127.0.0.1', PORT: '0', HTTPS_PORT: '0' };
    let child;
    /** Returns what the terminal tells. A later start takes the same ports. */
    async function start() {
      child = spawn(process.execPath, [await packagedCommand()], {
        env: { ...process.env, ...settings },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const terminal = String(await once(child.stdout, 'data'));
      const [url, tillUrl] = terminal.match(/https?:\/\/\S+/g);
      Object.assign(settings, { PORT: new URL(url).port, HTTPS_PORT: new URL(tillUrl).port });
      return { url, tillUrl, terminal };
    }
    const stop = async () => child?.kill() && (await once(child, 'exit'));
    async function saveAuthority() {
      const file = join(scratch, 'authority.crt');
      writeFileSync(
        file,
        await (await fetch(`http://127.0.0.1:${settings.PORT}/setup/authority.crt`)).text(),
      );
      return file;
    }
    await use({ start, stop, saveAuthority });
    await stop();
  },

  chromiumTablet: async ({ playwright, launchOptions, scratch }, use) => {
    const { trust } = certificateStore(join(scratch, '.pki/nssdb'));
    let context;
    async function open({ findsNames = true } = {}) {
      const rules = `MAP *.local ${findsNames ? '127.0.0.1' : '~NOTFOUND'}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`;
      context = await playwright.chromium.launchPersistentContext(join(scratch, 'chromium'), {
        ...launchOptions,
        env: { ...process.env, HOME: scratch },
        args: [...launchOptions.args, `--host-resolver-rules=${rules}`, '--no-proxy-server'],
      });
      return context.pages()[0];
    }
    await use({ open, trust });
    await context?.close();
  },
});
