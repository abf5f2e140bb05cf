import { authorize } from '@point-sale/core/access/authorize';
import { byId } from '@point-sale/core/collections';
import { ofKind } from '@point-sale/core/log/changes';
import { kinds } from '@point-sale/core/log/kinds';
import { fromStoredRow } from '@point-sale/core/log/stored';
import { decimalText } from '@point-sale/core/money/decimal';
import { Refusal } from '@point-sale/core/refusal';
import { anyOf } from '../database/bulk';
import { applyChanges, dropChanges } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { changesIn, changesNotOnServer, requeueFailed, withDependants } from '../sync/outbox';
import type { Till } from '../till';
import { summarize, type ChangeSummary } from './unsynced';

const LONGEST_TITLE = 300;

async function readFailed(writer: Writer, id: string) {
  const row = await changesIn(writer.db, 'failed')
    .select(['body', 'counts'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw new Refusal('notFailed', 'That change has been dealt with already.');
  const change = fromStoredRow(row);
  writer.require('approve', change.storeId ?? writer.store.id);
  return { change, counts: row.counts === 1 };
}

/** Sends one failed change again as it is, or all of them. */
export async function retryFailed(operator: Operator, id?: string): Promise<void> {
  await requirePermission(operator, 'approve');
  await requeueFailed(operator.till.db, id);
  operator.till.announce('local', 'changes');
}

/** Sends failed changes again under the operator's authority. Each still names who made it. */
export async function approveFailed(operator: Operator, ids: readonly string[]): Promise<void> {
  const { till, userId } = operator;
  await write(operator, async (writer) => {
    for (const id of ids) {
      const { change, counts } = await readFailed(writer, id);
      if (!counts)
        throw new Refusal('conflict', 'Another tablet got there first, so this cannot be approved.');
      const approved = { ...change, approverId: userId };
      // The approver alone must be enough, whatever this tablet knows of the actor.
      authorize({ ...approved, actorId: userId }, till.session.accountId, byId(writer.users));
      await applyChanges(writer.db, [approved], 'pending', till);
    }
  });
  till.announce('local');
}

function inWords({ session, currencyDigits }: Till, { kind, title, amount, madeBy }: ChangeSummary) {
  const money =
    amount !== null && `${decimalText(amount, currencyDigits, currencyDigits)} ${session.currency}`;
  const name = [kinds[kind].label, title?.slice(0, LONGEST_TITLE)].filter(Boolean).join(' ');
  return [name, money, madeBy].filter(Boolean).join(' · ');
}

/** Gives up on a failed change and on those waiting behind it. The owner is told of each, with the reason. */
export const withdrawFailed = (operator: Operator, id: string, reason: string) =>
  write(operator, async (writer) => {
    const { change } = await readFailed(writer, id);
    // One that went in the same push may have been accepted, and what the server holds stays.
    const rows = await changesNotOnServer(writer.db)
      .select('body')
      .where('id', 'in', withDependants(anyOf([id])))
      .orderBy('position')
      .execute();
    const summaries = await summarize(writer.db, writer, rows.map(fromStoredRow));
    const home = { storeId: change.storeId ?? operator.storeId };
    // A withdrawal is the last trace of what it removed, so the operator takes it over.
    if (change.kind === 'withdrawal') writer.record('withdrawal', change.data, home);
    for (const summary of summaries) {
      const withdrawal = { changeId: summary.id, summary: inWords(operator.till, summary), reason };
      writer.record('withdrawal', withdrawal, home);
    }
    await dropChanges(
      writer.db,
      summaries.map((summary) => summary.id),
      operator.till,
    );
  });

/** Newest first, from every tablet of the stores that the operator manages. */
export async function listWithdrawals(operator: Operator, limit = 50) {
  const { can, users } = await requirePermission(operator, 'approve');
  const rows = await operator.till.db
    .selectFrom('changes')
    .select('body')
    // Every subject that starts with "withdrawal:", as a range of the index.
    .where((row) => row.between('subject', 'withdrawal:', 'withdrawal;'))
    .where('counts', '=', 1)
    .execute();
  const staff = byId(users);
  return ofKind(rows.map(fromStoredRow), 'withdrawal')
    .filter(({ storeId }) => can('approve', storeId ?? operator.storeId))
    .sort((a, b) => b.at - a.at)
    .slice(0, limit)
    .map(({ id, at, actorId, data }) => ({
      id,
      at,
      ...data,
      withdrawnBy: staff.get(actorId)?.displayName ?? null,
    }));
}
listWithdrawals.reads = topics('changes');
