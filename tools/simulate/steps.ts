import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { listStaff } from '@point-sale/till/access/users';
import { listStores } from '@point-sale/till/business/stores';
import { readPullProgress } from '@point-sale/till/sync/pull-progress';
import { setClock, tellTheTime } from './clocks';
import { openForm, saveForm } from './editing';
import { fileOrWithdraw } from './filing';
import { forms } from './forms';
import { cashierOperations, managerOperations } from './operations';
import { dealWithFailures } from './resolve';
import type { Operation } from './scene';
import type { Shop } from './shop';
import type { Tablet } from './tablet';
import type { World } from './world';

type Step = (tablet: Tablet, shop: Shop, world: World) => unknown;

/** Runs an operation as the user whose account the tablet is signed in with, in a store that it still has. */
export const operate = (tablet: Tablet, shop: Shop, { random }: World, operation: Operation) =>
  shop.journal.perform(tablet, async (intend) => {
    const stores = await listStores(tablet.till);
    if (!stores.some(({ id }) => id === tablet.storeId)) tablet.storeId = stores[0]?.id ?? tablet.storeId;
    return operation({ operator: tablet.accountHolder, random, shop, intend });
  });

const work: Step = (tablet, shop, world) =>
  operate(tablet, shop, world, async (scene) => {
    const { operator, random } = scene;
    const staff = await listStaff(operator.till, operator.storeId);
    const user = random.chance(0.25) ? staff.find(({ id }) => id === operator.userId) : random.pick(staff);
    if (!user) return;
    const { name, run } = random.weighted(user.role === 'cashier' ? cashierOperations : managerOperations);
    const { lacksHistory } = await readPullProgress(operator.till.db);
    await run({ ...scene, operator: { ...operator, userId: user.id } });
    world.note(name);
    if (lacksHistory) world.note(`${name} before history`);
  });

/** Saves the form that is open on the tablet. With none, opens one, and either saves it or leaves it open. */
const edit: Step = (tablet, shop, world) =>
  operate(tablet, shop, world, async (scene) => {
    const { storeId } = tablet;
    const leftOpen = tablet.openForm?.storeId === storeId ? tablet.openForm : null;
    const form = leftOpen ?? (await openForm(scene));
    tablet.openForm = form && !leftOpen && scene.random.chance(0.4) ? { ...form, storeId } : null;
    if (!form || tablet.openForm) return;
    await saveForm(scene, form);
    world.note(`${form.name} edit`);
    if (leftOpen) world.note('stale form');
  });

/** Changes the stores of the account that `tablet` is signed in with, or deactivates it for a while. */
const changeAccount: Step = (tablet, shop, world) =>
  operate(shop.tablets[0] ?? tablet, shop, world, async (scene) => {
    const shown = (await forms.user.list(scene.operator)).find(
      ({ id }) => id === tablet.till.session.accountId,
    );
    if (!shown) return;
    const field = shown.active && scene.random.chance(0.8) ? 'storeIds' : 'active';
    await saveForm(scene, { name: 'user', shown }, field);
    if (field === 'storeIds' && shop.movesManagers) world.note('manager moved');
    if (field === 'active' && shown.active) world.note('account deactivated');
  });

const sync: Step = async (tablet, _, { random, note }) => {
  if (!tablet.signedOut) return tablet.startSync();
  if (random.chance(0.5) && (await tablet.signIn())) note('sign-in');
};

const movePacket: Step = async (_, { tablets }, { random, note }) => {
  const fate = await random.pick(tablets.filter(({ link }) => link.isBusy()))?.link.moveOne();
  if (fate && fate !== 'arrives') note(`packet ${fate}`);
};

const fillDisk: Step = (tablet, _, { random, server, note }) => {
  const machine = random.chance(0.7) ? tablet : server;
  machine.power.fillDisk();
  note(machine === server ? 'server disk full' : 'tablet disk full');
};

const freeDisksAndUpdate: Step = (_, { tablets }, { server }) => {
  for (const { power } of [server, ...tablets]) power.freeDisk();
  for (const { link } of tablets) link.setVersionGap(0);
};

const mixVersions: Step = ({ link }, _, { random, note }) => {
  const isOlder = random.chance(0.7);
  link.setVersionGap(isOlder ? -1 : 1);
  note(isOlder ? 'older tablet' : 'newer tablet');
};

const steps: [weight: number, step: Step][] = [
  [260, work],
  [130, edit],
  [25, changeAccount],
  [140, sync],
  [540, movePacket],
  [20, (tablet, _, { random }) => tablet.power.cutAfter(random.below(25), random.chance(0.5))],
  [4, (_, __, { random, server }) => server.power.cutAfter(random.below(16), random.chance(0.5))],
  [10, (tablet, _, world) => setClock(tablet, world)],
  [30, (tablet, _, world) => tellTheTime(tablet, world)],
  [8, fillDisk],
  [6, mixVersions],
  [25, freeDisksAndUpdate],
  // Longer than an access token lives.
  [8, (_, __, { clock, random }) => (clock.now += random.pick([20 * MINUTE, 20 * MINUTE, DAY_LENGTH]) ?? 0)],
  [5, (tablet, _, world) => dealWithFailures(tablet, world, 0.5)],
  [8, (_, shop, world) => fileOrWithdraw(shop, world)],
];

export async function takeStep(shop: Shop, world: World): Promise<void> {
  const tablet = world.random.pick(shop.tablets);
  world.clock.now += world.random.below(2000);
  if (tablet) await world.random.weighted(steps)(tablet, shop, world);
  for (const each of shop.tablets) await each.settle();
}
