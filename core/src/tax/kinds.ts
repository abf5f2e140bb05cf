import { namedSummary, type KindTable } from '../log/kind';
import { ownSubject } from '../log/subjects';
import { kindsThatChooseRates, lacksReplacement, requireUnused } from './archiving';
import { tax, taxPercent, taxRate } from './schemas';

export const taxKinds = {
  tax: {
    type: 'definition',
    label: 'Tax',
    schema: tax,
    scope: 'business',
    subject: 'itself',
    together: [],
    unset: () => ({ name: '', number: '', mergedIntoId: null }),
    needsNoCreation: true,
    permission: 'manageTaxes',
    check: null,
    products: null,
    summary: ({ id, name }) => ({ title: name || id }),
  },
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
