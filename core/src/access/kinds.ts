import type { KindTable } from '../log/kind';
import { ownSubject } from '../log/subjects';
import { mayManage, memberAfter } from './permissions';
import { user, userPin } from './schemas';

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
} satisfies Partial<KindTable>;
