import { copyFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readConfig } from '@point-sale/server/config';
import { databaseFile } from '@point-sale/server/database/open';
import { backUp } from '@point-sale/server/operating/backup';
import { prepareRefill } from '@point-sale/server/operating/refill';
import { restore } from '@point-sale/server/operating/restore';
import { startServer } from '@point-sale/server/start';
import { forward, type Call } from '../harness/network';
import { powerSupply } from './power';

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;

/** The real server, on a machine that loses power, fills up and loses its data. */
export async function startSimulatedServer(dir: string, now: () => number, onPowerCut: () => void) {
  const dataDir = join(dir, 'server');
  const settings = { PORT: '0', DATA_DIR: dataDir, BACKUPS_KEPT: '0', LOG_LEVEL: 'silent' };
  const config = { ...readConfig(settings), webDir: null, now };
  const power = powerSupply(dataDir);
  const backups: string[] = [];
  let running = await startServer(config);

  async function restart(meanwhile?: () => Promise<unknown>) {
    await running.close();
    power.restore();
    await meanwhile?.();
    running = await startServer(config);
  }

  const wipe = () => rm(dataDir, { recursive: true }).then(() => mkdir(dataDir));

  return {
    power,
    backups,
    async receive(call: Call) {
      const answer = await forward(call, running.url);
      if (power.isOut()) {
        onPowerCut();
        await restart();
        return null;
      }
      if (answer && answer.status >= 500 && answer.status !== 507)
        throw new Error(`${call.url} was answered with ${answer.status}.`);
      return answer;
    },
    async backUp() {
      const file = join(dir, `backup-${backups.length}.db`);
      power.restore();
      await backUp(config, file);
      backups.push(file);
    },
    restore: (file: string) => restart(() => restore(config, file)),
    putBack: (file: string) => restart(() => wipe().then(() => copyFile(file, databaseFile(dataDir)))),
    empty: () => restart(wipe),
    prepareRefill: () => prepareRefill(config),
    close: () => running.close(),
  };
}
