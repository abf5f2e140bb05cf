import { z } from 'zod';
import * as field from '../fields';
import { reportedDocument } from '../reports/tax-documents';
import { taxClassKeyField, taxEntry } from '../reports/tax-entries';
import { numberRuns } from './number-runs';

/** That some days were filed. Every tablet receives it; the figures are a fact of their own, for owners. */
export const taxReturn = z
  .object({
    /** The business day on which it was marked as filed. */
    day: field.day,
    from: field.day,
    through: field.day,
    /** The return before it, if there is one. */
    followsId: field.id.nullable(),
    figuresId: field.id,
    /** It stands for all that the business had filed before it kept its returns here. */
    isOpening: z.boolean(),
  })
  .refine(({ day, through }) => through < day, { path: ['through'], message: 'Choose a day that has ended.' })
  .refine(({ from, through }) => from <= through, {
    path: ['through'],
    message: 'The return ends before it starts.',
  });
export type TaxReturn = z.infer<typeof taxReturn>;

export const taxReturnWithdrawal = z.object({ returnId: field.id, day: field.day, reason: field.reason });
export type TaxReturnWithdrawal = z.infer<typeof taxReturnWithdrawal>;

export const filedFigures = z.object({
  ownDays: z.array(taxEntry),
  adjustments: z.array(taxEntry),
  /** Each stored class, and how the return named it. */
  classes: z.array(z.tuple([taxClassKeyField, taxClassKeyField])),
  registrations: z.array(z.object({ name: field.shortText, number: field.shortText })),
  reclaimsTax: z.boolean(),
  reference: field.shortText,
});
export type FiledFigures = z.infer<typeof filedFigures>;

/** The tax office's reference often comes after the figures were sent. The latest one is shown. */
export const filedReference = z.object({ returnId: field.id, reference: field.shortText });
export type FiledReference = z.infer<typeof filedReference>;

/** The receipts of one store's day that a return counts, and those counted before that it takes back. */
const filedSalesDay = z.object({
  storeId: field.id,
  day: field.day,
  /** How many sales, voids and refunds the day had. While that stays the same, nothing has changed it. */
  events: z.int().min(0),
  added: numberRuns,
  removed: numberRuns,
});
export type FiledSalesDay = z.infer<typeof filedSalesDay>;

export const FILED_PER_PAGE = 200;

/** A page of the list of what a return holds, which keeps its files the same and says what came late. */
export const filedPage = z.object({
  returnId: field.id,
  salesDays: z.array(filedSalesDay).max(FILED_PER_PAGE),
  ownDocuments: z.array(reportedDocument).max(FILED_PER_PAGE),
  adjustingDocuments: z.array(reportedDocument).max(FILED_PER_PAGE),
});
export type FiledPage = z.infer<typeof filedPage>;
/** Sales and refunds by number; purchases and expenses, which can change, with their figures. */
export type ReturnContents = Omit<FiledPage, 'returnId'>;
