import { Refusal } from '../refusal';
import { asciiNumerals } from './numerals';

export type DecimalMark = '.' | ',';

const GROUPED = /^[1-9]\d{0,2}(?:([., '’])\d{2,3}(?=\1))*[., '’]\d{3}$/;
const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Unlike a point or a comma, each has one meaning everywhere. */
const ARABIC_MARKS = /[\u066b\u066c]/;
const notANumber = () => new Refusal('notANumber', 'Enter a number, such as 12.5.');

function splitAtDecimalMark(text: string, localeMark: DecimalMark): [whole: string, fraction: string] {
  const position = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[position];
  const groupsThousands =
    !mark || text.indexOf(mark) < position || (TWO_READINGS.test(text) && mark !== localeMark);
  return groupsThousands ? [text, ''] : [text.slice(0, position), text.slice(position + 1)];
}

/**
 * Reads typed text as an integer scaled by `digits` decimals. `12.5`, `12,5` and the digits of any
 * keyboard work; `localeMark` decides only a value with two readings, such as `1,234`.
 */
export function parseDecimal(typed: string, digits: number, localeMark: DecimalMark = '.'): number {
  const text = asciiNumerals(typed).trim().replace(/\s/g, ' ');
  const mark = ARABIC_MARKS.test(typed) ? '.' : localeMark;
  const [whole, fraction] = splitAtDecimalMark(text.replace(/^[-+]/, ''), mark);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (!wellFormed || whole + fraction === '') throw notANumber();

  const decimals = fraction.replace(/0+$/, '');
  if (decimals.length > digits) {
    throw digits === 0
      ? new Refusal('tooManyDecimals', 'Enter a whole number, with no decimals.')
      : new Refusal('tooManyDecimals', 'Use at most {{digits}} decimals.', { digits });
  }
  const value = Number(whole.replace(/\D/g, '') + decimals.padEnd(digits, '0'));
  if (!Number.isSafeInteger(value)) throw new Refusal('tooLarge', 'That number is too large.');
  return text.startsWith('-') ? 0 - value : value;
}

/** A scaled integer as plain text such as `-12.50`. Zeros past `minDigits` decimals are dropped. */
export function decimalText(value: number, digits: number, minDigits = digits): string {
  const padded = String(Math.abs(value)).padStart(digits + 1, '0');
  const split = padded.length - digits;
  const fraction = padded.slice(split).replace(/0+$/, '').padEnd(minDigits, '0');
  return `${value < 0 ? '-' : ''}${padded.slice(0, split)}${fraction && `.${fraction}`}`;
}
