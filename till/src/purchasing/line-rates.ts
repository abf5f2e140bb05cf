import type { Product } from '@point-sale/core/catalog/schemas';
import type { VendorTax } from '@point-sale/core/purchasing/schemas';
import { asBilledBy } from '@point-sale/core/purchasing/vendor-book';
import { Refusal } from '@point-sale/core/refusal';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { Day } from '@point-sale/core/time/days';
import type { Database } from '../database/tables';
import type { Workplace } from '../operations/operator';
import { readStoreRates } from '../tax/rate-book';

/** The rates of purchase lines. */
export async function readLineRates(context: Workplace & { db: Database }) {
  const { book, rateFor } = await readStoreRates(context.db, context);

  /** At that day's percentages. `inclusive` is whether the cost includes it, if not as the rate itself says. */
  function rateOf(rateId: string | null, day: Day, inclusive?: boolean): AppliedRate | null {
    if (rateId === null) return null;
    const rate = rateOnDay(book, rateId, day);
    if (!rate) throw new Refusal('invalid', 'There is no such tax rate.');
    return { ...rate, inclusive: inclusive ?? rate.inclusive };
  }

  /** The rate that the product sells at, inclusive or exclusive as the vendor's costs are. */
  function startingRate(product: Pick<Product, 'taxRateId' | 'categoryId'>, tax: VendorTax, day: Day) {
    const rate = tax === 'none' ? null : rateOf(rateFor(product).rate?.id ?? null, day);
    return rate && asBilledBy(tax, rate);
  }

  /** Every rate in use that a vendor could have added to its costs. */
  const addedRates = (day: Day) =>
    [...book.rates.values()]
      .filter(({ archived, kind }) => !archived && kind === 'standard')
      .flatMap(({ id }) => rateOnDay(book, id, day) ?? [])
      .map((rate) => asBilledBy('added', rate));

  return { rateOf, startingRate, addedRates, taxes: book.taxes };
}
