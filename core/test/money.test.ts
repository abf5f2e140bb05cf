import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { scale, spread, sum } from '../src/money/arithmetic';
import { currencyDigits } from '../src/money/currency';
import { parseDecimal } from '../src/money/decimal';
import { numberFormats } from '../src/money/formats';

const seeded = { seed: 1 };

test.each([
  [5, 1],
  [4, 0],
  [-5, -1],
  [-4, 0],
  [15, 2],
  [25, 3],
])('%i tenths round half away from zero to %i', (tenths, whole) => {
  expect(scale(tenths, 1, 10)).toBe(whole);
});

test('shares add up, and none is more than its weight', () => {
  const weights = fc.array(fc.integer({ min: 0, max: 10 ** 9 }), { minLength: 1 });
  const property = fc.property(weights, fc.nat(), (parts, seed) => {
    const amount = seed % (sum(parts) + 1);
    const shares = spread(amount, parts);
    expect(sum(shares)).toBe(amount);
    shares.forEach((share, index) => expect(share).toBeLessThanOrEqual(parts[index]));
  });
  fc.assert(property, seeded);
});

test.each([
  ['IDR', 2],
  ['HUF', 2],
  ['JPY', 0],
  ['BHD', 3],
])('%s has %i decimals', (code, digits) => {
  expect(currencyDigits(code)).toBe(digits);
});

describe('typed numbers', () => {
  test.each([
    ['12.5', '.', 12500],
    ['12,5', '.', 12500],
    ['12.5', ',', 12500],
    [' .5 ', '.', 500],
    ['5.', '.', 5000],
    ['1,234', '.', 1234000],
    ['1,234', ',', 1234],
    ['0,234', '.', 234],
    ['1234,567', '.', 1234567],
    ['1,234.5', ',', 1234500],
    ['1.234,5', '.', 1234500],
    ['1 234,5', '.', 1234500],
    ['1,23,456', '.', 123456000],
    ['-2', '.', -2000],
    ['1.5000', '.', 1500],
    ['١٢٫٥٠', '.', 12500],
    ['١٫٢٣٤', ',', 1234],
    ['١٬٢٣٤', ',', 1234000],
    ['۱۲،۵', '.', 12500],
    ['৫০', '.', 50000],
    ['१,२३,४५६.५', '.', 123456500],
    ['５００', '.', 500000],
    ['－１，２００．５', '.', -1200500],
    ['１２。５', '.', 12500],
    ['−2', '.', -2000],
  ])('"%s" where the locale writes "%s" is %i thousandths', (text, mark, value) => {
    expect(parseDecimal(text, 3, mark)).toBe(value);
  });

  test.each(['', '-', 'abc', '1e3', '1.2.3', '1,2.5', '12 5', '1.234.5', '2²', '1½', '五'])(
    '"%s" is not a number',
    (text) => {
      expect(() => parseDecimal(text, 3)).toThrow('Enter a number');
    },
  );

  test('the digits of every script read as their values', () => {
    const written = Intl.supportedValuesOf('numberingSystem')
      .filter((numberingSystem) => numberingSystem !== 'hanidec')
      .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem }).format(-9876543.201));
    expect(written.length).toBeGreaterThan(50);
    expect(written.filter((text) => parseDecimal(text, 3) !== -9876543201)).toEqual([]);
  });

  test('too many decimals is an error, never a rounding', () => {
    expect(() => parseDecimal('1.005', 2)).toThrow('Use at most 2 decimals.');
  });

  test('what an input shows reads back as the same value', () => {
    const property = fc.property(
      fc.constantFrom('USD', 'JPY', 'BHD'),
      fc.constantFrom('en-US', 'de-DE', 'fr-CA', 'en-IN', 'ar-EG', 'bn-BD'),
      fc.constantFrom('money', 'cost', 'quantity', 'percent'),
      fc.integer(),
      (currency, locale, kind, value) => {
        const formats = numberFormats(currency, locale);
        expect(formats.parse(kind, formats.editable(kind, value))).toBe(value);
      },
    );
    fc.assert(property, seeded);
  });
});
