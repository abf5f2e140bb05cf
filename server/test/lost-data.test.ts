import { verifyPin } from '@point-sale/till/access/pins';
import { syncOnce } from '@point-sale/till/sync/engine';
import { countUnsynced } from '@point-sale/till/sync/outbox';
import { refillServer, signInAgain } from '@point-sale/till/syncing/lost-server';
import { describe, expect, test } from 'vitest';
import { signInTablet, syncAll } from '../../tools/harness/shop';
import { readCaches } from '../../tools/harness/snapshot';
import { openDatabase, withEngine } from '../src/database/open';
import { findIdentity } from '../src/lan/identity';
import { runCommand } from '../src/operating/commands';
import { call, newCredentials } from './support/client';
import { fragileShop, receiptsAt } from './support/fragile-shop';
import { configOf, newEnvironment } from './support/storage';

describe('a server that is put back from a copy', () => {
  test('is refilled at the next sync, even once its log has grown past the cursor', async () => {
    const { owner, manager, sell, ...shop } = await fragileShop();
    const copy = await shop.copyServer();
    await sell(owner, 3);
    await syncOnce(owner.till);
    await shop.replaceServer(copy);
    await sell(manager, 5);
    await syncAll(manager, owner);

    expect(await receiptsAt(manager)).toHaveLength(8);
    expect(await readCaches((await shop.addTablet()).till)).toEqual(await readCaches(owner.till));
  });

  test('gets back a push that it had accepted, though no pull followed', async () => {
    const { owner, sell, link, ...shop } = await fragileShop();
    const copy = await shop.copyServer();
    await sell(owner);
    link.drops = '/sync/pull';
    await expect(syncOnce(owner.till)).rejects.toMatchObject({ code: 'outage' });
    expect((await countUnsynced(owner.till.db)).pending).toBe(0);
    link.drops = null;
    await shop.replaceServer(copy);
    await sell(owner);
    await syncOnce(owner.till);
    expect(await receiptsAt(await shop.addTablet())).toHaveLength(2);
  });

  test('takes a token that it gave out later, but none that is used up or made up', async () => {
    const { owner, ...shop } = await fragileShop();
    const copy = await shop.copyServer();
    const tokens = [];
    for (let turn = 0; turn < 3; turn++) {
      shop.expireTokens();
      await syncOnce(owner.till);
      tokens.push(owner.till.session.refreshToken);
    }
    await shop.replaceServer(copy);
    const refresh = (refreshToken) => call(shop.server().url, 'POST', '/auth/refresh', { refreshToken });
    expect((await refresh(tokens[0].replace('.1~', '.9~'))).status).toBe(401);
    shop.expireTokens();
    await syncOnce(owner.till);
    expect((await refresh(tokens[1])).status).toBe(401);
  });

  test('gives no letters twice, and a tablet that it has forgotten keeps selling', async () => {
    const { owner, sell, ...shop } = await fragileShop();
    const copy = await shop.copyServer();
    const forgotten = await shop.addTablet();
    await sell(forgotten);
    await syncOnce(forgotten.till);
    await shop.replaceServer(copy);
    const newcomer = await shop.addTablet();
    await sell(newcomer);

    await expect(syncOnce(forgotten.till)).rejects.toMatchObject({ code: 'unknownTablet' });
    await sell(forgotten);
    forgotten.till.session = await signInAgain(forgotten.till, shop.account);
    await syncAll(forgotten, newcomer, owner);
    expect(new Set(await receiptsAt(owner)).size).toBe(3);
  });
});

describe('a server that is lost with no backup', () => {
  const codeFor = async (environment, ...name) =>
    /code: (\S+)/.exec(await runCommand(['refill', ...name], environment))[1];

  test("is refilled from a manager's tablet by an owner, and the other tablet adds what it holds", async () => {
    const { owner, manager, sell, ...shop } = await fragileShop();
    await sell(manager, 2);
    await syncOnce(manager.till);
    await sell(owner, 3);
    await syncOnce(owner.till);
    const empty = await newEnvironment();
    await shop.replaceServer(empty);
    for (const tablet of [owner, manager]) {
      await expect(syncOnce(tablet.till)).rejects.toMatchObject({ code: 'unknownTablet' });
      await sell(tablet);
    }

    const refresh = { refreshToken: owner.till.session.refreshToken };
    const asReleased = { 'x-point-sale-protocol': '1' };
    expect((await call(shop.server().url, 'POST', '/auth/refresh', refresh, asReleased)).status).toBe(426);

    const account = newCredentials();
    const form = { ...account, code: await codeFor(empty) };
    const ownerThere = { ...manager, userId: owner.userId };
    await expect(refillServer(manager, form)).rejects.toMatchObject({ code: 'forbidden' });
    await expect(refillServer(ownerThere, { ...form, code: '0'.repeat(12) })).rejects.toMatchObject({
      field: 'code',
    });
    manager.till.session = await refillServer(ownerThere, form);
    await expect(refillServer(owner, form)).rejects.toMatchObject({ field: 'code' });
    await expect(refillServer(owner, { ...form, code: await codeFor(empty) })).rejects.toThrow('already');
    await syncOnce(manager.till);

    await shop.giveManagerSignIn(ownerThere, account.password);
    owner.till.session = await signInAgain(owner.till, shop.managerAccount);
    for (const tablet of [owner, manager]) await sell(tablet);
    await syncAll(owner, manager);
    const fresh = await signInTablet(shop.url, account);
    expect(new Set(await receiptsAt(fresh)).size).toBe(9);
    expect(await readCaches(fresh.till)).toEqual(await readCaches(manager.till));
    await verifyPin(fresh.till, manager.userId, '1357');
  });

  test("takes the old server's name, unless tablets know it by another", async () => {
    const { server } = await fragileShop();
    const empty = await newEnvironment();
    await codeFor(empty, 'https://Point-Sale-3fa91c.local:8443/');
    const identity = await withEngine(openDatabase(configOf(empty)), ({ db }) => findIdentity(db));
    expect(identity.name).toBe('point-sale-3fa91c.local');
    await expect(codeFor(empty, 'bank.example.com')).rejects.toThrow('is not a name like');

    const { dataDir, databaseUrl } = server().config;
    const inUse = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
    await codeFor(inUse, 'point-sale-000001');
    await expect(codeFor(inUse, identity.name)).rejects.toThrow('has a business');
  });
});
