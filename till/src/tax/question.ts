import { tabletLetters } from '@point-sale/core/business/numbering';
import { localValue } from '../database/local-values';
import { topics } from '../log/news';
import { readRecords } from '../log/records';
import { readWorkplace, type Operator } from '../operations/operator';

const skipped = localValue<true>('taxQuestionSkipped');

/** "How do you charge tax?" is asked on the tablet that created the business, until a rate is added or it is skipped. */
export async function isTaxQuestionOpen(operator: Operator): Promise<boolean> {
  const { db, session } = operator.till;
  if (session.letters !== tabletLetters(1) || (await skipped.read(db))) return false;
  const { can } = await readWorkplace(operator);
  return can('manageTaxes') && (await readRecords(db, ['taxRate'])).taxRate.length === 0;
}
isTaxQuestionOpen.reads = topics();

export async function skipTaxQuestion({ till }: Operator): Promise<void> {
  await skipped.write(till.db, true);
  till.announce('local', 'setUp');
}
