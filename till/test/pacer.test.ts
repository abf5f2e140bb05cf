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
