import { compareText, groupBy } from '../collections';
import { sum, sumBy } from '../money/arithmetic';
import { ratePct } from '../tax/line-tax';
import type { TaxPart } from '../tax/schemas';
import { taxClassOf, treatmentOf, treatments, type TaxClass, type Treatment } from './tax-class';
import { soldSources, type TaxEntry, type TaxSource } from './tax-entries';

export interface Flow {
  sales: number;
  refunds: number;
  net: number;
}

interface ClassRow extends TaxClass {
  classKey: string;
  treatment: Treatment;
}

export interface SalesTaxRow extends ClassRow {
  base: Flow;
  tax: Flow;
  parts: (TaxPart & { tax: Flow })[];
}

export interface PaidTaxRow extends ClassRow {
  source: 'purchase' | 'expense';
  base: number;
  tax: number;
  parts: (TaxPart & { tax: number })[];
}

/** One tax, such as GST, over every rate that holds it. Nulls are for tax paid with no rate stated. */
export interface TaxBalance {
  taxId: string | null;
  name: string | null;
  collected: number;
  paid: number;
  payable: number;
}

export type TaxSummary = ReturnType<typeof summarizeTaxEntries>;

const pctOf = ({ rate }: TaxClass) => (rate ? ratePct(rate) : 0);
const nameOf = ({ rate, exemption }: TaxClass) => rate?.name ?? exemption ?? '';

function byClass(entries: readonly TaxEntry[], sources: readonly TaxSource[]) {
  const wanted = entries.filter(({ source }) => sources.includes(source));
  return [...groupBy(wanted, ({ classKey }) => classKey)]
    .map(([classKey, group]) => {
      const taxClass = taxClassOf(classKey);
      const row: ClassRow = { ...taxClass, classKey, treatment: treatmentOf(taxClass) };
      return { row, group, parts: row.treatment === 'standard' ? (row.rate?.parts ?? []) : [] };
    })
    .sort(
      ({ row: a }, { row: b }) =>
        treatments.indexOf(a.treatment) - treatments.indexOf(b.treatment) ||
        pctOf(b) - pctOf(a) ||
        compareText(nameOf(a), nameOf(b)),
    );
}

function flowOf(entries: readonly TaxEntry[], valueOf: (entry: TaxEntry) => number): Flow {
  const from = (source: TaxSource) =>
    sumBy(entries, (entry) => (entry.source === source ? valueOf(entry) : 0));
  const [sales, refunds] = [from('sale'), from('refund')];
  return { sales, refunds, net: sales - refunds };
}

const baseOf = ({ base }: TaxEntry) => base;
const taxOf = ({ taxes }: TaxEntry) => sum(taxes);
const partOf = (index: number) => (entry: TaxEntry) => entry.taxes[index] ?? 0;

const salesRows = (entries: readonly TaxEntry[]): SalesTaxRow[] =>
  byClass(entries, soldSources).map(({ row, group, parts }) => ({
    ...row,
    base: flowOf(group, baseOf),
    tax: flowOf(group, taxOf),
    parts: parts.map((part, index) => ({ ...part, tax: flowOf(group, partOf(index)) })),
  }));

const paidRows = (entries: readonly TaxEntry[], source: PaidTaxRow['source']): PaidTaxRow[] =>
  byClass(entries, [source]).map(({ row, group, parts }) => ({
    ...row,
    source,
    base: sumBy(group, baseOf),
    tax: sumBy(group, taxOf),
    parts: parts.map((part, index) => ({ ...part, tax: sumBy(group, partOf(index)) })),
  }));

function balancesOf(sales: readonly SalesTaxRow[], purchases: readonly PaidTaxRow[]): TaxBalance[] {
  const amountOf = (part: TaxPart | null, collected: number, paid: number) => ({ part, collected, paid });
  const amounts = [
    ...sales.flatMap(({ parts }) => parts.map((part) => amountOf(part, part.tax.net, 0))),
    ...purchases.flatMap(({ parts }) => parts.map((part) => amountOf(part, 0, part.tax))),
    ...purchases.flatMap(({ rate, tax }) => (!rate && tax !== 0 ? amountOf(null, 0, tax) : [])),
  ];
  return [...groupBy(amounts, ({ part }) => part?.taxId ?? null)].map(([taxId, group]) => {
    const [collected, paid] = [sumBy(group, (one) => one.collected), sumBy(group, (one) => one.paid)];
    return { taxId, name: group[0]?.part?.name ?? null, collected, paid, payable: collected - paid };
  });
}

/** The figures of a return, from restated entries. It only adds: no tax is worked out again. */
export function summarizeTaxEntries(entries: readonly TaxEntry[]) {
  const sales = salesRows(entries);
  const purchases = [...paidRows(entries, 'purchase'), ...paidRows(entries, 'expense')];
  const tax = flowOf(entries, taxOf);
  const paid = sumBy(purchases, (row) => row.tax);
  return {
    sales,
    purchases,
    balances: balancesOf(sales, purchases),
    /** All sales without tax, however they were taxed. */
    base: flowOf(entries, baseOf),
    tax,
    /** The part of `base.net` that was charged tax. */
    taxableBase: sumBy(sales, (row) => (row.treatment === 'standard' ? row.base.net : 0)),
    purchasesBase: sumBy(purchases, (row) => row.base),
    collected: tax.net,
    paid,
    /** Negative when more was paid than collected. */
    payable: tax.net - paid,
  };
}

/** Purchases are no part of the return of a business that reclaims nothing, unless some do state tax. */
export const showsPurchases = ({ purchases }: TaxSummary, reclaimsTax: boolean) =>
  reclaimsTax || purchases.some(({ tax }) => tax !== 0);

/** What the tax report and a return both show. */
export type TaxStatement = TaxSummary & { showsPurchases: boolean };
