import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { listStores } from '@point-sale/till/business/stores';
import { repairTill } from '@point-sale/till/open-till';
import { ServerRefusal } from '@point-sale/till/sync/http';
import { pullChanges } from '@point-sale/till/sync/pull';
import { hasFinishedFirstSync } from '@point-sale/till/sync/pull-progress';
import { startRound } from '@point-sale/till/sync/round';
import { refillServer } from '@point-sale/till/syncing/lost-server';
import { sell } from './selling';
import { giveAccount, type Shop } from './shop';
import { operate } from './steps';
import type { Tablet } from './tablet';
import type { World } from './world';

/** Things that happen in order, with the shop at work in between. */
type Story = (() => Promise<unknown>)[];

const PAGE_BYTES = 16_384;

/** Only what some tablet holds can come back, and a tablet forgets a store that its account has lost. */
const beforeServerLoss = async ({ tablets, movesManagers }: Shop) =>
  movesManagers && tablets[0]?.syncCalmly();

function serverGoesBack(shop: Shop, { random, server, note }: World): Story {
  async function goBack() {
    await beforeServerLoss(shop);
    const byCommand = random.chance(0.35);
    await (byCommand ? server.restore : server.putBack)(random.pick(server.backups) ?? '');
    note(byCommand ? 'restore' : 'server rolled back');
  }
  return [server.backUp, goBack, ...(random.chance(0.35) ? [goBack] : [])];
}

function serverIsLost(shop: Shop, { random, server, note }: World, first: Tablet): Story {
  async function lose() {
    await beforeServerLoss(shop);
    await server.empty();
    note('server emptied');
  }
  async function refill() {
    const tablet = random.pick(shop.tablets) ?? first;
    await tablet.calmly(async () => {
      const [store] = await listStores(tablet.till);
      if (!store) return refill();
      const owner = { till: tablet.till, storeId: store.id, userId: first.till.session.accountId };
      const form = { ...shop.ownerAccount, code: await server.prepareRefill() };
      await tablet.adopt(shop.ownerAccount, await refillServer(owner, form));
    });
  }
  async function giveSignInsAgain() {
    await first.syncCalmly();
    const managers = shop.tablets.filter(({ account }) => account !== shop.ownerAccount);
    for (const userId of new Set(managers.map(({ till }) => till.session.accountId))) {
      await first
        .calmly(() => giveAccount(first, userId))
        .catch((error: unknown) => {
          if (!(error instanceof ServerRefusal && error.status === 403)) throw error;
        });
    }
  }
  return [lose, refill, giveSignInsAgain];
}

/** The first tablet is spared, and holds all that the other could send. What that could not send may go with its file. */
async function harmFile(shop: Shop, tablet: Tablet, harm: (file: string) => unknown): Promise<boolean> {
  if (!(await tablet.syncCalmly()) || !(await shop.tablets[0]?.syncCalmly())) return false;
  const held = () => tablet.till.db.selectFrom('changes').select('id');
  const unsent = await held().where('state', '!=', 'synced').select('kind').execute();
  // A withdrawal is all that explains where another change went.
  if (unsent.some(({ kind }) => kind === 'withdrawal')) return false;
  if (!(await tablet.withAppClosed(harm))) await tablet.signIn(shop.ownerAccount);

  const left = new Set((await held().execute()).map(({ id }) => id));
  for (const { id } of unsent) if (!left.has(id)) tablet.confirmed.delete(id);
  return true;
}

function tabletGoesBack(shop: Shop, { note }: World, tablet: Tablet): Story {
  let copy: Buffer;
  return [
    () => tablet.withAppClosed((file) => (copy = readFileSync(file))),
    async () =>
      (await harmFile(shop, tablet, (file) => writeFileSync(file, copy))) && note('tablet rolled back'),
  ];
}

function tabletIsDamaged(shop: Shop, { random, note }: World, tablet: Tablet): Story {
  function damageAndRepair(file: string) {
    const bytes = readFileSync(file);
    const page = random.below(bytes.length / PAGE_BYTES);
    writeFileSync(file, bytes.fill(0xff, page * PAGE_BYTES, (page + 1) * PAGE_BYTES));
    return repairTill(tablet.device);
  }
  return [
    async () => {
      if (!(await harmFile(shop, tablet, damageAndRepair))) return;
      if (!(await hasFinishedFirstSync(tablet.till))) await tablet.syncCalmly();
      note('tablet repaired');
    },
  ];
}

/** The new one sells with no past sales. They come in its later syncs, with all that goes wrong meanwhile. */
function tabletIsReplaced(shop: Shop, world: World, tablet: Tablet): Story {
  async function replace() {
    if (!(await harmFile(shop, tablet, rmSync))) return;
    tablet.openForm = null;
    await tablet.calmly(() => pullChanges(startRound(tablet.till, {})));
    world.note('tablet replaced');
    if (await operate(tablet, shop, world, sell)) world.note('first sale on a new tablet');
  }
  return [replace, replace];
}

/** What befalls the shop's data in this run, and before which of its `steps`. */
export function planLosses(shop: Shop, world: World, steps: number) {
  const { random } = world;
  const [first, ...others] = shop.tablets;
  const victim = random.pick(others);
  if (!first || !victim) return [];
  const stories = [
    random.weighted<Story>([
      [55, serverGoesBack(shop, world)],
      [20, serverIsLost(shop, world, first)],
      [25, []],
    ]),
    random.weighted<Story>([
      [40, tabletGoesBack(shop, world, victim)],
      [20, tabletIsDamaged(shop, world, victim)],
      [40, []],
    ]),
    tabletIsReplaced(shop, world, random.pick(others) ?? victim),
  ];
  return stories.flatMap((story) => {
    const times = story.map(() => random.below(steps)).sort((a, b) => a - b);
    return story.map((happen, index) => ({ step: times[index], happen }));
  });
}
