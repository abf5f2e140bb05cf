import { z } from 'zod';
import { groupBy } from '../collections';
import { LIMITS } from '../limits';
import { sumBy } from '../money/arithmetic';

export const soldSources = ['sale', 'refund'] as const;
export const paidSources = ['purchase', 'expense'] as const;
export const taxSources = [...soldSources, ...paidSources] as const;

export const taxClassKeyField = z.string().max(5000);

/** Stored figures of one class, added up. A refund's are positive; a return to a vendor's are negative. */
export const taxEntry = z.object({
  source: z.enum(taxSources),
  classKey: taxClassKeyField,
  /** Without tax. */
  base: z.int(),
  /** One for each part of the rate. With no rate, tax that a document stated as one sum. */
  taxes: z.array(z.int()).max(LIMITS.partsPerRate),
});
export type TaxEntry = z.infer<typeof taxEntry>;
export type TaxSource = TaxEntry['source'];

/** One entry for each source and class, without those that come to nothing. */
export const addEntries = (entries: readonly TaxEntry[]): TaxEntry[] =>
  [...groupBy(entries, ({ source, classKey }) => source + classKey).values()].flatMap((group) => {
    const base = sumBy(group, (entry) => entry.base);
    const all = Array.from({ length: LIMITS.partsPerRate }, (_, index) =>
      sumBy(group, (entry) => entry.taxes[index] ?? 0),
    );
    const taxes = all.slice(0, all.findLastIndex((tax) => tax !== 0) + 1);
    const [first] = group;
    return first && (base !== 0 || taxes.length > 0)
      ? { source: first.source, classKey: first.classKey, base, taxes }
      : [];
  });

export const negated = (entry: TaxEntry): TaxEntry => ({
  ...entry,
  base: 0 - entry.base,
  taxes: entry.taxes.map((tax) => 0 - tax),
});

export const subtractEntries = (entries: readonly TaxEntry[], others: readonly TaxEntry[]) =>
  addEntries([...entries, ...others.map(negated)]);

/** Gives the key of a stored class as a report names it. */
export type Restate = (classKey: string) => string;

export const restated = <Entry extends TaxEntry>(entries: readonly Entry[], restate: Restate): Entry[] =>
  entries.map((entry) => ({ ...entry, classKey: restate(entry.classKey) }));
