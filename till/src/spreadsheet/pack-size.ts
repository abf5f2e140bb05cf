import { parseOrRefuse, positiveQuantity } from '@point-sale/core/fields';
import { ONE_UNIT, QUANTITY_DIGITS } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { readCell } from './cells';
import { readNumber } from './numbers';
import type { Cell } from './sheet';

const SINGLE = /^(?:each|ea|single|unit|piece)$/i;
const MEASURE = /[\d.,]+ ?[a-wyz][a-z .]*/.source;
/** 24, Case of 24, 24 pcs, 24 x 330ml and 330ml x 24. Neither 500g nor 4 x 6 says how many units there are. */
const COUNTS = [
  /^(?:(?:case|pack|box|carton|outer|tray)(?: of)? |[x×] ?)?([\d.,]+) ?(?:pk|pack|pcs?|ct|units?|ea|each|(?:per |\/)(?:case|cs|box))?$/i,
  new RegExp(`^(\\d+) ?[x×*/] ?${MEASURE}$`, 'i'),
  new RegExp(`^${MEASURE}[x×*] ?(\\d+)$`, 'i'),
];

const countIn = (text: string) => COUNTS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);

export const isPackSize = (text: string) => SINGLE.test(text) || countIn(text) !== undefined;

/** How many units a pack holds, as a vendor writes it. Undefined for a blank or a zero. */
export function readPackSize(cell: Cell | undefined): number | undefined {
  const text = readCell(cell);
  if (!text) return undefined;
  if (SINGLE.test(text)) return ONE_UNIT;
  const count = countIn(text);
  if (!count) throw new Refusal('invalid', 'Write how many units a pack holds, such as 24 or 24 x 330ml.');
  const size = readNumber(count, QUANTITY_DIGITS, typeof cell === 'number' ? '.' : null);
  return size === 0 ? undefined : parseOrRefuse(positiveQuantity, size);
}
