import { oneProduct, type KindTable } from '../log/kind';
import { ownSubject } from '../log/subjects';
import { stockAdjustment, stockCount, typedCost } from './schemas';

const aboutItsProduct = ({ productId }: { productId: string }) => ({
  about: ownSubject('product', productId),
});

export const stockKinds = {
  stockAdjustment: {
    type: 'fact',
    label: 'Stock adjustment',
    schema: stockAdjustment,
    scope: 'store',
    subject: 'itself',
    target: null,
    permission: 'adjustStock',
    check: null,
    products: oneProduct,
    ledger: null,
    summary: aboutItsProduct,
  },
  stockCount: {
    type: 'fact',
    label: 'Stock count',
    schema: stockCount,
    scope: 'store',
    subject: 'itself',
    target: null,
    permission: 'adjustStock',
    check: null,
    products: oneProduct,
    ledger: null,
    summary: aboutItsProduct,
  },
  typedCost: {
    type: 'fact',
    label: 'Cost',
    schema: typedCost,
    scope: 'store',
    subject: 'itself',
    target: null,
    permission: 'manageCatalog',
    check: null,
    products: oneProduct,
    ledger: null,
    summary: aboutItsProduct,
  },
} satisfies Partial<KindTable>;
