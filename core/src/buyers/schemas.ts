import { z } from 'zod';
import * as field from '../fields';

const MOST_REGISTRATIONS = 50;

export const buyerDetails = z.object({ name: field.name, address: field.note, taxNumber: field.shortText });
export type BuyerDetails = z.infer<typeof buyerDetails>;

/** Remembered only to save typing. A buyer has no account and no credit. */
export const buyer = buyerDetails.extend({
  id: field.id,
  /** The number of their exemption certificate, or the reason that they pay no tax. */
  certificate: field.shortText,
  archived: z.boolean(),
});
export type Buyer = z.infer<typeof buyer>;

/** It bears its sale's number and day, and changes no figure. Both parties are copied, so a reprint never changes. */
export const taxInvoice = z.object({
  saleId: field.id,
  saleNumber: field.documentNumber,
  day: field.day,
  buyer: buyerDetails,
  seller: z.object({
    businessName: field.name,
    header: field.note,
    taxNumber: field.shortText,
    registrations: z.array(z.object({ name: field.name, number: field.shortText })).max(MOST_REGISTRATIONS),
  }),
});
export type TaxInvoice = z.infer<typeof taxInvoice>;
