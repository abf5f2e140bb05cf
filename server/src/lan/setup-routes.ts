import type { AddressInfo } from 'node:net';
import type { SetupDetails } from '@point-sale/core/access/setup';
import type { FastifyInstance, FastifyPluginAsync, FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors';
import { pagePolicy } from '../http/web-app';
import { beyondLoopback, isPrivate, listeningAddresses, originAt } from './addresses';
import type { OwnHttps } from './own-https';

/** Where other devices reach the main port now. */
export const networkUrls = (app: FastifyInstance) =>
  beyondLoopback(listeningAddresses((app.server.address() as AddressInfo).address)).map((address) =>
    originAt(app.listeningOrigin, address),
  );

/** A tablet's neighbour can reach the address that the tablet did. The internet is not told of private addresses. */
function networkUrlFor({ server, socket, ip }: FastifyRequest) {
  const urls = isPrivate(ip) ? networkUrls(server) : [];
  return urls.find((url) => new URL(url).hostname === socket.localAddress) ?? urls[0] ?? null;
}

interface Options {
  /** It starts after the routes are fixed, if at all. */
  ownHttps: () => OwnHttps | undefined;
}

/** What a device needs before it trusts the server or has an account. */
export const setupRoutes: FastifyPluginAsync<Options> = async (app, { ownHttps }) => {
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  // The page tries the till's HTTPS addresses, which are other origins, to see whether the device trusts them.
  const mayProbe = { helmet: { contentSecurityPolicy: pagePolicy({ connectSrc: ["'self'", 'https:'] }) } };
  const mayBeProbed = { helmet: { crossOriginResourcePolicy: { policy: 'cross-origin' as const } } };
  if (app.hasReplyDecorator('sendFile')) {
    for (const path of ['/setup', '/setup/'])
      app.get(path, mayProbe, (_request, reply) => reply.sendFile('setup/page.html'));
  }
  app.get('/setup/probe', mayBeProbed, (_request, reply) => reply.code(204).send());

  app.get('/setup/authority.crt', (_request, reply) => {
    const https = ownHttps();
    if (!https) throw new HttpError(404, 'This server has no HTTPS of its own. Start it with --lan.');
    return reply.type('application/x-x509-ca-cert').send(https.authority);
  });

  app.get('/setup/details', async (request): Promise<SetupDetails> => {
    const https = ownHttps();
    return {
      networkUrl: networkUrlFor(request),
      https: https ? { tillUrl: https.tillUrl, fingerprint: https.fingerprint } : null,
      overOwnHttps: request.socket.localPort === (https?.server.address() as AddressInfo | null)?.port,
    };
  });
};
