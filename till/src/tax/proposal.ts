import type { DataOf, DefinitionKind } from '@point-sale/core/log/changes';
import { taxPercentId, type TaxPercent } from '@point-sale/core/tax/schemas';
import type { Workplace } from '../operations/operator';
import { storeRates, type RateRecords } from './rate-book';

export type Edit<Kind extends DefinitionKind> = Partial<DataOf<Kind>> & { id: string };

/** Edits that are about to be saved. These are all the records that decide a product's tax. */
export interface Proposal {
  business?: Edit<'business'>;
  store?: Edit<'store'>;
  category?: Edit<'category'>;
  /** With an id that no rate has, a new one. */
  taxRate?: Edit<'taxRate'>;
  /** It replaces the rate's percentage of that day, if there is one. */
  taxPercent?: Pick<TaxPercent, 'rateId' | 'from' | 'parts'> & { withdrawn?: boolean };
  products?: Edit<'product'>[];
}

const blankRate = {
  name: '',
  kind: 'standard',
  inclusive: false,
  archived: false,
  replacedById: null,
} as const;

const edited = <Record extends { id: string }>(record: Record, edit?: Partial<Record>): Record =>
  edit?.id === record.id ? { ...record, ...edit } : record;

function percentsAfter(percents: TaxPercent[], { taxPercent: proposed }: Proposal): TaxPercent[] {
  if (!proposed) return percents;
  const id = taxPercentId(proposed.rateId, proposed.from);
  return [
    ...percents.filter((other) => other.id !== id),
    { withdrawn: false, ...proposed, id, day: proposed.from },
  ];
}

/** How a store's products would resolve to rates if the proposal were saved. */
export function proposedRates(records: RateRecords, { business, store, day }: Workplace, proposal: Proposal) {
  const { taxRate, category } = proposal;
  const isNewRate = taxRate && !records.taxRate.some(({ id }) => id === taxRate.id);
  return storeRates(
    {
      tax: records.tax,
      category: records.category.map((record) => edited(record, category)),
      taxRate: isNewRate
        ? [...records.taxRate, { ...blankRate, ...taxRate }]
        : records.taxRate.map((record) => edited(record, taxRate)),
      taxPercent: percentsAfter(records.taxPercent, proposal),
    },
    { business: edited(business, proposal.business), store: edited(store, proposal.store), day },
  );
}
