import { Refusal } from '@point-sale/core/refusal';

export class StorageFull extends Refusal {
  constructor() {
    super(
      'storageFull',
      'This device is out of storage, so nothing was saved. Free some space and try again.',
    );
  }
}

export class DatabaseDamaged extends Refusal {
  constructor() {
    super('damaged', "This tablet's data is damaged, and must be repaired.");
  }
}

/** Only SQLite's words cross the bridge on every platform, not its codes. */
export function nameFault(error: unknown): unknown {
  if (/disk image is malformed|malformed database|not a database/i.test(String(error)))
    return new DatabaseDamaged();
  return /disk is full|disk I\/O|quota|no space/i.test(String(error)) ? new StorageFull() : error;
}

/** For `catch`, after a write that the till can go on without. */
export function ignoreFullStorage(error: unknown): void {
  if (!(error instanceof StorageFull)) throw error;
}
