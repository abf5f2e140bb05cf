import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { openDatabase } from './database/open';
import { addRoutes, createApp } from './http/app';
import { scheduleDailyBackups } from './operating/daily-backups';
import { explainFailure, SetupError } from './setup-error';

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

const SHUTDOWN_GRACE = 3000;

const listen = (app: FastifyInstance, { port, host }: Config) =>
  explainFailure(`Cannot listen on HOST ${host}, PORT ${port}`, () =>
    app.listen({ port, host }).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new SetupError(`Port ${port} is in use. Stop the other program, or set PORT to a free port.`)
        : error;
    }),
  );

/** Calls under way get a moment to finish. A tablet repeats one that is cut off. */
async function stopListening(app: FastifyInstance) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(config: Config): Promise<RunningServer> {
  const app = await createApp(config);
  const engine = await openDatabase(config);
  try {
    await addRoutes(app, engine, config);
    const url = await listen(app, config);
    const stopBackups = scheduleDailyBackups(engine, config, app.log);
    let closing: Promise<void> | undefined;
    return { url, close: () => (closing ??= stopListening(app).then(stopBackups).then(engine.close)) };
  } catch (error) {
    await app.close();
    await engine.close();
    throw error;
  }
}
