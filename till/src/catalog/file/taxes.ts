import type { Product } from '@point-sale/core/catalog/schemas';
import { foldText } from '@point-sale/core/catalog/search';
import { PERCENT_DIGITS, sum } from '@point-sale/core/money/arithmetic';
import { parseDecimal } from '@point-sale/core/money/decimal';
import { Refusal } from '@point-sale/core/refusal';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { tidyCell } from '../../spreadsheet/cells';
import type { FileColumn } from '../../spreadsheet/headings';
import type { SheetRow } from '../../spreadsheet/sheet';
import type { Layout } from './layout';
import { NO, YES } from './synonyms';

export interface RatesOnOffer {
  rates: AppliedRate[];
  rateFor: (product: Pick<Product, 'taxRateId' | 'categoryId'>) => AppliedRate | null;
}

const NO_TAX = 'No tax';
const UNTAXED = /^(?:no tax|n|no|false|(?:tax[ -])?(?:exempt|free)|non[ -]?taxable|zero(?:[ -]rated?)?)$/i;
/** WooCommerce writes "shipping" where only that is taxed. Under our own headings, "none" is a blank. */
const NONE = /^(?:none|shipping)$/i;
const USUAL_TAX = /^(?:default(?: tax)?|taxable|y|yes|true)$/i;
const BARE_PERCENTAGE = /^(\d{1,3}(?:[.,]\d{1,4})?)$/;
const PERCENTAGES = /(?:^|[\s(])(\d{1,3}(?:[.,]\d{1,4})?)\s?%/g;

/** The tax that a row states, in words, whichever columns it uses. Undefined stands for the default. */
export function taxInRow(row: SheetRow, written: string, { taxFlags, clues, literal }: Layout) {
  const textIn = ({ place }: FileColumn) => tidyCell(row.cells[place]);
  const isUntaxed = (text: string) => NO.test(text) || UNTAXED.test(text) || NONE.test(text);
  if (clues.taxable.map(textIn).some(isUntaxed) || (!literal && NONE.test(written))) return NO_TAX;
  if (!taxFlags.some(textIn))
    return written === '' || (!literal && USUAL_TAX.test(written)) ? undefined : written;
  const borne = taxFlags.filter((column) => YES.test(textIn(column)));
  return borne.map(({ heading }) => heading.replace(/^\S+ - |"/g, '')).join(' + ') || NO_TAX;
}

const percentOf = (rate: AppliedRate | null) => (rate ? ratePct(rate) : 0);

function percentIn(text: string): number | null {
  if (UNTAXED.test(text)) return 0;
  // A name can repeat its percentage, as in "VAT 10% (10%)".
  const figures = text
    .replace(BARE_PERCENTAGE, '$1%')
    .split('+')
    .flatMap((tax) => [...tax.matchAll(PERCENTAGES)].slice(-1));
  if (figures.length === 0) return null;
  return sum(figures.map(([, figure = '']) => parseDecimal(figure.replace(',', '.'), PERCENT_DIGITS)));
}

const noSuchRate = new Refusal(
  'rate',
  'There is no such tax rate. Add it under Taxes first, or leave the cell empty for the default.',
).at('taxRate');
const severalRates = new Refusal(
  'rate',
  'More than one tax rate fits this. Write the name of the one that you mean.',
).at('taxRate');

/**
 * The product's `taxRateId` for a rate's name, or for a percentage that only one rate has.
 * Text that describes the product's present tax changes nothing.
 */
export function matchRate(
  text: string,
  product: Pick<Product, 'taxRateId' | 'categoryId'>,
  { rates, rateFor }: RatesOnOffer,
): string | null | Refusal {
  const present = rateFor(product);
  const isNamed = (name: string) => (rate: AppliedRate) => foldText(rate.name) === foldText(name);
  if (product.taxRateId && present && isNamed(text)(present)) return product.taxRateId;

  let fitting = rates.filter(isNamed(text));
  const written = fitting.length === 0 ? percentIn(text) : null;
  // A workbook holds 20% as 0.2.
  const readings = written === null ? [] : /^0[.,]\d+$/.test(text) ? [written, written * 100] : [written];
  for (const percent of readings) {
    if (percent === percentOf(present)) return product.taxRateId;
    fitting = rates.filter((rate) => percentOf(rate) === percent);
    if (fitting.length > 0) break;
  }
  const named = fitting.filter(isNamed(text.split(' (')[0] ?? ''));
  const [match, other] = named.length > 0 ? named : fitting;
  return other ? severalRates : (match?.id ?? noSuchRate);
}
