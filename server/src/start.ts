import type { FastifyInstance } from 'fastify';
import { leapOverLetters } from './accounts/letters';
import type { Config } from './config';
import { openDatabase } from './database/open';
import { addRoutes, createApp } from './http/app';
import { findIdentity } from './lan/identity';
import { serveOwnHttps, type OwnHttps } from './lan/own-https';
import { networkUrls, setupRoutes } from './lan/setup-routes';
import { scheduleDailyBackups } from './operating/daily-backups';
import { explainFailure, explainListening } from './setup-error';

export interface RunningServer {
  url: string;
  /** The same port as other devices reach it, the likeliest first. */
  networkUrls: string[];
  https?: Pick<OwnHttps, 'tillUrl' | 'fingerprint'>;
  /** Why there is no `https`, where there should have been. */
  httpsProblem?: string;
  close: () => Promise<void>;
}

const SHUTDOWN_GRACE = 3000;

/** Calls under way get a moment to finish. A tablet repeats one that is cut off. */
async function stopListening(app: FastifyInstance, https?: OwnHttps) {
  const sweep = setInterval(
    () => [app.server, https?.server].forEach((each) => each?.closeIdleConnections()),
    20,
  );
  const deadline = setTimeout(
    () => [app.server, https].forEach((each) => each?.closeAllConnections()),
    SHUTDOWN_GRACE,
  );
  await Promise.all([app.close(), https?.close()]);
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(config: Config): Promise<RunningServer> {
  const { host, port } = config;
  const app = await createApp(config);
  const engine = await openDatabase(config);
  let own: Awaited<ReturnType<typeof serveOwnHttps>> = {};
  try {
    await explainFailure('Cannot write to the database', () => leapOverLetters(engine.db));
    const hadIdentity = !!(await findIdentity(engine.db));
    await addRoutes(app, engine, config);
    await app.register(setupRoutes, { ownHttps: () => own.https });
    const url = await explainListening('PORT', host, port, () => app.listen({ port, host }));
    own = await serveOwnHttps(app, engine.db, config);
    const addresses = { url, networkUrls: networkUrls(app), ...own };
    // Tablets are about to rely on a new name and authority, which today's backup would lack.
    const again = !hadIdentity && !!(await findIdentity(engine.db));
    const stopBackups = scheduleDailyBackups(engine, config, app.log, { again });
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= stopListening(app, own.https).then(stopBackups).then(engine.close));
    return { ...addresses, close };
  } catch (error) {
    await stopListening(app, own.https);
    await engine.close();
    throw error;
  }
}
