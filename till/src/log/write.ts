import { authorize } from '@point-sale/core/access/authorize';
import { formatDocumentNumber } from '@point-sale/core/business/numbering';
import { byId } from '@point-sale/core/collections';
import {
  businessWideKinds,
  ofKind,
  parseChange,
  type Change,
  type ChangeKind,
  type DataOf,
} from '@point-sale/core/sync/changes';
import { checkChange } from '@point-sale/core/sync/check-change';
import { requireSendable } from '@point-sale/core/sync/size';
import { subjectOf } from '@point-sale/core/sync/subjects';
import { readWorkplace, type Operator, type Workplace } from '../access/operator';
import { localValue } from '../database/local-values';
import type { Database } from '../database/tables';
import { noteSaleTime } from '../sync/clock';
import { applyChanges, readSubjects } from './changes';

interface RecordOptions {
  /** A fact's id, when the caller chose it so that a repeated call can be recognised. */
  id?: string;
  approverId?: string | null;
  /** For a change in another store than the operator's. */
  storeId?: string;
  /** Stamps the change later than this instant, whatever the clock says. */
  after?: number;
}

export interface Writer extends Workplace {
  db: Database;
  newId: () => string;
  /** Adds a change to this write and returns its id. Queries do not see it until the write ends. */
  record: <Kind extends ChangeKind>(kind: Kind, data: DataOf<Kind>, options?: RecordOptions) => string;
  nextNumber: (prefix?: string) => Promise<string>;
}

async function commit({ till }: Operator, { db, users }: Writer, changes: Change[]) {
  const held = await readSubjects(db, changes.map(subjectOf));
  const groups = new Map(held);
  const members = byId(users);
  for (const change of changes) {
    const earlier = groups.get(subjectOf(change)) ?? [];
    requireSendable(change);
    change.at = Math.max(change.at, (earlier.at(-1)?.at ?? 0) + 1);
    authorize(change, till.session.accountId, members);
    checkChange(change, { currency: till.session.currency, currencyDigits: till.currencyDigits, earlier });
    groups.set(subjectOf(change), [...earlier, change]);
    if (change.kind === 'user') members.set(change.data.id, change.data);
  }
  await applyChanges(db, changes, 'pending', till, held);
  const sale = ofKind(changes, 'sale').at(-1);
  if (sale) await noteSaleTime(db, sale.at);
}

type Work<T> = (writer: Writer) => T | Promise<T>;

/** For a long job that runs its own transactions, and announces when it chooses. */
export async function writeWithin<T>(db: Database, operator: Operator, work: Work<T>) {
  const { till, userId, storeId } = operator;
  const { tabletId, letters } = till.session;
  const changes: Change[] = [];
  const workplace = await readWorkplace(operator, db);
  const writer: Writer = {
    ...workplace,
    db,
    newId: till.newId,
    record(kind, data, { id = till.newId(), approverId = null, after = 0, ...options } = {}) {
      const home = businessWideKinds.includes(kind) ? null : (options.storeId ?? storeId);
      const at = Math.max(workplace.now, after + 1);
      changes.push(parseChange({ id, kind, storeId: home, tabletId, actorId: userId, approverId, at, data }));
      return id;
    },
    async nextNumber(prefix = '') {
      const { store, day } = workplace;
      const counter = localValue<number>(`sequence:${prefix}${store.code}:${day}:${letters}`);
      const sequence = ((await counter.read(db)) ?? 0) + 1;
      await counter.write(db, sequence);
      return formatDocumentNumber({ prefix, storeCode: store.code, day, letters, sequence });
    },
  };
  const outcome = await work(writer);
  await commit(operator, writer, changes);
  return { outcome, changes };
}

/**
 * Every operation runs through here: one transaction that checks its changes as the server will,
 * applies them and leaves them in the outbox. Inside `work`, query through `writer.db` only.
 */
export async function write<T>(operator: Operator, work: Work<T>): Promise<T> {
  const { till } = operator;
  const { outcome, changes } = await till.db.transaction().execute((db) => writeWithin(db, operator, work));
  if (changes.length > 0) till.announce('local');
  return outcome;
}
