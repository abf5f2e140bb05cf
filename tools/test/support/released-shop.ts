import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readConfig } from '@point-sale/server/config';
import { databaseFile } from '@point-sale/server/database/open';
import { restore } from '@point-sale/server/operating/restore';
import { startServer } from '@point-sale/server/start';
import { currentStore } from '@point-sale/till/business/stores';
import { resumeSession } from '@point-sale/till/open-till';
import { onTestFinished } from 'vitest';
import { nodeDevice } from '../../harness/node-device';
import { memoryFiles } from '../../harness/photo-files';
import { signInTablet } from '../../harness/shop';

const read = (name) => readFileSync(new URL(`../fixtures/release-0.1.0/${name}`, import.meta.url));
export const unpack = (name, file) => writeFileSync(file, gunzipSync(read(`${name}.db.gz`)));

export const shop = JSON.parse(read('shop.json'));
/** What release 0.1.0 showed: on each tablet, on a new tablet of the server or the backup, and after a sync. */
export const releasedFigures = JSON.parse(gunzipSync(read('figures.json.gz')));
const now = () => Date.parse(shop.now);

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'point-sale-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Today's server, on the release's `server` database or on its restored `backup`. */
export async function serveReleased(source) {
  const settings = readConfig({ PORT: '0', DATA_DIR: scratchFolder() });
  const config = { ...settings, webDir: null, backupsKept: 0, now };
  const file = source === 'backup' ? join(config.dataDir, 'backup.db') : databaseFile(config.dataDir);
  unpack(source, file);
  if (source === 'backup') await restore(config, file);
  const { url, close } = await startServer(config);
  onTestFinished(close);
  return { url, addTablet: () => signInTablet(url, shop.tablets.owner.account, nodeDevice({ now })) };
}

/** Today's app, started on what the `owner`'s or the `manager`'s tablet stored. */
export async function openReleasedTablet(name, serverUrl = '', { dir = scratchFolder(), ...overrides } = {}) {
  const { database, secrets, photos } = shop.tablets[name];
  if (!existsSync(join(dir, database))) unpack(name, join(dir, database));
  const device = { ...nodeDevice({ dir, now }), ...overrides };
  for (const [key, value] of Object.entries(secrets)) {
    await device.secrets.set(key, value.replace('SERVER_URL', serverUrl));
  }
  const files = memoryFiles();
  for (const bytes of photos.map((text) => Buffer.from(text)))
    await files.write(await files.sha256(bytes), bytes);

  const till = await resumeSession(device);
  onTestFinished(() => till.db.destroy());
  return { till, userId: till.session.accountId, storeId: (await currentStore(till)).id, files };
}
