import { healthAnswer, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { sql } from 'kysely';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireTablet } from '../accounts/authenticate';
import { accountRoutes } from '../accounts/routes';
import { signInRoutes } from '../accounts/sign-in-routes';
import { backupRoutes } from '../operating/routes';
import { photoRoutes } from '../photos/routes';
import { syncRoutes } from '../sync/routes';
import { serverFaults } from './errors';
import type { Services } from './services';

const health = {
  summary: 'Check that the server and its database answer, and that its disk has room',
  security: [],
  response: { 200: healthAnswer },
};

export const apiRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  app.addHook('onError', async (_request, _reply, error) => services.disk.noteFailure(error));
  app.get('/health', { schema: health }, async () => {
    await sql`select 1`.execute(services.engine.db);
    if (await services.disk.isFull()) throw serverFaults.serverFull();
    return { status: 'ok' as const, protocol: PROTOCOL_VERSION };
  });
  await app.register(signInRoutes, services);
  await app.register(async (signedIn) => {
    requireTablet(signedIn, services);
    for (const routes of [accountRoutes, syncRoutes, photoRoutes, backupRoutes])
      await signedIn.register(routes, services);
  });
};
