type CharacterMap = Record<string, string | undefined>;

const LETTER_BY_DIGIT: CharacterMap = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };

const DIGIT_BY_LETTER: CharacterMap = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  T: '7',
  B: '8',
};

/** The characters that OCR returns for a digit, as the body of a regular expression class. */
export const DIGIT_LOOKALIKES = `0-9${Object.keys(DIGIT_BY_LETTER).join('')}`;

/** The letters that OCR returns for the MRZ filler `<`. */
export const FILLER_LOOKALIKES = 'KSCE';

/** Converts `text` to upper case. An `l` with no lower-case neighbour is a misread `I`. */
export function convertToCapitals(text: string): string {
  return text
    .replace(/(?<![a-km-zà-ÿ]l?)l(?!l?[a-km-zà-ÿ])|\|/g, 'I')
    .replace(/×/g, 'X')
    .toUpperCase();
}

export function convertToDigits(text: string): string {
  return text.replace(/[A-Z]/g, letter => DIGIT_BY_LETTER[letter] ?? letter);
}

export function convertToLetters(text: string): string {
  return text.replace(/\d/g, digit => LETTER_BY_DIGIT[digit] ?? digit);
}

/** Returns a key that is equal for upper-case texts that differ only by OCR confusions. */
export function foldLookalikes(text: string): string {
  return convertToDigits(text).replace(/H/g, 'M');
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}
