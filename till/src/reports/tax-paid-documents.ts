import { compareText } from '@point-sale/core/collections';
import { noParty, type TaxDocument } from '@point-sale/core/reports/tax-documents';
import type { Database } from '../database/tables';
import type { Covered } from './scope';
import { entryOfExpense, readExpensesIn } from './tax-entries';

async function readPurchaseDocuments(db: Database, covered: Covered): Promise<TaxDocument[]> {
  return [];
}

/** The purchases and expenses of some days, oldest first. */
export async function readPaidDocuments(db: Database, covered: Covered): Promise<TaxDocument[]> {
  const expenses = (await readExpensesIn(db, covered)).map((expense): TaxDocument => {
    const { id, day, category, note } = expense;
    const entries = [entryOfExpense(expense)];
    return { ...noParty, id, kind: 'expense', shownIn: id, day, number: note, party: category, entries };
  });
  return [...(await readPurchaseDocuments(db, covered)), ...expenses].sort(
    (a, b) => compareText(a.day, b.day) || compareText(a.id, b.id),
  );
}
