import { namedSummary, type KindTable } from '../log/kind';
import { category, product } from './schemas';
import { isMeasure } from './units';

export const catalogKinds = {
  category: {
    type: 'definition',
    label: 'Category',
    schema: category,
    scope: 'store',
    subject: 'itself',
    together: [],
    permission: 'manageCatalog',
    check: null,
    products: null,
    summary: namedSummary,
  },
  product: {
    type: 'definition',
    label: 'Product',
    schema: product,
    scope: 'store',
    subject: 'itself',
    together: [['unit', 'fractional']],
    unset: ({ unit }) => ({ fractional: typeof unit === 'string' && isMeasure(unit), asksPrice: false }),
    permission: 'manageCatalog',
    check: null,
    products: null,
    summary: namedSummary,
  },
} satisfies Partial<KindTable>;
