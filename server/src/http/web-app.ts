import { existsSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** A page may reach this server and nothing else, but for `exceptions`. */
export const pagePolicy = (exceptions: Record<string, string[]> = {}) => ({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'", 'blob:', 'data:'],
    // SQLite and the barcode reader are WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
    ...exceptions,
  },
});

export const secureHeaders = (app: FastifyInstance, { tls }: Config) =>
  app.register(helmet, {
    // Never for the server's own authority alone: it would shut the plain-HTTP setup page on the same name.
    strictTransportSecurity: tls !== null && { includeSubDomains: false },
    contentSecurityPolicy: pagePolicy(),
  });

export async function serveWebApp(app: FastifyInstance, { webDir }: Config) {
  const root = webDir && existsSync(webDir) ? resolve(webDir) : null;
  if (root) {
    await app.register(staticFiles, {
      root,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  } else if (webDir) {
    app.log.warn({ webDir }, 'the web app is not built, so only the API is served');
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return root && wantsPage ? reply.sendFile('index.html') : reply.code(404).send({ message: 'Not found.' });
  });
}
