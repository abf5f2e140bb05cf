import { expect, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { connect } from '../src/database/connect';
import { localValue } from '../src/database/local-values';
import { migrate } from '../src/database/migrate';
import { createPacer } from '../src/database/pacer';

const total = localValue('total');
const items = Array(50).fill(1);

async function newDatabase() {
  const db = await connect(await nodeDevice().openDatabase(''));
  await migrate(db);
  return db;
}
const addUp = async (trx, slice) => total.write(trx, ((await total.read(trx)) ?? 0) + slice.length);

test('a query gets in ahead of the slice that is under way, which is then done again, once', async () => {
  const db = await newDatabase();
  let lookup;
  await createPacer(db).inSlices(items, async (trx, slice) => {
    await addUp(trx, slice);
    lookup ??= total.read(db);
    await new Promise((resume) => setTimeout(resume, 2));
    await total.read(trx);
  });
  expect(await lookup).toBeNull();
  expect(await total.read(db)).toBe(50);
});

test('a till that is never quiet cannot stop the job', async () => {
  const db = await newDatabase();
  const scanning = setInterval(() => total.read(db), 1);
  const pacer = createPacer(db);
  await total.read(db);
  await pacer.inSlices(items.slice(0, 16), addUp).finally(() => clearInterval(scanning));
  expect(await total.read(db)).toBe(16);
});

async function firstSliceSize(pacer) {
  const sizes = [];
  await pacer.inSlices(Array(2000).fill(1), async (_, slice) => void sizes.push(slice.length));
  return sizes[0];
}

test('an idle till takes large slices, and one in use small ones', async () => {
  const db = await newDatabase();
  expect(await firstSliceSize(createPacer(db))).toBe(250);

  const busy = createPacer(db);
  await total.read(db);
  expect(await firstSliceSize(busy)).toBe(8);
});

test('slices share one commit until someone comes to the till, and all give way together', async () => {
  const db = await newDatabase();
  let [slices, lookup] = [0];
  await createPacer(db).inSlices(Array(600).fill(1), async (trx, slice) => {
    if (++slices === 2) lookup = total.read(db);
    await new Promise((resume) => setTimeout(resume, 2));
    await addUp(trx, slice);
  });
  expect(await lookup).toBeNull();
  expect(await total.read(db)).toBe(600);
});

test('reads that echo an announcement are not someone at the till, unless someone was there before', async () => {
  const db = await newDatabase();
  const [unattended, attended] = [createPacer(db), createPacer(db)];
  unattended.expectEcho();
  await total.read(db);
  attended.expectEcho();
  await total.read(db);
  expect([unattended.tillInUse(), attended.tillInUse()]).toEqual([false, true]);
});
