// Writes a fixture of the current database format: npx tsx server/test/support/make-fixture.ts 002
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { changeKinds } from '@point-sale/core/log/kinds';
import { readConfig } from '../../src/config';
import { databaseFile } from '../../src/database/open';
import { startServer } from '../../src/start';
import { newBusiness } from './client';

const [format] = process.argv.slice(2);
if (!format) throw new Error('Name the format, such as 002.');
const dataDir = mkdtempSync(join(tmpdir(), 'point-sale-'));
const server = await startServer({ ...readConfig({ PORT: '0', DATA_DIR: dataDir }), webDir: null });

const { owner, make, there, addAccount } = await newBusiness(server.url);
const manager = await addAccount('manager', [there]);
await owner.save(
  ...changeKinds.filter((kind) => kind !== 'ledgerDigest').flatMap((kind) => make.chain(kind)),
);
const photo = 'The bytes of a photo';
await owner.putPhoto(Buffer.from(photo));
const tablets = [];
for (const { credentials, session, pull } of [owner, manager]) {
  const { changes, cursor } = await pull();
  tablets.push({ credentials, refreshToken: session.refreshToken, cursor, changes });
}
await server.close();

const write = (extension, content) =>
  writeFileSync(new URL(`../fixtures/${format}.${extension}`, import.meta.url), content, { flag: 'wx' });
write('db.gz', gzipSync(readFileSync(databaseFile(dataDir))));
write('json', JSON.stringify({ photo, tablets }));
rmSync(dataDir, { recursive: true });
