import { remove as toPlainLatin } from 'diacritics';
import { barcodeKey } from './barcodes';
import type { Product } from './schemas';

export { barcodeKey };

/** Stored ids and SKUs are made from this, so it must never change. To compare text, use `foldText`. */
export const idText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Hebrew's and Arabic's vowel marks, the hamza and the tatweel, which people leave out as they type. */
const OPTIONAL_MARKS = /[\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]|\u0640/g;
/** Letters that Unicode keeps apart, though a word's end or the keyboard decides which one is typed. */
const SAME_LETTERS: Record<string, string> = { ς: 'σ', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه' };
const VARIANTS = new RegExp(Object.keys(SAME_LETTERS).join('|'), 'g');
const PLAIN = /^[ -~]*$/;

/** Without letter case, accents, strokes or ligatures. It may fold more in a later version. */
export const foldText = (text: string) =>
  PLAIN.test(text)
    ? text.toLowerCase()
    : toPlainLatin(idText(text))
        .replace(OPTIONAL_MARKS, '')
        .replace(VARIANTS, (letter) => SAME_LETTERS[letter] ?? letter);

export const skuKey = (sku: string) => sku.trim().toLowerCase();

const SEPARATORS = /[\s!-/:-@[-`{-~‘’“”–—]+/;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
const SHORTEST_ENDING = 4;

export const wordsOf = (text: string) => text.split(SEPARATORS).filter(Boolean);
export const searchWords = (text: string) => wordsOf(foldText(text));

interface WordEnding {
  ending: string;
  word: string;
}

function addEndings(endings: WordEnding[], word: string): void {
  const letters = [...word];
  const shortest = UNSPACED_SCRIPT.test(word) ? 1 : SHORTEST_ENDING;
  let ending = word;
  for (const letter of letters.slice(0, -shortest))
    endings.push({ ending: (ending = ending.slice(letter.length)), word });
}

/** A search matches the start of a word, or of an ending of a word in the name, so that "bread" finds shortbread. */
export function searchKeysOf({ name, sku, barcode }: Product) {
  const sortName = foldText(name);
  const key = barcode && barcodeKey(barcode);
  const words = new Set(wordsOf(sortName));
  const endings: WordEnding[] = [];
  for (const word of words) addEndings(endings, word);
  const codes = barcode && key ? `${sku} ${barcode} ${key} ${key.replace(/^0(?=\d{12}$)/, '')}` : sku;
  for (const word of searchWords(codes)) words.add(word);
  return { sortName, barcodeKey: key, words: [...words], endings };
}
