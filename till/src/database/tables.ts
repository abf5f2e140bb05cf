import type { ChangeKind } from '@point-sale/core/log/changes';
import type { Generated, Kysely } from 'kysely';

export type SyncState = 'pending' | 'synced' | 'failed';

/** Computed from the changes, and rebuilt from them. Each subject adds its own, with `declare module`. */
export interface DerivedTables {
  /** The definitions that a business has few of. */
  records: { kind: ChangeKind; id: string; storeId: string | null; data: string };
}

/** A subject adds here the tables that belong to this tablet, which need a migration. */
export interface Tables extends DerivedTables {
  /** Every change that this tablet holds. The pending ones are the outbox. */
  changes: {
    position: Generated<number>;
    id: string;
    subject: string;
    kind: ChangeKind;
    storeId: string | null;
    targetId: string | null;
    state: SyncState;
    /** 0 once its effects have been backed out. */
    counts: Generated<0 | 1>;
    /** 1 once later edits have replaced all that it set. */
    superseded: Generated<0 | 1>;
    failure: string | null;
    body: string;
  };
  /** The subjects that a change joins besides its own. */
  changeLinks: { subject: string; changeId: string };
  /** Changes that had synced before the server was restored from a backup, and that it has not shown since. */
  unrestored: { position: number };
  /** What belongs to this tablet and never syncs. */
  localValues: { key: string; value: string };
}

export type Database = Kysely<Tables>;
