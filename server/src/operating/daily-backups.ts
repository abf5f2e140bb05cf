import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE, utcDay } from '@point-sale/core/time/days';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../config';
import type { Engine } from '../database/engine';
import { backUp } from './backup';
import { DRAFT } from './files';

const DAILY = /^daily-\d{4}-\d\d-\d\d\.db$/;

export const backupDir = (dataDir: string) => join(dataDir, 'backups');

/** Makes today's backup if there is none yet, and then returns its path. Older ones go only after that. */
export async function backUpDaily(config: Config): Promise<string | null> {
  const dir = backupDir(config.dataDir);
  const today = `daily-${utcDay(config.now())}.db`;
  if (existsSync(join(dir, today))) return null;
  await backUp(config, join(dir, today));

  const others = (await readdir(dir))
    .filter((name) => name !== today)
    .sort()
    .reverse();
  const expired = others.filter((name) => DAILY.test(name)).slice(config.backupsKept - 1);
  const abandoned = others.filter((name) => name.startsWith('daily-') && name.includes(DRAFT));
  for (const name of [...expired, ...abandoned]) await rm(join(dir, name));
  return join(dir, today);
}

/** Looks at the start and then hourly. Returns a function that stops, once a backup under way has finished. */
export function scheduleDailyBackups({ db }: Engine, config: Config, log: FastifyBaseLogger) {
  if (config.databaseUrl || config.backupsKept === 0) return async () => {};
  async function look() {
    try {
      // Backups of an empty database would in time push out those of the one that was lost.
      if (!(await db.selectFrom('businesses').select('id').limit(1).executeTakeFirst())) return;
      const file = await backUpDaily(config);
      if (file) log.info({ file }, 'daily backup written');
    } catch (err) {
      log.error({ err }, 'daily backup failed');
    }
  }
  let looking = look();
  const timer = setInterval(() => (looking = looking.then(look)), 60 * MINUTE);
  return () => {
    clearInterval(timer);
    return looking;
  };
}
