import { tidyCell } from '../../spreadsheet/cells';
import type { FileColumn } from '../../spreadsheet/headings';
import { isFilled, type Cell, type SheetRow } from '../../spreadsheet/sheet';
import { inTurns } from '../../spreadsheet/turns';
import { fields, type Field } from './fields';
import type { Layout } from './layout';
import { NO, YES, type Clue } from './synonyms';
import { taxInRow } from './taxes';

/** A row that stands for one product, with what it takes from its parent. Nothing in it has been checked. */
export interface Entry {
  row: SheetRow;
  cells: Partial<Record<Field, Cell>>;
  /** What sets a variant apart from its siblings, such as "Sage" and "M". */
  options: string[];
  traits: string[];
  handle: string;
  id: string;
  /** Its parent has a row of its own. */
  hasParent: boolean;
  archived: boolean;
}

export type SkipReason = 'parent' | 'image' | 'part' | 'note';
export interface SkippedRow {
  number: number;
  text: string;
  reason: SkipReason;
}

const PARENT_KIND = /^(?:variable|grouped)\b/i;
const TOTAL = /^(?:(?:sub|grand)[ -]?)?totals?:?$/i;
const inherited: Field[] = ['name', 'category', 'taxRate', 'unit'];

const textsIn = ({ cells }: SheetRow, columns: FileColumn[]) =>
  columns.map(({ place }) => tidyCell(cells[place])).filter(Boolean);

function cellsOf(row: SheetRow, layout: Layout): Entry['cells'] {
  const cells: Entry['cells'] = {};
  for (const field of fields) {
    for (const column of [layout.fallbacks[field], layout.mapping[field]]) {
      const cell = column ? row.cells[column.place] : '';
      // A variant writes "parent" for a stock or a tax that it does not keep itself.
      if (isFilled(cell) && (layout.literal || cell !== 'parent')) cells[field] = cell;
    }
  }
  cells.taxRate = taxInRow(row, tidyCell(cells.taxRate), layout);
  return cells;
}

/** A section's heading, a footnote or a total. */
function isNote(row: SheetRow, { sku, name }: Entry['cells']): boolean {
  const filled = row.cells.filter(isFilled);
  const isTotal = (cell?: Cell) => TOTAL.test(tidyCell(cell));
  return (
    filled.length === 1 || (isTotal(filled[0]) && (!isFilled(name) || (isTotal(name) && !isFilled(sku))))
  );
}

/** Tells the products from the rows that only go with one. */
export async function readEntries(rows: SheetRow[], layout: Layout) {
  const { clues } = layout;
  const clue = (row: SheetRow, name: Clue) => (clues[name].length > 0 && textsIn(row, clues[name])[0]) || '';
  const skuOf = (row: SheetRow) => tidyCell(row.cells[layout.mapping.sku?.place ?? -1]);

  /** By each way in which a variant can name it. */
  const possibleParents = new Map<string, SheetRow>();
  const firstByHandle = new Map<string, SheetRow>();
  const wholeSkus = new Set<string>();
  function note(row: SheetRow) {
    const handle = clue(row, 'handle');
    if (handle && !firstByHandle.has(handle)) firstByHandle.set(handle, row);
    if (clues.part.length > 0 && !clue(row, 'part')) wholeSkus.add(skuOf(row));
    if (clues.parent.length === 0 || clue(row, 'parent')) return;
    for (const key of [`id:${clue(row, 'id')}`, skuOf(row)]) if (key) possibleParents.set(key, row);
  }
  if (!layout.literal) await inTurns(rows, (slice) => slice.forEach(note));
  wholeSkus.delete('');
  const parents = new Set(rows.map((row) => possibleParents.get(clue(row, 'parent'))));

  function reasonToSkip({ row, cells, options, handle }: Entry): SkipReason | null {
    const unnamed = cells.name === undefined && options.length === 0;
    const unpriced = cells.price === undefined;
    if (parents.has(row) || (unpriced && PARENT_KIND.test(clue(row, 'kind')))) return 'parent';
    if (clue(row, 'part') && (unnamed || wholeSkus.has(skuOf(row)))) return 'part';
    if (handle && firstByHandle.get(handle) !== row && unpriced && !skuOf(row) && options.length === 0)
      return 'image';
    return isNote(row, cells) ? 'note' : null;
  }

  const entries: Entry[] = [];
  const skipped: SkippedRow[] = [];
  function sort(row: SheetRow) {
    const hasParent = !!clue(row, 'parent');
    const entry: Entry = {
      row,
      cells: cellsOf(row, layout),
      // Where variants name a parent, the options of any other row only describe it.
      options: hasParent || clues.parent.length === 0 ? textsIn(row, clues.option) : [],
      traits: textsIn(row, clues.trait),
      handle: clue(row, 'handle'),
      id: clue(row, 'id'),
      hasParent,
      archived:
        YES.test(clue(row, 'archived')) ||
        NO.test(clue(row, 'active')) ||
        /^archived$/i.test(clue(row, 'status')),
    };
    const reason = reasonToSkip(entry);
    const isContinued = entry.cells.name === undefined;
    const parent =
      possibleParents.get(clue(row, 'parent')) ?? (isContinued && firstByHandle.get(entry.handle));
    if (parent) {
      const above = cellsOf(parent, layout);
      for (const field of inherited) entry.cells[field] ??= above[field];
      entry.archived ||= /^archived$/i.test(clue(parent, 'status'));
    }
    if (!reason) entries.push(entry);
    else
      skipped.push({
        number: row.number,
        reason,
        text: tidyCell(entry.cells.name ?? row.cells.find(isFilled)),
      });
  }
  await inTurns(rows, (slice) => slice.forEach(sort));
  return { entries, skipped };
}
