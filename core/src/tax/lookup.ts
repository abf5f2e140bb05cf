import type { Day } from '../time/days';
import type { AppliedRate, TaxPercent, TaxRate } from './schemas';
import { underTheirTaxes, type TaxList } from './taxes';

export interface RateBook {
  rates: ReadonlyMap<string, TaxRate>;
  /** By rate, earliest first, without the withdrawn ones. */
  percents: ReadonlyMap<string, readonly TaxPercent[]>;
  taxes: TaxList;
}

const rateSources = ['product', 'category', 'store', 'business'] as const;
export type RateSource = (typeof rateSources)[number];
export type RateChoices = Record<RateSource, string | null>;

/** Follows "replaced by" links, and stops before a cycle. */
export function currentRate(book: Pick<RateBook, 'rates'>, rateId: string): TaxRate | undefined {
  const seen = new Set([rateId]);
  let rate = book.rates.get(rateId);
  while (rate?.archived && rate.replacedById && !seen.has(rate.replacedById)) {
    const next = book.rates.get(rate.replacedById);
    if (!next) break;
    seen.add(next.id);
    rate = next;
  }
  return rate;
}

export function rateOnDay(book: RateBook, rateId: string, day: Day): AppliedRate | null {
  const rate = currentRate(book, rateId);
  const history = (rate && book.percents.get(rate.id)) ?? [];
  // A store whose day is behind the one where the rate was made takes its first percentage.
  const percent = history.findLast(({ from }) => from <= day) ?? history[0];
  if (!rate || !percent) return null;
  const parts =
    rate.kind === 'standard'
      ? underTheirTaxes(book.taxes, rate, percent.parts)
      : [{ name: rate.name, pct: 0 }];
  return { id: rate.id, name: rate.name, kind: rate.kind, inclusive: rate.inclusive, parts };
}

/** The first that is set: the product's rate, then its category's, store's or business's default. */
export function chooseRate(book: RateBook, choices: RateChoices, day: Day) {
  const rateSource = rateSources.find((source) => choices[source] !== null) ?? null;
  const rateId = rateSource && choices[rateSource];
  return { rate: rateId ? rateOnDay(book, rateId, day) : null, rateSource };
}
