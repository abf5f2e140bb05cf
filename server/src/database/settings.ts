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
