import { compareText } from '@point-sale/core/collections';
import { noParty, type ReportedDocument } from '@point-sale/core/reports/tax-documents';
import type { Database } from '../database/tables';
import { readPurchaseRegister } from '../purchasing/tax-paid';
import type { Covered } from './scope';
import { entryOfExpense, entryOfPurchase, readExpensesIn } from './tax-entries';

async function readPurchaseDocuments(db: Database, covered: Covered): Promise<ReportedDocument[]> {
  return (await readPurchaseRegister(db, covered.storeIds, covered.range)).map((purchase) => ({
    id: purchase.id,
    kind: purchase.type,
    shownIn: purchase.id,
    day: purchase.day,
    number: purchase.reference,
    party: purchase.vendorName,
    partyTaxNumber: purchase.vendorTaxNumber,
    invoiceNumber: purchase.invoiceNumber,
    entries: purchase.rates.map(entryOfPurchase),
  }));
}

/** The purchases and expenses of some days, oldest first. */
export async function readPaidDocuments(db: Database, covered: Covered): Promise<ReportedDocument[]> {
  const expenses = (await readExpensesIn(db, covered)).map((expense): ReportedDocument => {
    const { id, day, category, note } = expense;
    const entries = [entryOfExpense(expense)];
    return { ...noParty, id, kind: 'expense', shownIn: id, day, number: note, party: category, entries };
  });
  return [...(await readPurchaseDocuments(db, covered)), ...expenses].sort(
    (a, b) => compareText(a.day, b.day) || compareText(a.id, b.id),
  );
}
