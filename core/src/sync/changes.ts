import { z } from 'zod';
import { user, userPin } from '../access/schemas';
import { business, store, storeSettings } from '../business/schemas';
import { category, product } from '../catalog/schemas';
import { compareText } from '../collections';
import { expense } from '../expenses/schemas';
import * as field from '../fields';
import * as purchasing from '../purchasing/schemas';
import { refund, sale, saleVoid } from '../sales/schemas';
import { stockAdjustment, typedCost } from '../stock/schemas';
import { taxPercent, taxRate } from '../tax/schemas';

/** A manager gave up on a change that the server refused. */
const withdrawal = z.object({ changeId: field.id, summary: field.note, reason: field.reason });

/** Edited in place: of the changes that carry one `data.id`, the latest wins. */
const definitions = {
  business,
  store,
  storeSettings,
  user,
  userPin,
  taxRate,
  taxPercent,
  category,
  product,
  vendor: purchasing.vendor,
  order: purchasing.order,
  orderLine: purchasing.orderLine,
  expense,
};

/** Written once and never changed. A fact's id is its change's. */
const facts = {
  sale,
  refund,
  saleVoid,
  stockAdjustment,
  typedCost,
  orderSent: purchasing.orderEvent,
  orderCancelled: purchasing.orderEvent,
  delivery: purchasing.delivery,
  vendorReturn: purchasing.vendorReturn,
  vendorEntry: purchasing.vendorEntry,
  reversal: purchasing.reversal,
  ledgerDigest: purchasing.ledgerDigest,
  withdrawal,
};

export const dataSchemas = { ...definitions, ...facts };
export type ChangeKind = keyof typeof dataSchemas;
export type DefinitionKind = keyof typeof definitions;
export type DataOf<Kind extends ChangeKind> = z.infer<(typeof dataSchemas)[Kind]>;
export const changeKinds = Object.keys(dataSchemas) as ChangeKind[];

/** These belong to no one store, and their `storeId` is null. */
export const businessWideKinds: readonly ChangeKind[] = [
  'business',
  'user',
  'userPin',
  'taxRate',
  'taxPercent',
  'vendor',
];

export const envelope = z.object({
  id: field.id,
  kind: z.enum(changeKinds),
  storeId: field.id.nullable(),
  tabletId: field.id,
  actorId: field.id,
  approverId: field.id.nullable(),
  /** When it was made; a definition's `updatedAt`. Always later than what it replaces. */
  at: field.instant,
  data: z.unknown(),
});

export type ChangeOf<Kind extends ChangeKind> = Kind extends unknown
  ? Omit<z.infer<typeof envelope>, 'kind' | 'data'> & { kind: Kind; data: DataOf<Kind> }
  : never;
export type Change = ChangeOf<ChangeKind>;

export function parseChange(value: unknown): Change {
  const change = field.parseOrRefuse(envelope, value);
  change.data = field.parseOrRefuse(dataSchemas[change.kind], change.data);
  return change as Change;
}

export const isDefinition = (change: Change): change is ChangeOf<DefinitionKind> =>
  change.kind in definitions;

export const ofKind = <Kind extends ChangeKind>(changes: readonly Change[], kind: Kind) =>
  changes.filter((change): change is ChangeOf<Kind> => change.kind === kind);

type Stamp = Pick<Change, 'at' | 'tabletId' | 'id'>;

/** The order in which changes were made, which every tablet and the server agree on. */
export const compareChanges = (a: Stamp, b: Stamp) =>
  a.at - b.at || compareText(a.tabletId, b.tabletId) || compareText(a.id, b.id);
