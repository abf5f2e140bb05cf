import { foldText, searchWords } from '../catalog/search';
import { asciiNumerals } from '../money/numerals';

/** `3*milk` and `0.45*CHE-1` carry a quantity. */
export function splitEntry(entry: string): { qtyText: string | null; code: string } {
  const star = entry.search(/[*＊]/);
  const qtyText = entry.slice(0, Math.max(star, 0)).trim();
  return /^[\d.,]+$/.test(asciiNumerals(qtyText))
    ? { qtyText, code: entry.slice(star + 1).trim() }
    : { qtyText: null, code: entry.trim() };
}

/** True for part of a name. A code that merely starts like another product's must never sell that product. */
export function isPartOfName(entry: string, name: string): boolean {
  const words = searchWords(entry);
  return words.some((word) => /\D/.test(word)) && words.every((word) => foldText(name).includes(word));
}

/** A name that was searched for is no barcode. */
export const mayBeBarcode = (entry: string) => /\d/.test(entry) && !/\s/.test(entry);
