import { foldText } from '../catalog/search';
import type { Day } from '../time/days';

/** 1 → A, 26 → Z, 27 → AA. */
export function tabletLetters(ordinal: number): string {
  if (ordinal <= 0) return '';
  return tabletLetters(Math.floor((ordinal - 1) / 26)) + String.fromCharCode(65 + ((ordinal - 1) % 26));
}

export function formatDocumentNumber(parts: {
  prefix: string;
  storeCode: string;
  day: Day;
  letters: string;
  sequence: number;
}): string {
  const sequence = String(parts.sequence).padStart(4, '0');
  return `${parts.prefix}${parts.storeCode}-${parts.day.replaceAll('-', '')}-${parts.letters}${sequence}`;
}

/** Null for a number that no tablet gave, such as a vendor's. `head` is the prefix with the store's code. */
export function parseDocumentNumber(number: string) {
  const [, head, year, month, date, letters, sequence] =
    /^(.+)-(\d{4})(\d\d)(\d\d)-([A-Z]+)(\d{4,9})$/.exec(number) ?? [];
  return head && letters
    ? { head, day: `${year}-${month}-${date}`, letters, sequence: Number(sequence) }
    : null;
}

export const suggestStoreCode = (storeName: string) =>
  foldText(storeName)
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 4)
    .toUpperCase() || 'S1';
