import { Refusal } from '../refusal';

// The only file that knows about older formats of a change. It is given whatever a tablet pushed, so it
// passes on what it does not recognise for the schemas to refuse.

/** A change with no `v` is in format 1. */
export const CHANGE_FORMAT = 2;

type Loose = Record<string, unknown>;

const withEach = (items: unknown, added: Loose) =>
  Array.isArray(items) ? items.map((item: Loose) => ({ ...item, ...added })) : items;

/** Format 1 saved these whole. They gain no fields here, so that they set none that came later. */
const definitionsOf1 = [
  'business',
  'store',
  'storeSettings',
  'user',
  'userPin',
  'taxRate',
  'taxPercent',
  'category',
  'product',
  'vendor',
  'order',
  'orderLine',
  'expense',
];

const namingNothing = { otherPurchaseIds: [], settles: null, returns: [] };

function dataFrom1(kind: unknown, data: Loose): Loose {
  switch (kind) {
    case 'refund': {
      const { method, ...refund } = data;
      const amount = Number(data.total) + Number(data.rounding);
      return { ...refund, payments: amount ? [{ method, amount }] : [], paidBefore: null, writtenOff: false };
    }
    case 'expense':
      return { rate: null, ...data, typedTaxes: null };
    case 'orderSent':
      return { orderId: data.orderId, vendorId: data.vendorId, day: data.day, lineChangeIds: null };
    case 'delivery': {
      const { invoiceNumber: number, invoiceTotal: total, freightTax, ...delivery } = data;
      const lines = withEach(data.lines, { since: null, happenedAt: null, free: 0 });
      return { ...delivery, lines, invoiceNote: { number, total, freightTax } };
    }
    case 'vendorReturn':
      return { ...data, keepsShare: true };
    case 'vendorEntry': {
      const { tax, ...entry } = data;
      return { ...entry, ...namingNothing, rate: null, taxes: tax === 0 ? [] : [tax], clears: [] };
    }
    case 'reversal':
      return { ...data, otherPurchaseIds: [] };
    case 'ledgerDigest':
      return { ...data, ...namingNothing, dueDay: null, holds: [], restates: [] };
    default:
      return data;
  }
}

const from1 = ({ id, kind, storeId, tabletId, actorId, approverId, at, data }: Loose): Loose => ({
  id,
  kind,
  storeId,
  tabletId,
  actorId,
  approverId,
  at,
  stamp: at,
  ...(definitionsOf1.includes(kind as string) && { overwrites: true }),
  data: typeof data === 'object' && data ? dataFrom1(kind, data as Loose) : data,
});

/** Brings a change up to today's format, wherever it was kept: a log, an outbox or a backup. Its meaning stays. */
export function upgradeChange(stored: object): Loose {
  const { v = 1, ...change } = stored as Loose;
  if (v === CHANGE_FORMAT) return change;
  if (v === 1) return from1(change);
  throw new Refusal('newerFormat', 'This was saved by a newer version of Point Sale. Update it.');
}
