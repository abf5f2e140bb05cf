import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdits, withChange } from '../src/log/merge';
import { parseChange } from '../src/log/parse';
import { fromStored } from '../src/log/stored';
import { endOfDay, startOfDay } from '../src/time/days';

const envelope = { storeId: 'store', tabletId: 'a', actorId: 'owner', approverId: null };
const category = { id: 'drinks', name: 'Drinks', sortOrder: 0, defaultRateId: null, archived: false };
const creation = { ...envelope, id: 'first', kind: 'category', at: 0, stamp: 0, data: category };

const fields = fc.record(
  { name: fc.constantFrom('Tea', 'Juice'), sortOrder: fc.nat(9), archived: fc.boolean() },
  { requiredKeys: [] },
);
const history = fc.array(fields, { maxLength: 30 }).chain((all) => {
  const edits = all.map((data, index) => ({
    ...creation,
    id: `edit-${index}`,
    stamp: index + 1,
    edit: { creationId: 'first' },
    data: { id: 'drinks', ...data },
  }));
  return fc.tuple(fc.constant(all), fc.shuffledSubarray(edits, { minLength: edits.length }));
});

test("each field's latest edit wins in any order of arrival, and only a few changes stay in effect", () => {
  const property = fc.property(history, ([inOrder, arriving]) => {
    const [record] = arriving.reduce(withChange, mergeEdits([creation]));
    expect(record.data).toMatchObject(Object.assign({}, category, ...inOrder));
    expect(mergeEdits([...arriving, creation])[0].data).toEqual(record.data);
    expect(record.versions.length).toBeLessThanOrEqual(4);
    expect(mergeEdits(arriving)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a whole record of format 1 sets the fields of its day, and no later one', () => {
  const order = {
    id: 'order',
    number: 'PO-1',
    day: '2027-03-01',
    vendorId: null,
    expectedOn: null,
    note: '',
    keptDeliveryIds: [],
    archived: false,
  };
  const saved = (at, note) =>
    parseChange(fromStored({ ...envelope, id: `old-${at}`, kind: 'order', at, data: { ...order, note } }));
  const edit = {
    ...envelope,
    id: 'new',
    kind: 'order',
    at: 2,
    stamp: 2,
    edit: { creationId: 'old-1' },
    data: { id: 'order', reviewedEditIds: ['seen'] },
  };

  expect(mergeEdits([saved(1, '')])[0].data.reviewedEditIds).toEqual([]);
  expect(mergeEdits([saved(1, ''), edit, saved(3, 'Back door')])[0].data).toMatchObject({
    note: 'Back door',
    reviewedEditIds: ['seen'],
  });
});

test('a day starts and ends in its own time zone, also where summer time skips midnight', () => {
  expect(startOfDay('2027-03-02', 'Asia/Kathmandu')).toBe(Date.parse('2027-03-01T18:15Z'));
  expect(startOfDay('2022-09-11', 'America/Santiago')).toBe(Date.parse('2022-09-11T04:00Z'));
  expect(endOfDay('2027-03-02', 'Pacific/Honolulu')).toBe(Date.parse('2027-03-03T10:00Z') - 1);
});
