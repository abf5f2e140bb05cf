import { standing } from '@point-sale/core/filing/history';
import { Refusal } from '@point-sale/core/refusal';
import { taxClassOf } from '@point-sale/core/reports/tax-class';
import type { Tax } from '@point-sale/core/tax/schemas';
import { standingTax, standingTaxes, taxOfPart, type TaxList } from '@point-sale/core/tax/taxes';
import { rateOnDay } from '@point-sale/core/tax/lookup';
import type { Database } from '../database/tables';
import { readReturns } from '../filing/next-return';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { readStoreRates } from './rate-book';
import { findTaxNamed, readTaxList } from './taxes';

function taxesOfClass(list: TaxList, classKey: string): Tax[] {
  const { rate } = taxClassOf(classKey);
  return rate?.kind === 'standard' ? rate.parts.map((part) => taxOfPart(list, rate, part)) : [];
}

/** With any tax that only sales of the first release still name, so that it too can be merged. */
async function readEveryTax(db: Database): Promise<TaxList> {
  const list = await readTaxList(db);
  const sold = await db.selectFrom('dayTaxes').select('classKey').distinct().execute();
  const named = sold.flatMap(({ classKey }) => taxesOfClass(list, classKey));
  return { ...list, all: new Map([...named.map((tax) => [tax.id, tax] as const), ...list.all]) };
}

function requireTax({ all }: TaxList, id: string): Tax {
  const tax = all.get(id);
  if (!tax) throw new Refusal('noSuchTax', 'There is no such tax.');
  return tax;
}

export type TaxView = Awaited<ReturnType<typeof viewTaxes>>[number];

/** Each tax with the rates that charge it today, and the taxes that were merged into it. */
export async function viewTaxes(operator: Operator) {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'manageTaxes');
  const list = await readEveryTax(db);
  const { book } = await readStoreRates(db, workplace);
  const rates = [...book.rates.values()].flatMap(
    ({ id, archived }) => (!archived && rateOnDay(book, id, workplace.day)) || [],
  );
  return standingTaxes(list).map((tax) => ({
    ...tax,
    rateNames: rates
      .filter(
        (rate) =>
          rate.kind === 'standard' && rate.parts.some((part) => taxOfPart(list, rate, part).id === tax.id),
      )
      .map(({ name }) => name),
    merged: [...list.all.values()].filter(({ id }) => id !== tax.id && standingTax(list, id).id === tax.id),
  }));
}
viewTaxes.reads = topics();

export const editTax = (operator: Operator, id: string, fields: Partial<Pick<Tax, 'name' | 'number'>>) =>
  write(operator, async ({ db, edit }) => {
    const list = await readEveryTax(db);
    if (fields.name?.trim() === '') throw new Refusal('invalid', 'Enter a name.').at('name');
    const namesake = fields.name === undefined ? undefined : findTaxNamed(list, fields.name);
    if (namesake && namesake.id !== standingTax(list, id).id)
      throw new Refusal(
        'nameTaken',
        'There is already a tax with that name. Merge them if they are the same.',
      ).at('name');
    edit('tax', requireTax(list, id), fields);
  });

/** From now on, all that was ever charged or paid as one counts as the other. Filed returns stay as they were. */
export const mergeTaxes = (operator: Operator, id: string, intoId: string) =>
  write(operator, async ({ db, edit }) => {
    const list = await readEveryTax(db);
    const standingOf = (taxId: string) => standingTax(list, requireTax(list, taxId).id);
    const [tax, into] = [standingOf(id), standingOf(intoId)];
    if (tax.id !== into.id) edit('tax', tax, { mergedIntoId: into.id });
  });

/** Undoes a merge, unless a return has filed the two as one: its cents would then belong to neither. */
export const separateTax = (operator: Operator, id: string) =>
  write(operator, async ({ db, edit }) => {
    const list = await readEveryTax(db);
    const separated = edit('tax', requireTax(list, id), { mergedIntoId: null });
    const after = { ...list, all: new Map([...list.all, [id, separated]]) };
    const idsOf = (classKey: string) =>
      taxesOfClass(after, classKey)
        .map((tax) => tax.id)
        .join();
    const filedClasses = standing(await readReturns(db)).flatMap(({ figures }) => figures.classes);
    if (filedClasses.some(([stored, asFiled]) => idsOf(stored) !== idsOf(asFiled)))
      throw new Refusal('filed', 'A filed return counts these as one tax, so they cannot be separated.');
  });
