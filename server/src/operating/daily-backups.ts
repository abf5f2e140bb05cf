import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE, utcDay } from '@point-sale/core/time/days';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../config';
import { hasAnyBusiness } from '../database/businesses';
import type { Engine } from '../database/engine';
import { backUp } from './backup';
import { bytesShortOfBackup, sizeOf } from './backup-room';
import { DRAFT } from './files';

const DAILY = /^daily-\d{4}-\d\d-\d\d\.db$/;

export const backupDir = (dataDir: string) => join(dataDir, 'backups');

const namesIn = async (dir: string) => (existsSync(dir) ? await readdir(dir) : []).sort();

/** The oldest daily backups that must go to make room for one more, never the newest. Null if that is not enough. */
async function backupsInTheWay(dataDir: string): Promise<string[] | null> {
  const dir = backupDir(dataDir);
  const older = (await namesIn(dir)).filter((name) => DAILY.test(name)).slice(0, -1);
  const files: string[] = [];
  let short = await bytesShortOfBackup(dataDir);
  for (const name of older) {
    if (short <= 0) break;
    files.push(join(dir, name));
    short -= sizeOf(join(dir, name));
  }
  return short > 0 ? null : files;
}

export const lacksRoomForBackup = async ({ databaseUrl, dataDir }: Config) =>
  !databaseUrl && (await backupsInTheWay(dataDir)) === null;

/** Makes today's backup if there is none yet, or `again`, and returns its path. Given room, older ones go only after that. */
export async function backUpDaily(config: Config, again = false): Promise<string | null> {
  const dir = backupDir(config.dataDir);
  const today = `daily-${utcDay(config.now())}.db`;
  const names = await namesIn(dir);
  if (!again && names.includes(today)) return null;

  const abandoned = names.filter((name) => name.startsWith('daily-') && name.includes(DRAFT));
  for (const name of abandoned) await rm(join(dir, name));
  for (const file of (await backupsInTheWay(config.dataDir)) ?? []) await rm(file);
  await backUp(config, join(dir, today + DRAFT));
  await rename(join(dir, today + DRAFT), join(dir, today));

  const expired = names
    .filter((name) => DAILY.test(name) && name !== today)
    .reverse()
    .slice(config.backupsKept - 1);
  for (const name of expired) await rm(join(dir, name), { force: true });
  return join(dir, today);
}

/** Looks at the start and then hourly. Returns a function that stops, once a backup under way has finished. */
export function scheduleDailyBackups(
  { db }: Engine,
  config: Config,
  log: FastifyBaseLogger,
  first: { again: boolean },
) {
  if (config.databaseUrl || config.backupsKept === 0) return async () => {};
  async function look(again = false) {
    try {
      // Backups of an empty database would in time push out those of the one that was lost.
      if (!(await hasAnyBusiness(db))) return;
      const file = await backUpDaily(config, again);
      if (file) log.info({ file }, 'daily backup written');
    } catch (err) {
      log.error({ err }, 'daily backup failed');
    }
  }
  let looking = look(first.again);
  const timer = setInterval(() => (looking = looking.then(() => look())), 60 * MINUTE);
  return () => {
    clearInterval(timer);
    return looking;
  };
}
