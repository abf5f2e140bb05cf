import type { PinAlarm, TabletSignOut, User, UserPin } from '../access/schemas';
import type { Business, Store, StoreSettings } from '../business/schemas';
import type { Buyer, TaxInvoice } from '../buyers/schemas';
import type { Category, Product } from '../catalog/schemas';
import { compareText } from '../collections';
import type { CashMovement, DrawerClosing, DrawerOpening } from '../drawer/schemas';
import type { Expense } from '../expenses/schemas';
import type * as filing from '../filing/schemas';
import type * as ledger from '../purchasing/ledger-schemas';
import type * as purchasing from '../purchasing/schemas';
import type { Refund, Sale, SaleVoid } from '../sales/schemas';
import type { StockAdjustment, StockCount, TypedCost } from '../stock/schemas';
import type { Withdrawal } from '../sync/schemas';
import type { Tax, TaxPercent, TaxRate } from '../tax/schemas';

/** Records that are created whole and then edited field by field. */
interface Definitions {
  business: Business;
  store: Store;
  storeSettings: StoreSettings;

  user: User;
  userPin: UserPin;

  tax: Tax;
  taxRate: TaxRate;
  taxPercent: TaxPercent;
  buyer: Buyer;

  category: Category;
  product: Product;

  vendor: purchasing.Vendor;
  listing: purchasing.Listing;
  order: purchasing.Order;
  orderLine: purchasing.OrderLine;

  expense: Expense;
}

/** Written once and never changed. A fact's id is its change's. */
interface Facts {
  sale: Sale;
  refund: Refund;
  taxInvoice: TaxInvoice;
  saleVoid: SaleVoid;

  drawerOpening: DrawerOpening;
  cashMovement: CashMovement;
  drawerClosing: DrawerClosing;

  taxReturn: filing.TaxReturn;
  taxReturnWithdrawal: filing.TaxReturnWithdrawal;
  filedFigures: filing.FiledFigures;
  filedReference: filing.FiledReference;
  filedPage: filing.FiledPage;

  stockAdjustment: StockAdjustment;
  stockCount: StockCount;
  typedCost: TypedCost;

  orderSent: purchasing.OrderSent;
  orderCancelled: purchasing.OrderCancelled;
  orderReopened: purchasing.OrderReopened;
  delivery: ledger.Delivery;
  invoice: ledger.Invoice;
  vendorReturn: ledger.VendorReturn;
  vendorEntry: ledger.VendorEntry;
  reversal: ledger.Reversal;
  taxAssignment: ledger.TaxAssignment;
  keptApart: ledger.KeptApart;
  ledgerDigest: ledger.LedgerDigest;

  withdrawal: Withdrawal;
  pinAlarm: PinAlarm;
  tabletSignOut: TabletSignOut;
}

export type DefinitionKind = keyof Definitions;
export type FactKind = keyof Facts;
export type ChangeKind = DefinitionKind | FactKind;
export type DataOf<Kind extends ChangeKind> = (Definitions & Facts)[Kind];

export interface Envelope {
  id: string;
  /** Null for what belongs to the whole business. */
  storeId: string | null;
  tabletId: string;
  actorId: string;
  approverId: string | null;
  /** When it was made. */
  at: number;
  /** Its place among its subject's changes: `at`, unless what it follows was stamped by a clock that is ahead. */
  stamp: number;
  /** The same for its place in one product's stock and cost, so that a wrong clock never spreads to other products. */
  productStamps?: { productId: string; stamp: number }[];
  /** A whole record from an app that saved every field, changed or not. */
  overwrites?: true;
}

/** A fact, or a definition with all its fields. */
export type ChangeOf<Kind extends ChangeKind> = Kind extends unknown
  ? Envelope & {
      kind: Kind;
      data: DataOf<Kind>;
      edit?: undefined;
      /** What a definition was merged from, oldest first. */
      versions?: readonly LoggedChange[];
    }
  : never;
export type Change = ChangeOf<ChangeKind>;

/** Only the fields that its author changed. */
export type EditOf<Kind extends ChangeKind> = Kind extends DefinitionKind
  ? Envelope & {
      kind: Kind;
      data: Partial<DataOf<Kind>> & { id: string };
      /** The change that created the record, if it needed one. The server must have that first. */
      edit: { creationId: string | null };
    }
  : never;

/** What the log holds and sync carries. `mergeEdits` turns these into whole records. */
export type LoggedChangeOf<Kind extends ChangeKind> = ChangeOf<Kind> | EditOf<Kind>;
export type LoggedChange = LoggedChangeOf<ChangeKind>;

export const ofKind = <Item extends LoggedChange, Kind extends ChangeKind>(
  changes: readonly Item[],
  kind: Kind,
) => changes.filter((change): change is Extract<Item, { kind: Kind }> => change.kind === kind);

type Stamped = Pick<Envelope, 'stamp' | 'at' | 'tabletId' | 'id'>;

/** The order in which changes were made, which every tablet and the server agree on. */
export const compareChanges = (a: Stamped, b: Stamped) =>
  a.stamp - b.stamp || a.at - b.at || compareText(a.tabletId, b.tabletId) || compareText(a.id, b.id);

/** Where a change stands in the order of one product's stock and cost. */
export const stampForProduct = (
  { at, productStamps }: Pick<Envelope, 'at' | 'productStamps'>,
  productId: string,
) => productStamps?.find((later) => later.productId === productId)?.stamp ?? at;
