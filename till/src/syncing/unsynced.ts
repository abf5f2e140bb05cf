import { byId } from '@point-sale/core/collections';
import type { Change, ChangeKind, LoggedChange } from '@point-sale/core/log/changes';
import { inAnotherStore } from '@point-sale/core/log/check-kit';
import { recordIdOf, subjectOf, summaryOf } from '@point-sale/core/log/kinds';
import { findRecord } from '@point-sale/core/log/merge';
import { fromStoredRow } from '@point-sale/core/log/stored';

import type { Database } from '../database/tables';
import { readSubjects } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator, type Workplace } from '../operations/operator';
import { changesIn, withDependants } from '../sync/outbox';

export interface ChangeSummary {
  id: string;
  kind: ChangeKind;
  title: string | null;
  amount: number | null;
  at: number;
  madeBy: string | null;
}

export interface UnsyncedChange extends ChangeSummary {
  /** The server's reason, if it refused the change. */
  failure: string | null;
  /** False once it has lost to another tablet's change. */
  counts: boolean;
  /** It undoes or edits a failed change, and is not sent until that is dealt with. */
  waiting: boolean;
  /** Whether the operator may approve or withdraw it. */
  mayResolve: boolean;
}

/** An edit carries only some fields, so it is shown as the record that it gives. */
async function asWholeRecords(db: Database, changes: LoggedChange[]): Promise<Change[]> {
  const subjects = await readSubjects(db, changes.filter(({ edit }) => edit).map(subjectOf));
  return changes.map((change) => {
    if (!change.edit) return change;
    const record = findRecord(subjects.get(subjectOf(change)) ?? [], change);
    return { ...change, edit: undefined, data: { ...record?.data, ...change.data } } as Change;
  });
}

export async function summarize(db: Database, { users }: Workplace, logged: LoggedChange[]) {
  const changes = await asWholeRecords(db, logged);
  const titleOf = (change: Change) => summaryOf(change).title ?? null;
  const aboutOf = (change: Change) => summaryOf(change).about ?? subjectOf(change);
  const about = await readSubjects(db, changes.filter((change) => !titleOf(change)).map(aboutOf));
  const staff = byId(users);

  return changes.map((change): ChangeSummary => {
    // The record or document that the subject is named after.
    const head = about
      .get(aboutOf(change))
      ?.find((other) => aboutOf(change).endsWith(`:${recordIdOf(other)}`));
    return {
      id: change.id,
      kind: change.kind,
      title: titleOf(change) ?? (head ? titleOf(head) : null),
      amount: summaryOf(change).amount ?? null,
      at: change.at,
      madeBy: staff.get(change.actorId)?.displayName ?? null,
    };
  });
}

/** Oldest first, which is the order in which they are sent. */
export async function listUnsynced(
  operator: Operator,
  state: 'pending' | 'failed',
  limit = 50,
): Promise<UnsyncedChange[]> {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'approve');
  const rows = await changesIn(db, state)
    .select(['id', 'body', 'storeId', 'failure', 'counts'])
    .select((row) => row('id', 'in', withDependants(changesIn(db, 'failed').select('id'))).as('held'))
    .orderBy('position')
    .limit(limit)
    .execute();
  const summaries = byId(await summarize(db, workplace, rows.map(fromStoredRow)));
  return rows.flatMap(({ id, storeId, failure, counts, held }) => {
    const summary = summaries.get(id);
    const waiting = state === 'pending' && Boolean(held);
    const mayResolve = workplace.can('approve', storeId ?? operator.storeId);
    if (!summary) return [];
    const change = { ...summary, failure, counts: counts === 1, waiting, mayResolve };
    // The tablet may have been another store's. Even a reason for failing can name a product.
    return mayResolve
      ? change
      : { ...change, title: null, amount: null, madeBy: null, failure: failure && inAnotherStore().message };
  });
}
listUnsynced.reads = topics('changes');
