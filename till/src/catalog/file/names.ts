import { idText, skuKey, wordsOf } from '@point-sale/core/catalog/search';
import { v5 as hashedUuid } from 'uuid';
import { tidyCell } from '../../spreadsheet/cells';
import type { Entry } from './entries';

const LONGEST_NAME = 80;
const SHORTEST_STEM = 24;
/** What other tills call the only variant of a product that has none. */
const PLACEHOLDER = /^(?:default title|default|regular|regular price|standard|n\/a|-)$/i;

/** The middle goes, because names that differ mostly do so at the end. */
function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  const half = Math.floor((length - 1) / 2);
  return `${text.slice(0, half).replace(/[\ud800-\udbff]$/, '')}…${text.slice(-half).replace(/^[\udc00-\udfff]/, '')}`;
}

const spaced = (text: string) => ` ${wordsOf(idText(text)).join(' ')} `;

/** Changing this would double the products of a file that is imported again. */
function hashOf(identity: string[]): string {
  const bytes = new TextEncoder().encode(identity.join('\n').normalize('NFC').toLowerCase());
  return parseInt(hashedUuid(bytes, hashedUuid.URL).slice(-10), 16)
    .toString(36)
    .padStart(8, '0')
    .toUpperCase();
}

/** The last step of the first path in "Clothing > Hats, Sale". Only a plural heading has lists under it. */
export function categoryIn(text: string, heading: string): string {
  const [first = ''] = /s$/i.test(heading) ? text.replaceAll('\\,', '\0').split(',') : [text];
  const name = (first.split(' > ').at(-1) ?? '')
    .replaceAll('\0', ',')
    .replaceAll('&amp;', '&')
    .replace(/ \([A-Z\d]{24}\)$/, '')
    .trim();
  return /^uncategori[sz]ed$/i.test(name) ? '' : name;
}

/** Tells whether another entry has the same key. It counts when first asked, which most files never do. */
function sharing(entries: Entry[], partsOf: (entry: Entry) => string[]) {
  const keyOf = (entry: Entry) => partsOf(entry).join('\n').toLowerCase();
  const shared = new Map<string, boolean>();
  return (entry: Entry) => {
    if (shared.size === 0) for (const key of entries.map(keyOf)) shared.set(key, shared.has(key));
    return shared.get(keyOf(entry));
  };
}

const nameOf = ({ cells }: Entry) => tidyCell(cells.name);
const skuOf = ({ cells }: Entry) => skuKey(tidyCell(cells.sku));
const familyOf = (entry: Entry) => entry.handle || nameOf(entry);

/** Gives each entry a name and a SKU of its own, which depend on what the other entries have. */
export function createNamer(entries: Entry[]) {
  const shortNames = new Set<string>();
  const sharesName = sharing(entries, (entry) => [nameOf(entry)]);
  const sharesVariant = sharing(entries, (entry) => [familyOf(entry), ...optionsOf(entry)]);
  const sharesSku = sharing(entries, (entry) => [skuOf(entry)]);
  const sharesSkuAndOptions = sharing(entries, (entry) => [skuOf(entry), ...optionsOf(entry)]);

  function optionsOf(entry: Entry): string[] {
    const { options, traits } = entry;
    if (options.length === 0) return traits.length > 0 && sharesName(entry) ? traits : [];
    return options.filter((option) =>
      sharesName(entry) ? option !== 'Default Title' : !PLACEHOLDER.test(option),
    );
  }

  return {
    name(entry: Entry, written: string): string {
      const name = written.replaceAll('&amp;', '&');
      const options = optionsOf(entry).filter(
        (option) => sharesName(entry) || !spaced(name).includes(spaced(option)),
      );
      const room = LONGEST_NAME - Math.min(name.length, SHORTEST_STEM);
      const ending = name && options.length > 0 ? shortened(` - ${options.join(' / ')}`, room) : '';
      const short = shortened(name, LONGEST_NAME - ending.length) + ending;
      if (!short.includes('…')) return short;
      // The part that went may have been all that set it apart.
      const isTaken = shortNames.has(short);
      shortNames.add(short);
      return isTaken
        ? `${shortened(short, LONGEST_NAME - 5)} ${hashOf([name, ...options]).slice(-4)}`
        : short;
    },
    /** Some tills let variants, and even products, share a SKU. Each adds what sets it apart. */
    sku(entry: Entry, written: string): string {
      const options = optionsOf(entry);
      if ((options.length === 0 && !entry.handle) || !sharesSku(entry)) return written;
      const withOptions = [written, ...options.map((option) => option.replace(/\s/g, ''))].join('-');
      // A row that is there twice stays a duplicate.
      const serves =
        withOptions.length <= LONGEST_NAME && (!sharesSkuAndOptions(entry) || sharesVariant(entry));
      return serves ? withOptions : `${written}-${hashOf([familyOf(entry), ...options])}`;
    },
    madeUpSku(entry: Entry): string {
      const { cells, id } = entry;
      const options = optionsOf(entry).filter((option) => !PLACEHOLDER.test(option));
      const tieBreakers = sharesVariant(entry)
        ? [id, tidyCell(cells.barcode).replace(/^['0]+/, ''), tidyCell(cells.category)]
        : [];
      const letters =
        idText(familyOf(entry))
          .replace(/[^a-z\d]/g, '')
          .slice(0, 6) || 'sku';
      return `${letters.toUpperCase()}-${hashOf([familyOf(entry), ...options, ...tieBreakers])}`;
    },
  };
}
