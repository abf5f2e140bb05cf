import { sum } from '@point-sale/core/money/arithmetic';

const TITLE_WIDTH = 150;
const DIGIT_WIDTH = 11;
const LEAST_COLUMN = 80;
const MOST_PADDING = 40;
const GAP = 12;

/** Columns beside the title where they fit, or else a grid under it with `perLine` figures to a line. */
export type FigureLayout = { widths: number[] } | { perLine: number };

/** `lengths` holds the length of each column's longest figure. */
export function layOutFigures(lengths: number[], width: number, fontScale: number): FigureLayout {
  const needed = lengths.map((length) => fontScale * Math.max(LEAST_COLUMN, DIGIT_WIDTH * length));
  const spare = width - TITLE_WIDTH - sum(needed) - GAP * needed.length;
  if (spare >= 0) {
    const padding = Math.min(MOST_PADDING, spare / (2 * needed.length));
    return { widths: needed.map((least) => least + padding) };
  }
  const room = Math.floor(width / Math.max(...needed));
  const [oneLine, twoLines] = [needed.length, Math.ceil(needed.length / 2)];
  if (oneLine <= room) return { perLine: oneLine };
  return { perLine: oneLine > 3 && twoLines <= room ? twoLines : 1 };
}
