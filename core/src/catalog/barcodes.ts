export function withCheckDigit(digits: string): string {
  let weighted = 0;
  for (let place = 1; place <= digits.length; place++)
    weighted += Number(digits[digits.length - place]) * (place % 2 ? 3 : 1);
  return digits + ((10 - (weighted % 10)) % 10);
}

export const checkDigitHolds = (digits: string) => withCheckDigit(digits.slice(0, -1)) === digits;

/** A UPC-E is a UPC-A without a run of zeros, and its seventh digit says where they were. */
const UPC_E_FORMS = [
  /^(0\d\d)(\d{3})([0-2])\d$/,
  /^(0\d\d[3-9])(\d\d)3\d$/,
  /^(0\d{3}[1-9])(\d)4\d$/,
  /^(0\d{4}[1-9])([5-9])\d$/,
];

/** Any other code comes back as it is. */
export function expandUpcE(digits: string): string {
  const match = UPC_E_FORMS.find((form) => form.test(digits))?.exec(digits);
  const [, maker = '', item = '', makersLast = ''] = match ?? [];
  return match ? (maker + makersLast).padEnd(11 - item.length, '0') + item + digits.slice(-1) : digits;
}

/** Such as `]E0`, which a scanner can be set to send first. */
const SYMBOLOGY = /^\][A-Za-z]\d\p{Cc}?/u;
/** What follows field 01, such as a date or a lot, says nothing of which product it is. */
const GS1_ITEM = /^\p{Cc}?(?:01|\(01\))(\d{14})/u;
const GTIN = /^(\d{8}|\d{12,14})$/;

/**
 * The same for the UPC-E, UPC-A, EAN, GTIN-14 and GS1 forms of one code: its EAN-13, or the 14 digits of a case.
 * Any other code stays as it is.
 */
export function barcodeKey(barcode: string): string {
  const code = barcode.trim().replace(SYMBOLOGY, '');
  const digits = GS1_ITEM.exec(code)?.[1] ?? code;
  const gtin = GTIN.test(digits) && [expandUpcE(digits), digits].find(checkDigitHolds);
  // A shop's own codes may have no check digit, and scanners still disagree on the zero before twelve digits.
  return gtin ? gtin.padStart(14, '0').replace(/^0/, '') : code.replace(/^(?=\d{12}$)/, '0');
}
