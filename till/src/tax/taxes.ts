import { Refusal } from '@point-sale/core/refusal';
import { taxIdOf } from '@point-sale/core/tax/names';
import type { TaxPart, TaxRate } from '@point-sale/core/tax/schemas';
import { standingTax, standingTaxes, taxListOf, type TaxList } from '@point-sale/core/tax/taxes';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { readRecords } from '../log/records';
import type { Operator } from '../operations/operator';
import type { Writer } from '../operations/write';

export const readTaxList = async (db: Database) =>
  taxListOf(await readRecords(db, ['tax', 'taxRate', 'taxPercent']));

/** The taxes that a rate's part can belong to, each with its registration number. */
export const listTaxes = async ({ till }: Operator) => standingTaxes(await readTaxList(till.db));
listTaxes.reads = topics();

export const readRegistrations = async (db: Database) =>
  standingTaxes(await readTaxList(db)).flatMap(({ name, number }) => (number ? { name, number } : []));

export function findTaxNamed(list: TaxList, name: string) {
  const found = [...standingTaxes(list), ...list.all.values()].find(
    (tax) => taxIdOf(tax.name) === taxIdOf(name),
  );
  return found && standingTax(list, found.id);
}

/** Only the name travels, so that a number which another tablet gave the same tax meanwhile stays. */
function addTaxNamed({ edit }: Writer, list: TaxList, name: string) {
  let id = taxIdOf(name);
  // A tax that was renamed keeps the id of its first name.
  while (list.all.has(id)) id += '+';
  return edit('tax', { id, name: '', number: '', mergedIntoId: null }, { name });
}

/** Gives each part the tax that it names, and adds those that the business does not have yet. */
export async function pickTaxes(writer: Writer, rate: TaxRate, parts: TaxPart[]): Promise<TaxPart[]> {
  const list = await readTaxList(writer.db);
  return parts.map(({ name: typed, pct }, index) => {
    const name = typed.trim() || (parts.length === 1 ? rate.name.trim() : '');
    if (!name) throw new Refusal('invalid', 'Enter a name.').at(`parts.${index}.name`);
    const tax = findTaxNamed(list, name) ?? addTaxNamed(writer, list, name);
    return { name: tax.name, pct, taxId: tax.id };
  });
}
