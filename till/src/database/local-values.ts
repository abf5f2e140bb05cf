import type { Database } from './tables';

/** A value that belongs to this tablet and never syncs, such as the open cart. */
export function localValue<T>(key: string) {
  return {
    async read(db: Database): Promise<T | null> {
      const row = await db
        .selectFrom('localValues')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row ? (JSON.parse(row.value) as T) : null;
    },
    async write(db: Database, value: T): Promise<void> {
      await db
        .replaceInto('localValues')
        .values({ key, value: JSON.stringify(value) })
        .execute();
    },
    async clear(db: Database): Promise<void> {
      await db.deleteFrom('localValues').where('key', '=', key).execute();
    },
  };
}
