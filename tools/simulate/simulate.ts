import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkCachesEqualRebuild, checkNothingLost, checkTabletsAgree, readServerLog } from './checks';
import { checkTimes } from './clocks';
import { checkReturnsAddUp } from './filing';
import { planLosses } from './losses';
import { checkAgainstModel } from './model/compare';
import { seededRandom } from './random';
import { makeReplayable } from './replay';
import { dealWithAllFailures, syncEverything } from './resolve';
import { startSimulatedServer } from './server';
import { openSimulatedShop } from './shop';
import { takeStep } from './steps';
import { Tablet } from './tablet';
import type { World } from './world';

const STEPS = 400;

async function run(world: World, tablets: Tablet[]) {
  const shop = await openSimulatedShop(tablets, world.random);
  const losses = planLosses(shop, world, STEPS);

  for (const { link } of tablets) link.setState('faulty');
  for (let step = 0; step < STEPS; step++) {
    for (const loss of losses) if (loss.step === step) await loss.happen();
    await takeStep(shop, world);
  }
  for (const tablet of tablets) await tablet.calmly(() => checkCachesEqualRebuild(tablet));
  for (const { link } of tablets) link.setState('reliable');

  await syncEverything(shop);
  await checkNothingLost(shop);
  await dealWithAllFailures(shop, world);
  await checkNothingLost(shop, { settled: true });
  await checkTabletsAgree(shop);
  await checkReturnsAddUp(shop);
  const acts = shop.journal.actsIn(await readServerLog(shop));
  checkTimes(acts);
  await checkAgainstModel(shop, acts);
}

/** Runs one shop through one seed's faults, and throws if a promise was broken. `note` hears what happened. */
export async function simulate(seed: number, note: World['note'] = () => {}): Promise<void> {
  const dir = mkdtempSync(join(tmpdir(), 'point-sale-simulation-'));
  const clock = { now: Date.parse('2027-03-01T10:00:00Z') };
  const server = await startSimulatedServer(
    dir,
    () => clock.now,
    () => note('server power cut'),
  );
  const release = makeReplayable(seed);
  const world = { seed, dir, clock, server, note, random: seededRandom(String(seed)) };
  const tablets = [1, 2, 3, 4, 5].map((number) => new Tablet(`tablet-${number}`, world));
  try {
    await run(world, tablets);
  } finally {
    release();
    for (const tablet of tablets) await tablet.close();
    await server.close();
    server.power.restore();
    rmSync(dir, { recursive: true });
  }
}
