import { groupBy } from '@point-sale/core/collections';
import { ofKind, type Change, type LoggedChange } from '@point-sale/core/log/changes';
import { isDefinition } from '@point-sale/core/log/kinds';
import { fromStored } from '@point-sale/core/log/stored';
import { pullAnswer } from '@point-sale/core/sync/api';
import { rebuildCaches } from '@point-sale/till/log/rebuild';
import { openTill } from '@point-sale/till/open-till';
import { serverOf } from '@point-sale/till/sync/client';
import { syncOnce } from '@point-sale/till/sync/engine';
import { changesIn, countUnsynced, withDependants } from '@point-sale/till/sync/outbox';
import { countUnrestored } from '@point-sale/till/sync/recovery';
import type { Till } from '@point-sale/till/till';
import { nodeDevice } from '../harness/node-device';
import { readCaches } from '../harness/snapshot';
import type { Shop } from './shop';
import type { Tablet } from './tablet';

function requireSame(what: string, actual: string[], expected: string[]) {
  const only = (lines: string[], others: string[], mark: string) => {
    const known = new Set(others);
    return lines.filter((line) => !known.has(line)).map((line) => `  ${mark} ${line.slice(0, 240)}`);
  };
  const differences = [
    ...only(actual, expected, '+').slice(0, 4),
    ...only(expected, actual, '-').slice(0, 4),
  ];
  if (differences.length > 0) throw new Error([`${what}:`, ...differences].join('\n'));
}

/** The server's whole log, as it hands it to the owner. */
export async function readServerLog({ tablets: [owners] }: Shop): Promise<LoggedChange[]> {
  const log: LoggedChange[] = [];
  for (let since = '', remaining = 1; owners && remaining > 0;) {
    const page = await serverOf(owners.till)({ url: '/sync/pull', params: { since } }, pullAnswer);
    log.push(...page.changes.map(fromStored));
    ({ cursor: since, remaining } = page);
  }
  return log;
}

/**
 * Each confirmed change is on the server exactly once, was withdrawn, or is listed on its tablet:
 * as failed, or as waiting for an owner after a restore.
 */
export async function checkNothingLost(shop: Shop, { settled = false } = {}): Promise<void> {
  const log = await readServerLog(shop);
  const copies = groupBy(log, ({ id }) => id);
  for (const { name, confirmed, till } of shop.tablets) {
    const failed = withDependants(changesIn(till.db, 'failed').select('id'));
    const listed = await till.db
      .selectFrom('changes')
      .select('id')
      .where((row) =>
        row('id', 'in', failed).or('position', 'in', row.selectFrom('unrestored').select('position')),
      )
      .execute();
    const withdrawals = await till.db
      .selectFrom('changes')
      .select('body')
      .where('kind', '=', 'withdrawal')
      .execute();
    const explained = new Set([
      ...(settled ? [] : listed.map(({ id }) => id)),
      ...ofKind([...log, ...withdrawals.map(({ body }) => JSON.parse(body) as Change)], 'withdrawal').map(
        ({ data }) => data.changeId,
      ),
    ]);
    for (const [id, kind] of confirmed) {
      const count = copies.get(id)?.length ?? 0;
      if (count > 1 || (count === 0 && !explained.has(id))) {
        throw new Error(`The ${kind} ${id} of ${name} is on the server ${count} times.`);
      }
    }
  }

  // An invoice bears its vendor's number, which can be typed twice.
  const numbered = log.flatMap((change) =>
    change.kind !== 'invoice' && 'number' in change.data
      ? { number: change.data.number, id: isDefinition(change) ? change.data.id : change.id }
      : [],
  );
  for (const [number, documents] of groupBy(numbered, (document) => document.number)) {
    if (new Set(documents.map(({ id }) => id)).size > 1)
      throw new Error(`Two documents are numbered ${number}.`);
  }
}

export async function checkCachesEqualRebuild({ name, till }: Tablet): Promise<void> {
  const kept = await readCaches(till);
  await rebuildCaches(till);
  requireSame(`The caches of ${name} differ from a rebuild`, kept, await readCaches(till));
}

/** Apart from PINs, which a tablet keeps for staff who have left its stores. */
async function readHoldings(till: Till): Promise<string[]> {
  const changes = await till.db
    .selectFrom('changes')
    .select(['kind', 'id'])
    .where('counts', '=', 1)
    .execute();
  const lines = [...changes.map(({ kind, id }) => `change "${kind}" ${id}`), ...(await readCaches(till))];
  return lines.filter((line) => !line.includes('"userPin"'));
}

/** Each tablet holds what a new one with its account would, and all have the same vendor balances. */
export async function checkTabletsAgree({ tablets }: Shop): Promise<void> {
  const expected = new Map<string, string[]>();
  let balances: string[] | undefined;
  for (const { name, till } of tablets) {
    const { pending, failed } = await countUnsynced(till.db);
    if (pending + failed > 0)
      throw new Error(`${name} is left with ${pending} pending and ${failed} failed.`);

    if ((await countUnrestored(till.db)) > 0) throw new Error(`${name} holds changes that the server lacks.`);

    const { accountId } = till.session;
    if (!expected.has(accountId)) {
      const fresh = await openTill(nodeDevice(), till.session);
      await syncOnce(fresh);
      expected.set(accountId, await readHoldings(fresh));
      await fresh.db.destroy();
    }
    const held = await readHoldings(till);
    requireSame(`${name} differs from a new tablet`, held, expected.get(accountId) ?? []);
    const own = held.filter((line) => line.startsWith('vendorBalances '));
    requireSame(`The vendor balances of ${name} differ from the owner's`, own, (balances ??= own));
  }
}
