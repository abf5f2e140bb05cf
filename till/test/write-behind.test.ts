import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { connect } from '../src/database/connect';

async function openNumbers() {
  const sqlite = await nodeDevice().openDatabase('numbers');
  const events = [];
  async function query(text, parameters) {
    events.push(`sent ${text}`);
    const rows = await sqlite.query(text, parameters);
    events.push(`done ${text}`);
    return rows;
  }
  const db = await connect({ ...sqlite, query });
  await sql`create table numbers (n integer primary key)`.execute(db);
  events.length = 0;
  const numbers = async () => (await sql`select n from numbers`.execute(db)).rows.map(({ n }) => n);
  return { db, events, numbers };
}

const insert = (n) => `insert into numbers values (${n})`;
const add = (db, n) => sql.raw(insert(n)).execute(db);

test('a transaction goes on during a write, sends one statement at a time, and ends after its commit', async () => {
  const { db, events } = await openNumbers();
  await db.transaction().execute(async (trx) => {
    await add(trx, 1);
    events.push('went on');
    expect((await sql`insert into numbers values (2) returning n`.execute(trx)).rows).toEqual([{ n: 2 }]);
  });
  expect(events).toEqual([
    'sent begin immediate',
    'done begin immediate',
    `sent ${insert(1)}`,
    'went on',
    `done ${insert(1)}`,
    `sent ${insert(2)} returning n`,
    `done ${insert(2)} returning n`,
    'sent commit',
    'done commit',
  ]);
});

test.each([
  ['last', async () => {}],
  ['followed by another', (trx) => add(trx, 3)],
  ['followed by one whose error is caught', (trx) => add(trx, 3).catch(() => {})],
])('a write that fails undoes its transaction when it is %s', async (_, goOn) => {
  const { db, events, numbers } = await openNumbers();
  await add(db, 1);
  const failing = db.transaction().execute(async (trx) => {
    await add(trx, 2);
    await add(trx, 1);
    await goOn(trx);
  });
  await expect(failing).rejects.toThrow(/UNIQUE/);
  expect(events).not.toContain(`sent ${insert(3)}`);
  expect(events).not.toContain('sent commit');

  await expect(add(db, 1)).rejects.toThrow(/UNIQUE/);
  await db.transaction().execute((trx) => add(trx, 4));
  expect(await numbers()).toEqual([1, 4]);
});
