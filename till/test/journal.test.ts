import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { nodeDevice } from '../../tools/harness/node-device';
import { connect } from '../src/database/connect';
import { addingInBulk } from '../src/database/journal';
import { localValue } from '../src/database/local-values';
import { migrate } from '../src/database/migrate';

const note = localValue('note');
const pragma = async (db, name) => (await sql.raw(`pragma ${name}`).execute(db)).rows[0]?.[name];

function newFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'journal-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}
async function open(dir) {
  const db = await connect(await nodeDevice({ dir }).openDatabase('till.db'));
  onTestFinished(() => db.destroy());
  await migrate(db);
  return db;
}

test('bulk work still syncs each commit, and ends in the write-ahead log even if it fails', async () => {
  const db = await open(newFolder());
  const FULL = 2;
  const failing = addingInBulk(db, async () => {
    expect([await pragma(db, 'journal_mode'), await pragma(db, 'synchronous')]).toEqual(['truncate', FULL]);
    throw new Error('Offline');
  });
  await expect(failing).rejects.toThrow('Offline');
  expect([await pragma(db, 'journal_mode'), await pragma(db, 'synchronous')]).toEqual(['wal', FULL]);
});

test('a power cut during bulk work keeps what was committed, and nothing else', async () => {
  const [dir, afterCut] = [newFolder(), newFolder()];
  const db = await open(dir);
  // So small a cache makes SQLite write to the file before the commit.
  await pragma(db, 'cache_size = 1');
  await addingInBulk(db, async () => {
    await note.write(db, 'committed');
    await db.transaction().execute(async (trx) => {
      await note.write(trx, 'x'.repeat(1e6));
      cpSync(dir, afterCut, { recursive: true });
    });
  });
  const reopened = await open(afterCut);
  expect(await note.read(reopened)).toBe('committed');
  expect(await pragma(reopened, 'integrity_check')).toBe('ok');
});
