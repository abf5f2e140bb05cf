import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { MINUTE } from '@point-sale/core/time/days';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError, signedOut } from '../http/errors';
import type { Services } from '../http/services';
import { findCaller, type Caller } from './tablets';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

export const signAccessToken = (app: FastifyInstance, { now }: Services, tabletId: string) =>
  app.jwt.sign({ sub: tabletId }, { expiresIn: ACCESS_TOKEN_LIFE / 1000, clockTimestamp: now() });

/** The token only names the tablet. Role and stores are read again on every call. */
export async function authenticate(request: FastifyRequest, { db, now }: Services): Promise<Caller> {
  if (Number(request.headers[PROTOCOL_HEADER] ?? PROTOCOL_VERSION) < PROTOCOL_VERSION) {
    throw new HttpError(426, 'Update the app on this tablet to sync again.');
  }
  const token = await request.jwtVerify<{ sub: string }>({ clockTimestamp: now() }).catch(() => null);
  const caller = token && (await findCaller(db, token.sub));
  if (!caller) throw signedOut();
  return caller;
}
