import type { Role } from '@point-sale/core/access/schemas';
import type { ChangeKind } from '@point-sale/core/sync/changes';
import type { Kysely } from 'kysely';

export interface Tables {
  serverSettings: { key: 'signingKey' | 'logEpoch'; value: string };
  businesses: { id: string; currency: string; pinKey: string; lastSeq: number; tabletCount: number };
  accounts: { businessId: string; userId: string; email: string; passwordHash: string };
  /** The latest version of each user, kept beside the log for access checks. */
  members: { businessId: string; id: string; role: Role; active: 0 | 1; storeIds: string };
  tablets: {
    id: string;
    businessId: string;
    accountId: string;
    letters: string;
    refreshHash: string;
    previousRefreshHash: string | null;
    signedOut: 0 | 1;
    lastSyncAt: number | null;
  };
  changes: {
    businessId: string;
    seq: number;
    id: string;
    kind: ChangeKind;
    subject: string;
    storeId: string | null;
    /** The tablet that pushed it, which need not be the one that made it. */
    sentBy: string;
    body: string;
  };
}

export type Database = Kysely<Tables>;
