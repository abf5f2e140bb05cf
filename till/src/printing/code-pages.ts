/** Cheap printers have these too, under the same numbers. They hold €, and most of Europe's letters. */
const COMMON = ['cp437', 'cp858', 'windows1252', 'cp850', 'cp852', 'cp866'] as const;

/** Epson's pages for other scripts. */
const EPSON_ONLY = [
  'epson/katakana',
  'cp737',
  'iso8859-7',
  'cp853',
  'thai42',
  'thai11',
  'thai13',
  'tcvn3',
  'tcvn3capitals',
  'cp720',
  'cp775',
  'cp855',
  'cp862',
  'cp864',
  'cp1098',
  'cp1125',
  'windows1255',
  'windows1256',
  'windows1258',
  'rk1048',
] as const;

/** A character is sent in the first of these that has it. */
export const CODE_PAGES = [...COMMON, ...EPSON_ONLY];
