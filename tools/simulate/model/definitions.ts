import { forms } from '../forms';
import type { Act, SavedAct } from './acts';
import type { Figure, Subject } from './subject';

const figuresOf = (record: string, fields: object): Figure[] =>
  Object.entries(fields).map(([field, value]) => [`${field} of ${record}`, value]);

/** A sent order says what the vendor was told, so an edit of its draft that the sender never saw is left out. */
function missedTheSending(edit: SavedAct, orderId: unknown, acts: readonly SavedAct[]) {
  const sendsIt = (act: Act) => act.did === 'send' && act.orderId === orderId;
  const sending = acts.find(sendsIt);
  return sending && !sending.knew.some(({ id }) => id === edit.id) && !edit.knew.some(sendsIt);
}

/** Each field holds what was last typed into it. */
export const definitions: Subject = {
  predict(acts) {
    const records = new Map<string, Record<string, unknown>>();
    for (const act of acts) {
      if (act.did !== 'create' && act.did !== 'edit') continue;
      const record = `${act.form} ${act.recordId}`;
      if (missedTheSending(act, records.get(record)?.orderId, acts)) continue;
      records.set(record, { ...records.get(record), ...act.fields });
    }
    // No list shows what is archived, so each of its fields must be missing.
    return new Map(
      [...records].flatMap(([record, fields]) =>
        figuresOf(record, fields).map(([name, value]): Figure => [name, fields.archived ? undefined : value]),
      ),
    );
  },

  async read(operator) {
    const figures: Figure[] = [];
    for (const [name, { list }] of Object.entries(forms)) {
      for (const record of await list(operator)) {
        if (!record.archived) figures.push(...figuresOf(`${name} ${record.id}`, record));
      }
    }
    return figures;
  },
};
