import { currencyDigits } from '@point-sale/core/money/currency';
import { v7 as uuid } from 'uuid';
import type { Session } from './access/session';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import type { Database } from './database/tables';
import type { Device } from './ports';

export type ChangeSource = 'local' | 'sync';

/** One business's database on one tablet. */
export interface Till {
  db: Database;
  device: Device;
  session: Session;
  currencyDigits: number;
  newId: () => string;
  /** Tells subscribers that stored data changed. */
  announce: (source: ChangeSource) => void;
  subscribe: (listener: (source: ChangeSource) => void) => () => void;
}

export async function openTill(device: Device, session: Session): Promise<Till> {
  const db = await connect(await device.openDatabase(`business-${session.businessId}.db`));
  await migrate(db);
  const listeners = new Set<(source: ChangeSource) => void>();
  return {
    db,
    device,
    session,
    currencyDigits: currencyDigits(session.currency),
    // Ids that grow with time keep inserts at the end of each index.
    newId: () => uuid({ msecs: device.now(), random: device.randomBytes(16) }),
    announce: (source) => listeners.forEach((listener) => listener(source)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
