import { tabletLetters } from '@point-sale/core/business/numbering';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import { localValue } from '../database/local-values';
import { topics } from '../log/news';
import { readRecords } from '../log/records';
import { readWorkplace, type Operator } from '../operations/operator';
import { readStoreRates } from './rate-book';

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

/** "Do you reclaim tax?" is put to an owner once the business has a rate, until one of them answers. */
export async function isReclaimQuestionOpen(operator: Operator): Promise<boolean> {
  const { can, business } = await readWorkplace(operator);
  if (!can('manageTaxes') || business.reclaimsTax !== undefined) return false;
  return (await readRecords(operator.till.db, ['taxRate'])).taxRate.length > 0;
}
isReclaimQuestionOpen.reads = topics();

export type UsualRate = Awaited<ReturnType<typeof readUsualRate>>;

/** What a new rate starts as: like the business's default or, if that charges nothing, like a rate that does. */
export async function readUsualRate(operator: Operator) {
  const workplace = await readWorkplace(operator);
  const { business, store, day } = workplace;
  const { book } = await readStoreRates(operator.till.db, workplace);
  const usual = [business.defaultRateId, store.defaultRateId, ...book.rates.keys()]
    .map((id) => (id === null ? null : rateOnDay(book, id, day)))
    .find((rate) => rate?.kind === 'standard');
  return { inclusive: usual?.inclusive ?? false, taxName: usual?.parts[0]?.name ?? '' };
}
readUsualRate.reads = topics();
