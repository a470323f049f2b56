const ASCII = /^[ -~]*$/;
const ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

function fold(text: string): string {
  // Most text has no accents to look for, and a download folds every asset's code.
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** Lower-case words of any script, without accents or punctuation, one space apart. */
export function normaliseForSearch(text: string): string {
  return fold(text).replace(SEPARATORS, ' ').trim();
}

/** What `10-P-1042A` and `10p 1042a` have in common. */
export function compactCode(text: string): string {
  return fold(text).replace(SEPARATORS, '');
}
