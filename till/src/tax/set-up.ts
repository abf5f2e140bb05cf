import type { Product } from '@point-sale/core/catalog/schemas';
import { currentRate, rateOnDay } from '@point-sale/core/tax/lookup';
import { underTheirTaxes } from '@point-sale/core/tax/taxes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readStoreRates } from './rate-book';
import { readRateUsage } from './usage';

export type TaxSetUp = Awaited<ReturnType<typeof readTaxSetUp>>;
export type RateView = TaxSetUp['rates'][number];
export type ArchivedRate = TaxSetUp['archived'][number];

/**
 * The rates with their reach and history. An archived one is still in use, and still charged, if one tablet
 * chose it while another archived it with no replacement.
 */
export async function readTaxSetUp(operator: Operator) {
  const workplace = await requirePermission(operator, 'manageTaxes');
  const { business, day } = workplace;
  const { book, stores, productCount, archivedCount, isInUse } = await readRateUsage(
    operator.till.db,
    workplace,
  );
  const all = [...book.rates.values()].sort((a, b) => a.name.localeCompare(b.name));
  const defaultId = business.defaultRateId && rateOnDay(book, business.defaultRateId, day)?.id;
  const reachOf = (id: string) => ({
    inUse: isInUse(id),
    productCount: productCount(id),
    archivedCount: archivedCount(id),
  });

  return {
    rates: all.flatMap(({ id, archived }) => {
      const today = archived ? null : rateOnDay(book, id, day);
      if (!today) return [];
      const percents = (book.percents.get(id) ?? []).map((percent) => ({
        ...percent,
        parts: underTheirTaxes(book.taxes, today, percent.parts),
      }));
      // The first is in force even in a store whose day is behind the one where it was entered.
      const scheduled = percents.filter(({ from }, index) => index > 0 && from > day);
      return {
        ...today,
        isDefault: id === defaultId,
        ...reachOf(id),
        /** Latest first, from the one in force. */
        history: percents.filter((percent) => !scheduled.includes(percent)).reverse(),
        scheduled,
      };
    }),
    archived: all
      .filter(({ archived }) => archived)
      .map(({ id, name, replacedById }) => ({
        id,
        name,
        ...reachOf(id),
        /** The rate that applies now, however many have replaced each other. */
        replacedBy: (replacedById && currentRate(book, id)?.name) ?? null,
      })),
    stores: stores.filter(({ active }) => active),
    untaxedCount: productCount(null),
  };
}
readTaxSetUp.reads = topics('catalog');

export const readRate = async (operator: Operator, rateId: string) =>
  (await readTaxSetUp(operator)).rates.find(({ id }) => id === rateId) ?? null;
readRate.reads = topics('catalog');

/** The rate that a product with these choices would get in the operator's store, and why. */
export async function explainRate(operator: Operator, choices: Pick<Product, 'taxRateId' | 'categoryId'>) {
  const workplace = await requirePermission(operator, 'viewProducts');
  const { book, rateFor, categories } = await readStoreRates(operator.till.db, workplace);
  const { rate, rateSource } = rateFor(choices);
  return {
    rate,
    rateSource,
    isArchived: book.rates.get(rate?.id ?? '')?.archived ?? false,
    categoryName: categories.get(choices.categoryId ?? '')?.name ?? null,
  };
}
explainRate.reads = topics();
