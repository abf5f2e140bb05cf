import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../database/tables';
import { signedOut } from '../http/errors';
import { findCaller } from './caller';

const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');
const newSecret = () => randomBytes(32).toString('base64url');

/**
 * A token is `tablet.device.rotating`. The device part lasts as long as the sign-in, so that a server
 * restored from a backup, which has missed some rotations, still knows its tablets.
 */
export function newRefreshToken(tabletId: string, device = newSecret()) {
  const refreshToken = [tabletId, device, newSecret()].join('.');
  return { refreshToken, deviceHash: hashOf(device), refreshHash: hashOf(refreshToken) };
}

/** The token just used stays good until its successor is, so a tablet that lost the answer can ask again. */
export async function rotateRefreshToken(db: Database, usedToken: string) {
  const [, tabletId, device] = /^([\w-]+)\.([\w-]+)\.[\w-]+$/.exec(usedToken) ?? [];
  if (!tabletId || !(await findCaller(db, tabletId))) throw signedOut();
  const usedHash = hashOf(usedToken);
  const { refreshToken, deviceHash, refreshHash } = newRefreshToken(tabletId, device);
  const rotated = await db
    .updateTable('tablets')
    .set({ refreshHash, previousRefreshHash: usedHash })
    .where('id', '=', tabletId)
    .where('deviceHash', '=', deviceHash)
    .where((row) =>
      row('refreshHash', '=', usedHash)
        .or('previousRefreshHash', '=', usedHash)
        .or('refreshHash', 'is', null),
    )
    .returning('id')
    .executeTakeFirst();
  if (!rotated) throw signedOut();
  return { tabletId, refreshToken };
}
