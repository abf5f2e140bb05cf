import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import { explainFailure } from '../setup-error';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export type Storage = Pick<Config, 'dataDir' | 'databaseUrl'>;

export const databaseFile = (dataDir: string) => join(dataDir, 'point-sale.db');

export function openDatabase({ dataDir, databaseUrl }: Storage): Promise<Engine> {
  if (databaseUrl) {
    return explainFailure('Cannot use the database in DATABASE_URL', () => openPostgres(databaseUrl));
  }
  return explainFailure(`Cannot open ${databaseFile(dataDir)}`, () => {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openSqlite(databaseFile(dataDir));
  });
}

export async function withEngine<T>(
  opening: Promise<Engine>,
  work: (engine: Engine) => Promise<T>,
): Promise<T> {
  const engine = await opening;
  return work(engine).finally(engine.close);
}
