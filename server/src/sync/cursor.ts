import { createHash } from 'node:crypto';
import type { Member } from '@point-sale/core/access/permissions';

export interface Cursor {
  epoch: string;
  scope: string;
  /** The end of the log when this tablet last started over. It holds what it pushed after that. */
  startedAt: number;
  seq: number;
}

export const receivedStoreIds = (account: Member) =>
  account.role === 'owner' ? null : account.storeIds.toSorted();

export const scopeOf = (account: Member) =>
  createHash('sha256')
    .update(JSON.stringify(receivedStoreIds(account)))
    .digest('hex')
    .slice(0, 12);

export const writeCursor = ({ epoch, scope, startedAt, seq }: Cursor) =>
  [epoch, scope, startedAt, seq].join('.');

export function readCursor(text: string): Cursor | null {
  const [, epoch, scope, startedAt, seq] = /^(\w+)\.(\w+)\.(\d{1,15})\.(\d{1,15})$/.exec(text) ?? [];
  return epoch && scope ? { epoch, scope, startedAt: Number(startedAt), seq: Number(seq) } : null;
}
