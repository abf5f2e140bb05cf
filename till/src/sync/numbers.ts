import { formatDocumentNumber, parseDocumentNumber } from '@point-sale/core/business/numbering';
import type { LoggedChange } from '@point-sale/core/log/changes';
import type { Day } from '@point-sale/core/time/days';
import { localValue } from '../database/local-values';
import type { Database } from '../database/tables';
import type { Device } from '../ports';
import type { Till } from '../till';

// A database can lose its tail, and its counters with it. So the latest numbers are also kept in secure storage,
// and a counter moves past any document of this tablet's that comes back from the server.

const LATEST_NUMBERS = 'latestNumbers';
/** Secure storage takes about 2,000 characters in one value. */
const SERIES_KEPT = 30;

type Parsed = NonNullable<ReturnType<typeof parseDocumentNumber>>;

const seriesOf = ({ head, day, letters }: Omit<Parsed, 'sequence'>) => `${head}:${day}:${letters}`;
const counterOf = (series: string) => localValue<number>(`sequence:${series}`);

/** The highest of each series, with the series that was used last at the end. */
function highestOf(numbers: readonly string[]) {
  const highest = new Map<string, Parsed & { number: string }>();
  for (const number of numbers) {
    const parsed = parseDocumentNumber(number);
    if (!parsed || parsed.sequence <= (highest.get(seriesOf(parsed))?.sequence ?? 0)) continue;
    highest.delete(seriesOf(parsed));
    highest.set(seriesOf(parsed), { ...parsed, number });
  }
  return highest;
}

const numbersGivenBy = ({ session }: Till, changes: readonly LoggedChange[]) =>
  changes.flatMap(
    ({ tabletId, data }) => (tabletId === session.tabletId && 'number' in data && data.number) || [],
  );

const latest = new WeakMap<Device, Promise<string[]>>();

/** The last number that this tablet gave in each of its recent series, whatever has become of its database. */
export function readLatestNumbers(device: Device): Promise<string[]> {
  const numbers =
    latest.get(device) ??
    device.secrets
      .get(LATEST_NUMBERS)
      .then((text) => JSON.parse(text ?? '[]') as string[])
      .catch(() => []);
  latest.set(device, numbers);
  return numbers;
}

/** For after the commit, so that a write that fails leaves no gap. The screen does not wait for it. */
export function rememberNumbers(till: Till, changes: readonly LoggedChange[]): void {
  const { device } = till;
  const given = numbersGivenBy(till, changes);
  async function save(before: string[]) {
    const numbers = [...highestOf([...before, ...given]).values()]
      .map(({ number }) => number)
      .slice(-SERIES_KEPT);
    await device.secrets.set(LATEST_NUMBERS, JSON.stringify(numbers)).catch(() => {});
    return numbers;
  }
  if (given.length > 0) latest.set(device, readLatestNumbers(device).then(save));
}

export async function takeNumber(
  trx: Database,
  till: Till,
  parts: { prefix: string; storeCode: string; day: Day },
) {
  const { letters } = till.session;
  const series = seriesOf({ head: parts.prefix + parts.storeCode, day: parts.day, letters });
  const remembered = highestOf(await readLatestNumbers(till.device)).get(series)?.sequence ?? 0;
  const sequence = Math.max((await counterOf(series).read(trx)) ?? 0, remembered) + 1;
  await counterOf(series).write(trx, sequence);
  return formatDocumentNumber({ ...parts, letters, sequence });
}

export async function noteNumbersUsed(trx: Database, till: Till, changes: readonly LoggedChange[]) {
  for (const [series, { sequence }] of highestOf(numbersGivenBy(till, changes))) {
    if (sequence > ((await counterOf(series).read(trx)) ?? 0)) await counterOf(series).write(trx, sequence);
  }
}
