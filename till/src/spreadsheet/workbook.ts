import { Refusal } from '@point-sale/core/refusal';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { sleep } from '../sleep';
import { isFilled, MOST_BYTES, type Cell, type Sheet } from './sheet';

/** The library fills every sheet's rectangle, however few of its cells hold a value. */
const MOST_CELLS = 10_000_000;
/** A spreadsheet keeps no more. Beyond them is the noise of binary fractions. */
const SIGNIFICANT_DIGITS = 15;
const PART = /\.(?:xml|rels)$/;
const ROW_OR_CELL = /<(?:\w{1,20}:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([^"']*)/;
const ERROR_TYPE = ' t="e"';

export const isWorkbook = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';

const unreadable = () =>
  new Refusal(
    'workbook',
    'This workbook cannot be read. In your spreadsheet, save it again as .xlsx or "CSV UTF-8".',
  );

/** The sizes are checked before anything is unpacked. No part can grow past the size that it states. */
function unpack(bytes: Uint8Array): Unzipped {
  let size = 0;
  unzipSync(bytes, {
    filter({ name, originalSize, size: packedSize }) {
      if (PART.test(name)) size += Math.max(originalSize, packedSize);
      return false;
    },
  });
  if (size > MOST_BYTES) {
    throw new Refusal('tooLarge', 'The workbook unpacks to over 50 MB. Split it, or save it as "CSV UTF-8".');
  }
  return unzipSync(bytes, { filter: ({ name }) => PART.test(name) });
}

/** How many cells lie between A1 and a sheet's last values, with one for each formatted row below them. */
function cellsSpanned(xml: string): number {
  let [rows, filledRows, columns] = [0, 0, 0];
  for (const [tag] of xml.matchAll(ROW_OR_CELL)) {
    const [address, letters = '', digits] = /^([A-Z]*)(\d*)$/.exec(ADDRESS.exec(tag)?.[1] ?? '') ?? [];
    if (address === undefined) throw unreadable();
    rows = Math.max(rows, Number(digits));
    if (!letters || tag.endsWith('/>')) continue;
    filledRows = rows;
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows + filledRows * columns;
}

/**
 * The same workbook, safe to hand to the library. It is not compressed, because the library inflates large parts in a
 * Worker, which Hermes lacks. Errors such as #N/A become text, because the library would read them as blanks.
 */
function repack(bytes: Uint8Array): Uint8Array {
  const parts = unpack(bytes);
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    cells += cellsSpanned(xml);
    if (xml.includes(ERROR_TYPE)) parts[name] = strToU8(xml.replaceAll(ERROR_TYPE, ' t="str"'));
  }
  if (cells > MOST_CELLS) {
    throw new Refusal(
      'tooLarge',
      'The workbook spans over 10 million cells. Delete any stray cells far below or beside the list.',
    );
  }
  return zipSync(parts, { level: 0 });
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return Number(value.toPrecision(SIGNIFICANT_DIGITS));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '###';
  return String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const repacked = repack(bytes);
    await sleep();
    return (await readExcelFile(repacked)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ number: index + 1, cells: values.map(cellOf) }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
