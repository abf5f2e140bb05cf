import { namedSummary, type KindTable } from '../log/kind';
import { category, product } from './schemas';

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
    together: [],
    permission: 'manageCatalog',
    check: null,
    products: null,
    summary: namedSummary,
  },
} satisfies Partial<KindTable>;
