import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { ringUp } from '../../tools/harness/selling';
import { readCaches } from '../../tools/harness/snapshot';
import { verifyPin } from '../src/access/pins';
import { currentStore } from '../src/business/stores';
import { findByCode } from '../src/catalog/product-queries';
import { FORMAT_VERSION, migrate } from '../src/database/migrate';
import { rebuildCaches } from '../src/log/rebuild';
import { openTill } from '../src/open-till';
import { listVendors } from '../src/purchasing/vendors';
import { loadCart } from '../src/sales/open-cart';
import { listUnsynced } from '../src/syncing/unsynced';

const fixtures = new URL('fixtures/', import.meta.url);
const formats = readdirSync(fixtures).flatMap((file) => /^(format-\d+)\.db\.gz$/.exec(file)?.[1] ?? []);
const schemaOf = async ({ db }) => (await sql`select sql from sqlite_schema order by name`.execute(db)).rows;

async function openFixture(format) {
  const session = JSON.parse(readFileSync(new URL(`${format}.json`, fixtures), 'utf8'));
  const dir = mkdtempSync(join(tmpdir(), 'point-sale-'));
  const database = gunzipSync(readFileSync(new URL(`${format}.db.gz`, fixtures)));
  writeFileSync(join(dir, `business-${session.businessId}.db`), database);
  const till = await openTill(nodeDevice({ dir, now: () => Date.parse('2027-03-01T12:00Z') }), session);
  onTestFinished(() => till.db.destroy().then(() => rmSync(dir, { recursive: true })));
  return till;
}

test("today's format has a fixture", () => expect(formats).toContain(`format-${FORMAT_VERSION}`));

test.each(formats)('a database in %s opens whole and goes on selling', async (format) => {
  const till = await openFixture(format);
  // A released migration was edited if this fails. Before a release, run tools/till-fixture.ts again.
  expect(await schemaOf(till)).toEqual(await schemaOf(await openTill(nodeDevice(), till.session)));

  const owner = { till, userId: till.session.accountId, storeId: (await currentStore(till)).id };
  await verifyPin(till, owner.userId, '2468');
  const tea = await findByCode(owner, 'TEA');
  expect(tea).toMatchObject({ stockQty: 3000, unitCost: 20_000, categoryName: 'Drinks' });
  expect((await listVendors(owner)).owed).toBe(1200);
  expect((await loadCart(owner)).lines).toHaveLength(1);
  expect(await listUnsynced(owner, 'failed')).toMatchObject([{ title: 'MAIN-20270301-A0002', amount: 550 }]);

  const caches = await readCaches(till);
  await rebuildCaches(till);
  expect(await readCaches(till)).toEqual(caches);

  await ringUp(owner, [{ productId: tea.id }]);
  const pending = await listUnsynced(owner, 'pending');
  expect(pending.map(({ title }) => title)).toEqual(['MAIN-20270301-A0003', 'MAIN-20270301-A0004']);
});

test('a database from a newer version is refused', async () => {
  const { db } = await openFixture(formats[0]);
  await sql.raw(`pragma user_version = ${FORMAT_VERSION + 1}`).execute(db);
  await expect(migrate(db)).rejects.toThrow(/newer version/);
});
