import { MINUTE } from '@point-sale/core/time/days';
import { localValue } from '../database/local-values';
import type { Database } from '../database/tables';

const TOLERANCE = 5 * MINUTE;
const latestSaleAt = localValue<number>('latestSaleAt');

export type ClockWarning = 'ahead' | 'behind' | 'beforeLastSale';

export async function noteSaleTime(trx: Database, at: number): Promise<void> {
  if (at > ((await latestSaleAt.read(trx)) ?? 0)) await latestSaleAt.write(trx, at);
}

/** Once the server agrees with the clock, a sale stamped in the future was the mistake. */
export async function confirmClock(trx: Database, clockError: number, now: number): Promise<void> {
  if (Math.abs(clockError) <= TOLERANCE && (await isBeforeLastSale(trx, now))) await latestSaleAt.clear(trx);
}

const isBeforeLastSale = async (db: Database, now: number) =>
  now + TOLERANCE < ((await latestSaleAt.read(db)) ?? 0);

/** `clockError` is how far the tablet was ahead of the server when they last spoke. */
export async function checkClock(
  db: Database,
  clockError: number,
  now: number,
): Promise<ClockWarning | null> {
  if (Math.abs(clockError) > TOLERANCE) return clockError > 0 ? 'ahead' : 'behind';
  return (await isBeforeLastSale(db, now)) ? 'beforeLastSale' : null;
}
