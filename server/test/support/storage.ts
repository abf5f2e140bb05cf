import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readConfig } from '../../src/config';
import { startServer } from '../../src/start';
import { atEnd } from './clean-ups';

/** Set by with-postgres.sh. Without it the tests run on SQLite. */
const clusterUrl = process.env.TEST_POSTGRES_URL;
export const onPostgres = Boolean(clusterUrl);

export async function asSuperuser(...statements) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

async function createDatabase(superuser) {
  const name = `shop_${randomBytes(6).toString('hex')}`;
  await asSuperuser(
    `create role ${name} login ${superuser ? 'superuser' : ''} password '${name}'`,
    `create database ${name} owner ${name}`,
  );
  return Object.assign(new URL(clusterUrl), { username: name, password: name, pathname: name }).href;
}

/** The settings of a new, empty installation on the engine under test. */
export async function newEnvironment({ superuser = false } = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'point-sale-'));
  atEnd(() => rmSync(DATA_DIR, { recursive: true }));
  return {
    PORT: '0',
    SIGN_UP: 'open',
    DATA_DIR,
    DATABASE_URL: onPostgres ? await createDatabase(superuser) : '',
  };
}

export const configOf = (environment, overrides = {}) => ({
  ...readConfig(environment),
  webDir: null,
  backupsKept: 0,
  ...overrides,
});

export async function serve(config) {
  const server = await startServer(config);
  atEnd(server.close);
  return { ...server, config };
}

export const newServer = async (overrides = {}) => serve(configOf(await newEnvironment(), overrides));
