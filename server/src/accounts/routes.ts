import {
  accountsAnswer,
  changePasswordRequest,
  setAccountRequest,
  signOutTabletRequest,
} from '@point-sale/core/access/api';
import { may } from '@point-sale/core/access/permissions';
import { tabletsAnswer } from '@point-sale/core/sync/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { answersDone, DONE } from '../http/done';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { confirmPassword, giveAccount, listAccounts, saveAccount } from './accounts';
import { hashPassword } from './passwords';
import { listTablets, signOutTablet } from './tablets';

const schemas = {
  accounts: { summary: 'List the sign-ins that this account manages', response: { 200: accountsAnswer } },
  account: { summary: 'Give a manager or an owner a sign-in', body: setAccountRequest, ...answersDone },
  password: { summary: "Change this account's password", body: changePasswordRequest, ...answersDone },
  logout: { summary: 'Sign this tablet out', ...answersDone },
  tablets: { summary: 'List the signed-in tablets that share a store', response: { 200: tabletsAnswer } },
  signOut: { summary: 'Sign a tablet out (owners only)', body: signOutTabletRequest, ...answersDone },
};

export const accountRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { engine } = services;

  app.get('/auth/accounts', { schema: schemas.accounts }, async ({ caller }) => ({
    accounts: await listAccounts(engine.db, caller),
  }));

  app.post('/auth/account', { schema: schemas.account }, async (request) => {
    await confirmPassword(services, request, request.body.password);
    await giveAccount(engine.db, request.caller, request.body);
    return DONE;
  });

  app.post('/auth/password', { schema: schemas.password }, async (request) => {
    const account = await confirmPassword(services, request, request.body.password);
    await saveAccount(engine.db, { ...account, passwordHash: await hashPassword(request.body.newPassword) });
    return DONE;
  });

  app.post('/auth/logout', { schema: schemas.logout }, async ({ caller }) => {
    await engine.transaction((trx) => signOutTablet(engine, trx, caller, caller.tabletId));
    return DONE;
  });

  app.get('/tablets', { schema: schemas.tablets }, ({ caller }) => listTablets(engine.db, caller));

  app.post('/tablets/sign-out', { schema: schemas.signOut }, async (request) => {
    const { caller, body } = request;
    if (!may(caller.account, 'manageBusiness', null)) {
      throw new HttpError(403, "Only an owner's account can sign a tablet out.");
    }
    await confirmPassword(services, request, body.password);
    const found = await engine.transaction((trx) => signOutTablet(engine, trx, caller, body.tabletId));
    if (!found) throw new HttpError(404, 'This business has no such tablet.');
    return DONE;
  });
};
