/** Latin letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  þ: 'th',
  ħ: 'h',
};

/** Returns a tax code or a document number in upper case, without whitespace. */
export function normalizeCode(text: string): string {
  return text.toUpperCase().replace(/\s/g, '');
}

/** Returns the comparison key of a name: its letters and digits, in lower case, without marks. */
export function foldName(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[łøđðßæœıþħ]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{N}]/gu, '');
}
