import { fileURLToPath } from 'node:url';
import { z } from 'zod';

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  /** The built web app; null serves the API alone. */
  webDir: string | null;
  now: () => number;
}

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
});

export function readConfig(env: Record<string, string | undefined>): Config {
  const { PORT, HOST, DATA_DIR } = environment.parse(env);
  const webDir = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
  return { port: PORT, host: HOST, dataDir: DATA_DIR, webDir, now: Date.now };
}
