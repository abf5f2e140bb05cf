import { followRecord } from '@/lib/follow-record';

test('a form keeps what its user changed, and follows the record in the rest', () => {
  const before = { name: 'Tea', price: '9.44', stores: ['a'] };
  const typed = { ...before, name: 'Green tea' };
  const after = { name: 'Black tea', price: '12.00', stores: ['a', 'b'] };
  expect(followRecord(before, typed, after)).toEqual({ ...after, name: 'Green tea' });
});

test('so does each line of an order', () => {
  const line = (id, packs = '1', cost = '1.00') => ({ id, packs, cost });
  const before = { lines: [line('both'), line('removed here'), line('removed there')] };
  const typed = { lines: [line('added here'), line('both', '5'), line('removed there')] };
  const after = { lines: [line('both', '1', '9.00'), line('removed here'), line('added there')] };
  expect(followRecord(before, typed, after).lines).toEqual([
    line('added here'),
    line('both', '5', '9.00'),
    line('added there'),
  ]);
});
