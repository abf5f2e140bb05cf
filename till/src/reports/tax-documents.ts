import type { ChangeOf } from '@point-sale/core/log/changes';
import { taxClassKey, taxClassOf } from '@point-sale/core/reports/tax-class';
import {
  noParty,
  shareOfFigure,
  type ReportedDocument,
  type TaxFigure,
} from '@point-sale/core/reports/tax-documents';
import {
  negated,
  paidSources,
  restated,
  soldSources,
  type Restate,
} from '@point-sale/core/reports/tax-entries';
import { withoutTax, type TaxedLine } from '@point-sale/core/tax/line-tax';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { documentsOn, readSalesDays, type StoreDay } from './documents-by-day';
import { openScope, type Covered, type ReportScope } from './scope';
import { readRestate, readSoldEntries } from './tax-entries';
import { readPaidDocuments } from './tax-paid-documents';

/** A day of a store, and which of its receipts count. */
export interface CountedDay extends StoreDay {
  isAdjustment: boolean;
  /** By number: 1 for one that counts, and -1 for one that is taken back. Without it, all count but the voided. */
  signs?: () => Map<string, 1 | -1>;
  /** As `readSalesDays` gave it when the day was counted. */
  events: number;
}

/** Where the documents of a report or a return are found. */
export interface TaxTrail {
  salesDays: CountedDay[];
  /** All but sales and refunds. */
  others: (ReportedDocument & { isAdjustment: boolean })[];
  restate: Restate;
}

const isPaid = ({ sources }: TaxFigure) => paidSources.some((source) => sources.includes(source));

/** Some days' documents as they now stand. With a `figure`, those that it cannot need may be left out. */
export async function readTrail(db: Database, covered: Covered, figure?: TaxFigure): Promise<TaxTrail> {
  const days = await readSalesDays(db, covered);
  const others = !figure || isPaid(figure) ? await readPaidDocuments(db, covered) : [];
  return {
    salesDays: days.map((day) => ({ ...day, isAdjustment: false })),
    others: others.map((document) => ({ ...document, isAdjustment: false })),
    restate: await readRestate(db),
  };
}

function documentOf(change: ChangeOf<'sale' | 'refund'>, sign: 1 | -1): ReportedDocument {
  const { id, kind, data } = change;
  const entries = (data.lines as TaxedLine[]).map((line) => ({
    source: kind,
    classKey: taxClassKey(line.rate, data.exemption),
    base: withoutTax(line),
    taxes: line.taxes,
  }));
  const shownIn = change.kind === 'sale' ? id : change.data.saleId;
  const { day, number } = data;
  return { ...noParty, id, kind, shownIn, day, number, entries: sign > 0 ? entries : entries.map(negated) };
}

const isOfExemptSales = ({ treatments, classKey }: TaxFigure) =>
  treatments?.every((treatment) => treatment === 'exemptSale') ??
  (classKey !== undefined && taxClassOf(classKey).exemption !== null);

/** The daily totals say which days to look in, so no table has to list every sale under every rate. */
async function* receiptsOn(db: Database, counted: CountedDay, restate: Restate, figure: TaxFigure) {
  const { storeId, day, isAdjustment } = counted;
  const covered = { storeIds: [storeId], range: { from: day, to: day } };
  const totals = restated(await readSoldEntries(db, covered, 'day'), restate);
  // The totals leave out a sale that was counted and has since been voided.
  const hasChanged = isAdjustment || counted.events !== (await readSalesDays(db, covered))[0]?.events;

  for (const source of soldSources.filter((one) => figure.sources.includes(one))) {
    if (!hasChanged && !shareOfFigure(totals, { ...figure, sources: [source] })) continue;
    const signs = counted.signs?.();
    for await (const page of documentsOn(db, source, counted, { onlyExempt: isOfExemptSales(figure) })) {
      yield page.flatMap(({ change, status }) => {
        const sign = signs ? signs.get(change.data.number) : status !== 'voided' && 1;
        return sign ? { ...documentOf(change, sign), isAdjustment } : [];
      });
    }
  }
}

/** A document with its entries restated, and its share of the figure that it was found for. */
export type TracedDocument = ReportedDocument & { isAdjustment: boolean; base: number; tax: number };

/** The documents that add up to a figure, a page at a time: adjustments first, and then by day. */
export async function* traceFigure(
  db: Database,
  { salesDays, others, restate }: TaxTrail,
  figure: TaxFigure,
) {
  const isWanted = ({ isAdjustment }: { isAdjustment: boolean }) => isAdjustment || !figure.onlyAdjustments;
  const withShares = (documents: TaxTrail['others']) =>
    documents.flatMap((document): TracedDocument[] => {
      const entries = restated(document.entries, restate);
      const share = shareOfFigure(entries, figure);
      return share ? [{ ...document, entries, ...share }] : [];
    });

  yield withShares(others.filter(isWanted));
  if (!soldSources.some((source) => figure.sources.includes(source))) return;
  for (const day of salesDays.filter(isWanted))
    for await (const page of receiptsOn(db, day, restate, figure)) yield withShares(page);
}

export interface Tracing {
  figure: TaxFigure;
  limit: number;
}

export async function firstDocuments(db: Database, trail: TaxTrail, { figure, limit }: Tracing) {
  const found: TracedDocument[] = [];
  for await (const page of traceFigure(db, trail, figure)) {
    found.push(...page.slice(0, limit - found.length));
    if (found.length === limit) break;
  }
  return found;
}

/** The first `limit` documents behind a figure of the tax report. */
export async function listTaxDocuments(operator: Operator, scope: ReportScope, tracing: Tracing) {
  const { db } = operator.till;
  return firstDocuments(db, await readTrail(db, await openScope(operator, scope), tracing.figure), tracing);
}
listTaxDocuments.reads = topics('sales', 'purchasing', 'expenses');
