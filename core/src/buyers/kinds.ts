import { ofKind } from '../log/changes';
import { requireFigures, targetMissing } from '../log/check-kit';
import { namedSummary, type KindTable } from '../log/kind';
import { saleSubject } from '../log/subjects';
import { buyer, taxInvoice } from './schemas';

export const buyerKinds = {
  buyer: {
    type: 'definition',
    label: 'Buyer',
    schema: buyer,
    scope: 'business',
    subject: 'itself',
    together: [],
    permission: 'sell',
    check: null,
    products: null,
    summary: namedSummary,
  },
  taxInvoice: {
    type: 'fact',
    label: 'Tax invoice',
    schema: taxInvoice,
    scope: 'store',
    history: true,
    subject: ({ saleId }) => saleSubject(saleId),
    target: ({ saleId }) => saleId,
    permission: 'sell',
    // One that races a void is taken, and prints as voided.
    check({ data }, { earlier }) {
      const [sale] = ofKind(earlier, 'sale');
      if (!sale) throw targetMissing();
      requireFigures(data, { saleNumber: sale.data.number, day: sale.data.day });
    },
    products: null,
    ledger: null,
    summary: ({ saleNumber }) => ({ title: saleNumber }),
  },
} satisfies Partial<KindTable>;
