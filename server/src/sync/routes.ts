import { pullRequest, pushRequest } from '@point-sale/core/sync/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { authenticate } from '../accounts/authenticate';
import type { Services } from '../http/services';
import { streamEvents } from './events';
import { pullChanges } from './pull';
import { pushChanges } from './push';

export const syncRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  app.post('/sync/push', { schema: { body: pushRequest } }, async (request, reply) => {
    const answer = await pushChanges(services, await authenticate(request, services), request.body.changes);
    const refusedAll = answer.accepted.length === 0 && answer.rejected.length > 0;
    return reply.code(refusedAll ? 403 : 200).send(answer);
  });

  app.get('/sync/pull', { schema: { querystring: pullRequest } }, async (request, reply) => {
    const { since, limit } = request.query;
    const page = await pullChanges(services, await authenticate(request, services), since, limit);
    return reply.type('application/json').header('cache-control', 'no-store').send(page);
  });

  app.get('/sync/events', async (request, reply) => {
    const caller = await authenticate(request, services);
    streamEvents(reply.hijack().raw, services.events, caller);
  });
};
