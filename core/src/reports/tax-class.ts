import { isSameRate } from '../tax/same-rate';
import type { AppliedRate, RateKind, TaxPart, TaxRate } from '../tax/schemas';
import { taxOfPart, type TaxList } from '../tax/taxes';

export type ReportedRate = Omit<AppliedRate, 'inclusive'>;

/** What the tax report keeps apart: a rate at one set of percentages, no rate, or one reason for exempt sales. */
export interface TaxClass {
  rate: ReportedRate | null;
  exemption: string | null;
}

/** In the order in which the report lists them. */
export const treatments = ['standard', 'zero', 'exempt', 'untaxed', 'exemptSale'] as const;
export type Treatment = RateKind | 'untaxed' | 'exemptSale';

export const treatmentOf = ({ rate, exemption }: TaxClass): Treatment =>
  exemption !== null ? 'exemptSale' : (rate?.kind ?? 'untaxed');

type PartTuple = [name: string, pct: number, taxId?: string];
type RateTuple = [id: string, name: string, kind: RateKind, parts: PartTuple[]];

const toTuple = ({ name, pct, taxId }: TaxPart): PartTuple => (taxId ? [name, pct, taxId] : [name, pct]);
const toPart = ([name, pct, taxId]: PartTuple): TaxPart => (taxId ? { name, pct, taxId } : { name, pct });

/** A sync asks for the key of every line, and most have one of a few rates. */
const lastKeyed = new Map<string, { rate: ReportedRate; key: string }>();

/** Short text that is the same for every line of one class. */
export function taxClassKey(rate: ReportedRate | null, exemption: string | null): string {
  if (exemption !== null || !rate) return JSON.stringify(exemption);
  const last = lastKeyed.get(rate.id);
  if (last && isSameRate(last.rate, rate)) return last.key;
  const tuple: RateTuple = [rate.id, rate.name, rate.kind, rate.parts.map(toTuple)];
  const key = JSON.stringify(tuple);
  lastKeyed.set(rate.id, { rate, key });
  return key;
}

export function taxClassOf(key: string): TaxClass {
  const parsed = JSON.parse(key) as RateTuple | string | null;
  if (!Array.isArray(parsed)) return { rate: null, exemption: parsed };
  const [id, name, kind, parts] = parsed;
  return { rate: { id, name, kind, parts: parts.map(toPart) }, exemption: null };
}

/** A stored class under today's names, with each part's tax by id, so that a rename or a merge splits no row. */
export function restateClass(key: string, rates: ReadonlyMap<string, TaxRate>, taxes: TaxList): string {
  const { rate } = taxClassOf(key);
  if (!rate) return key;
  const name = rates.get(rate.id)?.name ?? rate.name;
  const parts = rate.parts.map((part) => {
    if (rate.kind !== 'standard') return { name, pct: part.pct };
    const tax = taxOfPart(taxes, rate, part);
    return { name: tax.name, pct: part.pct, taxId: tax.id };
  });
  return taxClassKey({ ...rate, name, parts }, null);
}
