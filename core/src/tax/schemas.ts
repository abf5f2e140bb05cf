import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { HUNDRED_PERCENT, sumBy } from '../money/arithmetic';

export const rateKinds = ['standard', 'zero', 'exempt'] as const;
export type RateKind = (typeof rateKinds)[number];

/** Made from the tax's first name, so that two tablets which add "VAT" apart add one tax. */
const taxId = z.string().regex(/^[^\p{C}]{1,100}$/u, 'That is not a valid id.');

/** What a return is filed for. */
export const tax = z
  .object({
    id: taxId,
    /** Blank for one that is spelled only in its rates. */
    name: field.shortText,
    /** The business's registration number for this tax. */
    number: field.shortText,
    mergedIntoId: taxId.nullable(),
  })
  .refine(({ id, mergedIntoId }) => id !== mergedIntoId, 'A tax cannot be merged into itself.');
export type Tax = z.infer<typeof tax>;

/** A part goes by its tax's name. In a document it has a `taxId` only where that name does not give it. */
const partsWith = (name: z.ZodString) =>
  z
    .array(z.object({ name, pct: field.percent, taxId: taxId.optional() }))
    .min(1)
    .max(LIMITS.partsPerRate, `Use at most ${LIMITS.partsPerRate} parts.`)
    .refine(
      (parts) => sumBy(parts, (part) => part.pct) <= HUNDRED_PERCENT,
      'The parts add up to more than 100%.',
    );

/** The first release saved a lone part with no name. `unnamed-parts.ts` finds its tax. */
export function requirePartNames(parts: readonly { name: string }[], context: z.RefinementCtx): void {
  for (const [index, { name }] of parts.entries()) {
    if (parts.length > 1 && !name)
      context.addIssue({ code: 'custom', path: [index, 'name'], message: 'Enter a name.' });
  }
}

/** A rate as it stood on one day. Documents store this, and never look at the rate again. */
export const appliedRate = z.object({
  id: field.id,
  name: field.name,
  kind: z.enum(rateKinds),
  inclusive: z.boolean(),
  parts: partsWith(field.name),
});
export type AppliedRate = z.infer<typeof appliedRate>;
export type TaxPart = AppliedRate['parts'][number];

export const taxRate = appliedRate
  .omit({ parts: true })
  .extend({
    archived: z.boolean(),
    replacedById: field.id.nullable(),
    /** What a part with no name went by before the rate was renamed. */
    formerName: field.shortText.optional(),
  })
  .refine(({ id, replacedById }) => id !== replacedById, 'A rate cannot replace itself.');
export type TaxRate = z.infer<typeof taxRate>;

export const taxPercentId = (rateId: string, from: string) => `${rateId}:${from}`;

/** A rate's percentages from one day on. Its id holds the day, so a second one for that day replaces it. */
export const taxPercent = z
  .object({
    id: field.id,
    rateId: field.id,
    from: field.day,
    /** The business day on which it was entered. */
    day: field.day,
    parts: partsWith(field.shortText).superRefine(requirePartNames),
    withdrawn: z.boolean(),
  })
  .refine(({ id, rateId, from }) => id === taxPercentId(rateId, from), 'That is not a valid id.')
  .refine(
    ({ from, day, withdrawn }) => !withdrawn || from > day,
    'Only a percentage that has not started can be withdrawn.',
  )
  .refine(({ from, day }) => from >= day, { path: ['from'], message: 'Choose today or a later day.' });
export type TaxPercent = z.infer<typeof taxPercent>;

/** One amount for each part of a line's rate. */
export const partTaxes = z.array(field.amount).max(LIMITS.partsPerRate);

export const TAX_TOO_HIGH = 'The tax cannot be more than the amount.';
