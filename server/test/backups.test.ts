import { randomBytes } from 'node:crypto';
import { copyFileSync, readdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { databaseFile } from '../src/database/open';
import { backUp } from '../src/operating/backup';
import { backupDir, backUpDaily } from '../src/operating/daily-backups';
import { restore } from '../src/operating/restore';
import { call, idsOf, newBusiness, sha256, signIn, tabletAt } from './support/client';
import { configOf, newEnvironment, newServer, onPostgres, serve } from './support/storage';

const salesOf = async (tablet) => idsOf((await tablet.pull()).changes.filter(({ kind }) => kind === 'sale'));

async function shopWithBackup() {
  const server = await newServer();
  const shop = await newBusiness(server.url);
  const sale = shop.make('sale');
  await shop.owner.save(sale);
  const file = join(server.config.dataDir, 'copy.db');
  await backUp(server.config, file);
  return { ...shop, ...server, file, sale };
}

test('a backup made under load holds every business as of one moment, with its photos', async () => {
  const { url, config } = await newServer();
  const [{ owner, make }, other] = [await newBusiness(url), await newBusiness(url)];
  const photo = randomBytes(2 ** 20);
  await other.owner.putPhoto(photo);
  const sold = [];
  async function sell() {
    const sales = Array.from({ length: 50 }, () => make('sale'));
    await owner.save(...sales);
    sold.push(...idsOf(sales));
  }
  while (sold.length < 500) await sell();
  const file = join(config.dataDir, 'copy.db');
  let done = false;
  const backup = backUp(config, file).finally(() => (done = true));
  while (!done) await sell();
  await backup;
  expect(statSync(file).mode & 0o077).toBe(0);

  const elsewhere = configOf(await newEnvironment({ superuser: true }));
  await restore(elsewhere, file);
  const restored = await serve(elsewhere);
  const tablet = await signIn(restored.url, owner.credentials);
  const kept = await salesOf(tablet);
  expect(kept.length).toBeGreaterThanOrEqual(500);
  expect(kept).toEqual(sold.slice(0, Math.ceil(kept.length / 50) * 50));
  await tablet.save(make('sale'));
  const { body } = await (
    await signIn(restored.url, other.owner.credentials)
  ).send('GET', `/photos/${sha256(photo)}`);
  expect(sha256(body)).toBe(sha256(photo));
});

test('after a restore, a tablet is still signed in, is told to start over, and sends what is newer', async () => {
  const { url, config, close, file, owner, make, sale } = await shopWithBackup();
  const later = make('sale');
  await owner.save(later);
  const { cursor } = await owner.pull();
  const refresh = (at, refreshToken) => call(at, 'POST', '/auth/refresh', { refreshToken });
  let { session } = owner;
  for (let turn = 0; turn < 3; turn++) session = (await refresh(url, session.refreshToken)).body;
  await close();

  const replaced = await restore(config, file);
  const restored = await serve(config);
  expect((await refresh(restored.url, `${owner.session.tabletId}.guessed.token`)).status).toBe(401);
  const tablet = tabletAt(restored.url, (await refresh(restored.url, session.refreshToken)).body);
  expect((await refresh(restored.url, owner.session.refreshToken)).status).toBe(401);
  expect(await salesOf(tablet)).toEqual([sale.id]);
  // The log grows past the old cursor, so that only the epoch can tell.
  await tablet.save(later, make('sale'), make('sale'));
  expect((await tablet.pull(cursor)).restart).toBe('restored');
  await restored.close();

  await restore(config, replaced);
  expect(await salesOf(await signIn((await serve(config)).url, owner.credentials))).toEqual([
    sale.id,
    later.id,
  ]);
});

test('restoring one backup twice gives out no letters twice', async () => {
  const { url, config, close, file, owner } = await shopWithBackup();
  const letters = [(await signIn(url, owner.credentials)).session.letters];
  await close();
  for (let turn = 0; turn < 2; turn++) {
    await restore(config, file);
    const server = await serve(config);
    letters.push((await signIn(server.url, owner.credentials)).session.letters);
    await server.close();
  }
  expect(new Set(letters).size).toBe(3);
});

test('a file that is not a whole backup is refused, and nothing is lost', async () => {
  const { config, close, file, owner, sale } = await shopWithBackup();
  await expect(backUp(config, file)).rejects.toThrow('already exists');
  await close();
  const [text, empty, cut, newer, missing] = ['text', 'empty', 'cut', 'newer', 'missing'].map((name) =>
    join(config.dataDir, name),
  );
  writeFileSync(text, 'Not a database. '.repeat(100));
  writeFileSync(empty, '');
  for (const copy of [cut, newer]) copyFileSync(file, copy);
  truncateSync(cut, statSync(file).size / 2);
  new Sqlite(newer).exec("insert into kysely_migration values ('999-future', '9999')").close();

  for (const bad of [text, empty, cut, missing])
    await expect(restore(config, bad)).rejects.toThrow(`Cannot restore ${bad}: `);
  await expect(restore(config, config.dataDir)).rejects.toThrow('that is a folder');
  await expect(restore(config, newer)).rejects.toThrow('newer version');
  expect(await salesOf(owner.at((await serve(config)).url))).toEqual([sale.id]);
  expect(readdirSync(config.dataDir).join()).not.toContain('partial');
});

describe.skipIf(onPostgres)('the embedded database', () => {
  test('is not restored under a running server', async () => {
    const { config, file } = await shopWithBackup();
    await expect(restore(config, file)).rejects.toThrow('The server is running');
  });

  test('is restored over a damaged file', async () => {
    const { config, close, file, owner, sale } = await shopWithBackup();
    await close();
    writeFileSync(databaseFile(config.dataDir), randomBytes(8192));
    await expect(serve(config)).rejects.toThrow('Cannot open');
    await restore(config, file);
    expect(await salesOf(owner.at((await serve(config)).url))).toEqual([sale.id]);
  });

  test('is backed up once a day, and the last 14 are kept', async () => {
    const { close, config: installed } = await shopWithBackup();
    await close();
    let now = Date.parse('2027-03-01T10:00:00Z');
    const config = configOf({ PORT: '0', DATA_DIR: installed.dataDir }, { backupsKept: 14, now: () => now });
    const dir = backupDir(config.dataDir);
    await (await serve(config)).close();
    expect(readdirSync(dir)).toEqual(['daily-2027-03-01.db']);
    expect(await backUpDaily(config)).toBeNull();

    for (const name of ['by-hand.db', 'daily-2027-03-01.db.0a1b.partial']) writeFileSync(join(dir, name), '');
    for (let day = 2; day <= 20; day++) {
      now += DAY_LENGTH;
      await backUpDaily(config);
    }
    const kept = readdirSync(dir).sort();
    expect([kept.length, kept[0], kept[1], kept.at(-1)]).toEqual([
      15,
      'by-hand.db',
      'daily-2027-03-07.db',
      'daily-2027-03-20.db',
    ]);
  });
});
