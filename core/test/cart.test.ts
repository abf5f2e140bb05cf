import { describe, expect, test } from 'vitest';
import { parseDecimal } from '../src/money/decimal';
import { approveCart, missingApproval } from '../src/sales/approval';
import { addToCart, changeLine, emptyCart, removeLine, repriceCart, restoreLine } from '../src/sales/cart';
import { looksScanned, quickCash } from '../src/sales/cash';
import { splitEntry } from '../src/sales/entry';
import { leftToPay, settle, settleInFull } from '../src/sales/settlement';

const LIMIT = 100000;
const percent = (whole) => ({ percent: whole * 10000 });
const item = (productId, unitPrice = 1000) => ({
  productId,
  name: productId,
  sku: productId,
  unit: 'each',
  unitPrice,
  rate: null,
});
const cartWith = (lineDiscount, discount = null) => ({
  ...changeLine(addToCart(emptyCart('cart', 0), item('tea'), 2000), 'tea', { discount: lineDiscount }),
  discount,
});

describe('the cashier’s 10% limit', () => {
  test.each([
    [percent(10), null, null],
    [{ percent: 100001 }, null, 'discount'],
    [null, percent(10), null],
    [percent(10), percent(10), 'discount'],
    [percent(5), percent(5), null],
    [{ amount: 200 }, null, null],
    [{ amount: 201 }, null, 'discount'],
    [{ amount: 100 }, { amount: 101 }, 'discount'],
  ])('with %j on the line and %j on the cart asks for %j', (line, cart, missing) => {
    expect(missingApproval(cartWith(line, cart), LIMIT)).toBe(missing);
  });

  test('is lifted only as far as the manager saw', () => {
    const approved = approveCart(cartWith({ amount: 400 }), 'manager');
    expect(missingApproval(approved, LIMIT)).toBeNull();
    expect(missingApproval(changeLine(approved, 'tea', { qty: 3000 }), LIMIT)).toBeNull();
    expect(missingApproval(changeLine(approved, 'tea', { qty: 1000 }), LIMIT)).toBe('discount');
    expect(missingApproval({ ...approved, exemption: 'Charity' }, LIMIT)).toBe('exemption');
    const wholeCart = approveCart(cartWith(null, percent(20)), 'manager');
    expect(missingApproval(addToCart(wholeCart, item('oats')), LIMIT)).toBe('discount');
  });

  test('is lifted for one free bottle, and not for nine more', () => {
    const one = changeLine(cartWith(percent(100)), 'tea', { qty: 1000 });
    const ten = changeLine(approveCart(one, 'manager'), 'tea', { qty: 10000 });
    expect(missingApproval(ten, LIMIT)).toBe('discount');
    expect(missingApproval(changeLine(approveCart(ten, 'manager'), 'tea', { qty: 9000 }), LIMIT)).toBeNull();
  });
});

test('an emptied cart hands nothing to the next customer', () => {
  const cart = approveCart({ ...cartWith(null, percent(50)), exemption: 'Charity' }, 'manager');
  expect(removeLine(cart, 'tea')).toEqual(emptyCart('cart', 0));
  const partPaid = { ...cart, tenders: [{ method: 'card', amount: 1000 }] };
  expect(() => removeLine(partPaid, 'tea')).toThrow('Hand back what has been paid first.');
});

test('Undo puts a line back in its place, and keeps what was added since', () => {
  const before = addToCart(cartWith(percent(5)), item('oats'));
  const since = addToCart(removeLine(before, 'tea'), item('jam'));
  expect(restoreLine(since, before, 'tea').lines).toEqual([...before.lines, since.lines[1]]);
  expect(restoreLine({ ...since, id: 'next' }, before, 'tea').lines).toEqual(since.lines);
  const alone = cartWith(null, percent(5));
  expect(restoreLine(removeLine(alone, 'tea'), alone, 'tea')).toEqual(alone);
});

test('only a product that is set to fractions takes 0.5, whatever its unit is called', () => {
  const cart = cartWith(null);
  expect(() => addToCart(cart, { ...item('rice'), unit: 'kg' }, 500)).toThrow('rice is sold in whole units.');
  expect(() => changeLine(cart, 'tea', { qty: 500 })).toThrow('tea is sold in whole units.');
  expect(addToCart(cart, { ...item('ham'), unit: 'кг', fractional: true }, 500).lines[1].qty).toBe(500);
});

test('a typed price has its own line, which follows the product’s rate and archiving but not its price', () => {
  const typed = (price) => ({ ...item('cake', price), ownPrice: true });
  const cart = [300, 450, 300].reduce(
    (filled, price) => addToCart(filled, typed(price)),
    emptyCart('cart', 0),
  );
  expect(repriceCart(cart, [{ ...item('cake', 999), archived: true }]).cart.lines).toMatchObject([
    { unitPrice: 300, qty: 2000, archived: true },
    { unitPrice: 450, qty: 1000, archived: true },
  ]);
});

test('repricing keeps quantities and discounts, and tells which lines changed', () => {
  const cart = addToCart(cartWith(percent(5)), item('oats'));
  expect(repriceCart(cart, [item('tea'), item('oats')]).cart).toBe(cart);
  const { cart: repriced, before } = repriceCart(cart, [item('tea', 1200)]);
  expect(before).toEqual([cart.lines[0]]);
  expect(repriced.lines).toEqual([{ ...cart.lines[0], unitPrice: 1200 }, cart.lines[1]]);
});

describe('cash rounding to 0.05', () => {
  const cash = (amount) => ({ method: 'cash', amount });
  const card = (amount) => ({ method: 'card', amount });

  test.each([
    [1002, [cash(1000)], -2],
    [1003, [cash(2000)], 2],
    [1003, [card(1003)], 0],
    [1003, [card(502), cash(500)], -1],
    [1003, [cash(500), card(503)], 0],
    [2, [cash(0)], -2],
  ])('of %d paid by %j is %d', (total, tenders, rounding) => {
    expect(settleInFull(total, tenders, 5).rounding).toBe(rounding);
  });

  test.each([
    [[cash(1004)], 'underpaid'],
    [[card(1005)], 'overpaid'],
    [[card(1003), cash(5)], 'alreadyPaid'],
  ])('refuses %j for 10.03', (tenders, code) => {
    expect(() => settle(1003, tenders, 5)).toThrow(expect.objectContaining({ code }));
  });

  test.each([
    [1266, [cash(1265)], 0],
    [1264, [cash(1265)], 0],
    [1266, [card(1265)], 1],
    [1264, [card(1265)], null],
  ])('leaves of %d, after %j, %j to pay', (total, taken, left) => {
    expect(leftToPay(total, taken, 5)).toBe(left);
  });
});

test.each([
  [1240, 2, [1240, 1300, 1500, 2000, 5000, 10000]],
  [2000, 2, [2000, 5000, 10000]],
  [780, 0, [780, 800, 1000]],
  [3750000, 2, [3750000, 3800000, 4000000, 5000000, 10000000]],
])('quick cash for %d with %d decimals is %j', (due, digits, offered) => {
  expect(quickCash(due, digits)).toEqual(offered);
});

test.each([
  ['96385074', 1250, 2, true],
  ['۹۶۳۸۵۰۷۴', 1250, 2, true],
  ['4011', 3104, 2, true],
  ['12000000', 1150000000, 2, false],
  ['5000', 110, 0, false],
  ['1003', 53, 0, false],
])('%s tendered on %d with %d decimals looks like a barcode: %s', (typed, due, digits, looks) => {
  expect(looksScanned(typed, parseDecimal(typed, digits, '.'), due, digits)).toBe(looks);
});

test.each([
  ['3*TEA', '3', 'TEA'],
  ['0,45 * cheddar', '0,45', 'cheddar'],
  ['٠٫٤٥*جبن', '٠٫٤٥', 'جبن'],
  ['３＊コーヒー', '３', 'コーヒー'],
  ['500', null, '500'],
  ['A*B', null, 'A*B'],
])('the entry %s is %j of %s', (entry, qtyText, code) => {
  expect(splitEntry(entry)).toEqual({ qtyText, code });
});
