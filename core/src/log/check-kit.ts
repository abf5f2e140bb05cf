import { Refusal, type RefusalParams } from '../refusal';
import type { Change, ChangeKind, ChangeOf } from './changes';

export interface CheckContext {
  businessId: string;
  currency: string;
  currencyDigits: number;
  /** The other changes of its subject and of those that it joins, merged and in the order they were made. */
  earlier: readonly Change[];
}

/** Throws a `Refusal` if the change may not join its subject. Runs on the till and again on the server. */
export type Check<Kind extends ChangeKind> = (change: ChangeOf<Kind>, context: CheckContext) => void;

/** Another fact got there first. A fact that the server refuses with this code stops counting. */
export const conflict = (template: string, params?: RefusalParams) =>
  new Refusal('conflict', template, params);

export const inAnotherStore = () => new Refusal('forbidden', 'That record belongs to another store.');

export const foreignProduct = () => new Refusal('forbidden', 'That product belongs to another store.');

export const targetMissing = () =>
  new Refusal('targetMissing', 'The document that this refers to is not here yet.');

function holds(stated: unknown, computed: unknown): boolean {
  if (stated === computed) return true;
  if (typeof stated !== 'object' || typeof computed !== 'object' || !stated || !computed) return false;
  if (Array.isArray(computed)) {
    const items = stated as unknown[];
    return items.length === computed.length && computed.every((item, place) => holds(items[place], item));
  }
  for (const key in computed) if (!holds(stated[key as never], computed[key as never])) return false;
  return true;
}

/** Refuses a document unless it states every figure that was computed for it. */
export function requireFigures(stated: object, computed: object): void {
  if (!holds(stated, computed))
    throw new Refusal('arithmetic', 'The figures of this document do not add up.');
}
