import { addDays, DAY_LENGTH } from '@point-sale/core/time/days';
import { fileReturn, withdrawReturn } from '@point-sale/till/filing/file';
import { listFiledReturns } from '@point-sale/till/filing/returns';
import { readWorkplace } from '@point-sale/till/operations/operator';
import { checkEveryCentFiledOnce } from '../harness/tax-returns';
import type { Shop } from './shop';
import type { World } from './world';

const ownersTablets = ({ tablets, ownerAccount }: Shop) =>
  tablets.filter(({ account }) => account === ownerAccount);

/** A day passes, and an owner files it while other tablets still hold its sales. Or they withdraw the latest return. */
export async function fileOrWithdraw(shop: Shop, { random, clock, note }: World): Promise<void> {
  const tablet = random.pick(ownersTablets(shop));
  clock.now += DAY_LENGTH;
  await tablet?.calmly(() =>
    tablet.attempt(async () => {
      const owner = tablet.accountHolder;
      const latest = (await listFiledReturns(owner)).find(({ filing }) => filing.isLatest);
      if (latest && random.chance(0.3)) {
        await withdrawReturn(owner, { returnId: latest.filing.id, reason: 'Marked by mistake' });
        return note('tax return withdrawn');
      }
      const through = addDays((await readWorkplace(owner)).day, -1);
      tablet.confirmed.set(await fileReturn(owner, { through }), 'taxReturn');
      note('tax return filed');
    }),
  );
}

export async function checkReturnsAddUp(shop: Shop): Promise<void> {
  for (const tablet of ownersTablets(shop)) await checkEveryCentFiledOnce(tablet.accountHolder);
}
