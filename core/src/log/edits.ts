import { dequal } from 'dequal';
import { stampAfter } from '../time/clocks';
import type { Change, DataOf, DefinitionKind, LoggedChange } from './changes';
import { definitionRules, isDefinition } from './kinds';
import { fieldsSetBy, findRecord, versionsOf } from './merge';

/** The fields of `values` that differ from what was `shown`. One that is undefined was not given. */
export function changedFields<Values extends object>(shown: object, values: Values): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([field, value]) => value !== undefined && !dequal(value, shown[field as keyof typeof shown]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

/** What an edit carries to take a record from `before` to `after`. Null if they are the same. */
export function editBetween<Kind extends DefinitionKind>(
  kind: Kind,
  before: DataOf<Kind>,
  after: DataOf<Kind>,
) {
  const changed = Object.keys(changedFields(before, after));
  const { together, carried = [] } = definitionRules(kind);
  if (changed.every((field) => carried.some((other) => other === field))) return null;

  const groups = together.filter((group) => group.some((field) => changed.includes(field)));
  const fields = new Set(['id', ...carried, ...changed, ...groups.flat()]);
  return Object.fromEntries(Object.entries(after).filter(([field]) => fields.has(field)));
}

/**
 * The stamp that a new change must come after, whatever the clock says. A fact follows
 * its whole subject; an edit follows only the changes that set one of its fields.
 */
export function stampFollowed(change: LoggedChange, earlier: readonly Change[]): number {
  if (!isDefinition(change)) return earlier.at(-1)?.stamp ?? 0;
  const replaced = versionsOf(findRecord(earlier, change)).findLast((version) =>
    fieldsSetBy(version).some((field) => field in change.data),
  );
  return replaced?.stamp ?? 0;
}

/** Gives a change that was just made its place after the `earlier` ones of its subject. */
export function placeAfter(change: LoggedChange, earlier: readonly Change[]): LoggedChange {
  const placed = { ...change, stamp: stampAfter(change.at, stampFollowed(change, earlier)) };
  if (!placed.edit) return placed;
  const creation = versionsOf(findRecord(earlier, change)).find(({ edit }) => !edit);
  return {
    ...placed,
    edit: { creationId: definitionRules(placed.kind).needsNoCreation ? null : (creation?.id ?? null) },
  };
}
