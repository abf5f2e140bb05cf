import assert from 'node:assert/strict';
import { sumBy } from '@point-sale/core/money/arithmetic';
import type { TaxFigure } from '@point-sale/core/reports/tax-documents';
import { paidSources, soldSources } from '@point-sale/core/reports/tax-entries';
import type { TaxSummary } from '@point-sale/core/reports/tax-summary';
import { listFiledReturns, readTaxReturn, type WhichReturn } from '@point-sale/till/filing/returns';
import { listReturnDocuments } from '@point-sale/till/filing/trail';
import type { Operator } from '@point-sale/till/operations/operator';
import { readTaxReport } from '@point-sale/till/reports/tax-report';

const ALL_DAYS = { from: '0001-01-01', to: '9998-12-31' };

/** Each tax collected and paid, and the bases, without those that come to nothing. */
function totalsOf(summaries: readonly TaxSummary[]) {
  const totals = new Map<string, number>();
  const add = (name: string, amount: number) => totals.set(name, (totals.get(name) ?? 0) + amount);
  for (const { base, purchasesBase, balances } of summaries) {
    add('sold', base.net);
    add('bought', purchasesBase);
    for (const { taxId, collected, paid } of balances) {
      add(`${taxId} collected`, collected);
      add(`${taxId} paid`, paid);
    }
  }
  return Object.fromEntries([...totals].filter(([, amount]) => amount !== 0));
}

async function checkDocuments(operator: Operator, which: WhichReturn, summary: TaxSummary) {
  async function check(figure: TaxFigure, column: 'base' | 'tax', expected: number) {
    const documents = await listReturnDocuments(operator, which, { figure, limit: Infinity });
    const found = sumBy(documents, (document) => document[column]);
    assert.ok(
      found === expected,
      `The documents of ${JSON.stringify(figure)} come to ${found}, not ${expected}.`,
    );
    assert.ok(
      documents.every(({ kind }) => kind !== 'missing'),
      'An adjustment has no document.',
    );
  }
  await check({ sources: soldSources }, 'base', summary.base.net);
  await check({ sources: paidSources }, 'base', summary.purchasesBase);
  for (const { taxId, collected, paid } of summary.balances) {
    await check({ sources: soldSources, taxId }, 'tax', collected);
    await check({ sources: paidSources, taxId }, 'tax', paid);
  }
}

/** Throws unless the filed returns, the adjustments and the open days add up to the whole, for each tax. */
export async function checkEveryCentFiledOnce(operator: Operator): Promise<void> {
  const filed = (await listFiledReturns(operator)).filter(({ filing }) => !filing.withdrawal);
  const rest = await readTaxReturn(operator, { through: ALL_DAYS.to });
  const whole = await readTaxReport(operator, { storeId: null, range: ALL_DAYS, by: 'month' });
  assert.ok(rest);
  assert.deepEqual(totalsOf([...filed, rest]), totalsOf([whole]));
}

/** Throws unless each return's documents add up to its figures, and so do those of all that is not filed. */
export async function checkEveryCentTraced(operator: Operator): Promise<void> {
  const filed = (await listFiledReturns(operator)).map(({ filing }) => ({ id: filing.id }));
  for (const which of [...filed, { through: ALL_DAYS.to }]) {
    const view = await readTaxReturn(operator, which);
    assert.ok(view);
    await checkDocuments(operator, which, view);
  }
}
