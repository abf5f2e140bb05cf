import { Refusal } from '@point-sale/core/refusal';
import { addDays, DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { checkEveryCentFiledOnce, checkEveryCentTraced } from '../../tools/harness/tax-returns';
import { randomPurchasingStep } from '../../tools/random-purchasing';
import { seededRandom } from '../../tools/simulate/random';
import { saveProduct } from '../src/catalog/products';
import { deleteExpense, saveExpense } from '../src/expenses/expenses';
import { fileReturn, withdrawReturn } from '../src/filing/file';
import { listFiledReturns, readTaxReturn } from '../src/filing/returns';
import { readWorkplace } from '../src/operations/operator';
import { saveVendor } from '../src/purchasing/vendors';
import { refundSale, voidSale } from '../src/sales/undo';
import { syncOnce } from '../src/sync/engine';
import { editTax } from '../src/tax/edit-taxes';
import { changePercent, createRate, editRate, listRates } from '../src/tax/rates';
import { realServer } from './support/server';

const { newShop } = realServer({ instant: true });
const STEPS = 120;

async function threeTablets() {
  const { owner, addTablet, clock } = await newShop();
  const rate = (name, inclusive, percents) => {
    const parts = Object.entries(percents).map(([tax, pct]) => ({ name: tax, pct }));
    return createRate(owner, { name, kind: 'standard', inclusive, parts });
  };
  const rateIds = [
    await rate('Books', true, { GST: 50000 }),
    await rate('Both', false, { GST: 50000, QST: 99750 }),
  ];
  const productIds = [];
  for (const [index, taxRateId] of [...rateIds, null].entries())
    productIds.push(
      await saveProduct(owner, { name: `P${index}`, sku: `P${index}`, salePrice: 1299, taxRateId }),
    );
  const vendorIds = [await saveVendor(owner, { name: 'Mill' })];
  await syncAll(owner);
  return { clock, rateIds, productIds, vendorIds, tablets: [owner, await addTablet(), await addTablet()] };
}

/** What can happen on a tablet, by weight. `asFiled` collects each return as it was first shown. */
function stepsOf(shop, random, asFiled) {
  const { clock, rateIds, productIds } = shop;
  const saleIds = [];
  const daysAgo = async (tablet, most) => addDays((await readWorkplace(tablet)).day, -random.below(most + 1));
  const newName = () => ({ name: `Name ${random.below(1e6)}` });
  async function sell(tablet) {
    const lines = [0, 1].map(() => ({ productId: random.pick(productIds), qty: 1000 + random.below(4000) }));
    saleIds.push(await ringUp(tablet, lines, { exemption: random.chance(0.2) ? 'Charity' : null }));
  }
  function refund(tablet) {
    const lines = [{ line: 0, qty: 500 }];
    return refundSale(tablet, {
      id: tablet.till.newId(),
      saleId: random.pick(saleIds) ?? '',
      lines,
      method: 'cash',
      reason: '',
    });
  }
  async function spend(tablet) {
    const [day, rate] = [await daysAgo(tablet, 6), random.pick([...(await listRates(tablet)), null])];
    await saveExpense(tablet, {
      id: `e${random.below(5)}`,
      day,
      category: 'Rent',
      amount: 9000,
      rateId: rate?.id ?? null,
      typedTaxes: rate && random.chance(0.5) ? [random.below(900)] : [],
    });
  }
  async function file(tablet) {
    const id = await fileReturn(tablet, { through: addDays(await daysAgo(tablet, 1), -1) });
    asFiled.set(id, await readTaxReturn(tablet, { id }));
  }
  return [
    [20, sell],
    [8, refund],
    [8, (tablet) => voidSale(tablet, random.pick(saleIds.slice(-3)) ?? '')],
    [30, (tablet) => randomPurchasingStep(tablet, random.next, shop)],
    [8, spend],
    [2, (tablet) => deleteExpense(tablet, `e${random.below(5)}`)],
    [2, (tablet) => editRate(tablet, random.pick(rateIds), newName())],
    [2, (tablet) => editTax(tablet, 'qst', newName())],
    [
      2,
      (tablet) =>
        changePercent(tablet, { rateId: rateIds[0], parts: [{ name: 'gst', pct: random.below(99999) }] }),
    ],
    [18, (tablet) => syncOnce(tablet.till)],
    [12, () => (clock.now += DAY_LENGTH)],
    [10, file],
    [
      2,
      (tablet) => withdrawReturn(tablet, { returnId: [...asFiled.keys()].at(-1) ?? 'none', reason: 'Slip' }),
    ],
  ];
}

test.each([1, 2, 3])(
  'filed returns, adjustments and open days add up to the whole for each tax, in any order of syncing (seed %i)',
  async (seed) => {
    const [shop, random, asFiled] = [await threeTablets(), seededRandom(`filing ${seed}`), new Map()];
    const steps = stepsOf(shop, random, asFiled);
    for (let step = 0; step < STEPS; step++) {
      const tablet = random.pick(shop.tablets);
      shop.clock.now += MINUTE;
      try {
        await random.weighted(steps)(tablet);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      await checkEveryCentFiledOnce(tablet);
    }

    await syncAll(...shop.tablets);
    for (const tablet of shop.tablets) {
      await checkEveryCentFiledOnce(tablet);
      const returns = await listFiledReturns(tablet);
      expect(returns).toHaveLength(asFiled.size);
      for (const filed of returns)
        expect(filed).toEqual({ ...asFiled.get(filed.filing.id), filing: filed.filing });
    }
    await checkEveryCentTraced(random.pick(shop.tablets));
    expect([...asFiled.values()].some(({ adjustments }) => adjustments !== null)).toBe(true);
  },
);
