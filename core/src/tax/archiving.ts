import { byId } from '../collections';
import { ofKind, type Change, type ChangeOf } from '../log/changes';
import { Refusal } from '../refusal';
import { currentRate } from './lookup';
import type { TaxRate } from './schemas';

export const kindsThatChooseRates = ['business', 'store', 'category', 'product'] as const;

/** The rate that a definition names. The first release did not count archived products, so only the till does. */
function chosenRateId({ kind, data }: Change): string | null {
  if (kind === 'product') return data.archived ? null : data.taxRateId;
  if (kind === 'category') return data.archived ? null : data.defaultRateId;
  return kind === 'business' || kind === 'store' ? data.defaultRateId : null;
}

export const lacksReplacement = (rate: Partial<TaxRate>) =>
  rate.archived === true && rate.replacedById === null;

export const isRateInUse = (
  rates: ReadonlyMap<string, TaxRate>,
  rateId: string,
  chosenIds: (string | null)[],
) => chosenIds.some((id) => id !== null && currentRate({ rates }, id)?.id === rateId);

export const needsReplacement = () =>
  new Refusal('rateInUse', 'This rate is in use. Choose the rate that replaces it.').at('replacedById');

export function requireUnused({ data }: ChangeOf<'taxRate'>, records: readonly Change[]): void {
  const rates = byId(ofKind(records, 'taxRate').map((rate) => rate.data));
  if (isRateInUse(rates, data.id, records.map(chosenRateId))) throw needsReplacement();
}
