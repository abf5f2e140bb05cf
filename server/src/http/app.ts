import jwt from '@fastify/jwt';
import { LIMITS } from '@point-sale/core/limits';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountRoutes } from '../accounts/routes';
import type { Config } from '../config';
import { serverSetting } from '../database/open';
import type { Database } from '../database/tables';
import { createEventHub } from '../sync/events';
import { syncRoutes } from '../sync/routes';
import { answerError } from './errors';
import type { Services } from './services';
import { serveWebApp } from './web-app';

export async function buildApp(db: Database, config: Config) {
  const app = Fastify({ bodyLimit: LIMITS.bodyBytes, logger: { level: 'warn' }, forceCloseConnections: true })
    .withTypeProvider<ZodTypeProvider>()
    .setValidatorCompiler(validatorCompiler)
    .setErrorHandler(answerError);
  await app.register(jwt, { secret: await serverSetting(db, 'signingKey', 32) });

  const services: Services = {
    db,
    now: config.now,
    events: createEventHub(),
    logEpoch: await serverSetting(db, 'logEpoch', 6),
  };
  app.get('/health', () => ({ status: 'ok' }));
  await app.register(accountRoutes, services);
  await app.register(syncRoutes, services);
  await serveWebApp(app, config.webDir);
  return app;
}
