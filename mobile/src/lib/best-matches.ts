import { foldText } from '@point-sale/core/catalog/search';

/** The options that hold the text, by how well: a whole label or hint, the start of a word in the label, then in the hint. */
export function bestMatches<Option extends { label: string; hint?: string }>(
  options: readonly Option[],
  search: string,
): Option[] {
  const wanted = foldText(search.trim());
  const startsAWord = (text: string) => ` ${text.replaceAll('/', ' ')}`.includes(` ${wanted}`);
  const ranked = options.map((option) => {
    const [label, hint] = [foldText(option.label), foldText(option.hint ?? '')];
    const fits = [
      label === wanted || (hint !== '' && hint === wanted),
      startsAWord(label),
      startsAWord(hint),
      `${label} ${hint}`.includes(wanted),
    ];
    return { option, rank: fits.indexOf(true) };
  });
  return ranked
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}
