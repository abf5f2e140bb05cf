import { Refusal } from '../refusal';
import type { ChangeKind, DataOf, Envelope, LoggedChange } from './changes';
import { changeKinds, rulesOf } from './kinds';
import { withoutUsual, type Layout } from './layout';
import { lengthenUuid, shortenUuid } from './short-uuid';
import { CHANGE_FORMAT, upgradeChange } from './upgrade';

// A change has one stored form: in a tablet's log, on the wire and in the server's log. So a push and a
// pull pass its text on as it is, and only these functions know how it is spelled.

type AnyLayout = Layout<DataOf<ChangeKind>>;

interface Stored {
  v: number;
  id: string;
  kind: ChangeKind;
  packed?: ReturnType<typeof pack>;
}

const layouts = new Map(
  changeKinds.flatMap((kind) => {
    const rules = rulesOf(kind);
    return rules.type === 'fact' && rules.layout ? [[kind, rules.layout] as const] : [];
  }),
);

export const packedKinds = [...layouts.keys()];

// prettier-ignore
function pack(change: LoggedChange, layout: AnyLayout) {
  const { storeId, tabletId, actorId, at, data, approverId, stamp, productStamps = null } = change;
  return withoutUsual(
    [
      shortenUuid(storeId), shortenUuid(tabletId), shortenUuid(actorId), at, layout.pack(data as DataOf<ChangeKind>),
      shortenUuid(approverId), stamp, productStamps,
    ],
    [null, at, null],
  );
}

function unpack({ id, kind }: Stored, packed: ReturnType<typeof pack>, layout: AnyLayout) {
  const [storeId, tabletId, actorId, at, data, approverId = null, stamp = at, productStamps = null] = packed;
  const change: Envelope & { kind: ChangeKind; data: unknown } = {
    id,
    kind,
    storeId: lengthenUuid(storeId),
    tabletId: lengthenUuid(tabletId),
    actorId: lengthenUuid(actorId),
    approverId: lengthenUuid(approverId),
    at,
    stamp,
    data: layout.unpack(data),
  };
  if (productStamps !== null) change.productStamps = productStamps;
  return change as LoggedChange;
}

export function toStored(change: LoggedChange): Stored {
  const { id, kind } = change;
  const layout = layouts.get(kind);
  return layout
    ? { v: CHANGE_FORMAT, id, kind, packed: pack(change, layout) }
    : { v: CHANGE_FORMAT, ...change };
}

export const toStoredText = (change: LoggedChange) => JSON.stringify(toStored(change));

/** For a change that was checked when it was stored. One from outside goes through `parseChange`. */
export function fromStored(stored: object): LoggedChange {
  const { v, kind, packed } = stored as Stored;
  const layout = v === CHANGE_FORMAT && layouts.get(kind);
  if (!layout || !packed) return upgradeChange(stored) as unknown as LoggedChange;
  try {
    return unpack(stored as Stored, packed, layout);
  } catch {
    throw new Refusal('invalid', 'That is not valid.');
  }
}

/** `textOf` is `toStoredText` for these changes. It gives back the text of one that came in today's format. */
export function fromStoredTexts(texts: readonly string[]) {
  const current = new Map<LoggedChange, string>();
  const changes = texts.map((text) => {
    const stored = JSON.parse(text) as Stored;
    const change = fromStored(stored);
    if (stored.v === CHANGE_FORMAT) current.set(change, text);
    return change;
  });
  return { changes, textOf: (change: LoggedChange) => current.get(change) ?? toStoredText(change) };
}

export const fromStoredRow = ({ body }: { body: string }) => fromStored(JSON.parse(body) as object);

/** A row's change with its fields by name, for a program that is not a till. */
export function spelledOut({ body }: { body: string }): string {
  const stored = JSON.parse(body) as object;
  return 'packed' in stored ? JSON.stringify({ v: CHANGE_FORMAT, ...fromStored(stored) }) : body;
}

/** False for a definition that version 0.1 wrote. */
export const namesItsFormat = ({ body }: { body: string }) => 'v' in (JSON.parse(body) as object);
