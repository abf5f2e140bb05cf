import rateLimit from '@fastify/rate-limit';
import {
  loginRequest,
  refreshRequest,
  registerRequest,
  signInAnswer,
  tokens,
} from '@point-sale/core/access/api';
import { refillRequest } from '@point-sale/core/sync/refill';
import { MINUTE } from '@point-sale/core/time/days';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../http/services';
import { refillBusiness } from '../sync/refill';
import { signAccessToken } from './authenticate';
import { logIn } from './login';
import { tooManyAttempts } from './passwords';
import { rotateRefreshToken } from './refresh-tokens';
import { registerBusiness } from './register';

const LOOPBACK = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const schemas = {
  register: {
    summary: 'Create a business, and sign this tablet in as its owner',
    security: [],
    body: registerRequest,
    response: { 200: signInAnswer },
  },
  login: { summary: 'Sign a tablet in', security: [], body: loginRequest, response: { 200: signInAnswer } },
  refill: {
    summary: 'Bring a business back to a server that has lost it, with the code from `point-sale refill`',
    security: [],
    body: refillRequest,
    response: { 200: signInAnswer },
  },
  refresh: { summary: 'Get new tokens', security: [], body: refreshRequest, response: { 200: tokens } },
};

export const signInRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { engine, config } = services;
  const withAccessToken = <T extends { tabletId: string }>(answer: T) => ({
    ...answer,
    accessToken: signAccessToken(app, config.now(), answer.tabletId),
  });

  await app.register(rateLimit, {
    global: false,
    max: config.signInsPerMinute,
    timeWindow: MINUTE,
    allowList: LOOPBACK,
    errorResponseBuilder: (_request, { ttl }) => tooManyAttempts(ttl),
  });
  const onRequest = app.rateLimit();

  app.post('/auth/register', { schema: schemas.register, onRequest }, async ({ body }) =>
    withAccessToken(await registerBusiness(services, body)),
  );
  app.post('/auth/login', { schema: schemas.login, onRequest }, async ({ body, ip }) =>
    withAccessToken(await logIn(services, body, ip)),
  );
  app.post('/auth/refill', { schema: schemas.refill, onRequest }, async ({ body }) =>
    withAccessToken(await refillBusiness(services, body)),
  );
  app.post('/auth/refresh', { schema: schemas.refresh }, async ({ body }) =>
    withAccessToken(await rotateRefreshToken(engine.db, body.refreshToken)),
  );
};
