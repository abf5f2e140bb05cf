import { StorageFull } from '../database/faults';
import type { ClockStatus } from '../till';
import { Outage, ServerRefusal } from './http';
import { ServerOutdated } from './protocol';
import type { PullProgress } from './pull-progress';

export interface SyncStatus extends ClockStatus {
  connection:
    | 'connecting'
    | 'online'
    | 'offline'
    | 'error'
    | 'appOutdated'
    | 'serverOutdated'
    | 'signedOut'
    | 'serverFull'
    | 'tabletFull'
    | 'unknownTablet';
  /** Why the connection is `error`. */
  error: unknown;
  pending: number;
  failed: number;
  /** Failed changes on the other tablets of this one's stores. No figure here counts them. */
  failedElsewhere: number;
  /** Changes still to come in the current pull. */
  remaining: number;
  /** How much of the current pull is done, from 0 to 1. It carries on after a restart. */
  progress: number;
  /** While stock and reports lack past sales, how much of those has come, from 0 to 1. */
  history: number | null;
  /** The tablet is comparing all its records with the server's. */
  recovering: boolean;
  /** Records that the server has lost, and that this tablet's account may not send. */
  unrestored: number;
  unsentPhotos: number;
  /** Why the last photo could not be sent or fetched. */
  photoError: unknown;
  lowOnSpace: boolean;
  lastSyncAt: number | null;
}

export const statusAtStart: SyncStatus = {
  connection: 'connecting',
  error: null,
  pending: 0,
  failed: 0,
  failedElsewhere: 0,
  remaining: 0,
  progress: 0,
  history: null,
  recovering: false,
  unrestored: 0,
  unsentPhotos: 0,
  photoError: null,
  lowOnSpace: false,
  lastSyncAt: null,
  serverClockError: 0,
  clockWarning: null,
};

export function connectionAfter(error: unknown): SyncStatus['connection'] {
  if (error instanceof Outage) return error.fault === 'logChanged' ? 'error' : (error.fault ?? 'offline');
  if (error instanceof ServerOutdated) return 'serverOutdated';
  if (error instanceof StorageFull) return 'tabletFull';
  const status = error instanceof ServerRefusal ? error.status : null;
  return status === 401 ? 'signedOut' : status === 426 ? 'appOutdated' : 'error';
}

export function statusAt(pull: PullProgress) {
  const { remaining, total, history, historyTotal, lacksHistory, syncedAt, recovering } = pull;
  return {
    remaining: remaining + (lacksHistory ? 0 : history),
    progress: remaining > 0 ? 1 - remaining / total : Number(syncedAt !== null),
    history: lacksHistory ? (historyTotal - history) / Math.max(historyTotal, 1) : null,
    recovering,
    lastSyncAt: syncedAt,
  };
}
