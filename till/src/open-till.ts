import { currencyDigits } from '@point-sale/core/money/currency';
import { v7 as uuid } from 'uuid';
import { hasPin } from './access/pins';
import { alertsProjection } from './alerts/projection';
import { catalogProjection } from './catalog/projection';
import { connect, connectAsItIs } from './database/connect';
import { countRepairs, databaseName, deleteDamagedFile, saveRepairCount } from './database/files';
import { localValue } from './database/local-values';
import { migrate } from './database/migrate';
import { giveSpaceBack } from './database/spare-space';
import { drawerProjection } from './drawer/projection';
import { expensesProjection } from './expenses/projection';
import { filingProjection } from './filing/projection';
import { createNews } from './log/news';
import { bringUpToDate } from './log/rebuild';
import { recordsProjection } from './log/records';
import { photosProjection } from './photos/projection';
import type { Device } from './ports';
import { purchasingProjection } from './purchasing/projection';
import { reportsProjection } from './reports/projection';
import { salesProjection } from './sales/projection';
import { stockProjection } from './stock/projection';
import { openClock } from './sync/clock';
import { readPullProgress, writePullProgress } from './sync/pull-progress';
import { readSession, removeSession, saveSession } from './sync/saved-session';
import { salvage } from './syncing/salvage';
import type { Session, Till } from './till';

/** Their `afterWrite`s run in this order: alerts follow stock. */
const projections = [
  recordsProjection,
  catalogProjection,
  stockProjection,
  salesProjection,
  purchasingProjection,
  expensesProjection,
  drawerProjection,
  reportsProjection,
  filingProjection,
  alertsProjection,
  photosProjection,
];

const signedInAs = localValue<string>('tabletId');

/** Hears how far, from 0 to 1, the data of an older version has been brought up to date. */
type OnUpgrade = (share: number) => void;

async function openFile(
  device: Device,
  session: Session,
  repairs: number,
  onUpgrade?: OnUpgrade,
): Promise<Till> {
  const db = await connect(
    await device.openDatabase(databaseName(session.businessId, repairs)),
    device.onDamage,
  );
  try {
    await migrate(db);
    const clock = await openClock(db, device);
    const till: Till = {
      ...createNews(),
      db,
      projections,
      attention: 'nobody',
      device,
      clock,
      session,
      currencyDigits: currencyDigits(session.currency),
      // Ids that grow with time keep inserts at the end of each index.
      newId: () => uuid({ msecs: till.clock.now(), random: device.randomBytes(16) }),
    };
    await bringUpToDate(till, onUpgrade);
    await giveSpaceBack(db, device, () => onUpgrade?.(1));
    return till;
  } catch (error) {
    // It holds the file's lock, which the next try needs.
    await db.destroy();
    throw error;
  }
}

export const openTill = async (device: Device, session: Session, onUpgrade?: OnUpgrade) =>
  openFile(device, session, await countRepairs(device, session.businessId), onUpgrade);

/** Opens the till for a session that the server has just granted, and remembers it. */
export async function adoptSession(device: Device, session: Session, onUpgrade?: OnUpgrade): Promise<Till> {
  // First, so that a database which turns out to be damaged can be repaired.
  await saveSession(device, session);
  const till = await openTill(device, session, onUpgrade);
  await signedInAs.write(till.db, session.tabletId);
  // Until a sync has finished, a PIN that is not here may only not have arrived.
  if (!(await hasPin(till, session.accountId)))
    await writePullProgress(till.db, { ...(await readPullProgress(till.db)), syncedAt: null });
  return till;
}

export async function resumeSession(device: Device, onUpgrade?: OnUpgrade): Promise<Till | null> {
  const session = await readSession(device);
  if (!session) return null;
  const till = await openTill(device, session, onUpgrade);
  if ((await signedInAs.read(till.db)) === session.tabletId) return till;

  // Secure storage can outlive a reinstall. With a new database, the old letters would repeat numbers.
  await till.db.destroy();
  await removeSession(device);
  return null;
}

/** Moves the session, whose till must be closed, from its damaged database to a new one. The damaged file is kept. */
export async function repairTill(device: Device, onProgress?: (share: number) => void): Promise<void> {
  const session = await readSession(device);
  if (!session) return;
  const { businessId, tabletId } = session;
  const repairs = await countRepairs(device, businessId);
  // A browser has room for only a few files, so an earlier repair's has to go.
  await deleteDamagedFile(device, businessId);

  const damaged = connectAsItIs(await device.openDatabase(databaseName(businessId, repairs)));
  let till: Till | undefined;
  let isHalfMade = false;
  try {
    till = await openFile(device, session, repairs + 1);
    // If secure storage has lost count of the repairs, this file was in use and may hold unsent sales.
    isHalfMade = (await signedInAs.read(till.db)) === null;
    await salvage(damaged, till, onProgress);
    await signedInAs.write(till.db, tabletId);
    isHalfMade = false;
    await saveRepairCount(device, businessId, repairs + 1);
  } finally {
    await Promise.allSettled([damaged.destroy(), till?.db.destroy()]);
    // A copy that ran out of room would leave none for sales.
    if (isHalfMade) await device.deleteDatabase(databaseName(businessId, repairs + 1)).catch(() => {});
  }
}
