import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromRuns, toRuns } from '../src/filing/number-runs';
import { standingTaxes, taxListOf, taxOfPart, underTheirTaxes } from '../src/tax/taxes';

/** Rates as the first release saved them: by name, with what each part was reported as. */
function released(rates, tax = []) {
  const named = Object.entries(rates);
  return taxListOf({
    tax,
    taxRate: named.map(([name]) => ({ id: name, name, kind: 'standard' })),
    taxPercent: named.map(([rateId, names]) => ({ rateId, parts: names.map((name) => ({ name, pct: 1 })) })),
  });
}
const namesIn = (list) => standingTaxes(list).map(({ name }) => name);

test.each([
  [{ Standard: ['VAT'], Reduced: ['Vat'], Fuel: ['V.A.T.'], Books: [''] }, ['VAT']],
  [{ VAT: [''], Reduced: [''] }, ['VAT']],
  [{ 'VAT 20%': [''], 'VAT (5 %)': [''] }, ['VAT']],
  [{ Both: ['GST', 'QST'], 'GST only': [''], Books: [''] }, ['Books', 'GST', 'QST']],
  [{ 'Sales tax': [''], 'Liquor tax': [''] }, ['Liquor tax', 'Sales tax']],
])('the released rates %j give the taxes %j', (rates, taxes) => {
  expect(namesIn(released(rates))).toEqual(taxes);
});

test('a released sale made before its rate was renamed falls under the same tax', () => {
  const part = { name: 'Old name', pct: 1 };
  const stored = { id: 'VAT', name: 'Old name', parts: [part] };
  expect(taxOfPart(released({ VAT: [''] }), stored, part).name).toBe('VAT');
});

test('a document stores a tax’s id only once the tax has another name', () => {
  const stored = (tax) =>
    underTheirTaxes(released({}, tax), { id: 'r', name: 'Standard' }, [
      { name: 'VAT', pct: 1, taxId: 'vat' },
    ]);
  expect(stored([])).toEqual([{ name: 'VAT', pct: 1 }]);
  expect(stored([{ id: 'vat', name: 'IVA', mergedIntoId: null }])).toEqual([
    { name: 'IVA', pct: 1, taxId: 'vat' },
  ]);
});

test('two taxes that two tablets merged into each other are one', () => {
  const crossed = [
    { id: 'vat', name: 'VAT', mergedIntoId: 'iva' },
    { id: 'iva', name: 'IVA', mergedIntoId: 'vat' },
  ];
  expect(namesIn(released({}, crossed))).toEqual(['IVA']);
});

test('runs hold any document numbers exactly, and consecutive ones in one run', () => {
  expect(toRuns(['S-A0009', 'S-B0001', 'S-A0010'])).toEqual([
    ['S-A0009', 2],
    ['S-B0001', 1],
  ]);
  const numbers = fc.array(fc.stringMatching(/^[AB]?[019]{0,3}$/));
  fc.assert(
    fc.property(numbers, (list) => void expect(fromRuns(toRuns(list)).sort()).toEqual([...list].sort())),
    { seed: 1 },
  );
});
