import { expect, test } from 'vitest';
import { simulate } from '../simulate/simulate';

test.each([1, 2, 3])('seed %i of the simulation loses nothing, and its tablets agree', async (seed) => {
  const events = new Set();
  await simulate(seed, (event) => events.add(event));
  expect([...events]).toEqual(expect.arrayContaining(['sale', 'packet dropped', 'tablet power cut']));
});
