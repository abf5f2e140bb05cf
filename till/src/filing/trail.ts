import { compareText } from '@point-sale/core/collections';
import { fromRuns } from '@point-sale/core/filing/number-runs';
import type { FiledFigures, ReturnContents } from '@point-sale/core/filing/schemas';
import { restateAsFiled } from '@point-sale/core/filing/statement';
import { Refusal } from '@point-sale/core/refusal';
import { noParty, type TaxFigure } from '@point-sale/core/reports/tax-documents';
import { subtractEntries, taxSources } from '@point-sale/core/reports/tax-entries';
import { addDays, type Day } from '@point-sale/core/time/days';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readRestate } from '../reports/tax-entries';
import { firstDocuments, readTrail, type TaxTrail, type Tracing } from '../reports/tax-documents';
import { readFiledContents, readLateContents } from './contents';
import { readNextReturn, readReturns } from './next-return';
import type { WhichReturn } from './returns';

type Documents = Omit<TaxTrail, 'restate'>;

const inDayOrder = <Item extends { day: Day }>(items: readonly Item[]) =>
  [...items].sort((a, b) => compareText(a.day, b.day));

const documentsOf = (
  { salesDays, ownDocuments, adjustingDocuments }: ReturnContents,
  from: Day,
): Documents => ({
  salesDays: inDayOrder(salesDays).map(({ added, removed, ...day }) => ({
    ...day,
    isAdjustment: day.day < from,
    signs: () =>
      new Map<string, 1 | -1>([
        ...fromRuns(added).map((number) => [number, 1] as const),
        ...fromRuns(removed).map((number) => [number, -1] as const),
      ]),
  })),
  others: [
    ...inDayOrder(adjustingDocuments).map((document) => ({ ...document, isAdjustment: true })),
    ...inDayOrder(ownDocuments).map((document) => ({ ...document, isAdjustment: false })),
  ],
});

/** A filed sale that the server refused, and that was then withdrawn, is on no tablet. One line stands for all such. */
async function withMissing(db: Database, documents: Documents, { adjustments }: FiledFigures, from: Day) {
  const figure = { sources: taxSources, onlyAdjustments: true };
  const found = await firstDocuments(
    db,
    { ...documents, restate: (key) => key },
    { figure, limit: Infinity },
  );
  const entries = subtractEntries(
    adjustments,
    found.flatMap((document) => document.entries),
  );
  const day = addDays(from, -1);
  const missing = { ...noParty, id: 'missing', kind: 'missing', shownIn: '', number: '' } as const;
  return { ...documents, others: [{ ...missing, day, entries, isAdjustment: true }, ...documents.others] };
}

/** A filed return's documents as they were then, or the next one's as they are now. */
export async function readReturnTrail(
  operator: Operator,
  which: WhichReturn,
  figure?: TaxFigure,
): Promise<TaxTrail> {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'manageTaxes');
  if ('id' in which) {
    const filed = (await readReturns(db)).find(({ id }) => id === which.id);
    if (!filed) throw new Refusal('noSuchReturn', 'There is no such return.');
    const documents = documentsOf(await readFiledContents(db, [filed]), filed.from);
    return {
      ...(await withMissing(db, documents, filed.figures, filed.from)),
      restate: restateAsFiled(filed.figures, await readRestate(db)),
    };
  }
  const next = await db.transaction().execute((trx) => readNextReturn(trx, workplace, which.through));
  const { from } = next.own.range;
  const late = await withMissing(db, documentsOf(await readLateContents(db, next), from), next.figures, from);
  const own = await readTrail(db, next.own, figure);
  return {
    ...own,
    salesDays: [...late.salesDays, ...own.salesDays],
    others: [...late.others, ...own.others],
  };
}

/** The first `limit` documents behind a figure of a return. */
export const listReturnDocuments = async (operator: Operator, which: WhichReturn, tracing: Tracing) =>
  firstDocuments(operator.till.db, await readReturnTrail(operator, which, tracing.figure), tracing);
listReturnDocuments.reads = topics('sales', 'purchasing', 'expenses');
