import { sum, sumBy } from '../money/arithmetic';
import { amongParts, ratePct, taxLine } from '../tax/line-tax';
import { taxIdOf } from '../tax/names';
import type { AppliedRate, TaxPart } from '../tax/schemas';
import type { Expense, TypedTaxes } from './schemas';

type Taxed = Pick<Expense, 'amount' | 'tax' | 'rate' | 'typedTaxes'>;

export const holdsTax = (rate: AppliedRate | null): rate is AppliedRate => rate !== null && ratePct(rate) > 0;

/** Each tax within an amount that was paid: as it was typed from the receipt, or else as the rate gives it. */
export const taxesPaid = (amount: number, rate: AppliedRate | null, typed: TypedTaxes = []) =>
  taxLine(amount, rate && { ...rate, inclusive: true }).taxes.map((tax, part) => typed[part] ?? tax);

export const typedTotal = (typed: TypedTaxes) => sumBy(typed, (tax) => tax ?? 0);

/** An expense's tax for each part of its rate. With no rate that could hold it, it stays whole. */
export function splitExpenseTax({ amount, tax, rate, typedTaxes }: Taxed) {
  if (!holdsTax(rate) || tax === 0) return { rate: null, taxes: [tax] };
  return { rate, taxes: typedTaxes ? taxesPaid(amount, rate, typedTaxes) : amongParts(tax, rate) };
}

export const lacksRate = ({ tax, rate }: Pick<Expense, 'tax' | 'rate'>) => tax > 0 && !holdsTax(rate);

/** Where only the sum was kept, it was typed if the rate does not give it. */
export function typedTaxesOf({ amount, tax, rate, typedTaxes }: Taxed): TypedTaxes {
  if (typedTaxes) return typedTaxes;
  if (tax === sum(taxesPaid(amount, rate))) return [];
  return holdsTax(rate) ? amongParts(tax, rate) : [tax];
}

const taxKey = ({ taxId, name }: TaxPart) => taxId ?? taxIdOf(name);

/** Under another rate, a typed figure stays with its tax. One that had no rate is divided among the parts. */
export function carryTypedTaxes(
  typed: TypedTaxes,
  from: AppliedRate | null,
  to: AppliedRate | null,
): TypedTaxes {
  if (!holdsTax(from))
    return holdsTax(to) && typedTotal(typed) > 0 ? amongParts(typedTotal(typed), to) : typed;
  const parts = to?.parts ?? [];
  if (from.id === to?.id && from.parts.length === parts.length) return typed;
  const keys = from.parts.map(taxKey);
  // Two parts of one rate can belong to one tax, so each figure is taken once.
  return parts.map((part) => {
    const place = keys.indexOf(taxKey(part));
    if (place >= 0) keys[place] = '';
    return typed[place] ?? null;
  });
}
