import type { LoggedChange } from '@point-sale/core/log/changes';
import { parseChange } from '@point-sale/core/log/parse';
import { fromStoredRow } from '@point-sale/core/log/stored';
import { sql } from 'kysely';
import { insertRows } from '../database/bulk';
import type { Database } from '../database/tables';
import { applyChanges, backOutChanges } from '../log/changes';
import { readRecords } from '../log/records';
import { noteNumbersUsed, readLatestNumbers } from '../sync/numbers';
import { readPullProgress, startSyncOver } from '../sync/pull-progress';
import type { Till } from '../till';
import { repairReport } from './repair';

const CHANGES_PER_STEP = 512;

interface Saved {
  position: number;
  change: LoggedChange;
  isSynced: boolean;
  counts: boolean;
}

/** Any read of a damaged file may fail. */
const orNull = <T>(reading: Promise<T>) => reading.catch(() => null);

/** Halves a stretch of the log that cannot be read, until the rows at fault stand alone. */
async function readStretch(damaged: Database, after: number, length: number): Promise<Saved[]> {
  try {
    const rows = await damaged
      .selectFrom('changes')
      .select(['position', 'state', 'counts', 'body'])
      .where('position', length > 1 ? '>=' : '=', after + 1)
      .where('position', '<=', after + length)
      .execute();
    return rows.map((row) => {
      const change = fromStoredRow(row);
      parseChange(change);
      return { position: row.position, change, isSynced: row.state === 'synced', counts: row.counts === 1 };
    });
  } catch {
    if (length === 1) return [];
    const half = length / 2;
    return [
      ...(await readStretch(damaged, after, half)),
      ...(await readStretch(damaged, after + half, half)),
    ];
  }
}

/** From the indexes alone, which often outlive the rows. */
async function readPositions(damaged: Database) {
  const read = async (query: string) =>
    (await orNull(sql.raw<{ position: number }>(query).execute(damaged)))?.rows.map(
      ({ position }) => position,
    );
  const unsent = await read(
    `select position from changes indexed by unsyncedChanges where state != 'synced'`,
  );
  const ends = [
    await read('select max(position) as position from changes not indexed'),
    await read('select max(+position) as position from changes indexed by changesBySubject'),
    unsent,
  ].flatMap((positions) => positions ?? []);
  return { unsent: unsent && new Set(unsent), last: ends.reduce((a, b) => Math.max(a, b), 0) };
}

async function keep(trx: Database, till: Till, saved: Saved[]) {
  const changesWhere = (test: (each: Saved) => boolean) => saved.filter(test).map(({ change }) => change);
  await applyChanges(
    trx,
    changesWhere(({ isSynced }) => isSynced),
    'synced',
    till,
  );
  // A change that had failed is sent again, and gets its reason back.
  await applyChanges(
    trx,
    changesWhere(({ isSynced }) => !isSynced),
    'pending',
    till,
  );
  await backOutChanges(
    trx,
    changesWhere(({ counts }) => !counts).map(({ id }) => id),
    till,
  );
  await noteNumbersUsed(
    trx,
    till,
    saved.map(({ change }) => change),
  );
}

async function hasWhatSellingNeeds({ db, session }: Till) {
  const { business, store, user } = await readRecords(db, ['business', 'store', 'user']);
  return business.length > 0 && store.length > 0 && user.some(({ id }) => id === session.accountId);
}

/** Copies what can still be read into a sound database, whose next sync fetches the rest. It can be cut and run again. */
export async function salvage(
  damaged: Database,
  till: Till,
  onProgress?: (share: number) => void,
): Promise<void> {
  const { db } = till;
  // With this, SQLite reads what is left of a file that was cut short.
  await orNull(sql`pragma writable_schema = on`.execute(damaged));
  const { unsent, last } = await readPositions(damaged);
  let unsentSaved = 0;
  for (let after = 0; after < last; after += CHANGES_PER_STEP) {
    onProgress?.(after / last);
    const saved = await readStretch(damaged, after, CHANGES_PER_STEP);
    await db.transaction().execute((trx) => keep(trx, till, saved));
    for (const { position } of saved) unsent?.delete(position);
    unsentSaved += saved.filter(({ isSynced }) => !isSynced).length;
  }

  const values = await orNull(
    damaged
      .selectFrom('localValues')
      .selectAll()
      .where(sql<boolean>`json_valid(value)`)
      .execute(),
  );
  const progress = (await hasWhatSellingNeeds(till)) ? await orNull(readPullProgress(damaged)) : null;
  await db.transaction().execute(async (trx) => {
    await insertRows(trx, 'localValues', values ?? []);
    // A photo that turns out not to be here is fetched instead.
    await trx.updateTable('heldPhotos').set({ state: 'unsent' }).execute();
    await startSyncOver(trx, progress?.syncedAt ?? null);
    await repairReport.write(trx, {
      unsentSaved,
      unsentLost: unsent?.size ?? null,
      latestNumbers: await readLatestNumbers(till.device),
    });
  });
}
