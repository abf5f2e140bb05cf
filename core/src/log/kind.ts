import type { z } from 'zod';
import type { Member, Members, Permission } from '../access/permissions';
import type { Posting } from '../purchasing/postings';
import type { Change, ChangeKind, ChangeOf, DataOf, DefinitionKind, LoggedChangeOf } from './changes';
import type { Check } from './check-kit';
import type { Layout } from './layout';

/** How a list of pending or failed changes shows one. */
export interface Summary {
  /** Its own name or number. */
  title?: string;
  /** With no title: the subject of the record to name it after, unless that is its own. */
  about?: string;
  /** The money that changed hands or is owed, in minor units. */
  amount?: number;
}

/** A rule that needs other subjects' records. The server runs it, since only it holds every store's. */
interface BusinessCheck<Kind extends ChangeKind> {
  appliesTo: (data: Partial<DataOf<Kind>>) => boolean;
  reads: readonly ChangeKind[];
  check: (change: ChangeOf<Kind>, records: readonly Change[]) => void;
}

interface Rules<Kind extends ChangeKind> {
  /** English, and also a translation key. */
  label: string;
  schema: z.ZodType<DataOf<Kind>>;
  scope: 'business' | 'store';
  /** Only tablets that are signed in with an owner's account receive it. */
  ownersOnly?: true;
  /** There are more with every sale, and selling needs none of them, so a new tablet opens before they arrive. */
  history?: true;
  /** Changes with one subject are read together: a sale with its refunds, an order with all that followed it. */
  subject: 'itself' | ((data: DataOf<Kind>) => string);
  permission: Permission;
  /** What a user who has the permission must also satisfy. */
  mayMake?: (member: Member, change: LoggedChangeOf<Kind>, members: Members) => boolean;
  check: Check<Kind> | null;
  businessCheck?: BusinessCheck<Kind>;
  /** The products that it names, which must be its own store's. */
  products: ((data: DataOf<Kind>) => string[]) | null;
  summary: (data: DataOf<Kind>) => Summary;
}

export interface FactRules<Kind extends ChangeKind> extends Rules<Kind> {
  type: 'fact';
  /** The fact that this one undoes or builds on. It waits in the outbox while that one is refused. */
  target: ((data: DataOf<Kind>) => string | null) | null;
  /** Further subjects that it is read with, as an invoice is with each of its deliveries' orders. It is checked against them all at once. */
  joins?: (data: DataOf<Kind>) => string[];
  /** How to pack it, if a shop makes so many that their size matters. */
  layout?: Layout<DataOf<Kind>>;
  /** What it does to a vendor's balance. */
  ledger: ((data: DataOf<Kind>) => Posting) | null;
}

type Field<Kind extends ChangeKind> = keyof DataOf<Kind> & string;

export interface DefinitionRules<Kind extends ChangeKind> extends Rules<Kind> {
  type: 'definition';
  /** Fields that are valid only together. An edit of one carries them all. */
  together: Field<Kind>[][];
  /** Fields that every edit carries besides the id. `subject` and `products` may read no others. */
  carried?: Field<Kind>[];
  /** The value of each field that no change has set, such as one that is newer than the record. */
  unset?: (data: DataOf<Kind>) => Partial<DataOf<Kind>>;
  /** `unset` fills every field, so the record exists before anyone creates it. */
  needsNoCreation?: true;
}

export type RulesOf<Kind extends ChangeKind> = Kind extends DefinitionKind
  ? DefinitionRules<Kind>
  : FactRules<Kind>;
export type KindTable = { [Kind in ChangeKind]: RulesOf<Kind> };

export const namedSummary = ({ name }: { name: string }): Summary => ({ title: name });
export const oneProduct = ({ productId }: { productId: string }) => [productId];
export const productsOfLines = ({ lines }: { lines: { productId: string | null }[] }) =>
  lines.map(({ productId }) => productId).filter((productId) => productId !== null);
