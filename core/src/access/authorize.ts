import { Refusal } from '../refusal';
import { saleNeedsApproval } from '../sales/approval';
import type { Change } from '../sync/changes';
import { may, permissionToMake, worksIn, type Member } from './permissions';

export type Members = ReadonlyMap<string, Member>;

export const notAllowed = () => new Refusal('forbidden', 'Your role does not allow this in this store.');

/** A manager manages the staff of their own stores, and never an owner. */
export const mayManage = (manager: Member, target: Member) =>
  may(manager, 'manageUsers', null) &&
  (manager.role === 'owner' ||
    (target.role !== 'owner' && target.storeIds.every((storeId) => worksIn(manager, storeId))));

function mayMake(member: Member | undefined, change: Change, members: Members): boolean {
  if (!member || !may(member, permissionToMake[change.kind], change.storeId)) return false;
  switch (change.kind) {
    case 'sale':
      return may(member, 'approve', change.storeId) || !saleNeedsApproval(change.data);
    case 'user':
      return mayManage(member, change.data) && mayManage(member, members.get(change.data.id) ?? change.data);
    case 'userPin': {
      const target = members.get(change.data.id);
      return target !== undefined && (target.id === member.id || mayManage(member, target));
    }
    case 'ledgerDigest':
      return false;
    default:
      return true;
  }
}

function removesLastOwner(change: Change, members: Members): boolean {
  if (change.kind !== 'user') return false;
  const others = [...members.values()].filter((member) => member.id !== change.data.id);
  return ![...others, change.data].some((member) => member.role === 'owner' && member.active);
}

/** Both the tablet's account and the actor (or the approver) must be allowed to make the change. */
export function authorize(change: Change, accountId: string, members: Members): void {
  const allows = (userId: string | null) => userId !== null && mayMake(members.get(userId), change, members);
  const approves = (userId: string | null) =>
    allows(userId) && may(members.get(userId ?? ''), 'approve', change.storeId);

  if (!allows(change.actorId) && !approves(change.approverId)) {
    throw members.get(change.actorId)?.active === false
      ? new Refusal('forbidden', 'The user who made this has been deactivated.')
      : notAllowed();
  }
  if (!approves(accountId)) {
    throw new Refusal('forbidden', 'The account that this tablet is signed in with does not allow this.');
  }
  if (removesLastOwner(change, members)) {
    throw new Refusal('lastOwner', 'A business needs at least one active owner.');
  }
}
