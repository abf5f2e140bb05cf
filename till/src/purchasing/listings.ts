import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { blankListing, listingId, type ProductVendor } from '@point-sale/core/purchasing/listings';
import { costOfPack } from '@point-sale/core/purchasing/packs';
import type { Listing } from '@point-sale/core/purchasing/schemas';
import { requireOwnProducts } from '../catalog/own-products';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { readProductVendors, type KnownVendors } from './product-vendors';
import { readVendorBook, requireVendor } from './purchases';

export type Terms = Pick<ProductVendor, 'code' | 'packSize' | 'packCost'>;

const noTerms: Terms = { code: '', packSize: ONE_UNIT, packCost: null };

/** Whatever is not stated stays as it is, except that a cost follows a new pack size. */
export function termsAfter(before: Terms | null | undefined, stated: Partial<Terms>): Terms {
  const old = before ?? noTerms;
  const { code = old.code, packSize = old.packSize } = stated;
  const { packCost = old.packCost && costOfPack({ ...old, packCost: old.packCost }, packSize) } = stated;
  return { code, packSize, packCost };
}

/** Says that a vendor sells a product. */
export interface ListingInput extends Partial<Terms> {
  productId: string;
  vendorId: string;
  /** False leaves the choice to the deliveries again. */
  preferred?: boolean;
  /** The vendor no longer sells it, until it delivers it or lists it again. */
  removed?: boolean;
}

/** Now, or just after all that this tablet knows of the product's vendors, whatever its clock says. */
const instantAfter = ({ listings, delivered }: KnownVendors, now: number) =>
  Math.max(
    now - 1,
    ...delivered.map(({ at }) => at),
    ...listings.flatMap(({ listedAt, preferredAt, removedAt, quote }) => [
      listedAt,
      preferredAt,
      removedAt,
      quote?.at ?? 0,
    ]),
  ) + 1;

function fieldsFor(input: ListingInput, stored: Listing, known: KnownVendors, at: number): Partial<Listing> {
  const shown = known.vendors.find(({ vendorId }) => vendorId === input.vendorId);
  if (input.removed) return shown ? { removedAt: at, code: '' } : {};

  const old = shown ?? noTerms;
  const { code, packSize, packCost } = termsAfter(old, input);
  return {
    ...(!(shown && stored.listedAt > stored.removedAt) && { listedAt: at }),
    ...(code !== old.code && { code }),
    ...((packSize !== old.packSize || packCost !== old.packCost) && { quote: { packSize, packCost, at } }),
    ...(input.preferred && !shown?.chosen && { preferredAt: at }),
  };
}

/** Each `vendorId` is that of a vendor that is not merged into another. */
export async function recordListings(writer: Writer, inputs: readonly ListingInput[]): Promise<void> {
  writer.require('purchase');
  const productIds = inputs.map(({ productId }) => productId);
  await requireOwnProducts(writer, productIds);
  const knownOf = await readProductVendors(writer.db, productIds);
  const { accountOf } = await readVendorBook(writer.db);
  for (const input of inputs) {
    const known = knownOf(input.productId);
    const stored = known.listings.find(({ id }) => id === listingId(input)) ?? blankListing(input);
    const fields = fieldsFor(input, stored, known, instantAfter(known, writer.now));
    const isChosen = known.vendors.some(({ vendorId, chosen }) => chosen && vendorId === input.vendorId);
    const choice = input.preferred === false && isChosen && { preferredAt: 0 };
    writer.edit('listing', stored, { ...fields, ...choice });

    for (const other of known.listings.filter((listing) => listing !== stored)) {
      // Search must not go on finding a code that a merged vendor brought along.
      const hasOldCode = 'code' in fields && accountOf(other.vendorId) === input.vendorId;
      writer.edit('listing', other, { ...(hasOldCode && { code: null }), ...choice });
    }
  }
}

/** Saving the same input again changes nothing. */
export const saveListing = (operator: Operator, input: ListingInput) =>
  write(operator, async (writer) => {
    const vendor = await requireVendor(writer.db, input.vendorId);
    await recordListings(writer, [{ ...input, vendorId: vendor.id }]);
  });
