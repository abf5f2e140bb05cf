import { LIMITS } from '@point-sale/core/limits';
import { Refusal } from '@point-sale/core/refusal';
import type { Database, Tables } from '../database/tables';
import type { Till } from '../till';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Where the device keeps one business's JPEG files, each under its hash. */
export interface PhotoFiles {
  sha256: (bytes: Bytes) => Promise<string>;
  read: (hash: string) => Promise<Bytes | null>;
  write: (hash: string, bytes: Bytes) => Promise<void>;
  remove: (hash: string) => Promise<void>;
}

/** Keeps a photo on this tablet and returns its hash. It is uploaded once a saved record shows it. */
export async function keepPhoto(till: Till, files: PhotoFiles, jpeg: Bytes): Promise<string> {
  if (jpeg.length > LIMITS.photoBytes) throw new Refusal('tooLarge', 'That photo is too large.');
  const hash = await files.sha256(jpeg);
  await files.write(hash, jpeg);
  await till.db.replaceInto('heldPhotos').values({ hash, state: 'unsent' }).execute();
  return hash;
}

/** Those that a saved record shows. */
export const photosIn = (db: Database, state: Tables['heldPhotos']['state']) =>
  db
    .selectFrom('heldPhotos')
    .innerJoin('photoUses', 'photoUses.hash', 'heldPhotos.hash')
    .where('state', '=', state);

export async function countUnsentPhotos(db: Database): Promise<number> {
  const { count } = await photosIn(db, 'unsent')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** A server that was restored from a backup may have lost any of them. */
export async function offerPhotosAgain(db: Database): Promise<void> {
  await db.updateTable('heldPhotos').set({ state: 'unsent' }).where('state', '=', 'shared').execute();
}

/** Only while no editor is open: a photo that was picked and not yet saved is unused too. */
export async function removeUnusedPhotos(db: Database, files: PhotoFiles): Promise<void> {
  const unused = await db
    .deleteFrom('heldPhotos')
    .where('hash', 'not in', db.selectFrom('photoUses').select('hash'))
    .returning('hash')
    .execute();
  for (const { hash } of unused) await files.remove(hash);
}
