const DIGIT = /\p{Nd}/u;

/** Arabic, Adlam and full-width marks, and the signs that a Japanese keyboard gives for the keys . , and -. */
const MARKS: Record<string, string> = {
  '\u066b': '.',
  '\u066c': ',',
  '\u060c': ',',
  '\u2e41': ',',
  '\u066a': '%',
  '．': '.',
  '。': '.',
  '，': ',',
  '、': ',',
  '−': '-',
  '－': '-',
  ー: '-',
  '＋': '+',
  '＊': '*',
  '％': '%',
};

/** Unicode keeps each script's digits in one run from 0 to 9, and a few runs follow each other. */
function digitValue(digit: string): number {
  const point = digit.codePointAt(0) ?? 0;
  let first = point;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (point - first) % 10;
}

/** The digits and number marks of any script in ASCII, with no direction marks: ١٢٫٥٠ is 12.50. Other text stays. */
export const asciiNumerals = (text: string) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/[^ -~]/gu, (sign) => MARKS[sign] ?? (DIGIT.test(sign) ? String(digitValue(sign)) : sign));
