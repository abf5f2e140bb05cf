import { beforeAll, describe, expect, test } from 'vitest';
import { replayCases } from '../replay/replay';
import filing from './cases/filing.json';
import invoices from './cases/invoices.json';
import merging from './cases/merging.json';
import purchasing from './cases/purchasing.json';
import taxes from './cases/taxes.json';

/** So that 25 and 25.00 compare equal. */
const withoutTrailingZeros = (value: unknown) =>
  JSON.parse(JSON.stringify(value), (_, part) =>
    typeof part === 'string' && /^-?\d+\.\d+$/.test(part) ? part.replace(/\.?0*$/, '') : part,
  );

describe.each(Object.entries({ taxes, filing, purchasing, invoices, merging }))(
  'worked cases: %s',
  (_, cases) => {
    let results: unknown[];
    beforeAll(async () => void (results = await replayCases(cases)));

    test.each(cases.map((story, index) => [story.name, story.expect, index]))('%s', (_, state, index) => {
      expect(withoutTrailingZeros(results[index])).toMatchObject(
        withoutTrailingZeros({ A: state, B: state }),
      );
    });
  },
);

test('a case that cannot be played says why, and the next one still runs', async () => {
  const results = await replayCases([
    { steps: [{ do: 'dance' }] },
    { rates: { t: { ratePct: '101' } }, steps: [] },
    { steps: [{ do: 'pay', amount: '2' }] },
  ]);
  expect(results).toMatchObject([
    { error: expect.stringContaining('steps[0].do') },
    { error: expect.stringContaining('at most 100%') },
    { B: { vendor: { balance: '-2.00' } } },
  ]);
});
