import { createHash, randomBytes } from 'node:crypto';
import type { Member } from '@point-sale/core/access/permissions';
import { receivedStoreIds } from '../accounts/members';

export interface Cursor {
  epoch: string;
  /** A digest of the stores that the account received. */
  stores: string;
  /** The end of the log when this tablet last started over. It holds what it pushed after that. */
  startedAt: number;
  seq: number;
}

export const newLogEpoch = () => randomBytes(6).toString('hex');

export const storesDigest = (account: Member) =>
  createHash('sha256')
    .update(JSON.stringify(receivedStoreIds(account)))
    .digest('hex')
    .slice(0, 12);

export const writeCursor = ({ epoch, stores, startedAt, seq }: Cursor) =>
  [epoch, stores, startedAt, seq].join('.');

export function readCursor(text: string): Cursor | null {
  const [, epoch, stores, startedAt, seq] = /^(\w+)\.(\w+)\.(\d{1,15})\.(\d{1,15})$/.exec(text) ?? [];
  return epoch && stores ? { epoch, stores, startedAt: Number(startedAt), seq: Number(seq) } : null;
}
