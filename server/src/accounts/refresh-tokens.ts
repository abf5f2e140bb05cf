import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Database } from '../database/tables';
import { serverFaults, signedOut } from '../http/errors';
import { findCaller } from './caller';

export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');
const newSecret = () => randomBytes(32).toString('base64url');

/**
 * A token is `tablet.device.rotating`. The device part lasts as long as the sign-in, so that a server
 * restored from a backup, which has missed some rotations, still knows its tablets.
 */
export function newRefreshToken(tabletId: string, device = newSecret(), rotating = newSecret()) {
  const refreshToken = [tabletId, device, rotating].join('.');
  return { refreshToken, deviceHash: hashOf(device), refreshHash: hashOf(refreshToken) };
}

/**
 * Once rotated, that part is `count~secret~signature`. A database that was put back from a copy can then tell
 * a token that it gave out later from one that is used up or made up.
 */
async function countedSecret(db: Database, tabletId: string, count: number, secret = newSecret()) {
  const key = await db
    .selectFrom('serverSettings')
    .select('value')
    .where('key', '=', 'signingKey')
    .executeTakeFirstOrThrow();
  const signature = createHmac('sha256', key.value).update([tabletId, count, secret].join('~'));
  return [count, secret, signature.digest('base64url')].join('~');
}

/** 0 unless the signature holds. */
async function countOf(db: Database, tabletId: string, rotating: string) {
  const [count, secret = ''] = rotating.split('~');
  const genuine = await countedSecret(db, tabletId, Number(count), secret);
  return hashOf(genuine) === hashOf(rotating) ? Number(count) : 0;
}

/** The token just used stays good until its successor is, so a tablet that lost the answer can ask again. */
export async function rotateRefreshToken(db: Database, usedToken: string) {
  const [, tabletId, device, rotating] = /^([\w-]+)\.([\w-]+)\.([\w~-]+)$/.exec(usedToken) ?? [];
  if (!tabletId || !rotating) throw signedOut();
  const known = await db
    .selectFrom('tablets')
    .select(['refreshCount', 'lost'])
    .where('id', '=', tabletId)
    .executeTakeFirst();
  if (!known) throw serverFaults.unknownTablet();
  if (!(await findCaller(db, tabletId))) throw signedOut({ lost: known.lost === 1 });

  const [usedHash, usedCount] = [hashOf(usedToken), await countOf(db, tabletId, rotating)];
  const refreshCount = Math.max(known.refreshCount, usedCount) + 1;
  const next = await countedSecret(db, tabletId, refreshCount);
  const { refreshToken, deviceHash, refreshHash } = newRefreshToken(tabletId, device, next);
  const rotated = await db
    .updateTable('tablets')
    .set({ refreshHash, previousRefreshHash: usedHash, refreshCount })
    .where('id', '=', tabletId)
    .where('deviceHash', '=', deviceHash)
    .where((row) =>
      row('refreshHash', '=', usedHash)
        .or('previousRefreshHash', '=', usedHash)
        .or('refreshHash', 'is', null)
        .or('refreshCount', '<', usedCount),
    )
    .returning('id')
    .executeTakeFirst();
  if (!rotated) throw signedOut();
  return { tabletId, refreshToken };
}
