import { currencies } from '@point-sale/core/money/currency';
import { parseDecimal, type DecimalMark } from '@point-sale/core/money/decimal';
import { Refusal } from '@point-sale/core/refusal';

const TWO_READINGS = /^[-+−]?[1-9]\d{0,2}[.,]\d{3}$/;
const SYMBOL = /[$£¤¥฿\u20a0-\u20c0]/;
const SIGN = [
  `[a-z]{0,3}${SYMBOL.source}`,
  ...currencies.map(({ code }) => code),
  '(?:rp|rs|rm|ksh|kr|fr|zł|kč|ft|lei|r)\\.?',
].join('|');
const AROUND_A_NUMBER = new RegExp(`^(?:${SIGN})\\s*(?=[-\\d.,])|\\s*(?:${SIGN})$`, 'i');

export const withoutCurrency = (text: string) => text.replace(AROUND_A_NUMBER, '');
export const currencySymbolIn = (text: string) => SYMBOL.exec(text)?.[0];

/** The decimal mark that a number proves its file to use: `2,50` and `1.234.567` both prove a comma. */
export function provenMark(text: string): DecimalMark | null {
  const marks = /^[-+−]?[\d\s.,'’]*\d$/.test(text) && !TWO_READINGS.test(text) ? text.match(/[.,]/g) : null;
  if (!marks) return null;
  const last = marks.at(-1) as DecimalMark;
  const groupsThousands = marks.length > 1 && marks[0] === last;
  return groupsThousands ? (last === '.' ? ',' : '.') : last;
}

/** `mark` is the file's decimal mark, if its other numbers agree on one. */
export function readNumber(text: string, digits: number, mark: DecimalMark | null): number {
  if (!mark && TWO_READINGS.test(text)) {
    throw new Refusal(
      'ambiguous',
      'This is ambiguous, and the other numbers do not show which decimal mark the file uses. Write {{whole}} or {{decimal}}.',
      { whole: text.replace(/[.,]/, ''), decimal: unambiguous(text) },
    );
  }
  return parseDecimal(text, digits, mark ?? '.');
}

/** A fourth decimal shows that `1.234` is not a thousand and more. */
export const unambiguous = (decimal: string) => (TWO_READINGS.test(decimal) ? `${decimal}0` : decimal);
