import { reclaimsTax, type Business } from '@point-sale/core/business/schemas';
import type { VendorTax } from '@point-sale/core/purchasing/schemas';
import { readVendorBook, type QueryContext } from './purchases';

export const taxOfNewVendor = (business: Business): VendorTax => (reclaimsTax(business) ? 'added' : 'none');

/** A vendor whose tax was never set follows its last delivery. */
export async function readVendorTax(
  { db, business }: QueryContext,
  vendorId: string | null,
): Promise<VendorTax> {
  if (!reclaimsTax(business)) return 'none';
  const { vendorOf, idsOf } = await readVendorBook(db);
  const chosen = vendorOf(vendorId)?.tax;
  if (chosen) return chosen;
  const last = await db
    .selectFrom('shipments')
    .select('tax')
    .where('vendorId', 'in', idsOf(vendorId ?? ''))
    .where('kind', '=', 'delivery')
    .orderBy('stamp', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.tax ?? taxOfNewVendor(business);
}
