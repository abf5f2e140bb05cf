import type { TaxPart } from '@point-sale/core/tax/schemas';

export interface TaxShape {
  /** `name` and `hint` are translation keys. */
  name: string;
  hint: string;
  inclusive: boolean;
  /** A starting point. Without it, the owner types one percentage. */
  parts?: TaxPart[];
}

export const taxShapes: Record<string, TaxShape> = {
  vat: { name: 'VAT', hint: 'Included in prices, as in the UK, the EU or Indonesia', inclusive: true },
  'sales-tax': { name: 'Sales tax', hint: 'Added at the till, as in the US', inclusive: false },
  'gst-qst': {
    name: 'GST + QST',
    hint: 'Two taxes added at the till, as in Québec',
    inclusive: false,
    parts: [
      { name: 'GST', pct: 5_0000 },
      { name: 'QST', pct: 9_9750 },
    ],
  },
  'cgst-sgst': {
    name: 'CGST + SGST',
    hint: 'Two halves included in prices, as in India',
    inclusive: true,
    parts: [
      { name: 'CGST', pct: 9_0000 },
      { name: 'SGST', pct: 9_0000 },
    ],
  },
};
