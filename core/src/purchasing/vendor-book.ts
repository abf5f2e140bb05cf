import { byId, groupBy } from '../collections';
import type { AppliedRate } from '../tax/schemas';
import type { Vendor, VendorTax } from './schemas';

/** The vendors, where those that were merged share one account. */
export function vendorBookOf(all: readonly Vendor[]) {
  const stored = byId(all);

  /** Follows merges. Where two tablets merged two vendors into each other, the one with the lower id stands. */
  function vendorOf(vendorId: string | null): Vendor | undefined {
    const path: Vendor[] = [];
    let vendor = stored.get(vendorId ?? '');
    while (vendor && !path.includes(vendor)) {
      path.push(vendor);
      vendor = stored.get(vendor.mergedIntoId ?? '');
    }
    if (!vendor) return path.at(-1);
    return path
      .slice(path.indexOf(vendor))
      .reduce((lowest, other) => (other.id < lowest.id ? other : lowest));
  }
  const accountOf = (vendorId: string) => vendorOf(vendorId)?.id ?? vendorId;
  const members = groupBy(stored.keys(), accountOf);

  return {
    /** Without those that were merged into another. */
    vendors: all.filter(({ id }) => members.has(id)),
    vendorOf,
    accountOf,
    /** Every id that the documents of this vendor's account can bear. */
    idsOf: (vendorId: string) => members.get(accountOf(vendorId)) ?? [vendorId],
  };
}
export type VendorBook = ReturnType<typeof vendorBookOf>;

/** A rate as a vendor's costs have it, whichever way the shelf's prices do. */
export const asBilledBy = <Rate extends Pick<AppliedRate, 'inclusive'>>(tax: VendorTax, rate: Rate): Rate =>
  tax === 'none' ? rate : { ...rate, inclusive: tax === 'included' };

export function vendorTaxOn(lines: readonly { rate: AppliedRate | null }[]): VendorTax {
  const rates = lines.flatMap(({ rate }) => rate ?? []);
  const rate = rates.find(({ kind }) => kind === 'standard') ?? rates[0];
  return !rate ? 'none' : rate.inclusive ? 'included' : 'added';
}
