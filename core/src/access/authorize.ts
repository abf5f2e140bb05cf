import type { LoggedChange } from '../log/changes';
import { conflict } from '../log/check-kit';
import { rulesOf } from '../log/kinds';
import { Refusal } from '../refusal';
import { may, memberAfter, type Member, type Members } from './permissions';

export const notAllowed = () => new Refusal('forbidden', 'Your role does not allow this in this store.');

export const accountNotAllowed = () =>
  new Refusal('forbidden', 'The account that this tablet is signed in with does not allow this.');

/** A conflict, so that a tablet whose edit is refused goes back to having its owner. */
export const lastOwnerWithSignIn = () =>
  conflict('A business needs an active owner who can sign in. First give another owner a sign-in.');

export const isActiveOwner = (member?: Member) => member?.role === 'owner' && member.active;

function mayMake(member: Member | undefined, change: LoggedChange, members: Members): boolean {
  const rules = rulesOf(change.kind);
  if (!member || !may(member, rules.permission, change.storeId)) return false;
  return rules.mayMake?.(member, change, members) ?? true;
}

const mayApprove = (member: Member | undefined, change: LoggedChange, members: Members) =>
  mayMake(member, change, members) && may(member, 'approve', change.storeId);

function removesLastOwner(change: LoggedChange, members: Members): boolean {
  if (change.kind !== 'user') return false;
  const others = [...members.values()].filter((member) => member.id !== change.data.id);
  return ![...others, memberAfter(change.data, members)].some(isActiveOwner);
}

/** Both the tablet's account and the actor (or the approver) must be allowed to make the change. */
export function authorize(change: LoggedChange, accountId: string, members: Members): void {
  const actor = members.get(change.actorId);
  const approver = change.approverId === null ? undefined : members.get(change.approverId);
  if (!mayMake(actor, change, members) && !mayApprove(approver, change, members)) {
    throw actor?.active === false
      ? new Refusal('forbidden', 'The user who made this has been deactivated.')
      : notAllowed();
  }
  if (!mayApprove(members.get(accountId), change, members)) throw accountNotAllowed();
  if (removesLastOwner(change, members)) {
    throw new Refusal('lastOwner', 'A business needs at least one active owner.');
  }
}
