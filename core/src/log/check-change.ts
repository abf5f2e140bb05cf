import { dequal } from 'dequal';
import { LATEST_CLOCK, parseOrRefuse } from '../fields';
import { Refusal } from '../refusal';
import { compareChanges, type Change, type LoggedChange } from './changes';
import { conflict, inAnotherStore, targetMissing, type CheckContext } from './check-kit';
import { stampFollowed } from './edits';
import { isDefinition, rulesOf } from './kinds';
import { fieldsSetBy, findRecord, mergeEdits, versionsOf } from './merge';

const isInItsStore = ({ kind, storeId }: LoggedChange, earlier: readonly Change[]) =>
  rulesOf(kind).scope === 'business'
    ? storeId === null
    : storeId !== null && earlier.every((other) => other.storeId === storeId);

/** An edit as the record that its author meant, which must be as valid as a new one. */
function asWhole(change: LoggedChange, earlier: readonly Change[]): Change {
  if (!isDefinition(change)) return change;
  const record = (change.edit && findRecord(earlier, change)) ?? mergeEdits([change])[0];
  if (!record) throw targetMissing();
  if (!change.edit) return record;
  const data = parseOrRefuse(rulesOf(change.kind).schema, { ...record.data, ...change.data });
  return { ...change, edit: undefined, data } as Change;
}

/** Checks a change by its own stamped day, rates and limits, never by today's. Returns it whole. */
export function checkChange(change: LoggedChange, context: CheckContext): Change {
  const { earlier } = context;
  if (!isInItsStore(change, earlier)) throw inAnotherStore();
  if (
    isDefinition(change) &&
    change.stamp > LATEST_CLOCK &&
    change.stamp > stampFollowed(change, earlier) + 1
  )
    throw new Refusal('invalid', 'That change is dated too far ahead.');
  const whole = asWhole(change, earlier);
  rulesOf(change.kind).check?.(whole, context);
  return whole;
}

/** Whether a record that was saved whole would take the place of what an earlier change set. */
const replaces = (whole: LoggedChange, other: LoggedChange) =>
  whole.overwrites === true &&
  isDefinition(other) &&
  compareChanges(whole, other) > 0 &&
  fieldsSetBy(other).some(
    (name) => name in whole.data && !dequal(whole.data[name as never], other.data[name as never]),
  );

/**
 * For the server: of a change and a whole record that would undo it in silence, the second to arrive is refused.
 * Tablets that save whole records can no longer pull, so of others' work they know only `takenBeforeUpdate`.
 */
export function requireNothingUndone(
  change: LoggedChange,
  earlier: readonly Change[],
  takenBeforeUpdate: ReadonlySet<string>,
): void {
  if (!isDefinition(change)) return;
  const undoes = (whole: LoggedChange, other: LoggedChange) =>
    replaces(whole, other) &&
    (other.edit ??
      (other.overwrites && other.tabletId !== whole.tabletId && !takenBeforeUpdate.has(other.id)));
  const versions = versionsOf(findRecord(earlier, change));
  if (versions.some((version) => undoes(change, version)))
    throw conflict('Another tablet has edited this since. Update the app here, then make your change again.');
  if (versions.some((version) => undoes(version, change)))
    throw conflict('A tablet that was not yet updated has saved this since. Make your change again.');
}
