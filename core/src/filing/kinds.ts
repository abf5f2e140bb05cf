import type { KindTable } from '../log/kind';
import { checkReturn, checkWithdrawal, pagesSubject, RETURNS_SUBJECT } from './history';
import { filedFigures, filedPage, filedReference, taxReturn, taxReturnWithdrawal } from './schemas';

const partOfFiling = {
  type: 'fact',
  scope: 'business',
  subject: () => RETURNS_SUBJECT,
  permission: 'manageTaxes',
  check: null,
  target: null,
  ledger: null,
  products: null,
  summary: () => ({}),
} as const;

export const filingKinds = {
  taxReturn: {
    ...partOfFiling,
    label: 'Tax return',
    schema: taxReturn,
    check: checkReturn,
    target: ({ figuresId }) => figuresId,
    summary: ({ from, through }) => ({ title: `${from} – ${through}` }),
  },
  taxReturnWithdrawal: {
    ...partOfFiling,
    label: 'Withdrawn tax return',
    schema: taxReturnWithdrawal,
    check: checkWithdrawal,
    target: ({ returnId }) => returnId,
  },
  filedFigures: { ...partOfFiling, label: 'Figures of a tax return', schema: filedFigures, ownersOnly: true },
  filedReference: {
    ...partOfFiling,
    label: 'Reference of a tax return',
    schema: filedReference,
    ownersOnly: true,
    target: ({ returnId }) => returnId,
  },
  filedPage: {
    ...partOfFiling,
    label: 'Documents of a tax return',
    schema: filedPage,
    ownersOnly: true,
    history: true,
    subject: ({ returnId }) => pagesSubject(returnId),
  },
} satisfies Partial<KindTable>;
