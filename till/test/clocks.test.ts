import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { describe, expect, test } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { backdate, syncAll } from '../../tools/harness/shop';
import { answerTime, suggestTime, takeServerTime } from '../src/access/time';
import { listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { readDashboard } from '../src/reports/dashboard';
import { listSales } from '../src/sales/history';
import { voidSale } from '../src/sales/undo';
import { countStock } from '../src/stock/adjust';
import { listMovements } from '../src/stock/movements';
import { realServer } from './support/server';
import { addSettableTablet } from './support/settable-tablet';

const { newShop } = realServer();
const [IN_1970, IN_2099] = [Date.UTC(1970, 0, 2), Date.UTC(2099, 0)];
const warningOf = ({ till }) => till.clock.status().clockWarning;

async function twoTablets(details = {}) {
  const shop = await newShop(details);
  const tea = { name: 'Tea', sku: 'TEA', salePrice: 250, openingStock: 10_000 };
  const productId = await saveProduct(shop.owner, tea);
  await syncAll(shop.owner);
  const later = (act) => ((shop.clock.now += MINUTE), act());
  const sell = (operator) => later(() => ringUp(operator, [{ productId }]));
  const reprice = (operator, salePrice) => later(() => saveProduct(operator, { id: productId, salePrice }));
  return { ...shop, productId, later, sell, reprice, tablet: await addSettableTablet(shop) };
}

describe.each([IN_1970, IN_2099])('a tablet set to %i', (wild) => {
  test('sells into today’s reports, offline, online and after a restart', async () => {
    const { owner, tablet, clock, sell } = await twoTablets();
    tablet.setClock(wild);
    await sell(tablet);
    expect(warningOf(tablet)).toBe('doubted');
    await syncAll(tablet);
    await sell(tablet);
    await tablet.restart();
    await sell(tablet);
    expect(warningOf(tablet)).toBe(wild === IN_1970 ? 'behind' : 'ahead');

    await syncAll(tablet, owner);
    expect((await listSales(owner)).map(({ at }) => (clock.now - at) / MINUTE)).toEqual([0, 1, 2]);
    const today = { storeId: null, range: { from: '2027-03-01', to: '2027-03-01' } };
    expect((await readDashboard(owner, today)).revenue).toBe(750);
  });

  test('loses to a later edit from a tablet that never saw its own', async () => {
    const { owner, tablet, reprice } = await twoTablets();
    tablet.setClock(wild);
    await reprice(tablet, 300);
    await reprice(owner, 400);
    await syncAll(tablet, owner);
    expect(await listProducts(tablet)).toMatchObject([{ salePrice: 400 }]);
  });

  test('while it was off asks the time, and goes by the answer until the server speaks', async () => {
    const { tablet, clock } = await twoTablets({ timeZone: 'America/New_York' });
    await tablet.restart(() => {
      clock.now = Date.parse('2027-03-16T18:00:00Z');
      tablet.setClock(wild);
    });
    expect(warningOf(tablet)).toBe('doubted');
    expect(suggestTime(tablet.till, 'America/New_York')).toEqual({ day: '2027-03-01', time: '05:00' });
    const answer = (day, time = '9.30') => answerTime(tablet, { day, time });
    await expect(answer('2027-02-28')).rejects.toMatchObject({ code: 'tooEarly', field: 'day' });
    await expect(answer('2099-01-01')).rejects.toMatchObject({ code: 'tooLate', field: 'day' });
    await expect(answer('2027-03-14', '25:00')).rejects.toMatchObject({ field: 'time' });

    // Summer time began that night.
    await answer('2027-03-14');
    await tablet.restart();
    expect(tablet.till.clock.now()).toBe(Date.parse('2027-03-14T13:30:00Z'));
    await syncAll(tablet);
    expect(tablet.till.clock.now()).toBe(clock.now);
  });
});

test('setting the clock back does not void an old sale', async () => {
  const { tablet, clock, sell } = await twoTablets();
  const [saleId, soldAt] = [await sell(tablet), clock.now];
  clock.now += 90 * DAY_LENGTH;
  await syncAll(tablet);
  await tablet.restart(() => tablet.setClock(soldAt));
  await expect(answerTime(tablet, { day: '2027-03-01', time: '12:00' })).rejects.toMatchObject({
    code: 'tooEarly',
  });
  await expect(voidSale(tablet, saleId)).rejects.toMatchObject({ code: 'voidTooLate' });
});

test.each([
  [1.5, null],
  [14, 'doubted'],
])('after %d days switched off the warning is %s, and the server clears it', async (days, warning) => {
  const { tablet, clock } = await twoTablets();
  await tablet.restart(() => (clock.now += days * DAY_LENGTH));
  expect(warningOf(tablet)).toBe(warning);
  expect(suggestTime(tablet.till, 'UTC').day).toBe(new Date(clock.now).toISOString().slice(0, 10));
  await syncAll(tablet);
  expect([warningOf(tablet), tablet.till.clock.now()]).toEqual([null, clock.now]);
});

describe('when the server’s clock jumps', () => {
  test.each([-20_000, -3, 3, 26_000])(
    'by %i days, the tablet keeps its own time and says so',
    async (days) => {
      const { tablet, clock } = await twoTablets();
      clock.serverError = days * DAY_LENGTH;
      for (let night = 0; night < 4; night++) {
        await syncAll(tablet);
        expect(tablet.till.clock.status()).toEqual({
          clockWarning: 'server',
          serverClockError: clock.serverError,
        });
        expect(tablet.till.clock.now()).toBe(clock.now);
        await tablet.restart(() => (clock.now += DAY_LENGTH));
      }
      clock.serverError = 0;
      await syncAll(tablet);
      expect(warningOf(tablet)).toBeNull();
    },
  );

  test('a manager can say that it is right', async () => {
    const { tablet, clock } = await twoTablets();
    clock.serverError = 3 * DAY_LENGTH;
    await syncAll(tablet);
    await takeServerTime(tablet);
    await syncAll(tablet);
    expect([warningOf(tablet), tablet.till.clock.now()]).toEqual(['behind', clock.now + clock.serverError]);
  });
});

describe('after a stamp of 2099 from a tablet that did not correct its clock', () => {
  async function afterWildWork() {
    const shop = await twoTablets();
    const old = await shop.addTablet();
    backdate(old, () => IN_2099);
    await shop.reprice(old, 999);
    await shop.sell(old);
    await syncAll(old, shop.owner, shop.tablet);
    return shop;
  }

  test('the edit that was made last wins, however many came before it', async () => {
    const { owner, tablet, reprice } = await afterWildWork();
    for (const price of [300, 310, 320]) await reprice(owner, price);
    await reprice(tablet, 400);
    await syncAll(owner, tablet);
    expect(await listProducts(owner)).toMatchObject([{ salePrice: 400 }]);
  });

  test('counts and sales keep their true order and times, and other products are untouched', async () => {
    const { owner, tablet, clock, productId, later, sell } = await afterWildWork();
    const count = (units) => later(() => countStock(owner, { productId, counted: units * 1000 }));
    await count(9);
    await syncAll(owner, tablet);
    await sell(tablet);
    await count(8);
    await sell(tablet);
    await syncAll(owner, tablet);
    expect(await listMovements(owner, { productId, limit: 1 })).toMatchObject([
      { at: clock.now, stockAfter: 7000 },
    ]);

    await saveProduct(owner, { name: 'Jam', sku: 'JAM', salePrice: 100, openingStock: 1000 });
    const counts = await owner.till.db
      .selectFrom('stock')
      .select('countedAt')
      .where('productId', '!=', productId)
      .execute();
    expect(counts).toEqual([{ countedAt: clock.now }]);
  });
});
