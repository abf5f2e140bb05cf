import { randomInt } from 'node:crypto';
import { inBatches } from '@point-sale/core/collections';
import type { Change, LoggedChange } from '@point-sale/core/log/changes';
import { subjectOf, subjectsJoinedBy } from '@point-sale/core/log/kinds';
import { fromStoredRow, packedKinds, toStoredText } from '@point-sale/core/log/stored';
import { ownSubject } from '@point-sale/core/log/subjects';
import { toLedgerDigest } from '@point-sale/core/purchasing/digest';
import { isNoSale } from '../database/history-index';
import { insertMany } from '../database/insert-many';
import type { Database } from '../database/tables';

export const VALUES_PER_QUERY = 1000;

export interface Sender {
  businessId: string;
  tabletId: string;
  /** The account that answers for the changes in place of their actors and approvers. */
  vouchedBy: string | null;
}

export interface Appended {
  change: LoggedChange;
  /** What it was checked against. */
  earlier?: readonly Change[];
}

/** Holds the business's counter row until the commit, so that pushes are numbered in the order they commit. */
export const lockLog = (trx: Database, businessId: string, adding = 0) =>
  trx
    .updateTable('businesses')
    .set((row) => ({ lastSeq: row('lastSeq', '+', adding) }))
    .where('id', '=', businessId)
    .returning(['lastSeq', 'logEpoch', 'currency'])
    .executeTakeFirstOrThrow();

const prefixes = packedKinds.map((kind) => ownSubject(kind, ''));

/** The id of the packed change that a subject is named after. Its row is found by that id, and so stores no subject. */
export function firstOfSubject(subject: string): string | undefined {
  const prefix = prefixes.find((each) => subject.startsWith(each));
  return prefix && subject.slice(prefix.length);
}

function rowOf(change: LoggedChange, { businessId, tabletId, vouchedBy }: Sender, mark: number) {
  const { id, kind, storeId } = change;
  const [subject, body] = [subjectOf(change), toStoredText(change)];
  return {
    businessId,
    seq: 0,
    mark,
    id,
    kind,
    subject: firstOfSubject(subject) === id ? null : subject,
    storeId,
    sentBy: tabletId,
    actorId: vouchedBy ?? change.actorId,
    approverId: vouchedBy ? null : change.approverId,
    size: body.length,
    body,
  };
}

/** A ledger entry is followed by its digest, the row that managers of other stores get in its place. */
function rowsOf({ change, earlier = [] }: Appended, sender: Sender, mark: number) {
  const itself = rowOf(change, sender, mark);
  const digest = toLedgerDigest(change, earlier);
  if (!digest) return [itself];
  // No change can have this id or subject, so a push never meets the digest.
  const name = `digest/${change.id}`;
  const body = toStoredText(digest);
  return [itself, { ...itself, id: name, kind: digest.kind, subject: name, size: body.length, body }];
}

/** Numbers come from the counter row, which leaves no gaps for a pull to skip. Returns the last. */
export async function appendToLog(trx: Database, sender: Sender, changes: Appended[]) {
  const mark = randomInt(1, 2 ** 31);
  const rows = changes.flatMap((change) => rowsOf(change, sender, mark));
  const { lastSeq } = await lockLog(trx, sender.businessId, rows.length);
  rows.forEach((row, index) => (row.seq = lastSeq - rows.length + index + 1));
  await insertMany(trx, 'changes', rows);

  const links = changes.flatMap(({ change }) =>
    subjectsJoinedBy(change).map((subject) => ({
      businessId: sender.businessId,
      subject,
      changeId: change.id,
    })),
  );
  await insertMany(trx, 'changeLinks', links);
  return lastSeq;
}

/** The ids of the changes that join these subjects from others. */
export async function readJoiningIds(trx: Database, businessId: string, subjects: readonly string[]) {
  const ids: string[] = [];
  for (const batch of inBatches(subjects, VALUES_PER_QUERY)) {
    const links = await trx
      .selectFrom('changeLinks')
      .select('changeId')
      .where('businessId', '=', businessId)
      .where('subject', 'in', batch)
      .execute();
    ids.push(...links.map(({ changeId }) => changeId));
  }
  return ids;
}

/** By kind it finds no sales, which no check can afford to read. */
export async function readChangesBy(
  trx: Database,
  businessId: string,
  column: 'id' | 'subject' | 'kind',
  values: readonly string[],
) {
  const changes: LoggedChange[][] = [];
  for (const batch of inBatches([...new Set(values)], VALUES_PER_QUERY)) {
    const rows = await trx
      .selectFrom('visibleChanges')
      .select('body')
      .where('businessId', '=', businessId)
      .where(column, 'in', batch)
      .$if(column === 'kind', (query) => query.where(isNoSale))
      .execute();
    changes.push(rows.map(fromStoredRow));
  }
  return changes.flat();
}
