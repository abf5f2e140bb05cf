import { describe, expect, test } from 'vitest';
import { idsOf, newBusiness, signIn } from './support/client';
import { asSuperuser, configOf, newEnvironment, onPostgres, serve } from './support/storage';

/** Only PostgreSQL has several instances. On SQLite both addresses are one server's. */
async function twoInstances() {
  const config = configOf(await newEnvironment());
  const [first, second = first] = await Promise.all(
    Array.from({ length: onPostgres ? 2 : 1 }, () => serve(config)),
  );
  const shop = await newBusiness(first.url);
  return {
    ...shop,
    config,
    urls: [first.url, second.url],
    other: await signIn(second.url, shop.owner.credentials),
  };
}

test('with concurrent pushers, no pull skips or repeats a change', async () => {
  const { owner, other, make, urls } = await twoInstances();
  let { cursor } = await other.pull();
  const pushed = [];
  let pushing = true;
  const pushers = Promise.all(
    Array.from({ length: 8 }, async (_, pusher) => {
      for (let turn = 0; turn < 25; turn++) {
        const batch = Array.from({ length: 1 + ((pusher * turn) % 23) }, () => make('sale'));
        // Both instances are offered the batch at once, as when a tablet retries through a load balancer.
        await Promise.all(urls.map((url) => owner.at(url).save(...batch)));
        pushed.push(...idsOf(batch));
      }
    }),
  ).finally(() => (pushing = false));

  const pulled = [];
  for (let turn = 0, last = false; !last; turn++) {
    last = !pushing;
    const page = await other.at(urls[turn % 2]).pull(cursor, 40);
    expect(page.restart).toBeNull();
    pulled.push(...idsOf(page.changes));
    cursor = page.cursor;
  }
  await pushers;
  expect(pulled.sort()).toEqual(pushed.sort());
});

describe.runIf(onPostgres)('two instances on PostgreSQL', () => {
  const patiently = { timeout: 30_000 };

  test('pass on events and sign-outs', async () => {
    const { owner, other, make } = await twoInstances();
    const stream = await other.listen();
    await owner.save(make('sale'));
    await expect.poll(stream.news, patiently).toBe(1);
    await owner.send('POST', '/tablets/sign-out', {
      tabletId: other.session.tabletId,
      password: owner.credentials.password,
    });
    await expect.poll(() => stream.ended, patiently).toBe(true);
  });

  test('outlive the loss of every connection, and tell tablets to look for what they missed', async () => {
    const { owner, other, make, config } = await twoInstances();
    const stream = await other.listen();
    const database = new URL(config.databaseUrl).pathname.slice(1);
    await asSuperuser(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database}'`);
    await expect.poll(stream.news, patiently).toBe(1);
    await owner.save(make('sale'));
    await expect.poll(stream.news, patiently).toBe(2);
  });
});
