import { z } from 'zod';
import { groupBy } from '../collections';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { sum, sumBy } from '../money/arithmetic';
import { taxClassOf, treatmentOf, type Treatment } from './tax-class';
import { addEntries, negated, taxEntry, type TaxEntry, type TaxSource } from './tax-entries';

/** `missing` stands for what was filed and is no longer held, such as a sale that the server refused. */
const documentKinds = [
  'sale',
  'refund',
  'delivery',
  'invoice',
  'vendorReturn',
  'charge',
  'creditNote',
  'expense',
  'missing',
] as const;

/** A document, with what it adds to a return. */
export const reportedDocument = z.object({
  id: z.string().max(200),
  kind: z.enum(documentKinds),
  /** The document whose screen shows it: a refund's sale, or else itself. */
  shownIn: z.string().max(200),
  day: field.day,
  /** The shop's own number for it, or an expense's note. */
  number: field.note,
  /** The vendor, or an expense's category. */
  party: field.shortText,
  partyTaxNumber: field.shortText,
  invoiceNumber: field.shortText,
  entries: z.array(taxEntry).max(LIMITS.linesPerDocument),
});
export type ReportedDocument = z.infer<typeof reportedDocument>;

export const noParty = { party: '', partyTaxNumber: '', invoiceNumber: '' };

/** What each document comes to `now`, less what has been `filed` of it. */
export function subtractDocuments(
  now: readonly ReportedDocument[],
  filed: readonly ReportedDocument[],
): ReportedDocument[] {
  const undone = filed.map((document) => ({ ...document, entries: document.entries.map(negated) }));
  return [...groupBy([...undone, ...now], ({ id }) => id).values()].flatMap((versions) => {
    const [latest, entries] = [versions.at(-1), addEntries(versions.flatMap((one) => one.entries))];
    return latest && entries.length > 0 ? { ...latest, entries } : [];
  });
}

/** One figure of a report, as what its documents have in common. */
export interface TaxFigure {
  sources: readonly TaxSource[];
  classKey?: string;
  /** With `classKey`: the index of one part of its rate. */
  part?: number;
  treatments?: readonly Treatment[];
  /** Null for tax that was stated with no rate. */
  taxId?: string | null;
  onlyAdjustments?: boolean;
}

function shareOfEntry({ source, classKey, base, taxes }: TaxEntry, figure: TaxFigure) {
  if (!figure.sources.includes(source) || (figure.classKey ?? classKey) !== classKey) return [];
  const taxClass = taxClassOf(classKey);
  if (figure.treatments && !figure.treatments.includes(treatmentOf(taxClass))) return [];
  const signed = (tax: number) => [source === 'refund' ? { base: 0 - base, tax: 0 - tax } : { base, tax }];

  if (figure.part !== undefined) return signed(taxes[figure.part] ?? 0);
  if (figure.taxId === undefined) return signed(sum(taxes));
  if (figure.taxId === null) return !taxClass.rate && sum(taxes) !== 0 ? signed(sum(taxes)) : [];
  const ofTax = (taxClass.rate?.parts ?? []).flatMap(({ taxId }, index) =>
    taxId === figure.taxId ? (taxes[index] ?? 0) : [],
  );
  return ofTax.length > 0 ? signed(sum(ofTax)) : [];
}

/** What restated entries add to a figure, with refunds negative. Null if they have no part in it. */
export function shareOfFigure(entries: readonly TaxEntry[], figure: TaxFigure) {
  const shares = entries.flatMap((entry) => shareOfEntry(entry, figure));
  if (shares.length === 0) return null;
  return { base: sumBy(shares, ({ base }) => base), tax: sumBy(shares, ({ tax }) => tax) };
}
