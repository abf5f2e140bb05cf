import type { Product } from './schemas';

/** Without letter case or accents. */
export const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const skuKey = (sku: string) => sku.trim().toLowerCase();

/** UPC-A is EAN-13 without its leading zero, and scanners disagree on which to report. */
export const barcodeKey = (barcode: string) => barcode.trim().replace(/^(?=\d{12}$)/, '0');

const SEPARATORS = /[\s!-/:-@[-`{-~‘’“”–—]+/;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
const SHORTEST_ENDING = 4;

export const searchWords = (text: string) => foldText(text).split(SEPARATORS).filter(Boolean);

function withEndings(word: string): string[] {
  const letters = [...word];
  const shortest = UNSPACED_SCRIPT.test(word) ? 1 : SHORTEST_ENDING;
  return letters
    .slice(0, Math.max(letters.length - shortest + 1, 1))
    .map((_, start) => letters.slice(start).join(''));
}

/** A search matches the start of these. Word endings are included so that "bread" finds shortbread. */
export function productSearchTerms({ name, sku, barcode }: Product): string[] {
  const barcodes = barcode
    ? [barcode, barcodeKey(barcode), barcodeKey(barcode).replace(/^0(?=\d{12}$)/, '')]
    : [];
  return [
    ...new Set([...searchWords(name).flatMap(withEndings), ...[sku, ...barcodes].flatMap(searchWords)]),
  ];
}
