import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { changePassword } from '@point-sale/till/access/accounts';
import { eraseAllButUnsent, isMarkedLost } from '@point-sale/till/access/erase';
import { saveUser } from '@point-sale/till/access/users';
import { saveStore } from '@point-sale/till/business/stores';
import { saveProduct } from '@point-sale/till/catalog/products';
import { keepPhoto } from '@point-sale/till/photos/photos';
import { syncOnce } from '@point-sale/till/sync/engine';
import { describeTablet, listTablets, renameTablet, signOutTablet } from '@point-sale/till/syncing/tablets';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { expect, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { memoryFiles } from '../../tools/harness/photo-files';
import { signInTablet, syncAll } from '../../tools/harness/shop';
import { readCaches } from '../../tools/harness/snapshot';
import { runCommand } from '../src/operating/commands';
import { fragileShop, receiptsAt } from './support/fragile-shop';
import { newEnvironment } from './support/storage';

const outcomeOfSync = ({ till }) =>
  syncOnce(till).then(
    () => 'synced',
    (error) => (isMarkedLost(error) ? 'lost' : (error.status ?? error.code)),
  );

const signOut = ({ owner, account }, { till }, lost = false) =>
  signOutTablet(owner, { tabletId: till.session.tabletId, password: account.password, lost });

/** One device, whose database outlasts each sign-in. */
async function newDevice(url) {
  const dir = (await newEnvironment()).DATA_DIR;
  const device = nodeDevice({ dir });
  let tablet;
  return {
    holds: (text) => readdirSync(dir).some((file) => readFileSync(join(dir, file)).includes(text)),
    async signIn(account) {
      await tablet?.till.db.destroy();
      return (tablet = await signInTablet(url, account, device));
    },
  };
}

test('a user’s tablets stay signed out when they are reactivated', async () => {
  const { owner, manager, url, managerAccount } = await fragileShop();
  for (const active of [false, true]) await saveUser(owner, { id: manager.userId, active });
  await syncAll(owner);
  expect(await outcomeOfSync(manager)).toBe(401);
  expect(await outcomeOfSync(await signInTablet(url, managerAccount))).toBe('synced');
});

test('a new password can sign the account’s other tablets out', async () => {
  const { owner, manager, account, addTablet } = await fragileShop();
  const other = await addTablet();
  await changePassword(owner, {
    password: account.password,
    newPassword: 'a new password',
    signOutOthers: true,
  });
  expect(await Promise.all([owner, other, manager].map(outcomeOfSync))).toEqual(['synced', 401, 'synced']);
});

test('other tablets bring sign-outs back to a server that has lost them, or the tablet itself', async () => {
  const shop = await fragileShop();
  const before = await signInTablet(shop.url, shop.managerAccount);
  const copy = await shop.copyServer();
  const since = await signInTablet(shop.url, shop.managerAccount);
  await signOut(shop, before);
  await signOut(shop, since, true);
  await syncAll(shop.manager);

  await shop.replaceServer(copy);
  await syncAll(shop.manager);
  expect([await outcomeOfSync(before), await outcomeOfSync(since)]).toEqual([401, 'lost']);
});

test('`restore` keeps a tablet signed out before any other has synced', async () => {
  const shop = await fragileShop();
  const { config, close } = shop.server();
  const [environment, file] = [
    { PORT: '0', DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl },
    join(config.dataDir, 'backup.db'),
  ];
  await runCommand(['backup', file], environment);
  await signOut(shop, shop.manager, true);
  await close();
  await runCommand(['restore', file], environment);
  await shop.replaceServer(environment);
  expect(await outcomeOfSync(shop.manager)).toBe('lost');
});

test('a lost tablet erases all but its unsent changes, which a new sign-in sends', async () => {
  const shop = await fragileShop();
  const [device, photos] = [await newDevice(shop.url), memoryFiles()];
  const lost = await device.signIn(shop.managerAccount);
  const photo = await keepPhoto(lost.till, photos, new Uint8Array([1]));
  await saveProduct(lost, { name: 'Saffron', sku: 'SAF', salePrice: 900, reorderLevel: 1000, photo });
  await shop.sell(lost);
  await syncAll(lost);
  await shop.sell(lost, 2);
  await signOut(shop, lost, true);
  expect([await outcomeOfSync(lost), device.holds('affron')]).toEqual(['lost', true]);

  await eraseAllButUnsent(lost.till, photos);
  expect([device.holds('affron'), device.holds('userPin:'), photos.held.size]).toEqual([false, false, 0]);
  expect(await receiptsAt(lost)).toHaveLength(2);

  const found = await device.signIn(shop.account);
  await syncAll(shop.owner);
  expect(await receiptsAt(shop.owner)).toHaveLength(3);
  expect(await readCaches(found.till)).toEqual(await readCaches(shop.owner.till));
});

test('a device is listed once, with its name and store, whoever signs it in', async () => {
  const { owner, url, account, managerAccount } = await fragileShop();
  const device = await newDevice(url);
  const described = async () => (await listTablets(owner)).filter(({ name }) => name !== null);
  const first = await device.signIn(account);
  await describeTablet(first.till, 'Galaxy Tab');
  expect(await described()).toMatchObject([{ name: 'Galaxy Tab', storeName: 'Main' }]);

  await renameTablet(owner, first.till.session.tabletId, 'Front counter');
  await describeTablet((await device.signIn(managerAccount)).till, 'Galaxy Tab');
  expect(await described()).toMatchObject([{ name: 'Front counter', accountName: 'Manager' }]);
});

test('a manager of another store learns nothing of a tablet’s unsent sales', async () => {
  const { owner, manager, url, account, managerAccount, sell } = await fragileShop();
  const device = await newDevice(url);
  await sell(await device.signIn(account));
  const branchId = await saveStore(owner, { name: 'Wharf', code: 'WHF', timeZone: 'UTC' });
  await saveUser(owner, { id: manager.userId, storeIds: [branchId] });
  await syncAll(owner);
  expect(await listUnsynced(await device.signIn(managerAccount), 'failed')).toMatchObject([
    { kind: 'sale', title: null, amount: null, madeBy: null, mayResolve: false },
  ]);
});
