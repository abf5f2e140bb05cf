import { Refusal } from '@point-sale/core/refusal';
import { fieldSynonyms, purchaseAmounts } from '../../catalog/file/synonyms';
import {
  guessMapping,
  matchColumns,
  questionAboutTwins,
  type Mapping,
  type Synonyms,
} from '../../spreadsheet/headings';
import { readTables, type Table } from '../../spreadsheet/table';

/** What a vendor's price list can say of a product. */
export const priceHeadings = {
  code: 'Vendor code',
  barcode: 'Barcode',
  sku: 'Your SKU',
  name: 'Name',
  packSize: 'Pack of',
  packCost: 'Cost per pack',
  unitCost: 'Cost per unit',
} as const;
export type PriceField = keyof typeof priceHeadings;
export const priceFields = Object.keys(priceHeadings) as PriceField[];
export type ChosenColumns = Partial<Mapping<PriceField>>;

const NAMES_A_UNIT = /\b(?:unit|each|item)\b/;
const NAMES_A_PACK = /case|pack|outer|carton|box/i;
const costs = [
  ...fieldSynonyms.cost,
  ...purchaseAmounts('unit price, item price, price, list price, precio, prix, preis, prijs, harga'),
];

const synonyms: Synonyms<PriceField> = {
  // In a vendor's own list, a SKU is theirs unless another column holds their code.
  code: [...fieldSynonyms.vendorCode, ...fieldSynonyms.sku.filter((heading) => heading !== 'sku'), 'sku'],
  barcode: fieldSynonyms.barcode,
  sku: ['your sku', 'your code', 'customer sku', 'customer code', 'shop sku', 'sku'],
  name: fieldSynonyms.name,
  packSize: fieldSynonyms.packSize,
  packCost: [...fieldSynonyms.packCost, ...costs].filter((heading) => !NAMES_A_UNIT.test(heading)),
  unitCost: costs.filter((heading) => NAMES_A_UNIT.test(heading)),
};

export const readPriceListFile = (bytes: Uint8Array) => readTables(bytes, synonyms);

function questionAbout({ columns }: Table, mapping: Mapping<PriceField>, chosen: ChosenColumns) {
  const { code, barcode, sku, name, packSize, packCost, unitCost } = mapping;
  if (!(code ?? barcode ?? sku ?? name))
    return new Refusal(
      'header',
      'Choose a column that says which product a row is: a code, a barcode or a name.',
    );
  if (!(code ?? packSize ?? packCost ?? unitCost))
    return new Refusal('header', 'Choose a column with the vendor’s costs, packs or codes.');
  return questionAboutTwins(columns, mapping, chosen);
}

export type PriceColumns = ReturnType<typeof readPriceColumns>;

/** The columns that the user chose, and a guess at the others. */
export function readPriceColumns(table: Table, currency: string, chosen: ChosenColumns) {
  const free = table.columns.filter((column) => !Object.values(chosen).includes(column));
  const mapping = { ...guessMapping(matchColumns(free, synonyms, { currency })), ...chosen };
  return {
    mapping,
    /** What the user must settle before any row can be read. */
    question: questionAbout(table, mapping, chosen),
    /** A heading such as "Price" does not say what the price is for. */
    mayBePerUnit: !chosen.packCost && !NAMES_A_PACK.test(mapping.packCost?.heading ?? ''),
  };
}
