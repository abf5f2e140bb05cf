import { accessKinds } from '../access/kinds';
import { businessKinds } from '../business/kinds';
import { buyerKinds } from '../buyers/kinds';
import { catalogKinds } from '../catalog/kinds';
import { drawerKinds } from '../drawer/kinds';
import { expenseKinds } from '../expenses/kinds';
import { filingKinds } from '../filing/kinds';
import { purchasingKinds } from '../purchasing/kinds';
import { salesKinds } from '../sales/kinds';
import { stockKinds } from '../stock/kinds';
import { syncKinds } from '../sync/kinds';
import { taxKinds } from '../tax/kinds';
import type { Change, ChangeKind, DataOf, DefinitionKind, LoggedChange } from './changes';
import type { DefinitionRules, FactRules, KindTable } from './kind';
import { ownSubject } from './subjects';

/** The one table of what each kind of change is and needs. The till, the server and the database's rules all read it. */
export const kinds: KindTable = {
  ...businessKinds,
  ...accessKinds,
  ...taxKinds,
  ...buyerKinds,
  ...filingKinds,
  ...catalogKinds,
  ...stockKinds,
  ...salesKinds,
  ...drawerKinds,
  ...purchasingKinds,
  ...expenseKinds,
  ...syncKinds,
};

export const changeKinds = Object.keys(kinds) as ChangeKind[];
export const businessWideKinds = changeKinds.filter((kind) => kinds[kind].scope === 'business');
export const ownersOnlyKinds = changeKinds.filter((kind) => kinds[kind].ownersOnly);
export const historyKinds = changeKinds.filter((kind) => kinds[kind].history);

/** For code that treats all kinds alike. TypeScript cannot see that a change's data fits its own kind's rules. */
export const rulesOf = (kind: ChangeKind) =>
  kinds[kind] as unknown as FactRules<ChangeKind> | DefinitionRules<ChangeKind>;
export const definitionRules = (kind: DefinitionKind) => rulesOf(kind) as DefinitionRules<ChangeKind>;

export const isDefinition = <Item extends LoggedChange>(
  change: Item,
): change is Extract<Item, { kind: DefinitionKind }> => kinds[change.kind].type === 'definition';

/** A fact's own id, or that of the record that a definition's change belongs to. */
export const recordIdOf = (change: LoggedChange) => (isDefinition(change) ? change.data.id : change.id);

export function subjectOf(change: LoggedChange): string {
  const { subject } = rulesOf(change.kind);
  return subject === 'itself'
    ? ownSubject(change.kind, recordIdOf(change))
    : subject(change.data as DataOf<ChangeKind>);
}

export function subjectsJoinedBy(change: LoggedChange): string[] {
  const rules = rulesOf(change.kind);
  if (rules.type !== 'fact' || !rules.joins || change.edit) return [];
  return [...new Set(rules.joins(change.data))].filter((subject) => subject !== subjectOf(change));
}

export const subjectsOf = (change: LoggedChange) => [subjectOf(change), ...subjectsJoinedBy(change)];

/** The change that the server must have before this one. */
export function targetOf(change: LoggedChange): string | null {
  const rules = rulesOf(change.kind);
  if (change.edit) return change.edit.creationId;
  return rules.type === 'fact' ? (rules.target?.(change.data) ?? null) : null;
}

export function postingOf(change: LoggedChange) {
  const rules = rulesOf(change.kind);
  return rules.type === 'fact' && !change.edit ? (rules.ledger?.(change.data) ?? null) : null;
}

export const productIdsOf = ({ kind, data }: LoggedChange) =>
  rulesOf(kind).products?.(data as DataOf<ChangeKind>) ?? [];

export const summaryOf = ({ kind, data }: Change) => rulesOf(kind).summary(data);
