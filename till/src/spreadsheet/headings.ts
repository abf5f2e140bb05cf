import { foldText } from '@point-sale/core/catalog/search';
import { groupBy } from '@point-sale/core/collections';
import { currencies } from '@point-sale/core/money/currency';
import { Refusal } from '@point-sale/core/refusal';
import { MOST_COLUMNS, type Cell } from './sheet';

/**
 * For each field, the headings that can hold it, the best first. Letter case, accents, spaces, punctuation and a
 * currency at the end do not matter. One that ends in ` {store}` takes a store's name there.
 */
export type Synonyms<Field extends string = string> = Record<Field, readonly string[]>;

export interface FileColumn {
  place: number;
  /** As a spreadsheet names it: A, B, AA. */
  letters: string;
  heading: string;
  /** Its first few different values. None means that the whole column is blank. */
  samples: string[];
}

/** The column that holds each field, or null if none does. */
export type Mapping<Field extends string> = Record<Field, FileColumn | null>;

const STORE = ' {store}';
const LONGEST_HEADING = 120;
/** A question mark stays, since "In stock?" is not "In stock". */
const WORD = /[^\s!-/:->@[-`{-~£¥\u20a0-\u20c0‘’“”–—]+/g;
/** As in "Stock (pcs)". It could change the meaning, so any other fitting column is preferred. */
const REMARK = /\([^\d()]{1,8}\)$/;
const currencyCodes = new Set(currencies.map(({ code }) => code.toLowerCase()));

const wordsOf = (heading: string) => foldText(heading).replace(/#/g, ' no ').match(WORD) ?? [];
export const headingKey = (heading: string) => wordsOf(heading).join('');

interface Reading<Field> {
  field: Field;
  /** The synonym's place in its field's list. */
  rank: number;
  currency?: string;
  remarked?: boolean;
  store?: string;
  /** "Price [Quay]" and "Current quantity Quay" name a store, where "Price per kg" may not. */
  surelyStore?: boolean;
}

const indexes = new WeakMap<Synonyms, unknown>();

function indexOf<Field extends string>(synonyms: Synonyms<Field>) {
  const entries = (Object.keys(synonyms) as Field[]).flatMap((field) =>
    synonyms[field].map((synonym, rank) => ({ field, rank, synonym })),
  );
  return groupBy(entries, ({ synonym }) =>
    synonym.endsWith(STORE) ? headingKey(synonym.replace(STORE, '')) + STORE : headingKey(synonym),
  );
}

function headingReader<Field extends string>(synonyms: Synonyms<Field>) {
  const byKey = (indexes.get(synonyms) ?? indexOf(synonyms)) as ReturnType<typeof indexOf<Field>>;
  indexes.set(synonyms, byKey);

  return (heading: string): Reading<Field>[] => {
    if (heading.length > LONGEST_HEADING) return [];
    const key = headingKey(heading);
    const currency = key.slice(-3);
    const plain =
      byKey.get(key) ??
      (currencyCodes.has(currency) && byKey.get(key.slice(0, -3))?.map((entry) => ({ ...entry, currency })));
    if (plain) return plain;
    const remarked = REMARK.test(heading) && byKey.get(headingKey(heading.replace(REMARK, '')));
    if (remarked) return remarked.map((entry) => ({ ...entry, remarked: true }));

    let start = '';
    let longest: Reading<Field>[] = [];
    for (const { 0: word, index } of heading.matchAll(WORD)) {
      start += foldText(word);
      const found = byKey.get(start + STORE);
      const rest = found && heading.slice(index + word.length);
      const store = rest?.replace(/[\s_[\]]+/g, ' ').trim();
      if (!found || !rest || !store) continue;
      const surelyStore = (synonym: string) => rest.endsWith(']') || synonym.split(' ').length > 2;
      longest = found.map((entry) => ({ ...entry, store, surelyStore: surelyStore(entry.synonym) }));
    }
    return longest;
  };
}

/** Counts the different fields that a row would name if it were the header. */
export function headingCounter(synonyms: Synonyms) {
  const read = headingReader(synonyms);
  return (cells: Cell[]) =>
    new Set(cells.slice(0, MOST_COLUMNS).flatMap((cell) => (cell && read(String(cell))[0]?.field) || []))
      .size;
}

/** The stores that have columns of their own. A name counts once it follows the headings of two fields. */
export function storesIn(columns: FileColumn[], synonyms: Synonyms): string[] {
  const read = headingReader(synonyms);
  const readings = columns.flatMap(({ heading }) => read(heading)[0] ?? []);
  return [...groupBy(readings, ({ store }) => store)].flatMap(([store, own]) =>
    store && new Set(own.map(({ field }) => field)).size > 1 ? [store] : [],
  );
}

/** For each field, the columns whose headings fit it, the best first. `store` is one of `storesIn`, if there are any. */
export function matchColumns<Field extends string>(
  columns: FileColumn[],
  synonyms: Synonyms<Field>,
  wanted: { currency: string; store?: string },
): Record<Field, FileColumn[]> {
  const read = headingReader(synonyms);
  const isDoubtful = ({ currency, remarked }: Reading<Field>) =>
    remarked ?? (!!currency && currency !== wanted.currency.toLowerCase());
  const readings = columns
    .flatMap((column) => read(column.heading).map((reading) => ({ ...reading, column })))
    .filter(({ store, surelyStore }) => !store || (wanted.store ? store === wanted.store : surelyStore))
    .sort((a, b) => Number(isDoubtful(a)) - Number(isDoubtful(b)) || a.rank - b.rank);
  const byField = groupBy(readings, ({ field }) => field as string);
  return Object.fromEntries(
    Object.keys(synonyms).map((field) => [field, byField.get(field)?.map(({ column }) => column) ?? []]),
  ) as Record<Field, FileColumn[]>;
}

/** Gives each field, in the order of `matches`, its best column that is still free. A blank column is the last resort. */
export function guessMapping<Field extends string>(matches: Record<Field, FileColumn[]>): Mapping<Field> {
  const taken = new Set<FileColumn | null>();
  const guesses = Object.entries<FileColumn[]>(matches).map(([field, columns]) => {
    const free = columns.filter((column) => !taken.has(column));
    const best = free.find(({ samples }) => samples.length > 0) ?? free[0] ?? null;
    taken.add(best);
    return [field, best];
  });
  return Object.fromEntries(guesses);
}

/** Asks about the first guessed column that shares its heading with another, since only the user can tell which is meant. */
export function questionAboutTwins<Field extends string>(
  columns: FileColumn[],
  mapping: Mapping<Field>,
  chosen: Partial<Mapping<Field>>,
): Refusal | null {
  const hasTwin = (column: FileColumn) =>
    columns.some((other) => other !== column && headingKey(other.heading) === headingKey(column.heading));
  for (const [field, column] of Object.entries<FileColumn | null>(mapping)) {
    if (!column || field in chosen || !hasTwin(column)) continue;
    const template = 'The file has two {{name}} columns. Choose one, or remove the other.';
    return new Refusal('header', template, { name: column.heading }, field);
  }
  return null;
}
