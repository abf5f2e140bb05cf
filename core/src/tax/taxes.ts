import { compareText } from '../collections';
import { taxIdOf } from './names';
import type { AppliedRate, Tax, TaxPart, TaxPercent, TaxRate } from './schemas';
import { unnamedParts } from './unnamed-parts';

export interface TaxList {
  /** Merged ones too. */
  all: ReadonlyMap<string, Tax>;
  /** By rate: the id of the tax that its part with no name belongs to. */
  ofUnnamedPart: ReadonlyMap<string, string>;
}

const bareTax = (id: string, name: string): Tax => ({ id, name, number: '', mergedIntoId: null });

/** The business's taxes: those that it has saved, and any other that a rate names. */
export function taxListOf(records: { tax: Tax[]; taxRate: TaxRate[]; taxPercent: TaxPercent[] }): TaxList {
  const standard = new Set(records.taxRate.flatMap(({ id, kind }) => (kind === 'standard' ? id : [])));
  const percents = records.taxPercent.filter(
    ({ rateId, parts }) => standard.has(rateId) || parts.some(({ pct }) => pct > 0),
  );
  const unnamed = unnamedParts(records.taxRate, percents);
  const implied = [
    ...percents
      .flatMap(({ parts }) => parts)
      .flatMap(({ name, taxId }) => (name ? bareTax(taxId ?? taxIdOf(name), name) : [])),
    ...unnamed.map(({ name, likelyId }) => ({ ...bareTax(taxIdOf(name), name), mergedIntoId: likelyId })),
  ];
  // Of several spellings the last is kept: "VAT" rather than "Vat" or "V.A.T.".
  implied.sort((a, b) => b.name.length - a.name.length || compareText(b.name, a.name));
  const all = new Map(implied.map((tax) => [tax.id, tax]));
  for (const saved of records.tax)
    all.set(saved.id, { ...saved, name: saved.name || (all.get(saved.id)?.name ?? saved.id) });
  return { all, ofUnnamedPart: new Map(unnamed.map(({ rateId, name }) => [rateId, taxIdOf(name)])) };
}

/** Follows merges. Where two tablets merged two taxes into each other, the one with the lower id stands. */
export function standingTax({ all }: TaxList, id: string, name = id): Tax {
  const path: Tax[] = [];
  let tax = all.get(id) ?? bareTax(id, name);
  while (tax.mergedIntoId !== null && !path.includes(tax)) {
    path.push(tax);
    tax = all.get(tax.mergedIntoId) ?? bareTax(tax.mergedIntoId, tax.mergedIntoId);
  }
  const cycle = tax.mergedIntoId === null ? [] : path.slice(path.indexOf(tax));
  return cycle.reduce((lowest, other) => (other.id < lowest.id ? other : lowest), tax);
}

/** Those that have not been merged into another, by name. */
export const standingTaxes = (list: TaxList) =>
  [...list.all.values()]
    .filter(({ id }) => standingTax(list, id).id === id)
    .sort((a, b) => compareText(a.name, b.name));

type NamedRate = Pick<AppliedRate, 'id' | 'name' | 'parts'>;

function storedTaxId({ ofUnnamedPart }: TaxList, rate: NamedRate, part: TaxPart): string {
  const goesByRate = rate.parts.length === 1 && (part.name === '' || part.name === rate.name);
  return (
    part.taxId ?? (goesByRate ? ofUnnamedPart.get(rate.id) : undefined) ?? taxIdOf(part.name || rate.name)
  );
}

/** The tax that a part of a stored rate belongs to today. */
export const taxOfPart = (list: TaxList, rate: NamedRate, part: TaxPart) =>
  standingTax(list, storedTaxId(list, rate, part), part.name);

/** A percentage's parts as a document stores them: each under its tax's name of today, and with its id if need be. */
export const underTheirTaxes = (list: TaxList, { id, name }: Omit<NamedRate, 'parts'>, parts: TaxPart[]) =>
  parts.map((part): TaxPart => {
    const rate = { id, name, parts };
    const taxId = storedTaxId(list, rate, part);
    const named = { name: standingTax(list, taxId, part.name || name).name, pct: part.pct };
    return storedTaxId(list, rate, named) === taxId ? named : { ...named, taxId };
  });
