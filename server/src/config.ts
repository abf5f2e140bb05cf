import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { isLoopback } from './lan/addresses';
import { SetupError } from './setup-error';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

export interface Config {
  port: number;
  host: string;
  /** For HTTPS under the server's own authority. Null takes the usual port, if `host` is beyond loopback. */
  httpsPort: number | 'off' | null;
  dataDir: string;
  /** PostgreSQL; null keeps everything in SQLite under `dataDir`. */
  databaseUrl: string | null;
  /** Paths of PEM files; null serves plain HTTP. */
  tls: { certFile: string; keyFile: string } | null;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Who may create a business. `first` closes once there is one. */
  signUp: 'open' | 'closed' | 'first';
  /** For each address other than loopback. */
  signInsPerMinute: number;
  /** 0 turns daily backups off. */
  backupsKept: number;
  logLevel: (typeof LOG_LEVELS)[number];
  /** The built web app; null serves the API alone. */
  webDir: string | null;
  now: () => number;
}

function wholeNumber(min: number, max: number) {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, rule).transform(Number).pipe(z.int(rule).min(min, rule).max(max, rule));
}

const ADDRESSES = 'must list IP addresses or CIDR ranges, separated by commas';
const address = z.union([z.ipv4(ADDRESSES), z.ipv6(), z.cidrv4(), z.cidrv6()], ADDRESSES);

const environment = z
  .object({
    PORT: wholeNumber(0, 65535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    HTTPS_PORT: z.union([z.literal('off'), wholeNumber(0, 65535)], 'must be a port number or off').optional(),
    DATA_DIR: z.string().default(join(homedir(), '.point-sale')),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(address))
      .default([]),
    SIGN_UP: z.enum(['open', 'closed'], 'must be open or closed').optional(),
    SIGN_INS_PER_MINUTE: wholeNumber(1, 1_000_000).default(60),
    BACKUPS_KEPT: wholeNumber(0, 10_000).default(14),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, {
    path: ['TLS_CERT'],
    message: 'and TLS_KEY must be set together',
  });

/** An empty setting counts as unset. `lan` widens a loopback HOST to every address. */
export function readConfig(env: Record<string, string | undefined>, { lan = false } = {}): Config {
  const { data, error } = environment.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error) {
    throw new SetupError(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: lan && (data.HOST === 'localhost' || isLoopback(data.HOST)) ? '0.0.0.0' : data.HOST,
    httpsPort: data.HTTPS_PORT ?? null,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL ?? null,
    tls: data.TLS_CERT && data.TLS_KEY ? { certFile: data.TLS_CERT, keyFile: data.TLS_KEY } : null,
    trustedProxies: data.TRUST_PROXY,
    signUp: data.SIGN_UP ?? 'first',
    signInsPerMinute: data.SIGN_INS_PER_MINUTE,
    backupsKept: data.BACKUPS_KEPT,
    logLevel: data.LOG_LEVEL,
    webDir: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
    now: Date.now,
  };
}
