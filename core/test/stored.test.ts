import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseChange } from '../src/log/parse';
import { fromStored, fromStoredRow, toStored, toStoredText } from '../src/log/stored';
import { Refusal } from '../src/refusal';
import { paymentMethods } from '../src/sales/schemas';
import { rateKinds } from '../src/tax/schemas';

const seeded = { seed: 18, numRuns: 300 };
const id = fc.oneof(
  fc.uuid(),
  fc.uuid().map((uuid) => uuid.toUpperCase()),
  fc.stringMatching(/^[\w:-]{22}$/),
  fc.constant('server'),
);
// So few values that fields often hold their usual one, or one another's.
const number = fc.constantFrom(0, 0, 1, 1, 10 ** 13);
const text = fc.oneof(fc.constant(''), fc.string({ unit: 'binary', maxLength: 4 }));
const some = (item) => fc.array(item, { maxLength: 3 });
const each = (names, value) => Object.fromEntries(names.split(' ').map((name) => [name, value]));
const withOptional = (required, optional = {}) =>
  fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required), noNullPrototype: true });
const orNull = (value) => fc.option(value, { freq: 2 });

const discount = orNull(fc.oneof(withOptional({ percent: number }), withOptional({ amount: number })));
const rates = fc.sample(
  withOptional({
    id,
    name: text,
    kind: fc.constantFrom(...rateKinds),
    inclusive: fc.boolean(),
    parts: some(withOptional({ name: text, pct: number }, { taxId: text })),
  }),
  { seed: 18, numRuns: 4 },
);
const line = withOptional(
  {
    ...each('name sku unit', text),
    ...each('qty total cost unitPrice unitCost gross lineDiscount cartDiscount', number),
    productId: orNull(id),
    rate: fc.constantFrom(null, ...rates).map((rate) => structuredClone(rate)),
    taxes: some(number),
    discount,
  },
  { categoryId: id, labelPrice: number },
);
const payment = withOptional(
  { method: fc.constantFrom(...paymentMethods), amount: number, tendered: orNull(number) },
  { takenBy: id },
);
const data = withOptional(
  {
    ...each('number day', text),
    ...each('taxTotal total cashStep rounding discountLimit subtotal discountTotal', number),
    letterhead: withOptional(each('businessName storeName taxNumber header footer timeZone servedBy', text)),
    exemption: orNull(text),
    lines: some(line),
    payments: some(payment),
    discount,
  },
  { drawerId: id },
);
const anySale = withOptional(
  {
    ...each('id storeId tabletId actorId', id),
    ...each('at stamp', number),
    kind: fc.constant('sale'),
    approverId: orNull(id),
    data,
  },
  { productStamps: some(withOptional({ productId: id, stamp: number })) },
);

test('any sale comes back from its stored text as it was', () =>
  fc.assert(
    fc.property(anySale, (sale) => {
      expect(fromStoredRow({ body: toStoredText(sale) })).toStrictEqual(sale);
    }),
    seeded,
  ));

const tea = {
  productId: '01a30189-0000-7000-8000-0000000000ff',
  name: 'Tea',
  sku: 'T1',
  unit: 'each',
  qty: 1000,
  unitPrice: 120,
  unitCost: 5000,
  cost: 50,
  rate: {
    id: 'vat',
    name: 'Standard',
    kind: 'standard',
    inclusive: true,
    parts: [{ name: 'VAT', pct: 200_000 }],
  },
  taxes: [20],
  gross: 120,
  total: 120,
  discount: null,
  lineDiscount: 0,
  cartDiscount: 0,
};
const sale = {
  ...{
    id: 'sale',
    kind: 'sale',
    storeId: 'main',
    tabletId: 'a',
    actorId: 'owner',
    approverId: null,
    at: 5,
    stamp: 5,
  },
  data: {
    number: 'MAIN-20270301-A0001',
    day: '2027-03-01',
    letterhead: {
      businessName: 'Shop',
      storeName: 'Main',
      timeZone: 'UTC',
      servedBy: 'Owner',
      ...each('taxNumber header footer', ''),
    },
    lines: [tea, tea],
    payments: [{ method: 'card', amount: 240, tendered: null }],
    ...{ subtotal: 240, total: 240, taxTotal: 40, discountLimit: 100_000 },
    ...each('cashStep rounding discountTotal', 0),
    ...each('discount exemption', null),
  },
};

// Stored sales cannot be read if a field of a layout moves.
test('a sale is spelled as format 2 spells it', () => {
  const product = ['~AaMBiQAAcACAAAAAAAAA/w', 'Tea', 'T1', 'each', 1000, 120, 5000, 50];
  const lines = [
    [...product, ['vat', 'Standard', [['VAT', 200_000]], true], [20]],
    [...product, 0, [20]],
  ];
  const data = [
    'MAIN-20270301-A0001',
    '2027-03-01',
    ['Shop', 'Main', 'UTC', 'Owner'],
    lines,
    [['card', 240]],
    240,
    40,
    100_000,
  ];
  const stored = { v: 2, id: 'sale', kind: 'sale', packed: ['main', 'a', 'owner', 5, data] };
  expect(toStored(sale)).toEqual(stored);
  expect(parseChange(fromStored(stored))).toEqual(sale);
  expect(parseChange(fromStored({ v: 2, ...sale }))).toEqual(sale);
});

test('a packed sale with a value spoiled or left out is refused, or keeps what it says', () => {
  const listsIn = (value) => (Array.isArray(value) ? [value, ...value.flatMap(listsIn)] : []);
  const outcomes = new Set();
  const property = fc.property(
    fc.nat(),
    fc.nat(),
    some(fc.jsonValue({ maxDepth: 2 })),
    (list, place, junk) => {
      const stored = JSON.parse(toStoredText(sale));
      const lists = listsIn(stored.packed);
      const spoiled = lists[list % lists.length];
      spoiled.splice(place % spoiled.length, 1, ...junk);
      try {
        const change = parseChange(fromStored(stored));
        expect(fromStoredRow({ body: toStoredText(change) })).toEqual(change);
        outcomes.add('kept');
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        outcomes.add('refused');
      }
    },
  );
  fc.assert(property, seeded);
  expect([...outcomes].sort()).toEqual(['kept', 'refused']);
});
