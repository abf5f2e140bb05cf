import {
  accountsAnswer,
  changePasswordRequest,
  describeTabletRequest,
  nameTabletRequest,
  resetPinRequest,
  setAccountRequest,
  signOutTabletRequest,
  userPassword,
} from '@point-sale/core/access/api';
import { may } from '@point-sale/core/access/permissions';
import { tabletsAnswer } from '@point-sale/core/sync/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { answersDone, DONE } from '../http/done';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';
import { confirmPassword, giveAccount, listAccounts, saveAccount } from './accounts';
import type { Caller } from './caller';
import { hashPassword } from './passwords';
import { confirmUser, resetPin } from './pins';
import { retireTablet, signOutTablets } from './sign-outs';
import { describeTablet, listTablets, nameTablet, noSuchTablet } from './tablets';

const schemas = {
  accounts: { summary: 'List the sign-ins that this account manages', response: { 200: accountsAnswer } },
  account: { summary: 'Give a manager or an owner a sign-in', body: setAccountRequest, ...answersDone },
  password: { summary: "Change this account's password", body: changePasswordRequest, ...answersDone },
  check: {
    summary: "Check the password of one of this business's users",
    body: userPassword,
    ...answersDone,
  },
  pin: { summary: "Set a user's PIN, with their own password", body: resetPinRequest, ...answersDone },
  logout: { summary: 'Sign this tablet out', ...answersDone },
  tablets: { summary: 'List the signed-in tablets that share a store', response: { 200: tabletsAnswer } },
  describe: {
    summary: 'Say which device this is, and its store',
    body: describeTabletRequest,
    ...answersDone,
  },
  name: { summary: 'Name a tablet (owners only)', body: nameTabletRequest, ...answersDone },
  signOut: { summary: 'Sign a tablet out (owners only)', body: signOutTabletRequest, ...answersDone },
};

function requireOwner({ account }: Caller) {
  if (!may(account, 'manageBusiness', null))
    throw new HttpError(403, "Only an owner's account can manage tablets.");
}

export const accountRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { engine } = services;
  const signOutOthers = (caller: Caller, accountId: string) =>
    engine.transaction((trx) =>
      signOutTablets(services, trx, caller, { accountId }, { sparing: caller.tabletId }),
    );

  app.get('/auth/accounts', { schema: schemas.accounts }, async ({ caller }) => ({
    accounts: await listAccounts(engine.db, caller),
  }));

  app.post('/auth/account', { schema: schemas.account }, async (request) => {
    const { caller, body } = request;
    await confirmPassword(services, request, body.password);
    await giveAccount(engine.db, caller, body);
    if (body.signOutOthers) await signOutOthers(caller, body.userId);
    return DONE;
  });

  app.post('/auth/password', { schema: schemas.password }, async (request) => {
    const { caller, body } = request;
    const account = await confirmPassword(services, request, body.password);
    await saveAccount(engine.db, { ...account, passwordHash: await hashPassword(body.newPassword) });
    if (body.signOutOthers) await signOutOthers(caller, caller.accountId);
    return DONE;
  });

  app.post('/auth/check-password', { schema: schemas.check }, async (request) => {
    await confirmUser(services, request);
    return DONE;
  });

  app.post('/auth/pin', { schema: schemas.pin }, async (request) => {
    await resetPin(services, request);
    return DONE;
  });

  app.post('/auth/logout', { schema: schemas.logout }, async ({ caller }) => {
    await engine.transaction((trx) => retireTablet(engine, trx, caller, { id: caller.tabletId }));
    return DONE;
  });

  app.get('/tablets', { schema: schemas.tablets }, ({ caller }) => listTablets(engine.db, caller));

  app.post('/tablets/describe', { schema: schemas.describe }, async ({ caller, body }) => {
    await describeTablet(engine, caller, body);
    return DONE;
  });

  app.post('/tablets/name', { schema: schemas.name }, async ({ caller, body }) => {
    requireOwner(caller);
    await nameTablet(engine.db, caller, body.tabletId, body.name);
    return DONE;
  });

  app.post('/tablets/sign-out', { schema: schemas.signOut }, async (request) => {
    const {
      caller,
      body: { tabletId, password, lost },
    } = request;
    requireOwner(caller);
    await confirmPassword(services, request, password);
    const count = await engine.transaction((trx) =>
      signOutTablets(services, trx, caller, { id: tabletId }, { lost }),
    );
    if (count === 0) throw noSuchTablet();
    return DONE;
  });
};
