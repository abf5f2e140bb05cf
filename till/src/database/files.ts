import type { Device } from '../ports';

// A browser cannot rename a database. So a repair leaves the damaged file where it is and fills the next,
// and secure storage says which one is in use.

const repairsKey = (businessId: string) => `repairs-${businessId}`;

export const countRepairs = async (device: Device, businessId: string) =>
  Number(await device.secrets.get(repairsKey(businessId)));

export const saveRepairCount = (device: Device, businessId: string, repairs: number) =>
  device.secrets.set(repairsKey(businessId), String(repairs));

export const databaseName = (businessId: string, repairs: number) =>
  `business-${businessId}${repairs > 0 ? `-${repairs}` : ''}.db`;

/** Deletes the damaged file that the last repair kept, if it is still there. */
export async function deleteDamagedFile(device: Device, businessId: string): Promise<void> {
  const repairs = await countRepairs(device, businessId);
  if (repairs > 0) await device.deleteDatabase(databaseName(businessId, repairs - 1)).catch(() => {});
}
