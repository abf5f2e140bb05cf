import type { ChangeKind, Envelope, LoggedChange } from './changes';
import { changeKinds, rulesOf } from './kinds';
import { id, optional, plain, record, usually, usuallyAs, type Layout } from './layout';
import { CHANGE_FORMAT, upgradeChange } from './upgrade';

// A change has one stored form: in a tablet's log, on the wire and in the server's log. So a push and a
// pull pass its text on as it is, and only these functions know how it is spelled.

const inEnvelope = (data: Layout) =>
  record<Omit<Envelope, 'id' | 'overwrites'> & { data: unknown }>({
    storeId: id,
    tabletId: id,
    actorId: id,
    at: plain,
    data,
    approverId: usually(null, id),
    stamp: usuallyAs('at'),
    productStamps: optional(),
  });

const layouts = new Map(
  changeKinds.flatMap((kind) => {
    const rules = rulesOf(kind);
    return rules.type === 'fact' && rules.layout ? [[kind, inEnvelope(rules.layout)] as const] : [];
  }),
);

export const packedKinds = [...layouts.keys()];

export function toStored(change: LoggedChange): {
  v: number;
  id: string;
  kind: ChangeKind;
  packed?: unknown;
} {
  const packed = layouts.get(change.kind)?.pack(change, []);
  const { id, kind } = change;
  return packed ? { v: CHANGE_FORMAT, id, kind, packed } : { v: CHANGE_FORMAT, ...change };
}

export const toStoredText = (change: LoggedChange) => JSON.stringify(toStored(change));

/** For a change that was checked when it was stored. One from outside goes through `parseChange`. */
export function fromStored(stored: object): LoggedChange {
  const { v, id, kind, packed } = stored as Record<string, unknown>;
  const layout = v === CHANGE_FORMAT && Array.isArray(packed) && layouts.get(kind as ChangeKind);
  const change = layout
    ? Object.assign(layout.unpack(packed, []) as object, { id, kind })
    : upgradeChange(stored);
  return change as unknown as LoggedChange;
}

/** `textOf` is `toStoredText` for these changes, and does not pack again one that came packed. */
export function fromStoredPage(page: readonly object[]) {
  const packed = new Map<LoggedChange, object>();
  const changes = page.map((stored) => {
    const change = fromStored(stored);
    if ('packed' in stored) packed.set(change, stored);
    return change;
  });
  return {
    changes,
    textOf: (change: LoggedChange) => JSON.stringify(packed.get(change) ?? toStored(change)),
  };
}

export const fromStoredRow = ({ body }: { body: string }) => fromStored(JSON.parse(body) as object);

/** A row's change with its fields by name, for a program that is not a till. */
export function spelledOut({ body }: { body: string }): string {
  const stored = JSON.parse(body) as object;
  return 'packed' in stored ? JSON.stringify({ v: CHANGE_FORMAT, ...fromStored(stored) }) : body;
}

/** False for a definition that version 0.1 wrote. */
export const namesItsFormat = ({ body }: { body: string }) => 'v' in (JSON.parse(body) as object);
