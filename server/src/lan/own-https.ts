import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { isDeepStrictEqual } from 'node:util';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import type { Database } from '../database/tables';
import { explainListening, SetupError } from '../setup-error';
import { beyondLoopback, isLoopback, isPrivate, listeningAddresses } from './addresses';
import { createAnnouncer } from './announcer';
import type { Identity } from './certificates';
import { readIdentity } from './identity';

const USUAL_PORT = 8443;
const RENEW_AFTER = 30 * DAY_LENGTH;
const LOOK_EVERY = 5000;

/** HTTPS under the server's own certificate authority, beside its main port. */
export interface OwnHttps {
  /** The till's address, by the server's `.local` name. */
  tillUrl: string;
  /** The authority's certificate in PEM, and its SHA-256. */
  authority: string;
  fingerprint: string;
  server: Server;
  /** Resolves once the server's last connection has ended. */
  close: () => Promise<void>;
  /** Unlike the server's own method, this also ends those that never finished their handshake. */
  closeAllConnections: () => void;
}

/** Returns what gives `server` a new certificate when the addresses change, or the last one has aged or was refused. */
function certificateKeeper(server: Server, identity: Identity, now: Config['now']) {
  let issued = { addresses: [] as string[], at: -Infinity };
  // A browser remembers that it refused a certificate, even once it trusts the authority. A new one is judged anew.
  server.on('tlsClientError', () => (issued.at = -Infinity));
  return async (addresses: string[]) => {
    const at = now();
    // A clock that was put back counts too: the certificate would not be valid yet.
    if (Math.abs(at - issued.at) < RENEW_AFTER && isDeepStrictEqual(addresses, issued.addresses)) return;
    const { issueCertificate } = await import('./certificates');
    server.setSecureContext(await issueCertificate(identity, addresses, at));
    issued = { addresses, at };
  };
}

async function serve(app: FastifyInstance, identity: Identity, wanted: AddressInfo, now: Config['now']) {
  const { requestTimeout, keepAliveTimeout } = app.server;
  const server = createServer({ requestTimeout, keepAliveTimeout }, app.routing);
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  const privateAddresses = () => listeningAddresses(wanted.address).filter(isPrivate);
  const certify = certificateKeeper(server, identity, now);
  await certify(privateAddresses());
  await explainListening('HTTPS_PORT', wanted.address, wanted.port, () =>
    once(server.listen(wanted.port, wanted.address), 'listening'),
  );

  const { port } = server.address() as AddressInfo;
  const announcer = createAnnouncer(identity.name, port, app.log);
  async function look() {
    try {
      const addresses = privateAddresses();
      await certify(addresses);
      await announcer.announceAt(beyondLoopback(addresses));
    } catch (err) {
      app.log.error({ err }, 'the certificate or the announced name could not be renewed');
    }
  }
  let looking = look();
  const timer = setInterval(() => (looking = looking.then(look)), LOOK_EVERY);

  return {
    tillUrl: new URL(`https://${identity.name}:${port}`).origin,
    authority: identity.root,
    fingerprint: new X509Certificate(identity.root).fingerprint256,
    server,
    async close() {
      clearInterval(timer);
      await Promise.all([once(server.close(), 'close'), looking.then(announcer.stop)]);
    },
    closeAllConnections: () => sockets.forEach((socket) => socket.destroy()),
  };
}

/** Call once `app` listens. A port that nobody asked for may be another instance's, so being refused it stops nothing. */
export async function serveOwnHttps(
  app: FastifyInstance,
  db: Database,
  { httpsPort, now }: Config,
): Promise<{ https?: OwnHttps; httpsProblem?: string }> {
  const main = app.server.address() as AddressInfo;
  if (httpsPort === 'off' || (httpsPort === null && isLoopback(main.address))) return {};
  const identity = await readIdentity(db);
  try {
    return { https: await serve(app, identity, { ...main, port: httpsPort ?? USUAL_PORT }, now) };
  } catch (error) {
    if (httpsPort === null && error instanceof SetupError) return { httpsProblem: error.message };
    throw error;
  }
}
