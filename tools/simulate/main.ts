import { parseArgs } from 'node:util';
import { z } from 'zod';
import { simulate } from './simulate';

const USAGE = 'Usage: npm run -s simulate -- [--seeds N] [--from SEED]';
const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);

function readOptions() {
  try {
    const options = {
      seeds: { type: 'string', default: '10' },
      from: { type: 'string', default: '1' },
    } as const;
    return z
      .object({ seeds: wholeNumber.pipe(z.number().min(1)), from: wholeNumber })
      .parse(parseArgs({ options }).values);
  } catch {
    console.error(USAGE);
    return process.exit(2);
  }
}

const { seeds, from } = readOptions();
const events = new Map<string, number>();
let failed = 0;

for (let seed = from; seed < from + seeds; seed++) {
  await simulate(seed, (event) => events.set(event, (events.get(event) ?? 0) + 1)).catch((error: unknown) => {
    failed++;
    console.log(`Seed ${seed}:`, error instanceof Error ? error.stack : error);
  });
}
console.log(
  [...events]
    .map(([event, count]) => `${event}: ${count}`)
    .sort()
    .join(', '),
);
console.log(`${seeds - failed} passed, ${failed} failed`);
process.exitCode = Number(failed > 0);
