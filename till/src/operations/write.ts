import { parseOrRefuse } from '@point-sale/core/fields';
import type { ChangeKind, DataOf, DefinitionKind, LoggedChange } from '@point-sale/core/log/changes';
import { changedFields, editBetween } from '@point-sale/core/log/edits';
import { kinds, rulesOf } from '@point-sale/core/log/kinds';
import { parseChange } from '@point-sale/core/log/parse';
import { stampAfter } from '@point-sale/core/time/clocks';
import type { Database } from '../database/tables';
import { shareKept } from '../log/kept';
import { inSlices } from '../log/slices';
import { rememberNumbers, takeNumber } from '../sync/numbers';
import { commitChanges } from './commit';
import { readWorkplace, type Operator, type Workplace } from './operator';

interface RecordOptions {
  /** A fact's id, when the caller chose it so that a repeated call can be recognised. */
  id?: string;
  approverId?: string | null;
  /** For a change in another store than the operator's. */
  storeId?: string;
  /** For each product, an instant that the change follows in its stock and cost, whatever the clock says. */
  after?: ReadonlyMap<string, number>;
}

export interface Writer extends Workplace {
  db: Database;
  newId: () => string;
  /** Adds a fact or a new record to this write and returns its id. Queries do not see it until the write ends. */
  record: <Kind extends ChangeKind>(kind: Kind, data: DataOf<Kind>, options?: RecordOptions) => string;
  /** Adds an edit of those `fields` that differ from the record as it is, if any do. Returns the record as edited. */
  edit: <Kind extends DefinitionKind>(
    kind: Kind,
    record: DataOf<Kind>,
    fields: Partial<DataOf<Kind>>,
    options?: RecordOptions,
  ) => DataOf<Kind>;
  /** What this write has added so far. */
  changes: readonly LoggedChange[];
  nextNumber: (prefix?: string) => Promise<string>;
}

type Work<T> = (writer: Writer) => T | Promise<T>;

async function writeWithin<T>(db: Database, operator: Operator, work: Work<T>) {
  const { till, userId, storeId } = operator;
  const { tabletId } = till.session;
  const changes: LoggedChange[] = [];
  shareKept(till.db, db);
  const workplace = await readWorkplace(operator, db);
  function add(content: { kind: ChangeKind; data: object; edit?: object }, options: RecordOptions = {}) {
    const { id = till.newId(), approverId = null, after = [] } = options;
    const at = workplace.now;
    const home = kinds[content.kind].scope === 'business' ? null : (options.storeId ?? storeId);
    const productStamps = [...after]
      .filter(([, instant]) => instant >= at)
      .map(([productId, instant]) => ({ productId, stamp: stampAfter(at, instant) }));
    const envelope = { id, storeId: home, tabletId, actorId: userId, approverId, at, stamp: at };
    changes.push(
      parseChange({ ...envelope, ...(productStamps.length > 0 && { productStamps }), ...content }),
    );
    return id;
  }

  const writer: Writer = {
    ...workplace,
    db,
    newId: till.newId,
    changes,
    record: (kind, data, options) => add({ kind, data }, options),
    edit(kind, record, fields, options) {
      const edited = parseOrRefuse(rulesOf(kind).schema, {
        ...record,
        ...changedFields(record, fields),
      }) as typeof record;
      const data = editBetween(kind, record, edited);
      if (data) add({ kind, data, edit: { creationId: null } }, options);
      return edited;
    },
    nextNumber: (prefix = '') =>
      takeNumber(db, till, { prefix, storeCode: workplace.store.code, day: workplace.day }),
  };
  const outcome = await work(writer);
  await commitChanges(db, till, workplace.users, changes);
  return { outcome, changes };
}

/**
 * Every operation runs through here: one transaction that checks its changes as the server will,
 * applies them and leaves them in the outbox. Inside `work`, query through `writer.db` only.
 */
export async function write<T>(operator: Operator, work: Work<T>): Promise<T> {
  const { till } = operator;
  const { outcome, changes } = await till.db.transaction().execute((db) => writeWithin(db, operator, work));
  rememberNumbers(till, changes);
  if (changes.length > 0) till.announce('local');
  return outcome;
}

/** A bulk action, in writes short enough to keep the till selling. One that is cut short keeps what it has done. */
export async function writeInSlices<Item>(
  operator: Operator,
  items: readonly Item[],
  work: (writer: Writer, slice: Item[]) => unknown,
): Promise<void> {
  try {
    await inSlices(operator.till, items, (db, slice) =>
      writeWithin(db, operator, (writer) => work(writer, slice)),
    );
  } finally {
    operator.till.announce('local');
  }
}
