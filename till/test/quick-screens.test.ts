import { expect, onTestFinished, test, vi } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { openShop } from '../../tools/harness/shop';
import { saveBusiness } from '../src/business/business';
import { saveProduct } from '../src/catalog/products';
import { SCREEN_FIRST, subscribeInBackground } from '../src/log/background';
import { setAttention } from '../src/log/slices';
import { commitChanges } from '../src/operations/commit';
import { readWorkplace } from '../src/operations/operator';
import { write } from '../src/operations/write';
import { identify } from '../src/sales/lookup';
import { realServer } from './support/server';

const server = realServer();

test('a scan sends one statement across the bridge', async () => {
  const device = nodeDevice();
  const sqlite = await device.openDatabase('till');
  const query = vi.fn(sqlite.query);
  device.openDatabase = async () => ({ ...sqlite, query });
  const { owner } = await openShop(server.url(), {}, device);
  await saveProduct(owner, { name: 'Oats', sku: 'OAT', barcode: '96385074', salePrice: 249 });
  await identify(owner, '96385074');

  query.mockClear();
  expect((await identify(owner, '96385074')).products).toMatchObject([{ name: 'Oats' }]);
  expect(query).toHaveBeenCalledTimes(1);
});

test('kept records follow an edit, inside its transaction too, and a rollback', async () => {
  const { owner } = await server.newShop();
  const nameIn = async (db) => (await readWorkplace(owner, db)).business.name;
  await nameIn();
  await saveBusiness(owner, { name: 'Kept' });
  expect(await nameIn()).toBe('Kept');

  const undone = write(owner, async ({ db, edit, business, users, changes }) => {
    edit('business', business, { name: 'Undone' });
    await commitChanges(db, owner.till, users, changes);
    throw new Error(await nameIn(db));
  });
  await expect(undone).rejects.toThrow('Undone');
  expect(await nameIn()).toBe('Kept');
});

test('background work hears of a write after the screen, and at once if nobody is at the till', async () => {
  const { till } = (await server.newShop()).owner;
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const heard = vi.fn();
  const unsubscribe = subscribeInBackground(till, heard);
  till.announce('local');
  expect(heard).toHaveBeenCalledTimes(1);

  setAttention(till, 'selling');
  till.announce('local', 'sales');
  expect(heard).toHaveBeenCalledTimes(1);
  vi.advanceTimersByTime(SCREEN_FIRST);
  expect(heard).toHaveBeenLastCalledWith({ source: 'local', changed: ['sales'] });

  till.announce('local');
  unsubscribe();
  vi.advanceTimersByTime(SCREEN_FIRST);
  expect(heard).toHaveBeenCalledTimes(2);
});
