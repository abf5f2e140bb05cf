import { createHash, randomBytes } from 'node:crypto';
import type { Member } from '@point-sale/core/access/permissions';
import { receivedStoreIds } from '../accounts/members';
import type { Database } from '../database/tables';

/** Where a log ended at some moment. */
export interface LogEnd {
  epoch: string;
  end: number;
  mark: number;
}

export interface Cursor extends LogEnd {
  /** A digest of the stores that the account received. */
  stores: string;
  /** The end of the log when this tablet last started over. It holds what it pushed after that. */
  startedAt: number;
  seq: number;
  /** While the history up to `startedAt` is owed: how far that has got, and how many other changes up to there are owed. */
  putOff?: { historySeq: number; othersLeft: number };
}

export const newLogEpoch = () => randomBytes(6).toString('hex');

export const storesDigest = (account: Member) =>
  createHash('sha256')
    .update(JSON.stringify(receivedStoreIds(account)))
    .digest('hex')
    .slice(0, 12);

export const writeCursor = ({ epoch, stores, startedAt, seq, end, mark, putOff }: Cursor) =>
  [epoch, stores, startedAt, seq, end, mark, ...(putOff ? [putOff.historySeq, putOff.othersLeft] : [])].join(
    '.',
  );

/** A cursor of version 0.1 stops after `seq`. */
export function readCursor(text: string): Cursor | null {
  if (!/^\w+\.\w+(\.\d{1,15}){2,6}$/.test(text)) return null;
  const [epoch = '', stores = '', ...numbers] = text.split('.');
  const [startedAt = 0, seq = 0, end = Math.max(startedAt, seq), mark = 0, historySeq, othersLeft = 0] =
    numbers.map(Number);
  const putOff = historySeq === undefined ? undefined : { historySeq, othersLeft };
  return { epoch, stores, startedAt, seq, end, mark, putOff };
}

/**
 * Where the log ends, and whether it has lost anything that it held when these cursors were given out.
 * It needs the whole business in scope.
 */
export async function compareWithLog(
  trx: Database,
  businessId: string,
  { logEpoch, lastSeq }: { logEpoch: string; lastSeq: number },
  cursors: (Cursor | null)[],
) {
  const rows = await trx
    .selectFrom('visibleChanges')
    .select(['seq', 'mark'])
    .where('businessId', '=', businessId)
    .where('seq', 'in', [lastSeq, ...cursors.map((cursor) => cursor?.end ?? 0)])
    .execute();
  const markAt = (end: number) => rows.find(({ seq }) => seq === end)?.mark;
  const logEnd: LogEnd = { epoch: logEpoch, end: lastSeq, mark: markAt(lastSeq) ?? 0 };
  const hasLost = cursors.some((cursor) => cursor?.epoch !== logEpoch || markAt(cursor.end) !== cursor.mark);
  return { logEnd, hasLost };
}

/** A tablet that cannot tell what it has seen sends something that is no cursor, and so starts over. */
export const readSeen = (seen: string) => (seen ? [readCursor(seen)] : []);
