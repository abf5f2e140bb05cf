import { createHash } from 'node:crypto';
import { LIMITS } from '@point-sale/core/limits';
import { photoAddress } from '@point-sale/core/sync/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { inScope } from '../database/engine';
import { answersDone, DONE } from '../http/done';
import { HttpError } from '../http/errors';
import type { Services } from '../http/services';

const JPEG = 'image/jpeg';

const schemas = {
  put: { summary: 'Store a photo under the SHA-256 of its bytes', params: photoAddress, ...answersDone },
  get: { summary: 'Fetch a photo', params: photoAddress },
};

export const photoRoutes: FastifyPluginAsyncZod<Services> = async (app, { engine }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(JPEG, { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  app.put('/photos/:sha256', { schema: schemas.put, bodyLimit: LIMITS.photoBytes }, async (request) => {
    const { caller, params, body: bytes } = request;
    if (!Buffer.isBuffer(bytes) || bytes.length === 0)
      throw new HttpError(400, 'Send the photo as the body.');
    const hash = createHash('sha256').update(bytes).digest('hex');
    if (hash !== params.sha256) throw new HttpError(400, 'The photo does not match its SHA-256.');
    await inScope(engine, caller, (trx) =>
      trx
        .insertInto('photos')
        .values({ businessId: caller.businessId, hash, bytes })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
    return DONE;
  });

  app.get('/photos/:sha256', { schema: schemas.get }, async ({ caller, params }, reply) => {
    const photo = await inScope(engine, caller, (trx) =>
      trx
        .selectFrom('visiblePhotos')
        .select('bytes')
        .where('businessId', '=', caller.businessId)
        .where('hash', '=', params.sha256)
        .executeTakeFirst(),
    );
    if (!photo) throw new HttpError(404, 'The server does not have this photo yet.');
    return reply.type(JPEG).send(photo.bytes);
  });
};
