import { checkDigitHolds, expandUpcE } from '@point-sale/core/catalog/barcodes';

/** A spreadsheet reads a code of digits as a number, and drops its leading zeros. */
export const withoutZeros = (code: string) => (/^\d+$/.test(code) ? code.replace(/^0+(?=\d)/, '') : code);

export const lostZeros = (written: string, code: string) =>
  written.length < code.length && withoutZeros(written) === withoutZeros(code);

/** Makes up a barcode to the 12 digits of UPC-A, or the 8 of UPC-E and EAN-8, where its check digit then holds. */
export function withZerosRestored(barcode: string): string {
  if (!/^[1-9](?:\d{6}|\d{9,10})$/.test(barcode)) return barcode;
  const padded = barcode.padStart(barcode.length < 8 ? 8 : 12, '0');
  return checkDigitHolds(padded) || checkDigitHolds(expandUpcE(padded)) ? padded : barcode;
}

/** A retail barcode without the gaps that it has in print or in a number's format, and an ISBN without its hyphens. */
export function withoutGaps(barcode: string): string {
  const digits = barcode.replace(/^97[89]-/.test(barcode) ? /-/g : /[\s.'’]/g, '');
  const isRetail = digits !== barcode && /^\d{10,14}$/.test(digits) && checkDigitHolds(digits);
  return isRetail ? digits : barcode;
}
