import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { seededRandom } from './random';

/** The server's random ids break ties, so the seed chooses them until the function that this returns is called. */
export function makeReplayable(seed: number) {
  const random = seededRandom(`${seed}:server`);
  const { randomUUID, randomInt } = crypto;
  Object.assign(crypto, {
    randomUUID: () => random.bytes(16).toString('hex'),
    randomInt: (least: number, limit: number) => least + random.below(limit - least),
  });
  syncBuiltinESMExports();

  return () => {
    Object.assign(crypto, { randomUUID, randomInt });
    syncBuiltinESMExports();
  };
}
