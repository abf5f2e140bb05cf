import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { listStaff, saveUser } from '@point-sale/till/access/users';
import { listStores } from '@point-sale/till/business/stores';
import { readRecord } from '@point-sale/till/log/records';
import { cashierOperations, managerOperations, someStores } from './operations';
import { dealWithFailures } from './resolve';
import type { Shop } from './shop';
import type { Tablet } from './tablet';
import type { World } from './world';

type Step = (tablet: Tablet, shop: Shop, world: World) => unknown;

const work: Step = (tablet, shop, { random, note }) =>
  tablet.attempt(async () => {
    const { till } = tablet;
    const stores = await listStores(till);
    if (!stores.some(({ id }) => id === tablet.storeId)) tablet.storeId = stores[0]?.id ?? tablet.storeId;
    const staff = await listStaff(till, tablet.storeId);
    const user = random.chance(0.25)
      ? staff.find(({ id }) => id === till.session.accountId)
      : random.pick(staff);
    if (!user) return;
    const { name, run } = random.weighted(user.role === 'cashier' ? cashierOperations : managerOperations);
    const operator = { till, userId: user.id, storeId: tablet.storeId };
    await run({ operator, random, shop, confirmSale: (id) => tablet.confirmed.set(id, 'sale') });
    note(name);
  });

/** Changes the stores of the account that `tablet` is signed in with, or deactivates it for a while. */
const changeAccount: Step = async (tablet, shop, { random, note }) => {
  const [owners] = shop.tablets;
  await owners?.attempt(async () => {
    const { till, storeId } = owners;
    const manager = await readRecord(till.db, 'user', tablet.till.session.accountId);
    if (manager?.role !== 'manager') return;
    const storeIds = shop.movesManagers ? someStores(shop, random) : manager.storeIds;
    const active = !manager.active || random.chance(0.8);
    await saveUser(
      { till, storeId, userId: till.session.accountId },
      { ...manager, storeIds, active, pin: String(100_000 + random.below(900_000)) },
    );
    if (storeIds.join() !== manager.storeIds.join()) note('manager moved');
    if (!active) note('account deactivated');
  });
};

const sync: Step = async (tablet, _, { random, note }) => {
  if (!tablet.signedOut) return tablet.startSync();
  if (random.chance(0.5) && (await tablet.signIn())) note('sign-in');
};

const movePacket: Step = async (_, { tablets }, { random, note }) => {
  const fate = await random.pick(tablets.filter(({ link }) => link.isBusy()))?.link.moveOne();
  if (fate && fate !== 'arrives') note(`packet ${fate}`);
};

const steps: [weight: number, step: Step][] = [
  [260, work],
  [25, changeAccount],
  [140, sync],
  [540, movePacket],
  [20, (tablet, _, { random }) => tablet.power.cutAfter(random.below(25), random.chance(0.5))],
  [4, (_, __, { random, server }) => server.power.cutAfter(random.below(16), random.chance(0.5))],
  [
    8,
    (tablet, _, { random }) =>
      (tablet.clockError = random.pick([0, 0, -3, -1, 2, 9].map((days) => days * DAY_LENGTH)) ?? 0),
  ],
  // Longer than an access token lives.
  [8, (_, __, { clock, random }) => (clock.now += random.pick([20 * MINUTE, 20 * MINUTE, DAY_LENGTH]) ?? 0)],
  [5, (tablet, _, world) => dealWithFailures(tablet, world, 0.5)],
];

export async function takeStep(shop: Shop, world: World): Promise<void> {
  const tablet = world.random.pick(shop.tablets);
  world.clock.now += world.random.below(2000);
  if (tablet) await world.random.weighted(steps)(tablet, shop, world);
  world.endStep();
  for (const each of shop.tablets) if (await each.settle()) world.note('tablet power cut');
}

export async function restoreOlderBackup({ tablets, movesManagers }: Shop, { random, server, note }: World) {
  // Only what some tablet holds can come back, and a tablet forgets a store that its account has lost.
  if (movesManagers) await tablets[0]?.syncCalmly();
  await server.restore(random.pick(server.backups) ?? '');
  note('restore');
}
