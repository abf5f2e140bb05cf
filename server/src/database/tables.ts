import type { Role } from '@point-sale/core/access/schemas';
import type { ChangeKind } from '@point-sale/core/log/changes';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  serverSettings: { key: 'signingKey' | 'rules' | 'identity' | 'refillCode' | 'lastBackupAt'; value: string };
  businesses: {
    id: string;
    currency: string;
    pinKey: string;
    /** Changes when the log is restored from a backup. */
    logEpoch: string;
    lastSeq: number;
    tabletCount: number;
    /** What the next sign-in adds to `tabletCount`. */
    letterStep: Generated<number>;
  };
  accounts: { businessId: string; userId: string; email: string; passwordHash: string };
  /** The latest version of each user, kept beside the log for access checks. */
  members: { businessId: string; id: string; role: Role; active: 0 | 1; storeIds: string };
  tablets: {
    id: string;
    businessId: string;
    accountId: string;
    letters: string;
    /** Of the part of the refresh token that never rotates. */
    deviceHash: string;
    /** Null after a restore, when the server cannot know the tablet's latest token. */
    refreshHash: string | null;
    previousRefreshHash: string | null;
    refreshCount: Generated<number>;
    signedOut: 0 | 1;
    lost: Generated<0 | 1>;
    /** The hash of a secret that the device keeps from one sign-in to the next. */
    deviceKey: string | null;
    model: string | null;
    /** Given by an owner. */
    name: string | null;
    storeId: string | null;
    lastSyncAt: number | null;
    failed: number;
  };
  changes: {
    businessId: string;
    seq: number;
    /** Random for each push, so that a log which was rolled back and grew again differs. Version 0.1 left it 0. */
    mark: Generated<number>;
    id: string;
    kind: ChangeKind;
    /** Null where it would only repeat the id: see `firstOfSubject`. */
    subject: string | null;
    storeId: string | null;
    /** The tablet that pushed it, which need not be the one that made it. */
    sentBy: string;
    /** On whose authority it was taken: its own actor and approver, or an account that vouched for it. */
    actorId: string;
    approverId: string | null;
    /** The length of `body`, so that a page can be measured before it is read. */
    size: number;
    body: string;
  };
  /**
   * For a record that has been edited, the ids of the changes still in effect, as JSON, so that its past is not read again.
   * Backups leave it out: a record with no row is read whole.
   */
  recordVersions: { businessId: string; subject: string; changeIds: string };
  /** The subjects that a change joins besides its own. */
  changeLinks: { businessId: string; subject: string; changeId: string };
  photos: { businessId: string; hash: string; bytes: Buffer };
  /** Views of what the transaction's scope may read. */
  visibleChanges: Tables['changes'];
  visiblePhotos: Tables['photos'];
}

export type Database = Kysely<Tables>;
