import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromPageText, toPageText } from '../src/sync/page-text';

const rest = { cursor: 'c', ownIds: ['a'], remaining: 0 };
const text = fc.string({ unit: fc.constantFrom('\n', ',', ']', '"', '\\', '\u2028', 'é') });
const changes = fc.array(fc.record({ name: text }, { noNullPrototype: true }), { maxLength: 4 });

test('a page is plain JSON, and gives back the text of each change whatever that holds', () =>
  fc.assert(
    fc.property(changes, (records) => {
      const page = { ...rest, changes: records.map((record) => JSON.stringify(record)) };
      expect(JSON.parse(toPageText(page))).toEqual({ ...rest, changes: records });
      expect(fromPageText(toPageText(page))).toEqual(page);
    }),
    { seed: 18 },
  ));

test('a page that was cut short anywhere is not taken for a page', () => {
  const whole = toPageText({ ...rest, changes: ['{"id":"a"}', '{"id":"b"}'] });
  for (let length = 0; length < whole.length; length++)
    expect(fromPageText(whole.slice(0, length))).toBe(whole.slice(0, length));
});
