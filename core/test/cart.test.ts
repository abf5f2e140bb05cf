import { describe, expect, test } from 'vitest';
import {
  addToCart,
  approveCart,
  changeLine,
  emptyCart,
  missingApproval,
  repriceCart,
} from '../src/sales/cart';
import { looksScanned, quickCash } from '../src/sales/cash';
import { splitEntry } from '../src/sales/entry';
import { settle, settleInFull } from '../src/sales/settlement';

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
  ...changeLine(addToCart(emptyCart('cart'), item('tea'), 2000), 'tea', { discount: lineDiscount }),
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
});

test('an emptied cart hands nothing to the next customer', () => {
  const cart = approveCart({ ...cartWith(null, percent(50)), exemption: 'Charity' }, 'manager');
  expect(changeLine(cart, 'tea', { qty: 0 })).toEqual(emptyCart('cart'));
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
});

test.each([
  [1240, 2, [1240, 1300, 1500, 2000, 5000, 10000]],
  [2000, 2, [2000, 5000, 10000]],
  [780, 0, [780, 800, 1000]],
  [3750000, 2, [3750000, 3800000, 4000000, 5000000, 10000000]],
])('quick cash for %d with %d decimals is %j', (due, digits, offered) => {
  expect(quickCash(due, digits)).toEqual(offered);
});

test('a barcode is told from a large amount of cash', () => {
  expect(looksScanned('96385074', 9638507400, 1250)).toBe(true);
  expect(looksScanned('۹۶۳۸۵۰۷۴', 9638507400, 1250)).toBe(true);
  expect(looksScanned('12000000', 1200000000, 1150000000)).toBe(false);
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
