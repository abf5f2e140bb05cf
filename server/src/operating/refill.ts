import { randomInt } from 'node:crypto';
import { hashOf } from '../accounts/refresh-tokens';
import { hasAnyBusiness } from '../database/businesses';
import { openDatabase, withEngine, type Storage } from '../database/open';
import { saveSetting } from '../database/settings';
import type { Database } from '../database/tables';
import { findIdentity } from '../lan/identity';
import { SetupError } from '../setup-error';

/** Takes the name alone, or the whole address that a tablet shows. */
function serverNameIn(address: string): string {
  const [name] = /\bpoint-sale-[0-9a-f]{6}\b/.exec(address.toLowerCase()) ?? [];
  if (name) return `${name}.local`;
  throw new SetupError(
    `${address} is not a name like point-sale-3fa91c.local. A tablet shows it under Settings, Sync.\n` +
      'If the tablets use a domain or a number, give this computer that address and leave the name out.',
  );
}

/** The old authority's key is lost, so the name gets a new one. */
async function takeName(db: Database, name: string) {
  const identity = await findIdentity(db);
  if (identity?.name === name) return;
  if (identity && (await hasAnyBusiness(db))) {
    throw new SetupError(
      `This server has a business, whose tablets know it as ${identity.name}. Refill an empty DATA_DIR or database.`,
    );
  }
  const { createAuthority } = await import('../lan/certificates');
  await saveSetting(db, 'identity', JSON.stringify(await createAuthority(name)));
}

/** Lets one tablet bring its business to this server. Returns the code that it needs, which replaces any earlier one. */
export async function prepareRefill(storage: Storage, oldAddress?: string): Promise<string> {
  const name = oldAddress && serverNameIn(oldAddress);
  const groups = [1, 2, 3].map(() => randomInt(1000, 10_000));
  await withEngine(openDatabase(storage), async ({ db }) => {
    if (name) await takeName(db, name);
    await saveSetting(db, 'refillCode', hashOf(groups.join('')));
  });
  return groups.join('-');
}

export function refillSteps(code: string, hasName: boolean): string {
  const steps = [
    ...(hasName
      ? [
          'Start the server with --lan, or restart it, on the ports that the old one used.',
          'On each tablet, scan the code that it prints and install its new certificate. Do not clear site data.',
        ]
      : ['Start the server at the address that the tablets know.']),
    'On one tablet, unlock as an owner, open Settings, Sync, and choose "Refill the server".',
    'On each of the others, choose "Sign in again" there. Do not sign any of them out.',
  ];
  return [
    `Refill code: ${code}`,
    'It works once.',
    '',
    ...steps.map((step, index) => `${index + 1}. ${step}`),
  ].join('\n');
}
