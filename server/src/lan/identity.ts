import { randomBytes } from 'node:crypto';
import type { Database } from '../database/tables';
import { createAuthority, type Identity } from './certificates';

export async function findIdentity(db: Database): Promise<Identity | null> {
  const row = await db
    .selectFrom('serverSettings')
    .select('value')
    .where('key', '=', 'identity')
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Identity) : null;
}

/** Stores `identity` unless the database has one, and returns the one that stands. */
export async function offerIdentity(db: Database, identity: Identity): Promise<Identity> {
  const { value } = await db
    .insertInto('serverSettings')
    .values({ key: 'identity', value: JSON.stringify(identity) })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key: 'identity' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return JSON.parse(value) as Identity;
}

/** Made at the first start, needed or not, so that every backup carries it. */
export const readIdentity = async (db: Database) =>
  (await findIdentity(db)) ??
  offerIdentity(db, await createAuthority(`point-sale-${randomBytes(3).toString('hex')}.local`));

/** `to` keeps its own only if `from` has none. */
export async function copyIdentity(from: Database, to: Database): Promise<void> {
  const identity = await findIdentity(from);
  if (!identity) return;
  await to.deleteFrom('serverSettings').where('key', '=', 'identity').execute();
  await offerIdentity(to, identity);
}
