import { may } from '../access/permissions';
import { productsOfLines, type KindTable } from '../log/kind';
import { saleSubject } from '../log/subjects';
import { saleNeedsApproval } from './approval';
import { checkRefund, checkSale, checkSaleVoid } from './checks';
import { saleLayout } from './layout';
import { refund, sale, saleVoid, type Refund, type Sale } from './schemas';

const receiptSummary = ({ number, total, rounding }: Sale | Refund) => ({
  title: number,
  amount: total + rounding,
});

export const salesKinds = {
  sale: {
    type: 'fact',
    label: 'Sale',
    schema: sale,
    layout: saleLayout,
    scope: 'store',
    history: true,
    subject: 'itself',
    target: null,
    permission: 'sell',
    mayMake: (member, { storeId, data }) => may(member, 'approve', storeId) || !saleNeedsApproval(data),
    check: checkSale,
    products: productsOfLines,
    ledger: null,
    summary: receiptSummary,
  },
  refund: {
    type: 'fact',
    label: 'Refund',
    schema: refund,
    scope: 'store',
    history: true,
    subject: ({ saleId }) => saleSubject(saleId),
    target: ({ saleId }) => saleId,
    permission: 'undoSales',
    check: checkRefund,
    products: productsOfLines,
    ledger: null,
    summary: receiptSummary,
  },
  saleVoid: {
    type: 'fact',
    label: 'Void',
    schema: saleVoid,
    scope: 'store',
    history: true,
    subject: ({ saleId }) => saleSubject(saleId),
    target: ({ saleId }) => saleId,
    permission: 'undoSales',
    check: checkSaleVoid,
    products: null,
    ledger: null,
    summary: () => ({}),
  },
} satisfies Partial<KindTable>;
