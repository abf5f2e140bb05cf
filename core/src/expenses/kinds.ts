import type { KindTable } from '../log/kind';
import { expense } from './schemas';

export const expenseKinds = {
  expense: {
    type: 'definition',
    label: 'Expense',
    schema: expense,
    scope: 'store',
    subject: 'itself',
    together: [['amount', 'tax', 'rate']],
    permission: 'manageExpenses',
    check: null,
    products: null,
    summary: ({ category, amount }) => ({ title: category, amount }),
  },
} satisfies Partial<KindTable>;
