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

export const suggestStoreCode = (storeName: string) =>
  foldText(storeName)
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 4)
    .toUpperCase() || 'S1';
