import { randomBytes } from 'node:crypto';
import type { Database } from '../database/tables';
import type { Identity } from './certificates';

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

/** Made when it is first needed, and then kept. */
export async function readIdentity(db: Database): Promise<Identity> {
  const { createAuthority } = await import('./certificates');
  const name = `point-sale-${randomBytes(3).toString('hex')}.local`;
  return (await findIdentity(db)) ?? offerIdentity(db, await createAuthority(name));
}

/** `to` keeps its own only if `from` has none. */
export async function copyIdentity(from: Database, to: Database): Promise<void> {
  const identity = await findIdentity(from);
  if (!identity) return;
  await to.deleteFrom('serverSettings').where('key', '=', 'identity').execute();
  await offerIdentity(to, identity);
}
