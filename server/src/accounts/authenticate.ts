import { randomBytes } from 'node:crypto';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { MINUTE } from '@point-sale/core/time/days';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { offerSetting } from '../database/settings';
import type { Database } from '../database/tables';
import { HttpError, signedOut } from '../http/errors';
import type { Services } from '../http/services';
import { findCaller, type Caller } from './caller';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireTablet`. */
    caller: Caller;
  }
}

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

/** Generated on first start and then kept. */
export const readSigningKey = (db: Database) =>
  offerSetting(db, 'signingKey', randomBytes(32).toString('hex'));

export const signAccessToken = (app: FastifyInstance, now: number, tabletId: string) =>
  app.jwt.sign({ sub: tabletId }, { expiresIn: ACCESS_TOKEN_LIFE / 1000, clockTimestamp: now });

export const protocolOf = ({ headers }: FastifyRequest) =>
  Number(headers[PROTOCOL_HEADER] ?? PROTOCOL_VERSION);

/** Runs before the body is read. The token only names the tablet: role and stores are read on every call. */
export function requireTablet(app: FastifyInstance, { engine, config }: Services) {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    if (protocolOf(request) > PROTOCOL_VERSION) throw new HttpError(426, 'Update the server to sync again.');
    const token = await request
      .jwtVerify<{ sub: string }>({ clockTimestamp: config.now() })
      .catch(() => null);
    const caller = token && (await findCaller(engine.db, token.sub));
    if (!caller) throw signedOut();
    request.caller = caller;
  });
}
