import { reclaimsTax } from '@point-sale/core/business/schemas';
import { RETURNS_SUBJECT, returnsIn, standing } from '@point-sale/core/filing/history';
import { CALENDAR_QUARTERS, filingPeriod } from '@point-sale/core/filing/rhythm';
import type { FiledFigures } from '@point-sale/core/filing/schemas';
import { addEntries, subtractEntries } from '@point-sale/core/reports/tax-entries';
import { addDays, type Day } from '@point-sale/core/time/days';
import type { Database } from '../database/tables';
import { readSubject } from '../log/changes';
import { readRecords } from '../log/records';
import type { Workplace } from '../operations/operator';
import { readRestate, readTaxEntries } from '../reports/tax-entries';
import { readRegistrations } from '../tax/taxes';

const FIRST_DAY = '0001-01-01';

/** Oldest first, with the withdrawn ones. */
export const readReturns = async (db: Database) =>
  returnsIn(await readSubject(db, RETURNS_SUBJECT)).flatMap(({ figures, ...marked }) =>
    figures ? { ...marked, figures } : [],
  );

export type NextReturn = Awaited<ReturnType<typeof readNextReturn>>;

/**
 * The return that would be filed now: its own days, plus what the filed days come to now less all that has
 * been filed. Without `through`, it runs to the end of its period. Call it inside a transaction.
 */
export async function readNextReturn(db: Database, { business, day: today }: Workplace, through?: Day) {
  const storeIds = (await readRecords(db, ['store'])).store.map(({ id }) => id);
  const covering = (from: Day, to: Day) => ({ storeIds, range: { from, to } });
  const rhythm = business.filingRhythm ?? CALENDAR_QUARTERS;
  const filed = standing(await readReturns(db));
  const last = filed.at(-1);

  async function startOfFirstPeriod() {
    const entries = await readTaxEntries(db, covering(FIRST_DAY, today), 'month');
    const [earliest = today] = [
      today,
      through ?? today,
      ...entries.map(({ period }) => `${period}-01`),
    ].sort();
    return filingPeriod(rhythm, earliest).from;
  }
  const from = last ? addDays(last.through, 1) : await startOfFirstPeriod();
  const own = covering(from, through ?? filingPeriod(rhythm, from).to);
  const filedDays = covering(FIRST_DAY, addDays(from, -1));

  const ownDays = addEntries(await readTaxEntries(db, own, 'month'));
  const adjustments = subtractEntries(
    await readTaxEntries(db, filedDays, 'month'),
    filed.flatMap(({ figures }) => [...figures.ownDays, ...figures.adjustments]),
  );
  const restate = await readRestate(db);
  const classKeys = new Set([...ownDays, ...adjustments].map(({ classKey }) => classKey));
  const figures: FiledFigures = {
    ownDays,
    adjustments,
    classes: [...classKeys].map((classKey) => [classKey, restate(classKey)]),
    registrations: await readRegistrations(db),
    reclaimsTax: reclaimsTax(business),
    reference: '',
  };
  return { filed, filedDays, own, figures };
}
