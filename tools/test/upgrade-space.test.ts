import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFile } from '@point-sale/server/database/open';
import { openSqlite } from '@point-sale/server/database/sqlite';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { readCaches } from '../harness/snapshot';
import { powerSupply } from '../simulate/power';
import { openReleasedTablet, scratchFolder, shop, unpack } from './support/released-shop';

const bytesIn = (dir) => readdirSync(dir).reduce((sum, name) => sum + statSync(join(dir, name)).size, 0);

function read(file, query) {
  const database = new Sqlite(file);
  const values = database.prepare(query).pluck().all();
  database.close();
  return values;
}
const logIn = (file) => read(file, 'select id || body from changes order by id');
const logBytes = (file) => read(file, "select sum(pgsize) from dbstat where name = 'changes'")[0];

/** Starts again and again, with the power going later each time, until a start gets through. */
async function throughPowerCuts(dir, start) {
  const power = powerSupply(dir);
  onTestFinished(power.restore);
  for (let cuts = 0; ; cuts++) {
    power.cutAfter(Math.floor(1.3 ** cuts), cuts % 2 === 0);
    const started = await start().catch((error) => {
      if (!power.isOut()) throw error;
    });
    power.restore();
    if (started) return { started, cuts };
  }
}

async function upgradeTablet(dir, device = {}) {
  const { till } = await openReleasedTablet('owner', '', { dir, ...device });
  await till.db.destroy();
  return join(dir, shop.tablets.owner.database);
}

test("a released tablet's log shrinks once there is room to copy it", async () => {
  const dir = scratchFolder();
  const file = await upgradeTablet(dir, { freeBytes: async () => 0 });
  const loose = { log: logIn(file), logBytes: logBytes(file), bytes: bytesIn(dir) };
  await upgradeTablet(dir);
  expect(logIn(file)).toEqual(loose.log);
  expect(logBytes(file)).toBeLessThan(loose.logBytes);
  expect(bytesIn(dir)).toBeLessThan(loose.bytes);
});

test('a released tablet opens also if it cannot tell how much room it has', async () => {
  const freeBytes = () => Promise.reject(new Error('No estimate.'));
  const file = await upgradeTablet(scratchFolder(), { freeBytes });
  expect(logIn(file)).toEqual(logIn(await upgradeTablet(scratchFolder())));
});

test('a released tablet ends the same, however often the power goes during its upgrade', async () => {
  const dir = scratchFolder();
  const { started, cuts } = await throughPowerCuts(dir, () => openReleasedTablet('owner', '', { dir }));
  expect(cuts).toBeGreaterThan(10);
  expect(await readCaches(started.till)).toEqual(await readCaches((await openReleasedTablet('owner')).till));
  expect(logIn(join(dir, shop.tablets.owner.database))).toEqual(logIn(await upgradeTablet(scratchFolder())));
});

test('so does a released server, which gives its space back', async () => {
  const [steady, cut] = [scratchFolder(), scratchFolder()];
  for (const dir of [steady, cut]) unpack('server', databaseFile(dir));
  const before = logBytes(databaseFile(steady));
  await (await openSqlite(databaseFile(steady))).close();
  const { started, cuts } = await throughPowerCuts(cut, () => openSqlite(databaseFile(cut)));
  await started.close();

  expect(cuts).toBeGreaterThan(10);
  expect(logIn(databaseFile(cut))).toEqual(logIn(databaseFile(steady)));
  expect(logBytes(databaseFile(cut))).toBeLessThan(before);
  expect(read(databaseFile(cut), 'pragma freelist_count')).toEqual([0]);
});
