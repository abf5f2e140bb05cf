import { Refusal } from '../refusal';
import type { Change } from '../sync/changes';
import { currentRate } from './lookup';
import type { TaxRate } from './schemas';

export const kindsThatChooseRates = ['business', 'store', 'category', 'product'] as const;

/** The rate that a definition names for itself or as a default. */
export function chosenRateId({ kind, data }: Change): string | null {
  if (kind === 'product') return data.archived ? null : data.taxRateId;
  if (kind === 'category') return data.archived ? null : data.defaultRateId;
  return kind === 'business' || kind === 'store' ? data.defaultRateId : null;
}

export const lacksReplacement = (rate: TaxRate) => rate.archived && rate.replacedById === null;

export const isRateInUse = (
  rates: ReadonlyMap<string, TaxRate>,
  rateId: string,
  chosenIds: (string | null)[],
) => chosenIds.some((id) => id !== null && currentRate({ rates }, id)?.id === rateId);

export const needsReplacement = () =>
  new Refusal('rateInUse', 'This rate is in use. Choose the rate that replaces it.').at('replacedById');
