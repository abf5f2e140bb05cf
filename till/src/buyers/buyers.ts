import type { Buyer } from '@point-sale/core/buyers/schemas';
import { searchWords } from '@point-sale/core/catalog/search';
import { changedFields } from '@point-sale/core/log/edits';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { readRecord, readRecords } from '../log/records';
import { requirePermission, type Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';

type Known = Pick<Buyer, 'name'> & Partial<Omit<Buyer, 'archived'>>;

const blank = { address: '', taxNumber: '', certificate: '', archived: false };

/** Without letter case, accents, spaces or punctuation. */
const keyOf = (text: string) => searchWords(text).join('');

export const readBuyers = async (db: Database) =>
  (await readRecords(db, ['buyer'])).buyer.filter(({ archived }) => !archived);

/** The newest first. */
export async function listBuyers(operator: Operator): Promise<Buyer[]> {
  await requirePermission(operator, 'sell');
  return (await readBuyers(operator.till.db)).reverse();
}
listBuyers.reads = topics();

/** Returns a search of their names, tax numbers and certificates, which is quick enough for every keystroke. */
export function searchOf(buyers: readonly Buyer[]) {
  const keys = buyers.map(({ name, taxNumber, certificate }) =>
    [name, taxNumber, certificate].map(keyOf).join(' '),
  );
  return (text: string) => {
    const words = searchWords(text);
    return buyers.filter((_, index) => words.every((word) => keys[index]?.includes(word)));
  };
}

/** The same tax number or the same name is the same buyer, so correcting either one adds no second. */
export function findBuyer(buyers: readonly Buyer[], { name, taxNumber = '' }: Known): Buyer | undefined {
  const withSame = (field: 'name' | 'taxNumber', key: string) =>
    key ? buyers.filter((buyer) => keyOf(buyer[field]) === key) : [];
  const [named, numbered] = [withSame('name', keyOf(name)), withSame('taxNumber', keyOf(taxNumber))];
  return numbered.find((buyer) => named.includes(buyer)) ?? numbered[0] ?? named[0];
}

/** Details that are as the form had `shown` them may be blank or out of date, so a saved buyer keeps their own. */
export async function recordBuyer(
  { db, edit, record, newId }: Writer,
  { id = newId(), ...known }: Known,
  shown: Partial<Known> = {},
) {
  const stored = findBuyer(await readBuyers(db), known);
  if (stored) edit('buyer', stored, changedFields(shown, known));
  else record('buyer', { ...blank, ...changedFields(blank, known), name: known.name, id });
}

/** A name that was typed in haste does not respell the one that invoices bear. */
export const rememberBuyer = (operator: Operator, known: Known) =>
  write(operator, async (writer) => {
    const { name } = findBuyer(await readBuyers(writer.db), known) ?? known;
    await recordBuyer(writer, { ...known, name });
  });

/** Archiving forgets a buyer. Their invoices keep their own copy of the details. */
export const editBuyer = (operator: Operator, id: string, fields: Partial<Omit<Buyer, 'id'>>) =>
  write(operator, async ({ db, edit }) => {
    const buyer = await readRecord(db, 'buyer', id);
    if (buyer) edit('buyer', buyer, fields);
  });
