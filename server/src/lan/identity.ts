import { randomBytes } from 'node:crypto';
import { offerSetting, readSetting, saveSetting } from '../database/settings';
import type { Database } from '../database/tables';
import type { Identity } from './certificates';

export async function findIdentity(db: Database): Promise<Identity | null> {
  const value = await readSetting(db, 'identity');
  return value ? (JSON.parse(value) as Identity) : null;
}

/** Stores `identity` unless the database has one, and returns the one that stands. */
export const offerIdentity = async (db: Database, identity: Identity) =>
  JSON.parse(await offerSetting(db, 'identity', JSON.stringify(identity))) as Identity;

/** Made when it is first needed, and then kept. */
export async function readIdentity(db: Database): Promise<Identity> {
  const { createAuthority } = await import('./certificates');
  const name = `point-sale-${randomBytes(3).toString('hex')}.local`;
  return (await findIdentity(db)) ?? offerIdentity(db, await createAuthority(name));
}

/** `to` keeps its own only if `from` has none. */
export async function copyIdentity(from: Database, to: Database): Promise<void> {
  const identity = await findIdentity(from);
  if (identity) await saveSetting(to, 'identity', JSON.stringify(identity));
}
