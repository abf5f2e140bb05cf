import { foldText } from '@point-sale/core/catalog/search';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { LIMITS } from '@point-sale/core/limits';
import { costOfPack } from '@point-sale/core/purchasing/packs';
import type { Vendor } from '@point-sale/core/purchasing/schemas';
import { vendorBookOf } from '@point-sale/core/purchasing/vendor-book';
import type { Database } from '../../database/tables';
import { readRecords } from '../../log/records';
import type { Writer } from '../../operations/write';
import { recordListings, type Terms } from '../../purchasing/listings';
import { readProductVendors } from '../../purchasing/product-vendors';
import { taxOfNewVendor } from '../../purchasing/vendor-tax';
import { blankVendor } from '../../purchasing/vendors';
import { inTurns } from '../../spreadsheet/turns';
import { vendorFields } from './fields';
import type { PlannedRow } from './planned-row';

/** The name of a vendor that was merged leads to the one that stayed. */
async function readVendorsByName(db: Database) {
  const all = (await readRecords(db, ['vendor'])).vendor;
  const { vendorOf } = vendorBookOf(all);
  const activeLast = all.sort((a, b) => Number(b.archived) - Number(a.archived));
  return new Map(activeLast.map((vendor) => [foldText(vendor.name), vendorOf(vendor.id) ?? vendor]));
}

/** Gives the terms on which the vendor of some name sells one of these products, if it does. */
export async function readKnownTerms(db: Database, productIds: readonly string[]) {
  const named = await readVendorsByName(db);
  const vendorsOf = new Map<string, (Terms & { vendorId: string })[]>();
  await inTurns(productIds, async (ids) => {
    const knownOf = await readProductVendors(db, ids);
    for (const id of ids) vendorsOf.set(id, knownOf(id).vendors);
  });
  return (productId: string, name: string): Terms | undefined =>
    vendorsOf.get(productId)?.find(({ vendorId }) => vendorId === named.get(foldText(name))?.id);
}

/** Saves the rows' supplier columns. A vendor that is new to a product becomes its preferred one. */
export async function recordRowVendors(
  writer: Writer,
  rows: readonly (PlannedRow & { productId: string })[],
) {
  const changed = rows.filter(
    ({ row, before, changes }) =>
      row.vendor && (!before || changes.some((field) => vendorFields.includes(field))),
  );
  if (changed.length === 0) return;
  const named = await readVendorsByName(writer.db);
  function vendorNamed(name: string): Vendor {
    const known = named.get(foldText(name));
    if (known) return known;
    const vendor = { ...blankVendor, id: writer.newId(), name, tax: taxOfNewVendor(writer.business) };
    writer.record('vendor', vendor);
    named.set(foldText(name), vendor);
    return vendor;
  }

  const listings = changed.map(({ row, productId, vendorTerms }) => {
    const { id: vendorId, tax } = vendorNamed(row.vendor ?? '');
    const { vendorCode: code, packSize, cost = 0 } = row;
    // A product's cost is an average without tax, so it only starts a vendor's off.
    const starting =
      vendorTerms || tax === 'included' ? 0 : costOfPack({ packSize: ONE_UNIT, packCost: cost }, packSize);
    const packCost = row.packCost || (starting <= LIMITS.unitCost && starting) || undefined;
    return { productId, vendorId, code, packSize, packCost, preferred: !vendorTerms };
  });
  await recordListings(writer, listings);
}
