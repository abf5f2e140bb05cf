import { byId } from '@point-sale/core/collections';
import type { Change, ChangeKind } from '@point-sale/core/sync/changes';
import { subjectOf } from '@point-sale/core/sync/subjects';
import { amountOf, namesakeOf, titleOf } from '@point-sale/core/sync/summary';
import { requirePermission, type Operator, type Workplace } from '../access/operator';
import type { Database } from '../database/tables';
import { parseBody, readSubjects } from '../log/changes';
import { readBookmark } from './bookmark';
import { changesIn, withDependants } from './outbox';
import { countUnrestored } from './recovery';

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
  /** It undoes a failed change, and is not sent until that is dealt with. */
  waiting: boolean;
  /** Whether the operator may approve or withdraw it. */
  mayResolve: boolean;
}

export async function summarize(db: Database, { users }: Workplace, changes: Change[]) {
  const aboutOf = (change: Change) => namesakeOf(change) ?? subjectOf(change);
  const about = await readSubjects(db, changes.filter((change) => !titleOf(change)).map(aboutOf));
  const staff = byId(users);
  return changes.map((change): ChangeSummary => {
    const titled = (about.get(aboutOf(change)) ?? []).filter(titleOf);
    const namesake = titled.findLast(({ kind }) => kind === titled[0]?.kind);
    return {
      id: change.id,
      kind: change.kind,
      title: titleOf(change) ?? (namesake ? titleOf(namesake) : null),
      amount: amountOf(change),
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
  const summaries = byId(await summarize(db, workplace, rows.map(parseBody)));
  return rows.flatMap(({ id, storeId, failure, counts, held }) => {
    const summary = summaries.get(id);
    const waiting = state === 'pending' && Boolean(held);
    const mayResolve = workplace.can('approve', storeId ?? operator.storeId);
    return summary ? { ...summary, failure, counts: counts === 1, waiting, mayResolve } : [];
  });
}

/** Records that a restored server lacks, and that this tablet's account may not send. */
export async function countAwaitingRestore(operator: Operator): Promise<number> {
  await requirePermission(operator, 'approve');
  return (await readBookmark(operator.till.db)).recovering ? 0 : countUnrestored(operator.till.db);
}
