import { searchWords } from '../catalog/search';
import { compareText, groupBy } from '../collections';
import { ONE_UNIT } from '../money/arithmetic';
import { costOfPack } from './packs';
import type { Listing, Pack, Vendor } from './schemas';
import type { VendorBook } from './vendor-book';

type Pair = Pick<Listing, 'productId' | 'vendorId'>;

/** Every tablet gives a pair the same id, so their edits merge. */
export const listingId = ({ productId, vendorId }: Pair) => `${productId}:${vendorId}`;

export const blankListing = ({ productId, vendorId }: Pair): Listing => ({
  id: listingId({ productId, vendorId }),
  productId,
  vendorId,
  code: null,
  quote: null,
  listedAt: 0,
  preferredAt: 0,
  removedAt: 0,
});

/** `H-210`, `h 210` and `H210` are one code. */
export const vendorCodeKey = (code: string) => searchWords(code).join('');

export interface DeliveredPack extends Pair, Pack {
  at: number;
  /** Whether the cost included its tax. Null for a line with no rate. */
  taxIncluded: boolean | null;
}

/** One of a product's vendors, with their terms as they stand. */
export interface ProductVendor extends Pair, Pick<DeliveredPack, 'taxIncluded'> {
  id: string;
  vendor: Vendor;
  code: string;
  packSize: number;
  /** Null until one is typed, imported or delivered. */
  packCost: number | null;
  lastPaid: DeliveredPack | null;
  preferred: boolean;
  /** It is preferred because someone said so. */
  chosen: boolean;
}

const latest = <Item extends { at: number }>(items: readonly Item[]) =>
  items.reduce<Item | null>((last, item) => (last && last.at >= item.at ? last : item), null);

/** Null once it is removed, until it is delivered or listed again. */
function standingOf(vendor: Vendor, listings: Listing[], delivered: DeliveredPack[]) {
  const last = (instant: 'listedAt' | 'preferredAt' | 'removedAt') =>
    Math.max(0, ...listings.map((listing) => listing[instant]));
  const deliveredAt = latest(delivered)?.at ?? 0;
  if (Math.max(last('listedAt'), deliveredAt) <= last('removedAt')) return null;

  // Goods that came free say nothing of the next cost.
  const lastPaid = latest(delivered.filter(({ packCost }) => packCost > 0));
  const quotes = listings.flatMap(({ quote }) => (quote ? { ...quote, taxIncluded: null } : []));
  const terms = latest([...quotes, ...(lastPaid ? [lastPaid] : [])]);
  const packSize = (terms ?? latest(delivered))?.packSize ?? ONE_UNIT;
  const priced =
    terms?.packCost === null && lastPaid ? { ...lastPaid, packCost: costOfPack(lastPaid, packSize) } : terms;
  const coded = listings.filter(({ code }) => code !== null);
  return {
    chosenAt: last('preferredAt') > last('removedAt') ? last('preferredAt') : 0,
    deliveredAt,
    terms: {
      vendor,
      vendorId: vendor.id,
      code: (coded.find(({ vendorId }) => vendorId === vendor.id) ?? coded[0])?.code ?? '',
      packSize,
      packCost: priced?.packCost ?? null,
      taxIncluded: priced?.taxIncluded ?? null,
      lastPaid,
    },
  };
}

const rankByCost = ({ packCost, packSize }: Pick<ProductVendor, 'packCost' | 'packSize'>) =>
  packCost === null ? Number.MAX_VALUE : packCost / packSize;

/**
 * A product's vendors, from what was typed and what was last delivered; the later of the two holds. The preferred
 * one is first: the last that was chosen, or else the last that delivered, or else the cheapest.
 */
export function vendorsOfProduct(
  productId: string,
  known: { listings: readonly Listing[]; delivered: readonly DeliveredPack[] },
  { accountOf, vendorOf }: VendorBook,
): ProductVendor[] {
  const listings = groupBy(known.listings, ({ vendorId }) => accountOf(vendorId));
  const delivered = groupBy(known.delivered, ({ vendorId }) => accountOf(vendorId));
  return [...new Set([...listings.keys(), ...delivered.keys()])]
    .flatMap((id) => {
      const vendor = vendorOf(id);
      return (vendor && standingOf(vendor, listings.get(id) ?? [], delivered.get(id) ?? [])) ?? [];
    })
    .sort(
      (a, b) =>
        Number(a.terms.vendor.archived) - Number(b.terms.vendor.archived) ||
        b.chosenAt - a.chosenAt ||
        b.deliveredAt - a.deliveredAt ||
        rankByCost(a.terms) - rankByCost(b.terms) ||
        compareText(a.terms.vendorId, b.terms.vendorId),
    )
    .map(({ terms, chosenAt }, place) => ({
      ...terms,
      id: listingId({ productId, vendorId: terms.vendorId }),
      productId,
      preferred: place === 0 && !terms.vendor.archived,
      chosen: place === 0 && chosenAt > 0,
    }));
}
