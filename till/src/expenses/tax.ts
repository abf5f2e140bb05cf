import { byId } from '@point-sale/core/collections';
import type { Expense, TypedTaxes } from '@point-sale/core/expenses/schemas';
import {
  carryTypedTaxes,
  holdsTax,
  lacksRate,
  taxesPaid,
  typedTaxesOf,
  typedTotal,
} from '@point-sale/core/expenses/tax';
import { sum } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { rateOnDay, type RateBook } from '@point-sale/core/tax/lookup';
import { TAX_TOO_HIGH } from '@point-sale/core/tax/schemas';
import type { Day } from '@point-sale/core/time/days';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readStoreRates } from '../tax/rate-book';

export interface TaxChoices {
  rateId?: string | null;
  typedTaxes?: TypedTaxes;
}

/** What was paid at a rate stays under that rate, even once another has replaced it. */
function paidRate(book: RateBook, rateId: string, day: Day) {
  const rate = book.rates.get(rateId);
  return rate ? rateOnDay({ ...book, rates: byId([rate]) }, rateId, day) : null;
}

/** The rates that an expense can name, at the percentages of its day. The one that it names already is `keptId`. */
export async function listExpenseRates(operator: Operator, day: Day, keptId: string | null = null) {
  const { book } = await readStoreRates(
    operator.till.db,
    await requirePermission(operator, 'manageExpenses'),
  );
  return [...book.rates.values()]
    .filter(({ id, archived }) => !archived || id === keptId)
    .map(({ id }) => paidRate(book, id, day))
    .filter(holdsTax)
    .sort((a, b) => a.name.localeCompare(b.name));
}
listExpenseRates.reads = topics();

function rateAfter(book: RateBook, before: Expense, day: Day, rateId: TaxChoices['rateId']) {
  if (rateId === null) return null;
  if (rateId === undefined) {
    const moved = before.rate && day !== before.day ? paidRate(book, before.rate.id, day) : null;
    return holdsTax(moved) ? moved : before.rate;
  }
  const rate = paidRate(book, rateId, day);
  if (!rate) throw new Refusal('noSuchRate', 'There is no such rate.').at('rate');
  return rate;
}

/** The tax of an expense after an edit. An edit of nothing that it depends on leaves it as it was saved. */
export function taxAfter(
  book: RateBook,
  before: Expense,
  { amount, day }: Pick<Expense, 'amount' | 'day'>,
  { rateId, typedTaxes }: TaxChoices,
): Partial<Expense> {
  if (amount === before.amount && day === before.day && rateId === undefined && !typedTaxes) return {};
  const rate = rateAfter(book, before, day, rateId);
  const typed = typedTaxes ?? carryTypedTaxes(typedTaxesOf(before), before.rate, rate);
  const tax = holdsTax(rate) ? sum(taxesPaid(amount, rate, typed)) : typedTotal(typed);

  if (tax > amount) {
    const place = typedTaxes?.findIndex((figure) => figure !== null) ?? -1;
    throw new Refusal('invalid', TAX_TOO_HIGH).at(place < 0 ? 'amount' : `typedTaxes.${place}`);
  }
  if (holdsTax(rate)) return { rate, tax, typedTaxes: rate.parts.map((_, part) => typed[part] ?? null) };
  if (tax === 0) return { rate: null, tax, typedTaxes: [] };
  if (lacksRate(before) && tax === before.tax) return {};
  throw new Refusal('invalid', 'Choose the rate that this tax belongs to.').at('rate');
}
