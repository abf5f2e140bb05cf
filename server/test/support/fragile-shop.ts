import { copyFileSync } from 'node:fs';
import { giveSignIn } from '@point-sale/till/access/accounts';
import { saveUser } from '@point-sale/till/access/users';
import { saveProduct } from '@point-sale/till/catalog/products';
import { syncOnce } from '@point-sale/till/sync/engine';
import { addRoute, forward } from '../../../tools/harness/network';
import { ringUp } from '../../../tools/harness/selling';
import { openShop, signInTablet } from '../../../tools/harness/shop';
import { databaseFile } from '../../src/database/open';
import { newCredentials } from './client';
import { asSuperuser, configOf, newEnvironment, serve } from './storage';

export const receiptsAt = async ({ till }) =>
  (await till.db.selectFrom('sales').select('number').execute()).map(({ number }) => number).sort();

/** A copy of a stopped server's data, made without any of its commands. */
async function copyOf({ dataDir, databaseUrl }) {
  const environment = await newEnvironment();
  if (!databaseUrl) {
    copyFileSync(databaseFile(dataDir), databaseFile(environment.DATA_DIR));
    return environment;
  }
  const { username } = new URL(databaseUrl);
  await asSuperuser(`create database ${username}_copy template ${username} owner ${username}`);
  return { ...environment, DATABASE_URL: `${databaseUrl}_copy` };
}

/** An owner's and a manager's real tills, whose server can be swapped behind one address. */
export async function fragileShop() {
  let ahead = 0;
  const start = (environment) =>
    serve(configOf(environment, { logLevel: 'silent', now: () => Date.now() + ahead }));
  let server = await start(await newEnvironment());
  const link = { drops: null };
  const { url } = addRoute(async (call) => (call.url === link.drops ? null : forward(call, server.url)));

  const shop = await openShop(url);
  const { owner } = shop;
  const productId = await saveProduct(owner, { name: 'Tea', sku: 'TEA', salePrice: 250 });
  const user = {
    displayName: 'Manager',
    role: 'manager',
    storeIds: [owner.storeId],
    active: true,
    pin: '1357',
  };
  const userId = await saveUser(owner, user);
  await syncOnce(owner.till);
  const managerAccount = newCredentials();
  const giveManagerSignIn = (operator, password) =>
    giveSignIn(operator, {
      userId,
      email: managerAccount.email,
      newPassword: managerAccount.password,
      password,
    });
  await giveManagerSignIn(owner, shop.account.password);

  return {
    ...shop,
    url,
    link,
    managerAccount,
    giveManagerSignIn,
    manager: await signInTablet(url, managerAccount),
    server: () => server,
    expireTokens: () => void (ahead += 16 * 60_000),
    async sell(operator, times = 1) {
      for (let sold = 0; sold < times; sold++) await ringUp(operator, [{ productId }]);
    },
    async copyServer() {
      await server.close();
      const copy = await copyOf(server.config);
      server = await serve(server.config);
      return copy;
    },
    async replaceServer(environment) {
      await server.close();
      server = await start(environment);
    },
  };
}
