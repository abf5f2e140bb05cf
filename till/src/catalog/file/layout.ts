import { Refusal } from '@point-sale/core/refusal';
import {
  guessMapping,
  headingKey,
  matchColumns,
  questionAboutTwins,
  storesIn,
  type FileColumn,
  type Mapping,
} from '../../spreadsheet/headings';
import { isPackSize } from '../../spreadsheet/pack-size';
import type { Table } from '../../spreadsheet/table';
import { fields, headings, numberFields, requiredFields, type Field } from './fields';
import { clueSynonyms, fieldSynonyms, NO, YES, type Clue } from './synonyms';

/** What the user said about a table's columns. The rest is guessed. */
export interface ColumnChoices {
  store?: string;
  columns?: Partial<Mapping<Field>>;
}

export interface Layout {
  stores: string[];
  mapping: Mapping<Field>;
  /** Read where the mapped cell is blank. */
  fallbacks: Partial<Record<Field, FileColumn>>;
  clues: Record<Clue, FileColumn[]>;
  /** A column for each tax, such as "Tax - VAT (7%)", that says whether a product bears it. */
  taxFlags: FileColumn[];
  /** It has the headings of our own export, so each row is one product, and is taken as it is written. */
  literal: boolean;
  ignored: FileColumn[];
  ignoredTaxes: FileColumn[];
  /** What the user must settle before any row can be read. */
  question: Refusal | null;
}

type Matches = Record<Field, FileColumn[]>;

const TAX_WORD =
  /(?:^|[^a-z])(?:tax(?:es|able|e)?|vat|[ghpq]st|iva|tva|mwst|btw|impuesto|imposto|pajak)(?![a-z])/i;
const PERCENT_IN_BRACKETS = /\([\d.,]+ ?%\)/;
const ROW_KIND =
  /^(?:simple|variable|variation|grouped|external|physical|service|(?:non-?)?inventory(?: part)?)(?:,|$)/i;
const OVERRIDE = /^(?:customsku|reportingcategory)$/;
const ADVISED_PRICE = /^(?:unit)?(?:rrp|m?srp|ssp|rsp|mrp|recommended|suggested|retail|sell|shelf)/;
const BARE_PRICE = /^(?:unit|item|list)?price(?:each|ex(?:cl)?vat|[a-z]{3})?$/;

const isOwn = (column: FileColumn, field: Field) =>
  headingKey(column.heading) === headingKey(headings[field]);
const isOfStore = ({ heading }: FileColumn, store: string) => headingKey(heading).endsWith(headingKey(store));
const holdsOnly = ({ samples }: FileColumn, pattern: RegExp) =>
  samples.length > 0 && samples.every((sample) => pattern.test(sample));
const isFlag = ({ samples }: FileColumn) => samples.every((sample) => YES.test(sample) || NO.test(sample));

/** A heading can mean one thing in this file and another in the next. Its values and its neighbours tell which. */
function settleMeanings(matches: Matches, clues: Layout['clues']): Matches {
  const settled = {
    ...matches,
    category: matches.category.filter((column) => isOwn(column, 'category') || !holdsOnly(column, ROW_KIND)),
  };
  for (const field of numberFields.filter((other) => other !== 'price')) {
    settled[field] = matches[field].filter((column) => isOwn(column, field) || !holdsOnly(column, /^\D*$/));
  }
  // Beside a description, "Item" can be the code.
  const [item, ...descriptions] = matches.name;
  if (matches.sku.length === 0) {
    const itemIsCode = item && descriptions.length > 0 && holdsOnly(item, /^(?=.*\d)\S+$/);
    Object.assign(settled, itemIsCode ? { sku: [item], name: descriptions } : { sku: clues.supplierCode });
  }
  return settled;
}

/** In a list that advises a retail price and names no cost, the plain price is what the shop pays. */
function withTradePrice(matches: Matches): Matches {
  const priced = (pattern: RegExp) =>
    matches.price.find(({ heading, samples }) => samples.length > 0 && pattern.test(headingKey(heading)));
  const [advised, bare] = [priced(ADVISED_PRICE), priced(BARE_PRICE)];
  return advised && bare && matches.cost.length === 0
    ? { ...matches, price: [advised], cost: [bare] }
    : matches;
}

/** A vendor's code, pack and cost are read only beside its name. A web shop's "Vendor" is the brand. */
function withVendorColumns(matches: Matches, clues: Layout['clues'], chosen?: FileColumn | null): Matches {
  const vendor = matches.vendor.filter((column) => clues.handle.length === 0 || !isOwn(column, 'vendor'));
  const isNamed = chosen === undefined ? vendor.some(({ samples }) => samples.length > 0) : chosen !== null;
  const packSize = matches.packSize.filter(({ samples }) => samples.every(isPackSize));
  return isNamed
    ? { ...matches, vendor, packSize }
    : { ...matches, vendor: [], vendorCode: [], packSize: [], packCost: [] };
}

/** One of our own headings is never passed over, even where its column is blank. */
function withOwnHeadings(matches: Matches): Matches {
  const narrowed = { ...matches };
  for (const field of fields) {
    const own = matches[field].find((column) => isOwn(column, field));
    if (own) narrowed[field] = [own];
  }
  return narrowed;
}

/** Some columns are filled only where they override another, and some tills keep UPC and EAN apart. */
function fallbacksFor(mapping: Layout['mapping'], matches: Matches, store?: string): Layout['fallbacks'] {
  const fallbacks: Layout['fallbacks'] = {};
  for (const field of fields) {
    const column = mapping[field];
    const [best, next] = matches[field].filter(({ samples }) => samples.length > 0);
    if (column !== best || !next) continue;
    const overrides =
      OVERRIDE.test(headingKey(column.heading)) || (field === 'price' && !!store && isOfStore(column, store));
    if (overrides || field === 'barcode') fallbacks[field] = next;
  }
  return fallbacks;
}

function questionAbout(table: Table, mapping: Layout['mapping'], chosen: ColumnChoices['columns'] = {}) {
  const missing = requiredFields.filter((field) => !mapping[field]).map((field) => headings[field]);
  if (missing.length > 0) {
    return new Refusal(
      'header',
      'No column was found for {{names}}. Choose it, or add its heading to the file.',
      {
        names: missing.join(', '),
      },
    );
  }
  return questionAboutTwins(table.columns, mapping, chosen);
}

export function readLayout(table: Table, currency: string, choices: ColumnChoices = {}): Layout {
  const { columns } = table;
  const stores = storesIn(columns, fieldSynonyms);
  const wanted = { currency, store: choices.store ?? stores[0] };
  const found = matchColumns(columns, fieldSynonyms, wanted);
  const foundClues = matchColumns(columns, clueSynonyms, wanted);
  const isOurs = (field: Field) =>
    found[field].some(({ heading }) =>
      ['', currency].some((end) => headingKey(heading) === headingKey(headings[field] + end)),
    );
  const literal = isOurs('name') && isOurs('sku') && isOurs('price') && foundClues.handle.length === 0;
  const clues = literal ? matchColumns([], clueSynonyms, wanted) : foundClues;

  const settled = withVendorColumns(settleMeanings(found, clues), clues, choices.columns?.vendor);
  const matches = literal ? withOwnHeadings(settled) : withTradePrice(settled);
  const guessed = guessMapping(matches);
  // It can be the SKU as well.
  guessed.vendorCode ??= matches.vendorCode[0] ?? null;
  const chosen = Object.values(choices.columns ?? {});
  const mapping = { ...guessed };
  for (const field of fields) if (chosen.includes(guessed[field])) mapping[field] = null;
  Object.assign(mapping, choices.columns);

  const fallbacks = literal ? {} : fallbacksFor(mapping, matches, wanted.store);

  const taxes = columns.filter(({ heading }) => TAX_WORD.test(heading) || PERCENT_IN_BRACKETS.test(heading));
  const readsFlags = !mapping.taxRate && choices.columns?.taxRate === undefined;
  const taxFlags = readsFlags ? taxes.filter((column) => /\d ?%/.test(column.heading) && isFlag(column)) : [];
  const taxedOrNot = literal
    ? []
    : found.taxRate.filter((column) => column !== mapping.taxRate && isFlag(column));
  clues.taxable = choices.columns?.taxRate === null ? [] : [...clues.taxable, ...taxedOrNot];

  const { handle, option, parent, part, taxable, archived, active } = clues;
  const used = new Set(
    [
      Object.values(mapping),
      Object.values(fallbacks),
      taxFlags,
      handle,
      option,
      parent,
      part,
      taxable,
      archived,
      active,
    ].flat(),
  );
  const ignored = columns.filter(
    (column) => !used.has(column) && (column.heading || column.samples.length > 0),
  );
  const question =
    stores.length > 1 && !choices.store
      ? new Refusal('store', 'The file has several stores. Choose the one whose prices and stock to import.')
      : questionAbout(table, mapping, choices.columns);
  const otherStores = stores.filter((store) => store !== wanted.store);
  const ignoredTaxes = taxes.filter(
    (column) =>
      !used.has(column) &&
      column.samples.length > 0 &&
      !otherStores.some((store) => isOfStore(column, store)),
  );
  return { stores, mapping, fallbacks, clues, taxFlags, literal, ignored, ignoredTaxes, question };
}
