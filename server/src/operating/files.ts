import { randomBytes } from 'node:crypto';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

export const fileStamp = (instant: number) => new Date(instant).toISOString().replace(/[:.]/g, '-');

/** A database's own file, and those that SQLite keeps beside it. */
export const SQLITE_SUFFIXES = ['', '-wal', '-shm', '-journal'];
export const DRAFT = '.partial';

async function flush(path: string) {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Lends `work` an empty, private file beside `path`, and removes whatever is left of it. */
export async function withDraft<T>(path: string, work: (draft: string) => Promise<T>): Promise<T> {
  const draft = `${path}.${randomBytes(4).toString('hex')}${DRAFT}`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await (await open(draft, 'wx', 0o600)).close();
  try {
    return await work(draft);
  } finally {
    for (const suffix of SQLITE_SUFFIXES) await rm(draft + suffix, { force: true });
  }
}

/** The file gets its name only once it is whole and on disk. */
export async function finishDraft(draft: string, path: string): Promise<void> {
  const database = new Sqlite(draft);
  database.pragma('journal_mode = DELETE');
  database.close();
  await flush(draft);
  await rename(draft, path);
}

/** Copies a database as of one moment, a few pages at a time, while others go on writing to it. */
export async function snapshotSqlite(from: string, to: string): Promise<void> {
  const source = new Sqlite(from, { readonly: true, fileMustExist: true });
  try {
    // Without a read transaction of its own, the copy starts over after every write.
    source.exec('begin; select 1 from sqlite_schema');
    await source.backup(to);
  } finally {
    source.close();
  }
}
