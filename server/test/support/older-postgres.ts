import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migratorOf } from '../../src/database/migrations';

/** Gives an empty PostgreSQL database the tables and rows of a SQLite file, in that file's format and as closed to reading. */
export async function copyToPostgres(file, connectionString) {
  const source = new Sqlite(file);
  const dialect = new PostgresDialect({ pool: new pg.Pool({ connectionString }) });
  const db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  await migratorOf(db, 'bytea').migrateTo(
    source.prepare('select max(name) from kysely_migration').pluck().get(),
  );
  const tables = source
    .prepare(
      "select name from sqlite_schema where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'",
    )
    .pluck()
    .all();
  for (const table of tables)
    for (const row of source.prepare(`select * from ${table}`).all())
      await db.insertInto(table).values(row).execute();
  await sql`create view visible_changes as select * from changes`.execute(db);
  await sql`alter table changes enable row level security, force row level security`.execute(db);
  await db.destroy();
  source.close();
}
