import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { listenForNews, NEWS_CHANNEL } from './postgres-news';
import { guardedTables, installRules } from './rules';
import type { Database, Tables } from './tables';

const GUARDED_ROLE = 'point_sale_guarded';

const setting = (name: string) => `(select nullif(current_setting('point_sale.${name}', true), ''))`;

const rules = () =>
  guardedTables({
    business: setting('business'),
    account: setting('account'),
    elements: (array) => `json_array_elements_text(${array}::json)`,
    // PostgreSQL refuses JSON with \u0000 or half a surrogate pair. The fields read here hold no escapes.
    dataField: (body, field) => String.raw`(replace(${body}, E'\\u', E'\\/')::json #>> '{data,${field}}')`,
  }).flatMap(({ table, read, add, view }) => [
    ...view,
    `alter table ${table} enable row level security, force row level security`,
    `drop policy if exists reading on ${table}`,
    `create policy reading on ${table} for select using (${read(table)})`,
    `drop policy if exists adding on ${table}`,
    `create policy adding on ${table} for insert with check (${add(table)})`,
  ]);

/** A superuser is exempt from row-level security, so its transactions switch to a role that is not. */
async function prepareRole(db: Database): Promise<string> {
  const { rows } = await sql`select 1 from pg_roles
    where rolname = current_user and (rolsuper or rolbypassrls)`.execute(db);
  if (rows.length === 0) return 'none';
  const role = sql.raw(GUARDED_ROLE);
  await sql`do $$ begin
    begin create role ${role}; exception when duplicate_object or unique_violation then null; end;
    if current_setting('is_superuser') = 'off' then grant ${role} to current_user; end if;
    execute format('grant usage on schema %I to ${role}', current_schema());
    grant select, insert on changes, photos, visible_changes, visible_photos to ${role};
    grant select, insert, update on businesses, accounts, members, tablets, record_versions, change_links to ${role};
  end $$`.execute(db);
  return GUARDED_ROLE;
}

/** Instances that start together take turns. */
const prepare = (db: Database) =>
  db.transaction().execute(async (turn) => {
    await sql`select pg_advisory_xact_lock(hashtext('point_sale setup'))`.execute(turn);
    await migrate(db, 'bytea');
    await installRules(turn, rules());
    return prepareRole(turn);
  });

export async function openPostgres(connectionString: string): Promise<Engine> {
  const connection = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...connection, types });
  // A lost connection fails the query that was using it. Unheard, it would also end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });

  try {
    const role = await prepare(db);
    const { news, stop } = await listenForNews(connection);
    return {
      db,
      news,
      transaction: (work, options) =>
        db
          .transaction()
          .setIsolationLevel(options?.snapshot ? 'repeatable read' : 'read committed')
          .execute(work),
      async enter(trx, { businessId, accountId }) {
        // The timeout frees a business's counter row from an instance that froze while holding it.
        await sql`select set_config('role', ${role}, true), set_config('jit', 'off', true),
          set_config('idle_in_transaction_session_timeout', '1min', true),
          set_config('point_sale.business', ${businessId}, true),
          set_config('point_sale.account', ${accountId ?? ''}, true)`.execute(trx);
      },
      async publish(trx, item) {
        await sql`select pg_notify(${NEWS_CHANNEL}, ${JSON.stringify(item)})`.execute(trx);
      },
      close: () => stop().then(() => db.destroy()),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
