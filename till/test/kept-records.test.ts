import { expect, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { insertRows } from '../src/database/bulk';
import { connect } from '../src/database/connect';
import { migrate } from '../src/database/migrate';
import { readRecords } from '../src/log/records';

async function newDatabase() {
  const sqlite = await nodeDevice().openDatabase('');
  const statements = [];
  const db = await connect({
    ...sqlite,
    query: (sql, values) => (statements.push(sql), sqlite.query(sql, values)),
  });
  await migrate(db);
  return { db, statements };
}
const addStore = (db, id) => insertRows(db, 'records', [{ kind: 'store', id, data: JSON.stringify({ id }) }]);
const storeIds = async (db) => (await readRecords(db, ['store'])).store.map(({ id }) => id);

test('records are read once, and again after each write to them', async () => {
  const { db, statements } = await newDatabase();
  await addStore(db, 'a');
  statements.length = 0;
  expect([await storeIds(db), await storeIds(db)]).toEqual([['a'], ['a']]);
  expect(statements).toHaveLength(1);

  await addStore(db, 'b');
  expect(await storeIds(db)).toEqual(['a', 'b']);
  await db.deleteFrom('records').where('id', '=', 'a').execute();
  expect(await storeIds(db)).toEqual(['b']);
});

test('what was read inside a transaction is forgotten when it rolls back', async () => {
  const { db } = await newDatabase();
  const failing = db.transaction().execute(async (trx) => {
    await addStore(trx, 'a');
    expect(await storeIds(trx)).toEqual(['a']);
    throw new Error('Disk full');
  });
  await expect(failing).rejects.toThrow('Disk full');
  expect(await storeIds(db)).toEqual([]);
});
