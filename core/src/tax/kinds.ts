import { namedSummary, type KindTable } from '../log/kind';
import { ownSubject } from '../log/subjects';
import { kindsThatChooseRates, lacksReplacement, requireUnused } from './archiving';
import { taxPercent, taxRate } from './schemas';

export const taxKinds = {
  taxRate: {
    type: 'definition',
    label: 'Tax rate',
    schema: taxRate,
    scope: 'business',
    subject: 'itself',
    together: [['archived', 'replacedById']],
    permission: 'manageTaxes',
    check: null,
    businessCheck: {
      appliesTo: lacksReplacement,
      reads: ['taxRate', ...kindsThatChooseRates],
      check: requireUnused,
    },
    products: null,
    summary: namedSummary,
  },
  taxPercent: {
    type: 'definition',
    label: 'Tax percentage',
    schema: taxPercent,
    scope: 'business',
    subject: 'itself',
    together: [['rateId', 'from', 'day', 'parts', 'withdrawn']],
    permission: 'manageTaxes',
    check: null,
    products: null,
    summary: ({ rateId }) => ({ about: ownSubject('taxRate', rateId) }),
  },
} satisfies Partial<KindTable>;
