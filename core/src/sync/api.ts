import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';

/** It moves whenever a release adds a kind or a field, which an older tablet or server would drop. */
export const PROTOCOL_VERSION = 2;
export const PROTOCOL_HEADER = 'x-point-sale-protocol';
export const HEARTBEAT_INTERVAL = 20_000;

/** Faults that are the server's own. A tablet keeps selling through each, and says which it is. */
export const serverFault = z.enum(['serverFull', 'unknownTablet', 'logChanged']);
export type ServerFault = z.infer<typeof serverFault>;

export const errorAnswer = z.object({
  message: z.string(),
  fault: serverFault.optional(),
  /** With a 401: an owner has marked this tablet as lost. */
  lost: z.literal(true).optional(),
});

const cursor = z.string().max(300).default('');

/** The first protocol's servers do not say which they speak. */
export const healthAnswer = z.object({ status: z.literal('ok'), protocol: z.int().optional() });

/** Each change is parsed on its own, so that one bad record cannot hold up the rest. */
export const pushRequest = z.object({
  changes: z
    .array(z.looseObject({ id: field.id }))
    .max(LIMITS.changesPerPush, `Send at most ${LIMITS.changesPerPush} changes at once.`),
  /** The tablet is offering what it holds to a restored server, under its account's authority. */
  restoring: z.boolean().default(false),
  /** The last cursor that the tablet was given. If the log has lost anything since, the push gets a 409. */
  seen: cursor,
});

const rejection = z.object({ id: z.string(), status: z.int(), reason: z.string(), code: z.string() });
export type Rejection = z.infer<typeof rejection>;

export const pushAnswer = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(rejection),
  cursor: z.string(),
});
export type PushAnswer = z.infer<typeof pushAnswer>;

export const backupAnswer = z.object({
  /** Milliseconds since the last backup that was finished; null if none was. */
  age: z.number().nullable(),
  /** The server's disk has no room for another. */
  lacksRoom: z.boolean(),
});

export const photoAddress = z.object({ sha256: field.photoHash });

export const tabletsAnswer = z.object({
  tablets: z.array(
    z.object({
      id: z.string(),
      letters: z.string(),
      accountId: z.string(),
      /** What an owner has called it, or else its model. */
      name: z.string().nullable().default(null),
      /** The store that it works in. */
      storeId: z.string().nullable().default(null),
      /** The stores that it receives; null for all. */
      storeIds: z.array(z.string()).nullable(),
      lastSyncAt: z.int().nullable(),
      failed: z.int(),
    }),
  ),
});
export type TabletsAnswer = z.infer<typeof tabletsAnswer>;

export const pullRequest = z.object({
  since: cursor,
  /** A later cursor than `since`, such as a push's. If the log has lost anything since, the pull starts over. */
  seen: cursor,
  limit: z.coerce.number().int().min(1).max(LIMITS.changesPerPull).default(500),
  /** How many failed changes the tablet holds, for the owner's list of tablets. */
  failed: z.coerce.number().int().min(0).max(1e9).default(0),
  /** Send what this tablet pushed whole, and not only as ids. */
  own: z.stringbool().default(false),
  /** Send sales as they are stored, in place of spelling out their fields. */
  packed: z.stringbool().default(false),
  /** When a pull from the start gets past sales: in their place, in some `later` call, or now if all else has come. */
  history: z.enum(['inOrder', 'later', 'now']).default('inOrder'),
});
export type PullRequest = z.infer<typeof pullRequest>;

export const pullAnswer = z.object({
  /** In their stored form. The server checked them when it took them. */
  changes: z.array(z.custom<object>()),
  /** The changes in this stretch of the log that this tablet pushed itself. */
  ownIds: z.array(z.string()),
  cursor: z.string(),
  /** About how many changes are still to come, apart from history that was put off. 0 only if none are. */
  remaining: z.int(),
  /** The same for that history. */
  history: z.int(),
  /** Why this page starts from the beginning, although a cursor was given. */
  restart: z.enum(['storesChanged', 'restored']).nullable(),
  /** The stores that the account receives; null for all. */
  storeIds: z.array(z.string()).nullable(),
  /** How many failed changes the other tablets of those stores hold. */
  failedElsewhere: z.int(),
  serverTime: z.int(),
});
export type PullAnswer = z.infer<typeof pullAnswer>;
