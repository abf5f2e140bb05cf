import * as XLSX from 'xlsx';
import { previewTable, readCatalogFile } from '../../src/catalog/file/preview';

export const csv = (...lines) => Buffer.from(lines.join('\n'));

/** `sheets` has each sheet's rows under its name. */
export function workbook(sheets) {
  const book = XLSX.utils.book_new();
  for (const name in sheets) XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(sheets[name]), name);
  return XLSX.write(book, { type: 'buffer', compression: true });
}

const catalogFor = async () => ({ products: [], categories: [], rates: [], rateFor: () => null });

/** The preview for an empty shop, with each product's values in one object. */
export async function previewBytes(bytes, choices = {}, currency = 'USD') {
  const [table] = await readCatalogFile(bytes);
  const preview = await previewTable(table, { currency, catalogFor }, choices);
  return { ...preview, table, products: preview.planned.map(({ row, product }) => ({ ...row, ...product })) };
}

export const previewCsv = (...lines) => previewBytes(csv(...lines));
export const faults = ({ errors }) =>
  errors.map(({ number, field, refusal }) => `${number} ${field} ${refusal.code}`);
