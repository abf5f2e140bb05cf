import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { fromStored } from '@point-sale/core/log/stored';
import { parseChange } from '@point-sale/core/log/parse';
import { expect, test } from 'vitest';
import { databaseFile } from '../src/database/open';
import { restore } from '../src/operating/restore';
import { changeMaker } from './support/changes';
import { call, sha256, signIn, tabletAt } from './support/client';
import { copyToPostgres } from './support/older-postgres';
import { configOf, newEnvironment, onPostgres, serve } from './support/storage';

// Each format that was ever released stays here. support/make-fixture.ts adds the current one.
const folder = new URL('fixtures/', import.meta.url);
const read = (name) => readFileSync(new URL(name, folder));
const formats = readdirSync(folder).flatMap((name) => /^(\w+)\.json$/.exec(name)?.[1] ?? []);
const ways = ['in place', 'restored'];

test.each(formats.flatMap((format) => ways.map((way) => [format, way])))(
  'a database of format %s opens whole, %s',
  async (format, way) => {
    const config = configOf(await newEnvironment());
    const file = way === 'restored' ? join(config.dataDir, 'backup.db') : databaseFile(config.dataDir);
    writeFileSync(file, gunzipSync(read(`${format}.db.gz`)));
    if (way === 'restored') await restore(config, file);
    else if (onPostgres) await copyToPostgres(file, config.databaseUrl);
    const { url } = await serve(config);
    const { photo, tablets } = JSON.parse(read(`${format}.json`));

    for (const { credentials, refreshToken, cursor, changes } of tablets) {
      const tablet = tabletAt(url, (await call(url, 'POST', '/auth/refresh', { refreshToken })).body);
      expect((await tablet.pull()).changes.map(parseChange)).toEqual(
        changes.map(fromStored).map(parseChange),
      );
      expect((await tablet.pull(cursor)).restart).toBe(way === 'restored' ? 'restored' : null);
      expect((await tablet.send('GET', `/photos/${sha256(photo)}`)).body.toString()).toBe(photo);
      await signIn(url, credentials);
    }

    const [{ credentials, changes }] = tablets;
    const owner = await signIn(url, credentials);
    const { businessId, accountId: actorId } = owner.session;
    const make = changeMaker({
      businessId,
      actorId,
      storeId: changes.find(({ kind }) => kind === 'store').storeId,
    });
    await owner.save(...changes.map(fromStored), make('sale'));
    expect((await owner.pull()).changes).toHaveLength(changes.length + 1);
  },
);
