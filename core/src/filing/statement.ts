import { addEntries, restated, type Restate, type TaxEntry } from '../reports/tax-entries';
import { showsPurchases, summarizeTaxEntries } from '../reports/tax-summary';
import type { FiledFigures } from './schemas';

/** Names classes as the return did, whatever has been renamed or merged since. */
export function restateAsFiled({ classes }: FiledFigures, otherwise: Restate = (key) => key): Restate {
  const asFiled = new Map(classes);
  return (classKey) => asFiled.get(classKey) ?? otherwise(classKey);
}

/** A return's figures, adjustments included, and the adjustments on their own if it has any. */
export function statementOf(figures: FiledFigures) {
  const named = (entries: TaxEntry[]) => addEntries(restated(entries, restateAsFiled(figures)));
  const adjustments = named(figures.adjustments);
  const whole = summarizeTaxEntries([...named(figures.ownDays), ...adjustments]);
  const late = summarizeTaxEntries(adjustments);
  const withPurchases = [whole, late].some((summary) => showsPurchases(summary, figures.reclaimsTax));
  return {
    ...whole,
    adjustments: late.sales.length > 0 || (withPurchases && late.purchases.length > 0) ? late : null,
    showsPurchases: withPurchases,
    registrations: figures.registrations,
  };
}
