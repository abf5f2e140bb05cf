import { readdirSync, statSync } from 'node:fs';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { syncOnce } from '@point-sale/till/sync/engine';
import { countUnsynced } from '@point-sale/till/sync/outbox';
import { readLastBackup } from '@point-sale/till/syncing/backup';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { databaseFile } from '../src/database/open';
import { backUp } from '../src/operating/backup';
import { backupDir, backUpDaily } from '../src/operating/daily-backups';
import { call } from './support/client';
import { fragileShop, receiptsAt } from './support/fragile-shop';
import { onPostgres } from './support/storage';

/** Until the test ends, the disk has as many bytes left as `free` says. */
function setFreeBytes(free) {
  const statfs = vi.spyOn(files, 'statfs').mockImplementation(async () => ({ bavail: free(), bsize: 1 }));
  syncBuiltinESMExports();
  onTestFinished(() => {
    statfs.mockRestore();
    syncBuiltinESMExports();
  });
}

const pragma = vi.spyOn(Sqlite.prototype, 'pragma');

/** Each engine fails with its own error for a full disk. */
async function setFull({ dataDir, databaseUrl }, full) {
  if (!databaseUrl) {
    const database = pragma.mock.contexts.find(({ name }) => name === databaseFile(dataDir));
    return database.pragma(`max_page_count = ${full ? 1 : 2 ** 30}`);
  }
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(
    full
      ? `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
        create trigger no_room before insert on changes execute function no_room()`
      : 'drop function no_room cascade',
  );
  await client.end();
}

test('a full disk is named to tablets and by /health, pulls go on, and nothing is lost', async () => {
  const { owner, manager, sell, server } = await fragileShop();
  const health = () => call(server().url, 'GET', '/health');
  await sell(manager);
  await syncOnce(manager.till);
  await setFull(server().config, true);
  await sell(owner, 60);

  await expect(syncOnce(owner.till)).rejects.toMatchObject({ code: 'serverFull' });
  expect(await health()).toMatchObject({
    status: 507,
    body: { message: expect.stringContaining('disk is full') },
  });
  expect(await countUnsynced(owner.till.db)).toEqual({ pending: 60, failed: 0 });
  expect(await receiptsAt(owner)).toHaveLength(61);

  await setFull(server().config, false);
  await syncAll(owner, manager);
  expect(await receiptsAt(manager)).toHaveLength(61);
  expect((await health()).status).toBe(200);
});

test("an owner sees the last good backup's age, and is warned once it is old", async () => {
  const { owner, manager, server } = await fragileShop();
  const { config } = server();
  expect(await readLastBackup(manager)).toBeNull();
  expect(await readLastBackup(owner)).toEqual({ age: null, isOverdue: false, lacksRoom: false });

  await backUp({ ...config, now: () => Date.now() - 3 * DAY_LENGTH }, join(config.dataDir, 'old.db'));
  await expect(backUp(config, join(config.dataDir, 'old.db', 'impossible.db'))).rejects.toThrow(
    'Cannot back up',
  );
  const { age, isOverdue } = await readLastBackup(owner);
  expect([Math.floor(age / DAY_LENGTH), isOverdue]).toEqual([3, true]);
  await backUp(config, join(config.dataDir, 'new.db'));
  expect((await readLastBackup(owner)).isOverdue).toBe(false);
});

test.skipIf(onPostgres)(
  'backups never take the last space: the oldest make way, and the newest stays',
  async () => {
    const { owner, server } = await fragileShop();
    let now = Date.parse('2027-03-01T10:00:00Z');
    const config = { ...server().config, backupsKept: 14, now: () => now };
    const dir = backupDir(config.dataDir);
    const used = () => readdirSync(dir).reduce((sum, name) => sum + statSync(join(dir, name)).size, 0);
    await backUpDaily(config);
    pragma.mock.contexts
      .find(({ name }) => name === databaseFile(config.dataDir))
      .pragma('wal_checkpoint(truncate)');
    const [reserve, roomForThree] = [200 * 2 ** 20, 3.5 * used()];
    setFreeBytes(() => reserve + roomForThree - used());
    for (let day = 2; day <= 6; day++) {
      now += DAY_LENGTH;
      await backUpDaily(config);
    }
    const kept = [4, 5, 6].map((day) => `daily-2027-03-0${day}.db`);
    expect(readdirSync(dir).sort()).toEqual(kept);

    setFreeBytes(() => 0);
    now += DAY_LENGTH;
    await expect(backUpDaily(config)).rejects.toThrow("would fill the server's disk");
    expect(readdirSync(dir).sort()).toEqual(kept);
    expect((await readLastBackup(owner)).lacksRoom).toBe(true);
    expect((await call(server().url, 'GET', '/health')).status).toBe(507);
  },
);
