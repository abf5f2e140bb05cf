import { groupBy } from '../collections';
import { HUNDRED_PERCENT, roundToStep, scale, sumBy } from '../money/arithmetic';
import { taxLine } from '../tax/line-tax';
import type { AppliedRate } from '../tax/schemas';
import { partsNamed, priceInvoice, type PricedInvoice } from './invoice-pricing';
import type { InvoiceTerms } from './ledger-schemas';

/** Why an invoice's printed total might differ from its lines. `product` is set where one line is the cause. */
export type Explanation =
  | { cause: 'roundedOnce' | 'taxIncluded' | 'taxAdded' }
  | { cause: 'taxOnGoods' | 'taxOnFreight' | 'taxOnBoth'; rate: AppliedRate; product?: string }
  | { cause: 'noTax'; product?: string }
  | { cause: 'percentOff' | 'amountOff'; value: number };

type Guess = Explanation & { terms: InvoiceTerms };
type Line = InvoiceTerms['lines'][number];

const HALF_A_PERCENT = HUNDRED_PERCENT / 200;
const MOST_OFFERED = 3;

const netOf = (line: PricedInvoice['lines'][number]) => line.gross - line.lineDiscount - line.cartDiscount;

/** The taxes of a vendor who adds up the lines at each rate, and rounds once. */
function taxesRoundedOnce({ lines, freight }: PricedInvoice): InvoiceTerms['printedTaxes'] {
  const all = [...lines.map((line) => ({ ...line, net: netOf(line) })), { ...freight, net: freight.amount }];
  const byRate = [...groupBy(all, ({ rate }) => JSON.stringify(rate)).values()].map((group) => {
    const rate = group[0]?.rate ?? null;
    return {
      rate,
      ...taxLine(
        sumBy(group, ({ net }) => net),
        rate,
      ),
    };
  });
  const added = all.flatMap(({ rate, taxes }) =>
    rate && !rate.inclusive ? rate.parts.filter((_, part) => taxes[part]) : [],
  );
  return [...new Set(added.map(({ name }) => name))].map((name) => ({
    names: [name],
    amount: sumBy(partsNamed(byRate, [name]), ({ tax }) => tax),
  }));
}

function taxGuesses(terms: InvoiceTerms, priced: PricedInvoice, rates: readonly AppliedRate[]): Guess[] {
  const rated = (rateOf: (line: Line, index: number) => AppliedRate | null) => ({
    ...terms,
    lines: terms.lines.map((line, index) => ({ ...line, rate: rateOf(line, index) })),
  });
  const { amount, rate: freightRate } = terms.freight;
  const hasUntaxedGoods = terms.lines.some(({ rate }) => !rate);
  const forgotten = rates.flatMap((rate): Guess[] => {
    const onGoods = rated((line) => line.rate ?? rate);
    const guesses: Guess[] = hasUntaxedGoods ? [{ cause: 'taxOnGoods', rate, terms: onGoods }] : [];
    if (amount === 0 || freightRate) return guesses;
    if (hasUntaxedGoods)
      guesses.push({ cause: 'taxOnBoth', rate, terms: { ...onGoods, freight: { amount, rate } } });
    return [...guesses, { cause: 'taxOnFreight', rate, terms: { ...terms, freight: { amount, rate } } }];
  });
  const misread: Guess[] = [
    { cause: 'taxAdded', terms: rated(({ rate }) => rate && { ...rate, inclusive: false }) },
    { cause: 'taxIncluded', terms: rated(({ rate }) => rate && { ...rate, inclusive: true }) },
    { cause: 'noTax', terms: rated(() => null) },
  ];
  const ofOneLine = priced.lines.flatMap((line, index) =>
    [null, ...rates]
      .filter(
        (rate) =>
          terms.lines.length > 1 && taxLine(netOf(line), rate).total - line.total === priced.remainder,
      )
      .map((rate) => ({ rate, index, product: line.name })),
  );
  return [
    ...forgotten,
    ...misread,
    ...ofOneLine.slice(0, MOST_OFFERED).map(({ rate, index, product }): Guess => {
      const changed = rated((other, place) => (place === index ? rate : other.rate));
      return rate
        ? { cause: 'taxOnGoods', rate, product, terms: changed }
        : { cause: 'noTax', product, terms: changed };
    }),
  ];
}

function discountGuesses(
  terms: InvoiceTerms,
  { lines, remainder }: PricedInvoice,
  currencyDigits: number,
): Guess[] {
  const goods = sumBy(lines, ({ total }) => total);
  if (terms.discount || remainder > 0 || goods === 0) return [];
  const percent = roundToStep(scale(-remainder, HUNDRED_PERCENT, goods), HALF_A_PERCENT);
  const amount = roundToStep(scale(-remainder, sumBy(lines, netOf), goods), 10 ** currencyDigits);
  return [
    { cause: 'percentOff', value: percent, terms: { ...terms, discount: { percent } } },
    { cause: 'amountOff', value: amount, terms: { ...terms, discount: { amount } } },
  ];
}

/** The changes that would each leave nothing of the printed total to explain. `rates` are exclusive ones to try. */
export function explainRemainder(
  typed: InvoiceTerms,
  rates: readonly AppliedRate[],
  currencyDigits: number,
): Guess[] {
  const terms = { ...typed, printedTaxes: [] };
  function fitting(guess: Guess): Guess[] {
    const priced = priceInvoice(guess.terms, currencyDigits);
    if (priced.remainder === 0) return [guess];
    if ([...priced.lines, priced.freight].some(({ rate }) => rate?.inclusive && rate.kind === 'standard'))
      return [];
    const rounded = { ...guess.terms, printedTaxes: taxesRoundedOnce(priced) };
    return priceInvoice(rounded, currencyDigits).remainder === 0 ? [{ ...guess, terms: rounded }] : [];
  }

  const rounding = fitting({ cause: 'roundedOnce', terms });
  if (rounding.length > 0) return rounding;
  const priced = priceInvoice(terms, currencyDigits);
  const guesses = [
    ...taxGuesses(terms, priced, rates).flatMap(fitting),
    ...discountGuesses(terms, priced, currencyDigits).flatMap(fitting).slice(0, 1),
  ];
  const alike = groupBy(guesses, (guess) => JSON.stringify(guess.terms));
  return [...alike.values()].flatMap((same) => same.slice(-1)).slice(0, MOST_OFFERED);
}
