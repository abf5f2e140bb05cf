import type { KindTable } from '../log/kind';
import { withdrawal } from './schemas';

export const syncKinds = {
  withdrawal: {
    type: 'fact',
    label: 'Withdrawal',
    schema: withdrawal,
    scope: 'store',
    subject: 'itself',
    target: null,
    permission: 'approve',
    check: null,
    products: null,
    ledger: null,
    summary: ({ summary }) => ({ title: summary }),
  },
} satisfies Partial<KindTable>;
