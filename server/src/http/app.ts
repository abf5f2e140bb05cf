import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import compress from '@fastify/compress';
import jwt from '@fastify/jwt';
import { LIMITS } from '@point-sale/core/limits';
import { MINUTE } from '@point-sale/core/time/days';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { readSigningKey } from '../accounts/authenticate';
import { createPasswordGuard } from '../accounts/passwords';
import type { Config } from '../config';
import type { Engine } from '../database/engine';
import { watchDisk } from '../operating/disk';
import { explainFailure } from '../setup-error';
import { apiRoutes } from './api';
import { answerError, describeInvalid } from './errors';
import { logCalls, loggerOptions } from './logging';
import { secureHeaders, serveWebApp } from './web-app';

const readCertificate = ({ certFile, keyFile }: NonNullable<Config['tls']>) =>
  explainFailure('Cannot use TLS_CERT and TLS_KEY', () => {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  });

export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    https: config.tls && (await readCertificate(config.tls)),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: LIMITS.smallBodyBytes,
    requestTimeout: 2 * MINUTE,
    logger: loggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    schemaErrorFormatter: describeInvalid,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answer schemas type the handlers and describe the API. Checking each answer again would only slow sync.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  logCalls(app);
  return app;
}

export async function addRoutes(app: FastifyInstance, engine: Engine, config: Config): Promise<void> {
  await secureHeaders(app, config);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 2 },
    threshold: 16 * 2 ** 10,
    globalDecompression: false,
  });
  await app.register(jwt, { secret: await readSigningKey(engine.db) });
  await app.register(apiRoutes, {
    engine,
    config,
    disk: watchDisk(config),
    checkPassword: createPasswordGuard(config.now),
  });
  await serveWebApp(app, config);
}
