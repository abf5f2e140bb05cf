import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { seededRandom } from './random';

/** To the sync's pacer: longer than a pause between scans, and short enough that the till stays in use. */
const STEP_LENGTH = 100;

/**
 * Takes over, until `release`, what would make two runs of one seed differ: the server's random ids,
 * which break ties, and the stopwatch by which a sync sizes its transactions.
 */
export function makeReplayable(seed: number) {
  const random = seededRandom(`${seed}:server`);
  const { randomUUID, randomInt } = crypto;
  let elapsed = 0;

  Object.assign(crypto, {
    randomUUID: () => random.bytes(16).toString('hex'),
    randomInt: (least: number, limit: number) => least + random.below(limit - least),
  });
  syncBuiltinESMExports();
  performance.now = () => elapsed;

  return {
    endStep: () => void (elapsed += STEP_LENGTH),
    release() {
      Object.assign(crypto, { randomUUID, randomInt });
      syncBuiltinESMExports();
      Reflect.deleteProperty(performance, 'now');
    },
  };
}
