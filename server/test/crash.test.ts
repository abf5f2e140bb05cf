import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { idsOf, newBusiness } from './support/client';
import { serveInChild } from './support/process';
import { newEnvironment } from './support/storage';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const BATCH_SIZES = [1, 1, 5, 20, 50, 200];

test(
  `${ROUNDS} rounds of kill -9 under load lose no acknowledged change`,
  { timeout: ROUNDS * 60_000 },
  async () => {
    const environment = await newEnvironment();
    let server = await serveInChild(environment);
    const { owner, make, addAccount } = await newBusiness(server.url);
    const reader = await addAccount('owner');
    let { cursor } = await reader.pull();
    const acknowledged = [];
    const stored = [];

    for (let round = 0; round < ROUNDS; round++) {
      const progress = new EventEmitter();
      const tablet = owner.at(server.url);
      const pushers = BATCH_SIZES.map(async (size) => {
        for (let pushes = 0; pushes < 1000; pushes++) {
          const batch = Array.from({ length: size }, () => make('sale'));
          const answer = await tablet.push(batch).catch(() => null);
          if (!answer) return batch;
          acknowledged.push(...answer.accepted);
          progress.emit('acknowledged');
        }
      });
      await once(progress, 'acknowledged');
      await setTimeout((round * 137) % 400);
      await server.stop('SIGKILL');
      const unanswered = await Promise.all(pushers);

      server = await serveInChild(environment);
      const readOn = async () => {
        const page = await reader.at(server.url).pull(cursor);
        cursor = page.cursor;
        stored.push(...idsOf(page.changes));
        return new Set(stored);
      };
      const survived = await readOn();
      expect(acknowledged.filter((id) => !survived.has(id))).toEqual([]);
      for (const batch of unanswered) {
        expect([0, batch.length]).toContain(batch.filter(({ id }) => survived.has(id)).length);
        await owner.at(server.url).save(...batch);
        acknowledged.push(...idsOf(batch));
      }
      await readOn();
    }
    expect(stored.sort()).toEqual(acknowledged.sort());
    await server.stop('SIGTERM');
    if (process.env.KILL_ROUNDS) console.log(`${acknowledged.length} changes acknowledged, each stored once`);
  },
);
