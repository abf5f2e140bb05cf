import type { Config } from './config';
import { openDatabase } from './database/open';
import { buildApp } from './http/app';

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const db = await openDatabase(config);
  const app = await buildApp(db, config);
  app.addHook('onClose', () => db.destroy());
  const url = await app.listen({ port: config.port, host: config.host });
  return { url, close: () => app.close() };
}
