import type { ServerResponse } from 'node:http';
import { LIMITS } from '@point-sale/core/limits';
import {
  PROTOCOL_VERSION,
  pullAnswer,
  pullRequest,
  pushAnswer,
  pushRequest,
  type PullAnswer,
} from '@point-sale/core/sync/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { protocolOf } from '../accounts/authenticate';
import type { Caller } from '../accounts/caller';
import { leapOverLetters } from '../accounts/letters';
import { noteSync } from '../accounts/tablets';
import { HttpError } from '../http/errors';
import { queueCalls } from '../http/queue';
import type { Services } from '../http/services';
import { streamEvents } from './events';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { refuseDenseBodies } from './push-body';

const CALLS_AT_ONCE = 4;

const schemas = {
  push: {
    summary: 'Offer changes to the log',
    body: pushRequest,
    response: { 200: pushAnswer, 403: pushAnswer },
  },
  pull: { summary: 'Read the next page of the log', querystring: pullRequest, response: { 200: pullAnswer } },
  events: { summary: 'Hear when there is something to pull' },
};

export const syncRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { engine, config, disk } = services;
  refuseDenseBodies(app);

  /** The other tablets show how many failed changes this one holds, so they hear when that changes. */
  async function notePull(caller: Caller, failed: number) {
    await noteSync(engine.db, caller, failed, config.now());
    const news = { businessId: caller.businessId, topic: 'changes', byTabletId: caller.tabletId } as const;
    if (failed !== caller.failed) await engine.publish(engine.db, news);
  }

  app.post(
    '/sync/push',
    {
      schema: schemas.push,
      bodyLimit: LIMITS.bodyBytes,
      compress: false,
      onRequest: queueCalls(CALLS_AT_ONCE),
    },
    async ({ caller, body, log }, reply) => {
      const answer = await pushChanges(services, caller, body, log);
      if (answer.accepted.length > 0) disk.noteWrite();
      const refusedAll = answer.accepted.length === 0 && answer.rejected.length > 0;
      return reply.code(refusedAll ? 403 : 200).send(answer);
    },
  );

  app.get(
    '/sync/pull',
    { schema: schemas.pull, onRequest: queueCalls(CALLS_AT_ONCE) },
    async (request, reply) => {
      const { caller, query, log } = request;

      // A full disk must not keep tablets from reading.
      const carryOn = (err: unknown) => log.error({ err }, 'a sync could not be noted');
      await notePull(caller, query.failed).catch(carryOn);
      // An older tablet's pushes are taken, but it would drop the kinds and fields that it does not know.
      if (protocolOf(request) < PROTOCOL_VERSION)
        throw new HttpError(426, 'Update the app on this tablet to sync again.');

      const { hasLost, text } = await pullChanges(services, caller, query);
      if (hasLost) {
        log.warn(
          { req: request },
          'a tablet may hold records that this database has lost, and will send them',
        );
        await leapOverLetters(engine.db, caller.businessId).catch(carryOn);
      }
      // Fastify sends text as it is, so the page reaches the tablet as the answer that it spells.
      return reply.type('application/json').send(text as unknown as PullAnswer);
    },
  );

  const streams = new Set<ServerResponse>();
  app.addHook('preClose', async () => streams.forEach((stream) => stream.end()));
  app.get('/sync/events', { schema: schemas.events, exposeHeadRoute: false }, ({ caller }, reply) => {
    const stream = reply.hijack().raw;
    // The tablet may have left while it was being authenticated, and then `close` never comes.
    if (stream.destroyed) return;
    streams.add(stream.on('close', () => streams.delete(stream)));
    streamEvents(stream, engine, caller);
  });
};
