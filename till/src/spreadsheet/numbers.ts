import { currencies } from '@point-sale/core/money/currency';
import { parseDecimal, type DecimalMark } from '@point-sale/core/money/decimal';
import { Refusal } from '@point-sale/core/refusal';
import type { FileColumn } from './headings';
import type { SheetRow } from './sheet';
import { inTurns } from './turns';

const TWO_READINGS = /^[-+−]?[1-9]\d{0,2}[.,]\d{3}$/;
/** With a larger exponent, the few digits that a spreadsheet shows may not be all. */
const SCIENTIFIC = /^-?\d(?:[.,]\d+)?e(?:-\d+|\+?0*[0-5])$/i;
const LONGEST_NUMBER = 40;
const SYMBOL = /[$£¤¥฿\u20a0-\u20c0]/;
const SIGN = [
  `[a-z]{0,3}${SYMBOL.source}`,
  ...currencies.map(({ code }) => code),
  '(?:rp|rs|rm|ksh|kr|fr|zł|kč|ft|lei|r)\\.?',
].join('|');
const AROUND_A_NUMBER = new RegExp(`^(?:${SIGN})\\s*(?=[-\\d.,])|(?:${SIGN})$`, 'i');

const withoutCurrency = (text: string) => text.replace(AROUND_A_NUMBER, '').trim();
const currencySymbolIn = (text: string) => SYMBOL.exec(text)?.[0];

/** An amount without its currency. Refuses one whose symbol is not the file's first `symbol`. */
export function withoutSymbol(text: string, symbol: string | undefined, currency: string): string {
  if ((currencySymbolIn(text) ?? symbol) === symbol) return withoutCurrency(text);
  throw new Refusal('currencies', 'The file mixes currencies. Give every amount in {{currency}}.', {
    currency,
  });
}

/** Rewrites a spreadsheet's other formats: (5) and 5- are -5, and 8.5E-01 is 0.85. */
export function plainNumber(text: string): string {
  const signed = text.normalize('NFKC').replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
  if (!SCIENTIFIC.test(signed)) return signed;
  const digits = Number(signed.replace(',', '.')).toFixed(8);
  return signed.includes(',') ? digits.replace('.', ',') : digits;
}

/** The decimal mark that a number proves its file to use: `2,50` and `1.234.567` both prove a comma. */
function provenMark(text: string): DecimalMark | null {
  const marks = /^[-+−]?[\d\s.,'’]*\d$/.test(text) && !TWO_READINGS.test(text) ? text.match(/[.,]/g) : null;
  if (!marks) return null;
  const last = marks.at(-1) as DecimalMark;
  const groupsThousands = marks.length > 1 && marks[0] === last;
  return groupsThousands ? (last === '.' ? ',' : '.') : last;
}

/** How the numbers in some columns are written: the decimal marks that they prove, and their first currency symbol. */
export async function readNumberHabits(rows: SheetRow[], columns: FileColumn[]) {
  const marks = new Set<DecimalMark | null>();
  let symbol: string | undefined;
  await inTurns(rows, (slice) => {
    for (const cell of slice.flatMap(({ cells }) => columns.map(({ place }) => cells[place]))) {
      if (typeof cell !== 'string' || cell.length > LONGEST_NUMBER) continue;
      marks.add(provenMark(withoutCurrency(cell.trim())));
      symbol ??= currencySymbolIn(cell);
    }
  });
  return { marks: [...marks].filter((mark) => mark !== null), symbol };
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

/** A number with more than `digits` decimals, rounded half away from zero. Null for any other text. */
export function roundNumber(text: string, digits: number, mark: DecimalMark | null): number | null {
  const [whole = '', fraction = '', more] = mark ? text.split(mark) : [];
  const surplus = fraction.slice(digits);
  if (more !== undefined || !/^\d+$/.test(fraction) || !/[1-9]/.test(surplus)) return null;
  const kept = parseDecimal(`${whole}${mark}${fraction.slice(0, digits)}0000`, digits);
  return surplus < '5' ? kept : kept + (/^[-−]/.test(text) ? -1 : 1);
}
