/** A spreadsheet reads a code of digits as a number, and drops its leading zeros. */
export const withoutZeros = (code: string) => (/^\d+$/.test(code) ? code.replace(/^0+(?=\d)/, '') : code);

export const lostZeros = (written: string, code: string) =>
  written.length < code.length && withoutZeros(written) === withoutZeros(code);

const checkDigitHolds = (code: string) =>
  [...code].reverse().reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 3 : 1), 0) % 10 ===
  0;

/** The check digit of an 8-digit UPC-E is that of the UPC-A that it abbreviates. */
const expandUpcE = (code: string) =>
  code
    .replace(/^(\d{3})(\d{3})([0-2])(\d)$/, '$1$3----$2$4')
    .replace(/^(\d{4})(\d{2})3(\d)$/, '$1-----$2$3')
    .replace(/^(\d{5})(\d)4(\d)$/, '$1-----$2$3')
    .replace(/^(\d{6})(\d{2})$/, '$1----$2')
    .replaceAll('-', '0');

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
