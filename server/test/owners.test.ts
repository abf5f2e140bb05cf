import { giveSignIn } from '@point-sale/till/access/accounts';
import { checkPassword, resetPin } from '@point-sale/till/access/pin-reset';
import { setOwnPin, verifyPin } from '@point-sale/till/access/pins';
import { listUsers, saveUser } from '@point-sale/till/access/users';
import { describe, expect, test } from 'vitest';
import { signInTablet, syncAll } from '../../tools/harness/shop';
import { runCommand } from '../src/operating/commands';
import { newBusiness, newCredentials } from './support/client';
import { fragileShop } from './support/fragile-shop';
import { newServer } from './support/storage';

const partner = { displayName: 'Partner', role: 'owner', storeIds: [], active: true, pin: '8642' };

describe('the last owner with a sign-in', () => {
  test('is kept by the server, although another owner has a PIN', async () => {
    const { owner, ownerId, here, make, addUser } = await newBusiness((await newServer()).url);
    await addUser('owner');
    for (const fields of [{ role: 'manager' }, { role: 'owner', active: false }]) {
      const { rejected } = await owner.push([make('user', { id: ownerId, storeIds: [here], ...fields })]);
      expect(rejected).toMatchObject([
        { code: 'conflict', reason: expect.stringContaining('who can sign in') },
      ]);
    }
  });

  test('may step down once another has one, and the server’s command brings them back', async () => {
    const { owner, account, url, server } = await fragileShop();
    const userId = await saveUser(owner, partner);
    await syncAll(owner);
    const stepDown = () => saveUser(owner, { id: owner.userId, active: false });
    await expect(stepDown()).rejects.toThrow('who can sign in');

    const { email, password: newPassword } = newCredentials();
    await giveSignIn(owner, { userId, email, newPassword, password: account.password });
    await stepDown();
    await expect(syncAll(owner)).rejects.toMatchObject({ status: 401 });
    await expect(signInTablet(url, account)).rejects.toMatchObject({ status: 403 });

    const { dataDir, databaseUrl } = server().config;
    await runCommand(['restore-owner', account.email], { DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
    expect(await listUsers(await signInTablet(url, account))).toContainEqual(
      expect.objectContaining({ id: owner.userId, role: 'owner', active: true }),
    );
  });
});

describe('a forgotten PIN', () => {
  test('is reset by its own user’s password, even an owner’s on a manager’s tablet', async () => {
    const { owner, manager, account, managerAccount } = await fragileShop();
    await setOwnPin(owner, '2468');
    await syncAll(owner, manager);
    const reset = ({ password }, pin) => resetPin(manager.till, { userId: owner.userId, password }, pin);
    await expect(reset(managerAccount, '9753')).rejects.toMatchObject({ field: 'password' });
    await expect(reset(account, '1357')).rejects.toMatchObject({ code: 'pinTaken' });

    await reset(account, '9753');
    await syncAll(manager, owner);
    for (const { till } of [manager, owner]) await verifyPin(till, owner.userId, '9753');
  });

  test('is not reset by a password of another business', async () => {
    const { manager, server } = await fragileShop();
    const { ownerId, owner } = await newBusiness(server().url);
    const proof = { userId: ownerId, password: owner.credentials.password };
    await expect(checkPassword(manager.till, proof)).rejects.toThrow('no sign-in');
  });
});
