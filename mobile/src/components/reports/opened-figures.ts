import type { TaxFigure } from '@point-sale/core/reports/tax-documents';
import { paidSources, soldSources } from '@point-sale/core/reports/tax-entries';
import type { PaidTaxRow, SalesTaxRow, TaxBalance, TaxSummary } from '@point-sale/core/reports/tax-summary';

/** A figure whose documents can be listed, with what they add up to. Its label is a translation key. */
interface FigureChoice {
  label: string;
  figure: TaxFigure;
  base?: number;
  tax: number;
}

/** The figures of one row of a tax report or a return. */
export interface OpenedFigures {
  title: string;
  choices: FigureChoice[];
}

export const allSales = ({ base, collected }: TaxSummary): FigureChoice => ({
  label: 'Collected',
  figure: { sources: soldSources },
  base: base.net,
  tax: collected,
});

export const allPurchases = ({ purchasesBase, paid }: TaxSummary): FigureChoice => ({
  label: 'Paid',
  figure: { sources: paidSources },
  base: purchasesBase,
  tax: paid,
});

export const sidesOfTax = ({ taxId, collected, paid }: TaxBalance): FigureChoice[] => [
  { label: 'Collected', figure: { sources: soldSources, taxId }, tax: collected },
  { label: 'Paid', figure: { sources: paidSources, taxId }, tax: paid },
];

export const flowsOfRate = ({ classKey, base, tax }: SalesTaxRow): FigureChoice[] => [
  { label: 'Net', figure: { sources: soldSources, classKey }, base: base.net, tax: tax.net },
  { label: 'Sold', figure: { sources: ['sale'], classKey }, base: base.sales, tax: tax.sales },
  {
    label: 'Refunded',
    figure: { sources: ['refund'], classKey },
    base: 0 - base.refunds,
    tax: 0 - tax.refunds,
  },
];

export const paidAtRate = ({ source, classKey, base, tax }: PaidTaxRow): FigureChoice[] => [
  { label: 'Paid', figure: { sources: [source], classKey }, base, tax },
];
