import { sql } from 'kysely';
import { deleteDamagedFile } from '../database/files';
import { rebuildWithin } from '../log/rebuild';
import { removeUnusedPhotos, type PhotoFiles } from '../photos/photos';
import { ServerRefusal } from '../sync/http';
import { startSyncOver } from '../sync/pull-progress';
import { hasUnrestored } from '../sync/recovery';
import type { Till } from '../till';

/** What says nothing about the shop. */
const VALUES_KEPT = ['derivedTables', 'clock', 'tabletId', 'storeId', 'printer'];

/** Whether the error that ended a sync says that an owner has marked this tablet as lost. */
export const isMarkedLost = (error: unknown) => error instanceof ServerRefusal && error.lost;

/** Erases all but what the server does not have. Sync must have stopped. It can be cut and run again. */
export async function eraseAllButUnsent(till: Till, photos: PhotoFiles): Promise<void> {
  const { db } = till;
  await db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('changes')
      .where('state', '=', 'synced')
      .where('position', 'not in', trx.selectFrom('unrestored').select('position'))
      .execute();
    await trx.deleteFrom('changeLinks').execute();
    await trx.deleteFrom('stockAlerts').execute();
    await trx.deleteFrom('localValues').where('key', 'not in', VALUES_KEPT).execute();
    if (await hasUnrestored(trx)) await startSyncOver(trx, null);
    await rebuildWithin(trx, till);
  });
  await removeUnusedPhotos(db, photos);
  await deleteDamagedFile(till.device, till.session.businessId);
  // Deleted rows can still be read from the file's free pages and its log.
  await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
