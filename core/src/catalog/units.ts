import { idText } from './search';

const MEASURES = [
  'kg',
  'kilo',
  'g',
  'gram',
  'lb',
  'lbs',
  'oz',
  'l',
  'litre',
  'liter',
  'ml',
  'm',
  'metre',
  'meter',
];

/** Only for a product that comes with no word on whether it is sold in fractions. */
export const isMeasure = (unit: string) => MEASURES.includes(idText(unit));
