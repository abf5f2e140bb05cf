import { requireFigures } from '../log/check-kit';
import type { KindTable } from '../log/kind';
import { sum } from '../money/arithmetic';
import { expense } from './schemas';
import { taxesPaid } from './tax';

export const expenseKinds = {
  expense: {
    type: 'definition',
    label: 'Expense',
    schema: expense,
    scope: 'store',
    subject: 'itself',
    together: [['amount', 'tax', 'rate', 'typedTaxes']],
    permission: 'manageExpenses',
    check({ data }) {
      const { amount, rate, typedTaxes } = data;
      if (typedTaxes) requireFigures(data, { tax: sum(taxesPaid(amount, rate, typedTaxes)) });
    },
    products: null,
    summary: ({ category, amount }) => ({ title: category, amount }),
  },
} satisfies Partial<KindTable>;
