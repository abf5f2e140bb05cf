import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { readConfig } from '@point-sale/server/config';
import { startServer } from '@point-sale/server/start';

/** A server whose data can be meddled with while it is stopped. It keeps its address. */
export async function startFragileServer() {
  const dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
  const config = readConfig({
    PORT: '0',
    DATA_DIR: join(dir, 'data'),
    BACKUPS_KEPT: '0',
    LOG_LEVEL: 'silent',
  });
  let running = await startServer(config);
  config.port = Number(new URL(running.url).port);
  return {
    dir,
    config,
    url: running.url,
    async whileStopped(meddle) {
      await running.close();
      await meddle();
      running = await startServer(config);
    },
    close: () => running.close().then(() => rmSync(dir, { recursive: true })),
  };
}

/** Leaves the app, and copies its database files, puts that copy back, or spoils each page that holds `text`. */
export async function meddleWithDatabase(page, action: 'copy' | 'putBack' | 'spoil', text = '') {
  await page.goto('/health');
  async function meddle([action, text]) {
    const [HEADER, PAGE] = [4096, 16_384];
    const root = await navigator.storage.getDirectory();
    const live = await root.getDirectoryHandle('expo-sqlite');
    const copy = await root.getDirectoryHandle('copy', { create: true });
    for await (const [name, handle] of action === 'putBack' ? copy : live) {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      for (let at = HEADER; text && at < bytes.length; at += PAGE) {
        const content = bytes.subarray(at, at + PAGE);
        if (new TextDecoder().decode(content).includes(text)) content.fill(0xff);
      }
      const target = await (action === 'copy' ? copy : live).getFileHandle(name, { create: true });
      await new Blob([bytes]).stream().pipeTo(await target.createWritable());
    }
  }
  // The app's worker lets go of the files a moment after the page has gone.
  await expect(() => page.evaluate(meddle, [action, text])).toPass({ timeout: 20_000 });
}
