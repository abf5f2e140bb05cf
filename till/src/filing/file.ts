import { inBatches } from '@point-sale/core/collections';
import * as field from '@point-sale/core/fields';
import type { FilingRhythm } from '@point-sale/core/filing/rhythm';
import { FILED_PER_PAGE, type ReturnContents } from '@point-sale/core/filing/schemas';
import { statementOf } from '@point-sale/core/filing/statement';
import { Refusal } from '@point-sale/core/refusal';
import type { TaxSummary } from '@point-sale/core/reports/tax-summary';
import type { Day } from '@point-sale/core/time/days';
import { dequal } from 'dequal';
import { saveBusiness } from '../business/business';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { requireSync, writeOnline } from '../operations/write-online';
import type { SyncEngine } from '../sync/engine';
import { requireHistory } from '../sync/history';
import { readNextContents } from './contents';
import { readNextReturn } from './next-return';

export interface Filing {
  through: Day;
  reference?: string;
  /** What the owner was looking at. The return is refused if syncing changes it. */
  shown?: Pick<TaxSummary, 'sales' | 'purchases'>;
  isOpening?: boolean;
}

const figuresChanged = () =>
  new Refusal(
    'figuresChanged',
    'Something has just arrived that changes this return. Check its figures again.',
  );

function pagesOf(contents: ReturnContents): ReturnContents[] {
  const batches = <Item>(items: Item[]) => [...inBatches(items, FILED_PER_PAGE)];
  const days = batches(contents.salesDays);
  const [own, adjusting] = [batches(contents.ownDocuments), batches(contents.adjustingDocuments)];
  return Array.from({ length: Math.max(days.length, own.length, adjusting.length) }, (_, page) => ({
    salesDays: days[page] ?? [],
    ownDocuments: own[page] ?? [],
    adjustingDocuments: adjusting[page] ?? [],
  }));
}

/** Syncs, and marks the next return as filed once the server agrees. Pass the sync `engine` if one is running. */
export async function fileReturn(operator: Operator, filing: Filing, engine?: SyncEngine): Promise<string> {
  const { db } = operator.till;
  const { reference = '', shown, isOpening = false } = filing;
  const through = field.parseOrRefuse(field.day, filing.through);
  await requirePermission(operator, 'manageTaxes');
  await requireSync(operator.till, engine);
  await requireHistory(db);

  const workplace = await requirePermission(operator, 'manageTaxes');
  const next = await db.transaction().execute((trx) => readNextReturn(trx, workplace, through));
  const { from } = next.own.range;
  if (through < from) throw new Refusal('alreadyFiled', 'That day is already filed.');
  const { sales, purchases } = statementOf(next.figures);
  if (shown && !dequal([shown.sales, shown.purchases], [sales, purchases])) throw figuresChanged();
  // Listing a year's receipts takes a while, so it is done outside the write, where checkout can go on.
  const contents = await readNextContents(db, next);

  return writeOnline(operator, engine, async (writer) => {
    if (!dequal(await readNextReturn(writer.db, writer, through), next)) throw figuresChanged();
    const { record, day } = writer;
    const returnId = writer.newId();
    // The return goes last, so that no tablet has it without its figures.
    for (const page of pagesOf(contents)) record('filedPage', { returnId, ...page });
    const figuresId = record('filedFigures', { ...next.figures, reference });
    const followsId = next.filed.at(-1)?.id ?? null;
    if (isOpening && followsId)
      throw new Refusal('conflict', 'Another tablet has started the returns meanwhile.');
    return record('taxReturn', { day, from, through, followsId, figuresId, isOpening }, { id: returnId });
  });
}

/** What is already filed becomes a first return, so that only what changes those days later is declared. */
export async function startFiling(
  operator: Operator,
  { filedThrough, ...filingRhythm }: FilingRhythm & { filedThrough: Day | null },
  engine?: SyncEngine,
): Promise<void> {
  if (filedThrough) await fileReturn(operator, { through: filedThrough, isOpening: true }, engine);
  await saveBusiness(operator, { filingRhythm });
}

/** For the latest return, if it was marked by mistake. It stays listed, and counts as never filed. */
export async function withdrawReturn(
  operator: Operator,
  withdrawal: { returnId: string; reason: string },
  engine?: SyncEngine,
): Promise<void> {
  await requireSync(operator.till, engine);
  await writeOnline(operator, engine, ({ record, day }) =>
    record('taxReturnWithdrawal', { ...withdrawal, day }),
  );
}

export const saveReference = (operator: Operator, reference: { returnId: string; reference: string }) =>
  write(operator, ({ record }) => record('filedReference', reference));
