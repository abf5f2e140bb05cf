import { tabletLetters } from '@point-sale/core/business/numbering';
import { readWorkplace, type Operator } from '../access/operator';
import { localValue } from '../database/local-values';
import { readRecords } from '../log/records';

// Skipping is no edit of the business: on a tablet that is behind, that would undo someone else's.
const skipped = localValue<true>('taxQuestionSkipped');

/** "How do you charge tax?" is asked on the tablet that created the business, until a rate is added or it is skipped. */
export async function isTaxQuestionOpen(operator: Operator): Promise<boolean> {
  const { db, session } = operator.till;
  if (session.letters !== tabletLetters(1) || (await skipped.read(db))) return false;
  const { can } = await readWorkplace(operator);
  return can('manageTaxes') && (await readRecords(db, ['taxRate'])).taxRate.length === 0;
}

export async function skipTaxQuestion({ till }: Operator): Promise<void> {
  await skipped.write(till.db, true);
  till.announce('local');
}
