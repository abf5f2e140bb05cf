import { groupBy } from '../collections';
import {
  compareChanges,
  type Change,
  type DataOf,
  type DefinitionKind,
  type Envelope,
  type LoggedChange,
  type LoggedChangeOf,
} from './changes';
import { definitionRules, isDefinition, recordIdOf } from './kinds';
import { ownSubject } from './subjects';

type Version = LoggedChangeOf<DefinitionKind>;

/** The fields that one change of a definition sets, without those that only say which record it is. */
export function fieldsSetBy({ kind, data }: Version): string[] {
  const carried: readonly string[] = definitionRules(kind).carried ?? [];
  return Object.keys(data).filter((field) => field !== 'id' && !carried.includes(field));
}

/** The creation, and each change that still gives some field its value. So a long past costs no more than a short one. */
function stillInEffect(versions: Version[]): Version[] {
  const creation = versions.find(({ edit }) => !edit);
  const setBy = new Map<string, Version>();
  for (const version of versions) for (const field of fieldsSetBy(version)) setBy.set(field, version);
  const needed = new Set([creation, ...setBy.values()]);
  return versions.filter((version) => needed.has(version));
}

/** One record from its changes: each field's latest wins. Null while its creation is yet to arrive. */
function mergeVersions(changes: readonly Version[]): Change | null {
  const all = [...changes].sort(compareChanges);
  const latest = all.at(-1);
  if (!latest) return null;
  const { subject, unset, needsNoCreation } = definitionRules(latest.kind);
  if (!needsNoCreation && all.every(({ edit }) => edit)) return null;

  const data = {} as DataOf<DefinitionKind>;
  for (const version of all) Object.assign(data, version.data);
  // A record that is part of a document, such as an order's line, keeps its whole past for the timeline.
  const versions = subject === 'itself' && all.length > 1 ? stillInEffect(all) : all;
  // V8 is many times slower to add to a spread copy, and a sync merges a record twice for each edit.
  const whole = Object.assign({}, unset?.(data), data);
  return Object.assign({}, latest as Envelope, {
    kind: latest.kind,
    edit: undefined,
    data: whole,
    versions,
  }) as Change;
}

const keyOf = (change: LoggedChange) => ownSubject(change.kind, recordIdOf(change));

/** The facts as they are and each definition once, whole, in the order they were made. */
export function mergeEdits(changes: readonly LoggedChange[]): Change[] {
  const merged = changes.filter((change) => !isDefinition(change)) as Change[];
  if (merged.length === changes.length) return merged.sort(compareChanges);
  for (const versions of groupBy(changes.filter(isDefinition), keyOf).values()) {
    const record = mergeVersions(versions);
    if (record) merged.push(record);
  }
  return merged.sort(compareChanges);
}

/** Among merged changes, the record that a change creates or edits. */
export function findRecord(merged: readonly Change[], change: LoggedChange): Change | undefined {
  const id = recordIdOf(change);
  return merged.find((other) => other.kind === change.kind && recordIdOf(other) === id);
}

export const versionsOf = (record: Change | undefined) => (record?.versions ?? []) as readonly Version[];

/** What `mergeEdits` would give with one more change, without merging the other records again. */
export function withChange(merged: readonly Change[], change: LoggedChange): Change[] {
  if (merged.length === 0) return mergeEdits([change]);
  const before = findRecord(merged, change);
  const others = merged.filter((other) => other !== before);
  return [...others, ...mergeEdits([...versionsOf(before), change])].sort(compareChanges);
}

/** The changes that later edits have replaced in every field. They need not be read again. */
export function supersededIn(changes: readonly LoggedChange[], merged: readonly Change[]): LoggedChange[] {
  const records = new Set(merged.filter(isDefinition).map(keyOf));
  const needed = new Set(merged.flatMap(versionsOf).map(({ id }) => id));
  return changes.filter(
    (change) => isDefinition(change) && !needed.has(change.id) && records.has(keyOf(change)),
  );
}
