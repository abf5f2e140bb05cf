import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { withEngine } from '../src/database/open';
import { openSqlite } from '../src/database/sqlite';
import { addRoutes, createApp } from '../src/http/app';
import { atEnd } from './support/clean-ups';
import { newBusiness, signIn } from './support/client';
import { configOf, newEnvironment, newServer } from './support/storage';

test('tablets that stall in the middle of a push do not hold up the rest', async () => {
  const { url } = await newServer();
  const { owner, make } = await newBusiness(url);
  const headers = { ...owner.bearer, 'content-type': 'application/json', expect: '100-continue' };
  const stalled = Array.from({ length: 6 }, () =>
    request(`${url}/sync/push`, { method: 'POST', headers }).on('error', () => {}),
  );
  await Promise.all(stalled.map((push) => once(push, 'continue')));
  const sale = make('sale');
  expect((await owner.push([sale])).accepted).toEqual([sale.id]);
  for (const push of stalled) push.destroy();
});

test('when events are merged, one still follows the last push', async () => {
  const { url } = await newServer();
  const { owner, make } = await newBusiness(url);
  const other = await signIn(url, owner.credentials);
  const [stream] = await Promise.all(Array.from({ length: 60 }, () => other.listen()));
  await owner.save(make('sale'));
  await owner.save(make('sale'));
  await expect.poll(stream.news, { timeout: 30_000 }).toBe(2);
});

test('a push that fills the disk is a 507 that stores nothing, and succeeds once there is room', async () => {
  const config = configOf(await newEnvironment(), { logLevel: 'silent' });
  const [app, engine] = [await createApp(config), await openSqlite(join(config.dataDir, 'small.db'))];
  atEnd(() => app.close().then(engine.close));
  await addRoutes(app, engine, config);
  const { owner, make } = await newBusiness(await app.listen({ host: '127.0.0.1', port: 0 }));
  const before = await owner.pull();
  const changes = [make('user'), ...Array.from({ length: 900 }, () => make('sale'))];

  await sql`pragma max_page_count = 50`.execute(engine.db);
  expect((await owner.send('POST', '/sync/push', { changes })).status).toBe(507);
  expect(await owner.pull()).toMatchObject({ changes: before.changes, cursor: before.cursor });
  await sql`pragma max_page_count = 100000`.execute(engine.db);
  await owner.save(...changes);
});

test.each(['id', 'subject'])(
  "SQLite finds a batch's changes by %s without reading the whole log",
  async (column) => {
    const file = join((await newEnvironment()).DATA_DIR, 'plans.db');
    const query = `select body from visible_changes where business_id = 'shop' and ${column} in (${Array(1000).fill("'x'")})`;
    const { rows } = await withEngine(openSqlite(file), ({ db }) =>
      sql.raw(`explain query plan ${query}`).execute(db),
    );
    expect(rows[0].detail).toContain(`(business_id=? AND ${column}=?)`);
  },
);
