import { byId } from '../collections';
import { compareChanges, type Change, type LoggedChange } from './changes';
import { subjectOf, subjectsJoinedBy, subjectsOf } from './kinds';
import { withChange } from './merge';

/** Each subject's changes, merged and in the order they were made. One that joins others is under each of them. */
export type Subjects = Map<string, Change[]>;

/** Several subjects as one list, with each change once. */
export const together = (subjects: Iterable<readonly Change[]>) =>
  [...byId([...subjects].flat()).values()].sort(compareChanges);

/** What a new change follows and is checked against. */
export function earlierThan(change: LoggedChange, subjects: Subjects): Change[] {
  const own = subjects.get(subjectOf(change)) ?? [];
  const joined = subjectsJoinedBy(change).map((subject) => subjects.get(subject) ?? []);
  return joined.length === 0 ? own : together([own, ...joined]);
}

export function addToSubjects(change: LoggedChange, subjects: Subjects): void {
  for (const subject of subjectsOf(change))
    subjects.set(subject, withChange(subjects.get(subject) ?? [], change));
}

export function groupBySubject<Item extends LoggedChange>(changes: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const change of changes) {
    for (const subject of subjectsOf(change)) {
      const group = groups.get(subject);
      if (group) group.push(change);
      else groups.set(subject, [change]);
    }
  }
  return groups;
}

/** The same for changes that were read by subject. A subject that was not `wanted` is not whole, and is left out. */
export function groupUnder<Item extends LoggedChange>(wanted: ReadonlySet<string>, changes: readonly Item[]) {
  const groups = groupBySubject(changes);
  for (const subject of groups.keys()) if (!wanted.has(subject)) groups.delete(subject);
  return groups;
}
