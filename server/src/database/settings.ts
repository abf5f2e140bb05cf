import type { Database, Tables } from './tables';

type Key = Tables['serverSettings']['key'];

export const readSetting = async (db: Database, key: Key) =>
  (await db.selectFrom('serverSettings').select('value').where('key', '=', key).executeTakeFirst())?.value;

export async function saveSetting(db: Database, key: Key, value: string): Promise<void> {
  await db
    .insertInto('serverSettings')
    .values({ key, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}

/** Stores `offered` unless the key has a value, and returns the one that stands. Instances that start together agree. */
export async function offerSetting(db: Database, key: Key, offered: string): Promise<string> {
  const { value } = await db
    .insertInto('serverSettings')
    .values({ key, value: offered })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
