import { idText, wordsOf } from '../catalog/search';
import { taxIdOf } from './names';
import type { TaxPercent, TaxRate } from './schemas';

// The first release had no list of taxes: a part was reported under its own name or, with none, its rate's.
// Every percentage saved since names its taxes by id, so what is worked out here never moves.

const withoutPercentage = (name: string) => name.replace(/[\s(@]*\d+([.,]\d+)?\s*%\)?/g, '').trim() || name;
const soundsLikeTax = (name: string) => /^[A-Z]{2,4}$/.test(name) || /\b(tax|levy|duty)$|^vat$/i.test(name);
const spaced = (name: string) => ` ${wordsOf(idText(name)).join(' ')} `;

/**
 * For each rate with an unnamed part: the name that it was reported under, and the tax that it most likely
 * is, if that is another. "Reduced VAT" is VAT, and so is "Reduced" where there is no other tax.
 */
export function unnamedParts(rates: readonly TaxRate[], percents: readonly TaxPercent[]) {
  const unnamed = rates
    .filter(({ id }) => percents.some(({ rateId, parts }) => rateId === id && parts[0]?.name === ''))
    .map(({ id, name, formerName }) => ({ rateId: id, name: withoutPercentage(formerName ?? name) }));
  if (unnamed.length === 0) return [];

  const candidates = [
    ...percents.flatMap(({ parts }) => parts.flatMap(({ name, taxId }) => (name && !taxId ? name : []))),
    ...unnamed.map(({ name }) => name).filter(soundsLikeTax),
  ];
  const theOnly = (names: string[]) => {
    const [id = null, ...others] = new Set(names.map(taxIdOf));
    return others.length === 0 ? id : null;
  };
  return unnamed.map(({ rateId, name }) => {
    const isTax = candidates.some((other) => taxIdOf(other) === taxIdOf(name));
    const mentioned = candidates.filter((other) => spaced(name).includes(spaced(other)));
    return { rateId, name, likelyId: isTax ? null : (theOnly(mentioned) ?? theOnly(candidates)) };
  });
}
