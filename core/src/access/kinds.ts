import type { KindTable } from '../log/kind';
import { ownSubject } from '../log/subjects';
import { mayManage, memberAfter } from './permissions';
import { pinAlarm, tabletSignOut, user, userPin } from './schemas';

export const accessKinds = {
  user: {
    type: 'definition',
    label: 'User',
    schema: user,
    scope: 'business',
    subject: 'itself',
    together: [['role', 'storeIds']],
    permission: 'manageUsers',
    mayMake(member, { data }, members) {
      const after = memberAfter(data, members);
      return mayManage(member, after) && mayManage(member, members.get(data.id) ?? after);
    },
    check: null,
    products: null,
    summary: ({ displayName }) => ({ title: displayName }),
  },
  userPin: {
    type: 'definition',
    label: 'PIN',
    schema: userPin,
    scope: 'business',
    subject: 'itself',
    together: [['hash', 'salt']],
    permission: 'setOwnPin',
    mayMake(member, { data }, members) {
      const target = members.get(data.id);
      return target !== undefined && (target.id === member.id || mayManage(member, target));
    },
    check: null,
    products: null,
    summary: ({ id }) => ({ about: ownSubject('user', id) }),
  },
  pinAlarm: {
    type: 'fact',
    label: 'PIN warning',
    schema: pinAlarm,
    scope: 'store',
    subject: 'itself',
    target: null,
    permission: 'approve',
    check: null,
    products: null,
    ledger: null,
    // Managers see the list of pending changes, which must not tell them whose PIN they hit on.
    summary: () => ({}),
  },
  tabletSignOut: {
    type: 'fact',
    label: 'Sign-out',
    schema: tabletSignOut,
    scope: 'business',
    subject: 'itself',
    target: null,
    permission: 'manageUsers',
    mayMake(member, { data }, members) {
      const account = members.get(data.accountId);
      return account !== undefined && mayManage(member, account);
    },
    check: null,
    products: null,
    ledger: null,
    summary: ({ accountId }) => ({ about: ownSubject('user', accountId) }),
  },
} satisfies Partial<KindTable>;
