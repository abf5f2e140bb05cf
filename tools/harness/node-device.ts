import { createHash, randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Device, SqlConnection, StreamRequest } from '@point-sale/till/ports';
import Sqlite from 'better-sqlite3';

function openSqlite(file: string, instant: boolean): SqlConnection {
  // A tablet's SQLite is not in defensive mode, which would keep a repair from reading a file that was cut short.
  const database = new Sqlite(file).unsafeMode();
  const statements = new Map<string, Sqlite.Statement>();
  return {
    async query(sql, parameters) {
      // A real tablet's SQLite is across a bridge, so the network and timers run between statements.
      if (!instant) await nextTurn();
      const statement = statements.get(sql) ?? database.prepare(sql);
      if (!sql.startsWith('pragma')) statements.set(sql, statement);
      if (statement.reader) return statement.all(...parameters);
      statement.run(...parameters);
      return [];
    },
    close: async () => void database.close(),
  };
}

function openStream({ url, headers, onEvent, onError }: StreamRequest) {
  let open = true;
  const fail = () => open && onError();
  const request = get(url, { headers }, (response) => {
    response.on('close', fail);
    createInterface(response)
      .on('error', () => {})
      .on(
        'line',
        (line) => line.startsWith('event: ') && onEvent(line === 'event: changes' ? 'changes' : 'heartbeat'),
      );
  }).on('error', fail);
  return () => {
    open = false;
    request.destroy();
  };
}

interface Options {
  /** Without it the database is in memory. */
  dir?: string;
  now?: () => number;
  /** Without it, time really passes whenever `now` moves. With it, `now` can be set wrong. */
  elapsed?: () => number;
  /** The database never waits for the event loop, which a test on fake timers needs. */
  instant?: boolean;
}

/** A tablet under Node. */
export function nodeDevice({ dir, now = Date.now, elapsed = now, instant = false }: Options = {}): Device {
  const secrets = new Map<string, string>();
  return {
    openDatabase: async (name) => openSqlite(dir ? join(dir, name) : ':memory:', instant),
    deleteDatabase: async (name) => void (dir && (await rm(join(dir, name)))),
    freeBytes: async () => Infinity,
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    now,
    elapsed,
    randomBytes,
    sha256Hex: async (text) => createHash('sha256').update(text).digest('hex'),
    openStream,
  };
}
