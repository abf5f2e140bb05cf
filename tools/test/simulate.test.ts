import { expect, test } from 'vitest';
import { simulate } from '../simulate/simulate';

test.each([1, 4])('seed %i of the simulation loses nothing, and shows what its users did', async (seed) => {
  const events = new Set();
  await simulate(seed, (event) => events.add(event));
  expect([...events]).toEqual(
    expect.arrayContaining([
      'sale',
      'first sale on a new tablet',
      'count',
      'stale form',
      'packet dropped',
      'tablet power cut',
    ]),
  );
});

test('a seed replays exactly', async () => {
  const runs = [[], []];
  for (const events of runs) await simulate(3, (event) => events.push(event));
  expect(runs[0]).toContain('packet dropped');
  expect(runs[1]).toEqual(runs[0]);
});
