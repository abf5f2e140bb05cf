import { countUnsynced } from '@point-sale/till/sync/outbox';
import { hasUnrestored } from '@point-sale/till/sync/recovery';
import { approveFailed, retryFailed, withdrawFailed } from '@point-sale/till/syncing/failed';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import type { Shop } from './shop';
import type { Tablet } from './tablet';
import type { World } from './world';

const ROUNDS = 8;

/** Until no tablet has anything more to give or to get. The owner signs in where a manager no longer can. */
export async function syncEverything({ tablets, ownerAccount }: Shop): Promise<void> {
  for (let quiet = false; !quiet;) {
    quiet = true;
    for (const tablet of tablets) {
      const stop = tablet.till.subscribe(() => (quiet = false));
      const before = tablet.till;
      if (!(await tablet.syncCalmly())) await tablet.signIn(ownerAccount);
      quiet &&= tablet.till === before;
      stop();
    }
  }
}

/** What a manager does in Settings: retries, then approves or withdraws what is still refused. */
export async function dealWithFailures(tablet: Tablet, { random, note }: World, approvalOdds: number) {
  const approvedOrWithdrawn = async () => {
    const operator = tablet.accountHolder;
    for (const { id } of await listUnsynced(operator, 'failed', 1000)) {
      const approving = random.chance(approvalOdds);
      const act = () => (approving ? approveFailed(operator, [id]) : withdrawFailed(operator, id, 'Gave up'));
      if (await tablet.attempt(act)) note(approving ? 'approval' : 'withdrawal');
    }
  };
  await tablet.calmly(() => tablet.attempt(() => retryFailed(tablet.accountHolder)));
  if (await tablet.syncCalmly()) await tablet.attempt(approvedOrWithdrawn);
}

const needsAttention = async ({ till }: Tablet) =>
  (await countUnsynced(till.db)).failed > 0 || hasUnrestored(till.db);

export async function dealWithAllFailures(shop: Shop, world: World): Promise<void> {
  for (let round = 0; round < ROUNDS; round++) {
    let attended = false;
    for (const tablet of shop.tablets) {
      if (!(await needsAttention(tablet))) continue;
      attended = true;
      // What the tablet's own account could not settle is left to the owner.
      if (round === 2 && tablet.account !== shop.ownerAccount) await tablet.signIn(shop.ownerAccount);
      await dealWithFailures(tablet, world, round < 4 ? 0.7 : 0);
    }
    if (!attended) return;
    await syncEverything(shop);
  }
}
